package quiz

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/live"
)

var errQuestionsChanged = api.NewRuleError("quiz_questions_changed", "answers must hold each of the quiz's current question ids once")

// SubmitQuizAttempt stores the calling learner's one attempt.
func (h Handler) SubmitQuizAttempt(ctx context.Context, request api.SubmitQuizAttemptRequestObject) (api.SubmitQuizAttemptResponseObject, error) {
	caller := access.GetCaller(ctx)
	var quiz query.Quiz
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		if err := erasure.RequireNotErased(ctx, tx, caller.MasjidID, caller.MembershipID); err != nil {
			return err
		}
		if quiz, err = loadQuizForShare(ctx, tx, request.QuizID); err != nil {
			return err
		}
		if caller.IsStaff() {
			return api.ErrForbidden
		}
		return insertAttempt(ctx, tx, quiz, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	change := newChange(quiz, live.AudienceStaff)
	change.MembershipID = caller.MembershipID
	h.PublishChange(ctx, change)
	return api.SubmitQuizAttempt204Response{}, nil
}

// insertAttempt checks the quiz's status after the insert, so that a retry succeeds once it has closed.
func insertAttempt(ctx context.Context, tx database.Tx, quiz query.Quiz, input api.QuizAttemptInput) error {
	caller := access.GetCaller(ctx)
	for index, answer := range input.Answers {
		slices.Sort(answer.SelectedOptions)
		input.Answers[index].Text = strings.TrimSpace(answer.Text)
	}
	rowCount, err := tx.InsertQuizAttempt(ctx, query.InsertQuizAttemptParams{
		ID: input.ID, MasjidID: quiz.MasjidID, QuizID: quiz.ID, LearnerID: caller.MembershipID, Now: caller.Now,
	})
	switch {
	case err != nil:
		return fmt.Errorf("insert quiz attempt: %w", err)
	case rowCount == 0:
		return requireSameAttempt(ctx, tx, quiz.ID, input)
	case !hasOpened(quiz, caller.Now):
		return errNotYetOpen
	case getStatus(quiz, caller.Now) != api.QuizStatusOpen:
		return api.NewRuleError("quiz_closed", "the quiz closed before the attempt arrived")
	default:
		return insertAnswers(ctx, tx, quiz, input)
	}
}

func requireSameAttempt(ctx context.Context, tx database.Tx, quizID uuid.UUID, input api.QuizAttemptInput) error {
	storedID, err := tx.GetQuizAttemptID(ctx, query.GetQuizAttemptIDParams{QuizID: quizID, LearnerID: access.GetCaller(ctx).MembershipID})
	if err != nil {
		return fmt.Errorf("get quiz attempt id: %w", err)
	}
	storedAnswers, err := tx.ListQuizAttemptAnswers(ctx, storedID)
	if err != nil {
		return fmt.Errorf("list quiz attempt answers: %w", err)
	}
	if storedID != input.ID || !areAnswersEqual(storedAnswers, input.Answers) {
		return api.NewRuleError("quiz_already_taken", "the learner has an attempt with another id or other answers")
	}
	return nil
}

func areAnswersEqual(storedAnswers []query.ListQuizAttemptAnswersRow, answers []api.QuizAnswerInput) bool {
	for _, stored := range storedAnswers {
		if !slices.ContainsFunc(answers, func(answer api.QuizAnswerInput) bool {
			return answer.QuestionID == stored.QuestionID && answer.Text == stored.Text && slices.Equal(answer.SelectedOptions, stored.SelectedOptions)
		}) {
			return false
		}
	}
	return len(answers) == len(storedAnswers)
}

func insertAnswers(ctx context.Context, tx database.Tx, quiz query.Quiz, input api.QuizAttemptInput) error {
	questions, err := listQuestions(ctx, tx.Queries, quiz)
	if err != nil {
		return err
	}
	if err := validateAnswers(input.Answers, questions); err != nil {
		return err
	}
	answersJSON, err := json.Marshal(input.Answers)
	if err != nil {
		return fmt.Errorf("encode answers: %w", err)
	}
	if err := tx.InsertQuizAnswers(ctx, query.InsertQuizAnswersParams{MasjidID: quiz.MasjidID, AttemptID: input.ID, Answers: answersJSON}); err != nil {
		return fmt.Errorf("insert quiz answers: %w", err)
	}
	return nil
}

func validateAnswers(answers []api.QuizAnswerInput, questions []api.QuizQuestion) error {
	if len(answers) != len(questions) {
		return errQuestionsChanged
	}
	for _, question := range questions {
		index := slices.IndexFunc(answers, func(answer api.QuizAnswerInput) bool { return answer.QuestionID == question.ID })
		if index < 0 {
			return errQuestionsChanged
		}
		answer, field := answers[index], fmt.Sprintf("answers.%d", index)
		if question.Type != api.QuizQuestionTypeFree && answer.Text != "" {
			return api.NewFieldError(field+".text", "invalid", "the answer to a choice question has no text")
		}
		if err := validateOptionIndexes(field+".selectedOptions", answer.SelectedOptions, question.Type, len(question.Options)); err != nil {
			return err
		}
	}
	return nil
}
