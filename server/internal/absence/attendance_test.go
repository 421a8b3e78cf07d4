package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
)

func TestGetLearnerAttendance_TotalsTheWholeHistory(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-400, absent)
	fixture.createDailyMarks(present, absent, late, absent)

	attendance := fixture.getAttendance(fixture.Learner)

	require.Equal(t, api.StatusCounts{Present: 1, Absent: 3, Late: 1}, attendance.Counts)
	require.Equal(t, 2, attendance.RecentAbsenceCount)
	require.False(t, attendance.IsFlagged)
}

func TestGetLearnerAttendance_TeacherSeesOnlyTheClassesThatTheyTeach(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createClassRegister(fixture.createSaturdayClass(), 0, absent)

	attendance := fixture.getAttendance(fixture.Teacher)

	require.Len(t, attendance.Classes, 1)
	require.Zero(t, attendance.Counts)
	require.Empty(t, fixture.listJanuaryMarks(fixture.Teacher))
}

func TestGetLearnerAttendance_AfterLeavingOnlyTheLearnerAndAdminSeeTheMarks(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-2, late)
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(-1))

	require.Len(t, fixture.listJanuaryMarks(fixture.Learner), 1)
	require.Len(t, fixture.listJanuaryMarks(fixture.Admin), 1)
	fixture.server.Get(fixture.Teacher, fixture.getAttendancePath()).RequireStatus(http.StatusNotFound)
}

func TestListAttendanceMarks_PrefersAPendingReportToARejectedOne(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-1, absent)
	fixture.createReport(api.ReportStatusRejected, nil, -1, -1)
	pendingID := fixture.createReport(api.ReportStatusPending, nil, -2, -1)

	marks := fixture.listJanuaryMarks(fixture.Learner)

	require.Len(t, marks, 1)
	require.Equal(t, &pendingID, marks[0].ReportID)
}

func TestAttendance_EveryReaderAgreesUnderANoticeForAllClasses(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	secondClassID := fixture.createSaturdayClass()
	fixture.createReport(api.ReportStatusApproved, nil, 0, 0)
	fixture.createRegister(0, present)
	fixture.createClassRegister(secondClassID, 0, absent)

	marks := fixture.listJanuaryMarks(fixture.Learner)

	require.Equal(t, []api.MarkStatus{present, excused}, []api.MarkStatus{marks[0].Status, marks[1].Status})
	require.Equal(t, present, fixture.getRegisterStatus(fixture.ClassID, fixture.Today))
	require.Equal(t, excused, fixture.getRegisterStatus(secondClassID, fixture.Today))
	expected := api.StatusCounts{Present: 1, Excused: 1}
	require.Equal(t, expected, fixture.getOverview(fixture.Admin).Entries[0].Counts)
	require.Equal(t, expected, fixture.getAttendance(fixture.Learner).Counts)
}
