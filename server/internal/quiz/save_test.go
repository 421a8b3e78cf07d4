package quiz_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

func TestSaveQuiz_ConcurrentRetryMakesNoSecondQuiz(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)

	statuses := sendConcurrently(f.saveQuiz, f.saveQuiz)

	require.Equal(t, []int{http.StatusNoContent, http.StatusNoContent}, statuses)
	require.Equal(t, 1, f.CountRows("quizzes"))
	require.Equal(t, 3, f.CountRows("questions"))
}

func TestSaveQuiz_ReordersDuplicatesAndDeletesQuestions(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	questions := f.input.Questions
	f.input.Questions = []api.QuizQuestionInput{questions[freeIndex], questions[multiIndex], questions[multiIndex]}

	requireSuccess(f.saveQuiz())

	var prompts []string
	for _, question := range f.getQuiz(f.Teacher).Questions {
		prompts = append(prompts, question.Prompt)
	}
	require.Equal(t, []string{"Why?", "Which?", "Which?"}, prompts)
}

func TestSaveQuiz_DraftMayHaveAnIncompleteQuestion(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	f.input.Schedule = nil
	f.input.Questions[0] = api.QuizQuestionInput{Type: api.QuizQuestionTypeSingle, Options: []string{""}, CorrectOptions: []int{}, Points: 1}

	requireSuccess(f.saveQuiz())

	require.Equal(t, api.QuizStatusDraft, f.getQuiz(f.Teacher).Summary.Status)
}

func TestSaveQuiz_InvalidInputNamesItsField(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		field, code string
		editInput   func(*api.QuizInput)
	}{
		{"questions.2.prompt", "required", func(input *api.QuizInput) { input.Questions[2].Prompt = " " }},
		{"questions.0.options.3", "required", func(input *api.QuizInput) { input.Questions[0].Options[3] = "" }},
		{"questions.2.options", "too_few", func(input *api.QuizInput) { input.Questions[2].Type = api.QuizQuestionTypeSingle }},
		{"questions.2.options", "invalid", func(input *api.QuizInput) { input.Questions[2].Options = []string{"A"} }},
		{"questions.0.correctOptions", "quiz_key_required", func(input *api.QuizInput) { input.Questions[0].CorrectOptions = []int{} }},
		{"questions.0.correctOptions", "invalid", func(input *api.QuizInput) { input.Questions[0].CorrectOptions = []int{4} }},
		{"questions.1.correctOptions", "too_many", func(input *api.QuizInput) { input.Questions[1].CorrectOptions = []int{0, 1} }},
		{"questions.1.points", "too_small", func(input *api.QuizInput) { input.Questions[1].Points = 0 }},
		{"questions", "too_many", func(input *api.QuizInput) { input.Questions = slices.Repeat(input.Questions[:1], 101) }},
		{"schedule.closesAt", "quiz_closes_before_opening", func(input *api.QuizInput) { input.Schedule.OpensAt = input.Schedule.ClosesAt }},
		{"schedule.closesAt", "quiz_closes_in_past", func(input *api.QuizInput) {
			input.Schedule = &api.QuizSchedule{OpensAt: input.Schedule.OpensAt.Add(-time.Hour), ClosesAt: input.Schedule.OpensAt}
		}},
	} {
		t.Run(testCase.field+" "+testCase.code, func(t *testing.T) {
			t.Parallel()
			f := newUnsavedFixture(t)
			testCase.editInput(&f.input)

			f.saveQuiz().RequireFieldError(testCase.field, testCase.code)

			require.Zero(t, f.CountRows("quizzes"))
		})
	}
}

func TestSaveQuiz_FirstAttemptFixesQuestionsAndOpeningTime(t *testing.T) {
	t.Parallel()
	for name, editInput := range map[string]func(*api.QuizInput){
		"prompt":   func(input *api.QuizInput) { input.Questions[0].Prompt = "Other" },
		"option":   func(input *api.QuizInput) { input.Questions[0].Options[0] = "Other" },
		"points":   func(input *api.QuizInput) { input.Questions[0].Points++ },
		"order":    func(input *api.QuizInput) { slices.Reverse(input.Questions) },
		"deletion": func(input *api.QuizInput) { input.Questions = input.Questions[:2] },
		"draft":    func(input *api.QuizInput) { input.Schedule = nil },
		"opensAt":  func(input *api.QuizInput) { input.Schedule.OpensAt = input.Schedule.OpensAt.Add(time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newOpenFixture(t)
			f.takeQuiz(f.Learner, "")
			editInput(&f.input)

			requireRuleError(f.saveQuiz(), "quiz_has_attempts")
		})
	}
}

func TestSaveQuiz_CorrectedKeyChangesAutomaticScoresAndKeepsManualOnes(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	attemptIDs := make([]uuid.UUID, 10)
	for index := range attemptIDs {
		learner := f.AttachLogin(f.CreateLearner(f.ClassID, factory.GetLearnerName(index)), f.Learner)
		attemptIDs[index] = f.takeQuiz(learner, "Because")
		requireSuccess(f.markAnswer(attemptIDs[index], 3))
	}
	f.server.Clock.Advance(2 * time.Hour)
	f.input.Questions[multiIndex].CorrectOptions = []int{3, 1}

	requireSuccess(f.saveQuiz())

	for _, attemptID := range attemptIDs {
		require.Equal(t, &api.QuizAttemptScores{AutoScore: 2, ManualScore: 3}, f.getAttempt(f.Teacher, attemptID).Scores)
	}
}

func TestSaveQuiz_LaterClosingTimeReopensAClosedQuiz(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.takeQuiz(f.Classmate, "")
	f.server.Clock.Advance(2 * time.Hour)
	f.input.Schedule.ClosesAt = f.server.Now().Add(time.Hour)

	requireSuccess(f.saveQuiz())

	requireSuccess(f.submitAttempt(f.Learner, f.buildAttempt("")))
}

func TestSaveQuiz_ReleasedQuizIsRefused(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	requireSuccess(f.releaseQuiz())

	requireRuleError(f.saveQuiz(), "quiz_already_released")
}

func TestSaveQuiz_IDOfAnotherMasjidsQuizIsNotFound(t *testing.T) {
	t.Parallel()
	f := newUnsavedFixture(t)
	f.quizID = newOpenFixture(t).quizID

	f.saveQuiz().RequireStatus(http.StatusNotFound)
}

func TestSaveQuiz_IDOfAnotherClassesQuizIsNotFound(t *testing.T) {
	t.Parallel()
	f := newOpenFixture(t)
	f.ClassID = f.CreateClass("Seerah", factory.DailySchedule, f.Teacher.ID)

	f.saveQuiz().RequireStatus(http.StatusNotFound)
}
