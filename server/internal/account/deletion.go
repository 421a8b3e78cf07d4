package account

import (
	"context"
	"fmt"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
)

// DeleteAccount erases every membership of the caller and deletes their login, or changes nothing.
func (h Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	user, err := h.confirmPassword(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}
	now := h.Now()
	var memberships []query.ListUserErasureTargetsRow
	err = h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		// The lock stops a concurrent join from adding a membership that is not erased.
		if _, err := tx.LockUser(ctx, user.ID); err != nil {
			return err
		}
		if memberships, err = tx.ListUserErasureTargets(ctx, query.ListUserErasureTargetsParams{UserID: user.ID, Now: now}); err != nil {
			return err
		}
		for _, membership := range memberships {
			target := erasure.Target{MasjidID: membership.MasjidID, MembershipID: membership.ID, Now: now, Today: membership.Today}
			if err := erasure.EraseMembership(ctx, tx, h.Jobs, target); err != nil {
				return err
			}
		}
		return tx.DeleteUser(ctx, query.DeleteUserParams{ID: user.ID, Email: user.Email})
	})
	if err != nil {
		return nil, fmt.Errorf("delete account: %w", err)
	}
	for _, membership := range memberships {
		h.publishToStaff(ctx, membership.MasjidID, membership.ID)
	}
	return api.DeleteAccount204Response{}, nil
}
