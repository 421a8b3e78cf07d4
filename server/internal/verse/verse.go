// Package verse serves the daily verse and imports its sources.
package verse

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/verse.yaml.
type Handler struct{ *backend.Services }
