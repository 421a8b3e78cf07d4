package register

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// GetClassSnapshot returns the learners, enrolments, reports and marks from which a phone builds
// any register of the offline range.
func (h Handler) GetClassSnapshot(ctx context.Context, request api.GetClassSnapshotRequestObject) (api.GetClassSnapshotResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	dates := schedule.GetOfflineRange(caller.Today)
	learners, err := h.listSnapshotLearners(ctx, request.ClassID, dates.From, caller.Today)
	if err != nil {
		return nil, err
	}
	enrolments, err := h.listSnapshotEnrolments(ctx, request.ClassID, dates.From)
	if err != nil {
		return nil, err
	}
	reports, err := h.listSnapshotReports(ctx, request.ClassID, learners, dates.From)
	if err != nil {
		return nil, err
	}
	registers, err := h.listSnapshotRegisters(ctx, request.ClassID, dates)
	if err != nil {
		return nil, err
	}
	return api.GetClassSnapshot200JSONResponse{
		FromDate:   api.NewDate(dates.From),
		Learners:   learners,
		Enrolments: enrolments,
		Reports:    reports,
		Registers:  registers,
		ReadAt:     caller.Now,
	}, nil
}

func (h Handler) listSnapshotLearners(ctx context.Context, classID uuid.UUID, fromDate, today time.Time) ([]api.SnapshotLearner, error) {
	rows, err := h.DB.ListSnapshotLearners(ctx, query.ListSnapshotLearnersParams{ClassID: classID, FromDate: fromDate})
	if err != nil {
		return nil, fmt.Errorf("list snapshot learners: %w", err)
	}
	flaggedCounts, err := h.loadFlaggedAbsenceCounts(ctx, classID, today)
	if err != nil {
		return nil, err
	}
	learners := make([]api.SnapshotLearner, len(rows))
	for index, row := range rows {
		learners[index] = api.SnapshotLearner{
			LearnerID: row.ID, DisplayName: row.DisplayName, FlaggedAbsenceCount: flaggedCounts[row.ID],
		}
	}
	return learners, nil
}

func (h Handler) listSnapshotEnrolments(ctx context.Context, classID uuid.UUID, fromDate time.Time) ([]api.SnapshotEnrolment, error) {
	rows, err := h.DB.ListSnapshotEnrolments(ctx, query.ListSnapshotEnrolmentsParams{ClassID: classID, FromDate: fromDate})
	if err != nil {
		return nil, fmt.Errorf("list snapshot enrolments: %w", err)
	}
	enrolments := make([]api.SnapshotEnrolment, len(rows))
	for index, row := range rows {
		enrolments[index] = api.SnapshotEnrolment{
			LearnerID: row.LearnerID, StartsOn: api.NewDate(row.StartsOn), EndsOn: api.NewOptionalDate(row.EndsOn),
		}
	}
	return enrolments, nil
}

func (h Handler) listSnapshotReports(ctx context.Context, classID uuid.UUID, learners []api.SnapshotLearner, fromDate time.Time) ([]api.SnapshotReport, error) {
	learnerIDs := make([]uuid.UUID, len(learners))
	for index, learner := range learners {
		learnerIDs[index] = learner.LearnerID
	}
	rows, err := h.DB.ListSnapshotReports(ctx, query.ListSnapshotReportsParams{
		ClassID: classID, LearnerIDs: learnerIDs, FromDate: fromDate,
	})
	if err != nil {
		return nil, fmt.Errorf("list snapshot reports: %w", err)
	}
	reports := make([]api.SnapshotReport, len(rows))
	for index, row := range rows {
		reports[index] = api.SnapshotReport{
			LearnerID: row.LearnerID,
			FromDate:  api.NewDate(row.FromDate),
			ToDate:    api.NewDate(row.ToDate),
			Status:    api.ReportStatus(row.Status),
		}
	}
	return reports, nil
}

// listSnapshotRegisters reads sessions before marks, so a concurrent first save is whole or absent.
func (h Handler) listSnapshotRegisters(ctx context.Context, classID uuid.UUID, dates schedule.DateRange) ([]api.SnapshotRegister, error) {
	sessions, err := h.DB.ListRegisterSummaries(ctx, query.ListRegisterSummariesParams{
		ClassIDs: []uuid.UUID{classID}, FromDate: dates.From, ToDate: dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list register summaries: %w", err)
	}
	rows, err := h.DB.ListSnapshotMarks(ctx, query.ListSnapshotMarksParams{ClassID: classID, FromDate: dates.From})
	if err != nil {
		return nil, fmt.Errorf("list snapshot marks: %w", err)
	}
	marksByDate := make(map[time.Time][]api.Mark, len(sessions))
	for _, session := range sessions {
		marksByDate[session.Date] = []api.Mark{}
	}
	for _, row := range rows {
		marksByDate[row.Date] = append(marksByDate[row.Date], api.Mark{
			LearnerID: row.LearnerID, Status: api.MarkStatus(row.Status), ClientUpdatedAt: row.ClientUpdatedAt,
		})
	}
	registers := make([]api.SnapshotRegister, len(sessions))
	for index, session := range sessions {
		registers[index] = api.SnapshotRegister{
			Date:            api.NewDate(session.Date),
			RegisterTakenAt: session.RegisterTakenAt,
			TakenBy:         session.TakenBy,
			Marks:           marksByDate[session.Date],
		}
	}
	return registers, nil
}
