// Package importer imports learners from pasted rows, CSV and workbooks.
package importer

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/importer.yaml.
type Handler struct{ *backend.Services }
