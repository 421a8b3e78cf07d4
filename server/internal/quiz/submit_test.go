package quiz_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func TestSubmit_ChoiceQuestionScoresOnTheExactSet(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		selectedOptions []int
		expectedScore   int
	}{{[]int{2, 0}, 4}, {[]int{0}, 0}, {[]int{0, 1, 2, 3}, 0}, {[]int{}, 0}} {
		t.Run(fmt.Sprint(testCase.selectedOptions), func(t *testing.T) {
			t.Parallel()
			f := newOpenFixture(t)
			attempt := f.buildAttempt("")
			attempt.Answers[multiIndex].SelectedOptions = testCase.selectedOptions

			requireSuccess(f.submitAttempt(f.Learner, attempt))

			require.Equal(t, &testCase.expectedScore, f.getAttempt(f.Teacher, attempt.ID).Answers[multiIndex].Score)
		})
	}
}

func TestSubmit_InvalidAnswerNamesItsField(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		field, code string
		editAnswers func([]api.QuizAnswerInput)
	}{
		{"answers.0.selectedOptions", "invalid", func(answers []api.QuizAnswerInput) { answers[0].SelectedOptions = []int{0, 0} }},
		{"answers.1.selectedOptions", "invalid", func(answers []api.QuizAnswerInput) { answers[1].SelectedOptions = []int{2} }},
		{"answers.1.selectedOptions", "too_many", func(answers []api.QuizAnswerInput) { answers[1].SelectedOptions = []int{0, 1} }},
		{"answers.2.selectedOptions", "invalid", func(answers []api.QuizAnswerInput) { answers[2].SelectedOptions = []int{0} }},
		{"answers.0.text", "invalid", func(answers []api.QuizAnswerInput) { answers[0].Text = "A" }},
	} {
		t.Run(testCase.field+" "+testCase.code, func(t *testing.T) {
			t.Parallel()
			f := newOpenFixture(t)
			attempt := f.buildAttempt("")
			testCase.editAnswers(attempt.Answers)

			f.submitAttempt(f.Learner, attempt).RequireFieldError(testCase.field, testCase.code)

			require.Zero(t, f.CountRows("attempts"))
		})
	}
}

func TestSubmit_IsAcceptedOnlyWhileOpen(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt("")

	f.server.Clock.Set(f.input.Schedule.OpensAt.Add(-time.Millisecond))
	requireRuleError(f.submitAttempt(f.Learner, attempt), "quiz_not_yet_open")
	f.server.Clock.Set(f.input.Schedule.ClosesAt)
	requireRuleError(f.submitAttempt(f.Learner, attempt), "quiz_closed")
	f.server.Clock.Set(f.input.Schedule.ClosesAt.Add(-time.Millisecond))
	requireSuccess(f.submitAttempt(f.Learner, attempt))
}

func TestSubmit_RetryAfterClosingSucceeds(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt(" First ")
	requireSuccess(f.submitAttempt(f.Learner, attempt))
	f.server.Clock.Set(f.input.Schedule.ClosesAt)

	requireSuccess(f.submitAttempt(f.Learner, attempt))
}

func TestSubmit_RefusesARetryWithOtherAnswers(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	retry := f.buildAttempt("Second")
	retry.ID = f.takeQuiz(f.Learner, "First")

	requireRuleError(f.submitAttempt(f.Learner, retry), "quiz_already_taken")
}

func TestSubmit_SecondAttemptIsRefused(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Learner, "")

	requireRuleError(f.submitAttempt(f.Learner, f.buildAttempt("")), "quiz_already_taken")
}

func TestSubmit_ClassmatesAttemptIDIsNotFound(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt("")
	attempt.ID = f.takeQuiz(f.Classmate, "")

	f.submitAttempt(f.Learner, attempt).RequireStatus(http.StatusNotFound)
}

func TestSubmit_StaffAreForbidden(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)

	f.submitAttempt(f.Teacher, f.buildAttempt("")).RequireStatus(http.StatusForbidden)
}

func TestSubmit_OneOfTwoConcurrentAttemptsIsStored(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	first, second := f.buildAttempt("First"), f.buildAttempt("Second")

	statuses := sendConcurrently(
		func() testserver.Response { return f.submitAttempt(f.Learner, first) },
		func() testserver.Response { return f.submitAttempt(f.Learner, second) },
	)

	require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusUnprocessableEntity}, statuses)
	require.Equal(t, 3, f.CountRows("answers"))
}

func TestSubmit_ConcurrentRetriesBothSucceed(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt("")
	submitAttempt := func() testserver.Response { return f.submitAttempt(f.Learner, attempt) }

	statuses := sendConcurrently(submitAttempt, submitAttempt)

	require.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, statuses)
	require.Equal(t, 3, f.CountRows("answers"))
}

func TestSubmit_AnswerToAnEditedQuestionIsRefused(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt("")
	slices.Reverse(f.input.Questions[multiIndex].Options)
	requireSuccess(f.saveQuiz())

	requireRuleError(f.submitAttempt(f.Learner, attempt), "quiz_questions_changed")
}

func TestSubmit_AnswersSurviveAReorderOfTheQuestions(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attempt := f.buildAttempt("")
	slices.Reverse(f.input.Questions)
	requireSuccess(f.saveQuiz())

	requireSuccess(f.submitAttempt(f.Learner, attempt))

	require.Equal(t, 6, f.getAttempt(f.Teacher, attempt.ID).Scores.AutoScore)
}
