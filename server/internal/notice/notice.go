// Package notice manages class and masjid-wide notices.
package notice

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/notice.yaml.
type Handler struct{ *backend.Services }
