package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// SessionFilter selects the sessions that ListSessions returns.
type SessionFilter struct {
	ClassIDs []uuid.UUID
	Dates    DateRange
	Location *time.Location
	// IncludeRegisters adds each taken register's summary, which only staff may see.
	IncludeRegisters bool
	// LearnerID, if set, keeps only the sessions whose roster has that learner.
	LearnerID *uuid.UUID
}

type sessionKey struct {
	classID uuid.UUID
	date    time.Time
}

// classSchedules is one class's schedules in ascending order of ValidFrom. It is never empty.
type classSchedules []query.ListSchedulesRow

// ListSessions derives sessions from schedules, cancellations and saved registers, ordered by start
// and then class name. A saved register is a session whatever the schedules and cancellations say.
func ListSessions(ctx context.Context, queries *query.Queries, filter SessionFilter) ([]api.Session, error) {
	schedules, err := queries.ListSchedules(ctx, filter.ClassIDs)
	if err != nil {
		return nil, fmt.Errorf("list schedules: %w", err)
	}
	cancellations, err := loadCancellations(ctx, queries, filter)
	if err != nil {
		return nil, err
	}
	registers, err := loadRegisterSummaries(ctx, queries, filter)
	if err != nil {
		return nil, err
	}

	sessions := []api.Session{}
	for _, class := range groupByClass(schedules) {
		for date := filter.Dates.From; !date.After(filter.Dates.To); date = date.AddDate(0, 0, 1) {
			schedule := class.findSchedule(date)
			register, isTaken := registers[sessionKey{schedule.ClassID, date}]
			if !isTaken && !isScheduledOn(schedule, date) {
				continue
			}
			session := newSession(schedule, date, filter.Location)
			if !isTaken {
				session.CancellationReason = findCancellationReason(cancellations[schedule.ClassID], date)
			}
			if filter.IncludeRegisters {
				session.Register = register
			}
			sessions = append(sessions, session)
		}
	}
	slices.SortStableFunc(sessions, func(a, b api.Session) int { return a.StartsAt.Compare(b.StartsAt) })
	return filterByLearner(ctx, queries, filter, sessions)
}

func filterByLearner(ctx context.Context, queries *query.Queries, filter SessionFilter, sessions []api.Session) ([]api.Session, error) {
	if filter.LearnerID == nil {
		return sessions, nil
	}
	periods, err := queries.ListLearnerRosterPeriods(ctx, query.ListLearnerRosterPeriodsParams{
		LearnerID: *filter.LearnerID, FromDate: filter.Dates.From, ToDate: filter.Dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list learner roster periods: %w", err)
	}
	return slices.DeleteFunc(sessions, func(session api.Session) bool {
		return !slices.ContainsFunc(periods, func(period query.ListLearnerRosterPeriodsRow) bool {
			return period.ClassID == session.ClassID && DateRange{From: period.StartsOn, To: period.EndsOn}.Contains(session.Date.Time)
		})
	}), nil
}

func loadCancellations(ctx context.Context, queries *query.Queries, filter SessionFilter) (map[uuid.UUID][]query.ListClassCancellationsRow, error) {
	rows, err := queries.ListClassCancellations(ctx, query.ListClassCancellationsParams{
		ClassIDs: filter.ClassIDs, FromDate: filter.Dates.From, ToDate: filter.Dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list class cancellations: %w", err)
	}
	byClassID := map[uuid.UUID][]query.ListClassCancellationsRow{}
	for _, row := range rows {
		byClassID[row.ClassID] = append(byClassID[row.ClassID], row)
	}
	return byClassID, nil
}

func loadRegisterSummaries(ctx context.Context, queries *query.Queries, filter SessionFilter) (map[sessionKey]*api.RegisterSummary, error) {
	rows, err := queries.ListRegisterSummaries(ctx, query.ListRegisterSummariesParams{
		ClassIDs: filter.ClassIDs, FromDate: filter.Dates.From, ToDate: filter.Dates.To, IncludesCounts: filter.IncludeRegisters,
	})
	if err != nil {
		return nil, fmt.Errorf("list register summaries: %w", err)
	}
	summaries := make(map[sessionKey]*api.RegisterSummary, len(rows))
	for _, row := range rows {
		summaries[sessionKey{row.ClassID, row.Date}] = &api.RegisterSummary{
			TakenAt: row.RegisterTakenAt,
			TakenBy: row.TakenBy,
			Counts: api.StatusCounts{
				Present: row.PresentCount, Absent: row.AbsentCount, Late: row.LateCount, Excused: row.ExcusedCount,
			},
		}
	}
	return summaries, nil
}

// groupByClass splits rows, which are ordered by class, at each change of class.
func groupByClass(rows []query.ListSchedulesRow) []classSchedules {
	var classes []classSchedules
	for index, row := range rows {
		if index == 0 || rows[index-1].ClassID != row.ClassID {
			classes = append(classes, nil)
		}
		classes[len(classes)-1] = append(classes[len(classes)-1], row)
	}
	return classes
}

// findSchedule returns the schedule in force on date, or the first if date precedes them all.
func (schedules classSchedules) findSchedule(date time.Time) query.ListSchedulesRow {
	for _, schedule := range slices.Backward(schedules) {
		if !schedule.ValidFrom.After(date) {
			return schedule
		}
	}
	return schedules[0]
}

func isScheduledOn(schedule query.ListSchedulesRow, date time.Time) bool {
	isArchived := schedule.ArchivedOn != nil && !date.Before(*schedule.ArchivedOn)
	return !isArchived && !date.Before(schedule.ValidFrom) && slices.Contains(schedule.Weekdays, getISOWeekday(date))
}

func findCancellationReason(cancellations []query.ListClassCancellationsRow, date time.Time) *string {
	for _, cancellation := range cancellations {
		if (DateRange{From: cancellation.FromDate, To: cancellation.ToDate}).Contains(date) {
			return &cancellation.Reason
		}
	}
	return nil
}

func newSession(schedule query.ListSchedulesRow, date time.Time, location *time.Location) api.Session {
	startsAt := GetInstant(date, schedule.StartMinute, location)
	return api.Session{
		ClassID:   schedule.ClassID,
		ClassName: schedule.ClassName,
		Room:      schedule.Room,
		Date:      api.NewDate(date),
		StartsAt:  startsAt,
		EndsAt:    startsAt.Add(time.Duration(schedule.DurationMin) * time.Minute),
	}
}
