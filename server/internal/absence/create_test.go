package absence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const (
	explanation = api.AbsenceReportKindExplanation
	notice      = api.AbsenceReportKindNotice
)

func TestCreateAbsenceReport_LearnersReportIsPending(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)

	response := fixture.sendReport(fixture.Learner, fixture.newReportBody(notice, 0, 2))

	require.Equal(t, api.ReportStatusPending, testserver.Decode[api.AbsenceReport](response).Status)
}

func TestCreateAbsenceReport_AdminsReportExcusesAtOnce(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(0, absent)

	fixture.sendReport(fixture.Admin, fixture.newReportBody(explanation, -1, 0)).RequireStatus(http.StatusCreated)

	require.Equal(t, excused, fixture.getRegisterStatus(fixture.ClassID, fixture.Today))
}

func TestCreateAbsenceReport_RefusesInvalidDates(t *testing.T) {
	t.Parallel()
	for expectedCode, testCase := range map[string]struct {
		kind                 api.AbsenceReportKind
		fromOffset, toOffset int
		expectedField        string
	}{
		"absence_notice_in_past":        {notice, -1, 1, "fromDate"},
		"absence_explanation_in_future": {explanation, -1, 1, "toDate"},
		"ends_before_start":             {notice, 3, 2, "toDate"},
		"range_too_long":                {notice, 0, 366, "toDate"},
	} {
		t.Run(expectedCode, func(t *testing.T) {
			t.Parallel()
			fixture := newAbsenceFixture(t)

			response := fixture.sendReport(fixture.Learner, fixture.newReportBody(testCase.kind, testCase.fromOffset, testCase.toOffset))

			response.RequireFieldError(testCase.expectedField, expectedCode)
		})
	}
}

func TestCreateAbsenceReport_TodayStartsAtMidnightInTheMasjid(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.server.Clock.Set(factory.ParseInstant("2027-01-09T23:00:00Z"))

	fixture.sendReport(fixture.Learner, fixture.newReportBody(notice, 0, 0)).RequireFieldError("fromDate", "absence_notice_in_past")
}

func TestCreateAbsenceReport_RetryCreatesNoSecondReport(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	body := fixture.newReportBody(notice, 1, 1)

	fixture.sendReport(fixture.Learner, body).RequireStatus(http.StatusCreated)
	fixture.sendReport(fixture.Learner, body).RequireStatus(http.StatusCreated)

	require.Equal(t, 1, fixture.CountRows("absence_reports"))
}

func TestCreateAbsenceReport_IDOfAClassmatesReportIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	body := fixture.newReportBody(notice, 1, 1)
	body.ID, body.LearnerID = fixture.createReport(api.ReportStatusPending, nil, 1, 1), fixture.Classmate.ID

	fixture.sendReport(fixture.Classmate, body).RequireStatus(http.StatusNotFound)
}

func TestCreateAbsenceReport_RefusesAClassThatTheLearnerIsNotIn(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	body := fixture.newReportBody(notice, 1, 1)
	body.ClassID = new(fixture.CreateClass("Hifz", factory.DailySchedule))

	fixture.sendReport(fixture.Admin, body).RequireStatus(http.StatusNotFound)
}

func TestCreateAbsenceReport_RefusesATeacher(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)

	fixture.sendReport(fixture.Teacher, fixture.newReportBody(notice, 1, 1)).RequireStatus(http.StatusForbidden)
}

func TestCreateAbsenceReport_RefusesALearnerWithNoEnrolment(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(-1))

	fixture.sendReport(fixture.Learner, fixture.newReportBody(notice, 1, 1)).RequireStatus(http.StatusForbidden)
}

func TestCreateAbsenceReport_RetryStoresAnEdit(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	body := fixture.newReportBody(notice, 1, 2)
	body.ID = fixture.createReport(api.ReportStatusPending, nil, 1, 1)

	report := testserver.Decode[api.AbsenceReport](fixture.sendReport(fixture.Learner, body))

	require.Equal(t, body.ToDate, report.ToDate)
}

func TestCreateAbsenceReport_RetryCannotEditAReviewedReport(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	body := fixture.newReportBody(notice, 1, 2)
	body.ID = fixture.createReport(api.ReportStatusApproved, nil, 1, 1)

	fixture.sendReport(fixture.Learner, body).RequireError(http.StatusUnprocessableEntity, "absence_report_reviewed")
}

func TestCreateAbsenceReport_AcceptsAClassThatTheLearnerHasLeft(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(-1))
	fixture.createSaturdayClass()
	body := fixture.newReportBody(api.AbsenceReportKindExplanation, -2, -2)
	body.ClassID = &fixture.ClassID

	fixture.sendReport(fixture.Learner, body).RequireStatus(http.StatusCreated)
}
