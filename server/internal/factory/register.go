package factory

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/schedule"
)

// Register is a taken register. Statuses[i] is the mark of LearnerIDs[i].
type Register struct {
	ClassID    uuid.UUID
	Date       time.Time
	TakenBy    uuid.UUID
	TakenAt    time.Time
	LearnerIDs []uuid.UUID
	Statuses   []api.MarkStatus
}

// CreateRegister inserts a session with its marks. Present is a default mark, and the other
// statuses are explicit. TakenAt defaults to the start of Date.
func (m *Masjid) CreateRegister(register Register) {
	takenAt := cmp.Or(register.TakenAt, schedule.GetInstant(register.Date, 0, m.Location))
	m.Exec(`
		WITH session AS (
			INSERT INTO class_sessions (masjid_id, class_id, date, register_taken_at, taken_by) VALUES ($1, $2, $3, $4, $5)
		), inserted AS (
			INSERT INTO marks (masjid_id, class_id, date, learner_id, status, client_updated_at, device_id)
			SELECT $1, $2, $3, learner_id, status, CASE WHEN status <> 'present' THEN $4 END, 'factory'
			FROM unnest($6::uuid[], $7::text[]) AS mark(learner_id, status)
			RETURNING learner_id, status
		)
		INSERT INTO mark_events (masjid_id, class_id, date, learner_id, device_id, client_updated_at, marked_at, marked_by, status)
		SELECT $1, $2, $3, learner_id, 'factory', $4, $4, $5, status FROM inserted WHERE status <> 'present'`,
		m.ID, register.ClassID, register.Date, takenAt, register.TakenBy, register.LearnerIDs, register.Statuses)
}

// AbsenceReport is a learner's report. A nil ClassID covers every class.
type AbsenceReport struct {
	LearnerID uuid.UUID
	ClassID   *uuid.UUID
	Dates     schedule.DateRange
	Status    api.ReportStatus
	Reason    string
}

// CreateAbsenceReport inserts an explanation if the dates start before Today, and otherwise a notice.
func (m *Masjid) CreateAbsenceReport(report AbsenceReport) uuid.UUID {
	id, kind := uuid.New(), "notice"
	if report.Dates.From.Before(m.Today) {
		kind = "explanation"
	}
	m.Exec(`INSERT INTO absence_reports (id, masjid_id, learner_id, class_id, from_date, to_date, kind, reason, status, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		id, m.ID, report.LearnerID, report.ClassID, report.Dates.From, report.Dates.To,
		kind, cmp.Or(report.Reason, "Dentist appointment"), report.Status, m.Now)
	return id
}
