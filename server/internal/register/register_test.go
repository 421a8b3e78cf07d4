package register_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

func TestGetRegister_UntakenRegisterDefaultsToPresent(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)

	register := fixture.getRegister()

	require.Nil(t, register.RegisterTakenAt)
	require.Equal(t, present, *register.Entries[0].Status)
}

func TestGetRegister_OnlyAnApprovedReportDefaultsToExcused(t *testing.T) {
	t.Parallel()
	for reportStatus, expected := range map[api.ReportStatus]api.MarkStatus{
		api.ReportStatusApproved: excused,
		api.ReportStatusPending:  present,
		api.ReportStatusRejected: present,
	} {
		t.Run(string(reportStatus), func(t *testing.T) {
			t.Parallel()
			fixture := newRegisterFixture(t, 2)
			fixture.date = fixture.school.GetDate(2)
			fixture.createReport(reportStatus, nil)

			require.Equal(t, expected, *fixture.getRegister().Entries[0].Status)
		})
	}
}

func TestGetRegister_ReportForAnotherClassDoesNotExcuse(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createReport(api.ReportStatusApproved, new(fixture.school.CreateClass("Seerah", factory.DailySchedule)))

	require.Equal(t, present, *fixture.getRegister().Entries[0].Status)
}

func TestGetRegister_OrdersNamesRegardlessOfCaseAndAccent(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.school.ClassID = fixture.school.CreateClass("Seerah", factory.DailySchedule, fixture.school.Teacher.ID)
	for _, name := range []string{"Zainab", "aisha", "Çağrı", "Aamir"} {
		fixture.school.CreateLearner(fixture.school.ClassID, name)
	}

	require.Equal(t, []string{"Aamir", "aisha", "Çağrı", "Zainab"}, listNames(fixture.getRegister().Entries))
}

func TestGetRegister_ReturnsANameOf150Emoji(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	name := strings.Repeat("🌙", 150)
	fixture.school.CreateLearner(fixture.school.ClassID, name)

	require.Contains(t, listNames(fixture.getRegister().Entries), name)
}

func TestGetRegister_LearnerEnrolledAfterTheSaveIsNotMarked(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone", fixture.newDefaultMark(present))
	fixture.school.CreateLearner(fixture.school.ClassID, "Zayd")

	require.Nil(t, fixture.getRegister().Entries[2].Status)
}

func TestGetRegister_OmitsALearnerWhoHasLeft(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.school.EndEnrolments(fixture.school.Learner.ID, fixture.school.GetDate(-1))

	require.Equal(t, []string{fixture.school.Classmate.DisplayName}, listNames(fixture.getRegister().Entries))
}

func TestGetRegister_KeepsTheMarkOfALearnerWhoHasLeft(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone", fixture.newExplicitMark(late, 0))
	fixture.school.EndEnrolments(fixture.school.Learner.ID, fixture.school.GetDate(-1))

	require.Equal(t, late, *fixture.getRegister().Entries[0].Status)
}

func TestGetRegister_FlagsThreeAbsencesInThirtyDays(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		marks    map[int]api.MarkStatus
		expected *int
	}{
		"three absences":         {map[int]api.MarkStatus{-29: absent, -2: absent, -1: absent}, new(3)},
		"one outside the window": {map[int]api.MarkStatus{-30: absent, -2: absent, -1: absent}, nil},
		"late and excused":       {map[int]api.MarkStatus{-4: late, -3: excused, -2: absent, -1: absent}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newRegisterFixture(t, 2)
			fixture.createPastMarks(testCase.marks)

			require.Equal(t, testCase.expected, fixture.getRegister().Entries[0].FlaggedAbsenceCount)
		})
	}
}
