package member

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
)

var (
	learnerRoles = []api.Role{api.RoleLearner}
	staffRoles   = []api.Role{api.RoleAdmin, api.RoleTeacher}
	allRoles     = slices.Concat(learnerRoles, staffRoles)
)

// ChangeMemberRole makes a staff member an admin or a teacher. They keep the classes that they teach.
func (h Handler) ChangeMemberRole(ctx context.Context, request api.ChangeMemberRoleRequestObject) (api.ChangeMemberRoleResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, staffRoles, func(tx database.Tx) error {
		if request.Body.Role == api.MemberRoleChangeRoleTeacher {
			if err := erasure.RequireOtherAdmin(ctx, tx, access.GetCaller(ctx).MasjidID, request.MemberID); err != nil {
				return err
			}
		}
		return tx.UpdateMemberRole(ctx, query.UpdateMemberRoleParams{ID: request.MemberID, Role: string(request.Body.Role)})
	})
	return api.ChangeMemberRole204Response{}, err
}

// RemoveMember ends a member's access, enrolments and teaching.
func (h Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, allRoles, func(tx database.Tx) error {
		return erasure.RemoveMembership(ctx, tx, newErasureTarget(ctx, request.MemberID))
	})
	return api.RemoveMember204Response{}, err
}

// RestoreMember makes a removed learner active again.
func (h Handler) RestoreMember(ctx context.Context, request api.RestoreMemberRequestObject) (api.RestoreMemberResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, learnerRoles, func(tx database.Tx) error {
		return tx.RestoreMember(ctx, request.MemberID)
	})
	return api.RestoreMember204Response{}, err
}

// EraseMember removes a learner and deletes their personal data, also from their login.
func (h Handler) EraseMember(ctx context.Context, request api.EraseMemberRequestObject) (api.EraseMemberResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, learnerRoles, func(tx database.Tx) error {
		if err := tx.EraseMembershipLogin(ctx, request.MemberID); err != nil {
			return fmt.Errorf("erase login: %w", err)
		}
		return erasure.EraseMembership(ctx, tx, h.Jobs, newErasureTarget(ctx, request.MemberID))
	})
	return api.EraseMember204Response{}, err
}

// DetachMemberLogin leaves a learner with no login. The login keeps its other memberships.
func (h Handler) DetachMemberLogin(ctx context.Context, request api.DetachMemberLoginRequestObject) (api.DetachMemberLoginResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, learnerRoles, func(tx database.Tx) error {
		return tx.DetachMemberLogin(ctx, request.MemberID)
	})
	return api.DetachMemberLogin204Response{}, err
}

// changeMember runs an admin's applyChange in a transaction that locks memberID, whose role must be
// one of allowedRoles, and publishes the change.
func (h Handler) changeMember(ctx context.Context, memberID uuid.UUID, allowedRoles []api.Role, applyChange func(database.Tx) error) error {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdminScope(); err != nil {
		return err
	}
	var member query.LockMemberRow
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		// Deleting an account locks in the same order: the login, the admins, the member.
		if err := tx.LockMemberLogin(ctx, query.LockMemberLoginParams{ID: memberID, MasjidID: caller.MasjidID}); err != nil {
			return fmt.Errorf("lock login: %w", err)
		}
		if _, err := tx.LockActiveAdmins(ctx, caller.MasjidID); err != nil {
			return fmt.Errorf("lock active admins: %w", err)
		}
		if member, err = lockMember(ctx, tx, memberID); err != nil {
			return err
		}
		if !slices.Contains(allowedRoles, api.Role(member.Role)) {
			return api.NewRuleError("invalid_input", fmt.Sprintf("the member's role is %s, expected one of %v", member.Role, allowedRoles))
		}
		return applyChange(tx)
	})
	if err != nil {
		return fmt.Errorf("change member: %w", err)
	}
	h.publishMemberChange(ctx, member.ClassIDs, memberID)
	return nil
}

// lockMember fails with a 404 for a member who is erased or outside the caller's masjid.
func lockMember(ctx context.Context, tx database.Tx, memberID uuid.UUID) (query.LockMemberRow, error) {
	member, err := tx.LockMember(ctx, query.LockMemberParams{ID: memberID, MasjidID: access.GetCaller(ctx).MasjidID})
	if err != nil {
		return member, fmt.Errorf("lock member: %w", err)
	}
	return member, nil
}

func newErasureTarget(ctx context.Context, memberID uuid.UUID) erasure.Target {
	caller := access.GetCaller(ctx)
	return erasure.Target{MasjidID: caller.MasjidID, MembershipID: memberID, Now: caller.Now, Today: caller.Today}
}
