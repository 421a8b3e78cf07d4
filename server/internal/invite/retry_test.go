package invite_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func TestCreateInvite_RetryWithAnotherEmailInvitesOnlyThatAddress(t *testing.T) {
	client := newAdminClient(t, testserver.NewIsolated)
	client.StartBackground()
	draft := newDraft(api.RoleAdmin)
	client.sendPost("/invites", draft)
	firstCode := client.WaitForMailedCode(draft.Email)
	draft.Email = "corrected@example.org"

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	client.openLink(firstCode).RequireStatus(http.StatusNotFound)
	client.openLink(client.WaitForMailedCode(draft.Email)).RequireStatus(http.StatusOK)
}

func TestCreateInvite_RetryStoresAnEditedRole(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleAdmin)
	client.sendPost("/invites", draft)
	draft.Role = api.RoleLearner

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.RoleLearner, client.listInvites("").Items[0].Role)
}

func TestCreateJoinLink_RetryStoresAnEditedClass(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := api.JoinLinkDraft{ID: client.school.CreateJoinLink().ID, ClassID: &client.school.ClassID}

	link := testserver.Decode[api.JoinLink](client.sendPost("/join-links", draft))

	require.Equal(t, new("Qur’an 2"), link.ClassName)
}
