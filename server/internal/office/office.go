// Package office manages a masjid's settings and classes.
package office

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/office.yaml.
type Handler struct{ *backend.Services }
