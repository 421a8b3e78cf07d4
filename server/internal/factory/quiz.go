package factory

import (
	"cmp"
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// Quiz is a quiz with its questions. With no OpensAt and ClosesAt it is a draft.
type Quiz struct {
	ID, ClassID                   uuid.UUID
	Title, Instructions           string
	OpensAt, ClosesAt, ReleasedAt *time.Time
	Questions                     []api.QuizQuestion
}

// NewChoiceQuestion returns a single-choice question, or a multiple-choice one for several correctOptions.
func NewChoiceQuestion(prompt string, points int, options []string, correctOptions ...int) api.QuizQuestion {
	question := api.QuizQuestion{Type: api.QuizQuestionTypeSingle, Prompt: prompt, Points: points, Options: options, CorrectOptions: &correctOptions}
	if len(correctOptions) > 1 {
		question.Type = api.QuizQuestionTypeMulti
	}
	return question
}

// NewFreeTextQuestion returns a question that is marked manually.
func NewFreeTextQuestion(prompt string, points int) api.QuizQuestion {
	return api.QuizQuestion{Type: api.QuizQuestionTypeFree, Prompt: prompt, Points: points, Options: []string{}, CorrectOptions: &[]int{}}
}

// CreateQuiz inserts quiz, and returns a copy with its id and those of its questions.
func (m *Masjid) CreateQuiz(quiz Quiz) Quiz {
	quiz.ID, quiz.Questions = uuid.New(), append([]api.QuizQuestion{}, quiz.Questions...)
	for index := range quiz.Questions {
		quiz.Questions[index].ID = uuid.New()
	}
	m.Exec(`INSERT INTO quizzes (id, masjid_id, class_id, title, instructions, opens_at, closes_at, released_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, least($6::timestamptz, $9))`,
		quiz.ID, m.ID, quiz.ClassID, cmp.Or(quiz.Title, "Tajwid"), quiz.Instructions, quiz.OpensAt, quiz.ClosesAt, quiz.ReleasedAt, m.Now)
	return Must(quiz, m.DB.ReplaceQuizQuestions(context.Background(), query.ReplaceQuizQuestionsParams{
		MasjidID: m.ID, QuizID: quiz.ID, Questions: Must(json.Marshal(quiz.Questions)),
	}))
}

// CreateQuizAttempt inserts an attempt and returns its id. An answer's Score is its manual score.
func (m *Masjid) CreateQuizAttempt(quizID, learnerID uuid.UUID, submittedAt time.Time, answers []api.QuizAnswer) uuid.UUID {
	id := uuid.New()
	m.Exec(`
		WITH attempt AS (
			INSERT INTO attempts (id, masjid_id, quiz_id, learner_id, submitted_at) VALUES ($1, $2, $3, $4, $5)
		)
		INSERT INTO answers (attempt_id, masjid_id, question_id, selected_options, text, manual_score)
		SELECT $1, $2, "questionId", coalesce("selectedOptions", '{}'), text, score
		FROM jsonb_to_recordset($6) AS answer("questionId" uuid, "selectedOptions" integer[], text text, score integer)`,
		id, m.ID, quizID, learnerID, submittedAt, Must(json.Marshal(answers)))
	return id
}
