package member_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func (f fixture) listMembers(queryString string) api.MemberPage {
	return testserver.Decode[api.MemberPage](f.server.Get(f.Admin, "/members?"+queryString))
}

func (f fixture) listNames(queryString string) []string {
	var names []string
	for _, member := range f.listMembers(queryString).Items {
		names = append(names, member.DisplayName)
	}
	return names
}

func TestListMembers_SearchIgnoresCaseAndDiacritics(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, name := range []string{"Søren Ærø", "Çağrı", "أحمد", "فَاطِمَة", "علی", "İsmail Sa’id"} {
		f.CreateMembership(api.RoleLearner, name)
	}
	for search, expected := range map[string][]string{
		"soren": {"Søren Ærø"}, "cagri": {"Çağrı"}, "احمد": {"أحمد"}, "%": nil, "_": nil, `\`: nil,
		" AERO  SØR ": {"Søren Ærø"}, "فاطمه": {"فَاطِمَة"}, "علي": {"علی"}, "ismail said": {"İsmail Sa’id"}, "sa'id": {"İsmail Sa’id"},
	} {
		require.Equal(t, expected, f.listNames("group=learners&search="+url.QueryEscape(search)), search)
	}
}

func TestListMembers_SeparatesTheGroups(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendToMember(http.MethodPut, f.Learner.ID, "/removal", nil)
	f.sendToMember(http.MethodDelete, f.CreateLearner(f.ClassID, "Erased"), "", nil)

	require.Equal(t, []string{"Aisha Khan"}, f.listNames("group=learners"))
	require.Equal(t, []string{"Amina Said", "Harun Demir"}, f.listNames("group=staff"))
	require.Equal(t, []string{"Adam Nielsen"}, f.listNames("group=removed"))
}

func TestListMembers_PagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.LearnerIDs
	for range api.PageSize {
		expected = append(expected, f.CreateMembership(api.RoleLearner, "Muhammad Ali"))
	}

	firstPage := f.listMembers("group=learners")
	secondPage := f.listMembers("group=learners&cursor=" + *firstPage.NextCursor)

	var actual []uuid.UUID
	for _, member := range append(firstPage.Items, secondPage.Items...) {
		actual = append(actual, member.ID)
	}
	require.ElementsMatch(t, expected, actual)
	require.Nil(t, secondPage.NextCursor)
}

func TestListMembers_NamesOnlyTheClassesThatALearnerHasNotLeft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.EndEnrolments(f.Learner.ID, f.GetDate(-1))
	f.CreateEnrolment(f.CreateClass("Hifz", factory.DailySchedule), f.Learner.ID, f.GetDate(7))

	require.Equal(t, []string{"Hifz"}, f.listMembers("group=learners").Items[0].ClassNames)
}

func TestListClassMembers_HasCurrentAndFutureLearners(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.EndEnrolments(f.Learner.ID, f.GetDate(-1))
	f.CreateEnrolment(f.ClassID, f.CreateMembership(api.RoleLearner, "Nuh"), f.GetDate(7))
	f.CreatePendingEnrolment(f.ClassID, f.CreateMembership(api.RoleLearner, "Hud"), f.Now)

	learners := testserver.Decode[api.ClassMembers](f.server.Get(f.Teacher, "/classes/"+f.ClassID.String()+"/members")).Learners

	require.Len(t, learners, 2)
	require.Equal(t, []string{"Aisha Khan", "Nuh"}, []string{learners[0].DisplayName, learners[1].DisplayName})
}
