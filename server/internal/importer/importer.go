// Package importer imports learners from pasted rows, CSV and workbooks. The server keeps no draft:
// it reads a source into sheets, and the app sends those back with the admin's decisions, from
// which the preview and the confirmation build the same plan.
package importer

import (
	"context"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/live"
)

// Handler implements the operations of api/features/importer.yaml.
type Handler struct{ *backend.Services }

// ReadImportFile reads an uploaded CSV file or workbook.
func (h Handler) ReadImportFile(ctx context.Context, request api.ReadImportFileRequestObject) (api.ReadImportFileResponseObject, error) {
	if err := access.GetCaller(ctx).RequireAdmin(); err != nil {
		return nil, err
	}
	data, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	sheets, err := readFile(ctx, data)
	return api.ReadImportFile200JSONResponse{ImportSheetsJSONResponse: api.ImportSheetsJSONResponse{Sheets: sheets}}, err
}

// ReadImportText reads pasted rows.
func (h Handler) ReadImportText(ctx context.Context, request api.ReadImportTextRequestObject) (api.ReadImportTextResponseObject, error) {
	if err := access.GetCaller(ctx).RequireAdmin(); err != nil {
		return nil, err
	}
	sheets, err := readDelimitedText(request.Body.Text)
	return api.ReadImportText200JSONResponse{ImportSheetsJSONResponse: api.ImportSheetsJSONResponse{Sheets: sheets}}, err
}

// PreviewImport returns the plan of a draft.
func (h Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	plan, err := loadPlan(ctx, h.DB.Queries, caller, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PreviewImport200JSONResponse{Classes: plan.classes.groups, Rows: plan.rows, Summary: plan.buildSummary()}, nil
}

// ConfirmImport stores the plan of a draft.
func (h Handler) ConfirmImport(ctx context.Context, request api.ConfirmImportRequestObject) (api.ConfirmImportResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	var summary api.ImportSummary
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) (err error) {
		summary, err = storeDraft(ctx, tx.Queries, caller, *request.Body)
		return err
	})
	if err != nil {
		return nil, err
	}
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "member", Audience: live.AudienceAdmins})
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "register", Audience: live.AudienceStaff})
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "class", Audience: live.AudienceStaff})
	return api.ConfirmImport200JSONResponse(summary), nil
}
