// Package export writes a masjid's records as CSV.
package export

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/locale"
)

// Handler implements the operations of api/features/export.yaml.
type Handler struct{ *backend.Services }

// ExportRecords streams the rows to a temporary file and then sends that. A query that fails
// halfway is therefore a 500, and a slow client holds no database connection.
func (h Handler) ExportRecords(ctx context.Context, request api.ExportRecordsRequestObject) (api.ExportRecordsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	if from, to := request.Params.From, request.Params.To; from != nil && to != nil && to.Before(from.Time) {
		return nil, api.NewFieldError("to", "ends_before_start", "to is before from")
	}
	language := *cmp.Or(request.Params.Language, new(api.LanguageEn))
	sql, arguments := buildQuery(caller, request, locale.Translate(string(language), "common.formerLearner", nil))

	file, size, err := spoolToFile(func(output io.Writer) error {
		rows, err := h.DB.Pool.Query(ctx, sql, arguments...)
		if err != nil {
			return err
		}
		defer rows.Close()
		return writeCSV(output, rows)
	})
	if err != nil {
		return nil, fmt.Errorf("export %s: %w", request.Kind, err)
	}
	return api.ExportRecords200TextCsvResponse{Body: file, ContentLength: size}, nil
}

// spoolToFile returns what write wrote, as an unlinked file whose space is freed when it is closed.
func spoolToFile(write func(io.Writer) error) (_ *os.File, size int64, err error) {
	file, err := os.CreateTemp("", "hudur-export")
	if err != nil {
		return nil, 0, err
	}
	defer func() {
		if err != nil {
			file.Close()
		}
	}()
	if err := os.Remove(file.Name()); err != nil {
		return nil, 0, err
	}
	if err := write(file); err != nil {
		return nil, 0, err
	}
	if size, err = file.Seek(0, io.SeekCurrent); err != nil {
		return nil, 0, err
	}
	_, err = file.Seek(0, io.SeekStart)
	return file, size, err
}
