package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

const classNoticeTitle = "Bring your mushaf"

// createClassNotice returns the new notice's path.
func createClassNotice(f accessFixture) string {
	return "/notices/" + f.CreateNotice(factory.Notice{ClassID: &f.ClassID, AuthorID: f.Teacher.ID, Title: classNoticeTitle}).String()
}

var noticeAccessCases = map[string]accessCase{
	"listNotices": {ownScopePolicy, func(f accessFixture) accessRequest {
		createClassNotice(f)
		return accessRequest{owner: f.Learner, path: "/notices", classSecrets: []string{classNoticeTitle}}
	}},
	"getNotice": {classMaterialPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: createClassNotice(f), classSecrets: []string{classNoticeTitle}}
	}},
	"createNotice": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/notices", body: api.NewNotice{ID: uuid.New(), ClassID: &f.ClassID, Title: "Title"}}
	}},
	"updateNotice": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: createClassNotice(f), body: api.NoticeText{Title: "Title"}}
	}},
	"deleteNotice": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: createClassNotice(f)}
	}},
}
