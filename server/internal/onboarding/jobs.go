package onboarding

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/mail"
)

type sendReviewRequestArgs struct {
	MasjidID uuid.UUID `json:"masjidId"`
}

func (sendReviewRequestArgs) Kind() string { return "send_review_request" }

type sendDeclineArgs struct {
	MasjidID uuid.UUID `json:"masjidId"`
}

func (sendDeclineArgs) Kind() string { return "send_registration_decline" }

// RegisterJobs adds this package's workers to registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	provider := Provider{Services: services}
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[sendReviewRequestArgs]) error {
		return provider.runIfMasjidExists(ctx, job.Args.MasjidID, provider.sendReviewRequest)
	}))
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[sendDeclineArgs]) error {
		return provider.runIfMasjidExists(ctx, job.Args.MasjidID, provider.sendDecline)
	}))
}

func (p Provider) runIfMasjidExists(ctx context.Context, masjidID uuid.UUID, run func(context.Context, query.Masjid) error) error {
	masjid, err := p.DB.GetMasjidRegistration(ctx, masjidID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get masjid: %w", err)
	}
	return run(ctx, masjid)
}

func (p Provider) sendReviewRequest(ctx context.Context, masjid query.Masjid) error {
	return mail.SendFromJob(ctx, p.Mail, mail.Content{To: p.ReviewerEmail, Language: "en", Key: "reviewer.request", Values: map[string]any{
		"ID": masjid.ID, "Masjid": masjid.Name, "Name": masjid.ContactName, "Email": masjid.ContactEmail,
		"Language": masjid.Locale, "Timezone": masjid.Timezone,
	}})
}

func (p Provider) sendDecline(ctx context.Context, masjid query.Masjid) error {
	err := mail.SendFromJob(ctx, p.Mail, mail.Content{
		To: masjid.ContactEmail, Language: masjid.Locale, Key: "mail.decline", Values: map[string]any{"Reviewer": p.ReviewerEmail},
	})
	if err != nil && !errors.Is(err, mail.ErrRejected) {
		return err
	}
	return p.DB.DeleteMasjid(ctx, query.DeleteMasjidParams{ID: masjid.ID, Now: p.Now()})
}
