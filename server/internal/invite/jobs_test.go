package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/mail"
	"hudur.app/server/internal/testserver"
)

// inviteThroughSMTP creates an invite whose first mail is refused with refusalCode.
func inviteThroughSMTP(t *testing.T, draft api.InviteDraft, refusalCode int) (adminClient, *testserver.SMTPListener) {
	client := newAdminClient(t, testserver.NewIsolated)
	listener := testserver.StartSMTPListener(t)
	listener.RefusalCodes <- refusalCode
	client.Mail = factory.Must(mail.NewSMTPSender(listener.Settings))
	client.StartBackground()
	client.sendPost("/invites", draft)
	client.WaitForJobs()
	client.Clock.Advance(time.Minute)
	client.WaitForJobs()
	return client, listener
}

func TestSendInvite_RetriedMailLeavesNoTokenInATableAndNoAddressInAJob(t *testing.T) {
	draft := newDraft(api.RoleTeacher)

	client, listener := inviteThroughSMTP(t, draft, 451)

	require.Len(t, listener.Messages, 2)
	for range 2 {
		code := testserver.FindMailedCode(<-listener.Messages)
		client.openLink(code).RequireStatus(http.StatusOK)
		require.Empty(t, client.ListTablesContaining(code))
	}
	require.Equal(t, []string{"invites"}, client.ListTablesContaining(draft.Email))
	require.NotContains(t, client.Log.String(), draft.Email)
}

func TestSendInvite_RejectedMailIsShownToTheAdminAndNotRetried(t *testing.T) {
	client, listener := inviteThroughSMTP(t, newDraft(api.RoleTeacher), 550)

	require.Len(t, listener.Messages, 1)
	require.True(t, client.listInvites("").Items[0].IsUndeliverable)
}

func TestSendInvite_UsesTheRecipientsLanguageOrElseTheMasjids(t *testing.T) {
	client := newAdminClient(t, testserver.NewIsolated)
	client.school.Exec(`UPDATE masjids SET locale = 'ar'`)
	client.StartBackground()
	newcomer, englishUser := newDraft(api.RoleLearner), newDraft(api.RoleLearner)
	englishUser.Email = client.school.Teacher.Email

	client.sendPost("/invites", newcomer)
	client.sendPost("/invites", englishUser)
	client.WaitForJobs()

	require.Equal(t, "دعوتك إلى Masjid An-Nur", client.Mailer.ListMessages(newcomer.Email)[0].Subject)
	require.Equal(t, "Your invitation to Masjid An-Nur", client.Mailer.ListMessages(englishUser.Email)[0].Subject)
}
