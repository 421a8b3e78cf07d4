package quiz

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// GetQuizAttempt returns an attempt's answers, with their scores if the caller may see them.
func (h Handler) GetQuizAttempt(ctx context.Context, request api.GetQuizAttemptRequestObject) (api.GetQuizAttemptResponseObject, error) {
	caller := access.GetCaller(ctx)
	quiz, err := loadQuiz(ctx, h.DB.Queries, request.QuizID)
	if err != nil {
		return nil, err
	}
	attempt, err := h.DB.GetQuizAttempt(ctx, query.GetQuizAttemptParams{
		ID: request.AttemptID, QuizID: quiz.ID, MembershipID: caller.MembershipID, IsStaff: caller.IsStaff(),
	})
	if err != nil {
		return nil, fmt.Errorf("get quiz attempt: %w", err)
	}
	rows, err := h.DB.ListQuizAttemptAnswers(ctx, request.AttemptID)
	if err != nil {
		return nil, fmt.Errorf("list quiz attempt answers: %w", err)
	}
	response := api.GetQuizAttempt200JSONResponse{DisplayName: attempt.DisplayName, SubmittedAt: attempt.SubmittedAt, Answers: make([]api.QuizAnswer, len(rows))}
	showsScores := canSeeResults(caller, quiz)
	if showsScores {
		response.Scores = new(sumScores(rows))
	}
	for index, row := range rows {
		response.Answers[index] = api.QuizAnswer{QuestionID: row.QuestionID, SelectedOptions: row.SelectedOptions, Text: row.Text}
		if showsScores && !row.IsUnmarked {
			response.Answers[index].Score = &row.Score
		}
	}
	return response, nil
}

func sumScores(rows []query.ListQuizAttemptAnswersRow) api.QuizAttemptScores {
	var scores api.QuizAttemptScores
	for _, row := range rows {
		if api.QuizQuestionType(row.Type) == api.QuizQuestionTypeFree {
			scores.ManualScore += row.Score
		} else {
			scores.AutoScore += row.Score
		}
	}
	return scores
}

// GetQuizResults returns each attempt's total, the learners with no attempt, and each question's statistics.
func (h Handler) GetQuizResults(ctx context.Context, request api.GetQuizResultsRequestObject) (api.GetQuizResultsResponseObject, error) {
	quiz, err := loadQuizAsStaff(ctx, h.DB.Queries, request.QuizID)
	if err != nil {
		return nil, err
	}
	attempts, err := h.listAttemptResults(ctx, quiz.ID)
	if err != nil {
		return nil, err
	}
	missingLearners, err := h.listMissingLearners(ctx, quiz.ID)
	if err != nil {
		return nil, err
	}
	questions, err := h.listQuestionResults(ctx, quiz)
	if err != nil {
		return nil, err
	}
	return api.GetQuizResults200JSONResponse{Attempts: attempts, MissingLearners: missingLearners, Questions: questions}, nil
}

func (h Handler) listAttemptResults(ctx context.Context, quizID uuid.UUID) ([]api.QuizAttemptResult, error) {
	rows, err := h.DB.ListQuizAttemptResults(ctx, quizID)
	if err != nil {
		return nil, fmt.Errorf("list quiz attempt results: %w", err)
	}
	results := make([]api.QuizAttemptResult, len(rows))
	for index, row := range rows {
		results[index] = api.QuizAttemptResult{
			ID: row.ID, DisplayName: row.DisplayName, SubmittedAt: row.SubmittedAt, Score: row.Score, UnmarkedCount: row.UnmarkedCount,
		}
	}
	return results, nil
}

func (h Handler) listMissingLearners(ctx context.Context, quizID uuid.UUID) ([]api.QuizMissingLearner, error) {
	rows, err := h.DB.ListQuizMissingLearners(ctx, quizID)
	if err != nil {
		return nil, fmt.Errorf("list quiz missing learners: %w", err)
	}
	learners := make([]api.QuizMissingLearner, len(rows))
	for index, row := range rows {
		learners[index] = api.QuizMissingLearner{ID: row.ID, DisplayName: row.DisplayName}
	}
	return learners, nil
}

func (h Handler) listQuestionResults(ctx context.Context, quiz query.Quiz) ([]api.QuizQuestionResult, error) {
	questions, err := listQuestions(ctx, h.DB.Queries, quiz)
	if err != nil {
		return nil, err
	}
	outcomes, err := h.DB.CountQuizAnswersByOutcome(ctx, quiz.ID)
	if err != nil {
		return nil, fmt.Errorf("count quiz answers by outcome: %w", err)
	}
	outcomesByQuestion := map[uuid.UUID][]query.CountQuizAnswersByOutcomeRow{}
	for _, outcome := range outcomes {
		outcomesByQuestion[outcome.QuestionID] = append(outcomesByQuestion[outcome.QuestionID], outcome)
	}
	results := make([]api.QuizQuestionResult, len(questions))
	for index, question := range questions {
		results[index] = sumOutcomes(question, outcomesByQuestion[question.ID])
	}
	return results, nil
}

func sumOutcomes(question api.QuizQuestion, outcomes []query.CountQuizAnswersByOutcomeRow) api.QuizQuestionResult {
	result := api.QuizQuestionResult{QuestionID: question.ID, OptionCounts: make([]int, len(question.Options))}
	for _, outcome := range outcomes {
		if outcome.IsUnmarked {
			result.UnmarkedCount += outcome.AnswerCount
			continue
		}
		result.ScoredCount += outcome.AnswerCount
		result.ScoreSum += outcome.Score * outcome.AnswerCount
		for _, optionIndex := range outcome.SelectedOptions {
			result.OptionCounts[optionIndex] += outcome.AnswerCount
		}
	}
	return result
}
