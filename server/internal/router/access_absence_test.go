package router_test

import (
	"net/http"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

// absenceSummaryPolicy is for an operation that only staff may use, and that filters by the caller.
var absenceSummaryPolicy = newMemberPolicy(statusSuccess, statusSuccess, http.StatusForbidden)

var absenceAccessCases = map[string]accessCase{
	"getAbsenceOverview": {absenceSummaryPolicy, func(f accessFixture) accessRequest {
		return f.buildAbsenceRequest(f.Teacher, "/absences/overview")
	}},
	"listAbsenceFollowUps": {absenceSummaryPolicy, func(f accessFixture) accessRequest {
		return f.buildAbsenceRequest(f.Teacher, "/absences/follow-ups")
	}},
	"getDailyRegisters": {adminPolicy, func(f accessFixture) accessRequest {
		return f.buildAbsenceRequest(f.Admin, "/daily-registers/2027-01-09")
	}},
	"getLearnerAttendance": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/attendance/" + f.Learner.ID.String()}
	}},
	"listAttendanceMarks": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/attendance/" + f.Learner.ID.String() + "/marks?from=2027-01-01&to=2027-01-31"}
	}},
	"listAbsenceReports": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/absence-reports", secrets: []string{f.createPendingAbsenceReport()}}
	}},
	"createAbsenceReport": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		today := api.NewDate(f.Today)
		body := api.NewAbsenceReport{
			ID: uuid.New(), LearnerID: f.Learner.ID, Kind: api.AbsenceReportKindNotice, FromDate: today, ToDate: today, Reason: "Fever",
		}
		return accessRequest{owner: f.Learner, path: "/absence-reports", body: body}
	}},
	"getAbsenceReport": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/absence-reports/" + f.createPendingAbsenceReport()}
	}},
	"withdrawAbsenceReport": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/absence-reports/" + f.createPendingAbsenceReport()}
	}},
	"reviewAbsenceReport": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		body := api.AbsenceDecision{Status: api.AbsenceDecisionStatusApproved}
		return accessRequest{owner: f.Admin, path: "/absence-reports/" + f.createPendingAbsenceReport() + "/decision", body: body}
	}},
}

// buildAbsenceRequest flags Learner, and returns a request whose response names them.
func (f accessFixture) buildAbsenceRequest(owner factory.Member, path string) accessRequest {
	for dayCount := range schedule.AbsenceFlagThreshold {
		f.CreateRegister(factory.Register{
			ClassID: f.ClassID, Date: f.GetDate(-dayCount), TakenBy: f.Teacher.ID,
			LearnerIDs: []uuid.UUID{f.Learner.ID}, Statuses: []api.MarkStatus{api.MarkStatusAbsent},
		})
	}
	return accessRequest{owner: owner, path: path, secrets: []string{f.Learner.ID.String()}}
}

// createPendingAbsenceReport returns the id of a new report by Learner.
func (f accessFixture) createPendingAbsenceReport() string {
	return f.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.Learner.ID, Dates: schedule.DateRange{From: f.Today, To: f.Today}, Status: api.ReportStatusPending,
	}).String()
}
