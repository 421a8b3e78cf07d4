package file

import (
	"context"
	"fmt"
	"io"
	"mime/multipart"
	"os"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

const (
	maxUploadsPerHour = 200
	// unattachedLifetime is how long an uploader has to attach a file to a record.
	unattachedLifetime = 24 * time.Hour
)

// uploadRules is what one operation accepts.
type uploadRules struct {
	limit         sizeLimit
	requiresPhoto bool
}

// UploadPhoto stores a photo for a member of at least one class.
func (h Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanSeeMasjidContent() {
		return nil, api.ErrForbidden
	}
	stored, err := h.acceptUpload(ctx, caller, request.Body, uploadRules{limit: photoLimit, requiresPhoto: true})
	return api.UploadPhoto201JSONResponse(stored), err
}

// UploadFile stores a staff member's file.
func (h Handler) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.IsStaff() {
		return nil, api.ErrForbidden
	}
	stored, err := h.acceptUpload(ctx, caller, request.Body, uploadRules{limit: fileLimit})
	return api.UploadFile201JSONResponse(stored), err
}

// acceptUpload buffers the body on disk, so that a waiting or slow upload holds almost no memory.
func (h Handler) acceptUpload(ctx context.Context, caller *access.Caller, body *multipart.Reader, rules uploadRules) (api.StoredFile, error) {
	rateLimit := access.RateLimit{Key: "upload:" + caller.MembershipID.String(), MaxCount: maxUploadsPerHour, Window: time.Hour}
	if err := access.ConsumeRateLimits(ctx, h.DB.Queries, caller.Now, rateLimit); err != nil {
		return api.StoredFile{}, err
	}
	content, err := os.CreateTemp("", "hudur-upload-")
	if err != nil {
		return api.StoredFile{}, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(content.Name())
	defer content.Close()

	file, err := receiveFile(body, rules.limit, content)
	if err != nil {
		return api.StoredFile{}, err
	}
	if rules.requiresPhoto || isRasterImage(file) {
		if file, err = normalizePhoto(ctx, file, content); err != nil {
			return api.StoredFile{}, err
		}
	}
	file.Key = uuid.New()
	return file, h.storeFile(ctx, caller, file, content)
}

// storeFile inserts the row first, so that the clean-up job knows of every object.
func (h Handler) storeFile(ctx context.Context, caller *access.Caller, file api.StoredFile, content io.ReaderAt) error {
	err := h.DB.InsertFile(ctx, query.InsertFileParams{
		Key: file.Key, MasjidID: caller.MasjidID, UploadedBy: caller.MembershipID,
		Name: file.Name, Mime: file.Mime, SizeBytes: file.SizeBytes, RetainUntil: caller.Now.Add(unattachedLifetime),
	})
	if err != nil {
		return fmt.Errorf("insert file: %w", err)
	}
	contentType, _ := getServingHeaders(file.Mime)
	return h.Media.Put(ctx, file.Key.String(), contentType, io.NewSectionReader(content, 0, int64(file.SizeBytes)))
}
