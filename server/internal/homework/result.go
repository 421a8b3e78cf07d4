package homework

import (
	"context"
	"fmt"
	"strings"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
)

// ReturnSubmission stores a mark and feedback. Only the first return notifies the learner.
func (h Handler) ReturnSubmission(ctx context.Context, request api.ReturnSubmissionRequestObject) (api.ReturnSubmissionResponseObject, error) {
	caller, result := access.GetCaller(ctx), request.Body
	if err := h.requireMarkableLearner(ctx, caller, request); err != nil {
		return nil, err
	}
	feedback := strings.TrimSpace(result.Feedback)
	if result.Mark == nil && feedback == "" {
		return nil, api.NewFieldError("mark", "result_empty", "mark and feedback are both empty")
	}
	submission, err := h.changeSubmission(ctx, request.HomeworkID, request.LearnerID, func(tx database.Tx, current lockedSubmission) error {
		if current.Revision != result.Revision {
			return api.NewRuleError("submission_changed", fmt.Sprintf("revision is %d, but the submission is at revision %d", result.Revision, current.Revision))
		}
		err := tx.SetSubmissionResult(ctx, query.SetSubmissionResultParams{ID: current.ID, Mark: result.Mark, Feedback: feedback, Now: caller.Now})
		if err != nil {
			return fmt.Errorf("set submission result: %w", err)
		}
		if current.Status == api.SubmissionStatusReturned {
			return nil
		}
		return h.Jobs.Enqueue(ctx, tx, jobs.NotifyArgs{Event: jobs.EventHomeworkReturned, SubjectID: current.ID})
	})
	return api.ReturnSubmission200JSONResponse(submission), err
}

func (h Handler) requireMarkableLearner(ctx context.Context, caller *access.Caller, request api.ReturnSubmissionRequestObject) error {
	if _, err := h.requireHomeworkStaff(ctx, caller, request.HomeworkID); err != nil {
		return err
	}
	isListed, err := h.DB.IsHomeworkLearner(ctx, query.IsHomeworkLearnerParams{HomeworkID: request.HomeworkID, LearnerID: request.LearnerID})
	if err != nil {
		return fmt.Errorf("find homework learner: %w", err)
	}
	if !isListed {
		return api.ErrNotFound
	}
	return nil
}
