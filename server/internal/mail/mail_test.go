package mail_test

import (
	"mime"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/dev/standin"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/mail"
	"hudur.app/server/internal/testserver"
)

var message = mail.Message{To: "sa'id@example.org", Subject: "دعوتك إلى Søby", Text: "Text", HTML: "<p>HTML</p>"}

func sendMessage(t *testing.T, settings mail.SMTPSettings) error {
	return factory.Must(mail.NewSMTPSender(settings)).Send(t.Context(), message)
}

func composeInvite(t *testing.T, language, masjidName string) mail.Message {
	mailer := &standin.InMemoryMailer{}
	require.NoError(t, mail.SendFromJob(t.Context(), mailer, mail.Content{
		To: message.To, Language: language, Key: "mail.invite", Values: map[string]any{"Masjid": masjidName, "Name": "Amina"},
	}))
	return mailer.ListMessages(message.To)[0]
}

func TestSMTPSender_DeliversANonASCIISubjectAndBothParts(t *testing.T) {
	t.Parallel()
	listener := testserver.StartSMTPListener(t)

	require.NoError(t, sendMessage(t, listener.Settings))

	header := factory.Must(netmail.ReadMessage(strings.NewReader(<-listener.Messages))).Header
	require.Equal(t, message.Subject, factory.Must(new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))))
	require.Equal(t, message.To, factory.Must(header.AddressList("To"))[0].Address)
	require.Contains(t, header.Get("Content-Type"), "multipart/alternative")
}

func TestSMTPSender_TemporaryRefusalIsNotARejection(t *testing.T) {
	t.Parallel()
	listener := testserver.StartSMTPListener(t)
	listener.RefusalCodes <- 451

	err := sendMessage(t, listener.Settings)

	require.ErrorContains(t, err, "451")
	require.NotErrorIs(t, err, mail.ErrRejected)
}

func TestSMTPSender_RejectionDoesNotNameTheRecipient(t *testing.T) {
	t.Parallel()
	listener := testserver.StartSMTPListener(t)
	listener.RefusalCodes <- 550

	err := sendMessage(t, listener.Settings)

	require.ErrorIs(t, err, mail.ErrRejected)
	require.NotContains(t, err.Error(), message.To)
}

func TestSMTPSender_StartTLSDoesNotFallBackToPlainText(t *testing.T) {
	t.Parallel()
	listener := testserver.StartSMTPListener(t)
	listener.Settings.Security = "starttls"

	require.ErrorContains(t, sendMessage(t, listener.Settings), "STARTTLS")
	require.Empty(t, listener.Messages)
}

func TestNewSMTPSender_NamesAnUnknownSecurityMode(t *testing.T) {
	t.Parallel()
	_, err := mail.NewSMTPSender(mail.SMTPSettings{Security: "ssl"})

	require.ErrorContains(t, err, `SMTP_SECURITY is "ssl"`)
}

func TestCompose_KeepsANameAsText(t *testing.T) {
	t.Parallel()
	composed := composeInvite(t, "en", "<b>An-Nur</b>\r\nBcc: other@example.org")

	require.Contains(t, composed.HTML, "&lt;b&gt;An-Nur")
	require.NotContains(t, composed.Subject, "\n")
}

func TestCompose_ArabicRunsRightToLeft(t *testing.T) {
	t.Parallel()
	require.Contains(t, composeInvite(t, "ar", "مسجد النور").HTML, `dir="rtl"`)
}

func TestParseAddress_AcceptsOnlyOneBareAddress(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]bool{
		" Name@Example.org ": true, "\u200fsa'id@example.org": true, "name@localhost": false,
		"Name <name@example.org>": false, "a@example.org, b@example.org": false, "a@example.org\nBcc: b@example.org": false,
	} {
		_, actual := mail.ParseAddress(text)
		require.Equal(t, expected, actual, text)
	}
}
