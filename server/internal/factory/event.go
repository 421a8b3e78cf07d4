package factory

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
)

// CreateCalendarEvent inserts a masjid event.
func (m *Masjid) CreateCalendarEvent(event api.CalendarEventInput) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO events (id, masjid_id, title, details, starts_at, ends_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		id, m.ID, event.Title, event.Details, event.StartsAt, event.EndsAt)
	return id
}
