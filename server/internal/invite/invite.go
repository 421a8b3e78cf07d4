// Package invite manages a masjid's invites and join links.
package invite

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/invite.yaml.
type Handler struct{ *backend.Services }
