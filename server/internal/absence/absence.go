// Package absence summarises attendance and handles absence reports.
package absence

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/absence.yaml.
type Handler struct{ *backend.Services }
