// Package access authenticates a request and defines what its caller may see.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
)

// Caller is the authenticated author of a request. An operation whose OpenAPI security requirement
// has no membership receives only UserID, TokenHash and Now.
type Caller struct {
	UserID    uuid.UUID
	TokenHash []byte
	// Now is the time at which the request was authenticated.
	Now time.Time

	MembershipID uuid.UUID
	MasjidID     uuid.UUID
	Role         api.Role
	// ClassIDs is the caller's scope, from the membership_classes view. Queries filter by it.
	ClassIDs []uuid.UUID
	Location *time.Location
	// Today is the date of Now in the masjid's time zone.
	Today       time.Time
	IsSuspended bool
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller *Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the request's caller, or nil in an operation that needs no session token.
func GetCaller(ctx context.Context) *Caller {
	caller, _ := ctx.Value(callerKey{}).(*Caller)
	return caller
}

// IsStaff reports whether the caller is an admin or a teacher.
func (c *Caller) IsStaff() bool {
	return c.Role == api.RoleAdmin || c.Role == api.RoleTeacher
}

// CanSeeClass reports whether classID is in the caller's scope.
func (c *Caller) CanSeeClass(classID uuid.UUID) bool {
	return slices.Contains(c.ClassIDs, classID)
}

// CanTeachClass reports whether the caller is a teacher of classID or an admin of its masjid.
func (c *Caller) CanTeachClass(classID uuid.UUID) bool {
	return c.IsStaff() && c.CanSeeClass(classID)
}

// CanSeeMasjidContent reports whether the caller may see masjid-wide notices and events. A learner
// with no enrolment may not.
func (c *Caller) CanSeeMasjidContent() bool {
	return c.IsStaff() || len(c.ClassIDs) > 0
}

// FilterClassIDs applies an optional classId parameter to the caller's scope: 404 outside it.
func (c *Caller) FilterClassIDs(classID *uuid.UUID) ([]uuid.UUID, error) {
	if classID == nil {
		return c.ClassIDs, nil
	}
	if !c.CanSeeClass(*classID) {
		return nil, api.ErrNotFound
	}
	return []uuid.UUID{*classID}, nil
}

// GetLearnerID returns a learner's MembershipID, and nil for staff.
func (c *Caller) GetLearnerID() *uuid.UUID {
	if c.IsStaff() {
		return nil
	}
	return &c.MembershipID
}

// RequireClassStaff guards a teacher's action on a class or its material: 404 outside the caller's
// scope, and 403 for a learner of the class.
func (c *Caller) RequireClassStaff(classID uuid.UUID) error {
	if !c.CanSeeClass(classID) {
		return api.ErrNotFound
	}
	if !c.IsStaff() {
		return api.ErrForbidden
	}
	return nil
}

// RequireClassAdmin guards an admin's action on a class, or on the whole masjid if classID is nil.
func (c *Caller) RequireClassAdmin(classID *uuid.UUID) error {
	if classID != nil && !c.CanSeeClass(*classID) {
		return api.ErrNotFound
	}
	return c.RequireAdmin()
}

// RequireAdmin returns a 403 unless the caller is an admin. Check a record's visibility first.
func (c *Caller) RequireAdmin() error {
	if c.Role != api.RoleAdmin {
		return api.ErrForbidden
	}
	return nil
}

// RequireAdminScope guards a record that only admins can see: 404 for any other role.
func (c *Caller) RequireAdminScope() error {
	if c.Role != api.RoleAdmin {
		return api.ErrNotFound
	}
	return nil
}
