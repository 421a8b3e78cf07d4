package homework

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/live"
)

// lockedSubmission is a submission that no other request can change until the transaction ends.
type lockedSubmission struct {
	api.Submission
	allowsPhoto bool
}

// changeSubmission runs applyChange on the learner's submission, which is empty and at revision 0 if
// there was none. A submit and a return of the same submission therefore run one after the other.
func (h Handler) changeSubmission(ctx context.Context, homeworkID, learnerID uuid.UUID, applyChange func(database.Tx, lockedSubmission) error) (api.Submission, error) {
	caller := access.GetCaller(ctx)
	var classID, submissionID uuid.UUID
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		if err := erasure.RequireNotErased(ctx, tx, caller.MasjidID, learnerID); err != nil {
			return err
		}
		homework, err := tx.LockVisibleHomework(ctx, query.LockVisibleHomeworkParams{ID: homeworkID, ClassIDs: caller.ClassIDs})
		if err != nil {
			return fmt.Errorf("lock homework: %w", err)
		}
		classID = homework.ClassID
		submissionID, err = tx.LockSubmission(ctx, query.LockSubmissionParams{MasjidID: caller.MasjidID, HomeworkID: homeworkID, LearnerID: learnerID})
		if err != nil {
			return fmt.Errorf("lock submission: %w", err)
		}
		current, err := loadSubmission(ctx, tx.Queries, caller, submissionID)
		if err != nil {
			return err
		}
		return applyChange(tx, lockedSubmission{Submission: current, allowsPhoto: homework.AllowPhoto})
	})
	if err != nil {
		return api.Submission{}, err
	}
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "homework", Audience: live.AudienceStaff, ClassID: classID, MembershipID: learnerID})
	return loadSubmission(ctx, h.DB.Queries, caller, submissionID)
}
