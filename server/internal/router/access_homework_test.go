package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

// submittedHomework is homework for which the fixture's Learner has submitted a photo.
type submittedHomework struct {
	id, submissionID, photoKey uuid.UUID
}

func (f accessFixture) createSubmittedHomework() submittedHomework {
	id := f.CreateHomework(factory.Homework{ClassID: f.ClassID, TeacherID: f.Teacher.ID})
	photoKey := f.CreateFile(f.server.Media, f.Learner.ID, "page.jpg", nil)
	submissionID := f.CreateSubmission(factory.Submission{HomeworkID: id, LearnerID: f.Learner.ID, PhotoKeys: []uuid.UUID{photoKey}, SubmittedAt: &f.Now})
	return submittedHomework{id, submissionID, photoKey}
}

func (h submittedHomework) getPath(suffix string) string {
	return "/homework/" + h.id.String() + suffix
}

func (h submittedHomework) buildReadRequest(owner factory.Member, path string) accessRequest {
	return accessRequest{owner: owner, path: path, classSecrets: []string{h.id.String()}, secrets: []string{h.submissionID.String(), owner.ID.String()}}
}

var homeworkAccessCases = map[string]accessCase{
	"listHomework": {ownScopePolicy, func(f accessFixture) accessRequest {
		return f.createSubmittedHomework().buildReadRequest(f.Learner, "/homework")
	}},
	"listDueHomework": {ownScopePolicy, func(f accessFixture) accessRequest {
		return f.createSubmittedHomework().buildReadRequest(f.Learner, "/due-homework")
	}},
	"getHomework": {classMaterialPolicy, func(f accessFixture) accessRequest {
		homework := f.createSubmittedHomework()
		return homework.buildReadRequest(f.Learner, homework.getPath(""))
	}},
	"createHomework": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/homework"), body: api.NewHomework{ID: uuid.New(), Title: "Title", DueAt: f.Now}}
	}},
	"updateHomework": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.createSubmittedHomework().getPath(""), body: api.HomeworkUpdate{Title: "Title", DueAt: f.Now}}
	}},
	"deleteHomework": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.createSubmittedHomework().getPath("")}
	}},
	"submitHomework": {classMaterialPolicy, func(f accessFixture) accessRequest {
		homework, content := f.createSubmittedHomework(), api.SubmissionContent{Text: "answer", PhotoKeys: []uuid.UUID{}}
		return accessRequest{owner: f.Learner, path: homework.getPath("/submission"), body: content, secrets: []string{homework.submissionID.String()}}
	}},
	"listHomeworkEntries": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.createSubmittedHomework().getPath("/learners")}
	}},
	"returnSubmission": {teachingPolicy, func(f accessFixture) accessRequest {
		path := f.createSubmittedHomework().getPath("/learners/" + f.Learner.ID.String() + "/result")
		return accessRequest{owner: f.Teacher, path: path, body: api.SubmissionResult{Revision: 1, Mark: new(90)}}
	}},
	"getSubmission": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/submissions/" + f.createSubmittedHomework().submissionID.String()}
	}},
}
