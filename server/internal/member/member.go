// Package member manages a masjid's members and their enrolments, pending ones included.
package member

import (
	"context"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/live"
)

// Handler implements the operations of api/features/member.yaml.
type Handler struct{ *backend.Services }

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
