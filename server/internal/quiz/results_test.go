package quiz_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/testserver"
)

func TestBlankFreeText_ScoresZeroWithNoMarking(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, " \n")

	requireSuccess(f.releaseQuiz())

	require.Equal(t, new(0), f.getAttempt(f.Learner, attemptID).Answers[freeIndex].Score)
}

func TestListTextAnswers_OmitsBlankAnswers(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "Because")
	f.takeQuiz(f.Classmate, "")

	answers := testserver.Decode[api.QuizTextAnswerList](f.server.Get(f.Teacher, f.getAnswersPath(freeIndex))).Items

	require.Equal(t, []api.QuizTextAnswer{{AttemptID: attemptID, DisplayName: f.Learner.DisplayName, Text: "Because"}}, answers)
}

func TestAnotherQuizsQuestionAndAttempt_AreNotFound(t *testing.T) {
	t.Parallel()
	f, other := newOpenFixture(t), newOpenFixture(t)
	attemptID := other.takeQuiz(other.Learner, "Because").String()
	answersPath := f.getPath("/questions/" + other.getQuiz(other.Teacher).Questions[freeIndex].ID.String() + "/answers")

	f.server.Get(f.Teacher, answersPath).RequireStatus(http.StatusNotFound)
	f.server.Get(f.Teacher, f.getPath("/attempts/"+attemptID)).RequireStatus(http.StatusNotFound)
	f.server.Send(f.Teacher, http.MethodPut, answersPath+"/"+attemptID+"/score", api.QuizScoreInput{}).RequireStatus(http.StatusNotFound)
}

func TestMarkAnswer_AcceptsZeroToTheQuestionsPoints(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "Because")

	f.markAnswer(attemptID, -1).RequireFieldError("score", "too_small")
	requireSuccess(f.markAnswer(attemptID, 0))
	requireSuccess(f.markAnswer(attemptID, 5))
	require.Equal(t, new(5), f.markAnswer(attemptID, 6).RequireFieldError("score", "too_large").Limit)
}

func TestMarkAnswer_IsRefusedAfterRelease(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptID := f.takeQuiz(f.Learner, "Because")
	requireSuccess(f.markAnswer(attemptID, 0))
	requireSuccess(f.releaseQuiz())

	requireRuleError(f.markAnswer(attemptID, 5), "quiz_already_released")
}

func TestGetResults_TotalsEachAttempt(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	markedID, unmarkedID := f.takeQuiz(f.Learner, "Because"), f.takeQuiz(f.Classmate, "Since")
	requireSuccess(f.markAnswer(markedID, 3))

	require.Equal(t, []api.QuizAttemptResult{
		{ID: markedID, DisplayName: f.Learner.DisplayName, SubmittedAt: f.Now, Score: 9},
		{ID: unmarkedID, DisplayName: f.Classmate.DisplayName, SubmittedAt: f.Now, Score: 6, UnmarkedCount: 1},
	}, f.getResults().Attempts)
}

func TestGetResults_SumsEachQuestion(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	requireSuccess(f.markAnswer(f.takeQuiz(f.Learner, "Because"), 3))
	attempt := f.buildAttempt("Since")
	attempt.Answers[multiIndex].SelectedOptions = []int{0, 3}
	requireSuccess(f.submitAttempt(f.Classmate, attempt))

	require.Equal(t, []api.QuizQuestionResult{
		{QuestionID: attempt.Answers[multiIndex].QuestionID, ScoredCount: 2, ScoreSum: 4, OptionCounts: []int{2, 0, 1, 1}},
		{QuestionID: attempt.Answers[singleIndex].QuestionID, ScoredCount: 2, ScoreSum: 4, OptionCounts: []int{0, 2}},
		{QuestionID: attempt.Answers[freeIndex].QuestionID, ScoredCount: 1, ScoreSum: 3, UnmarkedCount: 1, OptionCounts: []int{}},
	}, f.getResults().Questions)
}

func TestGetResults_MissingLearnersAreThoseEnrolledOnTheClosingDate(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "")
	f.EndEnrolments(f.LearnerIDs[2], f.GetDate(-1))
	f.CreateEnrolment(f.ClassID, f.CreateMembership(api.RoleLearner, "Later learner"), f.GetDate(1))

	require.Equal(t, []api.QuizMissingLearner{{ID: f.Classmate.ID, DisplayName: f.Classmate.DisplayName}}, f.getResults().MissingLearners)
}

func TestErasure_DeletesTheLearnersAnswers(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "Because")

	require.NoError(t, f.DB.EraseMembership(t.Context(), query.EraseMembershipParams{MembershipID: f.Learner.ID, Now: f.Now}))

	require.Zero(t, f.CountRows("answers"))
}

func TestResults_AnErasedLearnerIsNotMissing(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "")
	f.server.Clock.Advance(72 * time.Hour)

	requireSuccess(f.server.Send(f.Admin, http.MethodDelete, "/members/"+f.Learner.ID.String(), nil))

	require.Len(t, f.getResults().MissingLearners, 2)
}
