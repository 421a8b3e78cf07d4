package member_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// requestFixture adds Soren, who has a pending enrolment in the class.
type requestFixture struct {
	fixture
	requester   factory.Member
	enrolmentID uuid.UUID
}

func newRequestFixture(t *testing.T) requestFixture {
	t.Helper()
	f := newFixture(t)
	requester := f.CreateMember(api.RoleLearner, "Soren")
	return requestFixture{f, requester, f.CreatePendingEnrolment(f.ClassID, requester.ID, f.Now)}
}

func (f requestFixture) approveRequest(existingLearnerID *uuid.UUID) testserver.Response {
	body := api.EnrolmentApproval{ExistingLearnerID: existingLearnerID}
	return f.server.Send(f.Admin, http.MethodPut, "/enrolments/"+f.enrolmentID.String()+"/approval", body)
}

func (f requestFixture) declineRequest() testserver.Response {
	return f.server.Send(f.Admin, http.MethodPut, "/enrolments/"+f.enrolmentID.String()+"/refusal", nil)
}

func (f requestFixture) listRequests() []api.PendingEnrolment {
	return testserver.Decode[api.PendingEnrolmentList](f.server.Get(f.Admin, "/enrolments/pending")).Items
}

func TestListPendingEnrolments_FlagsANameThatTheMasjidHas(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	require.False(t, f.listRequests()[0].HasDuplicateName)

	f.CreateMembership(api.RoleLearner, "Søren")

	require.True(t, f.listRequests()[0].HasDuplicateName)
}

func TestApproveEnrolment_EnrolsFromTheDayOfApproval(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.server.Clock.Set(f.Now.AddDate(0, 0, 3))

	f.approveRequest(nil).RequireStatus(http.StatusNoContent)

	require.NotContains(t, f.listRoster(f.ClassID, 2), "Soren")
	require.Contains(t, f.listRoster(f.ClassID, 3), "Soren")
}

func TestApproveEnrolment_RetrySucceeds(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	learnerID := f.CreateLearner(f.ClassID, "Søren")

	for range 2 {
		f.approveRequest(&learnerID).RequireStatus(http.StatusNoContent)
	}
}

func TestApproveEnrolment_RefusesADeclinedRequest(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.declineRequest()

	f.approveRequest(nil).RequireError(http.StatusUnprocessableEntity, "enrolment_already_decided")
}

func TestDeclineEnrolment_LeavesTheRequesterWithNoClass(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	f.declineRequest().RequireStatus(http.StatusNoContent)

	require.Empty(t, f.listRequests())
	require.Empty(t, testserver.Decode[api.ClassList](f.server.Get(f.requester, "/classes")).Items)
}

func TestApproveEnrolment_AttachesTheLoginToAnExistingLearner(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	learnerID := f.CreateLearner(f.ClassID, "Søren")

	f.approveRequest(&learnerID).RequireStatus(http.StatusNoContent)

	memberships := f.listMemberships(f.requester)
	require.Len(t, memberships, 1)
	require.Equal(t, learnerID, memberships[0].ID)
}

func TestApproveEnrolment_ExistingLearnerKeepsTheirStartDate(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	learnerID := f.CreateLearner(f.ClassID, "Søren")

	f.approveRequest(&learnerID).RequireStatus(http.StatusNoContent)

	enrolments := f.getMember(learnerID).Enrolments
	require.Len(t, enrolments, 1)
	require.Equal(t, f.GetDate(-90), enrolments[0].StartsOn.Time)
}

func TestApproveEnrolment_ExistingLearnerTakesOverTheOtherRequestsAndContact(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.Exec(`UPDATE memberships SET guardian_contact = '+4500000000' WHERE id = $1`, f.requester.ID)
	f.CreatePendingEnrolment(f.CreateClass("Hifz", factory.DailySchedule), f.requester.ID, f.Now)
	learnerID := f.CreateMembership(api.RoleLearner, "Søren")

	f.approveRequest(&learnerID).RequireStatus(http.StatusNoContent)

	request := f.listRequests()[0]
	require.Equal(t, []string{"Søren", "Hifz", "+4500000000"}, []string{request.DisplayName, request.ClassName, request.GuardianContact})
}

func TestApproveEnrolment_NeverReplacesAnotherLogin(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	f.approveRequest(&f.Learner.ID).RequireError(http.StatusUnprocessableEntity, "other_login_attached")
}

func TestApproveEnrolment_NeverDeletesARequesterWithRecords(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.CreateEnrolment(f.CreateClass("Hifz", factory.DailySchedule), f.requester.ID, f.Today)
	learnerID := f.CreateMembership(api.RoleLearner, "Søren")

	f.approveRequest(&learnerID).RequireError(http.StatusUnprocessableEntity, "requester_has_records")

	require.Nil(t, f.getMember(learnerID).LoginEmail)
}

func TestApproveEnrolment_ExistingLearnerMustBeALearnerOfTheMasjid(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	f.approveRequest(new(f.CreateMembership(api.RoleAdmin, "Søren"))).RequireStatus(http.StatusNotFound)
	f.approveRequest(new(f.server.CreateSchool(2).CreateMembership(api.RoleLearner, "Søren"))).RequireStatus(http.StatusNotFound)
}

func TestDeclineEnrolment_FlagsTheRequesterInTheMemberList(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	f.declineRequest()

	members := testserver.Decode[api.MemberPage](f.server.Get(f.Admin, "/members?group=learners")).Items
	require.False(t, members[0].IsDeclined)
	require.True(t, members[len(members)-1].IsDeclined)
}
