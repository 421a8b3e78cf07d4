package notification_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// signInAgain returns member with a second session token.
func (f *pushFixture) signInAgain(member factory.Member) factory.Member {
	member.Token = factory.Must(access.IssueSessionToken(f.t.Context(), f.DB.Queries, member.UserID, f.Now))
	return member
}

func TestAvailability_IsFalseWithNoRelay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Push = nil

	response := server.Get(server.CreateSchool(2).Learner, "/notifications/availability")

	require.False(t, testserver.Decode[api.NotificationAvailability](response).IsAvailable)
}

func TestRegisterDevice_StopsNotificationsOfTheTokensPreviousUser(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "shared", api.NotificationCategoryHomework)

	f.registerDevice(f.server.CreateSchool(2).Learner, "shared", api.NotificationCategoryHomework)
	f.postHomework()
	f.runJobs()

	require.Empty(t, f.listNotifiedTokens())
}

func TestRegisterDevice_ReplacesTheSessionsPreviousToken(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "previous", api.NotificationCategoryHomework)

	f.registerDevice(f.Learner, "rotated", api.NotificationCategoryHomework)
	f.postHomework()
	f.runJobs()

	require.Equal(t, []string{"rotated"}, f.listNotifiedTokens())
}

func TestSend_DeletesUnregisteredToken(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.installFailingRelay("Requested entity was not found.")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)

	f.postHomework()
	f.runJobs()

	require.Empty(t, factory.Must(f.DB.ListMasjidDeviceIDs(t.Context(), f.ID)))
}

func TestSend_RetriesTransientErrorUntilItSucceeds(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	requestCount := f.installFailingRelay("ServiceUnavailable")
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryHomework)
	f.postHomework()

	f.runJobs()
	f.runJobsAt("2027-01-09T14:01:00+01:00")
	f.runJobsAt("2027-01-09T15:00:00+01:00")

	require.EqualValues(t, 2, requestCount.Load())
}
