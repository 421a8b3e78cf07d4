package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// requestOtherClass makes Learner ask for a second class.
func (f fixture) requestOtherClass() *api.JoinEnrolmentDraft {
	enrolment := factory.NewJoinEnrolment(f.CreateClass("Seerah", factory.DailySchedule), "Ignored")
	enrolment.LearnerID = f.Learner.ID
	f.sendSignedInJoin(f.Learner, f.CreateJoinLink().Code, enrolment).RequireStatus(http.StatusOK)
	return enrolment
}

func TestJoin_CreatesAPendingEnrolmentWithNoAccessToTheClass(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")

	learner := f.joinSignedOut(credentials)

	expected := api.JoinEnrolment{ID: credentials.Enrolment.ID, ClassName: "Qur’an 2", Status: api.JoinEnrolmentStatusPending}
	require.Equal(t, []api.JoinEnrolment{expected}, f.listEnrolments(learner))
	require.Empty(t, f.listClasses(learner))
}

func TestJoin_OneEmailAsksForThreeChildren(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("")

	var child factory.Member
	for _, name := range []string{"Idris", "Layla", "Musa"} {
		credentials.Enrolment = factory.NewJoinEnrolment(f.ClassID, name)
		child = f.joinSignedOut(credentials)
		require.Len(t, f.listEnrolments(child), 1)
	}

	require.Len(t, f.getAccount(child).Memberships, 3)
}

func TestJoin_IgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	credentials.Email, credentials.Password = " "+strings.ToUpper(f.Teacher.Email)+" ", f.Teacher.Password

	require.Equal(t, f.Teacher.UserID, f.joinSignedOut(credentials).UserID)
}

func TestJoin_RetryCreatesNothingMore(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	f.joinSignedOut(credentials)

	learner := f.joinSignedOut(credentials)

	require.Len(t, f.getAccount(learner).Memberships, 1)
	require.Len(t, f.listEnrolments(learner), 1)
}

func TestJoin_RetryStoresAnEdit(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	f.joinSignedOut(credentials)
	credentials.Enrolment.DisplayName, credentials.Enrolment.ClassID = "Idris Noor", f.CreateClass("Hifz", factory.DailySchedule)

	learner := f.joinSignedOut(credentials)

	require.Equal(t, "Idris Noor", f.getAccount(learner).Memberships[0].DisplayName)
	require.Equal(t, "Hifz", f.listEnrolments(learner)[0].ClassName)
}

func TestJoin_ExistingLearnerAsksForAnotherClass(t *testing.T) {
	f := newFixture(t)

	f.requestOtherClass()

	require.Len(t, f.getAccount(f.Learner).Memberships, 1)
	require.Equal(t, "Seerah", f.listEnrolments(f.Learner)[0].ClassName)
}

func TestJoin_RefusesTheSameNameAndClassOnOneLogin(t *testing.T) {
	f := newFixture(t)
	enrolment := factory.NewJoinEnrolment(f.ClassID, strings.ToUpper(f.Learner.DisplayName))

	f.sendSignedInJoin(f.Learner, f.CreateJoinLink().Code, enrolment).RequireFieldError("enrolment.classId", "join_duplicate")
}

func TestJoin_DeclinedLearnerCanAskAgain(t *testing.T) {
	f := newFixture(t)
	enrolment := f.requestOtherClass()
	f.Exec(`UPDATE enrolments SET status = 'declined' WHERE id = $1`, enrolment.ID)
	enrolment.ID = uuid.New()

	f.sendSignedInJoin(f.Learner, f.CreateJoinLink().Code, enrolment).RequireStatus(http.StatusOK)
}

func TestJoin_RefusesAnotherUsersLearnerAndCreatesNoLogin(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	credentials.Enrolment.LearnerID = f.LearnerIDs[2]

	f.sendJoin(credentials).RequireStatus(http.StatusNotFound)

	signIn(f.server, credentials.Email, credentials.Password).RequireStatus(http.StatusUnauthorized)
}

