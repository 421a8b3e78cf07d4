// Package homework manages homework and its submissions.
package homework

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/homework.yaml.
type Handler struct{ *backend.Services }
