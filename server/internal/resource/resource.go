// Package resource manages a class's files and links, with their versions.
package resource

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
	"hudur.app/server/internal/live"
)

// maxResourceCount bounds a class's list, which is ordered by topic and not paged.
const maxResourceCount = 500

// Handler implements the operations of api/features/resource.yaml.
type Handler struct{ *backend.Services }

// CreateResource adds a file or link at version 1, which takes the resource's id. A retry replaces both.
func (h Handler) CreateResource(ctx context.Context, request api.CreateResourceRequestObject) (api.CreateResourceResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := caller.RequireClassStaff(request.ClassID); err != nil {
		return nil, err
	}
	firstVersion := api.NewResourceVersion{ID: body.ID, FileKey: body.FileKey, URL: body.URL}
	kind := api.ResourceKindFile
	if body.URL != nil {
		kind = api.ResourceKindLink
	}
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		rowCount, err := tx.UpsertResource(ctx, query.UpsertResourceParams{
			ID: body.ID, MasjidID: caller.MasjidID, ClassID: request.ClassID,
			Topic: strings.TrimSpace(body.Topic), Title: strings.TrimSpace(body.Title), Kind: string(kind),
		})
		if err != nil {
			return fmt.Errorf("upsert resource: %w", err)
		}
		if rowCount == 0 {
			return api.ErrNotFound
		}
		if err := validateResourceCount(ctx, tx, request.ClassID); err != nil {
			return err
		}
		return appendVersion(ctx, tx, body.ID, kind, firstVersion)
	})
	if err != nil {
		return nil, err
	}
	h.publishResourceChange(ctx, request.ClassID)
	history, err := h.loadHistory(ctx, body.ID)
	return api.CreateResource201JSONResponse(history), err
}

// UpdateResource renames a resource or moves it to another topic.
func (h Handler) UpdateResource(ctx context.Context, request api.UpdateResourceRequestObject) (api.UpdateResourceResponseObject, error) {
	err := h.changeResource(ctx, request.ResourceID, func(tx database.Tx, _ api.ResourceKind) error {
		return tx.UpdateResource(ctx, query.UpdateResourceParams{
			ID: request.ResourceID, Title: strings.TrimSpace(request.Body.Title), Topic: strings.TrimSpace(request.Body.Topic),
		})
	})
	return api.UpdateResource204Response{}, err
}

// DeleteResource deletes a resource and its versions. The periodic job then deletes their files.
func (h Handler) DeleteResource(ctx context.Context, request api.DeleteResourceRequestObject) (api.DeleteResourceResponseObject, error) {
	err := h.changeResource(ctx, request.ResourceID, func(tx database.Tx, _ api.ResourceKind) error {
		return tx.DeleteResource(ctx, request.ResourceID)
	})
	return api.DeleteResource204Response{}, err
}

// changeResource runs applyChange while it holds the resource's lock, if the caller teaches its class.
func (h Handler) changeResource(ctx context.Context, id uuid.UUID, applyChange func(database.Tx, api.ResourceKind) error) error {
	var resource query.LockResourceRow
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) (err error) {
		if resource, err = tx.LockResource(ctx, id); err != nil {
			return err
		}
		if err := access.GetCaller(ctx).RequireClassStaff(resource.ClassID); err != nil {
			return err
		}
		return applyChange(tx, api.ResourceKind(resource.Kind))
	})
	if err != nil {
		return fmt.Errorf("change resource %s: %w", id, err)
	}
	h.publishResourceChange(ctx, resource.ClassID)
	return nil
}

func validateResourceCount(ctx context.Context, tx database.Tx, classID uuid.UUID) error {
	resourceCount, err := tx.CountClassResources(ctx, classID)
	if err != nil {
		return fmt.Errorf("count class resources: %w", err)
	}
	if resourceCount > maxResourceCount {
		return api.NewLimitError("classId", "too_many_resources", maxResourceCount, fmt.Sprintf("the class already has %d resources", maxResourceCount))
	}
	return nil
}

func (h Handler) publishResourceChange(ctx context.Context, classID uuid.UUID) {
	h.PublishChange(ctx, live.Change{MasjidID: access.GetCaller(ctx).MasjidID, Tag: "resource", Audience: live.AudienceMembers, ClassID: classID})
}
