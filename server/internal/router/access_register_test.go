package router_test

import "hudur.app/server/internal/api"

var registerAccessCases = map[string]accessCase{
	"getRegister": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/sessions/2027-01-05")}
	}},
	"deleteRegister": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.getClassPath("/sessions/2027-01-05")}
	}},
	"saveMarks": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		upload := api.MarkUpload{DeviceID: "phone", Marks: []api.Mark{{LearnerID: f.Learner.ID, Status: api.MarkStatusAbsent}}}
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/sessions/2027-01-05/marks"), body: upload}
	}},
	"listMarkEvents": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/sessions/2027-01-05/history")}
	}},
	"getClassSnapshot": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.getClassPath("/snapshot")}
	}},
}
