package class_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

func listClasses(server *testserver.Server, caller factory.Member) []api.SchoolClass {
	return testserver.Decode[api.ClassList](server.Get(caller, "/classes")).Items
}

func TestListClasses_OrdersNumbersByValue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	school.CreateClass("Qur’an 10", factory.DailySchedule)

	classes := listClasses(server, school.Admin)

	require.Equal(t, []string{"Qur’an 2", "Qur’an 10"}, []string{classes[0].Name, classes[1].Name})
}

func TestListClasses_ReturnsTheScheduleInForceToday(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	school.CreateSchedule(school.ClassID, school.GetDate(-5), factory.Schedule{Weekdays: []int{6}, StartTime: "11:30", DurationMin: 45})
	school.CreateSchedule(school.ClassID, school.GetDate(1), factory.Schedule{Weekdays: []int{7}, StartTime: "14:00", DurationMin: 45})

	require.Equal(t, "11:30", listClasses(server, school.Teacher)[0].StartTime)
}

func TestListClasses_CountsOnlyCurrentLearners(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(3)
	school.EndEnrolments(school.Learner.ID, school.GetDate(-1))

	require.Equal(t, 2, listClasses(server, school.Teacher)[0].LearnerCount)
}

func TestListClasses_LearnerKeepsAClassThroughTheLastDay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	school.EndEnrolments(school.Learner.ID, school.Today)
	school.EndEnrolments(school.Classmate.ID, school.GetDate(-1))

	require.Len(t, listClasses(server, school.Learner), 1)
	require.Empty(t, listClasses(server, school.Classmate))
}
