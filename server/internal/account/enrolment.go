package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// ListJoinEnrolments returns the enrolments that the caller asked for.
func (h Handler) ListJoinEnrolments(ctx context.Context, _ api.ListJoinEnrolmentsRequestObject) (api.ListJoinEnrolmentsResponseObject, error) {
	rows, err := h.DB.ListJoinEnrolments(ctx, access.GetCaller(ctx).MembershipID)
	if err != nil {
		return nil, fmt.Errorf("list join enrolments: %w", err)
	}
	items := make([]api.JoinEnrolment, len(rows))
	for index, row := range rows {
		items[index] = api.JoinEnrolment{ID: row.ID, ClassName: row.ClassName, Status: api.JoinEnrolmentStatus(row.Status)}
	}
	return api.ListJoinEnrolments200JSONResponse{Items: items}, nil
}

// DismissJoinEnrolment stops showing the answer to one of the caller's requests.
func (h Handler) DismissJoinEnrolment(ctx context.Context, request api.DismissJoinEnrolmentRequestObject) (api.DismissJoinEnrolmentResponseObject, error) {
	_, err := h.DB.DismissJoinEnrolment(ctx, query.DismissJoinEnrolmentParams{ID: request.EnrolmentID, LearnerID: access.GetCaller(ctx).MembershipID})
	if err != nil {
		return nil, fmt.Errorf("dismiss join enrolment: %w", err)
	}
	return api.DismissJoinEnrolment204Response{}, nil
}

func (h Handler) planEnrolment(ctx context.Context, link applink.Link, draft *api.JoinEnrolmentDraft) (joinPlan, error) {
	if draft == nil {
		return joinPlan{}, api.NewFieldError("enrolment", "required", "enrolment is required with the code of a join link")
	}
	displayName := strings.TrimSpace(draft.DisplayName)
	preview, err := h.previewJoinLink(ctx, link)
	if err != nil {
		return joinPlan{}, err
	}
	if !slices.ContainsFunc(preview.Classes, func(class api.JoinLinkClass) bool { return class.ID == draft.ClassID }) {
		return joinPlan{}, api.ErrNotFound
	}
	attachMembership := func(tx database.Tx, userID uuid.UUID) (uuid.UUID, error) {
		learner := query.InsertJoinLearnerParams{
			ID: draft.LearnerID, MasjidID: preview.MasjidID, UserID: userID,
			DisplayName: displayName, GuardianContact: strings.TrimSpace(draft.GuardianContact), Now: h.Now(),
		}
		learnerID, err := findOrInsertLearner(ctx, tx, learner)
		if err != nil {
			return uuid.Nil, fmt.Errorf("find or insert learner: %w", err)
		}
		return learnerID, storePendingEnrolment(ctx, tx, learner, query.InsertJoinEnrolmentParams{
			ID: draft.ID, MasjidID: preview.MasjidID, ClassID: draft.ClassID, LearnerID: learnerID, Now: learner.Now, Today: preview.Today.Time,
		})
	}
	return joinPlan{masjidID: preview.MasjidID, displayName: displayName, isPending: true, attachMembership: attachMembership}, nil
}

// findOrInsertLearner returns pgx.ErrNoRows if learner.ID is a membership that is not the user's learner.
func findOrInsertLearner(ctx context.Context, tx database.Tx, learner query.InsertJoinLearnerParams) (uuid.UUID, error) {
	learnerID, err := tx.FindJoinLearner(ctx, query.FindJoinLearnerParams{
		ID: learner.ID, UserID: learner.UserID, MasjidID: learner.MasjidID, DisplayName: learner.DisplayName,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return tx.InsertJoinLearner(ctx, learner)
	}
	return learnerID, err
}

// storePendingEnrolment inserts enrolment, or stores the edits of a retry while it is pending.
func storePendingEnrolment(ctx context.Context, tx database.Tx, learner query.InsertJoinLearnerParams, enrolment query.InsertJoinEnrolmentParams) error {
	conflictingIDs, err := tx.ListJoinEnrolmentConflicts(ctx, query.ListJoinEnrolmentConflictsParams{
		ID: enrolment.ID, LearnerID: enrolment.LearnerID, ClassID: enrolment.ClassID, Today: enrolment.Today,
	})
	switch {
	case err != nil:
		return fmt.Errorf("list conflicting enrolments: %w", err)
	case slices.ContainsFunc(conflictingIDs, func(id uuid.UUID) bool { return id != enrolment.ID }):
		return api.NewFieldError("enrolment.classId", "join_duplicate", "the learner has a pending or current enrolment in this class")
	case slices.Contains(conflictingIDs, enrolment.ID):
		return tx.UpdatePendingJoinEnrolment(ctx, query.UpdatePendingJoinEnrolmentParams{
			ID: enrolment.ID, LearnerID: enrolment.LearnerID, ClassID: enrolment.ClassID,
			DisplayName: learner.DisplayName, GuardianContact: learner.GuardianContact,
		})
	}
	if _, err := tx.InsertJoinEnrolment(ctx, enrolment); err != nil {
		return fmt.Errorf("insert enrolment: %w", err)
	}
	return tx.UpdateRequesterContact(ctx, query.UpdateRequesterContactParams{ID: enrolment.LearnerID, GuardianContact: learner.GuardianContact})
}
