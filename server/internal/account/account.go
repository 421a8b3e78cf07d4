// Package account signs users in and out, redeems their invites and join links, and manages their login.
package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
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

// UpdateAccount changes the caller's name or language.
func (h Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	change := query.UpdateUserParams{ID: access.GetCaller(ctx).UserID, UILanguage: (*string)(request.Body.UILanguage)}
	if request.Body.DisplayName != nil {
		change.DisplayName = new(strings.TrimSpace(*request.Body.DisplayName))
	}
	user, err := h.DB.UpdateUser(ctx, change)
	if err != nil {
		return nil, fmt.Errorf("update user: %w", err)
	}
	account, err := h.loadAccount(ctx, user)
	if err != nil {
		return nil, err
	}
	for _, membership := range account.Memberships {
		if change.DisplayName != nil && membership.Role != api.RoleLearner {
			h.publishToStaff(ctx, membership.MasjidID, membership.ID)
		}
	}
	return api.UpdateAccount200JSONResponse(account), nil
}

// publishToStaff tells a masjid's staff that membershipID joined, left or was renamed.
func (h Handler) publishToStaff(ctx context.Context, masjidID, membershipID uuid.UUID) {
	for _, tag := range []string{"member", "class", "register"} {
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: tag, Audience: live.AudienceStaff, MembershipID: membershipID})
	}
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
