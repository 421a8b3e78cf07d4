package class_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/factory"
)

func TestArchiveClass_EndsSessionsFromToday(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)

	fixture.sendToClass(http.MethodPut, "/archive", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"2027-01-02"}, listDates(fixture.listSessions(fixture.school.Teacher, "2027-01-01", "2027-01-31")))
}

func TestRestoreClass_LeavesTheArchivedPeriodWithoutSessions(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createSchedule("2027-01-15", sunday)
	fixture.sendToClass(http.MethodPut, "/archive", nil)
	fixture.server.Clock.Set(factory.ParseInstant("2027-01-25T12:00:00Z"))

	fixture.sendToClass(http.MethodDelete, "/archive", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"2027-01-02", "2027-01-31"}, listDates(fixture.listSessions(fixture.school.Teacher, "2027-01-01", "2027-01-31")))
}

func TestUpdateClass_BackDatedScheduleLeavesAnArchivedPeriodWithoutSessions(t *testing.T) {
	t.Parallel()
	for _, validFrom := range []string{"2027-01-04", "2027-01-09", "2027-01-15"} {
		fixture := newSessionFixture(t, saturday)
		fixture.sendToClass(http.MethodPut, "/archive", nil)
		fixture.server.Clock.Set(factory.ParseInstant("2027-01-25T12:00:00Z"))
		fixture.sendToClass(http.MethodDelete, "/archive", nil)

		fixture.updateClass(buildInput(validFrom, sunday))

		require.Equal(t, []string{"2027-01-31"}, listDates(fixture.listSessions(fixture.school.Admin, "2027-01-04", "2027-01-31")), validFrom)
	}
}

func TestRestoreClass_OnTheSameDayLosesNoSession(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.sendToClass(http.MethodPut, "/archive", nil)

	fixture.sendToClass(http.MethodDelete, "/archive", nil).RequireStatus(http.StatusNoContent)

	require.Len(t, fixture.listSessions(fixture.school.Teacher, "2027-01-01", "2027-01-31"), 5)
}

func TestDeleteClass_DeletesAClassWhoseLearnersHaveLeft(t *testing.T) {
	t.Parallel()
	fixture := newEmptyClassFixture(t)

	fixture.sendToClass(http.MethodDelete, "", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, listClasses(fixture.server, fixture.school.Admin))
}

func TestDeleteClass_RefusesAClassThatIsNotEmpty(t *testing.T) {
	t.Parallel()
	for name, createRecord := range map[string]func(sessionFixture){
		"register": func(f sessionFixture) { f.createRegister("2027-01-02") },
		"learner": func(f sessionFixture) {
			f.school.CreateEnrolment(f.school.ClassID, f.school.Learner.ID, f.school.GetDate(7))
		},
		"pending enrolment": func(f sessionFixture) {
			f.school.CreatePendingEnrolment(f.school.ClassID, f.school.Learner.ID, f.school.Now)
		},
		"notice": func(f sessionFixture) {
			f.school.CreateNotice(factory.Notice{ClassID: &f.school.ClassID, AuthorID: f.school.Teacher.ID, Title: "Trip"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newEmptyClassFixture(t)
			createRecord(fixture)

			fixture.sendToClass(http.MethodDelete, "", nil).RequireError(http.StatusUnprocessableEntity, "class_not_empty")
		})
	}
}

func newEmptyClassFixture(t *testing.T) sessionFixture {
	t.Helper()
	fixture := newSessionFixture(t, saturday)
	for _, learnerID := range fixture.school.LearnerIDs {
		fixture.school.EndEnrolments(learnerID, fixture.school.GetDate(-1))
	}
	return fixture
}
