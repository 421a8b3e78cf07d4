package applink

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// InviteLifetime is how long an invite can be accepted after it is sent or resent.
const InviteLifetime = 14 * 24 * time.Hour

// SendInviteArgs is the job that creates a token for an invite and mails it.
type SendInviteArgs struct {
	InviteID uuid.UUID `json:"inviteId"`
}

// Kind implements river.JobArgs.
func (SendInviteArgs) Kind() string { return "send_invite" }

// Invite is an invite to issue.
type Invite struct {
	ID, MasjidID uuid.UUID
	Email        string
	// ClassID is assigned to staff at once, and to a learner when they accept.
	ClassID *uuid.UUID
	// MembershipID is zero for a new person, who gets a membership with Role and DisplayName.
	MembershipID uuid.UUID
	Role         api.Role
	DisplayName  string
}

// IssueInvite inserts invite and its mail job, and revokes the membership's earlier invites. If
// invite.ID exists it returns pgx.ErrNoRows, and tx must be rolled back.
func IssueInvite(ctx context.Context, services *backend.Services, tx database.Tx, invite Invite) error {
	now := services.Now()
	isNewPerson := invite.MembershipID == uuid.Nil
	if isNewPerson {
		invite.MembershipID = uuid.New()
		err := tx.InsertInvitedMembership(ctx, query.InsertInvitedMembershipParams{
			ID: invite.MembershipID, MasjidID: invite.MasjidID, Role: string(invite.Role),
			DisplayName: strings.TrimSpace(invite.DisplayName), Now: now,
		})
		if err != nil {
			return fmt.Errorf("insert invited membership: %w", err)
		}
	}
	_, err := tx.InsertInvite(ctx, query.InsertInviteParams{
		ID: invite.ID, MasjidID: invite.MasjidID, MembershipID: invite.MembershipID, Email: invite.Email,
		ClassID: invite.ClassID, Now: now, ExpiresAt: now.Add(InviteLifetime),
	})
	if err != nil {
		return fmt.Errorf("insert invite: %w", err)
	}
	if isNewPerson {
		if err := tx.AssignInvitedStaff(ctx, invite.ID); err != nil {
			return fmt.Errorf("assign invited staff: %w", err)
		}
	}
	return services.Jobs.Enqueue(ctx, tx, SendInviteArgs{InviteID: invite.ID})
}
