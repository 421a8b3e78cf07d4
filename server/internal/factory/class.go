package factory

import (
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/schedule"
)

// termDaysBack is how long before Today classes and enrolments start by default.
const termDaysBack = 90

// Schedule is the weekly time of a class.
type Schedule struct {
	Weekdays    []int
	StartTime   string
	DurationMin int
}

// DailySchedule meets every day from 10:00 to 11:00.
var DailySchedule = Schedule{Weekdays: []int{1, 2, 3, 4, 5, 6, 7}, StartTime: "10:00", DurationMin: 60}

// CreateClass inserts a class that has met on classSchedule for 90 days.
func (m *Masjid) CreateClass(name string, classSchedule Schedule, teacherIDs ...uuid.UUID) uuid.UUID {
	classID := uuid.New()
	m.Exec(`INSERT INTO classes (id, masjid_id, name, created_at) VALUES ($1, $2, $3, $4)`, classID, m.ID, name, m.Now)
	m.CreateSchedule(classID, m.GetDate(-termDaysBack), classSchedule)
	m.Exec(`INSERT INTO class_teachers (masjid_id, class_id, teacher_id) SELECT $1, $2, unnest($3::uuid[])`, m.ID, classID, teacherIDs)
	return classID
}

// CreateSchedule inserts the schedule that applies to classID from validFrom.
func (m *Masjid) CreateSchedule(classID uuid.UUID, validFrom time.Time, classSchedule Schedule) {
	m.Exec(`INSERT INTO class_schedules (class_id, valid_from, weekdays, start_time, duration_min) VALUES ($1, $2, $3, $4, $5)`,
		classID, validFrom, classSchedule.Weekdays, classSchedule.StartTime, classSchedule.DurationMin)
}

// CreateLearner inserts a learner with no login who has been enrolled in classID for 90 days.
func (m *Masjid) CreateLearner(classID uuid.UUID, displayName string) uuid.UUID {
	learnerID := m.CreateMembership(api.RoleLearner, displayName)
	m.CreateEnrolment(classID, learnerID, m.GetDate(-termDaysBack))
	return learnerID
}

// CreateEnrolment inserts an approved enrolment with no end.
func (m *Masjid) CreateEnrolment(classID, learnerID uuid.UUID, startsOn time.Time) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
		VALUES ($1, $2, $3, $4, 'approved', $5, $6)`, id, m.ID, classID, learnerID, m.Now, startsOn)
	return id
}

// EndEnrolments sets the last date of every enrolment of learnerID.
func (m *Masjid) EndEnrolments(learnerID uuid.UUID, endsOn time.Time) {
	m.Exec(`UPDATE enrolments SET ends_on = $1 WHERE learner_id = $2`, endsOn, learnerID)
}

// CreateCancellation cancels classID on dates, or every class if classID is nil.
func (m *Masjid) CreateCancellation(classID *uuid.UUID, dates schedule.DateRange, reason string) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO cancellations (id, masjid_id, class_id, from_date, to_date, reason) VALUES ($1, $2, $3, $4, $5, $6)`,
		id, m.ID, classID, dates.From, dates.To, reason)
	return id
}
