// Package calendar lists what is on, and manages events and cancellations.
package calendar

import "hudur.app/server/internal/backend"

// Handler implements the operations of api/features/calendar.yaml.
type Handler struct{ *backend.Services }
