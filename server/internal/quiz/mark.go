package quiz

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

// ListQuizTextAnswers returns one question's marking queue, marked answers included.
func (h Handler) ListQuizTextAnswers(ctx context.Context, request api.ListQuizTextAnswersRequestObject) (api.ListQuizTextAnswersResponseObject, error) {
	if _, err := loadQuizAsStaff(ctx, h.DB.Queries, request.QuizID); err != nil {
		return nil, err
	}
	question, err := h.DB.GetQuizQuestion(ctx, query.GetQuizQuestionParams{ID: request.QuestionID, QuizID: request.QuizID})
	if err != nil {
		return nil, fmt.Errorf("get quiz question: %w", err)
	}
	rows, err := h.DB.ListQuizTextAnswers(ctx, question.ID)
	if err != nil {
		return nil, fmt.Errorf("list quiz text answers: %w", err)
	}
	answers := make([]api.QuizTextAnswer, len(rows))
	for index, row := range rows {
		answers[index] = api.QuizTextAnswer{AttemptID: row.AttemptID, DisplayName: row.DisplayName, Text: row.Text, Score: row.ManualScore}
	}
	return api.ListQuizTextAnswers200JSONResponse{Items: answers}, nil
}

// MarkQuizAnswer sets the manual score of a free-text answer.
func (h Handler) MarkQuizAnswer(ctx context.Context, request api.MarkQuizAnswerRequestObject) (api.MarkQuizAnswerResponseObject, error) {
	var quiz query.Quiz
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		if quiz, err = loadQuizForShare(ctx, tx, request.QuizID); err != nil {
			return err
		}
		if err := access.GetCaller(ctx).RequireClassStaff(quiz.ClassID); err != nil {
			return err
		}
		if quiz.ReleasedAt != nil {
			return errReleased
		}
		return setScore(ctx, tx, request)
	})
	if err != nil {
		return nil, err
	}
	h.PublishChange(ctx, newChange(quiz, live.AudienceStaff))
	return api.MarkQuizAnswer204Response{}, nil
}

func setScore(ctx context.Context, tx database.Tx, request api.MarkQuizAnswerRequestObject) error {
	question, err := tx.GetQuizQuestion(ctx, query.GetQuizQuestionParams{ID: request.QuestionID, QuizID: request.QuizID})
	if err != nil {
		return fmt.Errorf("get quiz question: %w", err)
	}
	score := request.Body.Score
	if score > question.Points {
		return api.NewLimitError("score", "too_large", question.Points, fmt.Sprintf("score %d exceeds the question's %d points", score, question.Points))
	}
	rowCount, err := tx.SetQuizAnswerScore(ctx, query.SetQuizAnswerScoreParams{AttemptID: request.AttemptID, QuestionID: question.ID, Score: score})
	if err != nil {
		return fmt.Errorf("set quiz answer score: %w", err)
	}
	if rowCount == 0 {
		return api.ErrNotFound
	}
	return nil
}
