package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

type adminClient struct {
	*testserver.Server
	school *factory.School
}

func newAdminClient(t *testing.T, startServer func(testing.TB) *testserver.Server) adminClient {
	t.Parallel()
	server := startServer(t)
	return adminClient{Server: server, school: server.CreateSchool(3)}
}

func (c adminClient) sendPost(path string, body any) testserver.Response {
	return c.Send(c.school.Admin, http.MethodPost, path, body)
}

func (c adminClient) revokeRecord(collectionPath string, id uuid.UUID) {
	c.Send(c.school.Admin, http.MethodDelete, collectionPath+"/"+id.String(), nil).RequireStatus(http.StatusNoContent)
}

func (c adminClient) listInvites(queryString string) api.InvitePage {
	return testserver.Decode[api.InvitePage](c.Get(c.school.Admin, "/invites"+queryString))
}

func (c adminClient) openLink(code string) testserver.Response {
	return c.Get(testserver.SignedOut, "/auth/links/"+code)
}

func (c adminClient) getMembershipStatus(t *testing.T, inviteID uuid.UUID) (status string) {
	err := c.DB.Pool.QueryRow(t.Context(), `SELECT m.status FROM invites i JOIN memberships m ON m.id = i.membership_id WHERE i.id = $1`, inviteID).Scan(&status)
	return factory.Must(status, err)
}

func newDraft(role api.Role) api.InviteDraft {
	return api.InviteDraft{ID: uuid.New(), Role: role, DisplayName: "Fatima Noor", Email: "fatima@example.org"}
}

func TestCreateInvite_NewPersonHasTheStatusInvited(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, "invited", client.getMembershipStatus(t, draft.ID))
}

func TestCreateInvite_RetryAddsNoPersonOrMail(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)
	client.sendPost("/invites", draft)
	membershipCount := client.school.CountRows("memberships")

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, membershipCount, client.school.CountRows("memberships"))
	require.Equal(t, 1, client.CountJobs(applink.SendInviteArgs{InviteID: draft.ID}))
}

func TestCreateInvite_RefusesAnEmailThatIsStaffOrInvitedAsStaff(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	for _, email := range []string{client.school.Teacher.Email, client.school.CreateInvite(api.RoleTeacher, "Invited").Email} {
		draft := newDraft(api.RoleAdmin)
		draft.Email = email

		client.sendPost("/invites", draft).RequireFieldError("email", "invite_duplicate_staff")
	}
}

func TestCreateInvite_SiblingsShareAnEmail(t *testing.T) {
	client := newAdminClient(t, testserver.New)

	client.sendPost("/invites", newDraft(api.RoleLearner))
	client.sendPost("/invites", newDraft(api.RoleLearner))

	require.Len(t, client.listInvites("").Items, 2)
}

func TestCreateInvite_RefusesTwoAddresses(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)
	draft.Email = "a@example.org, b@example.org"

	client.sendPost("/invites", draft).RequireFieldError("email", "invalid")
}

func TestCreate_RefusesAnotherMasjidsClass(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)
	draft.ClassID = &client.CreateSchool(2).ClassID

	client.sendPost("/invites", draft).RequireStatus(http.StatusNotFound)
	client.sendPost("/join-links", api.JoinLinkDraft{ID: draft.ID, ClassID: draft.ClassID}).RequireStatus(http.StatusNotFound)
}

func TestCreateLoginInvite_RevokesTheEarlierInvite(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	earlier := client.school.CreateLoginInvite(client.school.LearnerIDs[2])

	client.sendPost("/login-invites", api.LoginInviteDraft{ID: uuid.New(), MembershipID: earlier.MembershipID, Email: "bilal@example.org"})

	client.openLink(earlier.Code).RequireError(http.StatusGone, "link_revoked")
}

func TestCreateLoginInvite_LearnerStaysActiveWhileInvitedAndAfterARevoke(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := api.LoginInviteDraft{ID: uuid.New(), MembershipID: client.school.LearnerIDs[2], Email: "bilal@example.org"}

	client.sendPost("/login-invites", draft)
	require.Equal(t, "active", client.getMembershipStatus(t, draft.ID))
	client.revokeRecord("/invites", draft.ID)
	require.Equal(t, "active", client.getMembershipStatus(t, draft.ID))
}

