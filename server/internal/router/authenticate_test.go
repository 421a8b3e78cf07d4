package router_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const oneDay = 24 * time.Hour

func TestMain(m *testing.M) { testserver.RunMain(m) }

func TestAuthenticate_TokenExpiresAfter180DaysUnused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	server.Clock.Advance(180 * oneDay)

	server.Get(teacher, "/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAuthenticate_UseExtendsTheToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	for range 2 {
		server.Clock.Advance(179 * oneDay)
		server.Get(teacher, "/classes").RequireStatus(http.StatusOK)
	}
}

func TestAuthenticate_MembershipHeaderIsOptionalWithOneMembership(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	server.Get(factory.Member{Token: teacher.Token}, "/classes").RequireStatus(http.StatusOK)
}

func TestAuthenticate_MembershipHeaderIsRequiredWithSeveralMemberships(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(3)
	school.AttachLogin(school.LearnerIDs[2], school.Teacher)

	server.Get(factory.Member{Token: school.Teacher.Token}, "/classes").RequireError(http.StatusUnprocessableEntity, "membership_required")
}

func TestAuthenticate_RefusesAnotherUsersMembership(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)

	server.Get(factory.Member{Token: school.Learner.Token, ID: school.Admin.ID}, "/classes").RequireStatus(http.StatusNotFound)
}

func TestAuthenticate_TeacherActingAsTheirChildHasTheLearnerScope(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(3)
	child := school.AttachLogin(school.LearnerIDs[2], school.Teacher)

	server.Get(child, "/classes/"+school.ClassID.String()+"/snapshot").RequireStatus(http.StatusNotFound)
}

func TestAuthenticate_RefusesMembersOfASuspendedMasjid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	school.Exec(`UPDATE masjids SET status = 'suspended' WHERE id = $1`, school.ID)

	server.Get(school.Admin, "/classes").RequireError(http.StatusForbidden, "masjid_suspended")
	require.True(t, testserver.Decode[api.Account](server.Get(school.Admin, "/me")).Memberships[0].IsSuspended)
}
