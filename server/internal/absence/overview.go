package absence

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// chartDayCount covers the current week and the four before it, whichever weekday starts a week.
const chartDayCount = 35

// GetAbsenceOverview summarises each learner's recent marks in one class, or in all of the caller's
// that are not archived.
func (h Handler) GetAbsenceOverview(ctx context.Context, request api.GetAbsenceOverviewRequestObject) (api.GetAbsenceOverviewResponseObject, error) {
	caller := access.GetCaller(ctx)
	classIDs, err := caller.FilterClassIDs(request.Params.ClassID)
	if err != nil {
		return nil, err
	}
	if !caller.IsStaff() {
		return nil, api.ErrForbidden
	}
	if request.Params.ClassID == nil {
		if classIDs, err = h.DB.ListUnarchivedClassIDs(ctx, classIDs); err != nil {
			return nil, fmt.Errorf("list unarchived classes: %w", err)
		}
	}
	fromDate := schedule.GetAbsenceWindow(caller.Today).From
	rows, err := h.DB.ListAbsenceOverviewEntries(ctx, query.ListAbsenceOverviewEntriesParams{
		ClassIDs: classIDs, FromDate: fromDate, Today: caller.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("list absence overview entries: %w", err)
	}
	days, err := h.listAttendanceDays(ctx, classIDs, caller.Today.AddDate(0, 0, 1-chartDayCount))
	if err != nil {
		return nil, err
	}
	entries := make([]api.AbsenceOverviewEntry, len(rows))
	for index, row := range rows {
		entries[index] = newOverviewEntry(row)
	}
	return api.GetAbsenceOverview200JSONResponse{FromDate: api.NewDate(fromDate), Days: days, Entries: entries}, nil
}

func newOverviewEntry(row query.ListAbsenceOverviewEntriesRow) api.AbsenceOverviewEntry {
	statuses := make([]api.MarkStatus, 0, len(row.RecentStatuses))
	for _, status := range slices.Backward(row.RecentStatuses) {
		statuses = append(statuses, api.MarkStatus(status))
	}
	return api.AbsenceOverviewEntry{
		Learner:                 api.AttendanceLearner{ID: row.ID, DisplayName: row.DisplayName, GuardianContact: row.GuardianContact},
		ClassNames:              row.ClassNames,
		Counts:                  api.StatusCounts{Present: row.PresentCount, Absent: row.AbsentCount, Late: row.LateCount, Excused: row.ExcusedCount},
		IsFlagged:               row.AbsentCount >= schedule.AbsenceFlagThreshold,
		ConsecutiveAbsenceCount: row.ConsecutiveAbsenceCount,
		RecentStatuses:          statuses,
	}
}

func (h Handler) listAttendanceDays(ctx context.Context, classIDs []uuid.UUID, fromDate time.Time) ([]api.AttendanceDay, error) {
	rows, err := h.DB.ListAttendanceDays(ctx, query.ListAttendanceDaysParams{ClassIDs: classIDs, FromDate: fromDate})
	if err != nil {
		return nil, fmt.Errorf("list attendance days: %w", err)
	}
	days := make([]api.AttendanceDay, len(rows))
	for index, row := range rows {
		days[index] = api.AttendanceDay{
			Date:   api.NewDate(row.Date),
			Counts: api.StatusCounts{Present: row.PresentCount, Absent: row.AbsentCount, Late: row.LateCount, Excused: row.ExcusedCount},
		}
	}
	return days, nil
}

// ListAbsenceFollowUps returns the start of the overview for Home. It reads only absent marks.
func (h Handler) ListAbsenceFollowUps(ctx context.Context, _ api.ListAbsenceFollowUpsRequestObject) (api.ListAbsenceFollowUpsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.IsStaff() {
		return nil, api.ErrForbidden
	}
	classIDs, err := h.DB.ListUnarchivedClassIDs(ctx, caller.ClassIDs)
	if err != nil {
		return nil, fmt.Errorf("list unarchived classes: %w", err)
	}
	rows, err := h.DB.ListAbsenceFollowUps(ctx, query.ListAbsenceFollowUpsParams{
		ClassIDs:      classIDs,
		FromDate:      schedule.GetAbsenceWindow(caller.Today).From,
		Today:         caller.Today,
		FlagThreshold: schedule.AbsenceFlagThreshold,
	})
	if err != nil {
		return nil, fmt.Errorf("list absence follow-ups: %w", err)
	}
	response := api.ListAbsenceFollowUps200JSONResponse{Items: make([]api.AbsenceFollowUp, len(rows))}
	for index, row := range rows {
		response.FlaggedCount = row.FlaggedCount
		response.Items[index] = api.AbsenceFollowUp{
			Learner:      api.AttendanceLearner{ID: row.ID, DisplayName: row.DisplayName, GuardianContact: row.GuardianContact},
			AbsenceCount: row.AbsenceCount,
		}
	}
	return response, nil
}