func TestJoin_RefusesAClassThatTheLinkDoesNotOffer(t *testing.T) {
	f := newFixture(t)
	link := f.CreateJoinLink()
	f.Exec(`UPDATE join_links SET class_id = $1 WHERE id = $2`, f.ClassID, link.ID)

	for _, classID := range []uuid.UUID{f.CreateClass("Seerah", factory.DailySchedule), f.server.CreateSchool(2).ClassID} {
		f.sendSignedInJoin(f.Teacher, link.Code, factory.NewJoinEnrolment(classID, "Idris")).RequireStatus(http.StatusNotFound)
	}
}

func TestJoin_RequiresAnEnrolmentWithAJoinLink(t *testing.T) {
	f := newFixture(t)

	f.sendSignedInJoin(f.Teacher, f.CreateJoinLink().Code, nil).RequireFieldError("enrolment", "required")
}

func TestJoin_RefusesAnIDThatIsNotARandomUUID(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	credentials.Enrolment.LearnerID = uuid.MustParse("11111111-1111-0111-0111-111111111111")

	f.sendJoin(credentials).RequireFieldError("enrolment.learnerId", "invalid")
}

func TestJoin_RefusesANameOfUnicodeSpaces(t *testing.T) {
	f := newFixture(t)

	f.sendJoin(f.newEnrolmentCredentials("\u00a0")).RequireFieldError("enrolment.displayName", "invalid")
}

func TestJoin_AllowsThreeHundredRequestsFromOneAddress(t *testing.T) {
	f := newFixture(t)
	for range 299 {
		f.sendJoin(factory.NewJoinCredentials("UNKNOWN", nil))
	}

	f.sendJoin(f.newEnrolmentCredentials("Idris")).RequireStatus(http.StatusOK)
	f.sendJoin(f.newEnrolmentCredentials("Layla")).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestGetAppLink_OmitsArchivedClasses(t *testing.T) {
	f := newFixture(t)
	f.Exec(`UPDATE classes SET archived_on = $1 WHERE id = $2`, f.Today, f.CreateClass("Seerah", factory.DailySchedule))

	link := testserver.Decode[api.AppLink](f.getLink(f.CreateJoinLink().Code))

	expected := api.JoinLinkClass{ID: f.ClassID, Name: "Qur’an 2", Weekdays: factory.DailySchedule.Weekdays, StartTime: "10:00"}
	require.Equal(t, []api.JoinLinkClass{expected}, link.Join.Classes)
}

func TestListJoinEnrolments_ShowsAnAnswerUntilItIsDismissed(t *testing.T) {
	f := newFixture(t)
	enrolment := f.requestOtherClass()
	f.Exec(`UPDATE enrolments SET status = 'approved' WHERE id = $1`, enrolment.ID)
	require.Equal(t, api.JoinEnrolmentStatusApproved, f.listEnrolments(f.Learner)[0].Status)

	f.server.Send(f.Learner, http.MethodDelete, "/join-enrolments/"+enrolment.ID.String(), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.listEnrolments(f.Learner))
	require.Len(t, f.listClasses(f.Learner), 2)
}

func TestJoin_RequestAfterADeclinedOneStoresItsContact(t *testing.T) {
	f := newFixture(t)
	credentials := f.newEnrolmentCredentials("Idris")
	credentials.Enrolment.GuardianContact = "0001"
	f.Exec(`UPDATE enrolments SET status = 'declined' WHERE learner_id = $1`, f.joinSignedOut(credentials).ID)
	credentials.Enrolment.ID, credentials.Enrolment.GuardianContact = uuid.New(), "0002"

	learner := f.joinSignedOut(credentials)

	require.Equal(t, "0002", testserver.Decode[api.MemberDetails](f.server.Get(f.Admin, "/members/"+learner.ID.String())).GuardianContact)
}
