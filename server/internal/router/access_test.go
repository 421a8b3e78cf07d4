package router_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// statusSuccess stands for any 2xx status: the caller may use the operation within their own scope.
const statusSuccess = http.StatusOK

// accessPolicy is the expected status for each kind of caller who must not reach the record.
type accessPolicy struct {
	signedOut, foreignAdmin, otherTeacher, classmate, removedMember int
}

var (
	// publicPolicy is for an operation that needs no session token.
	publicPolicy = accessPolicy{statusSuccess, statusSuccess, statusSuccess, statusSuccess, statusSuccess}
	// loginPolicy is for an operation on the caller's own login.
	loginPolicy = accessPolicy{http.StatusUnauthorized, statusSuccess, statusSuccess, statusSuccess, statusSuccess}
	// ownScopePolicy is for an operation that every member may use, and that filters by the caller.
	ownScopePolicy = newMemberPolicy(statusSuccess, statusSuccess, statusSuccess)
	// hiddenRecordPolicy is for a record that none of the callers can see.
	hiddenRecordPolicy = newMemberPolicy(http.StatusNotFound, http.StatusNotFound, http.StatusNotFound)
	// classMaterialPolicy is for reading what a whole class may see.
	classMaterialPolicy = newMemberPolicy(http.StatusNotFound, http.StatusNotFound, statusSuccess)
	// teachingPolicy is for a teacher's action on a record that the class's learners can see.
	teachingPolicy = newMemberPolicy(http.StatusNotFound, http.StatusNotFound, http.StatusForbidden)
	// adminPolicy is for an admin's operation on their own masjid, with no record id in the request.
	adminPolicy = newMemberPolicy(statusSuccess, http.StatusForbidden, http.StatusForbidden)
)

func newMemberPolicy(foreignAdmin, otherTeacher, classmate int) accessPolicy {
	return accessPolicy{http.StatusUnauthorized, foreignAdmin, otherTeacher, classmate, http.StatusNotFound}
}

// accessFixture is the school whose records the request addresses. They belong to its class and to
// its Learner.
type accessFixture struct {
	*factory.School
	server *testserver.Server
	// caller is who will send the request.
	caller factory.Member
}

func (f accessFixture) getClassPath(suffix string) string {
	return "/classes/" + f.ClassID.String() + suffix
}

// accessRequest is a request that succeeds when owner sends it.
type accessRequest struct {
	owner factory.Member
	path  string
	body  any
	// classSecrets must be absent from responses to callers outside the class.
	classSecrets []string
	// secrets must be absent from responses to every caller but owner.
	secrets []string
}

type accessCase struct {
	policy       accessPolicy
	buildRequest func(f accessFixture) accessRequest
}

func listAccessCases() map[string]accessCase {
	cases := map[string]accessCase{}
	for _, featureCases := range []map[string]accessCase{
		absenceAccessCases,
		accountAccessCases,
		calendarAccessCases,
		classAccessCases,
		exportAccessCases,
		fileAccessCases,
		homeworkAccessCases,
		importerAccessCases,
		inviteAccessCases,
		memberAccessCases,
		noticeAccessCases,
		notificationAccessCases,
		officeAccessCases,
		quizAccessCases,
		registerAccessCases,
		resourceAccessCases,
		verseAccessCases,
	} {
		maps.Copy(cases, featureCases)
	}
	return cases
}

func listMethodsByOperationID() map[string]string {
	methods := map[string]string{}
	for _, pathItem := range factory.Must(api.GetSpec()).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			methods[operation.OperationID] = method
		}
	}
	return methods
}

func TestAccess_EveryOperationHasACase(t *testing.T) {
	t.Parallel()
	require.ElementsMatch(t, slices.Collect(maps.Keys(listMethodsByOperationID())), slices.Collect(maps.Keys(listAccessCases())))
}

func TestAccess_UnauthorisedCallersAreRefused(t *testing.T) {
	t.Parallel()
	methods := listMethodsByOperationID()
	for operationID, testCase := range listAccessCases() {
		for _, kind := range listCallerKinds(testCase.policy) {
			t.Run(operationID+"/"+kind.name, func(t *testing.T) {
				t.Parallel()
				server := testserver.New(t)
				fixture := accessFixture{School: server.CreateSchool(2), server: server}
				fixture.caller = kind.createCaller(fixture)
				request := testCase.buildRequest(fixture)

				response := server.Send(fixture.caller, methods[operationID], request.path, request.body)

				require.Equal(t, kind.expectedStatus, normalizeStatus(response.Status), "body: %s", response.Body)
				secrets := request.secrets
				if !kind.isInClass {
					secrets = slices.Concat(secrets, request.classSecrets)
				}
				for _, secret := range secrets {
					require.NotContains(t, string(response.Body), secret)
				}
			})
		}
	}
}

// This test proves that each case's request is valid, so that a refusal is due to the caller.
func TestAccess_OwnerSucceeds(t *testing.T) {
	t.Parallel()
	methods := listMethodsByOperationID()
	for operationID := range listAccessCases() {
		t.Run(operationID, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			request := buildValidRequest(server, operationID)

			response := server.Send(request.owner, methods[operationID], request.path, request.body)

			require.Equal(t, statusSuccess, normalizeStatus(response.Status), "body: %s\nlog: %s", response.Body, server.Log)
			for _, secret := range slices.Concat(request.secrets, request.classSecrets) {
				require.Contains(t, string(response.Body), secret)
			}
		})
	}
}

func normalizeStatus(status int) int {
	if status < http.StatusMultipleChoices {
		return statusSuccess
	}
	return status
}

type callerKind struct {
	name           string
	expectedStatus int
	isInClass      bool
	createCaller   func(f accessFixture) factory.Member
}

func listCallerKinds(policy accessPolicy) []callerKind {
	return []callerKind{
		{"signed out", policy.signedOut, false, func(accessFixture) factory.Member { return testserver.SignedOut }},
		{"foreign admin", policy.foreignAdmin, false, func(f accessFixture) factory.Member { return f.server.CreateSchool(2).Admin }},
		{"other teacher", policy.otherTeacher, false, createOtherTeacher},
		{"classmate", policy.classmate, true, func(f accessFixture) factory.Member { return f.Classmate }},
		{"removed member", policy.removedMember, false, createRemovedAdmin},
	}
}

func createOtherTeacher(f accessFixture) factory.Member {
	teacher := f.CreateMember(api.RoleTeacher, "Other Teacher")
	f.CreateClass("Other class", factory.DailySchedule, teacher.ID)
	return teacher
}

func createRemovedAdmin(f accessFixture) factory.Member {
	admin := f.CreateMember(api.RoleAdmin, "Removed Admin")
	f.Exec(`UPDATE memberships SET status = 'removed' WHERE id = $1`, admin.ID)
	return admin
}
