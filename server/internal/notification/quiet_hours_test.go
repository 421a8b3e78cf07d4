package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/push"
	"hudur.app/server/internal/schedule"
)

// This test waits for River's own scheduler.
func TestAcceptance6_HomeworkPostedAt2230ArrivesAt0700NamingOnlyTheClass(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, "2027-01-09T22:30:00+01:00")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)
	homeworkID := f.postHomework()
	f.runJobs()
	f.runJobsAt("2027-01-10T06:59:00+01:00")
	require.Empty(t, f.listNotifiedTokens())

	f.server.Clock.Advance(time.Minute)

	require.Eventually(t, func() bool { return len(f.listNotifiedTokens()) > 0 }, time.Minute, 10*time.Millisecond)
	require.Equal(t, []push.Notification{{
		Token: "learner", Platform: "android", Title: "Qur’an 2", Body: "New homework has been set.", CollapseID: homeworkID.String(),
		Data: api.NotificationData{
			Category: api.NotificationCategoryHomework, MembershipID: f.Learner.ID, RecordID: homeworkID, Date: api.NewDate(f.GetDate(1)),
		},
	}}, f.server.Relay.ListNotifications())
}

func TestQuietHours_SendsAtOnceOutsideThem(t *testing.T) {
	t.Parallel()
	for _, postedAt := range []string{"2027-01-09T20:59:00+01:00", "2027-01-10T07:00:00+01:00"} {
		t.Run(postedAt, func(t *testing.T) {
			t.Parallel()
			f := newPushFixture(t, postedAt)
			f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)

			f.postHomework()
			f.runJobs()

			require.Len(t, f.listNotifiedTokens(), 1)
		})
	}
}

func TestQuietHours_HoldsUntil0700(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ postedAt, expectedAt string }{
		"21:00":              {"2027-01-09T21:00:00+01:00", "2027-01-10T06:00:00Z"},
		"06:59":              {"2027-01-10T06:59:00+01:00", "2027-01-10T06:00:00Z"},
		"summer time starts": {"2027-03-27T22:30:00+01:00", "2027-03-28T05:00:00Z"},
		"summer time ends":   {"2027-10-30T22:30:00+02:00", "2027-10-31T06:00:00Z"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newPushFixture(t, testCase.postedAt)
			f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)
			f.postHomework()
			f.runJobs()

			f.server.Clock.Set(factory.ParseInstant(testCase.expectedAt).Add(-time.Second))
			f.runJobs()
			require.Empty(t, f.listNotifiedTokens())

			f.runJobsAt(testCase.expectedAt)
			require.Len(t, f.listNotifiedTokens(), 1)
		})
	}
}

func TestQuietHours_HoldsRetry(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, "2027-01-09T20:59:00+01:00")
	requestCount := f.installFailingRelay("ServiceUnavailable")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)
	f.postHomework()
	f.runJobs()

	f.runJobsAt("2027-01-09T21:00:00+01:00")
	require.EqualValues(t, 1, requestCount.Load())

	f.runJobsAt("2027-01-10T07:00:00+01:00")
	require.EqualValues(t, 2, requestCount.Load())
}

func TestQuietHours_DeletedNoticeAndCancelledClassSendNothing(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, "2027-03-27T22:30:00+01:00")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryNotices, api.NotificationCategoryReminders)
	retainedID, deletedID := f.postNotice(f.Admin, nil), f.postNotice(f.Admin, nil)
	f.runJobs()
	f.server.Send(f.Admin, http.MethodDelete, "/notices/"+deletedID.String(), nil).RequireStatus(http.StatusNoContent)
	f.CreateCancellation(&f.ClassID, schedule.DateRange{From: f.GetDate(1), To: f.GetDate(1)}, "Holiday")

	f.runJobsAt("2027-03-28T05:00:00Z")
	require.Len(t, f.listNotifiedTokens(), 1)
	f.runJobsAt("2027-03-28T09:00:00+02:00")

	require.Len(t, f.listNotifiedTokens(), 1)
	require.Equal(t, retainedID, f.server.Relay.ListNotifications()[0].Data.RecordID)
}

func TestQuietHours_RecipientIsCheckedAgainWhenSending(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, "2027-01-09T22:30:00+01:00")
	members := map[string]factory.Member{}
	for _, token := range []string{"unchanged", "opted-out", "signed-out", "removed", "left"} {
		members[token] = f.CreateLogin(f.CreateLearner(f.ClassID, token), token, factory.GenerateCredentials())
		f.registerDevice(members[token], token, api.NotificationCategoryHomework)
	}
	f.postHomework()
	f.runJobs()

	f.registerDevice(members["opted-out"], "opted-out", api.NotificationCategoryNotices)
	f.server.Send(members["signed-out"], http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)
	f.Exec(`UPDATE memberships SET status = 'removed' WHERE id = $1`, members["removed"].ID)
	f.EndEnrolments(members["left"].ID, f.Today)
	f.runJobsAt("2027-01-10T07:00:00+01:00")

	require.Equal(t, []string{"unchanged"}, f.listNotifiedTokens())
}
