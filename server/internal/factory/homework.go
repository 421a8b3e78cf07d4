package factory

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// Homework is a class's homework. DueAt defaults to a day after the masjid's Now.
type Homework struct {
	ClassID, TeacherID  uuid.UUID
	Title, Instructions string
	DueAt               time.Time
	IsTextOnly          bool
}

// CreateHomework inserts homework.
func (m *Masjid) CreateHomework(homework Homework) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO homework (id, masjid_id, class_id, title, instructions, due_at, allow_photo, created_by, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, least($9, $6::timestamptz - interval '7 days'))`,
		id, m.ID, homework.ClassID, cmp.Or(homework.Title, "Surah al-Mulk"), homework.Instructions,
		cmp.Or(homework.DueAt, m.Now.Add(24*time.Hour)), !homework.IsTextOnly, homework.TeacherID, m.Now)
	return id
}

// Submission is a learner's work. It is returned if ReturnedAt is set.
type Submission struct {
	HomeworkID, LearnerID   uuid.UUID
	Text, Feedback          string
	PhotoKeys               []uuid.UUID
	SubmittedAt, ReturnedAt *time.Time
	Mark                    *int
}

// CreateSubmission inserts a submission at revision 1.
func (m *Masjid) CreateSubmission(submission Submission) uuid.UUID {
	id := uuid.New()
	m.Exec(`
		WITH submission AS (
			INSERT INTO submissions (id, masjid_id, homework_id, learner_id, text, submitted_at, revision, mark, feedback, returned_at)
			VALUES ($1, $2, $3, $4, $5, $6, 1, $7, $8, $9)
		)
		INSERT INTO submission_photos (masjid_id, submission_id, file_key, position)
		SELECT $2, $1, * FROM unnest($10::uuid[]) WITH ORDINALITY`,
		id, m.ID, submission.HomeworkID, submission.LearnerID, submission.Text, submission.SubmittedAt,
		submission.Mark, submission.Feedback, submission.ReturnedAt, submission.PhotoKeys)
	return id
}
