package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/live"
)

var (
	approval  = api.AbsenceDecision{Status: api.AbsenceDecisionStatusApproved}
	rejection = api.AbsenceDecision{Status: api.AbsenceDecisionStatusRejected, ReviewerNote: "Please ring the office."}
)

func TestReviewAbsenceReport_MarkFollowsEachDecision(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(0, absent)
	reportID := fixture.createReport(api.ReportStatusPending, nil, 0, 0)

	fixture.sendDecision(fixture.Admin, reportID, approval).RequireStatus(http.StatusNoContent)
	require.Equal(t, excused, fixture.getRegisterStatus(fixture.ClassID, fixture.Today))

	fixture.sendDecision(fixture.Admin, reportID, rejection).RequireStatus(http.StatusNoContent)
	require.Equal(t, absent, fixture.getRegisterStatus(fixture.ClassID, fixture.Today))
}

func TestReviewAbsenceReport_LearnerSeesTheNote(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	reportID := fixture.createReport(api.ReportStatusPending, nil, 0, 0)

	fixture.sendDecision(fixture.Admin, reportID, rejection).RequireStatus(http.StatusNoContent)

	require.Equal(t, &rejection.ReviewerNote, fixture.getReport(fixture.Learner, reportID).Report.ReviewerNote)
}

func TestReviewAbsenceReport_RefusesTheLearnerAndTheirTeacher(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	reportID := fixture.createReport(api.ReportStatusPending, nil, 0, 0)

	fixture.sendDecision(fixture.Learner, reportID, approval).RequireStatus(http.StatusForbidden)
	fixture.sendDecision(fixture.Teacher, reportID, approval).RequireStatus(http.StatusForbidden)
}

func TestWithdrawAbsenceReport_DeletesAPendingReport(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	path := getReportPath(fixture.createReport(api.ReportStatusPending, nil, 0, 0))

	fixture.server.Send(fixture.Learner, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, fixture.listReports(fixture.Admin, "").Items)
}

func TestWithdrawAbsenceReport_RefusesAReviewedReport(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	path := getReportPath(fixture.createReport(api.ReportStatusRejected, nil, 0, 0))

	fixture.server.Send(fixture.Learner, http.MethodDelete, path, nil).RequireError(http.StatusUnprocessableEntity, "absence_report_reviewed")
}

func TestWithdrawAbsenceReport_RefusesStaff(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	path := getReportPath(fixture.createReport(api.ReportStatusPending, nil, 0, 0))

	fixture.server.Send(fixture.Teacher, http.MethodDelete, path, nil).RequireStatus(http.StatusForbidden)
	fixture.server.Send(fixture.Admin, http.MethodDelete, path, nil).RequireStatus(http.StatusForbidden)
}

func TestReviewAbsenceReport_NotifiesOnlyTheLearnerAndTheCoveredClassStaff(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createSaturdayClass()
	reportID := fixture.createReport(api.ReportStatusPending, &fixture.ClassID, 0, 0)

	actual := fixture.server.RecordPublishedChanges(fixture.ID, func() { fixture.sendDecision(fixture.Admin, reportID, approval) })

	var expected []live.Change
	for _, tag := range []string{"absence", "register", "class"} {
		expected = append(expected,
			live.Change{MasjidID: fixture.ID, Tag: tag, Audience: live.AudienceAdmins, MembershipID: fixture.Learner.ID},
			live.Change{MasjidID: fixture.ID, Tag: tag, Audience: live.AudienceStaff, ClassID: fixture.ClassID})
	}
	require.ElementsMatch(t, expected, actual)
}
