package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

var errAlreadyStaff = api.NewRuleError("invite_already_staff", "the user already has a staff membership in this masjid")

func (h Handler) planAcceptance(ctx context.Context, inviteID uuid.UUID) (joinPlan, error) {
	row, err := h.DB.GetOpenInvite(ctx, inviteID)
	if err != nil {
		return joinPlan{}, convertInviteError(err)
	}
	return joinPlan{
		masjidID:    row.OpenInvite.MasjidID,
		displayName: row.OpenInvite.DisplayName,
		attachMembership: func(tx database.Tx, userID uuid.UUID) (uuid.UUID, error) {
			// The office's changes to this invite or its membership lock the admins first.
			if _, err := tx.LockActiveAdmins(ctx, row.OpenInvite.MasjidID); err != nil {
				return uuid.Nil, fmt.Errorf("lock active admins: %w", err)
			}
			return h.acceptInvite(ctx, tx, inviteID, userID)
		},
	}, nil
}

// acceptInvite attaches the invite's membership to userID. A user holds one staff membership in a
// masjid, so a teacher who accepts a new admin's invite is promoted instead.
func (h Handler) acceptInvite(ctx context.Context, tx database.Tx, inviteID, userID uuid.UUID) (uuid.UUID, error) {
	invite, err := tx.LockOpenInvite(ctx, inviteID)
	if err != nil {
		return uuid.Nil, convertInviteError(err)
	}
	staff, err := tx.GetUserStaffMembership(ctx, query.GetUserStaffMembershipParams{UserID: userID, MasjidID: invite.MasjidID})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("get staff membership: %w", err)
	}
	switch role := api.Role(invite.Role); {
	case role == api.RoleLearner || staff.ID == uuid.Nil:
		return invite.MembershipID, tx.AcceptInvite(ctx, query.AcceptInviteParams{InviteID: inviteID, UserID: userID, Now: h.Now()})
	case role == api.RoleAdmin && api.Role(staff.Role) == api.RoleTeacher && invite.MembershipStatus == "invited":
		return staff.ID, tx.AcceptInviteAsPromotion(ctx, query.AcceptInviteAsPromotionParams{
			InviteID: inviteID, TeacherID: staff.ID, InvitedMembershipID: invite.MembershipID, Now: h.Now(),
		})
	default:
		return uuid.Nil, errAlreadyStaff
	}
}

// convertInviteError covers an invite that a concurrent request redeemed after its code was resolved.
func convertInviteError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return applink.ErrUsed
	}
	return fmt.Errorf("read invite: %w", err)
}
