package onboarding_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/onboarding"
	"hudur.app/server/internal/testserver"
)

func startProvider(t *testing.T, startServer func(testing.TB) *testserver.Server) (*testserver.Server, onboarding.Provider) {
	t.Parallel()
	server := startServer(t)
	return server, onboarding.Provider{Services: server.Services}
}

func createRequest(t *testing.T, server *testserver.Server) query.Masjid {
	form := newForm()
	submitForm(server, form)
	return listRequests(t, server, form)[0]
}

func TestRegistration_MailsTheReviewerTheCommandToRun(t *testing.T) {
	server, _ := startProvider(t, testserver.NewIsolated)
	server.StartBackground()

	request := createRequest(t, server)
	server.WaitForJobs()

	require.Contains(t, server.Mailer.ListMessages(server.ReviewerEmail)[0].Text, "hudur masjid approve "+request.ID.String())
}

func TestApproveRequest_InvitesTheContactAsAdmin(t *testing.T) {
	server, provider := startProvider(t, testserver.NewIsolated)
	server.StartBackground()
	request := createRequest(t, server)

	require.NoError(t, provider.ApproveRequest(t.Context(), request.ID))

	link := testserver.Decode[api.AppLink](server.Get(testserver.SignedOut, "/auth/links/"+server.WaitForMailedCode(request.ContactEmail)))
	expected := api.InvitePreview{MasjidName: "Masjid Al-Huda", Role: api.RoleAdmin, DisplayName: "Salma Qureshi", Email: request.ContactEmail}
	require.Equal(t, &expected, link.Invite)
}

func TestApproveRequest_RefusesAMasjidThatIsNotPending(t *testing.T) {
	server, provider := startProvider(t, testserver.New)

	require.ErrorContains(t, provider.ApproveRequest(t.Context(), server.CreateSchool(2).ID), "is active, expected pending")
	require.ErrorContains(t, provider.ApproveRequest(t.Context(), uuid.New()), "no masjid has the id")
}

func TestDeclineRequest_TellsTheContactAndDeletesTheirDetails(t *testing.T) {
	server, provider := startProvider(t, testserver.NewIsolated)
	server.StartBackground()
	request := createRequest(t, server)

	require.NoError(t, provider.DeclineRequest(t.Context(), request.ID))
	server.WaitForJobs()

	require.Contains(t, server.Mailer.ListMessages(request.ContactEmail)[0].Text, "could not approve")
	require.Empty(t, server.ListTablesContaining(request.ContactEmail))
}

func TestSuspendMasjid_BlocksMembersAndLinksUntilReactivated(t *testing.T) {
	server, provider := startProvider(t, testserver.New)
	school := server.CreateSchool(2)

	require.NoError(t, provider.SuspendMasjid(t.Context(), school.ID))
	server.Get(school.Teacher, "/classes").RequireError(http.StatusForbidden, "masjid_suspended")
	require.Contains(t, getPage(server, "/join/"+school.CreateJoinLink().Code), "account is paused")

	require.NoError(t, provider.ReactivateMasjid(t.Context(), school.ID))
	server.Get(school.Teacher, "/classes").RequireStatus(http.StatusOK)
}

func TestInviteAdmin_AddsAnAdminInvite(t *testing.T) {
	server, provider := startProvider(t, testserver.New)
	school := server.CreateSchool(2)

	require.NoError(t, provider.InviteAdmin(t.Context(), school.ID, " Salma@Example.org", "Salma Qureshi"))

	invite := testserver.Decode[api.InvitePage](server.Get(school.Admin, "/invites")).Items[0]
	require.Equal(t, api.RoleAdmin, invite.Role)
	require.Equal(t, "salma@example.org", invite.Email)
}

func TestDeleteMasjid_RequiresItsName(t *testing.T) {
	server, provider := startProvider(t, testserver.New)

	require.ErrorContains(t, provider.DeleteMasjid(t.Context(), server.CreateSchool(2).ID, "Masjid Al-Falah"), "MASJID_NAME")
}

func TestDeleteMasjid_KeepsOnlyLoginsWithAnotherMembership(t *testing.T) {
	server, provider := startProvider(t, testserver.New)
	school, otherSchool := server.CreateSchool(2), server.CreateSchool(3)
	otherSchool.AttachLogin(otherSchool.LearnerIDs[2], school.Teacher)

	require.NoError(t, provider.DeleteMasjid(t.Context(), school.ID, "Masjid An-Nur"))

	server.Get(school.Teacher, "/me").RequireStatus(http.StatusOK)
	require.Empty(t, server.ListTablesContaining(school.Learner.Email))
}

func TestDeleteMasjid_LeavesOnlyFilesThatAreQueuedForDeletion(t *testing.T) {
	server, provider := startProvider(t, testserver.NewIsolated)
	demo := seed.CreateDemo(t.Context(), server.Services, seed.GenerateAccounts())
	demo.CreateFile(server.Media, demo.Learner.ID, "page.jpg", []byte("photo"))

	require.NoError(t, provider.DeleteMasjid(t.Context(), demo.ID, "Masjid An-Nur"))

	require.Equal(t, []string{"files"}, server.ListTablesContaining(demo.ID.String()))
	var retainUntil time.Time
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), `SELECT max(retain_until) FROM files WHERE masjid_id = $1`, demo.ID).Scan(&retainUntil))
	require.Equal(t, server.Now(), retainUntil)
	require.Equal(t, 1, server.CountJobs(jobs.DeleteUnusedFilesArgs{}))
}
