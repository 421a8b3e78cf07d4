// Package register reads and merges attendance marks. docs/register.md states the merge rules.
package register

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// Handler implements the operations of api/features/register.yaml.
type Handler struct{ *backend.Services }

// GetRegister returns a date's roster with its marks, or with the defaults if it is not taken.
func (h Handler) GetRegister(ctx context.Context, request api.GetRegisterRequestObject) (api.GetRegisterResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	register, _, err := h.loadRegister(ctx, request.ClassID, request.Date.Time, caller.Today)
	if err != nil {
		return nil, err
	}
	return api.GetRegister200JSONResponse(register), nil
}

// loadRegister returns the register and the rows that its entries were built from.
func (h Handler) loadRegister(ctx context.Context, classID uuid.UUID, date, today time.Time) (api.Register, []query.ListRegisterEntriesRow, error) {
	// ReadAt precedes the queries, so the register includes every save committed before ReadAt.
	register := api.Register{ReadAt: h.Now()}
	session, err := h.DB.GetClassSession(ctx, query.GetClassSessionParams{ClassID: classID, Date: date})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Register{}, nil, fmt.Errorf("get class session: %w", err)
	}
	isTaken := err == nil
	if isTaken {
		register.RegisterTakenAt = &session.RegisterTakenAt
		register.TakenBy = &session.TakenBy
	}
	rows, err := h.DB.ListRegisterEntries(ctx, query.ListRegisterEntriesParams{ClassID: classID, Date: date})
	if err != nil {
		return api.Register{}, nil, fmt.Errorf("list register entries: %w", err)
	}
	flaggedCounts, err := h.loadFlaggedAbsenceCounts(ctx, classID, today)
	if err != nil {
		return api.Register{}, nil, err
	}
	register.Entries = make([]api.RegisterEntry, len(rows))
	for index, row := range rows {
		register.Entries[index] = newEntry(row, isTaken, flaggedCounts[row.LearnerID])
	}
	return register, rows, nil
}

func newEntry(row query.ListRegisterEntriesRow, isTaken bool, flaggedAbsenceCount *int) api.RegisterEntry {
	entry := api.RegisterEntry{
		LearnerID:           row.LearnerID,
		DisplayName:         row.DisplayName,
		Status:              (*api.MarkStatus)(row.Status),
		ClientUpdatedAt:     row.ClientUpdatedAt,
		FlaggedAbsenceCount: flaggedAbsenceCount,
	}
	reportStatus := api.ReportStatus(row.ReportStatus)
	if reportStatus != "" {
		entry.ReportStatus = &reportStatus
	}
	if !isTaken {
		entry.Status = new(getDefaultStatus(reportStatus))
	}
	return entry
}

func getDefaultStatus(reportStatus api.ReportStatus) api.MarkStatus {
	if reportStatus == api.ReportStatusApproved {
		return api.MarkStatusExcused
	}
	return api.MarkStatusPresent
}

// loadFlaggedAbsenceCounts returns the recent absence count of each flagged learner of classID.
func (h Handler) loadFlaggedAbsenceCounts(ctx context.Context, classID uuid.UUID, today time.Time) (map[uuid.UUID]*int, error) {
	rows, err := h.DB.CountAbsencesByLearner(ctx, query.CountAbsencesByLearnerParams{
		ClassID: classID, FromDate: schedule.GetAbsenceWindow(today).From,
	})
	if err != nil {
		return nil, fmt.Errorf("count absences by learner: %w", err)
	}
	counts := map[uuid.UUID]*int{}
	for _, row := range rows {
		if row.AbsenceCount >= schedule.AbsenceFlagThreshold {
			counts[row.LearnerID] = &row.AbsenceCount
		}
	}
	return counts, nil
}
