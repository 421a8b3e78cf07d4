package class_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

const (
	saturday = 6
	sunday   = 7
)

type sessionFixture struct {
	server *testserver.Server
	school *factory.School
}

// newSessionFixture returns a class that meets at 10:00 on weekday from 1 January.
func newSessionFixture(t *testing.T, weekday int) sessionFixture {
	t.Helper()
	server := testserver.New(t)
	fixture := sessionFixture{server: server, school: server.CreateSchool(2)}
	fixture.createSchedule("2027-01-01", weekday)
	return fixture
}

func (f sessionFixture) createSchedule(validFrom string, weekday int) {
	weekly := factory.Schedule{Weekdays: []int{weekday}, StartTime: "10:00", DurationMin: 60}
	f.school.CreateSchedule(f.school.ClassID, factory.ParseDate(validFrom), weekly)
}

func (f sessionFixture) createRegister(date string) {
	f.school.CreateRegister(factory.Register{
		ClassID: f.school.ClassID, Date: factory.ParseDate(date), TakenBy: f.school.Teacher.ID,
		LearnerIDs: f.school.LearnerIDs, Statuses: []api.MarkStatus{api.MarkStatusAbsent, api.MarkStatusPresent},
	})
}

func (f sessionFixture) cancelDate(date string) {
	f.school.CreateCancellation(nil, schedule.DateRange{From: factory.ParseDate(date), To: factory.ParseDate(date)}, "Snow")
}

func (f sessionFixture) listSessions(caller factory.Member, from, to string) []api.Session {
	return testserver.Decode[api.SessionList](f.server.Get(caller, "/sessions?from="+from+"&to="+to)).Items
}

func listDates(sessions []api.Session) []string {
	dates := make([]string, len(sessions))
	for index, session := range sessions {
		dates[index] = session.Date.String()
	}
	return dates
}

func TestListSessions_DefaultsToThirtyDaysBackAndSixtyAhead(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	dates := listDates(testserver.Decode[api.SessionList](server.Get(server.CreateSchool(2).Teacher, "/sessions")).Items)

	require.Equal(t, []string{"2026-12-10", "2027-03-10"}, []string{dates[0], dates[len(dates)-1]})
}

func TestListSessions_KeepsTheLocalTimeAcrossClockChanges(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, sunday)
	for date, expected := range map[string]string{
		"2027-03-21": "09:00:00", "2027-03-28": "08:00:00", "2027-10-24": "08:00:00", "2027-10-31": "09:00:00",
	} {
		session := fixture.listSessions(fixture.school.Teacher, date, date)[0]

		require.Equal(t, expected, session.StartsAt.Format(time.TimeOnly), date)
	}
}

func TestListSessions_NewScheduleLeavesThePastUnchanged(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	saturdays := []string{"2027-01-09", "2027-01-16", "2027-01-23", "2027-01-30"}
	for _, date := range saturdays {
		fixture.createRegister(date)
	}

	fixture.createSchedule("2027-02-01", sunday)

	actual := listDates(fixture.listSessions(fixture.school.Teacher, "2027-01-03", "2027-02-07"))
	require.Equal(t, slices.Concat(saturdays, []string{"2027-02-07"}), actual)
}

func TestListSessions_CancelledSessionCarriesTheReason(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.cancelDate("2027-02-13")

	sessions := fixture.listSessions(fixture.school.Learner, "2027-02-06", "2027-02-13")

	require.Equal(t, []*string{nil, new("Snow")}, []*string{sessions[0].CancellationReason, sessions[1].CancellationReason})
}

func TestListSessions_TakenRegisterSurvivesACancellation(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createRegister("2027-01-09")
	fixture.cancelDate("2027-01-09")

	require.Nil(t, fixture.listSessions(fixture.school.Teacher, "2027-01-09", "2027-01-09")[0].CancellationReason)
}

func TestListSessions_IncludesARegisterTakenOnAnUnscheduledDay(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createRegister("2027-01-06")

	require.Equal(t, []string{"2027-01-06"}, listDates(fixture.listSessions(fixture.school.Teacher, "2027-01-04", "2027-01-08")))
}

func TestListSessions_ArchivedClassHasNoLaterSessions(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.school.Exec(`UPDATE classes SET archived_on = '2027-01-09' WHERE id = $1`, fixture.school.ClassID)

	require.Equal(t, []string{"2027-01-02"}, listDates(fixture.listSessions(fixture.school.Admin, "2027-01-01", "2027-01-31")))
}

func TestListSessions_TotalsIncludeALearnerWhoHasLeft(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createRegister("2027-01-09")
	fixture.school.EndEnrolments(fixture.school.Learner.ID, factory.ParseDate("2027-01-10"))
	fixture.server.Clock.Advance(7 * 24 * time.Hour)

	session := fixture.listSessions(fixture.school.Teacher, "2027-01-09", "2027-01-09")[0]

	require.Equal(t, api.StatusCounts{Present: 1, Absent: 1}, session.Register.Counts)
}

func TestListSessions_HidesRegisterTotalsFromLearners(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createRegister("2027-01-09")

	require.Nil(t, fixture.listSessions(fixture.school.Learner, "2027-01-09", "2027-01-09")[0].Register)
}

func TestListSessions_RefusesAnInvalidRange(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	for to, expectedCode := range map[string]string{"2026-12-31": "ends_before_start", "2028-01-02": "range_too_long"} {
		fixture.server.Get(fixture.school.Teacher, "/sessions?from=2027-01-01&to="+to).RequireFieldError("to", expectedCode)
	}
}

func TestListSessions_LearnerSeesOnlyTheDatesOfTheirEnrolment(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	learner := fixture.school.CreateMember(api.RoleLearner, "Nuh")
	fixture.school.CreateEnrolment(fixture.school.ClassID, learner.ID, factory.ParseDate("2027-01-16"))
	fixture.school.EndEnrolments(learner.ID, factory.ParseDate("2027-01-23"))

	require.Equal(t, []string{"2027-01-16", "2027-01-23"}, listDates(fixture.listSessions(learner, "2027-01-01", "2027-01-31")))
}
