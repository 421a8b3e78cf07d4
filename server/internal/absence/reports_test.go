package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

func TestListAbsenceReports_TeacherSeesTheStatusButNoReason(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createReport(api.ReportStatusRejected, nil, 1, 1)

	report := fixture.listReports(fixture.Teacher, "").Items[0]

	require.Equal(t, api.ReportStatusRejected, report.Status)
	require.Nil(t, report.Reason)
	require.Nil(t, report.ReviewerNote)
}

func TestListAbsenceReports_FiltersByStatusAndLearner(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	for _, status := range []api.ReportStatus{api.ReportStatusPending, api.ReportStatusApproved, api.ReportStatusRejected} {
		fixture.createReport(status, nil, 1, 1)
	}

	require.Len(t, fixture.listReports(fixture.Admin, "?isPending=true").Items, 1)
	require.Len(t, fixture.listReports(fixture.Admin, "?isPending=false").Items, 2)
	require.Empty(t, fixture.listReports(fixture.Admin, "?learnerId="+fixture.Classmate.ID.String()).Items)
}

func TestListAbsenceReports_PagesByCursor(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	for range api.PageSize + 1 {
		fixture.createReport(api.ReportStatusPending, nil, 1, 1)
	}

	firstPage := fixture.listReports(fixture.Learner, "")
	secondPage := fixture.listReports(fixture.Learner, "?cursor="+*firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	require.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestGetAbsenceReport_HidesAReportForAnotherClassFromTheTeacher(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	reportID := fixture.createReport(api.ReportStatusPending, new(fixture.createSaturdayClass()), 0, 0)

	fixture.server.Get(fixture.Teacher, getReportPath(reportID)).RequireStatus(http.StatusNotFound)
}

func TestGetAbsenceReport_ListsTheCoveredSessionsWithTheirMarks(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.CreateClass("Class without the learner", factory.DailySchedule)
	fixture.createRegister(-1, absent)
	reportID := fixture.createReport(api.ReportStatusPending, nil, -1, 0)

	require.Equal(t, []api.AbsenceReportSession{
		{ClassID: fixture.ClassID, ClassName: "Qur’an 2", Date: api.NewDate(fixture.GetDate(-1)), Status: new(absent)},
		{ClassID: fixture.ClassID, ClassName: "Qur’an 2", Date: api.NewDate(fixture.Today)},
	}, fixture.getReport(fixture.Admin, reportID).Sessions)
}

func TestGetAbsenceReport_CoversNoSessionAfterTheEnrolmentEnds(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(2))
	reportID := fixture.createReport(api.ReportStatusPending, nil, 1, 5)

	require.Len(t, fixture.getReport(fixture.Admin, reportID).Sessions, 2)
}

func TestGetAbsenceReport_TeacherSeesOnlyTheirOwnSessions(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createSaturdayClass()
	reportID := fixture.createReport(api.ReportStatusPending, nil, 0, 0)

	require.Len(t, fixture.getReport(fixture.Learner, reportID).Sessions, 2)
	require.Len(t, fixture.getReport(fixture.Teacher, reportID).Sessions, 1)
}

func TestGetAbsenceReport_CancelledSaturdayIsNeitherExcusedNorMissing(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	classID := fixture.createSaturdayClass()
	firstDate, cancelledDate, lastDate := factory.ParseDate("2027-02-06"), factory.ParseDate("2027-02-13"), factory.ParseDate("2027-02-20")
	fixture.CreateCancellation(nil, schedule.DateRange{From: cancelledDate, To: cancelledDate}, "Winter break")
	reportID := fixture.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: fixture.Learner.ID, ClassID: &classID, Dates: schedule.DateRange{From: firstDate, To: lastDate}, Status: api.ReportStatusApproved,
	})

	require.Len(t, fixture.getReport(fixture.Admin, reportID).Sessions, 2)
	require.Equal(t, excused, fixture.getRegisterStatus(classID, firstDate))
	require.Equal(t, excused, fixture.getRegisterStatus(classID, lastDate))
	require.Equal(t, new("Winter break"), fixture.getDailyRegisters(cancelledDate).Sessions[1].CancellationReason)
}
