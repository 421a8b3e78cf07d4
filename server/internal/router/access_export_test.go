package router_test

var exportAccessCases = map[string]accessCase{
	"exportRecords": {adminPolicy, func(f accessFixture) accessRequest {
		f.CreateLearner(f.ClassID, "Private Learner")
		return accessRequest{owner: f.Admin, path: "/exports/learners", secrets: []string{"Private Learner"}}
	}},
}
