// Package member manages a masjid's members, their enrolments and place requests.
package member

import (
	"context"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/live"
)

// Handler implements the operations of api/features/member.yaml.
type Handler struct{ *backend.Services }

// requireRecordAccess returns a 404 unless the caller is an admin. No other role sees a member's
// record or a place request, so neither is a 403.
func requireRecordAccess(caller *access.Caller) error {
	if caller.Role != api.RoleAdmin {
		return api.ErrNotFound
	}
	return nil
}

// publishMemberChange tells the admins, the changed members, and the classes whose pages show them.
func (h Handler) publishMemberChange(ctx context.Context, classIDs []uuid.UUID, memberIDs ...uuid.UUID) {
	masjidID := access.GetCaller(ctx).MasjidID
	h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "member"})
	for _, classID := range classIDs {
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "class", Audience: live.AudienceMembers, ClassID: classID})
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "register", Audience: live.AudienceStaff, ClassID: classID})
	}
	for _, memberID := range memberIDs {
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "account", MembershipID: memberID})
		h.PublishChange(ctx, live.Change{MasjidID: masjidID, Tag: "class", MembershipID: memberID})
	}
}
