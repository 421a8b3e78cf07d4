package absence

import (
	"context"
	"fmt"
	"strings"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

var errReportReviewed = api.NewRuleError("absence_report_reviewed", "the report is no longer pending")

// ReviewAbsenceReport stores an admin's decision. It writes no mark: effective_marks follows the status.
func (h Handler) ReviewAbsenceReport(ctx context.Context, request api.ReviewAbsenceReportRequestObject) (api.ReviewAbsenceReportResponseObject, error) {
	caller := access.GetCaller(ctx)
	report, err := h.loadReport(ctx, caller, request.ReportID)
	if err != nil {
		return nil, err
	}
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	err = h.DB.UpdateAbsenceDecision(ctx, query.UpdateAbsenceDecisionParams{
		ID: report.ID, Status: string(request.Body.Status), ReviewerNote: strings.TrimSpace(request.Body.ReviewerNote),
	})
	if err != nil {
		return nil, fmt.Errorf("update absence decision: %w", err)
	}
	h.publishReportChange(ctx, caller, report)
	return api.ReviewAbsenceReport204Response{}, nil
}

// WithdrawAbsenceReport deletes the caller's own report while it is pending.
func (h Handler) WithdrawAbsenceReport(ctx context.Context, request api.WithdrawAbsenceReportRequestObject) (api.WithdrawAbsenceReportResponseObject, error) {
	caller := access.GetCaller(ctx)
	report, err := h.loadReport(ctx, caller, request.ReportID)
	if err != nil {
		return nil, err
	}
	if report.LearnerID != caller.MembershipID {
		return nil, api.ErrForbidden
	}
	deletedCount, err := h.DB.DeletePendingAbsenceReport(ctx, report.ID)
	if err != nil {
		return nil, fmt.Errorf("delete pending absence report: %w", err)
	}
	if deletedCount == 0 {
		return nil, errReportReviewed
	}
	h.publishReportChange(ctx, caller, report)
	return api.WithdrawAbsenceReport204Response{}, nil
}
