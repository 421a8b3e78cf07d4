// Package office serves an admin's overview and the masjid's settings.
package office

import (
	"context"
	"fmt"
	"strings"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/schedule"
)

// Handler implements the operations of api/features/office.yaml.
type Handler struct{ *backend.Services }

// GetOfficeSummary counts the masjid's records and the work that awaits an admin.
func (h Handler) GetOfficeSummary(ctx context.Context, _ api.GetOfficeSummaryRequestObject) (api.GetOfficeSummaryResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	row, err := h.DB.GetOfficeSummary(ctx, query.GetOfficeSummaryParams{MasjidID: caller.MasjidID, ClassIDs: caller.ClassIDs, Today: caller.Today})
	if err != nil {
		return nil, fmt.Errorf("get office summary: %w", err)
	}
	summary := api.GetOfficeSummary200JSONResponse{
		ClassCount:              row.ClassCount,
		StaffCount:              row.StaffCount,
		LearnerCount:            row.LearnerCount,
		HasRegisters:            row.HasRegisters,
		PendingEnrolmentCount:   len(row.PendingRequestTimes),
		PendingReportCount:      row.PendingReportCount,
		PendingReportCountToday: row.PendingReportCountToday,
	}
	if len(row.PendingRequestTimes) > 0 {
		summary.OldestRequestedAt = &row.PendingRequestTimes[0]
	}
	return summary, nil
}

// UpdateMasjid sets the name and time zone of the caller's masjid.
func (h Handler) UpdateMasjid(ctx context.Context, request api.UpdateMasjidRequestObject) (api.UpdateMasjidResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	if err := schedule.ValidateTimezone(ctx, h.DB.Queries, request.Body.Timezone); err != nil {
		return nil, err
	}
	err := h.DB.UpdateMasjidSettings(ctx, query.UpdateMasjidSettingsParams{
		ID: caller.MasjidID, Name: strings.TrimSpace(request.Body.Name), Timezone: request.Body.Timezone,
	})
	if err != nil {
		return nil, fmt.Errorf("update masjid settings: %w", err)
	}
	for _, tag := range []string{"account", "class"} {
		h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: tag, Audience: live.AudienceMembers})
	}
	return api.UpdateMasjid204Response{}, nil
}
