package router_test

var classAccessCases = map[string]accessCase{
	"listClasses": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/classes", classSecrets: []string{f.ClassID.String()}}
	}},
	"listSessions": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/sessions", classSecrets: []string{f.ClassID.String()}}
	}},
}
