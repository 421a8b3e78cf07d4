package invite

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/mail"
)

// RegisterJobs adds this package's worker to registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	river.AddWorker(registry.Workers, river.WorkFunc(Handler{Services: services}.sendInvite))
}

// sendInvite stores one more token on each attempt, because an attempt that reported a failure may
// still have been delivered.
func (h Handler) sendInvite(ctx context.Context, job *river.Job[applink.SendInviteArgs]) error {
	row, err := h.DB.GetOpenInvite(ctx, job.Args.InviteID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get invite: %w", err)
	}
	invite, code := row.OpenInvite, rand.Text()
	insertedCount, err := h.DB.InsertInviteToken(ctx, query.InsertInviteTokenParams{TokenHash: access.HashToken(code), InviteID: invite.ID, Email: invite.Email})
	if err != nil {
		return fmt.Errorf("insert invite token: %w", err)
	}
	if insertedCount == 0 {
		return nil
	}
	err = mail.SendFromJob(ctx, h.Mail, mail.Content{
		To: invite.Email, Language: *cmp.Or(row.UserLanguage, &row.MasjidLanguage),
		Key: "mail.invite", Values: map[string]any{"Masjid": row.MasjidName, "Name": invite.DisplayName},
		URL: applink.BuildURL(h.PublicURL, applink.KindInvite, code), Code: code,
	})
	if errors.Is(err, mail.ErrRejected) {
		err = errors.Join(err, h.DB.MarkInviteUndeliverable(ctx, invite.ID))
		h.publishInviteChange(ctx, invite.MasjidID)
	}
	return err
}
