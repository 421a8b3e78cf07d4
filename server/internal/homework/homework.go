// Package homework manages homework and its submissions.
package homework

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/live"
)

// Handler implements the operations of api/features/homework.yaml.
type Handler struct{ *backend.Services }

// CreateHomework sets homework and notifies the class. A retry replaces it, and notifies again only
// if it changes the class.
func (h Handler) CreateHomework(ctx context.Context, request api.CreateHomeworkRequestObject) (api.CreateHomeworkResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := caller.RequireClassStaff(request.ClassID); err != nil {
		return nil, err
	}
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		hasNewAudience, err := tx.UpsertHomework(ctx, query.UpsertHomeworkParams{
			ID: body.ID, MasjidID: caller.MasjidID, ClassID: request.ClassID, CreatedBy: caller.MembershipID, ClassIDs: caller.ClassIDs, Now: caller.Now,
			Title: strings.TrimSpace(body.Title), Instructions: body.Instructions, DueAt: body.DueAt, AllowPhoto: body.AllowPhoto,
		})
		if err != nil {
			return fmt.Errorf("upsert homework: %w", err)
		}
		if !hasNewAudience {
			return nil
		}
		return h.Jobs.Enqueue(ctx, tx, jobs.NotifyArgs{Event: jobs.EventHomeworkSet, SubjectID: body.ID})
	})
	if err != nil {
		return nil, err
	}
	h.publishHomeworkChange(ctx, caller, request.ClassID)
	homework, err := h.loadHomework(ctx, caller, body.ID)
	return api.CreateHomework201JSONResponse(homework), err
}

// UpdateHomework edits homework.
func (h Handler) UpdateHomework(ctx context.Context, request api.UpdateHomeworkRequestObject) (api.UpdateHomeworkResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	classID, err := h.requireHomeworkStaff(ctx, caller, request.HomeworkID)
	if err != nil {
		return nil, err
	}
	err = h.DB.UpdateHomework(ctx, query.UpdateHomeworkParams{
		ID: request.HomeworkID, Title: strings.TrimSpace(body.Title), Instructions: body.Instructions, DueAt: body.DueAt, AllowPhoto: body.AllowPhoto,
	})
	if err != nil {
		return nil, fmt.Errorf("update homework: %w", err)
	}
	h.publishHomeworkChange(ctx, caller, classID)
	return api.UpdateHomework204Response{}, nil
}

// DeleteHomework deletes homework and its submissions. The periodic job then deletes their photos.
func (h Handler) DeleteHomework(ctx context.Context, request api.DeleteHomeworkRequestObject) (api.DeleteHomeworkResponseObject, error) {
	caller := access.GetCaller(ctx)
	classID, err := h.requireHomeworkStaff(ctx, caller, request.HomeworkID)
	if err != nil {
		return nil, err
	}
	if err := h.DB.DeleteHomework(ctx, request.HomeworkID); err != nil {
		return nil, fmt.Errorf("delete homework: %w", err)
	}
	h.publishHomeworkChange(ctx, caller, classID)
	return api.DeleteHomework204Response{}, nil
}

// requireHomeworkStaff returns the homework's class, and an error unless the caller teaches it.
func (h Handler) requireHomeworkStaff(ctx context.Context, caller *access.Caller, homeworkID uuid.UUID) (uuid.UUID, error) {
	classID, err := h.DB.GetHomeworkClassID(ctx, homeworkID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("get homework class: %w", err)
	}
	return classID, caller.RequireClassStaff(classID)
}

func (h Handler) publishHomeworkChange(ctx context.Context, caller *access.Caller, classID uuid.UUID) {
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "homework", Audience: live.AudienceMembers, ClassID: classID})
}
