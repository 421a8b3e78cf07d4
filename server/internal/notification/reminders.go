package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/schedule"
)

// eventClassReminder has a row of class_reminders as its subject.
const eventClassReminder jobs.Event = "class_reminder"

const reminderLeadMinutes = 60

// enqueueReminders runs a fixed number of queries for each time zone, however many masjids it has.
// Each run covers the whole next hour, so a missed run only delays a reminder.
func (w worker) enqueueReminders(ctx context.Context, _ *river.Job[EnqueueRemindersArgs]) error {
	zones, err := w.DB.ListReminderCandidates(ctx, query.ListReminderCandidatesParams{Now: w.Now(), LeadMinutes: reminderLeadMinutes})
	if err != nil {
		return fmt.Errorf("list reminder candidates: %w", err)
	}
	sessions := []api.Session{}
	for _, zone := range zones {
		location, err := schedule.LoadLocation(zone.Timezone)
		if err != nil {
			return err
		}
		zoneSessions, err := w.listImminentSessions(ctx, zone.ClassIDs, location)
		if err != nil {
			return err
		}
		sessions = append(sessions, zoneSessions...)
	}
	return w.claimReminders(ctx, sessions)
}

// listImminentSessions returns the sessions that start within the lead time and are not cancelled.
// It omits tomorrow's, which would start before quiet hours end.
func (w worker) listImminentSessions(ctx context.Context, classIDs []uuid.UUID, location *time.Location) ([]api.Session, error) {
	now := w.Now()
	today := schedule.GetLocalDate(now, location)
	sessions, err := schedule.ListSessions(ctx, w.DB.Queries, schedule.SessionFilter{
		ClassIDs: classIDs, Dates: schedule.DateRange{From: today, To: today}, Location: location,
	})
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(sessions, func(session api.Session) bool {
		timeToStart := session.StartsAt.Sub(now)
		return session.CancellationReason != nil || timeToStart <= 0 || timeToStart > reminderLeadMinutes*time.Minute
	}), nil
}

// claimReminders inserts a notify job for each of sessions that has none yet.
func (w worker) claimReminders(ctx context.Context, sessions []api.Session) error {
	sessionsJSON, err := json.Marshal(sessions)
	if err != nil {
		return fmt.Errorf("encode sessions: %w", err)
	}
	return w.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		reminderIDs, err := tx.ClaimClassReminders(ctx, sessionsJSON)
		if err != nil {
			return fmt.Errorf("claim class reminders: %w", err)
		}
		if len(reminderIDs) == 0 {
			return nil
		}
		reminders := make([]river.InsertManyParams, len(reminderIDs))
		for index, reminderID := range reminderIDs {
			reminders[index].Args = jobs.NotifyArgs{Event: eventClassReminder, SubjectID: reminderID}
		}
		_, err = w.Jobs.InsertManyTx(ctx, tx.Tx, reminders)
		return err
	})
}
