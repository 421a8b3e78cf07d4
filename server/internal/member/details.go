package member

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// GetMember returns a member with their login and enrolments.
func (h Handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdminScope(); err != nil {
		return nil, err
	}
	member, err := h.DB.GetMemberDetails(ctx, query.GetMemberDetailsParams{ID: request.MemberID, MasjidID: caller.MasjidID})
	if err != nil {
		return nil, fmt.Errorf("get member details: %w", err)
	}
	rows, err := h.DB.ListMemberEnrolments(ctx, request.MemberID)
	if err != nil {
		return nil, fmt.Errorf("list member enrolments: %w", err)
	}
	enrolments := make([]api.MemberEnrolment, len(rows))
	for index, row := range rows {
		enrolments[index] = api.MemberEnrolment{
			ID:        row.ID,
			ClassID:   row.ClassID,
			ClassName: row.ClassName,
			IsPending: row.Status == statusPending,
			StartsOn:  api.NewDate(row.StartsOn),
			EndsOn:    api.NewOptionalDate(row.EndsOn),
		}
	}
	return api.GetMember200JSONResponse{
		ID:              request.MemberID,
		DisplayName:     member.DisplayName,
		Role:            api.Role(member.Role),
		Status:          api.MemberStatus(member.Status),
		GuardianContact: member.GuardianContact,
		LoginEmail:      member.LoginEmail,
		HasOpenInvite:   member.HasOpenInvite,
		Enrolments:      enrolments,
		TaughtClassIds:  member.ClassIDs,
	}, nil
}

// CreateLearner creates a learner with no login, and enrols them from today if a class is given.
// A retry replaces their details and class.
func (h Handler) CreateLearner(ctx context.Context, request api.CreateLearnerRequestObject) (api.CreateLearnerResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	var previousClassIDs []uuid.UUID
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		previousClassIDs, err = tx.UpsertLearner(ctx, query.UpsertLearnerParams{
			ID: body.ID, MasjidID: caller.MasjidID, Now: caller.Now,
			DisplayName: strings.TrimSpace(body.DisplayName), GuardianContact: strings.TrimSpace(body.GuardianContact),
		})
		if err != nil {
			return err
		}
		learnerIDs := []uuid.UUID{body.ID}
		for _, classID := range previousClassIDs {
			if err := tx.EndEnrolments(ctx, query.EndEnrolmentsParams{ClassID: classID, LearnerIDs: learnerIDs, EffectiveOn: caller.Today}); err != nil {
				return err
			}
		}
		if body.ClassID == nil {
			return nil
		}
		return startEnrolments(ctx, tx, *body.ClassID, learnerIDs, caller.Today)
	})
	if err != nil {
		return nil, fmt.Errorf("create learner: %w", err)
	}
	h.publishMemberChange(ctx, append(previousClassIDs, collectIDs(body.ClassID)...))
	return api.CreateLearner204Response{}, nil
}

// UpdateMember sets a member's name and guardian contact.
func (h Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	err := h.changeMember(ctx, request.MemberID, allRoles, func(tx database.Tx) error {
		return tx.UpdateMemberDetails(ctx, query.UpdateMemberDetailsParams{
			ID: request.MemberID, DisplayName: strings.TrimSpace(request.Body.DisplayName), GuardianContact: strings.TrimSpace(request.Body.GuardianContact),
		})
	})
	return api.UpdateMember204Response{}, err
}
