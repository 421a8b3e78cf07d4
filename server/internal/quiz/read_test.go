package quiz_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/testserver"
)

func TestGetQuiz_StatusChangesAtEachBoundaryInstant(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	opensAt, closesAt := f.input.Schedule.OpensAt, f.input.Schedule.ClosesAt
	for now, expected := range map[time.Time]api.QuizStatus{
		opensAt.Add(-time.Millisecond):  api.QuizStatusScheduled,
		opensAt:                         api.QuizStatusOpen,
		closesAt.Add(-time.Millisecond): api.QuizStatusOpen,
		closesAt:                        api.QuizStatusClosed,
	} {
		f.server.Clock.Set(now)

		require.Equal(t, expected, f.getQuiz(f.Learner).Summary.Status, "at %s", now)
	}
}

func TestGetQuiz_LearnerReceivesNoQuestionBeforeItOpens(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.server.Clock.Advance(-time.Millisecond)

	require.Empty(t, f.getQuiz(f.Learner).Questions)
}

func TestDraft_IsHiddenFromLearners(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	f.input.Schedule = nil
	requireSuccess(f.saveQuiz())

	require.Len(t, f.listQuizzes(f.Teacher, f.getClassListPath()), 1)
	require.Empty(t, f.listQuizzes(f.Learner, f.getClassListPath()))
	require.Empty(t, f.listQuizzes(f.Learner, "/quizzes"))
	f.server.Get(f.Learner, f.getPath("")).RequireStatus(http.StatusNotFound)
	f.server.Get(f.Learner, f.getPath("/results")).RequireStatus(http.StatusNotFound)
	f.submitAttempt(f.Learner, f.buildAttempt("")).RequireStatus(http.StatusNotFound)
}

func TestDraft_ChangesArePublishedToStaffOnly(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	f.input.Schedule = nil

	changes := f.server.RecordPublishedChanges(f.ID, func() {
		requireSuccess(f.saveQuiz())
		requireSuccess(f.deleteQuiz())
	})

	expected := live.Change{MasjidID: f.ID, Tag: "quiz", Audience: live.AudienceStaff, ClassID: f.ClassID}
	require.Equal(t, []live.Change{expected, expected}, changes)
}

func TestSaveQuiz_SchedulingAndWithdrawingArePublishedToTheClass(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)

	changes := f.server.RecordPublishedChanges(f.ID, func() {
		requireSuccess(f.saveQuiz())
		f.input.Schedule = nil
		requireSuccess(f.saveQuiz())
	})

	expected := live.Change{MasjidID: f.ID, Tag: "quiz", Audience: live.AudienceMembers, ClassID: f.ClassID}
	require.Equal(t, []live.Change{expected, expected}, changes)
}

func TestLearnerResponses_HoldNoKeyOrScoreUntilRelease(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "Because")
	requireSuccess(f.markAnswer(attemptID, 3))

	for _, now := range []time.Time{f.input.Schedule.OpensAt, f.input.Schedule.ClosesAt} {
		f.server.Clock.Set(now)
		for _, path := range []string{"/quizzes", f.getClassListPath(), f.getPath(""), f.getPath("/attempts/" + attemptID.String())} {
			response := f.server.Get(f.Learner, path)

			response.RequireStatus(http.StatusOK)
			require.NotRegexp(t, `(?i)correct|score|progress`, string(response.Body))
		}
	}
}

func TestListClassQuizzes_PagesWithoutGapOrOverlap(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	for range api.PageSize + 1 {
		f.CreateQuiz(factory.Quiz{ClassID: f.ClassID})
	}

	firstPage := testserver.Decode[api.QuizList](f.server.Get(f.Teacher, f.getClassListPath()))
	secondPage := f.listQuizzes(f.Teacher, f.getClassListPath()+"?cursor="+*firstPage.NextCursor)

	require.Len(t, firstPage.Items, api.PageSize)
	require.Len(t, secondPage, 1)
	require.NotContains(t, firstPage.Items, secondPage[0])
}

func TestListCurrentQuizzes_KeepsAReleasedQuizForSevenDays(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "")
	requireSuccess(f.releaseQuiz())

	f.server.Clock.Advance(7*24*time.Hour - time.Millisecond)
	require.Len(t, f.listQuizzes(f.Learner, "/quizzes"), 1)
	f.server.Clock.Advance(time.Millisecond)
	require.Empty(t, f.listQuizzes(f.Learner, "/quizzes"))
}

func TestListCurrentQuizzes_KeepsAQuizThatAwaitsRelease(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "Because")
	f.server.Clock.Advance(30 * 24 * time.Hour)

	quizzes := f.listQuizzes(f.Teacher, "/quizzes")

	require.Equal(t, &api.QuizProgress{AttemptCount: 1, MissingCount: 2, UnmarkedCount: 1}, quizzes[0].Progress)
}

func TestGetQuiz_AfterLeavingTheClassNeedsAnAttempt(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "")

	f.EndEnrolments(f.Learner.ID, f.GetDate(-1))
	f.EndEnrolments(f.Classmate.ID, f.GetDate(-1))

	require.Equal(t, attemptID, f.getQuiz(f.Learner).Summary.OwnAttempt.ID)
	require.NotEmpty(t, f.getAttempt(f.Learner, attemptID).Answers)
	f.server.Get(f.Classmate, f.getPath("")).RequireStatus(http.StatusNotFound)
}
