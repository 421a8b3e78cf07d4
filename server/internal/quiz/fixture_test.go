package quiz_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// Indexes of the fixture's questions.
const (
	multiIndex = iota
	singleIndex
	freeIndex
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// quizFixture addresses one quiz. Its input is open for an hour from the clock's start.
type quizFixture struct {
	*factory.School
	server *testserver.Server
	quizID uuid.UUID
	input  api.QuizInput
}

func newUnsavedFixture(t *testing.T) *quizFixture {
	t.Helper()
	server := testserver.New(t)
	return &quizFixture{School: server.CreateSchool(3), server: server, quizID: uuid.New(), input: api.QuizInput{
		Title:    "Tajwid",
		Schedule: &api.QuizSchedule{OpensAt: server.Now(), ClosesAt: server.Now().Add(time.Hour)},
		Questions: []api.QuizQuestionInput{
			{Type: api.QuizQuestionTypeMulti, Prompt: "Which?", Options: []string{"A", "B", "C", "D"}, CorrectOptions: []int{0, 2}, Points: 4},
			{Type: api.QuizQuestionTypeSingle, Prompt: "How many?", Options: []string{"3", "5"}, CorrectOptions: []int{1}, Points: 2},
			{Type: api.QuizQuestionTypeFree, Prompt: "Why?", Options: []string{}, CorrectOptions: []int{}, Points: 5},
		},
	}}
}

func newOpenFixture(t *testing.T) *quizFixture {
	t.Helper()
	fixture := newUnsavedFixture(t)
	requireSuccess(fixture.saveQuiz())
	return fixture
}

func (f *quizFixture) getPath(suffix string) string {
	return "/quizzes/" + f.quizID.String() + suffix
}

func (f *quizFixture) getClassListPath() string {
	return "/classes/" + f.ClassID.String() + "/quizzes"
}

func (f *quizFixture) getAnswersPath(questionIndex int) string {
	return f.getPath(fmt.Sprintf("/questions/%s/answers", f.getQuiz(f.Teacher).Questions[questionIndex].ID))
}

func (f *quizFixture) saveQuiz() testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPut, f.getClassListPath()+"/"+f.quizID.String(), f.input)
}

func (f *quizFixture) getQuiz(caller factory.Member) api.Quiz {
	return testserver.Decode[api.Quiz](f.server.Get(caller, f.getPath("")))
}

func (f *quizFixture) listQuizzes(caller factory.Member, path string) []api.QuizSummary {
	return testserver.Decode[api.QuizList](f.server.Get(caller, path)).Items
}

// buildAttempt answers both choice questions correctly, and the free-text one with text.
func (f *quizFixture) buildAttempt(text string) api.QuizAttemptInput {
	questions := f.getQuiz(f.Teacher).Questions
	return api.QuizAttemptInput{ID: uuid.New(), Answers: []api.QuizAnswerInput{
		{QuestionID: questions[multiIndex].ID, SelectedOptions: []int{0, 2}},
		{QuestionID: questions[singleIndex].ID, SelectedOptions: []int{1}},
		{QuestionID: questions[freeIndex].ID, SelectedOptions: []int{}, Text: text},
	}}
}

func (f *quizFixture) submitAttempt(learner factory.Member, attempt api.QuizAttemptInput) testserver.Response {
	return f.server.Send(learner, http.MethodPost, f.getPath("/attempts"), attempt)
}

// takeQuiz submits buildAttempt(text), and returns its id.
func (f *quizFixture) takeQuiz(learner factory.Member, text string) uuid.UUID {
	attempt := f.buildAttempt(text)
	requireSuccess(f.submitAttempt(learner, attempt))
	return attempt.ID
}

func (f *quizFixture) getAttempt(caller factory.Member, attemptID uuid.UUID) api.QuizAttempt {
	return testserver.Decode[api.QuizAttempt](f.server.Get(caller, f.getPath("/attempts/"+attemptID.String())))
}

func (f *quizFixture) markAnswer(attemptID uuid.UUID, score int) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPut, fmt.Sprintf("%s/%s/score", f.getAnswersPath(freeIndex), attemptID), api.QuizScoreInput{Score: score})
}

func (f *quizFixture) closeQuiz() testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, f.getPath("/close"), nil)
}

func (f *quizFixture) releaseQuiz() testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, f.getPath("/release"), api.QuizReleaseInput{CloseIfOpen: true})
}

func (f *quizFixture) deleteQuiz() testserver.Response {
	return f.server.Send(f.Teacher, http.MethodDelete, f.getPath(""), nil)
}

func (f *quizFixture) getResults() api.QuizResults {
	return testserver.Decode[api.QuizResults](f.server.Get(f.Teacher, f.getPath("/results")))
}

func requireSuccess(response testserver.Response) {
	response.RequireStatus(http.StatusNoContent)
}

func requireRuleError(response testserver.Response, expectedCode string) {
	response.RequireError(http.StatusUnprocessableEntity, expectedCode)
}

// sendConcurrently returns the status of each request.
func sendConcurrently(requests ...func() testserver.Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	return statuses
}
