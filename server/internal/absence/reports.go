package absence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ListAbsenceReports returns a page of the reports that the caller may see.
func (h Handler) ListAbsenceReports(ctx context.Context, request api.ListAbsenceReportsRequestObject) (api.ListAbsenceReportsResponseObject, error) {
	reports, err := h.findReports(ctx, access.GetCaller(ctx), nil, request.Params)
	if err != nil {
		return nil, err
	}
	page, nextCursor := api.CutPage(reports, func(report api.AbsenceReport) api.Cursor {
		return api.Cursor{Time: report.CreatedAt, ID: report.ID}
	})
	return api.ListAbsenceReports200JSONResponse{Items: page, NextCursor: nextCursor}, nil
}

// GetAbsenceReport returns a report with the sessions that it covers.
func (h Handler) GetAbsenceReport(ctx context.Context, request api.GetAbsenceReportRequestObject) (api.GetAbsenceReportResponseObject, error) {
	caller := access.GetCaller(ctx)
	report, err := h.loadReport(ctx, caller, request.ReportID)
	if err != nil {
		return nil, err
	}
	sessions, err := h.listCoveredSessions(ctx, caller, report)
	if err != nil {
		return nil, err
	}
	return api.GetAbsenceReport200JSONResponse{Report: report, Sessions: sessions}, nil
}

// loadReport returns a 404 for a report outside the caller's scope.
func (h Handler) loadReport(ctx context.Context, caller *access.Caller, reportID uuid.UUID) (api.AbsenceReport, error) {
	reports, err := h.findReports(ctx, caller, &reportID, api.ListAbsenceReportsParams{})
	if err != nil {
		return api.AbsenceReport{}, err
	}
	if len(reports) == 0 {
		return api.AbsenceReport{}, api.ErrNotFound
	}
	return reports[0], nil
}

func (h Handler) findReports(ctx context.Context, caller *access.Caller, reportID *uuid.UUID, filter api.ListAbsenceReportsParams) ([]api.AbsenceReport, error) {
	cursor, err := api.ParseCursor(filter.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListAbsenceReports(ctx, query.ListAbsenceReportsParams{
		MasjidID:   caller.MasjidID,
		CallerID:   caller.MembershipID,
		CallerRole: string(caller.Role),
		ClassIDs:   caller.ClassIDs,
		Today:      caller.Today,
		ReportID:   reportID,
		LearnerID:  filter.LearnerID,
		IsPending:  filter.IsPending,
		CursorTime: cursor.Time,
		CursorID:   cursor.ID,
		RowLimit:   api.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list absence reports: %w", err)
	}
	reports := make([]api.AbsenceReport, len(rows))
	for index, row := range rows {
		reports[index] = newReport(row, caller.Role)
	}
	return reports, nil
}

func newReport(row query.ListAbsenceReportsRow, callerRole api.Role) api.AbsenceReport {
	report := api.AbsenceReport{
		ID:          row.ID,
		LearnerID:   row.LearnerID,
		LearnerName: row.LearnerName,
		ClassID:     row.ClassID,
		Kind:        api.AbsenceReportKind(row.Kind),
		FromDate:    api.NewDate(row.FromDate),
		ToDate:      api.NewDate(row.ToDate),
		Status:      api.ReportStatus(row.Status),
		CreatedAt:   row.CreatedAt,
	}
	if row.ClassID != nil {
		report.ClassName = &row.ClassName
	}
	// The reviewer's note is withheld too, because it can reveal the reason.
	if callerRole != api.RoleTeacher {
		report.Reason, report.ReviewerNote = &row.Reason, &row.ReviewerNote
	}
	return report
}
