// Package notice manages class and masjid-wide notices.
package notice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
)

// Handler implements the operations of api/features/notice.yaml.
type Handler struct{ *backend.Services }

// ListNotices returns a page of the caller's notices, or of one class's.
func (h Handler) ListNotices(ctx context.Context, request api.ListNoticesRequestObject) (api.ListNoticesResponseObject, error) {
	caller := access.GetCaller(ctx)
	cursor, err := api.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	classIDs, err := caller.FilterClassIDs(request.Params.ClassID)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListNotices(ctx, query.ListNoticesParams{
		MasjidID: caller.MasjidID, ClassIDs: classIDs, IncludesMasjidWide: request.Params.ClassID == nil && caller.CanSeeMasjidContent(),
		CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: api.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list notices: %w", err)
	}
	rows, nextCursor := api.CutPage(rows, func(row query.ListNoticesRow) api.Cursor { return api.Cursor{Time: row.PostedAt, ID: row.ID} })
	notices := make([]api.NoticeSummary, len(rows))
	for index, row := range rows {
		notices[index] = api.NoticeSummary{
			ID: row.ID, ClassName: row.ClassName, Title: row.Title, Excerpt: row.Excerpt, AuthorName: row.AuthorName, PostedAt: row.PostedAt,
		}
	}
	return api.ListNotices200JSONResponse{Items: notices, NextCursor: nextCursor}, nil
}

// GetNotice returns one of the caller's notices.
func (h Handler) GetNotice(ctx context.Context, request api.GetNoticeRequestObject) (api.GetNoticeResponseObject, error) {
	caller := access.GetCaller(ctx)
	row, err := h.loadVisibleNotice(ctx, caller, request.NoticeID)
	if err != nil {
		return nil, err
	}
	return api.GetNotice200JSONResponse(convertNotice(row, caller)), nil
}

func (h Handler) loadVisibleNotice(ctx context.Context, caller *access.Caller, noticeID uuid.UUID) (query.GetNoticeRow, error) {
	row, err := h.DB.GetNotice(ctx, query.GetNoticeParams{
		ID: noticeID, MasjidID: caller.MasjidID, ClassIDs: caller.ClassIDs, IncludesMasjidWide: caller.CanSeeMasjidContent(),
	})
	if err != nil {
		return row, fmt.Errorf("get notice: %w", err)
	}
	return row, nil
}

func canEditNotice(row query.GetNoticeRow, caller *access.Caller) bool {
	return caller.Role == api.RoleAdmin || row.AuthorID == caller.MembershipID
}

func convertNotice(row query.GetNoticeRow, caller *access.Caller) api.Notice {
	return api.Notice{
		ID:         row.ID,
		ClassID:    row.ClassID,
		ClassName:  row.ClassName,
		Title:      row.Title,
		Body:       row.Body,
		AuthorName: row.AuthorName,
		PostedAt:   row.PostedAt,
		EditedAt:   row.EditedAt,
		CanEdit:    canEditNotice(row, caller),
	}
}
