package member

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

var (
	errClassArchived = api.NewRuleError("enrolment_class_archived", "an archived class accepts no enrolment")
	errEndsEarlier   = api.NewFieldError("effectiveOn", "enrolment_ends_earlier", "every enrolment in fromClassId already ends before effectiveOn")
)

// ChangeEnrolments ends the learners' enrolments in one class, starts them in another, or both.
// Repeating a change has no further effect.
func (h Handler) ChangeEnrolments(ctx context.Context, request api.ChangeEnrolmentsRequestObject) (api.ChangeEnrolmentsResponseObject, error) {
	caller, change := access.GetCaller(ctx), request.Body
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	classIDs := collectIDs(change.FromClassID, change.ToClassID)
	if len(classIDs) == 0 {
		return nil, api.NewFieldError("toClassId", "required", "fromClassId or toClassId is required")
	}
	if slices.ContainsFunc(classIDs, func(classID uuid.UUID) bool { return !caller.CanSeeClass(classID) }) {
		return nil, api.ErrNotFound
	}
	var learners []query.LockEnrollableLearnersRow
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) (err error) {
		if learners, err = lockLearners(ctx, tx, change.LearnerIds...); err != nil {
			return err
		}
		return applyEnrolmentChange(ctx, tx, change)
	})
	if err != nil {
		return nil, fmt.Errorf("change enrolments: %w", err)
	}
	var learnerIDsWithLogin []uuid.UUID
	for _, learner := range learners {
		if learner.UserID != nil {
			learnerIDsWithLogin = append(learnerIDsWithLogin, learner.ID)
		}
	}
	h.publishMemberChange(ctx, classIDs, learnerIDsWithLogin...)
	return api.ChangeEnrolments204Response{}, nil
}

func applyEnrolmentChange(ctx context.Context, tx database.Tx, change *api.EnrolmentChange) error {
	if change.FromClassID != nil {
		if err := endEnrolments(ctx, tx, *change.FromClassID, change.LearnerIds, change.EffectiveOn.Time); err != nil {
			return err
		}
	}
	if change.ToClassID == nil {
		return nil
	}
	return startEnrolments(ctx, tx, *change.ToClassID, change.LearnerIds, change.EffectiveOn.Time)
}

// lockLearners fails with a 404 unless each id is a learner of the caller's masjid who is not removed.
func lockLearners(ctx context.Context, tx database.Tx, learnerIDs ...uuid.UUID) ([]query.LockEnrollableLearnersRow, error) {
	learners, err := tx.LockEnrollableLearners(ctx, query.LockEnrollableLearnersParams{MasjidID: access.GetCaller(ctx).MasjidID, LearnerIDs: learnerIDs})
	if err != nil {
		return nil, fmt.Errorf("lock learners: %w", err)
	}
	if len(learners) != len(learnerIDs) {
		return nil, api.ErrNotFound
	}
	return learners, nil
}

// endEnrolments never extends an enrolment, so it refuses a request that only postpones planned ends.
func endEnrolments(ctx context.Context, tx database.Tx, classID uuid.UUID, learnerIDs []uuid.UUID, effectiveOn time.Time) error {
	haveEarlierEnd, err := tx.HaveEarlierEnd(ctx, query.HaveEarlierEndParams{
		ClassID: classID, LearnerIDs: learnerIDs, EffectiveOn: effectiveOn, Today: access.GetCaller(ctx).Today,
	})
	if err != nil {
		return fmt.Errorf("check planned ends: %w", err)
	}
	if haveEarlierEnd {
		return errEndsEarlier
	}
	return tx.EndEnrolments(ctx, query.EndEnrolmentsParams{ClassID: classID, LearnerIDs: learnerIDs, EffectiveOn: effectiveOn})
}

// startEnrolments enrols learnerIDs, which the caller has scoped, and approves their requests for classID.
func startEnrolments(ctx context.Context, tx database.Tx, classID uuid.UUID, learnerIDs []uuid.UUID, startsOn time.Time) error {
	caller := access.GetCaller(ctx)
	archivedOn, err := tx.LockEnrolmentClass(ctx, query.LockEnrolmentClassParams{ID: classID, MasjidID: caller.MasjidID})
	if err != nil {
		return fmt.Errorf("lock class: %w", err)
	}
	if archivedOn != nil {
		return errClassArchived
	}
	return tx.StartEnrolments(ctx, query.StartEnrolmentsParams{ClassID: classID, LearnerIDs: learnerIDs, StartsOn: startsOn, Now: caller.Now})
}

// collectIDs returns the ids that are not nil.
func collectIDs(optionalIDs ...*uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range optionalIDs {
		if id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}
