package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

type calendarFixture struct {
	*factory.School
	server *testserver.Server
}

func newCalendarFixture(t *testing.T) calendarFixture {
	t.Helper()
	server := testserver.New(t)
	return calendarFixture{School: server.CreateSchool(2), server: server}
}

// getCalendar returns the calendar of 10 January 2027, which starts at 23:00Z on the 9th.
func (f calendarFixture) getCalendar(caller factory.Member) api.Calendar {
	return testserver.Decode[api.Calendar](f.server.Get(caller, "/calendar?from=2027-01-10&to=2027-01-10"))
}

func (f calendarFixture) createHomework(classID uuid.UUID, dueAt string) uuid.UUID {
	return f.CreateHomework(factory.Homework{ClassID: classID, TeacherID: f.Admin.ID, DueAt: factory.ParseInstant(dueAt)})
}

func (f calendarFixture) createQuiz(classID uuid.UUID, closesAt string) uuid.UUID {
	return f.CreateQuiz(factory.Quiz{ClassID: classID, OpensAt: &f.Now, ClosesAt: new(factory.ParseInstant(closesAt))}).ID
}

func newEventInput(startsAt, endsAt string) api.CalendarEventInput {
	return api.CalendarEventInput{Title: "Parents’ tea", StartsAt: factory.ParseInstant(startsAt), EndsAt: factory.ParseInstant(endsAt)}
}

var afternoonEvent = newEventInput("2027-01-10T12:30:00Z", "2027-01-10T14:00:00Z")

func TestGetCalendar_SelectsHomeworkByTheMasjidsDate(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.createHomework(fixture.ClassID, "2027-01-09T22:59:00Z")
	expectedID := fixture.createHomework(fixture.ClassID, "2027-01-09T23:00:00Z")
	fixture.createHomework(fixture.ClassID, "2027-01-10T23:00:00Z")

	homework := fixture.getCalendar(fixture.Learner).Homework

	require.Len(t, homework, 1)
	require.Equal(t, expectedID, homework[0].ID)
}

func TestGetCalendar_SelectsQuizzesByTheirClosingDate(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.CreateQuiz(factory.Quiz{ClassID: fixture.ClassID, Title: "Draft"})
	fixture.createQuiz(fixture.ClassID, "2027-01-09T22:59:00Z")
	expectedID := fixture.createQuiz(fixture.ClassID, "2027-01-09T23:00:00Z")
	fixture.createQuiz(fixture.ClassID, "2027-01-10T23:00:00Z")

	quizzes := fixture.getCalendar(fixture.Learner).Quizzes

	require.Len(t, quizzes, 1)
	require.Equal(t, expectedID, quizzes[0].ID)
}

func TestGetCalendar_KeepsAQuizAfterTheLearnersAttempt(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)

	fixture.CreateQuizAttempt(fixture.createQuiz(fixture.ClassID, "2027-01-10T17:00:00Z"), fixture.Learner.ID, fixture.Now, []api.QuizAnswer{})

	require.Len(t, fixture.getCalendar(fixture.Learner).Quizzes, 1)
}

func TestGetCalendar_OmitsOtherClasses(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	otherClassID := fixture.CreateClass("Hifz", factory.DailySchedule)
	fixture.createHomework(otherClassID, "2027-01-10T17:00:00Z")
	fixture.createQuiz(otherClassID, "2027-01-10T17:00:00Z")

	calendar := fixture.getCalendar(fixture.Learner)

	require.Len(t, calendar.Sessions, 1)
	require.Empty(t, calendar.Homework)
	require.Empty(t, calendar.Quizzes)
}

func TestGetCalendar_IncludesAnEventThatSpansTheRange(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.CreateCalendarEvent(newEventInput("2027-01-08T15:00:00Z", "2027-01-09T13:00:00Z"))
	expectedID := fixture.CreateCalendarEvent(newEventInput("2027-01-08T15:00:00Z", "2027-01-12T13:00:00Z"))

	events := fixture.getCalendar(fixture.Teacher).Events

	require.Len(t, events, 1)
	require.Equal(t, expectedID, events[0].ID)
}

func TestGetCalendar_LearnerWithNoEnrolmentSeesNoEvent(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	eventID := fixture.CreateCalendarEvent(afternoonEvent)
	applicant := fixture.CreateMember(api.RoleLearner, "Applicant")

	require.Empty(t, fixture.getCalendar(applicant).Events)
	fixture.server.Get(applicant, "/events/"+eventID.String()).RequireStatus(http.StatusNotFound)
}

func TestGetCalendar_RefusesMoreThan366Days(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)

	fixture.server.Get(fixture.Admin, "/calendar?from=2027-01-01&to=2028-01-02").RequireFieldError("to", "range_too_long")
}

func TestGetCalendar_LearnerSeesNothingOfAClassAfterTheirEnrolmentEnds(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.createHomework(fixture.ClassID, "2027-01-10T09:00:00Z")
	fixture.createQuiz(fixture.ClassID, "2027-01-10T09:00:00Z")
	fixture.EndEnrolments(fixture.Learner.ID, fixture.Today)

	calendar := fixture.getCalendar(fixture.Learner)

	require.Empty(t, calendar.Sessions)
	require.Empty(t, calendar.Homework)
	require.Empty(t, calendar.Quizzes)
}
