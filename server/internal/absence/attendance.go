package absence

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

// scopedLearner is a learner in the caller's scope, with the current classes that the two share.
type scopedLearner struct {
	api.AttendanceLearner
	classes []api.AttendanceClass
}

// GetLearnerAttendance returns the totals of every mark of a learner that the caller may see.
func (h Handler) GetLearnerAttendance(ctx context.Context, request api.GetLearnerAttendanceRequestObject) (api.GetLearnerAttendanceResponseObject, error) {
	caller := access.GetCaller(ctx)
	learner, err := h.loadLearner(ctx, caller, request.LearnerID)
	if err != nil {
		return nil, err
	}
	row, err := h.DB.CountAttendanceMarks(ctx, query.CountAttendanceMarksParams{
		LearnerID:      learner.ID,
		CallerID:       caller.MembershipID,
		ClassIDs:       caller.ClassIDs,
		RecentFromDate: schedule.GetAbsenceWindow(caller.Today).From,
	})
	if err != nil {
		return nil, fmt.Errorf("count attendance marks: %w", err)
	}
	return api.GetLearnerAttendance200JSONResponse{
		Learner:            learner.AttendanceLearner,
		Classes:            learner.classes,
		Counts:             api.StatusCounts{Present: row.PresentCount, Absent: row.AbsentCount, Late: row.LateCount, Excused: row.ExcusedCount},
		RecentAbsenceCount: row.RecentAbsenceCount,
		IsFlagged:          row.RecentAbsenceCount >= schedule.AbsenceFlagThreshold,
	}, nil
}

// ListAttendanceMarks returns a learner's marks in a date range, each with the report that covers it.
func (h Handler) ListAttendanceMarks(ctx context.Context, request api.ListAttendanceMarksRequestObject) (api.ListAttendanceMarksResponseObject, error) {
	caller := access.GetCaller(ctx)
	if _, err := h.loadLearner(ctx, caller, request.LearnerID); err != nil {
		return nil, err
	}
	dates := schedule.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	if err := dates.Validate("to"); err != nil {
		return nil, err
	}
	marks, err := h.listMarks(ctx, caller, request.LearnerID, dates)
	if err != nil {
		return nil, err
	}
	return api.ListAttendanceMarks200JSONResponse{Items: marks}, nil
}

// loadLearner returns a 404 unless the caller is the learner, one of their teachers or their admin.
func (h Handler) loadLearner(ctx context.Context, caller *access.Caller, learnerID uuid.UUID) (scopedLearner, error) {
	if !caller.IsStaff() && learnerID != caller.MembershipID {
		return scopedLearner{}, api.ErrNotFound
	}
	row, err := h.DB.GetAttendanceLearner(ctx, query.GetAttendanceLearnerParams{ID: learnerID, MasjidID: caller.MasjidID})
	if err != nil {
		return scopedLearner{}, fmt.Errorf("get attendance learner: %w", err)
	}
	classes, err := h.DB.ListAttendanceClasses(ctx, query.ListAttendanceClassesParams{LearnerID: learnerID, Today: caller.Today})
	if err != nil {
		return scopedLearner{}, fmt.Errorf("list attendance classes: %w", err)
	}
	learner := scopedLearner{AttendanceLearner: api.AttendanceLearner(row), classes: []api.AttendanceClass{}}
	for _, class := range classes {
		if caller.CanSeeClass(class.ID) {
			learner.classes = append(learner.classes, api.AttendanceClass(class))
		}
	}
	if caller.Role == api.RoleTeacher && len(learner.classes) == 0 {
		return scopedLearner{}, api.ErrNotFound
	}
	return learner, nil
}

func (h Handler) listMarks(ctx context.Context, caller *access.Caller, learnerID uuid.UUID, dates schedule.DateRange) ([]api.AttendanceMark, error) {
	rows, err := h.DB.ListAttendanceMarks(ctx, query.ListAttendanceMarksParams{
		LearnerID: learnerID, CallerID: caller.MembershipID, ClassIDs: caller.ClassIDs, FromDate: dates.From, ToDate: dates.To,
	})
	if err != nil {
		return nil, fmt.Errorf("list attendance marks: %w", err)
	}
	marks := make([]api.AttendanceMark, len(rows))
	for index, row := range rows {
		marks[index] = api.AttendanceMark{
			ClassID:      row.ClassID,
			ClassName:    row.ClassName,
			Date:         api.NewDate(row.Date),
			Status:       api.MarkStatus(row.Status),
			ReportID:     row.ReportID,
			ReportStatus: (*api.ReportStatus)(row.ReportStatus),
		}
	}
	return marks, nil
}
