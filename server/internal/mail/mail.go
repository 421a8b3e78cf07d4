// Package mail composes email and sends it through SMTP.
package mail

import (
	"context"
	"errors"

	"github.com/riverqueue/river"
)

// ErrRejected marks a permanent refusal, after which a retry would fail too.
var ErrRejected = errors.New("the mail server rejected the message")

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

// SendFromJob composes and sends content. Its error makes River retry the job, unless it is ErrRejected.
func SendFromJob(ctx context.Context, sender Sender, content Content) error {
	message, err := composeMessage(content)
	if err != nil {
		return err
	}
	if err = sender.Send(ctx, message); errors.Is(err, ErrRejected) {
		return river.JobCancel(err)
	}
	return err
}
