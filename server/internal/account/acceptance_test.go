package account_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestAcceptInvite_CreatesALoginWithTheInvitedRole(t *testing.T) {
	f := newFixture(t)
	invite := f.CreateInvite(api.RoleTeacher, "Fatima Noor")

	member := f.joinSignedOut(factory.NewJoinCredentials(strings.ToLower(invite.Code), nil))

	account := testserver.Decode[api.Authentication](signIn(f.server, member.Email, member.Password)).Account
	require.Equal(t, "Fatima Noor", account.DisplayName)
	require.Equal(t, api.RoleTeacher, account.Memberships[0].Role)
}

func TestAcceptInvite_AttachesAnExistingLearnerWithTheirClasses(t *testing.T) {
	f := newFixture(t)

	member := f.joinSignedOut(factory.NewJoinCredentials(f.CreateLoginInvite(f.LearnerIDs[2]).Code, nil))

	require.Equal(t, f.LearnerIDs[2], member.ID)
	require.Len(t, f.listClasses(member), 1)
}

func (f fixture) createClassInvite(role api.Role) factory.Invite {
	invite := f.CreateInvite(role, "Fatima Noor")
	f.Exec(`UPDATE invites SET class_id = $1 WHERE id = $2`, f.ClassID, invite.ID)
	return invite
}

func TestAcceptInvite_EnrolsALearnerInTheInvitedClass(t *testing.T) {
	f := newFixture(t)

	member := f.joinSignedOut(factory.NewJoinCredentials(f.createClassInvite(api.RoleLearner).Code, nil))

	require.Len(t, f.listClasses(member), 1)
}

func TestAcceptInvite_DoesNotEnrolALearnerWhoWasTakenOutOfTheClass(t *testing.T) {
	f := newFixture(t)
	invite := f.createClassInvite(api.RoleLearner)
	f.CreateEnrolment(f.ClassID, invite.MembershipID, f.Today)
	change := api.EnrolmentChange{LearnerIds: []uuid.UUID{invite.MembershipID}, FromClassID: &f.ClassID, EffectiveOn: api.NewDate(f.Today)}
	f.server.Send(f.Admin, http.MethodPost, "/enrolments/changes", change).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.listClasses(f.joinSignedOut(factory.NewJoinCredentials(invite.Code, nil))))
}

func TestAcceptInvite_DoesNotRestoreAClassThatATeacherNoLongerHas(t *testing.T) {
	f := newFixture(t)

	member := f.joinSignedOut(factory.NewJoinCredentials(f.createClassInvite(api.RoleTeacher).Code, nil))

	require.Empty(t, f.listClasses(member))
}

func TestAcceptInvite_NeverSetsThePasswordOfAnExistingLogin(t *testing.T) {
	f := newFixture(t)
	credentials := factory.NewJoinCredentials(f.CreateInvite(api.RoleLearner, "Idris").Code, nil)
	credentials.Email = f.Teacher.Email

	f.sendJoin(credentials).RequireError(http.StatusUnauthorized, "invalid_credentials")

	account := testserver.Decode[api.Authentication](signIn(f.server, f.Teacher.Email, f.Teacher.Password)).Account
	require.Len(t, account.Memberships, 1)
}

func TestAcceptInvite_MatchingEmailAloneAttachesNothing(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	credentials.Email = f.CreateInvite(api.RoleAdmin, "Fatima Noor").Email

	memberships := f.getAccount(f.joinSignedOut(credentials)).Memberships

	require.Len(t, memberships, 1)
	require.Equal(t, api.RoleLearner, memberships[0].Role)
}

func TestAcceptInvite_SucceedsOnceAmongConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	code := f.CreateInvite(api.RoleLearner, "Idris").Code
	statuses := make([]int, 3)

	var group sync.WaitGroup
	for index, caller := range []factory.Member{f.Teacher, f.Learner, f.Classmate} {
		group.Go(func() { statuses[index] = f.sendSignedInJoin(caller, code, nil).Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone}, statuses)
	f.getLink(code).RequireError(http.StatusGone, "link_used")
}

func TestAcceptInvite_ExpiresAfterFourteenDays(t *testing.T) {
	f := newFixture(t)
	code := f.CreateInvite(api.RoleLearner, "Idris").Code
	f.server.Clock.Advance(14*24*time.Hour - time.Second)
	f.getLink(code).RequireStatus(http.StatusOK)

	f.server.Clock.Advance(time.Second)

	f.sendSignedInJoin(f.Teacher, code, nil).RequireError(http.StatusGone, "link_expired")
}

func TestAcceptInvite_RefusesASecondStaffMembership(t *testing.T) {
	f := newFixture(t)

	response := f.sendSignedInJoin(f.Admin, f.CreateInvite(api.RoleTeacher, "Harun").Code, nil)

	response.RequireError(http.StatusUnprocessableEntity, "invite_already_staff")
}

func TestAcceptInvite_PromotesATeacherWhoIsInvitedAsAdmin(t *testing.T) {
	f := newFixture(t)
	code := f.CreateInvite(api.RoleAdmin, "Amina").Code

	result := testserver.Decode[api.JoinResult](f.sendSignedInJoin(f.Teacher, code, nil))

	require.Equal(t, f.Teacher.ID, result.MembershipID)
	require.Equal(t, api.RoleAdmin, result.Account.Memberships[0].Role)
	f.getLink(code).RequireError(http.StatusGone, "link_used")
}

func TestAcceptInvite_WorksAfterAChatAppFetchesTheLink(t *testing.T) {
	f := newFixture(t)
	code := f.CreateInvite(api.RoleLearner, "Idris").Code
	f.server.Get(testserver.SignedOut, "/invite/"+code).RequireStatus(http.StatusOK)
	f.getLink(code).RequireStatus(http.StatusOK)

	f.sendSignedInJoin(f.Teacher, code, nil).RequireStatus(http.StatusOK)
}

func TestAcceptInvite_RefusesAPasswordOf37ArabicLetters(t *testing.T) {
	f := newFixture(t)
	credentials := factory.NewJoinCredentials(f.CreateInvite(api.RoleLearner, "Idris").Code, nil)
	credentials.Password = strings.Repeat("ن", 37)

	f.sendJoin(credentials).RequireFieldError("password", "password_too_long")
}

func TestGetAppLink_RefusesAnUnknownOrMalformedCode(t *testing.T) {
	f := newFixture(t)
	for _, code := range []string{"AAAAAAAAAAAA", "%00", "%FF"} {
		f.getLink(code).RequireError(http.StatusNotFound, "link_unknown")
	}
}

func TestAcceptInvite_PromotedTeacherGainsTheInvitedClasses(t *testing.T) {
	f := newFixture(t)
	invite := f.CreateInvite(api.RoleAdmin, "Amina")
	assignedClassID := f.CreateClass("Seerah", factory.DailySchedule, invite.MembershipID)

	f.sendSignedInJoin(f.Teacher, invite.Code, nil).RequireStatus(http.StatusOK)

	member := testserver.Decode[api.MemberDetails](f.server.Get(f.Admin, "/members/"+f.Teacher.ID.String()))
	require.ElementsMatch(t, []uuid.UUID{f.ClassID, assignedClassID}, member.TaughtClassIds)
}
