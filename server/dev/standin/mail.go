package standin

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"

	"hudur.app/server/internal/mail"
)

// InMemoryMailer keeps every message.
type InMemoryMailer struct {
	// Output, unless nil, receives the text of each message.
	Output   io.Writer
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *InMemoryMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.Output != nil {
		fmt.Fprintf(m.Output, "Mail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	}
	return nil
}

// ListMessages returns the messages to recipient, oldest first.
func (m *InMemoryMailer) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := append([]mail.Message{}, m.messages...)
	return slices.DeleteFunc(messages, func(message mail.Message) bool { return message.To != recipient })
}
