package calendar

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/schedule"
)

// ListCancellations returns a page of the masjid's cancellations. Other roles see them as cancelled sessions.
func (h Handler) ListCancellations(ctx context.Context, request api.ListCancellationsRequestObject) (api.ListCancellationsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	cursor, err := api.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListCancellations(ctx, query.ListCancellationsParams{
		MasjidID: caller.MasjidID, CursorDate: cursor.Time, CursorID: cursor.ID, RowLimit: api.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list cancellations: %w", err)
	}
	page, nextCursor := api.CutPage(rows, func(row query.ListCancellationsRow) api.Cursor {
		return api.Cursor{Time: row.ToDate, ID: row.ID}
	})
	cancellations := make([]api.Cancellation, len(page))
	for index, row := range page {
		cancellations[index] = newCancellation(query.GetCancellationRow(row))
	}
	return api.ListCancellations200JSONResponse{Items: cancellations, NextCursor: nextCursor}, nil
}

// CreateCancellation cancels one class or every class. A retry with the same id replaces the first one.
func (h Handler) CreateCancellation(ctx context.Context, request api.CreateCancellationRequestObject) (api.CreateCancellationResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := caller.RequireClassAdmin(body.ClassID); err != nil {
		return nil, err
	}
	dates := schedule.DateRange{From: body.FromDate.Time, To: body.ToDate.Time}
	if err := dates.Validate("toDate"); err != nil {
		return nil, err
	}
	err := h.DB.UpsertCancellation(ctx, query.UpsertCancellationParams{
		ID: body.ID, MasjidID: caller.MasjidID, ClassID: body.ClassID, FromDate: dates.From, ToDate: dates.To, Reason: strings.TrimSpace(body.Reason),
	})
	if err != nil {
		return nil, fmt.Errorf("upsert cancellation: %w", err)
	}
	cancellation, err := h.loadCancellation(ctx, caller, body.ID)
	if err != nil {
		return nil, err
	}
	h.publishCancellationChange(ctx, caller, cancellation)
	return api.CreateCancellation201JSONResponse(cancellation), nil
}

// DeleteCancellation restores the sessions that a cancellation removed.
func (h Handler) DeleteCancellation(ctx context.Context, request api.DeleteCancellationRequestObject) (api.DeleteCancellationResponseObject, error) {
	caller := access.GetCaller(ctx)
	cancellation, err := h.loadCancellation(ctx, caller, request.CancellationID)
	if err != nil {
		return nil, err
	}
	if err := h.DB.DeleteCancellation(ctx, cancellation.ID); err != nil {
		return nil, fmt.Errorf("delete cancellation: %w", err)
	}
	h.publishCancellationChange(ctx, caller, cancellation)
	return api.DeleteCancellation204Response{}, nil
}

// loadCancellation returns a 404 unless the caller is an admin of the cancellation's masjid.
func (h Handler) loadCancellation(ctx context.Context, caller *access.Caller, cancellationID uuid.UUID) (api.Cancellation, error) {
	if err := caller.RequireAdminScope(); err != nil {
		return api.Cancellation{}, err
	}
	row, err := h.DB.GetCancellation(ctx, query.GetCancellationParams{ID: cancellationID, MasjidID: caller.MasjidID})
	if err != nil {
		return api.Cancellation{}, fmt.Errorf("get cancellation: %w", err)
	}
	return newCancellation(row), nil
}

func newCancellation(row query.GetCancellationRow) api.Cancellation {
	return api.Cancellation{
		ID:        row.ID,
		ClassID:   row.ClassID,
		ClassName: row.ClassName,
		FromDate:  api.NewDate(row.FromDate),
		ToDate:    api.NewDate(row.ToDate),
		Reason:    row.Reason,
	}
}

func (h Handler) publishCancellationChange(ctx context.Context, caller *access.Caller, cancellation api.Cancellation) {
	change := live.Change{MasjidID: caller.MasjidID, Audience: live.AudienceMembers}
	if cancellation.ClassID != nil {
		change.ClassID = *cancellation.ClassID
	}
	for _, tag := range []string{"calendar", "register", "class"} {
		change.Tag = tag
		h.PublishChange(ctx, change)
	}
}
