package absence_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

const (
	present = api.MarkStatusPresent
	absent  = api.MarkStatusAbsent
	late    = api.MarkStatusLate
	excused = api.MarkStatusExcused
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// absenceFixture is a school of five on Saturday 9 January 2027. Its helpers refer to Learner, who
// is first in register order.
type absenceFixture struct {
	*factory.School
	server *testserver.Server
}

func newAbsenceFixture(t *testing.T) absenceFixture {
	t.Helper()
	server := testserver.New(t)
	return absenceFixture{School: server.CreateSchool(5), server: server}
}

// createRegister takes the first class's register. statuses[i] is the mark of LearnerIDs[i].
func (f absenceFixture) createRegister(dayOffset int, statuses ...api.MarkStatus) {
	f.createClassRegister(f.ClassID, dayOffset, statuses...)
}

func (f absenceFixture) createClassRegister(classID uuid.UUID, dayOffset int, statuses ...api.MarkStatus) {
	f.CreateRegister(factory.Register{
		ClassID: classID, Date: f.GetDate(dayOffset), TakenBy: f.Teacher.ID, LearnerIDs: f.LearnerIDs[:len(statuses)], Statuses: statuses,
	})
}

// createDailyMarks gives Learner one mark a day, the last of them today.
func (f absenceFixture) createDailyMarks(statuses ...api.MarkStatus) {
	for index, status := range statuses {
		f.createRegister(index+1-len(statuses), status)
	}
}

// createSaturdayClass enrols Learner in a second class, which Teacher does not teach.
func (f absenceFixture) createSaturdayClass() uuid.UUID {
	classID := f.CreateClass("Seerah", factory.Schedule{Weekdays: []int{6}, StartTime: "11:15", DurationMin: 45})
	f.CreateEnrolment(classID, f.Learner.ID, f.GetDate(-60))
	return classID
}

func (f absenceFixture) createReport(status api.ReportStatus, classID *uuid.UUID, fromOffset, toOffset int) uuid.UUID {
	return f.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.Learner.ID, ClassID: classID, Status: status,
		Dates: schedule.DateRange{From: f.GetDate(fromOffset), To: f.GetDate(toOffset)},
	})
}

func (f absenceFixture) newReportBody(kind api.AbsenceReportKind, fromOffset, toOffset int) api.NewAbsenceReport {
	return api.NewAbsenceReport{
		ID: uuid.New(), LearnerID: f.Learner.ID, Kind: kind, Reason: "Fever",
		FromDate: api.NewDate(f.GetDate(fromOffset)), ToDate: api.NewDate(f.GetDate(toOffset)),
	}
}

func (f absenceFixture) sendReport(caller factory.Member, body api.NewAbsenceReport) testserver.Response {
	return f.server.Send(caller, http.MethodPost, "/absence-reports", body)
}

func (f absenceFixture) sendDecision(caller factory.Member, reportID uuid.UUID, decision api.AbsenceDecision) testserver.Response {
	return f.server.Send(caller, http.MethodPut, getReportPath(reportID)+"/decision", decision)
}

func getReportPath(reportID uuid.UUID) string {
	return "/absence-reports/" + reportID.String()
}

func (f absenceFixture) getReport(caller factory.Member, reportID uuid.UUID) api.AbsenceReportDetail {
	return testserver.Decode[api.AbsenceReportDetail](f.server.Get(caller, getReportPath(reportID)))
}

func (f absenceFixture) listReports(caller factory.Member, queryString string) api.ListAbsenceReports200JSONResponse {
	return testserver.Decode[api.ListAbsenceReports200JSONResponse](f.server.Get(caller, "/absence-reports"+queryString))
}

func (f absenceFixture) getOverview(caller factory.Member) api.AbsenceOverview {
	return testserver.Decode[api.AbsenceOverview](f.server.Get(caller, "/absences/overview"))
}

func (f absenceFixture) listFollowUps() api.AbsenceFollowUpList {
	return testserver.Decode[api.AbsenceFollowUpList](f.server.Get(f.Teacher, "/absences/follow-ups"))
}

func (f absenceFixture) getDailyRegisters(date time.Time) api.DailyRegisters {
	return testserver.Decode[api.DailyRegisters](f.server.Get(f.Admin, "/daily-registers/"+date.Format(time.DateOnly)))
}

func (f absenceFixture) getAttendancePath() string {
	return "/attendance/" + f.Learner.ID.String()
}

func (f absenceFixture) getAttendance(caller factory.Member) api.LearnerAttendance {
	return testserver.Decode[api.LearnerAttendance](f.server.Get(caller, f.getAttendancePath()))
}

func (f absenceFixture) listJanuaryMarks(caller factory.Member) []api.AttendanceMark {
	response := f.server.Get(caller, f.getAttendancePath()+"/marks?from=2027-01-01&to=2027-01-31")
	return testserver.Decode[api.ListAttendanceMarks200JSONResponse](response).Items
}

func (f absenceFixture) getRegisterStatus(classID uuid.UUID, date time.Time) api.MarkStatus {
	response := f.server.Get(f.Admin, fmt.Sprintf("/classes/%s/sessions/%s", classID, date.Format(time.DateOnly)))
	return *testserver.Decode[api.Register](response).Entries[0].Status
}
