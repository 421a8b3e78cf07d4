// Package member manages a masjid's members, their enrolments and place requests.
package member

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/member.yaml.
type Handler struct{ *backend.Services }
