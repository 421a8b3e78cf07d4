package resource

import (
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// CreateResourceVersion adds the next version. The resource's lock numbers concurrent requests in turn.
func (h Handler) CreateResourceVersion(ctx context.Context, request api.CreateResourceVersionRequestObject) (api.CreateResourceVersionResponseObject, error) {
	err := h.changeResource(ctx, request.ResourceID, func(tx database.Tx, kind api.ResourceKind) error {
		return appendVersion(ctx, tx, request.ResourceID, kind, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	history, err := h.loadHistory(ctx, request.ResourceID)
	return api.CreateResourceVersion201JSONResponse(history), err
}

func appendVersion(ctx context.Context, tx database.Tx, resourceID uuid.UUID, kind api.ResourceKind, version api.NewResourceVersion) error {
	if err := validateSource(ctx, tx, kind, version); err != nil {
		return err
	}
	err := tx.AppendResourceVersion(ctx, query.AppendResourceVersionParams{
		ID: version.ID, ResourceID: resourceID, FileKey: version.FileKey, URL: version.URL, Now: access.GetCaller(ctx).Now,
	})
	if err != nil {
		return fmt.Errorf("append resource version: %w", err)
	}
	return nil
}

func validateSource(ctx context.Context, tx database.Tx, kind api.ResourceKind, version api.NewResourceVersion) error {
	switch {
	case kind == api.ResourceKindLink && version.URL != nil && version.FileKey == nil:
		return validateURL(*version.URL)
	case kind == api.ResourceKindFile && version.FileKey != nil && version.URL == nil:
		return lockOwnFile(ctx, tx, *version.FileKey)
	default:
		return api.NewRuleError("invalid_input", "a file needs fileKey and no url, and a link needs url and no fileKey")
	}
}

// validateURL adds to the schema's check of the scheme. User information could disguise the host.
func validateURL(text string) error {
	if parsed, err := url.Parse(text); err != nil || parsed.Hostname() == "" || parsed.User != nil {
		return api.NewFieldError("url", "invalid_web_address", "url must have a host and no user information")
	}
	return nil
}

func lockOwnFile(ctx context.Context, tx database.Tx, fileKey uuid.UUID) error {
	ownKeys, err := tx.LockOwnFiles(ctx, query.LockOwnFilesParams{FileKeys: []uuid.UUID{fileKey}, UploadedBy: access.GetCaller(ctx).MembershipID})
	if err != nil {
		return fmt.Errorf("lock own file: %w", err)
	}
	if len(ownKeys) == 0 {
		return api.ErrNotFound
	}
	return nil
}
