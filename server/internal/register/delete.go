package register

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

// DeleteRegister deletes a register that was taken for the wrong date, with its marks and history.
func (h Handler) DeleteRegister(ctx context.Context, request api.DeleteRegisterRequestObject) (api.DeleteRegisterResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	if err := h.DB.DeleteClassSession(ctx, query.DeleteClassSessionParams{ClassID: request.ClassID, Date: request.Date.Time}); err != nil {
		return nil, fmt.Errorf("delete class session: %w", err)
	}
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "register", Audience: live.AudienceMembers, ClassID: request.ClassID})
	return api.DeleteRegister204Response{}, nil
}
