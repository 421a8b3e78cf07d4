package homework

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// GetHomework returns homework, with the calling learner's submission.
func (h Handler) GetHomework(ctx context.Context, request api.GetHomeworkRequestObject) (api.GetHomeworkResponseObject, error) {
	homework, err := h.loadHomework(ctx, access.GetCaller(ctx), request.HomeworkID)
	return api.GetHomework200JSONResponse(homework), err
}

// GetSubmission returns a submission to its learner or to the class's staff.
func (h Handler) GetSubmission(ctx context.Context, request api.GetSubmissionRequestObject) (api.GetSubmissionResponseObject, error) {
	submission, err := loadSubmission(ctx, h.DB.Queries, access.GetCaller(ctx), request.SubmissionID)
	return api.GetSubmission200JSONResponse(submission), err
}

func (h Handler) loadHomework(ctx context.Context, caller *access.Caller, id uuid.UUID) (api.Homework, error) {
	items, err := h.loadHomeworkItems(ctx, caller, []uuid.UUID{id})
	if err != nil {
		return api.Homework{}, err
	}
	if len(items) == 0 {
		return api.Homework{}, api.ErrNotFound
	}
	homework := items[0]
	if homework.Entry == nil || homework.Entry.SubmissionID == nil {
		return homework, nil
	}
	submission, err := loadSubmission(ctx, h.DB.Queries, caller, *homework.Entry.SubmissionID)
	homework.Submission = &submission
	return homework, err
}

// loadHomeworkItems returns those of ids that the caller may see, in the same order.
func (h Handler) loadHomeworkItems(ctx context.Context, caller *access.Caller, ids []uuid.UUID) ([]api.Homework, error) {
	rows, err := h.DB.ListVisibleHomework(ctx, query.ListVisibleHomeworkParams{HomeworkIds: ids, ClassIDs: caller.ClassIDs, LearnerID: caller.GetLearnerID()})
	if err != nil {
		return nil, fmt.Errorf("list visible homework: %w", err)
	}
	var progressByID map[uuid.UUID]*api.HomeworkProgress
	var entriesByID map[uuid.UUID]*api.HomeworkEntry
	if caller.IsStaff() {
		progressByID, err = h.loadProgress(ctx, ids)
	} else {
		entriesByID, err = h.loadLearnerEntries(ctx, caller.MembershipID, ids)
	}
	if err != nil {
		return nil, err
	}
	items := make([]api.Homework, len(rows))
	for index, row := range rows {
		items[index] = api.Homework{
			ID: row.ID, ClassID: row.ClassID, ClassName: row.ClassName,
			Title: row.Title, Instructions: row.Instructions, DueAt: row.DueAt, AllowPhoto: row.AllowPhoto,
			Progress: progressByID[row.ID], Entry: entriesByID[row.ID],
		}
	}
	return items, nil
}

func (h Handler) loadProgress(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]*api.HomeworkProgress, error) {
	rows, err := h.DB.ListHomeworkProgress(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list homework progress: %w", err)
	}
	progressByID := make(map[uuid.UUID]*api.HomeworkProgress, len(rows))
	for _, row := range rows {
		progressByID[row.ID] = &api.HomeworkProgress{
			LearnerCount: row.LearnerCount, SubmissionCount: row.SubmissionCount, UnmarkedCount: row.UnmarkedCount, LateCount: row.LateCount,
		}
	}
	return progressByID, nil
}

func (h Handler) loadLearnerEntries(ctx context.Context, learnerID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]*api.HomeworkEntry, error) {
	rows, err := h.DB.ListLearnerHomeworkEntries(ctx, query.ListLearnerHomeworkEntriesParams{LearnerID: learnerID, HomeworkIds: ids})
	if err != nil {
		return nil, fmt.Errorf("list learner's homework entries: %w", err)
	}
	entriesByID := make(map[uuid.UUID]*api.HomeworkEntry, len(rows))
	for _, row := range rows {
		entriesByID[row.HomeworkID] = new(newEntry(row))
	}
	return entriesByID, nil
}

func loadSubmission(ctx context.Context, queries *query.Queries, caller *access.Caller, id uuid.UUID) (api.Submission, error) {
	row, err := queries.GetVisibleSubmission(ctx, query.GetVisibleSubmissionParams{
		ID: id, ClassIDs: caller.ClassIDs, IsStaff: caller.IsStaff(), MembershipID: caller.MembershipID,
	})
	if err != nil {
		return api.Submission{}, fmt.Errorf("get visible submission: %w", err)
	}
	return api.Submission{
		ID: row.ID, Status: getStatus(row.ReturnedAt), Revision: row.Revision, Text: row.Text, PhotoKeys: row.PhotoKeys,
		SubmittedAt: row.SubmittedAt, Late: row.Late, Mark: row.Mark, Feedback: row.Feedback,
	}, nil
}

func newEntry(row query.HomeworkEntry) api.HomeworkEntry {
	entry := api.HomeworkEntry{
		LearnerID: row.LearnerID, DisplayName: row.DisplayName, SubmissionID: row.SubmissionID,
		SubmittedAt: row.SubmittedAt, Late: row.Late, Mark: row.Mark, HasFeedback: row.HasFeedback,
	}
	if row.SubmissionID != nil {
		entry.Status = new(getStatus(row.ReturnedAt))
	}
	return entry
}

func getStatus(returnedAt *time.Time) api.SubmissionStatus {
	if returnedAt == nil {
		return api.SubmissionStatusSubmitted
	}
	return api.SubmissionStatusReturned
}
