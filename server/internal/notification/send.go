package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/locale"
	"hudur.app/server/internal/push"
	"hudur.app/server/internal/schedule"
)

const (
	quietStartHour = 21
	quietEndHour   = 7
)

// enqueueSends inserts one job for each recipient. It completes job in the same transaction, so that
// a crash cannot insert them twice.
func (w worker) enqueueSends(ctx context.Context, job *river.Job[jobs.NotifyArgs]) error {
	subject, err := w.loadSubject(ctx, job.Args)
	if err != nil || subject == nil {
		return err
	}
	deviceIDs, err := w.DB.ListMasjidDeviceIDs(ctx, subject.MasjidID)
	if err != nil {
		return fmt.Errorf("list masjid device ids: %w", err)
	}
	recipients, err := w.listRecipients(ctx, subject, deviceIDs)
	if err != nil || len(recipients) == 0 {
		return err
	}
	sends := make([]river.InsertManyParams, len(recipients))
	for index, recipient := range recipients {
		sends[index].Args = sendArgs{NotifyArgs: job.Args, DeviceID: recipient.DeviceID}
	}
	return w.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		if _, err := w.Jobs.InsertManyTx(ctx, tx.Tx, sends); err != nil {
			return fmt.Errorf("insert %d send jobs: %w", len(sends), err)
		}
		_, err := river.JobCompleteTx[*riverpgxv5.Driver](ctx, tx.Tx, job)
		return err
	})
}

// sendNotification checks every condition again on each attempt, because hours may have passed.
func (w worker) sendNotification(ctx context.Context, job *river.Job[sendArgs]) error {
	subject, err := w.loadSubject(ctx, job.Args.NotifyArgs)
	if err != nil || subject == nil {
		return err
	}
	recipients, err := w.listRecipients(ctx, subject, []uuid.UUID{job.Args.DeviceID})
	if err != nil || len(recipients) == 0 {
		return err
	}
	now := w.Now()
	if delay := getQuietHoursDelay(now, subject.location); delay > 0 {
		return river.JobSnooze(delay)
	}
	err = w.Push.Send(ctx, buildNotification(subject, recipients[0], now))
	if errors.Is(err, push.ErrUnregistered) {
		return w.DB.DeleteDeviceToken(ctx, job.Args.DeviceID)
	}
	return err
}

// getQuietHoursDelay returns the time until quiet hours end in location, or zero outside them.
func getQuietHoursDelay(now time.Time, location *time.Location) time.Duration {
	endDate := schedule.GetLocalDate(now, location)
	if now.In(location).Hour() >= quietStartHour {
		endDate = endDate.AddDate(0, 0, 1)
	}
	return max(0, schedule.GetInstant(endDate, quietEndHour*60, location).Sub(now))
}

// buildNotification returns a fixed sentence under the class's or masjid's name.
func buildNotification(subject *eventSubject, recipient query.ListNotificationRecipientsRow, now time.Time) push.Notification {
	notification := push.Notification{
		Token:      recipient.Token,
		Platform:   recipient.Platform,
		Title:      subject.AudienceName,
		CollapseID: subject.SubjectID.String(),
		Data: api.NotificationData{
			Category:     categoriesByEvent[subject.Event],
			MembershipID: recipient.MembershipID,
			RecordID:     subject.RecordID,
			Date:         api.NewDate(schedule.GetLocalDate(now, subject.location)),
		},
	}
	values := map[string]any{}
	if subject.Event == eventClassReminder {
		values["Time"] = subject.StartsAt.In(subject.location).Format("15:04")
		notification.ExpiresAt = *subject.StartsAt
	}
	notification.Body = locale.Translate(recipient.UILanguage, "notification."+string(subject.Event), values)
	return notification
}
