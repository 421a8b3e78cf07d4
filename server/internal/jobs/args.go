package jobs

import "github.com/google/uuid"

// Event is a cause of notifications.
type Event string

// Each comment names the table of the event's SubjectID.
const (
	EventHomeworkSet      Event = "homework_set"      // homework
	EventHomeworkReturned Event = "homework_returned" // submissions
	EventNoticePosted     Event = "notice_posted"     // notices
	EventQuizReleased     Event = "quiz_released"     // quizzes
)

// NotifyArgs is the job that notifies everyone whom an event concerns.
type NotifyArgs struct {
	Event     Event     `json:"event"`
	SubjectID uuid.UUID `json:"subjectId"`
}

// Kind implements river.JobArgs.
func (NotifyArgs) Kind() string { return "notify" }

// DeleteUnusedFilesArgs is the job that deletes the files past retain_until that nothing refers to.
type DeleteUnusedFilesArgs struct{}

// Kind implements river.JobArgs.
func (DeleteUnusedFilesArgs) Kind() string { return "delete_unused_files" }
