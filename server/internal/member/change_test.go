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

func (f fixture) createLearner(body api.LearnerCreation) testserver.Response {
	return f.server.Send(f.Admin, http.MethodPost, "/members", body)
}

func (f fixture) changeRole(memberID uuid.UUID, role api.MemberRoleChangeRole) testserver.Response {
	return f.sendToMember(http.MethodPut, memberID, "/role", api.MemberRoleChange{Role: role})
}

func TestCreateLearner_NeedsOnlyAName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createLearner(api.LearnerCreation{ID: uuid.New(), DisplayName: " Nuh "}).RequireStatus(http.StatusNoContent)

	require.Contains(t, f.listNames("group=learners"), "Nuh")
}

func TestCreateLearner_RetryEnrolsOneLearnerFromToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := api.LearnerCreation{ID: uuid.New(), DisplayName: "Nuh", ClassID: &f.ClassID}

	for range 2 {
		f.createLearner(body).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, []string{"Adam Nielsen", "Aisha Khan", "Nuh"}, f.listRoster(f.ClassID, 0))
	require.NotContains(t, f.listRoster(f.ClassID, -1), "Nuh")
}

func TestCreateLearner_StoresNothingForAnotherMasjidsClass(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createLearner(api.LearnerCreation{ID: uuid.New(), DisplayName: "Nuh", ClassID: &f.server.CreateSchool(2).ClassID}).RequireStatus(http.StatusNotFound)

	require.NotContains(t, f.listNames("group=learners"), "Nuh")
}

func TestUpdateMember_SetsNameAndGuardianContact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendToMember(http.MethodPut, f.Learner.ID, "", api.MemberInput{DisplayName: "Adam Holm", GuardianContact: "+4500000000"})

	member := f.getMember(f.Learner.ID)
	require.Equal(t, []string{"Adam Holm", "+4500000000"}, []string{member.DisplayName, member.GuardianContact})
}

func TestChangeMemberRole_TransfersTheAdminRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeRole(f.Teacher.ID, api.MemberRoleChangeRoleAdmin).RequireStatus(http.StatusNoContent)
	f.changeRole(f.Admin.ID, api.MemberRoleChangeRoleTeacher).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.RoleAdmin, f.listMemberships(f.Teacher)[0].Role)
	require.Equal(t, api.RoleTeacher, f.listMemberships(f.Admin)[0].Role)
}

func TestChangeMemberRole_KeepsTheLastAdmin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeRole(f.Admin.ID, api.MemberRoleChangeRoleTeacher).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestChangeMemberRole_RefusesALearner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.changeRole(f.Learner.ID, api.MemberRoleChangeRoleAdmin).RequireStatus(http.StatusUnprocessableEntity)
}

func TestDetachMemberLogin_KeepsTheLearnerAndTheLoginsOtherChild(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sibling := f.AttachLogin(f.CreateLearner(f.ClassID, "Nuh"), f.Learner)

	f.sendToMember(http.MethodDelete, f.Learner.ID, "/login", nil).RequireStatus(http.StatusNoContent)

	f.server.Get(f.Learner, "/classes").RequireStatus(http.StatusNotFound)
	f.server.Get(sibling, "/classes").RequireStatus(http.StatusOK)
	require.Contains(t, f.listRoster(f.ClassID, 0), "Adam Nielsen")
}

func TestDetachMemberLogin_RefusesStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendToMember(http.MethodDelete, f.Admin.ID, "/login", nil).RequireStatus(http.StatusUnprocessableEntity)
}

func TestRestoreMember_GivesALearnersLoginAccessAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendToMember(http.MethodPut, f.Learner.ID, "/removal", nil).RequireStatus(http.StatusNoContent)

	f.sendToMember(http.MethodDelete, f.Learner.ID, "/removal", nil).RequireStatus(http.StatusNoContent)

	require.Len(t, f.listMemberships(f.Learner), 1)
}

func TestCreateLearner_RetryStoresAnEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, otherClassID := uuid.New(), f.CreateClass("Hifz", factory.DailySchedule)
	f.createLearner(api.LearnerCreation{ID: id, DisplayName: "Nuh", ClassID: &f.ClassID}).RequireStatus(http.StatusNoContent)

	f.createLearner(api.LearnerCreation{ID: id, DisplayName: "Nuh Ali", ClassID: &otherClassID}).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Nuh Ali"}, f.listRoster(otherClassID, 0))
	require.NotContains(t, f.listRoster(f.ClassID, 0), "Nuh Ali")
}
