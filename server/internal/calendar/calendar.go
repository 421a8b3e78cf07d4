// Package calendar joins sessions, homework, quizzes and events, and manages events and cancellations.
package calendar

import (
	"context"
	"fmt"
	"time"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// Handler implements the operations of api/features/calendar.yaml.
type Handler struct{ *backend.Services }

// GetCalendar returns everything in the caller's scope that falls in a date range.
func (h Handler) GetCalendar(ctx context.Context, request api.GetCalendarRequestObject) (api.GetCalendarResponseObject, error) {
	caller := access.GetCaller(ctx)
	dates := schedule.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	if err := dates.Validate("to"); err != nil {
		return nil, err
	}
	sessions, err := schedule.ListSessions(ctx, h.DB.Queries, schedule.SessionFilter{
		ClassIDs: caller.ClassIDs, Dates: dates, Location: caller.Location, LearnerID: caller.GetLearnerID(),
	})
	if err != nil {
		return nil, err
	}
	start := schedule.GetInstant(dates.From, 0, caller.Location)
	end := schedule.GetInstant(dates.To.AddDate(0, 0, 1), 0, caller.Location)
	homework, err := h.listHomework(ctx, caller, start, end)
	if err != nil {
		return nil, err
	}
	quizzes, err := h.listQuizzes(ctx, caller, start, end)
	if err != nil {
		return nil, err
	}
	events, err := h.listEvents(ctx, caller, start, end)
	if err != nil {
		return nil, err
	}
	return api.GetCalendar200JSONResponse{Sessions: sessions, Homework: homework, Quizzes: quizzes, Events: events}, nil
}

func (h Handler) listHomework(ctx context.Context, caller *access.Caller, start, end time.Time) ([]api.CalendarHomework, error) {
	rows, err := h.DB.ListCalendarHomework(ctx, query.ListCalendarHomeworkParams{
		ClassIDs: caller.ClassIDs, RangeStart: start, RangeEnd: end, LearnerID: caller.GetLearnerID(),
	})
	if err != nil {
		return nil, fmt.Errorf("list calendar homework: %w", err)
	}
	homework := make([]api.CalendarHomework, len(rows))
	for index, row := range rows {
		homework[index] = api.CalendarHomework(row)
	}
	return homework, nil
}

func (h Handler) listQuizzes(ctx context.Context, caller *access.Caller, start, end time.Time) ([]api.CalendarQuiz, error) {
	rows, err := h.DB.ListCalendarQuizzes(ctx, query.ListCalendarQuizzesParams{
		ClassIDs: caller.ClassIDs, RangeStart: start, RangeEnd: end, LearnerID: caller.GetLearnerID(),
	})
	if err != nil {
		return nil, fmt.Errorf("list calendar quizzes: %w", err)
	}
	quizzes := make([]api.CalendarQuiz, len(rows))
	for index, row := range rows {
		quizzes[index] = api.CalendarQuiz(row)
	}
	return quizzes, nil
}

func (h Handler) listEvents(ctx context.Context, caller *access.Caller, start, end time.Time) ([]api.CalendarEvent, error) {
	if !caller.CanSeeMasjidContent() {
		return []api.CalendarEvent{}, nil
	}
	rows, err := h.DB.ListCalendarEvents(ctx, query.ListCalendarEventsParams{MasjidID: caller.MasjidID, RangeStart: start, RangeEnd: end})
	if err != nil {
		return nil, fmt.Errorf("list calendar events: %w", err)
	}
	events := make([]api.CalendarEvent, len(rows))
	for index, row := range rows {
		events[index] = api.CalendarEvent(row)
	}
	return events, nil
}
