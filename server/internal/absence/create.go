package absence

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/schedule"
)

// CreateAbsenceReport files a learner's own report as pending, or records an admin's as approved.
func (h Handler) CreateAbsenceReport(ctx context.Context, request api.CreateAbsenceReportRequestObject) (api.CreateAbsenceReportResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	learner, err := h.loadLearner(ctx, caller, body.LearnerID)
	if err != nil {
		return nil, err
	}
	if err := h.requireReportClass(ctx, learner.ID, body.ClassID); err != nil {
		return nil, err
	}
	if caller.Role == api.RoleTeacher || !caller.CanSeeMasjidContent() {
		return nil, api.ErrForbidden
	}
	dates := schedule.DateRange{From: body.FromDate.Time, To: body.ToDate.Time}
	if err := validateReportDates(body.Kind, dates, caller.Today); err != nil {
		return nil, err
	}
	status := api.ReportStatusPending
	if caller.Role == api.RoleAdmin {
		status = api.ReportStatusApproved
	}
	isStored, err := h.storeReport(ctx, query.UpsertAbsenceReportParams{
		ID:        body.ID,
		MasjidID:  caller.MasjidID,
		LearnerID: learner.ID,
		ClassID:   body.ClassID,
		FromDate:  dates.From,
		ToDate:    dates.To,
		Kind:      string(body.Kind),
		Reason:    strings.TrimSpace(body.Reason),
		Status:    string(status),
		Now:       caller.Now,
	})
	if err != nil {
		return nil, fmt.Errorf("store absence report: %w", err)
	}
	report, err := h.loadReport(ctx, caller, body.ID)
	if err != nil {
		return nil, err
	}
	if !isStored {
		return nil, errReportReviewed
	}
	h.publishReportChange(ctx, caller, report)
	return api.CreateAbsenceReport201JSONResponse(report), nil
}

// requireReportClass accepts no class, or one that the learner is or was in.
func (h Handler) requireReportClass(ctx context.Context, learnerID uuid.UUID, classID *uuid.UUID) error {
	if classID == nil {
		return nil
	}
	hasPeriod, err := h.DB.HasRosterPeriod(ctx, query.HasRosterPeriodParams{LearnerID: learnerID, ClassID: *classID})
	if err != nil {
		return fmt.Errorf("find roster period: %w", err)
	}
	if !hasPeriod {
		return api.ErrNotFound
	}
	return nil
}

func (h Handler) storeReport(ctx context.Context, report query.UpsertAbsenceReportParams) (isStored bool, err error) {
	err = h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		if err := erasure.RequireNotErased(ctx, tx, report.MasjidID, report.LearnerID); err != nil {
			return err
		}
		rowCount, err := tx.UpsertAbsenceReport(ctx, report)
		isStored = rowCount > 0
		return err
	})
	return isStored, err
}

func validateReportDates(kind api.AbsenceReportKind, dates schedule.DateRange, today time.Time) error {
	if kind == api.AbsenceReportKindNotice && dates.From.Before(today) {
		return api.NewFieldError("fromDate", "absence_notice_in_past", "fromDate of a notice is before today in the masjid's time zone")
	}
	if kind == api.AbsenceReportKindExplanation && dates.To.After(today) {
		return api.NewFieldError("toDate", "absence_explanation_in_future", "toDate of an explanation is after today in the masjid's time zone")
	}
	return dates.Validate("toDate")
}
