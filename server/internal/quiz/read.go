package quiz

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// recentReleasePeriod is how long a released quiz stays among the current ones.
const recentReleasePeriod = 7 * 24 * time.Hour

// ListClassQuizzes returns one page of a class's quizzes.
func (h Handler) ListClassQuizzes(ctx context.Context, request api.ListClassQuizzesRequestObject) (api.ListClassQuizzesResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanSeeClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	cursor, err := api.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	quizIDs, err := h.DB.ListClassQuizIDs(ctx, query.ListClassQuizIDsParams{
		ClassID: request.ClassID, IncludesDrafts: caller.IsStaff(), CursorTime: cursor.Time, CursorID: cursor.ID, RowLimit: api.PageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list class quiz ids: %w", err)
	}
	rows, err := h.listSummaryRows(ctx, quizIDs...)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := api.CutPage(rows, func(row query.ListQuizSummariesRow) api.Cursor {
		return api.Cursor{Time: row.Quiz.CreatedAt, ID: row.Quiz.ID}
	})
	return api.ListClassQuizzes200JSONResponse{Items: newSummaries(caller, rows), NextCursor: nextCursor}, nil
}

// ListCurrentQuizzes returns the quizzes of all the caller's classes that may need their attention.
func (h Handler) ListCurrentQuizzes(ctx context.Context, _ api.ListCurrentQuizzesRequestObject) (api.ListCurrentQuizzesResponseObject, error) {
	caller := access.GetCaller(ctx)
	quizIDs, err := h.DB.ListCurrentQuizIDs(ctx, query.ListCurrentQuizIDsParams{
		ClassIDs: caller.ClassIDs, MembershipID: caller.MembershipID, Now: caller.Now, ReleasedAfter: caller.Now.Add(-recentReleasePeriod),
	})
	if err != nil {
		return nil, fmt.Errorf("list current quiz ids: %w", err)
	}
	rows, err := h.listSummaryRows(ctx, quizIDs...)
	if err != nil {
		return nil, err
	}
	return api.ListCurrentQuizzes200JSONResponse{Items: newSummaries(caller, rows)}, nil
}

// GetQuiz returns a quiz with as much of its questions as the caller may see.
func (h Handler) GetQuiz(ctx context.Context, request api.GetQuizRequestObject) (api.GetQuizResponseObject, error) {
	caller := access.GetCaller(ctx)
	rows, err := h.listSummaryRows(ctx, request.QuizID)
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, api.ErrNotFound
	}
	quiz := rows[0].Quiz
	questions := []api.QuizQuestion{}
	if caller.IsStaff() || hasOpened(quiz, caller.Now) {
		if questions, err = listQuestions(ctx, h.DB.Queries, quiz); err != nil {
			return nil, err
		}
	}
	return api.GetQuiz200JSONResponse{Summary: newSummary(caller, rows[0]), Instructions: quiz.Instructions, Questions: questions}, nil
}

// listQuestions omits the correct options unless the caller may see them.
func listQuestions(ctx context.Context, queries *query.Queries, quiz query.Quiz) ([]api.QuizQuestion, error) {
	rows, err := queries.ListQuizQuestions(ctx, quiz.ID)
	if err != nil {
		return nil, fmt.Errorf("list quiz questions: %w", err)
	}
	questions := make([]api.QuizQuestion, len(rows))
	for index, row := range rows {
		questions[index] = api.QuizQuestion{ID: row.ID, Type: api.QuizQuestionType(row.Type), Prompt: row.Prompt, Options: row.Options, Points: row.Points}
		if canSeeResults(access.GetCaller(ctx), quiz) {
			questions[index].CorrectOptions = &row.CorrectOptions
		}
	}
	return questions, nil
}

func (h Handler) listSummaryRows(ctx context.Context, quizIDs ...uuid.UUID) ([]query.ListQuizSummariesRow, error) {
	caller := access.GetCaller(ctx)
	rows, err := h.DB.ListQuizSummaries(ctx, query.ListQuizSummariesParams{
		Ids: quizIDs, ClassIDs: caller.ClassIDs, IncludesDrafts: caller.IsStaff(), MembershipID: caller.MembershipID,
	})
	if err != nil {
		return nil, fmt.Errorf("list quiz summaries: %w", err)
	}
	return rows, nil
}

func newSummaries(caller *access.Caller, rows []query.ListQuizSummariesRow) []api.QuizSummary {
	summaries := make([]api.QuizSummary, len(rows))
	for index, row := range rows {
		summaries[index] = newSummary(caller, row)
	}
	return summaries
}

func newSummary(caller *access.Caller, row query.ListQuizSummariesRow) api.QuizSummary {
	quiz := row.Quiz
	summary := api.QuizSummary{
		ID:            quiz.ID,
		ClassID:       quiz.ClassID,
		ClassName:     row.ClassName,
		Title:         quiz.Title,
		Status:        getStatus(quiz, caller.Now),
		QuestionCount: row.QuestionCount,
		TotalPoints:   row.TotalPoints,
	}
	if quiz.OpensAt != nil {
		summary.Schedule = &api.QuizSchedule{OpensAt: *quiz.OpensAt, ClosesAt: *quiz.ClosesAt}
	}
	if caller.IsStaff() {
		summary.Progress = &api.QuizProgress{AttemptCount: row.AttemptCount, MissingCount: row.MissingCount, UnmarkedCount: row.UnmarkedCount}
	}
	if row.AttemptID != nil {
		summary.OwnAttempt = &api.QuizOwnAttempt{ID: *row.AttemptID, SubmittedAt: *row.SubmittedAt}
		if canSeeResults(caller, quiz) {
			summary.OwnAttempt.Score = &row.Score
		}
	}
	return summary
}
