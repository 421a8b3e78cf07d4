package member

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ListMembers returns a page of members by name. Its cursor is the id of the page's last member.
func (h Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	filter := query.ListMembersParams{
		MasjidID: caller.MasjidID, MemberGroup: string(request.Params.Group), Today: caller.Today, RowLimit: api.PageSize + 1,
	}
	if request.Params.Search != nil {
		filter.Search = *request.Params.Search
	}
	if request.Params.Cursor != nil {
		afterID, err := uuid.Parse(*request.Params.Cursor)
		if err != nil {
			return nil, api.NewFieldError("cursor", "invalid", "cursor is not the nextCursor of an earlier page")
		}
		filter.AfterID = &afterID
	}
	rows, err := h.DB.ListMembers(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}

	page := api.ListMembers200JSONResponse{Items: []api.MemberSummary{}}
	if len(rows) > api.PageSize {
		rows, page.NextCursor = rows[:api.PageSize], new(rows[api.PageSize-1].ID.String())
	}
	for _, row := range rows {
		page.Items = append(page.Items, api.MemberSummary{
			ID:                  row.ID,
			DisplayName:         row.DisplayName,
			Role:                api.Role(row.Role),
			Status:              api.MemberStatus(row.Status),
			ClassNames:          row.ClassNames,
			HasPendingEnrolment: row.HasPendingEnrolment, IsDeclined: row.IsDeclined,
		})
	}
	return page, nil
}

// ListStaff returns the members who can be assigned to a class.
func (h Handler) ListStaff(ctx context.Context, _ api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	if err := access.GetCaller(ctx).RequireAdmin(); err != nil {
		return nil, err
	}
	staff, err := h.loadStaff(ctx, nil)
	if err != nil {
		return nil, err
	}
	return api.ListStaff200JSONResponse{Items: staff}, nil
}

// ListClassMembers returns a class's teachers and its current and future learners.
func (h Handler) ListClassMembers(ctx context.Context, request api.ListClassMembersRequestObject) (api.ListClassMembersResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	teachers, err := h.loadStaff(ctx, &request.ClassID)
	if err != nil {
		return nil, err
	}
	rows, err := h.DB.ListEnrolledLearners(ctx, query.ListEnrolledLearnersParams{ClassID: request.ClassID, Today: caller.Today})
	if err != nil {
		return nil, fmt.Errorf("list enrolled learners: %w", err)
	}
	learners := make([]api.EnrolledLearner, len(rows))
	for index, row := range rows {
		learners[index] = api.EnrolledLearner{
			ID:              row.ID,
			DisplayName:     row.DisplayName,
			GuardianContact: row.GuardianContact,
			StartsOn:        api.NewDate(row.StartsOn),
			EndsOn:          api.NewOptionalDate(row.EndsOn),
		}
	}
	return api.ListClassMembers200JSONResponse{Teachers: teachers, Learners: learners}, nil
}

// loadStaff returns the teachers of classID, or for nil all the staff of the caller's masjid.
func (h Handler) loadStaff(ctx context.Context, classID *uuid.UUID) ([]api.StaffMember, error) {
	rows, err := h.DB.ListStaffMembers(ctx, query.ListStaffMembersParams{MasjidID: access.GetCaller(ctx).MasjidID, ClassID: classID})
	if err != nil {
		return nil, fmt.Errorf("list staff members: %w", err)
	}
	staff := make([]api.StaffMember, len(rows))
	for index, row := range rows {
		staff[index] = api.StaffMember{ID: row.ID, DisplayName: row.DisplayName, Role: api.Role(row.Role), Status: api.MemberStatus(row.Status)}
	}
	return staff, nil
}
