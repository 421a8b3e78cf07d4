package resource

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ListResources returns a class's resources, each at its current version.
func (h Handler) ListResources(ctx context.Context, request api.ListResourcesRequestObject) (api.ListResourcesResponseObject, error) {
	if !access.GetCaller(ctx).CanSeeClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	rows, err := h.DB.ListCurrentResourceVersions(ctx, request.ClassID)
	if err != nil {
		return nil, fmt.Errorf("list current resource versions: %w", err)
	}
	resources := make([]api.Resource, len(rows))
	for index, row := range rows {
		resources[index] = newResource(row)
	}
	return api.ListResources200JSONResponse{Items: resources}, nil
}

// GetResource returns a resource with its earlier versions.
func (h Handler) GetResource(ctx context.Context, request api.GetResourceRequestObject) (api.GetResourceResponseObject, error) {
	history, err := h.loadHistory(ctx, request.ResourceID)
	return api.GetResource200JSONResponse(history), err
}

func (h Handler) loadHistory(ctx context.Context, id uuid.UUID) (api.ResourceHistory, error) {
	rows, err := h.DB.ListVisibleResourceVersions(ctx, query.ListVisibleResourceVersionsParams{ResourceID: id, ClassIDs: access.GetCaller(ctx).ClassIDs})
	if err != nil {
		return api.ResourceHistory{}, fmt.Errorf("list resource versions: %w", err)
	}
	if len(rows) == 0 {
		return api.ResourceHistory{}, api.ErrNotFound
	}
	earlierVersions := make([]api.ResourceVersion, len(rows)-1)
	for index, row := range rows[1:] {
		earlierVersions[index] = newVersion(row)
	}
	return api.ResourceHistory{Resource: newResource(rows[0]), EarlierVersions: earlierVersions}, nil
}

func newResource(row query.ResourceVersionDetail) api.Resource {
	return api.Resource{ID: row.ResourceID, ClassID: row.ClassID, Topic: row.Topic, Title: row.Title, Kind: api.ResourceKind(row.Kind), Current: newVersion(row)}
}

func newVersion(row query.ResourceVersionDetail) api.ResourceVersion {
	version := api.ResourceVersion{Version: row.Version, UploadedAt: row.UploadedAt, URL: row.URL}
	if row.FileKey != nil {
		version.File = &api.StoredFile{Key: *row.FileKey, Name: *row.FileName, Mime: *row.Mime, SizeBytes: *row.SizeBytes}
	}
	return version
}
