package homework_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const day = 24 * time.Hour

func TestMain(m *testing.M) { testserver.RunMain(m) }

// homeworkFixture is a class of three with one homework, "Surah al-Mulk", that is due in a day.
type homeworkFixture struct {
	*factory.School
	server *testserver.Server
	path   string
}

func newHomeworkFixture(t *testing.T) homeworkFixture {
	t.Parallel()
	server := testserver.New(t)
	return homeworkFixture{School: server.CreateSchool(3), server: server}.addHomework("Surah al-Mulk", day)
}

// addHomework returns a copy of the fixture that addresses a new homework.
func (f homeworkFixture) addHomework(title string, dueIn time.Duration) homeworkFixture {
	f.path = "/homework/" + f.CreateHomework(factory.Homework{ClassID: f.ClassID, TeacherID: f.Teacher.ID, Title: title, DueAt: f.Now.Add(dueIn)}).String()
	return f
}

func (f homeworkFixture) createPhoto(uploader factory.Member) uuid.UUID {
	return f.CreateFile(f.server.Media, uploader.ID, "page.jpg", []byte("\xff\xd8\xff"))
}

func (f homeworkFixture) submitHomework(learner factory.Member, text string, photoKeys ...uuid.UUID) testserver.Response {
	return f.server.Send(learner, http.MethodPut, f.path+"/submission", api.SubmissionContent{Text: text, PhotoKeys: append([]uuid.UUID{}, photoKeys...)})
}

func (f homeworkFixture) returnSubmission(learnerID uuid.UUID, result api.SubmissionResult) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPut, f.path+"/learners/"+learnerID.String()+"/result", result)
}

func (f homeworkFixture) getHomework(caller factory.Member) api.Homework {
	return testserver.Decode[api.Homework](f.server.Get(caller, f.path))
}

func (f homeworkFixture) listEntries() []api.HomeworkEntry {
	return testserver.Decode[api.HomeworkEntryList](f.server.Get(f.Teacher, f.path+"/learners")).Items
}

func (f homeworkFixture) listTitles(caller factory.Member, path string) []string {
	var titles []string
	for _, item := range testserver.Decode[api.HomeworkList](f.server.Get(caller, path)).Items {
		titles = append(titles, item.Title)
	}
	return titles
}
