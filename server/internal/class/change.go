package class

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

type lockedClass struct{ archivedOn *time.Time }

// changeClass runs an admin's applyChange in a transaction that locks classID, and publishes the change.
func (h Handler) changeClass(ctx context.Context, classID uuid.UUID, applyChange func(database.Tx, lockedClass) error) error {
	caller := access.GetCaller(ctx)
	if err := caller.RequireClassAdmin(&classID); err != nil {
		return err
	}
	err := h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		archivedOn, err := tx.LockMasjidClass(ctx, query.LockMasjidClassParams{ID: classID, MasjidID: caller.MasjidID})
		if err != nil {
			return fmt.Errorf("lock class: %w", err)
		}
		return applyChange(tx, lockedClass{archivedOn})
	})
	if err == nil {
		h.publishToClass(ctx, classID)
	}
	return err
}

func (h Handler) publishToClass(ctx context.Context, classID uuid.UUID) {
	h.PublishChange(ctx, live.Change{MasjidID: access.GetCaller(ctx).MasjidID, Tag: "class", Audience: live.AudienceMembers, ClassID: classID})
}

// publishToTeachers reaches teachers whose scope has just gained or lost a class.
func (h Handler) publishToTeachers(ctx context.Context, teacherIDs []uuid.UUID) {
	for _, teacherID := range teacherIDs {
		h.PublishChange(ctx, live.Change{MasjidID: access.GetCaller(ctx).MasjidID, Tag: "class", MembershipID: teacherID})
	}
}
