// Package export writes a masjid's records as CSV.
package export

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/export.yaml.
type Handler struct{ *backend.Services }
