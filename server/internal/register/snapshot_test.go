package register_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func (f *registerFixture) getSnapshot() api.ClassSnapshot {
	return testserver.Decode[api.ClassSnapshot](f.server.Get(f.school.Teacher, fmt.Sprintf("/classes/%s/snapshot", f.school.ClassID)))
}

func TestGetClassSnapshot_HoldsThirtyDaysOfMarks(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createPastMarks(map[int]api.MarkStatus{-31: late, -30: absent})

	registers := fixture.getSnapshot().Registers

	require.Len(t, registers, 1)
	require.Equal(t, absent, registers[0].Marks[0].Status)
}

func TestGetClassSnapshot_HoldsALearnerWhoStartsLater(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	learnerID, startsOn := fixture.school.CreateMembership(api.RoleLearner, "Zayd"), fixture.school.GetDate(14)
	fixture.school.CreateEnrolment(fixture.school.ClassID, learnerID, startsOn)

	snapshot := fixture.getSnapshot()

	require.Contains(t, snapshot.Learners, api.SnapshotLearner{LearnerID: learnerID, DisplayName: "Zayd"})
	require.Contains(t, snapshot.Enrolments, api.SnapshotEnrolment{LearnerID: learnerID, StartsOn: api.NewDate(startsOn)})
}

func TestGetClassSnapshot_ListsAnApprovedReportBeforeAPendingOne(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createReport(api.ReportStatusPending, nil)
	fixture.createReport(api.ReportStatusApproved, nil)

	require.Equal(t, api.ReportStatusApproved, fixture.getSnapshot().Reports[0].Status)
}

func TestGetClassSnapshot_OmitsTheReportsOfALearnerOutsideTheClass(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createReport(api.ReportStatusApproved, nil)
	fixture.school.EndEnrolments(fixture.school.Learner.ID, fixture.school.GetDate(-31))

	require.Empty(t, fixture.getSnapshot().Reports)
}
