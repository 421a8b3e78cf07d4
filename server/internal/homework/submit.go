package homework

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// SubmitHomework creates or replaces the calling learner's submission.
func (h Handler) SubmitHomework(ctx context.Context, request api.SubmitHomeworkRequestObject) (api.SubmitHomeworkResponseObject, error) {
	caller := access.GetCaller(ctx)
	content := api.SubmissionContent{Text: strings.TrimSpace(request.Body.Text), PhotoKeys: request.Body.PhotoKeys}
	submission, err := h.changeSubmission(ctx, request.HomeworkID, caller.MembershipID, func(tx database.Tx, current lockedSubmission) error {
		switch {
		case caller.IsStaff():
			return api.ErrForbidden
		case content.Text == "" && len(content.PhotoKeys) == 0:
			return api.NewFieldError("text", "required", "text and photoKeys are both empty")
		case content.Text == current.Text && slices.Equal(content.PhotoKeys, current.PhotoKeys):
			return nil // A retry keeps the time of the first attempt, so it cannot make the work late.
		case current.Status == api.SubmissionStatusReturned:
			return api.NewRuleError("submission_returned", "a returned submission cannot be changed")
		case len(content.PhotoKeys) > 0 && !current.allowsPhoto:
			return api.NewFieldError("photoKeys", "photos_not_allowed", "the homework has allowPhoto false")
		default:
			return replaceContent(ctx, tx, current.Submission, content)
		}
	})
	return api.SubmitHomework200JSONResponse(submission), err
}

func replaceContent(ctx context.Context, tx database.Tx, submission api.Submission, content api.SubmissionContent) error {
	caller := access.GetCaller(ctx)
	ownKeys, err := tx.LockOwnFiles(ctx, query.LockOwnFilesParams{FileKeys: content.PhotoKeys, UploadedBy: caller.MembershipID})
	if err != nil {
		return fmt.Errorf("lock own files: %w", err)
	}
	if len(ownKeys) != len(content.PhotoKeys) {
		return api.ErrNotFound
	}
	if err := tx.ReplaceSubmissionContent(ctx, query.ReplaceSubmissionContentParams{ID: submission.ID, Text: content.Text, Now: caller.Now}); err != nil {
		return fmt.Errorf("replace submission content: %w", err)
	}
	err = tx.InsertSubmissionPhotos(ctx, query.InsertSubmissionPhotosParams{MasjidID: caller.MasjidID, SubmissionID: submission.ID, FileKeys: content.PhotoKeys})
	if err != nil {
		return fmt.Errorf("insert submission photos: %w", err)
	}
	return nil
}
