package account_test

import (
	"net/http"
	"testing"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

type fixture struct {
	*factory.School
	server *testserver.Server
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testserver.New(t)
	return fixture{School: server.CreateSchool(3), server: server}
}

// newWorkerFixture returns a fixture on its own database, whose jobs run.
func newWorkerFixture(t *testing.T) fixture {
	t.Parallel()
	server := testserver.NewIsolated(t)
	server.StartBackground()
	return fixture{School: server.CreateSchool(3), server: server}
}

func (f fixture) sendJoin(credentials api.JoinCredentials) testserver.Response {
	return f.server.Send(testserver.SignedOut, http.MethodPost, "/auth/join", credentials)
}

// joinSignedOut returns the joined membership, signed in.
func (f fixture) joinSignedOut(credentials api.JoinCredentials) factory.Member {
	result := testserver.Decode[api.JoinAuthentication](f.sendJoin(credentials))
	return factory.Member{ID: result.MembershipID, UserID: result.Account.ID, Token: result.Token, Email: credentials.Email, Password: credentials.Password}
}

func (f fixture) sendSignedInJoin(caller factory.Member, code string, enrolment *api.JoinEnrolmentDraft) testserver.Response {
	return f.server.Send(caller, http.MethodPost, "/me/join", api.JoinRequest{Code: code, Enrolment: enrolment})
}

func (f fixture) newEnrolmentCredentials(displayName string) api.JoinCredentials {
	return factory.NewJoinCredentials(f.CreateJoinLink().Code, factory.NewJoinEnrolment(f.ClassID, displayName))
}

func (f fixture) getLink(code string) testserver.Response {
	return f.server.Get(testserver.SignedOut, "/auth/links/"+code)
}

func (f fixture) getAccount(caller factory.Member) api.Account {
	return testserver.Decode[api.Account](f.server.Get(caller, "/me"))
}

func (f fixture) listClasses(caller factory.Member) []api.SchoolClass {
	return testserver.Decode[api.ClassList](f.server.Get(caller, "/classes")).Items
}

func (f fixture) listEnrolments(caller factory.Member) []api.JoinEnrolment {
	return testserver.Decode[api.JoinEnrolmentList](f.server.Get(caller, "/join-enrolments")).Items
}
