package notice

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/live"
)

// CreateNotice posts a notice and inserts the one job that notifies its audience. A retry replaces
// the notice, and notifies again only if it changes the audience.
func (h Handler) CreateNotice(ctx context.Context, request api.CreateNoticeRequestObject) (api.CreateNoticeResponseObject, error) {
	caller, notice := access.GetCaller(ctx), request.Body
	if err := requireAudience(caller, notice.ClassID); err != nil {
		return nil, err
	}
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		hasNewAudience, err := tx.UpsertNotice(ctx, query.UpsertNoticeParams{
			ID: notice.ID, MasjidID: caller.MasjidID, AuthorID: caller.MembershipID, PostedAt: caller.Now,
			ClassID: notice.ClassID, Title: strings.TrimSpace(notice.Title), Body: strings.TrimSpace(notice.Body),
			ClassIDs: caller.ClassIDs, IncludesMasjidWide: caller.Role == api.RoleAdmin,
		})
		if err != nil {
			return fmt.Errorf("upsert notice: %w", err)
		}
		if !hasNewAudience {
			return nil
		}
		return h.Jobs.Enqueue(ctx, tx, jobs.NotifyArgs{Event: jobs.EventNoticePosted, SubjectID: notice.ID})
	})
	if err != nil {
		return nil, err
	}
	row, err := h.loadVisibleNotice(ctx, caller, notice.ID)
	if err != nil {
		return nil, err
	}
	h.publishNoticeChange(ctx, row)
	return api.CreateNotice201JSONResponse(convertNotice(row, caller)), nil
}

// UpdateNotice replaces a notice's text. Its audience and its position in the list stay.
func (h Handler) UpdateNotice(ctx context.Context, request api.UpdateNoticeRequestObject) (api.UpdateNoticeResponseObject, error) {
	caller := access.GetCaller(ctx)
	if _, err := h.loadEditableNotice(ctx, caller, request.NoticeID); err != nil {
		return nil, err
	}
	err := h.DB.UpdateNotice(ctx, query.UpdateNoticeParams{
		ID: request.NoticeID, Title: strings.TrimSpace(request.Body.Title), Body: strings.TrimSpace(request.Body.Body), Now: caller.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("update notice: %w", err)
	}
	row, err := h.loadVisibleNotice(ctx, caller, request.NoticeID)
	if err != nil {
		return nil, err
	}
	h.publishNoticeChange(ctx, row)
	return api.UpdateNotice200JSONResponse(convertNotice(row, caller)), nil
}

// DeleteNotice deletes a notice, which also drops its unsent notifications.
func (h Handler) DeleteNotice(ctx context.Context, request api.DeleteNoticeRequestObject) (api.DeleteNoticeResponseObject, error) {
	row, err := h.loadEditableNotice(ctx, access.GetCaller(ctx), request.NoticeID)
	if err != nil {
		return nil, err
	}
	if err := h.DB.DeleteNotice(ctx, row.ID); err != nil {
		return nil, fmt.Errorf("delete notice: %w", err)
	}
	h.publishNoticeChange(ctx, row)
	return api.DeleteNotice204Response{}, nil
}

// requireAudience refuses unless the caller may post to classID, or to the whole masjid if it is nil.
func requireAudience(caller *access.Caller, classID *uuid.UUID) error {
	if classID == nil {
		return caller.RequireAdmin()
	}
	return caller.RequireClassStaff(*classID)
}

func (h Handler) loadEditableNotice(ctx context.Context, caller *access.Caller, noticeID uuid.UUID) (query.GetNoticeRow, error) {
	row, err := h.loadVisibleNotice(ctx, caller, noticeID)
	if err == nil && !canEditNotice(row, caller) {
		return row, api.ErrForbidden
	}
	return row, err
}

func (h Handler) publishNoticeChange(ctx context.Context, row query.GetNoticeRow) {
	change := live.Change{MasjidID: row.MasjidID, Tag: "notice", Audience: live.AudienceMembers}
	if row.ClassID != nil {
		change.ClassID = *row.ClassID
	}
	h.PublishChange(ctx, change)
}
