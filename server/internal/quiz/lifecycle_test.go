package quiz_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/testserver"
)

func TestCloseQuiz_RefusesLaterAttempts(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)

	requireSuccess(f.closeQuiz())

	requireRuleError(f.submitAttempt(f.Learner, f.buildAttempt("")), "quiz_closed")
}

func TestCloseQuiz_ClosedQuizKeepsItsClosingTime(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.server.Clock.Advance(2 * time.Hour)

	requireSuccess(f.closeQuiz())

	require.Equal(t, f.input.Schedule, f.getQuiz(f.Teacher).Summary.Schedule)
}

func TestScheduledQuiz_CannotBeClosedOrReleased(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.server.Clock.Advance(-time.Millisecond)

	requireRuleError(f.closeQuiz(), "quiz_not_yet_open")
	requireRuleError(f.releaseQuiz(), "quiz_not_yet_open")
}

func TestRelease_IsRefusedWhileAnAnswerIsUnmarked(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "Because")

	requireRuleError(f.releaseQuiz(), "quiz_not_marked")
}

func TestRelease_OpenQuizNeedsCloseIfOpen(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)

	requireRuleError(f.server.Send(f.Teacher, http.MethodPost, f.getPath("/release"), api.QuizReleaseInput{}), "quiz_still_open")
}

func TestRelease_ClosesAnOpenQuiz(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.server.Clock.Advance(time.Minute)

	requireSuccess(f.releaseQuiz())

	require.Equal(t, f.server.Now(), f.getQuiz(f.Learner).Summary.Schedule.ClosesAt)
}

func TestRelease_ShowsTheLearnerTheKeyAndTheirScores(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "Because")
	requireSuccess(f.markAnswer(attemptID, 3))

	requireSuccess(f.releaseQuiz())

	quiz := f.getQuiz(f.Learner)
	require.Equal(t, new(9), quiz.Summary.OwnAttempt.Score)
	require.Equal(t, &[]int{0, 2}, quiz.Questions[multiIndex].CorrectOptions)
	require.Equal(t, &api.QuizAttemptScores{AutoScore: 6, ManualScore: 3}, f.getAttempt(f.Learner, attemptID).Scores)
}

func TestRelease_RetryEnqueuesNoSecondNotification(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)

	statuses := sendConcurrently(f.releaseQuiz, f.releaseQuiz)

	require.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, statuses)
	require.Equal(t, 1, f.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventQuizReleased, SubjectID: f.quizID}))
}

func TestRelease_RacingAnUnmarkedSubmitLetsExactlyOneSucceed(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	for range 20 {
		f.quizID = uuid.New()
		requireSuccess(f.saveQuiz())
		attempt := f.buildAttempt("Because")

		statuses := sendConcurrently(f.releaseQuiz, func() testserver.Response { return f.submitAttempt(f.Learner, attempt) })

		require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusUnprocessableEntity}, statuses)
	}
}

func TestDeleteQuiz_DeletesItsQuestionsAttemptsAndAnswers(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "Because")

	requireSuccess(f.deleteQuiz())

	for _, table := range []string{"quizzes", "questions", "attempts", "answers"} {
		require.Zero(t, f.CountRows(table), table)
	}
}
