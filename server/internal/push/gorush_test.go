package push_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/push"
)

const (
	successResponse = `{"counts": 1, "logs": [], "success": "ok"}`
	commonFields    = `"tokens": ["device-token"], "title": "Seerah", "message": "Class starts at 10:00.", "priority": "high", "sound": "default",
		"data": {"body": {"category": "reminders", "date": "2027-01-09",
			"membershipId": "00000000-0000-0000-0000-000000000000", "recordId": "ffffffff-ffff-ffff-ffff-ffffffffffff"}}`
)

// sendReminder sends to a loopback relay that answers with status and responseBody.
func sendReminder(t *testing.T, platform string, status int, responseBody string) (requestBody string, err error) {
	relay := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestBody = string(factory.Must(io.ReadAll(r.Body)))
		w.WriteHeader(status)
		fmt.Fprint(w, responseBody)
	}))
	now := factory.ParseInstant("2027-01-09T08:00:00Z")
	sender := push.GorushRelay{URL: relay.URL, IOSBundleID: "app.hudur", Now: func() time.Time { return now }}
	err = sender.Send(t.Context(), push.Notification{
		Token: "device-token", Platform: platform, Title: "Seerah", Body: "Class starts at 10:00.", CollapseID: "subject", ExpiresAt: now.Add(time.Hour),
		Data: api.NotificationData{Category: api.NotificationCategoryReminders, RecordID: uuid.Max, Date: api.NewDate(now)},
	})
	relay.Close()
	return requestBody, err
}

func buildFailureResponse(errorText string) string {
	return fmt.Sprintf(`{"counts": 1, "success": "ok", "logs": [{"type": "failed-push", "token": "*****", "error": %q}]}`, errorText)
}

func TestSend_BuildsIOSPayload(t *testing.T) {
	t.Parallel()
	requestBody, err := sendReminder(t, "ios", http.StatusOK, successResponse)

	require.NoError(t, err)
	require.JSONEq(t, `{"notifications": [{`+commonFields+`,
		"platform": 1, "topic": "app.hudur", "push_type": "alert", "collapse_id": "subject", "expiration": 1799485200}]}`, requestBody)
}

func TestSend_BuildsAndroidPayload(t *testing.T) {
	t.Parallel()
	requestBody, err := sendReminder(t, "android", http.StatusOK, successResponse)

	require.NoError(t, err)
	require.JSONEq(t, `{"notifications": [{`+commonFields+`,
		"platform": 2, "android": {"ttl": "3600s", "notification": {"channel_id": "default", "tag": "subject"}}}]}`, requestBody)
}

func TestSend_RecognisesUnregisteredToken(t *testing.T) {
	t.Parallel()
	for _, errorText := range []string{"Unregistered", "BadDeviceToken", "NotRegistered", "InvalidRegistration", "Requested entity was not found."} {
		_, err := sendReminder(t, "ios", http.StatusOK, buildFailureResponse(errorText))

		require.ErrorIs(t, err, push.ErrUnregistered, errorText)
	}
}

func TestSend_ReportsCarrierFailureWithoutToken(t *testing.T) {
	t.Parallel()
	_, err := sendReminder(t, "ios", http.StatusOK, buildFailureResponse("Post /3/device/device-token: timeout"))

	require.EqualError(t, err, "the relay failed to send: Post /3/device/[token]: timeout")
}

func TestSend_ReportsDisabledPlatform(t *testing.T) {
	t.Parallel()
	_, err := sendReminder(t, "android", http.StatusOK, `{"counts": 0, "logs": [], "success": "ok"}`)

	require.EqualError(t, err, "the relay has platform android disabled")
}

func TestSend_ReportsErrorStatus(t *testing.T) {
	t.Parallel()
	_, err := sendReminder(t, "ios", http.StatusBadGateway, "")

	require.EqualError(t, err, "the relay answered with status 502")
}
