package onboarding

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/mail"
)

const (
	statusPending   = "pending"
	statusActive    = "active"
	statusSuspended = "suspended"
)

// Provider implements the back-office commands. It queues mail, which a running server sends.
type Provider struct{ *backend.Services }

// ListRequests returns the masjids that await review, oldest first.
func (p Provider) ListRequests(ctx context.Context) ([]query.Masjid, error) {
	return p.DB.ListMasjidRegistrations(ctx, []string{statusPending})
}

// ListMasjids returns the approved masjids, oldest first.
func (p Provider) ListMasjids(ctx context.Context) ([]query.Masjid, error) {
	return p.DB.ListMasjidRegistrations(ctx, []string{statusActive, statusSuspended})
}

// ApproveRequest activates a pending masjid and invites its contact as the first admin.
func (p Provider) ApproveRequest(ctx context.Context, masjidID uuid.UUID) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		if err := changeStatus(ctx, tx, masjid, statusPending, statusActive); err != nil {
			return err
		}
		return p.issueAdminInvite(ctx, tx, masjidID, masjid.ContactEmail, masjid.ContactName)
	})
}

// DeclineRequest queues the job that tells a pending masjid's contact and then deletes the request.
func (p Provider) DeclineRequest(ctx context.Context, masjidID uuid.UUID) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		if err := requireStatus(masjid, statusPending); err != nil {
			return err
		}
		if err := tx.DeclineMasjidRegistration(ctx, masjidID); err != nil {
			return fmt.Errorf("decline request: %w", err)
		}
		return p.Jobs.Enqueue(ctx, tx, sendDeclineArgs{MasjidID: masjidID})
	})
}

// SuspendMasjid blocks everything but an admin's export.
func (p Provider) SuspendMasjid(ctx context.Context, masjidID uuid.UUID) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		return changeStatus(ctx, tx, masjid, statusActive, statusSuspended)
	})
}

// ReactivateMasjid undoes SuspendMasjid.
func (p Provider) ReactivateMasjid(ctx context.Context, masjidID uuid.UUID) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		return changeStatus(ctx, tx, masjid, statusSuspended, statusActive)
	})
}

// InviteAdmin invites one more admin to an active masjid.
func (p Provider) InviteAdmin(ctx context.Context, masjidID uuid.UUID, email, displayName string) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		if err := requireStatus(masjid, statusActive); err != nil {
			return err
		}
		return p.issueAdminInvite(ctx, tx, masjidID, email, displayName)
	})
}

// DeleteMasjid deletes a masjid's records and files, and the logins that belong to no other masjid.
// confirmedName must be its name.
func (p Provider) DeleteMasjid(ctx context.Context, masjidID uuid.UUID, confirmedName string) error {
	return p.changeMasjid(ctx, masjidID, func(tx database.Tx, masjid query.Masjid) error {
		if confirmedName != masjid.Name {
			return fmt.Errorf("MASJID_NAME is not the name of masjid %s", masjidID)
		}
		// Years of marks can take longer to delete than a request is allowed to run.
		if _, err := tx.Exec(ctx, "SET LOCAL statement_timeout = 0"); err != nil {
			return fmt.Errorf("disable statement timeout: %w", err)
		}
		if err := tx.DeleteMasjid(ctx, query.DeleteMasjidParams{ID: masjidID, Now: p.Now()}); err != nil {
			return fmt.Errorf("delete masjid: %w", err)
		}
		return p.Jobs.Enqueue(ctx, tx, jobs.DeleteUnusedFilesArgs{})
	})
}

// changeMasjid runs change on a locked masjid, and then tells its members' apps to reload their account.
func (p Provider) changeMasjid(ctx context.Context, masjidID uuid.UUID, change func(database.Tx, query.Masjid) error) error {
	err := p.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		masjid, err := tx.LockMasjidRegistration(ctx, masjidID)
		if errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("no masjid has the id %s", masjidID)
		}
		if err != nil {
			return fmt.Errorf("lock masjid: %w", err)
		}
		return change(tx, masjid)
	})
	if err == nil {
		p.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "account", Audience: live.AudienceMembers})
	}
	return err
}

func (p Provider) issueAdminInvite(ctx context.Context, tx database.Tx, masjidID uuid.UUID, email, displayName string) error {
	email, isValid := mail.ParseAddress(email)
	if !isValid {
		return errors.New("EMAIL is not an email address")
	}
	if !isValidName(strings.TrimSpace(displayName)) {
		return fmt.Errorf("NAME must be 1 to %d characters on one line", maxNameLength)
	}
	return applink.IssueInvite(ctx, p.Services, tx, applink.Invite{
		ID: uuid.New(), MasjidID: masjidID, Email: email, Role: api.RoleAdmin, DisplayName: displayName,
	})
}

func changeStatus(ctx context.Context, tx database.Tx, masjid query.Masjid, expected, next string) error {
	if err := requireStatus(masjid, expected); err != nil {
		return err
	}
	return tx.SetMasjidStatus(ctx, query.SetMasjidStatusParams{ID: masjid.ID, Status: next})
}

func requireStatus(masjid query.Masjid, expected string) error {
	if masjid.Status != expected {
		return fmt.Errorf("masjid %s is %s, expected %s", masjid.ID, masjid.Status, expected)
	}
	return nil
}
