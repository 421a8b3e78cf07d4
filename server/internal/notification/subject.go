package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/schedule"
)

var categoriesByEvent = map[jobs.Event]api.NotificationCategory{
	eventClassReminder:         api.NotificationCategoryReminders,
	jobs.EventHomeworkSet:      api.NotificationCategoryHomework,
	jobs.EventHomeworkReturned: api.NotificationCategoryHomework,
	jobs.EventNoticePosted:     api.NotificationCategoryNotices,
	jobs.EventQuizReleased:     api.NotificationCategoryQuizzes,
}

// eventSubject is the current state of the record that an event is about.
type eventSubject struct {
	jobs.NotifyArgs
	query.GetNotificationSubjectRow
	location *time.Location
}

// loadSubject returns nil if there is nothing to send: no relay is configured, or the event no
// longer stands.
func (w worker) loadSubject(ctx context.Context, args jobs.NotifyArgs) (*eventSubject, error) {
	if w.Push == nil {
		return nil, nil
	}
	row, err := w.DB.GetNotificationSubject(ctx, query.GetNotificationSubjectParams{Event: string(args.Event), SubjectID: args.SubjectID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get notification subject: %w", err)
	}
	location, err := schedule.LoadLocation(row.Timezone)
	if err != nil {
		return nil, err
	}
	if args.Event == eventClassReminder {
		sessions, err := w.listImminentSessions(ctx, []uuid.UUID{*row.ClassID}, location)
		if err != nil {
			return nil, err
		}
		if len(sessions) == 0 || !sessions[0].StartsAt.Equal(*row.StartsAt) {
			return nil, nil
		}
	}
	return &eventSubject{args, row, location}, nil
}

// listRecipients returns those of deviceIDs that subject concerns and that have its category on.
func (w worker) listRecipients(ctx context.Context, subject *eventSubject, deviceIDs []uuid.UUID) ([]query.ListNotificationRecipientsRow, error) {
	recipients, err := w.DB.ListNotificationRecipients(ctx, query.ListNotificationRecipientsParams{
		DeviceIds: deviceIDs,
		Event:     string(subject.Event),
		SubjectID: subject.SubjectID,
		Category:  string(categoriesByEvent[subject.Event]),
		MasjidID:  subject.MasjidID,
		ClassID:   subject.ClassID,
		Today:     schedule.GetLocalDate(w.Now(), subject.location),
	})
	if err != nil {
		return nil, fmt.Errorf("list notification recipients: %w", err)
	}
	return recipients, nil
}
