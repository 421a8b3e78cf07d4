// Package file stores uploads and signs their URLs.
package file

import (
	"context"
	"fmt"
	"mime"
	"regexp"
	"time"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/media"
)

const (
	urlLifetime  = 15 * time.Minute
	downloadType = "application/octet-stream"
)

// inlineTypePattern matches the types that a browser displays without treating them as a page or script.
var inlineTypePattern = regexp.MustCompile(`^(image/jpeg|application/pdf|(audio|video)/[\w.-]+)$`)

// Handler implements the operations of api/features/file.yaml.
type Handler struct{ *backend.Services }

// GetFileURL signs a URL for a caller who may see a record that holds the file.
func (h Handler) GetFileURL(ctx context.Context, request api.GetFileURLRequestObject) (api.GetFileURLResponseObject, error) {
	caller := access.GetCaller(ctx)
	file, err := h.DB.GetVisibleFile(ctx, query.GetVisibleFileParams{
		Key: request.Key, ClassIDs: caller.ClassIDs, IsStaff: caller.IsStaff(), MembershipID: caller.MembershipID,
	})
	if err != nil {
		return nil, fmt.Errorf("get visible file: %w", err)
	}
	contentType, disposition := getServingHeaders(file.Mime)
	signedURL, err := h.Media.SignURL(ctx, request.Key.String(), media.URLOptions{
		Lifetime:           urlLifetime,
		ContentType:        contentType,
		ContentDisposition: mime.FormatMediaType(disposition, map[string]string{"filename": file.Name}),
	})
	if err != nil {
		return nil, err
	}
	return api.GetFileURL200JSONResponse{URL: signedURL}, nil
}

func getServingHeaders(detectedType string) (contentType, disposition string) {
	if inlineTypePattern.MatchString(detectedType) {
		return detectedType, "inline"
	}
	return downloadType, "attachment"
}
