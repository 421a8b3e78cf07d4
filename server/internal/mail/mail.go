// Package mail sends email through SMTP.
package mail

import "context"

// Message is one email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Sender delivers a message. Its errors do not name the recipient.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
