package testserver

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/mail"
)

// SMTPListener is an SMTP server on loopback, with no TLS.
type SMTPListener struct {
	Settings mail.SMTPSettings
	// Messages receives the source of each message, also of a refused one.
	Messages chan string
	// RefusalCodes holds the status codes with which the next messages are refused.
	RefusalCodes chan int
}

// StartSMTPListener listens until the test ends.
func StartSMTPListener(t testing.TB) *SMTPListener {
	socket := factory.Must(net.Listen("tcp", "127.0.0.1:0"))
	listener := &SMTPListener{
		Settings:     mail.SMTPSettings{Host: "127.0.0.1", Port: socket.Addr().(*net.TCPAddr).AddrPort().Port(), Security: "none", From: "Hudur <hudur@example.org>"},
		Messages:     make(chan string, 10),
		RefusalCodes: make(chan int, 10),
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{listener: listener}, nil }))
	go func() { _ = server.Serve(socket) }() // Serve returns an error when the socket closes.
	t.Cleanup(func() { socket.Close() })
	return listener
}

type smtpSession struct {
	listener  *SMTPListener
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

// Data quotes the recipient in a refusal, as real servers do.
func (s *smtpSession) Data(source io.Reader) error {
	s.listener.Messages <- string(factory.Must(io.ReadAll(source)))
	select {
	case code := <-s.listener.RefusalCodes:
		return &smtp.SMTPError{Code: code, Message: "refused for " + s.recipient}
	default:
		return nil
	}
}
