package router_test

var verseAccessCases = map[string]accessCase{
	"getDailyVerse": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/verse/today"}
	}},
}
