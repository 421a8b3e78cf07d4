// Package account signs users in and out, and manages their login.
package account

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
)

// Handler implements the operations of api/features/account.yaml.
type Handler struct{ *backend.Services }

// GetAccount returns the caller's user and active memberships.
func (h Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user, err := h.DB.GetUser(ctx, access.GetCaller(ctx).UserID)
	if err != nil {
		return nil, fmt.Errorf("get user: %w", err)
	}
	account, err := h.loadAccount(ctx, user)
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse(account), nil
}

func (h Handler) loadAccount(ctx context.Context, user query.User) (api.Account, error) {
	rows, err := h.DB.ListUserMemberships(ctx, user.ID)
	if err != nil {
		return api.Account{}, fmt.Errorf("list user memberships: %w", err)
	}
	memberships := make([]api.Membership, len(rows))
	for index, row := range rows {
		memberships[index] = api.Membership{
			ID:          row.ID,
			Role:        api.Role(row.Role),
			DisplayName: row.DisplayName,
			MasjidID:    row.MasjidID,
			MasjidName:  row.MasjidName,
			Timezone:    row.Timezone,
			IsSuspended: row.MasjidStatus != "active",
		}
	}
	return api.Account{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		UILanguage:  api.Language(user.UILanguage),
		Memberships: memberships,
		ReadAt:      h.Now(),
	}, nil
}
