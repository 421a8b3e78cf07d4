package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

var classAccessCases = map[string]accessCase{
	"listClasses": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/classes", classSecrets: []string{f.ClassID.String()}}
	}},
	"listSessions": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/sessions", classSecrets: []string{f.ClassID.String()}}
	}},
	"createClass": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/classes", body: api.ClassCreation{ID: uuid.New(), Settings: buildClassInput(f)}}
	}},
	"getClassSettings": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.getClassPath("/settings")}
	}},
	"updateClass": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.getClassPath(""), body: buildClassInput(f)}
	}},
	"archiveClass": {teachingPolicy, buildClassArchiveRequest},
	"restoreClass": {teachingPolicy, buildClassArchiveRequest},
	"deleteClassSchedule": {teachingPolicy, func(f accessFixture) accessRequest {
		f.CreateSchedule(f.ClassID, factory.ParseDate("2027-02-08"), factory.DailySchedule)
		return accessRequest{owner: f.Admin, path: f.getClassPath("/schedules/2027-02-08")}
	}},
	"deleteClass": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/classes/" + f.CreateClass("Empty", factory.DailySchedule).String()}
	}},
}

func buildClassArchiveRequest(f accessFixture) accessRequest {
	return accessRequest{owner: f.Admin, path: f.getClassPath("/archive")}
}

func buildClassInput(f accessFixture) api.ClassInput {
	return api.ClassInput{
		Name:       "Seerah",
		TeacherIds: []uuid.UUID{},
		Schedule:   api.ClassSchedule{ValidFrom: api.NewDate(f.Today), Weekdays: []int{6}, StartTime: "10:00", DurationMin: 60},
	}
}
