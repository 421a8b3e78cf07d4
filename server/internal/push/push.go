// Package push sends notifications through the operator's relay.
package push

import "context"

// Notification is one message to one device.
type Notification struct {
	Token    string
	Platform string
	Title    string
	Body     string
	Data     map[string]string
}

// Sender delivers a notification.
type Sender interface {
	Send(ctx context.Context, notification Notification) error
}
