package quiz

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

const minOptionCount = 2

// validateSchedule accepts an unchanged schedule even if it is past, so that a closed quiz can be saved.
func validateSchedule(schedule api.QuizSchedule, stored query.Quiz, now time.Time) error {
	if stored.OpensAt != nil && schedule.OpensAt.Equal(*stored.OpensAt) && schedule.ClosesAt.Equal(*stored.ClosesAt) {
		return nil
	}
	if !schedule.ClosesAt.After(schedule.OpensAt) {
		return api.NewFieldError("schedule.closesAt", "quiz_closes_before_opening", "closesAt is not after opensAt")
	}
	if !schedule.ClosesAt.After(now) {
		return api.NewFieldError("schedule.closesAt", "quiz_closes_in_past", "closesAt is not in the future")
	}
	return nil
}

// validateQuestions accepts an incomplete question in a draft.
func validateQuestions(input api.QuizInput) error {
	for index, question := range input.Questions {
		field := fmt.Sprintf("questions.%d", index)
		if question.Type == api.QuizQuestionTypeFree && len(question.Options) > 0 {
			return api.NewFieldError(field+".options", "invalid", "a free-text question has no options")
		}
		if err := validateOptionIndexes(field+".correctOptions", question.CorrectOptions, question.Type, len(question.Options)); err != nil {
			return err
		}
		if input.Schedule != nil {
			if err := requireComplete(field, question); err != nil {
				return err
			}
		}
	}
	return nil
}

func requireComplete(field string, question api.QuizQuestionInput) error {
	blankIndex := slices.IndexFunc(question.Options, isBlank)
	switch {
	case isBlank(question.Prompt):
		return api.NewFieldError(field+".prompt", "required", "prompt is blank")
	case question.Type == api.QuizQuestionTypeFree:
		return nil
	case len(question.Options) < minOptionCount:
		return api.NewLimitError(field+".options", "too_few", minOptionCount, fmt.Sprintf("a choice question needs at least %d options", minOptionCount))
	case blankIndex >= 0:
		return api.NewFieldError(fmt.Sprintf("%s.options.%d", field, blankIndex), "required", "an option is blank")
	case len(question.CorrectOptions) == 0:
		return api.NewFieldError(field+".correctOptions", "quiz_key_required", "correctOptions is empty")
	default:
		return nil
	}
}

func validateOptionIndexes(field string, indexes []int, questionType api.QuizQuestionType, optionCount int) error {
	if len(indexes) > 0 && slices.Max(indexes) >= optionCount {
		return api.NewFieldError(field, "invalid", fmt.Sprintf("index %d is out of range for %d options", slices.Max(indexes), optionCount))
	}
	if questionType == api.QuizQuestionTypeSingle && len(indexes) > 1 {
		return api.NewLimitError(field, "too_many", 1, "a single-choice question takes at most 1 index")
	}
	return nil
}

func isBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}
