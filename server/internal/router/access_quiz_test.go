package router_test

import (
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

const (
	secretQuizTitle  = "Secret quiz title"
	secretQuizAnswer = "Secret quiz answer"
)

var quizAccessCases = map[string]accessCase{
	"listClassQuizzes": {classMaterialPolicy, func(f accessFixture) accessRequest {
		f.createOpenQuiz()
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/quizzes"), classSecrets: []string{secretQuizTitle}}
	}},
	"listCurrentQuizzes": {ownScopePolicy, func(f accessFixture) accessRequest {
		f.createOpenQuiz()
		return accessRequest{owner: f.Learner, path: "/quizzes", classSecrets: []string{secretQuizTitle}}
	}},
	"saveQuiz": {teachingPolicy, func(f accessFixture) accessRequest {
		question := api.QuizQuestionInput{Type: api.QuizQuestionTypeFree, Options: []string{}, CorrectOptions: []int{}, Points: 1}
		input := api.QuizInput{Title: "Tajwid", Questions: []api.QuizQuestionInput{question}}
		return accessRequest{owner: f.Teacher, path: f.getClassPath(getQuizPath(f.createOpenQuiz())), body: input}
	}},
	"getQuiz": {classMaterialPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: getQuizPath(f.createOpenQuiz()), classSecrets: []string{secretQuizTitle}, secrets: []string{"correctOptions"}}
	}},
	"deleteQuiz": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: getQuizPath(f.createOpenQuiz())}
	}},
	"closeQuiz": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: getQuizPath(f.createOpenQuiz()) + "/close"}
	}},
	"releaseQuiz": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: getQuizPath(f.createOpenQuiz()) + "/release", body: api.QuizReleaseInput{CloseIfOpen: true}}
	}},
	"getQuizResults": {teachingPolicy, func(f accessFixture) accessRequest {
		quiz, _ := f.createTakenQuiz()
		return accessRequest{owner: f.Teacher, path: getQuizPath(quiz) + "/results", secrets: []string{f.Learner.DisplayName}}
	}},
	"submitQuizAttempt": {classMaterialPolicy, func(f accessFixture) accessRequest {
		quiz := f.createOpenQuiz()
		input := api.QuizAttemptInput{ID: uuid.New(), Answers: []api.QuizAnswerInput{{QuestionID: quiz.Questions[0].ID, SelectedOptions: []int{}}}}
		return accessRequest{owner: f.Learner, path: getQuizPath(quiz) + "/attempts", body: input}
	}},
	"getQuizAttempt": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		quiz, attemptID := f.createTakenQuiz()
		return accessRequest{owner: f.Learner, path: getQuizPath(quiz) + "/attempts/" + attemptID.String(), secrets: []string{secretQuizAnswer}}
	}},
	"listQuizTextAnswers": {teachingPolicy, func(f accessFixture) accessRequest {
		quiz, _ := f.createTakenQuiz()
		return accessRequest{owner: f.Teacher, path: getQuizAnswersPath(quiz), secrets: []string{secretQuizAnswer}}
	}},
	"markQuizAnswer": {teachingPolicy, func(f accessFixture) accessRequest {
		quiz, attemptID := f.createTakenQuiz()
		return accessRequest{owner: f.Teacher, path: getQuizAnswersPath(quiz) + "/" + attemptID.String() + "/score", body: api.QuizScoreInput{Score: 1}}
	}},
}

func (f accessFixture) createOpenQuiz() factory.Quiz {
	return f.CreateQuiz(factory.Quiz{
		ClassID: f.ClassID, Title: secretQuizTitle, OpensAt: &f.Now, ClosesAt: new(f.Now.Add(time.Hour)),
		Questions: []api.QuizQuestion{factory.NewFreeTextQuestion("What does tajwid mean?", 4)},
	})
}

func (f accessFixture) createTakenQuiz() (quiz factory.Quiz, attemptID uuid.UUID) {
	quiz = f.createOpenQuiz()
	return quiz, f.CreateQuizAttempt(quiz.ID, f.Learner.ID, f.Now, []api.QuizAnswer{{QuestionID: quiz.Questions[0].ID, Text: secretQuizAnswer}})
}

func getQuizPath(quiz factory.Quiz) string {
	return "/quizzes/" + quiz.ID.String()
}

func getQuizAnswersPath(quiz factory.Quiz) string {
	return getQuizPath(quiz) + "/questions/" + quiz.Questions[0].ID.String() + "/answers"
}
