package register_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
)

const oneYear = 365 * 24 * time.Hour

func TestSaveMarks_DefaultMarkDoesNotReplaceExplicitMark(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone-a", fixture.newExplicitMark(absent, -time.Minute))

	register := fixture.saveMarks("phone-b", fixture.newDefaultMark(present))

	require.Equal(t, absent, *register.Entries[0].Status)
	require.Empty(t, register.SupersededLearnerIds)
}

func TestSaveMarks_ExplicitMarkReplacesDefaultMark(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone-b", fixture.newDefaultMark(present))

	register := fixture.saveMarks("phone-a", fixture.newExplicitMark(absent, -time.Hour))

	require.Equal(t, absent, *register.Entries[0].Status)
}

func TestSaveMarks_OlderMarkIsSuperseded(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone-a", fixture.newExplicitMark(late, -time.Minute))

	register := fixture.saveMarks("phone-b", fixture.newExplicitMark(absent, -2*time.Minute))

	require.Equal(t, late, *register.Entries[0].Status)
	require.Equal(t, []uuid.UUID{fixture.school.Learner.ID}, register.SupersededLearnerIds)
}

func TestSaveMarks_LaterMarkWithSameStatusUpdatesTheTime(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone-a", fixture.newExplicitMark(absent, -time.Hour))

	register := fixture.saveMarks("phone-b", fixture.newExplicitMark(absent, 0))

	require.Equal(t, fixture.server.Now(), *register.Entries[0].ClientUpdatedAt)
}

func TestSaveMarks_TieGoesToTheGreaterDeviceID(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone-a", fixture.newExplicitMark(absent, 0))
	fixture.saveMarks("phone-c", fixture.newExplicitMark(late, 0))

	register := fixture.saveMarks("phone-b", fixture.newExplicitMark(excused, 0))

	require.Equal(t, late, *register.Entries[0].Status)
}

func TestSaveMarks_FutureTimeIsStoredAsTheServerTime(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)

	register := fixture.saveMarks("phone", fixture.newExplicitMark(absent, oneYear))

	require.Equal(t, fixture.server.Now(), *register.Entries[0].ClientUpdatedAt)
}

func TestSaveMarks_RetryFromAFastClockDoesNotUndoACorrection(t *testing.T) {
	t.Parallel()
	for name, elapsed := range map[string]time.Duration{"server clock stopped": 0, "server clock running": time.Minute} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newRegisterFixture(t, 2)
			futureMark := fixture.newExplicitMark(absent, oneYear)
			fixture.saveMarks("phone", futureMark)
			fixture.saveMarks("office", fixture.newExplicitMark(present, time.Millisecond))
			fixture.server.Clock.Advance(elapsed)

			register := fixture.saveMarks("phone", futureMark)

			require.Equal(t, present, *register.Entries[0].Status)
		})
	}
}

func TestSaveMarks_ConcurrentRetriesStoreEachMarkOnce(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 12)
	marks := []api.Mark{fixture.newExplicitMark(absent, 0)}
	for _, learnerID := range fixture.school.LearnerIDs[1:] {
		marks = append(marks, api.Mark{LearnerID: learnerID, Status: present})
	}

	statuses := make([]int, 4)
	var uploads sync.WaitGroup
	for index, deviceID := range []string{"phone-a", "phone-b", "phone-a", "phone-b"} {
		uploads.Go(func() { statuses[index] = fixture.sendMarks(fixture.school.Teacher, deviceID, marks...).Status })
	}
	uploads.Wait()

	require.Equal(t, []int{http.StatusOK, http.StatusOK, http.StatusOK, http.StatusOK}, statuses)
	require.Equal(t, 1, fixture.school.CountRows("class_sessions"))
	require.Equal(t, 12, fixture.school.CountRows("marks"))
	require.Len(t, fixture.listHistory(), 2)
}

func TestSaveMarks_ApprovedReportExcusesOnlyAnAbsence(t *testing.T) {
	t.Parallel()
	for sent, expected := range map[api.MarkStatus]api.MarkStatus{absent: excused, present: present, late: late} {
		t.Run(string(sent), func(t *testing.T) {
			t.Parallel()
			fixture := newRegisterFixture(t, 2)
			fixture.createReport(api.ReportStatusApproved, nil)

			register := fixture.saveMarks("phone", fixture.newExplicitMark(sent, 0))

			require.Equal(t, expected, *register.Entries[0].Status)
			require.Empty(t, register.SupersededLearnerIds)
		})
	}
}

func TestSaveMarks_ReportApprovedLaterExcusesTheAbsence(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone", fixture.newExplicitMark(absent, 0))

	fixture.createReport(api.ReportStatusApproved, &fixture.school.ClassID)

	require.Equal(t, excused, *fixture.getRegister().Entries[0].Status)
}

func TestSaveMarks_DefaultExcusedMarkFollowsAReversedApproval(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	reportID := fixture.createReport(api.ReportStatusApproved, nil)
	fixture.saveMarks("phone", fixture.newDefaultMark(excused))

	fixture.school.Exec(`UPDATE absence_reports SET status = 'rejected' WHERE id = $1`, reportID)

	require.Equal(t, absent, *fixture.getRegister().Entries[0].Status)
}

func TestSaveMarks_DefaultExcusedMarkThatArrivesAfterAReversalIsAbsent(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createReport(api.ReportStatusRejected, nil)

	fixture.saveMarks("phone", fixture.newDefaultMark(excused))

	require.Equal(t, absent, *fixture.getRegister().Entries[0].Status)
}
