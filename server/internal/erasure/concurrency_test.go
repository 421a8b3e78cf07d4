package erasure_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// sendDuringErasure sends Learner's request while their erasure is uncommitted, so that it is still
// authenticated.
func (f fixture) sendDuringErasure(t *testing.T, method, path string, body any) testserver.Response {
	t.Helper()
	target := erasure.Target{MasjidID: f.ID, MembershipID: f.Learner.ID, Now: f.Now, Today: f.Today}
	return f.server.SendDuringChange(f.ID,
		func(tx database.Tx) error { return erasure.EraseMembership(t.Context(), tx, f.server.Jobs, target) },
		func() testserver.Response { return f.server.Send(f.Learner, method, path, body) })
}

func TestEraseMembership_RefusesAConcurrentSubmission(t *testing.T) {
	f := newFixture(t)
	homeworkID := f.CreateHomework(factory.Homework{ClassID: f.ClassID, TeacherID: f.Teacher.ID})
	content := api.SubmissionContent{Text: "Essay", PhotoKeys: []uuid.UUID{}}

	f.sendDuringErasure(t, http.MethodPut, "/homework/"+homeworkID.String()+"/submission", content).RequireStatus(http.StatusNotFound)
}

func TestEraseMembership_RefusesAConcurrentQuizAttempt(t *testing.T) {
	f := newFixture(t)
	quiz := f.CreateQuiz(factory.Quiz{
		ClassID: f.ClassID, OpensAt: &f.Now, ClosesAt: new(f.GetDate(1)), Questions: []api.QuizQuestion{factory.NewFreeTextQuestion("Why?", 1)},
	})
	attempt := api.QuizAttemptInput{ID: uuid.New(), Answers: []api.QuizAnswerInput{{QuestionID: quiz.Questions[0].ID, SelectedOptions: []int{}}}}

	f.sendDuringErasure(t, http.MethodPost, "/quizzes/"+quiz.ID.String()+"/attempts", attempt).RequireStatus(http.StatusNotFound)
}

func TestEraseMembership_RefusesAConcurrentAbsenceReport(t *testing.T) {
	f := newFixture(t)
	today := api.NewDate(f.Today)
	report := api.NewAbsenceReport{ID: uuid.New(), LearnerID: f.Learner.ID, Kind: api.AbsenceReportKindNotice, FromDate: today, ToDate: today, Reason: "Fever"}

	f.sendDuringErasure(t, http.MethodPost, "/absence-reports", report).RequireStatus(http.StatusNotFound)
}
