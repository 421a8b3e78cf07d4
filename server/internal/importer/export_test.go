package importer

import (
	"context"

	"hudur.app/server/internal/api"
)

// PreviewFile returns the rows of data in an empty masjid. It spares the fuzz target HTTP and the database.
func PreviewFile(ctx context.Context, data []byte) ([]api.ImportRow, error) {
	sheets, err := readFile(ctx, data)
	if err != nil {
		return nil, err
	}
	p, err := buildPlan(api.ImportDraft{Sheets: sheets, DuplicatePolicy: api.ImportDuplicatePolicyMerge}, storedRecords{})
	if err != nil {
		return nil, err
	}
	return p.rows, nil
}
