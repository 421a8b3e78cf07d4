// Package live tells open apps what to refetch, across replicas, through LISTEN and NOTIFY.
package live

import "github.com/google/uuid"

// Channel is the PostgreSQL channel that carries each Change as JSON.
const Channel = "hudur_changes"

// Change says that records changed, and who may know. The masjid's admins always may.
type Change struct {
	MasjidID uuid.UUID `json:"masjidId"`
	// Tag is the OpenAPI tag of the operations to refetch.
	Tag      string   `json:"tag"`
	Audience Audience `json:"audience"`
	// ClassID, unless zero, narrows Audience to those with that class in their scope.
	ClassID uuid.UUID `json:"classId,omitzero"`
	// MembershipID, unless zero, is told whatever Audience says.
	MembershipID uuid.UUID `json:"membershipId,omitzero"`
}

// Audience is the roles that are told of a Change.
type Audience int

// Each audience includes the ones before it.
const (
	AudienceAdmins Audience = iota
	AudienceStaff
	AudienceMembers
)
