package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ListHomework returns a page of past homework. The first page starts with all that is open.
func (h Handler) ListHomework(ctx context.Context, request api.ListHomeworkRequestObject) (api.ListHomeworkResponseObject, error) {
	caller := access.GetCaller(ctx)
	classIDs, err := caller.FilterClassIDs(request.Params.ClassID)
	if err != nil {
		return nil, err
	}
	cursor, err := api.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var learnerID *uuid.UUID
	if request.Params.ClassID == nil {
		learnerID = caller.GetLearnerID()
	}
	var ids []uuid.UUID
	if request.Params.Cursor == nil {
		if ids, err = h.DB.ListOpenHomeworkIDs(ctx, query.ListOpenHomeworkIDsParams{ClassIDs: classIDs, LearnerID: learnerID, Now: caller.Now}); err != nil {
			return nil, fmt.Errorf("list open homework: %w", err)
		}
	}
	pastRows, err := h.DB.ListPastHomework(ctx, query.ListPastHomeworkParams{
		ClassIDs: classIDs, LearnerID: learnerID, Now: caller.Now, CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: api.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list past homework: %w", err)
	}
	page, nextCursor := api.CutPage(pastRows, func(row query.ListPastHomeworkRow) api.Cursor { return api.Cursor{Time: row.DueAt, ID: row.ID} })
	for _, row := range page {
		ids = append(ids, row.ID)
	}
	items, err := h.loadHomeworkItems(ctx, caller, ids)
	return api.ListHomework200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// ListDueHomework returns the homework for the caller's home screen.
func (h Handler) ListDueHomework(ctx context.Context, _ api.ListDueHomeworkRequestObject) (api.ListDueHomeworkResponseObject, error) {
	caller := access.GetCaller(ctx)
	ids, err := h.listDueIDs(ctx, caller)
	if err != nil {
		return nil, fmt.Errorf("list due homework: %w", err)
	}
	items, err := h.loadHomeworkItems(ctx, caller, ids)
	return api.ListDueHomework200JSONResponse{Items: items}, err
}

func (h Handler) listDueIDs(ctx context.Context, caller *access.Caller) ([]uuid.UUID, error) {
	if caller.IsStaff() {
		return h.DB.ListStaffDueHomeworkIDs(ctx, query.ListStaffDueHomeworkIDsParams{
			ClassIDs: caller.ClassIDs, Now: caller.Now, Timezone: caller.Location.String(),
		})
	}
	return h.DB.ListLearnerDueHomeworkIDs(ctx, query.ListLearnerDueHomeworkIDsParams{
		ClassIDs: caller.ClassIDs, Now: caller.Now, LearnerID: caller.MembershipID,
	})
}

// ListHomeworkEntries returns the state of every learner's work.
func (h Handler) ListHomeworkEntries(ctx context.Context, request api.ListHomeworkEntriesRequestObject) (api.ListHomeworkEntriesResponseObject, error) {
	if _, err := h.requireHomeworkStaff(ctx, access.GetCaller(ctx), request.HomeworkID); err != nil {
		return nil, err
	}
	rows, err := h.DB.ListHomeworkEntries(ctx, request.HomeworkID)
	if err != nil {
		return nil, fmt.Errorf("list homework entries: %w", err)
	}
	entries := make([]api.HomeworkEntry, len(rows))
	for index, row := range rows {
		entries[index] = newEntry(row)
	}
	return api.ListHomeworkEntries200JSONResponse{Items: entries}, nil
}
