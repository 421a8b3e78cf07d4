package register_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestSaveMarks_FirstSaveRecordsWhoTookTheRegisterAndWhen(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone", fixture.newDefaultMark(present))
	fixture.server.Clock.Advance(time.Hour)

	register := testserver.Decode[api.MergedRegister](fixture.sendMarks(fixture.school.Admin, "office", fixture.newExplicitMark(late, 0)))

	require.Equal(t, fixture.school.Teacher.DisplayName, *register.TakenBy)
	require.Equal(t, testserver.StartTime, *register.RegisterTakenAt)
}

func TestSaveMarks_SkipsALearnerWhoStartsLater(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	newLearnerID := fixture.school.CreateMembership(api.RoleLearner, "Zayd")
	fixture.school.CreateEnrolment(fixture.school.ClassID, newLearnerID, factory.ParseDate("2027-01-23"))

	register := fixture.saveMarks("phone", fixture.newDefaultMark(present), api.Mark{LearnerID: newLearnerID, Status: present})

	require.Equal(t, []uuid.UUID{newLearnerID}, register.SkippedLearnerIds)
	require.NotContains(t, listNames(register.Entries), "Zayd")
	require.Equal(t, 1, fixture.school.CountRows("marks"))
}

func TestSaveMarks_SkipsALearnerOfAnotherMasjid(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	mark := fixture.newExplicitMark(absent, 0)
	mark.LearnerID = fixture.server.CreateSchool(2).Learner.ID

	register := fixture.saveMarks("phone", mark)

	require.Equal(t, []uuid.UUID{mark.LearnerID}, register.SkippedLearnerIds)
}

func TestSaveMarks_RefusesALearnerListedTwice(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)

	response := fixture.sendMarks(fixture.school.Teacher, "phone", fixture.newDefaultMark(present), fixture.newDefaultMark(late))

	response.RequireFieldError("marks.1.learnerId", "duplicate")
}

func TestSaveMarks_RefusesMoreThan500Marks(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)

	response := fixture.sendMarks(fixture.school.Teacher, "phone", slices.Repeat([]api.Mark{fixture.newDefaultMark(present)}, 501)...)

	require.Equal(t, 500, *response.RequireFieldError("marks", "too_many").Limit)
}

func TestSaveMarks_RefusesAFutureDate(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.date = factory.ParseDate("2027-01-10")
	fixture.server.Clock.Set(factory.ParseInstant("2027-01-09T23:59:00+01:00"))

	response := fixture.sendMarks(fixture.school.Teacher, "phone", fixture.newDefaultMark(present))

	response.RequireError(http.StatusUnprocessableEntity, "register_in_future")
}

func TestSaveMarks_TodayStartsAtMidnightInTheMasjid(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.date = factory.ParseDate("2027-01-10")
	fixture.server.Clock.Set(factory.ParseInstant("2027-01-10T00:00:00+01:00"))

	fixture.sendMarks(fixture.school.Teacher, "phone", fixture.newDefaultMark(present)).RequireStatus(http.StatusOK)
}

func TestSaveMarks_AcceptsADayWithNoScheduledSession(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	mondays := factory.Schedule{Weekdays: []int{1}, StartTime: "10:00", DurationMin: 60}
	fixture.school.CreateSchedule(fixture.school.ClassID, fixture.school.GetDate(-7), mondays)

	require.NotNil(t, fixture.saveMarks("phone", fixture.newDefaultMark(present)).RegisterTakenAt)
}

func TestListMarkEvents_IncludesSupersededMarksNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	school, now := fixture.school, fixture.server.Now()
	fixture.sendMarks(school.Admin, "office", fixture.newExplicitMark(late, 0)).RequireStatus(http.StatusOK)
	fixture.saveMarks("phone", fixture.newExplicitMark(absent, -time.Minute))

	expected := []api.MarkEvent{
		{LearnerID: school.Learner.ID, DisplayName: school.Learner.DisplayName, Status: late, MarkedAt: now, MarkedBy: school.Admin.DisplayName},
		{LearnerID: school.Learner.ID, DisplayName: school.Learner.DisplayName, Status: absent, MarkedAt: now.Add(-time.Minute), MarkedBy: school.Teacher.DisplayName},
	}
	require.Equal(t, expected, fixture.listHistory())
}
