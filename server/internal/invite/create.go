package invite

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/mail"
)

// CreateInvite invites a person whom the masjid has no record of.
func (h Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	caller, draft := access.GetCaller(ctx), request.Body
	if err := caller.RequireClassAdmin(draft.ClassID); err != nil {
		return nil, err
	}
	invite := applink.Invite{
		ID: draft.ID, MasjidID: caller.MasjidID, Email: draft.Email, ClassID: draft.ClassID, Role: draft.Role, DisplayName: draft.DisplayName,
	}
	return api.CreateInvite204Response{}, h.issueInvite(ctx, invite, refuseDuplicateStaff)
}

// CreateLoginInvite invites a login for an existing membership.
func (h Handler) CreateLoginInvite(ctx context.Context, request api.CreateLoginInviteRequestObject) (api.CreateLoginInviteResponseObject, error) {
	caller, draft := access.GetCaller(ctx), request.Body
	if err := caller.RequireAdminScope(); err != nil {
		return nil, err
	}
	invite := applink.Invite{ID: draft.ID, MasjidID: caller.MasjidID, Email: draft.Email, MembershipID: draft.MembershipID}
	return api.CreateLoginInvite204Response{}, h.issueInvite(ctx, invite, refuseMemberWithLogin)
}

type inviteRule func(context.Context, database.Tx, applink.Invite) error

// issueInvite inserts invite, or updates the one that the masjid already has with invite.ID.
func (h Handler) issueInvite(ctx context.Context, invite applink.Invite, checkRule inviteRule) error {
	var isValid bool
	if invite.Email, isValid = mail.ParseAddress(invite.Email); !isValid {
		return api.NewFieldError("email", "invalid", "email is not an email address")
	}
	err := h.DB.RunExclusively(ctx, invite.MasjidID, func(tx database.Tx) error {
		if err := checkRule(ctx, tx, invite); err != nil {
			return err
		}
		if err := applink.IssueInvite(ctx, h.Services, tx, invite); err != nil {
			return err
		}
		return access.ConsumeRateLimits(ctx, tx.Queries, h.Now(), getMailLimit(invite.MasjidID))
	})
	if errors.Is(err, pgx.ErrNoRows) {
		err = h.DB.RunExclusively(ctx, invite.MasjidID, func(tx database.Tx) error { return h.updateRetriedInvite(ctx, tx, invite) })
	}
	if err == nil {
		h.publishInviteChange(ctx, invite.MasjidID)
	}
	return err
}

// refuseDuplicateStaff accepts any learner, because siblings share a parent's email.
func refuseDuplicateStaff(ctx context.Context, tx database.Tx, invite applink.Invite) error {
	if invite.Role == api.RoleLearner {
		return nil
	}
	isDuplicate, err := tx.IsStaffInviteDuplicate(ctx, query.IsStaffInviteDuplicateParams{
		MasjidID: invite.MasjidID, Email: invite.Email, InviteID: invite.ID,
	})
	if isDuplicate {
		return api.NewFieldError("email", "invite_duplicate_staff", "email belongs to a staff member or has an open staff invite")
	}
	return err
}

func refuseMemberWithLogin(ctx context.Context, tx database.Tx, invite applink.Invite) error {
	userID, err := tx.LockInviteMembership(ctx, query.LockInviteMembershipParams{ID: invite.MembershipID, MasjidID: invite.MasjidID})
	if userID != nil {
		return api.NewRuleError("invite_member_has_login", fmt.Sprintf("membership %s already has a login", invite.MembershipID))
	}
	return err
}

// getMailLimit protects the mail server's reputation from one masjid.
func getMailLimit(masjidID uuid.UUID) access.RateLimit {
	return access.RateLimit{Key: "invite/masjid/" + masjidID.String(), MaxCount: 300, Window: time.Hour}
}
