package register

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ListMarkEvents returns every explicit mark of a register, superseded ones included.
func (h Handler) ListMarkEvents(ctx context.Context, request api.ListMarkEventsRequestObject) (api.ListMarkEventsResponseObject, error) {
	if !access.GetCaller(ctx).CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	rows, err := h.DB.ListMarkEvents(ctx, query.ListMarkEventsParams{ClassID: request.ClassID, Date: request.Date.Time})
	if err != nil {
		return nil, fmt.Errorf("list mark events: %w", err)
	}
	events := make([]api.MarkEvent, len(rows))
	for index, row := range rows {
		events[index] = api.MarkEvent{
			LearnerID:   row.LearnerID,
			DisplayName: row.DisplayName,
			Status:      api.MarkStatus(row.Status),
			MarkedAt:    row.MarkedAt,
			MarkedBy:    row.MarkedBy,
		}
	}
	return api.ListMarkEvents200JSONResponse{Items: events}, nil
}
