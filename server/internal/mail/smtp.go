package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout bounds a stalled read, which ignores the context.
const smtpTimeout = 20 * time.Second

// SMTPSettings is the configuration of an SMTPSender.
type SMTPSettings struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port uint16 `env:"SMTP_PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender opens one connection for each message. It is safe for concurrent use.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates settings. It does not connect.
func NewSMTPSender(settings SMTPSettings) (*SMTPSender, error) {
	securityOption, isKnown := map[string]gomail.Option{
		"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
		"tls":      gomail.WithSSL(),
		"none":     gomail.WithTLSPolicy(gomail.NoTLS),
	}[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(int(settings.Port)), gomail.WithTimeout(smtpTimeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send implements Sender. go-mail's errors about a message quote its recipient, so none is wrapped.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if errors.Join(encoded.From(s.from), encoded.To(message.To)) != nil {
		return fmt.Errorf("%w: an address is malformed", ErrRejected)
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Text)
	encoded.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	err := s.client.DialAndSendWithContext(ctx, encoded)
	if encoded.IsDelivered() {
		return nil
	}
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	switch {
	case !isSendError:
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	case sendError.ErrorCode() >= 500:
		return fmt.Errorf("%w: %s: SMTP status %d", ErrRejected, sendError.Reason, sendError.ErrorCode())
	default:
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
}
