// Package class lists a caller's classes and their sessions, and lets an admin manage them.
package class

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// Handler implements the operations of api/features/class.yaml.
type Handler struct{ *backend.Services }

// ListClasses returns the caller's classes with the schedule that is in force today.
func (h Handler) ListClasses(ctx context.Context, _ api.ListClassesRequestObject) (api.ListClassesResponseObject, error) {
	caller := access.GetCaller(ctx)
	rows, err := h.DB.ListClasses(ctx, query.ListClassesParams{ClassIDs: caller.ClassIDs, Today: caller.Today})
	if err != nil {
		return nil, fmt.Errorf("list classes: %w", err)
	}
	classes := make([]api.SchoolClass, len(rows))
	for index, row := range rows {
		classes[index] = api.SchoolClass{
			ID:           row.ID,
			Name:         row.Name,
			Room:         row.Room,
			Weekdays:     row.Weekdays,
			StartTime:    row.StartTime,
			DurationMin:  row.DurationMin,
			LearnerCount: row.LearnerCount,
			TeacherNames: row.TeacherNames,
			IsArchived:   row.ArchivedOn != nil,
		}
	}
	return api.ListClasses200JSONResponse{Items: classes, ReadAt: caller.Now}, nil
}

// ListSessions returns the sessions of the caller's classes, by default those that a phone caches.
func (h Handler) ListSessions(ctx context.Context, request api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	caller := access.GetCaller(ctx)
	dates := schedule.GetOfflineRange(caller.Today)
	if request.Params.From != nil {
		dates.From = request.Params.From.Time
	}
	if request.Params.To != nil {
		dates.To = request.Params.To.Time
	}
	if err := dates.Validate("to"); err != nil {
		return nil, err
	}
	sessions, err := schedule.ListSessions(ctx, h.DB.Queries, schedule.SessionFilter{
		ClassIDs: caller.ClassIDs, Dates: dates, Location: caller.Location, IncludeRegisters: caller.IsStaff(), LearnerID: caller.GetLearnerID(),
	})
	if err != nil {
		return nil, err
	}
	return api.ListSessions200JSONResponse{Items: sessions, ReadAt: caller.Now}, nil
}
