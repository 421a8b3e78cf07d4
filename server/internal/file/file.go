// Package file stores uploads and signs their URLs.
package file

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/file.yaml.
type Handler struct{ *backend.Services }
