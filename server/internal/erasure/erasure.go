// Package erasure ends memberships, for the office and for a user who deletes their account.
package erasure

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
)

// Target is the membership to end. Today is the date of Now in its masjid.
type Target struct {
	MasjidID, MembershipID uuid.UUID
	Now, Today             time.Time
}

// RequireOtherAdmin refuses if membershipID is the masjid's only admin with a login. It locks the
// admins until tx ends, so that two cannot remove each other at once.
func RequireOtherAdmin(ctx context.Context, tx database.Tx, masjidID, membershipID uuid.UUID) error {
	adminIDs, err := tx.LockActiveAdmins(ctx, masjidID)
	if err != nil {
		return fmt.Errorf("lock active admins: %w", err)
	}
	if slices.Equal(adminIDs, []uuid.UUID{membershipID}) {
		return api.NewRuleError("last_admin", fmt.Sprintf("membership %s is the masjid's only admin", membershipID))
	}
	return nil
}

// RequireNotErased fails with a 404 if membershipID is erased. It locks the membership until tx ends,
// so that a concurrent erasure also deletes the personal data that tx stores.
func RequireNotErased(ctx context.Context, tx database.Tx, masjidID, membershipID uuid.UUID) error {
	if _, err := tx.LockUnerasedMembership(ctx, query.LockUnerasedMembershipParams{ID: membershipID, MasjidID: masjidID}); err != nil {
		return fmt.Errorf("lock unerased membership: %w", err)
	}
	return nil
}

// RemoveMembership ends the target's access, enrolments, teaching and invites, and keeps its records.
func RemoveMembership(ctx context.Context, tx database.Tx, target Target) error {
	if err := RequireOtherAdmin(ctx, tx, target.MasjidID, target.MembershipID); err != nil {
		return err
	}
	err := tx.RemoveMembership(ctx, query.RemoveMembershipParams{MembershipID: target.MembershipID, Now: target.Now, Today: target.Today})
	if err != nil {
		return fmt.Errorf("remove membership: %w", err)
	}
	return nil
}

// EraseMembership removes the target and deletes its personal data. Its marks stay, with no name.
func EraseMembership(ctx context.Context, tx database.Tx, queue *jobs.Queue, target Target) error {
	if err := RemoveMembership(ctx, tx, target); err != nil {
		return err
	}
	if err := tx.EraseMembership(ctx, query.EraseMembershipParams{MembershipID: target.MembershipID, Now: target.Now}); err != nil {
		return fmt.Errorf("erase membership: %w", err)
	}
	return queue.Enqueue(ctx, tx, jobs.DeleteUnusedFilesArgs{})
}
