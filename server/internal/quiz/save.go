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
	"hudur.app/server/internal/live"
)

var errHasAttempts = api.NewRuleError("quiz_has_attempts", "after the first attempt, only title, instructions, correctOptions and closesAt may change")

// SaveQuiz creates a quiz, or replaces the one with the same id.
func (h Handler) SaveQuiz(ctx context.Context, request api.SaveQuizRequestObject) (api.SaveQuizResponseObject, error) {
	caller, input := access.GetCaller(ctx), *request.Body
	if err := caller.RequireClassStaff(request.ClassID); err != nil {
		return nil, err
	}
	if err := validateQuestions(input); err != nil {
		return nil, err
	}
	var stored query.Quiz
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		err := tx.InsertQuiz(ctx, query.InsertQuizParams{ID: request.QuizID, MasjidID: caller.MasjidID, ClassID: request.ClassID, Title: input.Title, Now: caller.Now})
		if err != nil {
			return fmt.Errorf("insert quiz: %w", err)
		}
		if stored, err = loadQuizForUpdate(ctx, tx, request.QuizID); err != nil {
			return err
		}
		if stored.ClassID != request.ClassID {
			return api.ErrNotFound
		}
		return replaceQuiz(ctx, tx, stored, input)
	})
	if err != nil {
		return nil, err
	}
	audience := getAudience(stored)
	if input.Schedule != nil {
		audience = live.AudienceMembers
	}
	h.PublishChange(ctx, newChange(stored, audience))
	return api.SaveQuiz204Response{}, nil
}

func replaceQuiz(ctx context.Context, tx database.Tx, stored query.Quiz, input api.QuizInput) error {
	if stored.ReleasedAt != nil {
		return errReleased
	}
	storedQuestions, err := listQuestions(ctx, tx.Queries, stored)
	if err != nil {
		return err
	}
	questions := buildQuestions(input.Questions, storedQuestions)
	hasAttempts, err := tx.HasQuizAttempts(ctx, stored.ID)
	if err != nil {
		return fmt.Errorf("check for quiz attempts: %w", err)
	}
	if hasAttempts && (input.Schedule == nil || !input.Schedule.OpensAt.Equal(*stored.OpensAt) || !areEqualExceptKey(questions, storedQuestions)) {
		return errHasAttempts
	}
	if err := updateDetails(ctx, tx, stored, input); err != nil {
		return err
	}
	return replaceQuestions(ctx, tx, stored, questions)
}

func updateDetails(ctx context.Context, tx database.Tx, stored query.Quiz, input api.QuizInput) error {
	params := query.UpdateQuizParams{ID: stored.ID, Title: strings.TrimSpace(input.Title), Instructions: strings.TrimSpace(input.Instructions)}
	if input.Schedule != nil {
		if err := validateSchedule(*input.Schedule, stored, access.GetCaller(ctx).Now); err != nil {
			return err
		}
		params.OpensAt, params.ClosesAt = &input.Schedule.OpensAt, &input.Schedule.ClosesAt
	}
	if err := tx.UpdateQuiz(ctx, params); err != nil {
		return fmt.Errorf("update quiz: %w", err)
	}
	return nil
}

func replaceQuestions(ctx context.Context, tx database.Tx, stored query.Quiz, questions []api.QuizQuestion) error {
	questionsJSON, err := json.Marshal(questions)
	if err != nil {
		return fmt.Errorf("encode questions: %w", err)
	}
	if err := tx.ReplaceQuizQuestions(ctx, query.ReplaceQuizQuestionsParams{MasjidID: stored.MasjidID, QuizID: stored.ID, Questions: questionsJSON}); err != nil {
		return fmt.Errorf("replace quiz questions: %w", err)
	}
	return nil
}

// buildQuestions keeps the id of each stored question whose type, prompt and options are unchanged.
// So an edit leaves a learner's unsent answers valid for those questions, and for no others.
func buildQuestions(inputs []api.QuizQuestionInput, storedQuestions []api.QuizQuestion) []api.QuizQuestion {
	unmatched := slices.Clone(storedQuestions)
	questions := make([]api.QuizQuestion, len(inputs))
	for index, input := range inputs {
		slices.Sort(input.CorrectOptions)
		questions[index] = api.QuizQuestion{
			ID: uuid.New(), Type: input.Type, Prompt: input.Prompt, Options: input.Options, CorrectOptions: &input.CorrectOptions, Points: input.Points,
		}
		matchIndex := slices.IndexFunc(unmatched, func(stored api.QuizQuestion) bool {
			return stored.Type == input.Type && stored.Prompt == input.Prompt && slices.Equal(stored.Options, input.Options)
		})
		if matchIndex >= 0 {
			questions[index].ID = unmatched[matchIndex].ID
			unmatched = slices.Delete(unmatched, matchIndex, matchIndex+1)
		}
	}
	return questions
}

func areEqualExceptKey(questions, storedQuestions []api.QuizQuestion) bool {
	return slices.EqualFunc(questions, storedQuestions, func(question, stored api.QuizQuestion) bool {
		return question.ID == stored.ID && question.Points == stored.Points
	})
}
