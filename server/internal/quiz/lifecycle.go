package quiz

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
)

// CloseQuiz moves an open quiz's closing time to now.
func (h Handler) CloseQuiz(ctx context.Context, request api.CloseQuizRequestObject) (api.CloseQuizResponseObject, error) {
	now := access.GetCaller(ctx).Now
	err := h.changeQuiz(ctx, request.QuizID, func(tx database.Tx, quiz query.Quiz) error {
		if !hasOpened(quiz, now) {
			return errNotYetOpen
		}
		return tx.CloseQuiz(ctx, query.CloseQuizParams{ID: quiz.ID, Now: now})
	})
	if err != nil {
		return nil, fmt.Errorf("close quiz: %w", err)
	}
	return api.CloseQuiz204Response{}, nil
}

// ReleaseQuiz shows the learners their results, and notifies them once.
func (h Handler) ReleaseQuiz(ctx context.Context, request api.ReleaseQuizRequestObject) (api.ReleaseQuizResponseObject, error) {
	now := access.GetCaller(ctx).Now
	err := h.changeQuiz(ctx, request.QuizID, func(tx database.Tx, quiz query.Quiz) error {
		if quiz.ReleasedAt != nil {
			return nil
		}
		if err := requireReleasable(ctx, tx, quiz, request.Body.CloseIfOpen); err != nil {
			return err
		}
		if err := tx.ReleaseQuiz(ctx, query.ReleaseQuizParams{ID: quiz.ID, Now: now}); err != nil {
			return err
		}
		return h.Jobs.Enqueue(ctx, tx, jobs.NotifyArgs{Event: jobs.EventQuizReleased, SubjectID: quiz.ID})
	})
	if err != nil {
		return nil, fmt.Errorf("release quiz: %w", err)
	}
	return api.ReleaseQuiz204Response{}, nil
}

func requireReleasable(ctx context.Context, tx database.Tx, quiz query.Quiz, closeIfOpen bool) error {
	now := access.GetCaller(ctx).Now
	if !hasOpened(quiz, now) {
		return errNotYetOpen
	}
	if getStatus(quiz, now) == api.QuizStatusOpen && !closeIfOpen {
		return api.NewRuleError("quiz_still_open", "the quiz is open and closeIfOpen is false")
	}
	unmarkedCount, err := tx.CountUnmarkedQuizAnswers(ctx, quiz.ID)
	if err != nil {
		return fmt.Errorf("count unmarked answers: %w", err)
	}
	if unmarkedCount > 0 {
		return api.NewRuleError("quiz_not_marked", fmt.Sprintf("%d answers are unmarked", unmarkedCount))
	}
	return nil
}

// DeleteQuiz deletes a quiz with its questions, attempts and answers.
func (h Handler) DeleteQuiz(ctx context.Context, request api.DeleteQuizRequestObject) (api.DeleteQuizResponseObject, error) {
	err := h.changeQuiz(ctx, request.QuizID, func(tx database.Tx, quiz query.Quiz) error {
		return tx.DeleteQuiz(ctx, quiz.ID)
	})
	if err != nil {
		return nil, fmt.Errorf("delete quiz: %w", err)
	}
	return api.DeleteQuiz204Response{}, nil
}
