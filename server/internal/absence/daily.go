package absence

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// GetDailyRegisters returns a date's sessions, and the learners who were absent with no report.
func (h Handler) GetDailyRegisters(ctx context.Context, request api.GetDailyRegistersRequestObject) (api.GetDailyRegistersResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	date := request.Date.Time
	sessions, err := schedule.ListSessions(ctx, h.DB.Queries, schedule.SessionFilter{
		ClassIDs: caller.ClassIDs, Dates: schedule.DateRange{From: date, To: date}, Location: caller.Location, IncludeRegisters: true,
	})
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListUnexplainedAbsences(ctx, query.ListUnexplainedAbsencesParams{ClassIDs: caller.ClassIDs, Date: date})
	if err != nil {
		return nil, fmt.Errorf("list unexplained absences: %w", err)
	}
	absences := make([]api.UnexplainedAbsence, len(rows))
	for index, row := range rows {
		absences[index] = api.UnexplainedAbsence{
			Learner:    api.AttendanceLearner{ID: row.ID, DisplayName: row.DisplayName, GuardianContact: row.GuardianContact},
			ClassNames: row.ClassNames,
		}
	}
	return api.GetDailyRegisters200JSONResponse{Sessions: sessions, UnexplainedAbsences: absences}, nil
}
