package notification

import (
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/jobs"
)

// EnqueueRemindersArgs is the job that finds the sessions whose reminder is due.
type EnqueueRemindersArgs struct{}

// Kind implements river.JobArgs.
func (EnqueueRemindersArgs) Kind() string { return "enqueue_class_reminders" }

// sendArgs is the job that sends one event's notification to one device.
type sendArgs struct {
	jobs.NotifyArgs
	DeviceID uuid.UUID `json:"deviceId"`
}

func (sendArgs) Kind() string { return "send_notification" }

// InsertOpts retries for about four hours, and lets mail run before a backlog of notifications.
func (sendArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: 10, Priority: river.PriorityDefault + 1}
}

type worker struct{ *backend.Services }

// RegisterJobs adds this package's workers and periodic jobs to registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	w := worker{services}
	river.AddWorker(registry.Workers, river.WorkFunc(w.enqueueReminders))
	river.AddWorker(registry.Workers, river.WorkFunc(w.enqueueSends))
	river.AddWorker(registry.Workers, river.WorkFunc(w.sendNotification))
	if services.Push != nil {
		registry.AddPeriodicJob(time.Minute, EnqueueRemindersArgs{})
	}
}
