package member

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// The statuses of an enrolment.
const (
	statusPending  = "pending"
	statusApproved = "approved"
	statusDeclined = "declined"
)

var (
	errAlreadyDecided      = api.NewRuleError("enrolment_already_decided", "the enrolment has the opposite decision")
	errRequesterHasRecords = api.NewRuleError("requester_has_records", "the requester has records and cannot be merged into existingLearnerId")
	errOtherLoginAttached  = api.NewRuleError("other_login_attached", "existingLearnerId is attached to another login")
)

// ListPendingEnrolments returns the enrolments that await a decision, oldest first.
func (h Handler) ListPendingEnrolments(ctx context.Context, _ api.ListPendingEnrolmentsRequestObject) (api.ListPendingEnrolmentsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	rows, err := h.DB.ListPendingEnrolments(ctx, caller.MasjidID)
	if err != nil {
		return nil, fmt.Errorf("list pending enrolments: %w", err)
	}
	enrolments := make([]api.PendingEnrolment, len(rows))
	for index, row := range rows {
		enrolments[index] = api.PendingEnrolment{
			ID:               row.ID,
			LearnerID:        row.LearnerID,
			DisplayName:      row.DisplayName,
			GuardianContact:  row.GuardianContact,
			LoginEmail:       row.LoginEmail,
			ClassID:          row.ClassID,
			ClassName:        row.ClassName,
			RequestedAt:      row.RequestedAt,
			IsNewLearner:     row.IsNewLearner,
			HasDuplicateName: row.HasDuplicateName,
		}
	}
	return api.ListPendingEnrolments200JSONResponse{Items: enrolments}, nil
}

// ApproveEnrolment enrols the requester from today, or the existing learner who they turn out to be.
func (h Handler) ApproveEnrolment(ctx context.Context, request api.ApproveEnrolmentRequestObject) (api.ApproveEnrolmentResponseObject, error) {
	err := h.decideEnrolment(ctx, request.EnrolmentID, statusApproved, func(tx database.Tx, enrolment query.LockEnrolmentRow) error {
		learnerID := *cmp.Or(request.Body.ExistingLearnerID, &enrolment.LearnerID)
		if learnerID != enrolment.LearnerID {
			if err := mergeRequester(ctx, tx, enrolment.LearnerID, learnerID); err != nil {
				return err
			}
		}
		return startEnrolments(ctx, tx, enrolment.ClassID, []uuid.UUID{learnerID}, access.GetCaller(ctx).Today)
	})
	return api.ApproveEnrolment204Response{}, err
}

// DeclineEnrolment declines a request. The requester stays a member, so that they see the decision.
func (h Handler) DeclineEnrolment(ctx context.Context, request api.DeclineEnrolmentRequestObject) (api.DeclineEnrolmentResponseObject, error) {
	err := h.decideEnrolment(ctx, request.EnrolmentID, statusDeclined, func(tx database.Tx, _ query.LockEnrolmentRow) error {
		return tx.DeclineEnrolment(ctx, request.EnrolmentID)
	})
	return api.DeclineEnrolment204Response{}, err
}

// decideEnrolment runs applyDecision on a pending enrolment. An enrolment that already has
// newStatus is left as it is, so that a retry succeeds.
func (h Handler) decideEnrolment(ctx context.Context, enrolmentID uuid.UUID, newStatus string, applyDecision func(database.Tx, query.LockEnrolmentRow) error) error {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdminScope(); err != nil {
		return err
	}
	var enrolment query.LockEnrolmentRow
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) (err error) {
		if enrolment, err = tx.LockEnrolment(ctx, query.LockEnrolmentParams{ID: enrolmentID, MasjidID: caller.MasjidID}); err != nil {
			return fmt.Errorf("lock enrolment: %w", err)
		}
		switch enrolment.Status {
		case statusPending:
			return applyDecision(tx, enrolment)
		case newStatus:
			return nil
		default:
			return errAlreadyDecided
		}
	})
	if err != nil {
		return fmt.Errorf("decide enrolment: %w", err)
	}
	h.publishMemberChange(ctx, []uuid.UUID{enrolment.ClassID}, enrolment.LearnerID)
	return nil
}

// mergeRequester gives the login and requests of requesterID to learnerID, and deletes requesterID.
func mergeRequester(ctx context.Context, tx database.Tx, requesterID, learnerID uuid.UUID) error {
	requester, err := lockMember(ctx, tx, requesterID)
	if err != nil {
		return err
	}
	learners, err := lockLearners(ctx, tx, learnerID)
	if err != nil {
		return err
	}
	userID := cmp.Or(learners[0].UserID, requester.UserID)
	if requester.UserID != nil && *requester.UserID != *userID {
		return errOtherLoginAttached
	}
	err = tx.TransferLoginAndRequests(ctx, query.TransferLoginAndRequestsParams{
		RequesterID: requesterID, LearnerID: learnerID, UserID: userID, GuardianContact: requester.GuardianContact, Now: access.GetCaller(ctx).Now,
	})
	if err != nil {
		return fmt.Errorf("transfer login and requests: %w", err)
	}
	deletedCount, err := tx.DeleteLearnerWithoutRecords(ctx, requesterID)
	if err != nil {
		return fmt.Errorf("delete requester: %w", err)
	}
	if deletedCount == 0 {
		return errRequesterHasRecords
	}
	return nil
}
