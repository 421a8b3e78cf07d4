package invite

import (
	"context"
	"crypto/rand"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database/query"
)

// joinCodeLength is short enough to type from a poster, and holds 60 random bits.
const joinCodeLength = 12

// ListJoinLinks returns a page of the links that are not revoked.
func (h Handler) ListJoinLinks(ctx context.Context, request api.ListJoinLinksRequestObject) (api.ListJoinLinksResponseObject, error) {
	page, err := parseAdminPage(access.GetCaller(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListJoinLinks(ctx, query.ListJoinLinksParams(page))
	if err != nil {
		return nil, fmt.Errorf("list join links: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row query.ListJoinLinksRow) api.Cursor { return api.Cursor{Time: row.CreatedAt, ID: row.ID} })
	items := make([]api.JoinLink, len(rows))
	for index, row := range rows {
		items[index] = h.convertJoinLink(row)
	}
	return api.ListJoinLinks200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CreateJoinLink creates a link for one class or for all of them.
func (h Handler) CreateJoinLink(ctx context.Context, request api.CreateJoinLinkRequestObject) (api.CreateJoinLinkResponseObject, error) {
	caller, draft := access.GetCaller(ctx), request.Body
	if err := caller.RequireClassAdmin(draft.ClassID); err != nil {
		return nil, err
	}
	err := h.DB.UpsertJoinLink(ctx, query.UpsertJoinLinkParams{
		ID: draft.ID, MasjidID: caller.MasjidID, ClassID: draft.ClassID, Code: rand.Text()[:joinCodeLength], Now: caller.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("upsert join link: %w", err)
	}
	row, err := h.DB.GetJoinLink(ctx, query.GetJoinLinkParams{ID: draft.ID, MasjidID: caller.MasjidID})
	if err != nil {
		return nil, fmt.Errorf("get join link: %w", err)
	}
	h.publishInviteChange(ctx, caller.MasjidID)
	return api.CreateJoinLink200JSONResponse(h.convertJoinLink(query.ListJoinLinksRow(row))), nil
}

// RevokeJoinLink makes a link refuse further requests.
func (h Handler) RevokeJoinLink(ctx context.Context, request api.RevokeJoinLinkRequestObject) (api.RevokeJoinLinkResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdminScope(); err != nil {
		return nil, err
	}
	if _, err := h.DB.RevokeJoinLink(ctx, query.RevokeJoinLinkParams{ID: request.JoinLinkID, MasjidID: caller.MasjidID}); err != nil {
		return nil, fmt.Errorf("revoke join link: %w", err)
	}
	h.publishInviteChange(ctx, caller.MasjidID)
	return api.RevokeJoinLink204Response{}, nil
}

func (h Handler) convertJoinLink(row query.ListJoinLinksRow) api.JoinLink {
	return api.JoinLink{
		ID: row.ID, Code: row.Code, URL: applink.BuildURL(h.PublicURL, applink.KindJoin, row.Code),
		ClassID: row.ClassID, ClassName: row.ClassName, CreatedAt: row.CreatedAt,
	}
}
