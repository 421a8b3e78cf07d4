package member_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// fixture is a school whose class has Adam Nielsen (Learner) and Aisha Khan (Classmate).
type fixture struct {
	*factory.School
	server *testserver.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.New(t)
	return fixture{School: server.CreateSchool(2), server: server}
}

func (f fixture) sendToMember(method string, memberID uuid.UUID, pathSuffix string, body any) testserver.Response {
	return f.server.Send(f.Admin, method, "/members/"+memberID.String()+pathSuffix, body)
}

func (f fixture) getMember(memberID uuid.UUID) api.MemberDetails {
	return testserver.Decode[api.MemberDetails](f.sendToMember(http.MethodGet, memberID, "", nil))
}

func (f fixture) listMemberships(login factory.Member) []api.Membership {
	return testserver.Decode[api.Account](f.server.Get(login, "/me")).Memberships
}

// listRoster returns the names on the register of classID, dayOffset days after today.
func (f fixture) listRoster(classID uuid.UUID, dayOffset int) []string {
	path := "/classes/" + classID.String() + "/sessions/" + f.GetDate(dayOffset).Format(time.DateOnly)
	var names []string
	for _, entry := range testserver.Decode[api.Register](f.server.Get(f.Admin, path)).Entries {
		names = append(names, entry.DisplayName)
	}
	return names
}
