// Package invite manages a masjid's invites and join links.
package invite

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/live"
)

// Handler implements the operations of api/features/invite.yaml.
type Handler struct{ *backend.Services }

// ListInvites returns a page of the invites that await an answer.
func (h Handler) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	caller := access.GetCaller(ctx)
	page, err := parseAdminPage(caller, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListOpenInvites(ctx, page)
	if err != nil {
		return nil, fmt.Errorf("list invites: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row query.OpenInvite) api.Cursor { return api.Cursor{Time: row.CreatedAt, ID: row.ID} })
	items := make([]api.Invite, len(rows))
	for index, row := range rows {
		items[index] = api.Invite{
			ID: row.ID, Role: api.Role(row.Role), DisplayName: row.DisplayName, Email: row.Email,
			ExpiresAt: row.ExpiresAt, IsExpired: !row.ExpiresAt.After(caller.Now), IsUndeliverable: row.IsUndeliverable,
		}
	}
	return api.ListInvites200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ResendInvite mails an invite again and restarts its lifetime.
func (h Handler) ResendInvite(ctx context.Context, request api.ResendInviteRequestObject) (api.ResendInviteResponseObject, error) {
	now := access.GetCaller(ctx).Now
	err := h.changeInvite(ctx, request.InviteID, func(tx database.Tx, invite query.OpenInvite) error {
		limit := access.RateLimit{Key: "invite/resend/" + invite.ID.String(), MaxCount: 3, Window: 15 * time.Minute}
		if err := access.ConsumeRateLimits(ctx, tx.Queries, now, limit, getMailLimit(invite.MasjidID)); err != nil {
			return err
		}
		if err := tx.RenewInvite(ctx, query.RenewInviteParams{ID: invite.ID, ExpiresAt: now.Add(applink.InviteLifetime)}); err != nil {
			return fmt.Errorf("renew invite: %w", err)
		}
		return h.Jobs.Enqueue(ctx, tx, applink.SendInviteArgs{InviteID: invite.ID})
	})
	return api.ResendInvite204Response{}, err
}

// RevokeInvite revokes an invite, and removes a membership that existed only for it. An invited
// learner who is on a roster becomes active with no login.
func (h Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	caller := access.GetCaller(ctx)
	err := h.changeInvite(ctx, request.InviteID, func(tx database.Tx, invite query.OpenInvite) error {
		activatedCount, err := tx.ActivateRosterLearner(ctx, invite.MembershipID)
		if err != nil {
			return fmt.Errorf("activate roster learner: %w", err)
		}
		if invite.MembershipStatus != "invited" || activatedCount > 0 {
			return tx.RevokeInvite(ctx, query.RevokeInviteParams{ID: invite.ID, Now: caller.Now})
		}
		return erasure.RemoveMembership(ctx, tx, erasure.Target{
			MasjidID: invite.MasjidID, MembershipID: invite.MembershipID, Now: caller.Now, Today: caller.Today,
		})
	})
	return api.RevokeInvite204Response{}, err
}

// changeInvite runs change on a locked open invite, which only its masjid's admins can see.
func (h Handler) changeInvite(ctx context.Context, inviteID uuid.UUID, change func(database.Tx, query.OpenInvite) error) error {
	caller := access.GetCaller(ctx)
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) error {
		invite, err := tx.LockOpenInvite(ctx, inviteID)
		if err != nil {
			return fmt.Errorf("lock invite: %w", err)
		}
		if invite.MasjidID != caller.MasjidID || caller.Role != api.RoleAdmin {
			return api.ErrNotFound
		}
		return change(tx, invite)
	})
	if err == nil {
		h.publishInviteChange(ctx, caller.MasjidID)
	}
	return err
}

func (h Handler) publishInviteChange(ctx context.Context, masjidID uuid.UUID) {
	for _, tag := range []string{"invite", "class"} { // An invite can change a class's teachers.
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: tag, Audience: live.AudienceAdmins})
	}
}

// parseAdminPage returns the parameters of a page of one of the masjid's lists, or a 403.
func parseAdminPage(caller *access.Caller, cursorText *string) (query.ListOpenInvitesParams, error) {
	if err := caller.RequireAdmin(); err != nil {
		return query.ListOpenInvitesParams{}, err
	}
	cursor, err := api.ParseCursor(cursorText)
	return query.ListOpenInvitesParams{MasjidID: caller.MasjidID, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: api.PageSize + 1}, err
}
