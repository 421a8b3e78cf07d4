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
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) error {
		class, err := lockClass(ctx, tx, classID)
		if err != nil {
			return err
		}
		return applyChange(tx, class)
	})
	if err == nil {
		h.publishToClass(ctx, classID)
	}
	return err
}

func lockClass(ctx context.Context, tx database.Tx, classID uuid.UUID) (lockedClass, error) {
	archivedOn, err := tx.LockMasjidClass(ctx, query.LockMasjidClassParams{ID: classID, MasjidID: access.GetCaller(ctx).MasjidID})
	if err != nil {
		return lockedClass{}, fmt.Errorf("lock class: %w", err)
	}
	return lockedClass{archivedOn}, nil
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
