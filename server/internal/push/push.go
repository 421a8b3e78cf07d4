// Package push sends notifications through the operator's relay.
package push

import (
	"context"
	"errors"
	"time"

	"hudur.app/server/internal/api"
)

// ErrUnregistered means that the carrier no longer accepts the device token.
var ErrUnregistered = errors.New("the device token is unregistered")

// Notification is one message to one device.
type Notification struct {
	Token    string
	Platform string
	Title    string
	Body     string
	// Data is delivered to the app when the notification is tapped.
	Data api.NotificationData
	// CollapseID makes a repeated send replace the first on the phone.
	CollapseID string
	// ExpiresAt, unless zero, is when the carrier stops trying to reach an offline phone.
	ExpiresAt time.Time
}

// Sender delivers a notification. Any error but ErrUnregistered may be transient.
type Sender interface {
	Send(ctx context.Context, notification Notification) error
}
