package seed

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

const (
	otherClassSize = 25
	// firstRegisterDaysBack leaves the latest dates free for a benchmark's own registers.
	firstRegisterDaysBack = 4
	registerCountPerClass = 40
	// answeredCount is how many homework items and quizzes the whole class has answered.
	answeredCount = 10
)

// CreateBenchmarkSchool inserts a school all of whose records grow with rowCount. Its
// class has rowCount learners and as many records of each kind, beside rowCount/4 other classes.
func CreateBenchmarkSchool(services *backend.Services, rowCount int) *factory.School {
	school := factory.CreateSchool(services.DB, services.Now(), rowCount)
	for index := range rowCount / 4 {
		addClass(school, fmt.Sprint("Tajwid ", index+1))
	}
	addRegisters(school)
	for index := range rowCount {
		addOfficeRecords(school, index)
		addHomework(school, index)
		addQuiz(school, index)
	}
	fileKey := school.CreateFile(services.Media, school.Teacher.ID, "chart.pdf", nil)
	school.CreateResource(factory.Resource{ClassID: school.ClassID, Title: "Chart", FileKeys: slices.Repeat([]uuid.UUID{fileKey}, rowCount)})
	return school
}

func addClass(school *factory.School, name string) {
	school.Exec(`
		WITH learners AS (
			INSERT INTO memberships (id, masjid_id, role, status, display_name, created_at)
			SELECT gen_random_uuid(), $1, 'learner', 'active', 'Learner ' || md5(random()::text), $3 FROM generate_series(1, $5::int)
			RETURNING id
		)
		INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
		SELECT gen_random_uuid(), $1, $2, id, 'approved', $3, $4 FROM learners`,
		school.ID, school.CreateClass(name, factory.DailySchedule), school.Now, school.GetDate(-90), otherClassSize)
}

// addRegisters gives every class its registers. Each mark of the latest ones has a history.
func addRegisters(school *factory.School) {
	school.Exec(`
		WITH sessions AS (
			INSERT INTO class_sessions (masjid_id, class_id, date, register_taken_at, taken_by)
			SELECT $1, c.id, $3::date - day, $3::date - day, $2 FROM classes c, generate_series(0, $4::int - 1) AS day WHERE c.masjid_id = $1
			RETURNING class_id, date
		), inserted AS (
			INSERT INTO marks (masjid_id, class_id, date, learner_id, status, device_id)
			SELECT $1, s.class_id, s.date, e.learner_id, CASE WHEN random() < 0.08 THEN 'absent' ELSE 'present' END, 'seed'
			FROM sessions s JOIN enrolments e USING (class_id)
			RETURNING class_id, date, learner_id, status
		)
		INSERT INTO mark_events (masjid_id, class_id, date, learner_id, device_id, client_updated_at, marked_at, marked_by, status)
		SELECT $1, class_id, date, learner_id, 'seed', date, date, $2, status FROM inserted WHERE date = $3`,
		school.ID, school.Teacher.ID, school.GetDate(-firstRegisterDaysBack), registerCountPerClass)
}

func addOfficeRecords(school *factory.School, index int) {
	title, date := fmt.Sprint("Record ", index), school.GetDate(8+index)
	dates := schedule.DateRange{From: date, To: date}
	school.CreateNotice(factory.Notice{ClassID: &school.ClassID, AuthorID: school.Admin.ID, Title: title})
	school.CreateResource(factory.Resource{ClassID: school.ClassID, Title: title, URL: "https://example.org"})
	school.CreateCalendarEvent(api.CalendarEventInput{Title: title, StartsAt: date, EndsAt: date})
	school.CreateCancellation(nil, dates, title)
	school.CreateInvite(api.RoleTeacher, title)
	school.CreateJoinLink()
	school.CreatePendingEnrolment(school.ClassID, school.CreateMembership(api.RoleLearner, title), school.Now)
	for _, status := range []api.ReportStatus{api.ReportStatusPending, api.ReportStatusApproved} {
		school.CreateAbsenceReport(factory.AbsenceReport{LearnerID: school.LearnerIDs[index], Dates: dates, Status: status})
	}
}

func addHomework(school *factory.School, index int) {
	id := school.CreateHomework(factory.Homework{
		ClassID: school.ClassID, TeacherID: school.Teacher.ID, Title: fmt.Sprint("Homework ", index), DueAt: school.Now.AddDate(0, 0, -2-index),
	})
	if index < answeredCount {
		school.Exec(`INSERT INTO submissions (id, masjid_id, homework_id, learner_id, text, submitted_at, revision)
			SELECT gen_random_uuid(), $1, $2, unnest($3::uuid[]), 'Answer', $4, 1`, school.ID, id, school.LearnerIDs, school.Now)
	}
}

func addQuiz(school *factory.School, index int) {
	choices := slices.Repeat([]api.QuizQuestion{factory.NewChoiceQuestion("Which?", 1, []string{"A", "B"}, 0)}, 9)
	closesAt := school.Now.AddDate(0, 0, -1-index)
	quiz := school.CreateQuiz(factory.Quiz{
		ClassID: school.ClassID, Title: fmt.Sprint("Quiz ", index), OpensAt: new(closesAt.Add(-time.Hour)), ClosesAt: &closesAt,
		Questions: append(choices, factory.NewFreeTextQuestion("Why?", 3)),
	})
	if index < answeredCount {
		school.Exec(`
			WITH inserted AS (
				INSERT INTO attempts (id, masjid_id, quiz_id, learner_id, submitted_at)
				SELECT gen_random_uuid(), $1, $2, unnest($3::uuid[]), $4
				RETURNING id
			)
			INSERT INTO answers (masjid_id, attempt_id, question_id, selected_options, text)
			SELECT $1, t.id, q.id, q.correct_options, CASE WHEN q.type = 'free' THEN 'Because' ELSE '' END
			FROM inserted t, questions q WHERE q.quiz_id = $2`, school.ID, quiz.ID, school.LearnerIDs, closesAt)
	}
}
