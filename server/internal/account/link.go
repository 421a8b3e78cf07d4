package account

import (
	"context"
	"fmt"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database/query"
)

// GetAppLink describes a link without redeeming it.
func (h Handler) GetAppLink(ctx context.Context, request api.GetAppLinkRequestObject) (api.GetAppLinkResponseObject, error) {
	link, err := applink.ResolveCode(ctx, h.Services, request.Code)
	if err != nil {
		return nil, err
	}
	var response api.GetAppLink200JSONResponse
	switch link.Kind {
	case applink.KindInvite:
		response.Invite, err = h.previewInvite(ctx, link)
	case applink.KindJoin:
		response.Join, err = h.previewJoinLink(ctx, link)
	case applink.KindReset:
		response.Reset, err = h.previewReset(ctx, link)
	}
	return response, err
}

func (h Handler) previewInvite(ctx context.Context, link applink.Link) (*api.InvitePreview, error) {
	row, err := h.DB.GetOpenInvite(ctx, link.SubjectID)
	if err != nil {
		return nil, fmt.Errorf("get invite: %w", err)
	}
	return &api.InvitePreview{
		MasjidName:  link.MasjidName,
		Role:        api.Role(row.OpenInvite.Role),
		DisplayName: row.OpenInvite.DisplayName,
		Email:       row.OpenInvite.Email,
		HasLogin:    row.UserLanguage != nil,
	}, nil
}

func (h Handler) previewJoinLink(ctx context.Context, link applink.Link) (*api.JoinLinkPreview, error) {
	masjid, err := h.DB.GetJoinLinkMasjid(ctx, query.GetJoinLinkMasjidParams{JoinLinkID: link.SubjectID, Now: h.Now()})
	if err != nil {
		return nil, fmt.Errorf("get join link masjid: %w", err)
	}
	rows, err := h.DB.ListJoinLinkClasses(ctx, query.ListJoinLinkClassesParams{JoinLinkID: link.SubjectID, Today: masjid.Today})
	if err != nil {
		return nil, fmt.Errorf("list join link classes: %w", err)
	}
	classes := make([]api.JoinLinkClass, len(rows))
	for index, row := range rows {
		classes[index] = api.JoinLinkClass{ID: row.ID, Name: row.Name, Weekdays: row.Weekdays, StartTime: row.StartTime}
	}
	return &api.JoinLinkPreview{
		MasjidID: masjid.ID, MasjidName: link.MasjidName, Timezone: masjid.Timezone, Today: api.NewDate(masjid.Today), Classes: classes,
	}, nil
}

func (h Handler) previewReset(ctx context.Context, link applink.Link) (*api.PasswordResetPreview, error) {
	user, err := h.DB.GetUser(ctx, link.SubjectID)
	if err != nil {
		return nil, fmt.Errorf("get user: %w", err)
	}
	return &api.PasswordResetPreview{Email: user.Email}, nil
}
