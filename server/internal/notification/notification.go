// Package notification registers devices and sends their push notifications.
package notification

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/notification.yaml.
type Handler struct{ *backend.Services }
