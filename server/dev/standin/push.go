package standin

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"

	"hudur.app/server/internal/push"
)

// FakeRelay keeps every notification.
type FakeRelay struct {
	// Output, unless nil, receives each notification.
	Output        io.Writer
	mutex         sync.Mutex
	notifications []push.Notification
}

// Send implements push.Sender.
func (r *FakeRelay) Send(_ context.Context, notification push.Notification) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.notifications = append(r.notifications, notification)
	if r.Output != nil {
		fmt.Fprintf(r.Output, "Push: %s: %s %+v\n", notification.Title, notification.Body, notification.Data)
	}
	return nil
}

// ListNotifications returns the notifications sent, oldest first.
func (r *FakeRelay) ListNotifications() []push.Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.notifications)
}
