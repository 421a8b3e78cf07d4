package absence

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// rosterPeriods holds, by class id, the dates on which one learner is on the roster.
type rosterPeriods map[uuid.UUID][]schedule.DateRange

func (p rosterPeriods) containsDate(classID uuid.UUID, date time.Time) bool {
	return slices.ContainsFunc(p[classID], func(period schedule.DateRange) bool { return period.Contains(date) })
}

// listCoveredSessions returns the sessions under report that are not cancelled, with the learner's marks.
func (h Handler) listCoveredSessions(ctx context.Context, caller *access.Caller, report api.AbsenceReport) ([]api.AbsenceReportSession, error) {
	dates := schedule.DateRange{From: report.FromDate.Time, To: report.ToDate.Time}
	periods, err := h.loadRosterPeriods(ctx, caller, report)
	if err != nil {
		return nil, err
	}
	sessions, err := schedule.ListSessions(ctx, h.DB.Queries, schedule.SessionFilter{
		ClassIDs: slices.Collect(maps.Keys(periods)), Dates: dates, Location: caller.Location,
	})
	if err != nil {
		return nil, err
	}
	marks, err := h.listMarks(ctx, caller, report.LearnerID, dates)
	if err != nil {
		return nil, err
	}
	covered := []api.AbsenceReportSession{}
	for _, session := range sessions {
		if session.CancellationReason == nil && periods.containsDate(session.ClassID, session.Date.Time) {
			covered = append(covered, api.AbsenceReportSession{
				ClassID: session.ClassID, ClassName: session.ClassName, Date: session.Date, Status: findMarkStatus(marks, session),
			})
		}
	}
	return covered, nil
}

func (h Handler) loadRosterPeriods(ctx context.Context, caller *access.Caller, report api.AbsenceReport) (rosterPeriods, error) {
	rows, err := h.DB.ListReportRosterPeriods(ctx, query.ListReportRosterPeriodsParams{
		ReportID: report.ID, LearnerID: report.LearnerID, CallerID: caller.MembershipID, ClassIDs: caller.ClassIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("list report roster periods: %w", err)
	}
	periods := rosterPeriods{}
	for _, row := range rows {
		periods[row.ClassID] = append(periods[row.ClassID], schedule.DateRange{From: row.StartsOn, To: row.EndsOn})
	}
	return periods, nil
}

func findMarkStatus(marks []api.AttendanceMark, session api.Session) *api.MarkStatus {
	for _, mark := range marks {
		if mark.ClassID == session.ClassID && mark.Date.Equal(session.Date.Time) {
			return new(mark.Status)
		}
	}
	return nil
}
