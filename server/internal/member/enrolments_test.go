package member_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func (f fixture) changeEnrolments(fromClassID, toClassID *uuid.UUID, dayOffset int, learnerIDs ...uuid.UUID) testserver.Response {
	return f.server.Send(f.Admin, http.MethodPost, "/enrolments/changes", api.EnrolmentChange{
		LearnerIds: learnerIDs, FromClassID: fromClassID, ToClassID: toClassID, EffectiveOn: api.NewDate(f.GetDate(dayOffset)),
	})
}

func TestChangeEnrolments_MovesSeveralLearnersOnTheDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	hifzID := f.CreateClass("Hifz", factory.DailySchedule)

	f.changeEnrolments(&f.ClassID, &hifzID, 7, f.LearnerIDs...).RequireStatus(http.StatusNoContent)

	require.Len(t, f.listRoster(f.ClassID, 6), 2)
	require.Empty(t, f.listRoster(hifzID, 6))
	require.Empty(t, f.listRoster(f.ClassID, 7))
	require.Len(t, f.listRoster(hifzID, 7), 2)
}

func TestChangeEnrolments_BackDatedEndKeepsTheMarks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateRegister(factory.Register{
		ClassID: f.ClassID, Date: f.GetDate(-1), TakenBy: f.Teacher.ID, LearnerIDs: f.LearnerIDs[:1], Statuses: []api.MarkStatus{api.MarkStatusLate},
	})

	f.changeEnrolments(&f.ClassID, nil, -5, f.LearnerIDs...).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Adam Nielsen"}, f.listRoster(f.ClassID, -1))
}

func TestChangeEnrolments_EndBeforeTheStartDeletesTheEnrolment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	learnerID := f.CreateMembership(api.RoleLearner, "Nuh")
	f.CreateEnrolment(f.ClassID, learnerID, f.Today)

	f.changeEnrolments(&f.ClassID, nil, 0, learnerID).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.getMember(learnerID).Enrolments)
}

func TestChangeEnrolments_AddingBackUndoesAnEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.changeEnrolments(&f.ClassID, nil, 0, f.Learner.ID).RequireStatus(http.StatusNoContent)

	f.changeEnrolments(nil, &f.ClassID, 0, f.Learner.ID).RequireStatus(http.StatusNoContent)

	enrolments := f.getMember(f.Learner.ID).Enrolments
	require.Len(t, enrolments, 1)
	require.Equal(t, f.GetDate(-90), enrolments[0].StartsOn.Time)
	require.Nil(t, enrolments[0].EndsOn)
}

func TestChangeEnrolments_ReturningLearnerIsOnNoRosterInBetween(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.EndEnrolments(f.Learner.ID, f.GetDate(-10))

	f.changeEnrolments(nil, &f.ClassID, 0, f.Learner.ID).RequireStatus(http.StatusNoContent)

	for dayOffset, expectedCount := range map[int]int{-10: 2, -5: 1, 0: 2} {
		require.Len(t, f.listRoster(f.ClassID, dayOffset), expectedCount, dayOffset)
	}
}

func TestChangeEnrolments_ConcurrentRetriesEnrolOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	learnerID := f.CreateMembership(api.RoleLearner, "Nuh")

	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() { f.changeEnrolments(nil, &f.ClassID, 0, learnerID) })
	}
	requests.Wait()

	require.Len(t, f.getMember(learnerID).Enrolments, 1)
}

func TestChangeEnrolments_OneInvalidLearnerChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, invalidID := range []uuid.UUID{f.server.CreateSchool(2).Learner.ID, f.Teacher.ID} {
		f.changeEnrolments(&f.ClassID, nil, 0, f.Learner.ID, invalidID).RequireStatus(http.StatusNotFound)
	}

	require.Len(t, f.listRoster(f.ClassID, 0), 2)
}

func TestChangeEnrolments_MoveToAnArchivedClassChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	archivedID := f.CreateClass("Hifz", factory.DailySchedule)
	f.Exec(`UPDATE classes SET archived_on = $1 WHERE id = $2`, f.Today, archivedID)

	f.changeEnrolments(&f.ClassID, &archivedID, 0, f.Learner.ID).RequireError(http.StatusUnprocessableEntity, "enrolment_class_archived")

	require.Len(t, f.listRoster(f.ClassID, 0), 2)
}

func TestChangeEnrolments_NeedsAClass(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeEnrolments(nil, nil, 0, f.Learner.ID).RequireFieldError("toClassId", "required")
}

func TestChangeEnrolments_RefusesToPostponeAPlannedEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.EndEnrolments(f.Learner.ID, f.GetDate(9))

	f.changeEnrolments(&f.ClassID, nil, 30, f.Learner.ID).RequireFieldError("effectiveOn", "enrolment_ends_earlier")
}

func TestChangeEnrolments_EndForAWholeClassKeepsAnEarlierPlannedEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.EndEnrolments(f.Learner.ID, f.GetDate(9))

	f.changeEnrolments(&f.ClassID, nil, 30, f.LearnerIDs...).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Aisha Khan"}, f.listRoster(f.ClassID, 10))
}

func TestChangeEnrolments_RetryOfAPlannedEndSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for range 2 {
		f.changeEnrolments(&f.ClassID, nil, 10, f.Learner.ID).RequireStatus(http.StatusNoContent)
	}
}
