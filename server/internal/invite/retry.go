package invite

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// updateRetriedInvite stores the edits of a retry. An invite that is no longer open cannot be edited,
// so a retry with another email is a 404.
func (h Handler) updateRetriedInvite(ctx context.Context, tx database.Tx, invite applink.Invite) error {
	stored, err := tx.LockOpenInvite(ctx, invite.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		_, err = tx.GetInviteID(ctx, query.GetInviteIDParams{ID: invite.ID, MasjidID: invite.MasjidID, Email: invite.Email})
		return err
	}
	if err != nil {
		return fmt.Errorf("lock invite: %w", err)
	}
	isNewPerson := invite.MembershipID == uuid.Nil && stored.MembershipStatus == "invited"
	if stored.MasjidID != invite.MasjidID || (!isNewPerson && stored.MembershipID != invite.MembershipID) {
		return api.ErrNotFound
	}
	if isNewPerson {
		err := tx.UpdateInvitedPerson(ctx, query.UpdateInvitedPersonParams{
			InviteID: invite.ID, MembershipID: stored.MembershipID, PreviousClassID: stored.ClassID,
			Role: string(invite.Role), DisplayName: strings.TrimSpace(invite.DisplayName), ClassID: invite.ClassID,
		})
		if err != nil {
			return fmt.Errorf("update invited person: %w", err)
		}
		if err := tx.AssignInvitedStaff(ctx, invite.ID); err != nil {
			return fmt.Errorf("assign invited staff: %w", err)
		}
	}
	if stored.Email == invite.Email {
		return nil
	}
	return h.replaceInviteEmail(ctx, tx, invite)
}

// replaceInviteEmail invalidates the codes that were mailed to the previous address, and mails invite.Email.
func (h Handler) replaceInviteEmail(ctx context.Context, tx database.Tx, invite applink.Invite) error {
	if err := tx.ReplaceInviteEmail(ctx, query.ReplaceInviteEmailParams{ID: invite.ID, Email: invite.Email}); err != nil {
		return fmt.Errorf("replace invite email: %w", err)
	}
	if err := access.ConsumeRateLimits(ctx, tx.Queries, h.Now(), getMailLimit(invite.MasjidID)); err != nil {
		return err
	}
	return h.Jobs.Enqueue(ctx, tx, applink.SendInviteArgs{InviteID: invite.ID})
}