func TestCreateLoginInvite_RefusesAMemberWithALogin(t *testing.T) {
	client := newAdminClient(t, testserver.New)

	response := client.sendPost("/login-invites", api.LoginInviteDraft{ID: uuid.New(), MembershipID: client.school.Learner.ID, Email: "adam@example.org"})

	response.RequireError(http.StatusUnprocessableEntity, "invite_member_has_login")
}

func TestRevokeInvite_RemovesAPersonWhoWasOnlyInvited(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	invite := client.school.CreateInvite(api.RoleTeacher, "Fatima Noor")

	client.revokeRecord("/invites", invite.ID)

	require.Equal(t, "removed", client.getMembershipStatus(t, invite.ID))
	client.openLink(invite.Code).RequireError(http.StatusGone, "link_revoked")
}

func TestResendInvite_RenewsAndMailsAnExpiredInvite(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	invite := client.school.CreateInvite(api.RoleTeacher, "Fatima Noor")
	client.Clock.Advance(20 * 24 * time.Hour)
	require.True(t, client.listInvites("").Items[0].IsExpired)

	client.sendPost("/invites/"+invite.ID.String()+"/resend", nil)

	require.Equal(t, client.Now().AddDate(0, 0, 14), client.listInvites("").Items[0].ExpiresAt)
	require.Equal(t, 1, client.CountJobs(applink.SendInviteArgs{InviteID: invite.ID}))
}

func TestResendInvite_IsRateLimited(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	path := "/invites/" + client.school.CreateInvite(api.RoleTeacher, "Fatima Noor").ID.String() + "/resend"
	for range 3 {
		client.sendPost(path, nil).RequireStatus(http.StatusNoContent)
	}

	client.sendPost(path, nil).RequireStatus(http.StatusTooManyRequests)
}

func TestListInvites_IsPaged(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	for index := range api.PageSize + 1 {
		client.school.CreateInvite(api.RoleLearner, factory.GetLearnerName(index))
	}

	secondPage := client.listInvites("?cursor=" + *client.listInvites("").NextCursor)

	require.Len(t, secondPage.Items, 1)
}

func TestCreateJoinLink_RetryReturnsTheSameLink(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := api.JoinLinkDraft{ID: uuid.New()}
	first := testserver.Decode[api.JoinLink](client.sendPost("/join-links", draft))

	second := testserver.Decode[api.JoinLink](client.sendPost("/join-links", draft))

	require.Equal(t, client.URL+"/join/"+first.Code, second.URL)
}

func TestRevokeJoinLink_ReturnsLinkRevokedAndLeavesTheList(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	link := client.school.CreateJoinLink()

	client.revokeRecord("/join-links", link.ID)

	client.openLink(link.Code).RequireError(http.StatusGone, "link_revoked")
	require.Empty(t, testserver.Decode[api.JoinLinkPage](client.Get(client.school.Admin, "/join-links")).Items)
}

func TestRevokeInvite_EnrolledLearnerBecomesActive(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	invite := client.school.CreateInvite(api.RoleLearner, "Idris")
	client.school.CreateEnrolment(client.school.ClassID, invite.MembershipID, client.school.Today)

	client.revokeRecord("/invites", invite.ID)

	require.Equal(t, "active", client.getMembershipStatus(t, invite.ID))
	require.Empty(t, client.listInvites("").Items)
}

func TestCreateLoginInvite_KeepsTheClassOfTheInviteThatItRevokes(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	first := client.school.CreateInvite(api.RoleLearner, "Idris")
	client.school.Exec(`UPDATE invites SET class_id = $1 WHERE id = $2`, client.school.ClassID, first.ID)
	draft := api.CreateLoginInviteJSONRequestBody{ID: uuid.New(), MembershipID: first.MembershipID, Email: "idris@example.org"}

	client.sendPost("/login-invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, &client.school.ClassID, factory.Must(client.DB.GetOpenInvite(t.Context(), draft.ID)).OpenInvite.ClassID)
}
