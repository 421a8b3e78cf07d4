package absence_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func TestGetAbsenceOverview_FlagsThreeAbsencesButNotExcusedOrLateMarks(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-3, absent, excused, absent)
	fixture.createRegister(-2, absent, excused, late)
	fixture.createRegister(-1, absent, excused, absent)

	entries := fixture.getOverview(fixture.Teacher).Entries

	require.Equal(t, []api.StatusCounts{{Absent: 3}, {Absent: 2, Late: 1}, {Excused: 3}}, []api.StatusCounts{entries[0].Counts, entries[1].Counts, entries[2].Counts})
	require.Equal(t, []bool{true, false, false}, []bool{entries[0].IsFlagged, entries[1].IsFlagged, entries[2].IsFlagged})
}

func TestGetAbsenceOverview_CountsThirtyDaysIncludingToday(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	for _, dayOffset := range []int{-30, -29, 0} {
		fixture.createRegister(dayOffset, absent)
	}

	require.Equal(t, 2, fixture.getOverview(fixture.Teacher).Entries[0].Counts.Absent)
}

func TestGetAbsenceOverview_ListsTheLastEightMarksOldestFirst(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	statuses := []api.MarkStatus{absent, late, present, present, excused, present, present, present, absent}
	fixture.createDailyMarks(statuses...)

	require.Equal(t, statuses[1:], fixture.getOverview(fixture.Teacher).Entries[0].RecentStatuses)
}

func TestGetAbsenceOverview_CountsConsecutiveAbsences(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		statuses []api.MarkStatus
		expected int
	}{
		"since the last other mark": {[]api.MarkStatus{absent, late, absent, absent}, 2},
		"after a return":            {[]api.MarkStatus{absent, absent, present}, 0},
		"beyond the last eight":     {slices.Repeat([]api.MarkStatus{absent}, 10), 10},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newAbsenceFixture(t)
			fixture.createDailyMarks(testCase.statuses...)

			require.Equal(t, testCase.expected, fixture.getOverview(fixture.Teacher).Entries[0].ConsecutiveAbsenceCount)
		})
	}
}

func TestGetAbsenceOverview_TotalsEachDateOfFiveWeeks(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-35, present)
	fixture.createRegister(-34, present, present, absent, late)

	expected := []api.AttendanceDay{{Date: api.NewDate(fixture.GetDate(-34)), Counts: api.StatusCounts{Present: 2, Absent: 1, Late: 1}}}
	require.Equal(t, expected, fixture.getOverview(fixture.Teacher).Days)
}

func TestGetAbsenceOverview_TeacherSeesOnlyTheirOwnClassOfALearner(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(-1, present)
	fixture.createClassRegister(fixture.createSaturdayClass(), 0, absent)

	actual := fixture.getOverview(fixture.Teacher).Entries[0]

	require.Equal(t, api.AbsenceOverviewEntry{
		Learner:        api.AttendanceLearner{ID: fixture.Learner.ID, DisplayName: fixture.Learner.DisplayName},
		ClassNames:     []string{"Qur’an 2"},
		Counts:         api.StatusCounts{Present: 1},
		RecentStatuses: []api.MarkStatus{present},
	}, actual)
}

func TestGetAbsenceOverview_FiltersByClass(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	classID := fixture.createSaturdayClass()
	fixture.createRegister(0, absent)
	fixture.createClassRegister(classID, 0, late)

	overview := testserver.Decode[api.AbsenceOverview](fixture.server.Get(fixture.Admin, "/absences/overview?classId="+classID.String()))

	require.Len(t, overview.Entries, 1)
	require.Equal(t, api.StatusCounts{Late: 1}, overview.Entries[0].Counts)
}

func TestGetAbsenceOverview_OmitsALearnerWhoHasLeft(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createDailyMarks(absent, absent, absent)
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(-1))

	require.Len(t, fixture.getOverview(fixture.Teacher).Entries, 4)
	require.Empty(t, fixture.listFollowUps().Items)
}

func TestListAbsenceFollowUps_ReturnsTheThreeMostAbsentAndCountsAll(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	for dayOffset := -3; dayOffset < 0; dayOffset++ {
		fixture.createRegister(dayOffset, absent, absent, absent, absent, late)
	}
	fixture.createRegister(0, present, present, present, absent, absent)

	followUps := fixture.listFollowUps()

	require.Equal(t, 4, followUps.FlaggedCount)
	require.Len(t, followUps.Items, 3)
	require.Equal(t, fixture.LearnerIDs[3], followUps.Items[0].Learner.ID)
}

func TestListAbsenceFollowUps_ApprovedReportClearsTheFlag(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createDailyMarks(absent, absent, absent)
	fixture.createReport(api.ReportStatusApproved, nil, 0, 0)

	require.Empty(t, fixture.listFollowUps().Items)
}

func TestGetDailyRegisters_ShowsWhichRegistersAreReceived(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createSaturdayClass()
	fixture.createRegister(0, present)

	sessions := fixture.getDailyRegisters(fixture.Today).Sessions

	require.Len(t, sessions, 2)
	require.Equal(t, fixture.Teacher.DisplayName, sessions[0].Register.TakenBy)
	require.Nil(t, sessions[1].Register)
}

func TestGetDailyRegisters_ListsOnlyAbsencesWithNoReport(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createRegister(0, absent, absent, excused, late)
	fixture.createReport(api.ReportStatusPending, nil, 0, 0)

	absences := fixture.getDailyRegisters(fixture.Today).UnexplainedAbsences

	require.Len(t, absences, 1)
	require.Equal(t, fixture.Classmate.ID, absences[0].Learner.ID)
}

func TestAbsenceOverviewAndFollowUps_LeaveOutAnArchivedClass(t *testing.T) {
	t.Parallel()
	fixture := newAbsenceFixture(t)
	fixture.createDailyMarks(absent, absent, absent)

	fixture.server.Send(fixture.Admin, http.MethodPut, "/classes/"+fixture.ClassID.String()+"/archive", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, fixture.getOverview(fixture.Admin).Entries)
	require.Empty(t, fixture.listFollowUps().Items)
}
