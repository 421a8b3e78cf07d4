package notification_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/notification"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

// newHeldReminderFixture returns a fixture at 06:30 whose reminder for startTime awaits 07:00.
func newHeldReminderFixture(t *testing.T, startTime string) *pushFixture {
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryReminders)
	f.Exec(`UPDATE class_schedules SET start_time = $1`, startTime)
	f.runJobsAt("2027-01-10T06:30:00+01:00")
	require.Empty(t, f.listNotifiedTokens())
	return f
}

func TestReminder_ReachesTeachersAndCurrentLearnersAnHourBefore(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerAllDevices(api.NotificationCategoryReminders)
	f.Exec(`UPDATE enrolments SET starts_on = $1 WHERE learner_id = $2`, f.GetDate(7), f.Classmate.ID)

	f.runJobsAt("2027-01-10T08:59:00+01:00")
	require.Empty(t, f.listNotifiedTokens())

	f.runJobsAt("2027-01-10T09:00:00+01:00")
	require.ElementsMatch(t, []string{"teacher", "learner"}, f.listNotifiedTokens())
}

func TestReminder_IsSentOnceByTwoReplicas(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, "2027-01-10T09:00:00+01:00")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryReminders)
	replica := testserver.NewOnDatabase(t, f.DB)
	replica.Clock.Set(f.server.Now())
	for range 30 {
		f.insertJob(notification.EnqueueRemindersArgs{})
	}

	replica.StartBackground()
	f.runJobs()

	require.Len(t, slices.Concat(f.server.Relay.ListNotifications(), replica.Relay.ListNotifications()), 1)
}

func TestReminder_IsSentOnceForEachSession(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryReminders)

	f.runJobsAt("2027-01-10T09:00:00+01:00")
	f.runJobsAt("2027-01-10T09:01:00+01:00")
	f.runJobsAt("2027-01-11T09:40:00+01:00")

	sent := f.server.Relay.ListNotifications()
	require.Len(t, sent, 2)
	require.Equal(t, api.NotificationData{
		Category: api.NotificationCategoryReminders, MembershipID: f.Learner.ID, RecordID: f.ClassID, Date: api.NewDate(f.GetDate(2)),
	}, sent[1].Data)
}

func TestReminder_IsDroppedOnceTheClassHasStarted(t *testing.T) {
	t.Parallel()
	f := newHeldReminderFixture(t, "07:00")

	f.runJobsAt("2027-01-10T07:00:00+01:00")

	require.Empty(t, f.listNotifiedTokens())
}

func TestReminder_IsDroppedWhenTheClassIsCancelled(t *testing.T) {
	t.Parallel()
	f := newHeldReminderFixture(t, "07:30")

	f.CreateCancellation(nil, schedule.DateRange{From: f.GetDate(1), To: f.GetDate(1)}, "Snow")
	f.runJobsAt("2027-01-10T07:00:00+01:00")

	require.Empty(t, f.listNotifiedTokens())
}

func TestReminder_NamesOnlyTheNewTimeOfARescheduledClass(t *testing.T) {
	t.Parallel()
	f := newHeldReminderFixture(t, "07:30")

	f.Exec(`UPDATE class_schedules SET start_time = '07:45'`)
	f.runJobsAt("2027-01-10T07:00:00+01:00")

	sent := f.server.Relay.ListNotifications()
	require.Len(t, sent, 1)
	require.Equal(t, "Class starts at 07:45.", sent[0].Body)
}
