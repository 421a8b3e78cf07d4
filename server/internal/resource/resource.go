// Package resource manages a class's files and links, with their versions.
package resource

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/resource.yaml.
type Handler struct{ *backend.Services }
