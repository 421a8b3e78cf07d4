package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const (
	requestTimeout = 20 * time.Second

	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID is the channel that the app creates.
	androidChannelID = "default"
)

// unregisteredPattern matches the APNs reasons and FCM messages that reject a token permanently.
// gorush passes them on as text.
var unregisteredPattern = regexp.MustCompile(
	`(?i)Unregistered|ExpiredToken|BadDeviceToken|NotRegistered|InvalidRegistration|Requested entity was not found|not a valid FCM registration token`)

// GorushRelay sends through a gorush server, which reports failures only with core.sync enabled.
type GorushRelay struct {
	// URL is the address of the push endpoint, which by default has the path /api/push.
	URL string
	// IOSBundleID is the APNs topic.
	IOSBundleID string
	Now         func() time.Time
}

type gorushResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements Sender.
func (r GorushRelay) Send(ctx context.Context, notification Notification) error {
	response, err := r.postPayload(ctx, r.buildPayload(notification))
	if err != nil {
		return err
	}
	if response.Counts == 0 {
		return fmt.Errorf("the relay has platform %s disabled", notification.Platform)
	}
	for _, entry := range response.Logs {
		if unregisteredPattern.MatchString(entry.Error) {
			return ErrUnregistered
		}
		if entry.Type == "failed-push" {
			// A network error quotes the APNs URL, which ends with the token.
			return fmt.Errorf("the relay failed to send: %s", strings.ReplaceAll(entry.Error, notification.Token, "[token]"))
		}
	}
	return nil
}

func (r GorushRelay) buildPayload(notification Notification) map[string]any {
	payload := map[string]any{
		"tokens":   []string{notification.Token},
		"title":    notification.Title,
		"message":  notification.Body,
		"priority": "high",
		"sound":    "default",
		// expo-notifications reads the app's data from the key "body": an object on iOS, and on
		// Android the JSON text into which gorush converts it.
		"data": map[string]any{"body": notification.Data},
	}
	hasExpiry := !notification.ExpiresAt.IsZero()
	if notification.Platform == "ios" {
		payload["platform"], payload["topic"], payload["push_type"] = gorushPlatformIOS, r.IOSBundleID, "alert"
		payload["collapse_id"] = notification.CollapseID
		if hasExpiry {
			payload["expiration"] = notification.ExpiresAt.Unix()
		}
		return payload
	}
	android := map[string]any{"notification": map[string]string{"channel_id": androidChannelID, "tag": notification.CollapseID}}
	if hasExpiry {
		android["ttl"] = fmt.Sprintf("%.0fs", max(0, notification.ExpiresAt.Sub(r.Now()).Seconds()))
	}
	payload["platform"], payload["android"] = gorushPlatformAndroid, android
	return payload
}

func (r GorushRelay) postPayload(ctx context.Context, payload map[string]any) (*gorushResponse, error) {
	body, err := json.Marshal(map[string]any{"notifications": []any{payload}})
	if err != nil {
		return nil, fmt.Errorf("encode relay request: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.URL, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call relay: %w", err)
	}
	defer httpResponse.Body.Close()
	if httpResponse.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("the relay answered with status %d", httpResponse.StatusCode)
	}
	var response gorushResponse
	if err := json.NewDecoder(httpResponse.Body).Decode(&response); err != nil {
		return nil, fmt.Errorf("decode relay response: %w", err)
	}
	return &response, nil
}
