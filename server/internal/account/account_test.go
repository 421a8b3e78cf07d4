package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

func (f fixture) updateAccount(caller factory.Member, change api.AccountChange) api.Account {
	return testserver.Decode[api.Account](f.server.Send(caller, http.MethodPatch, "/me", change))
}

func (f fixture) deleteAccount(caller factory.Member) testserver.Response {
	return f.server.Send(caller, http.MethodPost, "/me/deletion", api.PasswordConfirmation{Password: caller.Password})
}

func TestUpdateAccount_RenamesStaffButNotLearnerMemberships(t *testing.T) {
	f := newFixture(t)
	f.AttachLogin(f.LearnerIDs[2], f.Teacher)

	account := f.updateAccount(f.Teacher, api.AccountChange{DisplayName: new(" Amina Yusuf ")})

	actual := []string{account.DisplayName, account.Memberships[0].DisplayName, account.Memberships[1].DisplayName}
	require.Equal(t, []string{"Amina Yusuf", "Amina Yusuf", factory.GetLearnerName(2)}, actual)
}

func TestUpdateAccount_LanguageAloneKeepsTheName(t *testing.T) {
	f := newFixture(t)

	account := f.updateAccount(f.Teacher, api.AccountChange{UILanguage: new(api.LanguageAr)})

	require.Equal(t, api.LanguageAr, account.UILanguage)
	require.Equal(t, f.Teacher.DisplayName, account.Memberships[0].DisplayName)
}

func TestDeleteAccount_RequiresThePassword(t *testing.T) {
	f := newFixture(t)
	f.Learner.Password = "incorrect"

	f.deleteAccount(f.Learner).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestDeleteAccount_LeavesNothingPersonalOfAnyMembership(t *testing.T) {
	t.Parallel()
	server := testserver.NewIsolated(t)
	f := fixture{School: server.CreateSchool(3), server: server}
	f.AttachLogin(f.LearnerIDs[2], f.Learner)
	f.Exec(`UPDATE memberships SET status = 'removed', guardian_contact = '+45 00 11' WHERE id = $1`, f.LearnerIDs[2])
	f.Exec(`INSERT INTO device_tokens (token, user_id, session_token_hash, platform, categories) VALUES ('push-token', $1, $2, 'ios', '{}')`,
		f.Learner.UserID, access.HashToken(f.Learner.Token))
	f.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.Learner.ID, Dates: schedule.DateRange{From: f.Today, To: f.Today}, Status: api.ReportStatusApproved, Reason: "Measles",
	})
	require.Equal(t, []string{"absence_reports"}, server.ListTablesContaining("Measles"))

	f.deleteAccount(f.Learner).RequireStatus(http.StatusNoContent)

	for _, text := range []string{f.Learner.Email, f.Learner.DisplayName, factory.GetLearnerName(2), "+45 00 11", "push-token", "Measles"} {
		require.Empty(t, server.ListTablesContaining(text), text)
	}
}

func TestDeleteAccount_KeepsMarksWithNoName(t *testing.T) {
	f := newFixture(t)
	f.CreateRegister(factory.Register{
		ClassID: f.ClassID, Date: f.Today, TakenBy: f.Teacher.ID, LearnerIDs: f.LearnerIDs[:1], Statuses: []api.MarkStatus{api.MarkStatusLate},
	})

	f.deleteAccount(f.Learner)

	body := string(f.server.Get(f.Teacher, "/classes/"+f.ClassID.String()+"/sessions/2027-01-09").Body)
	require.Contains(t, body, `"status":"late"`)
	require.NotContains(t, body, f.Learner.DisplayName)
}

func TestDeleteAccount_LastAdminIsRefusedAndLosesNothing(t *testing.T) {
	f := newFixture(t)
	f.AttachLogin(f.LearnerIDs[2], f.Admin)
	f.CreateInvite(api.RoleAdmin, "Only invited")

	f.deleteAccount(f.Admin).RequireError(http.StatusUnprocessableEntity, "last_admin")

	require.Len(t, f.getAccount(f.Admin).Memberships, 2)
}

func TestDeleteAccount_AdminSucceedsOnceThereIsAnother(t *testing.T) {
	f := newFixture(t)
	f.CreateMember(api.RoleAdmin, "Salma Qureshi")

	f.deleteAccount(f.Admin).RequireStatus(http.StatusNoContent)
}

func TestDeleteExpiredTokens_DeletesLinksThirtyDaysAfterTheirExpiry(t *testing.T) {
	t.Parallel()
	server := testserver.NewIsolated(t)
	f := fixture{School: server.CreateSchool(2), server: server}
	oldReset, oldInvite := f.CreatePasswordReset(f.Teacher.UserID), f.CreateInvite(api.RoleTeacher, "Unanswered")
	f.Exec(`UPDATE invites SET used_at = created_at WHERE id = $1`, f.CreateInvite(api.RoleTeacher, "Used").ID)
	f.Now = f.Now.Add(time.Second)
	recentInvite := f.CreateInvite(api.RoleTeacher, "Recent")
	server.Clock.Advance((14 + 30) * 24 * time.Hour)

	server.StartBackground()

	require.Eventually(t, func() bool { return f.CountRows("invites") == 2 }, time.Minute, 20*time.Millisecond)
	f.getLink(oldReset).RequireError(http.StatusNotFound, "link_unknown")
	f.getLink(oldInvite.Code).RequireError(http.StatusNotFound, "link_unknown")
	f.getLink(recentInvite.Code).RequireError(http.StatusGone, "link_expired")
}

func TestDeleteAccount_ErasesTheEmailInTheInviteOfADetachedLearner(t *testing.T) {
	f := newFixture(t)
	invite := f.CreateLoginInvite(f.LearnerIDs[2])
	credentials := factory.NewJoinCredentials(invite.Code, nil)
	credentials.Email = invite.Email
	member := f.joinSignedOut(credentials)
	f.server.Send(f.Admin, http.MethodDelete, "/members/"+member.ID.String()+"/login", nil).RequireStatus(http.StatusNoContent)

	f.server.Send(member, http.MethodPost, "/me/deletion", api.PasswordConfirmation{Password: member.Password}).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.server.ListTablesContaining(invite.Email))
}
