// Package quiz manages quizzes, attempts and results.
//
// A change to a quiz locks its row for update, and a submit or a mark locks it for share. So a
// release or an edit sees every attempt, while submits do not wait for each other.
package quiz

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

var (
	errNotYetOpen = api.NewRuleError("quiz_not_yet_open", "the quiz has not opened")
	errReleased   = api.NewRuleError("quiz_already_released", "a released quiz cannot be changed")
)

// Handler implements the operations of api/features/quiz.yaml.
type Handler struct{ *backend.Services }

func getStatus(quiz query.Quiz, now time.Time) api.QuizStatus {
	switch {
	case quiz.ReleasedAt != nil:
		return api.QuizStatusReleased
	case quiz.OpensAt == nil:
		return api.QuizStatusDraft
	case now.Before(*quiz.OpensAt):
		return api.QuizStatusScheduled
	case now.Before(*quiz.ClosesAt):
		return api.QuizStatusOpen
	default:
		return api.QuizStatusClosed
	}
}

func hasOpened(quiz query.Quiz, now time.Time) bool {
	return quiz.OpensAt != nil && !now.Before(*quiz.OpensAt)
}

// canSeeResults reports whether caller may receive the quiz's correct options and scores.
func canSeeResults(caller *access.Caller, quiz query.Quiz) bool {
	return caller.IsStaff() || quiz.ReleasedAt != nil
}

// loadQuiz returns a quiz in the caller's scope, which for a learner holds no draft.
func loadQuiz(ctx context.Context, queries *query.Queries, quizID uuid.UUID) (query.Quiz, error) {
	caller := access.GetCaller(ctx)
	quiz, err := queries.GetQuiz(ctx, query.GetQuizParams{
		ID: quizID, ClassIDs: caller.ClassIDs, MembershipID: caller.MembershipID, IncludesDrafts: caller.IsStaff(),
	})
	if err != nil {
		return query.Quiz{}, fmt.Errorf("get quiz: %w", err)
	}
	return quiz, nil
}

// loadQuizForShare is loadQuiz, and keeps the quiz from changing until tx ends.
func loadQuizForShare(ctx context.Context, tx database.Tx, quizID uuid.UUID) (query.Quiz, error) {
	if err := tx.LockQuizForShare(ctx, query.LockQuizForShareParams{ID: quizID, MasjidID: access.GetCaller(ctx).MasjidID}); err != nil {
		return query.Quiz{}, fmt.Errorf("lock quiz for share: %w", err)
	}
	return loadQuiz(ctx, tx.Queries, quizID)
}

// loadQuizForUpdate returns a quiz that the caller may change, locked until tx ends.
func loadQuizForUpdate(ctx context.Context, tx database.Tx, quizID uuid.UUID) (query.Quiz, error) {
	if err := tx.LockQuizForUpdate(ctx, query.LockQuizForUpdateParams{ID: quizID, MasjidID: access.GetCaller(ctx).MasjidID}); err != nil {
		return query.Quiz{}, fmt.Errorf("lock quiz for update: %w", err)
	}
	return loadQuizAsStaff(ctx, tx.Queries, quizID)
}

func loadQuizAsStaff(ctx context.Context, queries *query.Queries, quizID uuid.UUID) (query.Quiz, error) {
	quiz, err := loadQuiz(ctx, queries, quizID)
	if err != nil {
		return query.Quiz{}, err
	}
	return quiz, access.GetCaller(ctx).RequireClassStaff(quiz.ClassID)
}

// changeQuiz runs change on the locked quiz, and then tells those who could see the quiz.
func (h Handler) changeQuiz(ctx context.Context, quizID uuid.UUID, change func(database.Tx, query.Quiz) error) error {
	var quiz query.Quiz
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		if quiz, err = loadQuizForUpdate(ctx, tx, quizID); err != nil {
			return err
		}
		return change(tx, quiz)
	})
	if err != nil {
		return err
	}
	h.PublishChange(ctx, newChange(quiz, getAudience(quiz)))
	return nil
}

func getAudience(quiz query.Quiz) live.Audience {
	if quiz.OpensAt == nil {
		return live.AudienceStaff
	}
	return live.AudienceMembers
}

func newChange(quiz query.Quiz, audience live.Audience) live.Change {
	return live.Change{MasjidID: quiz.MasjidID, Tag: "quiz", Audience: audience, ClassID: quiz.ClassID}
}
