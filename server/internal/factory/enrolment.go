package factory

import (
	"time"

	"github.com/google/uuid"
)

// CreatePendingEnrolment inserts the request of learnerID for an enrolment in classID.
func (m *Masjid) CreatePendingEnrolment(classID, learnerID uuid.UUID, requestedAt time.Time) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
		VALUES ($1, $2, $3, $4, 'pending', $5, $6)`, id, m.ID, classID, learnerID, requestedAt, m.Today)
	return id
}
