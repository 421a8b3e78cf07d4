package homework_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/testserver"
)

func (f homeworkFixture) postHomework(body api.NewHomework) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, "/classes/"+f.ClassID.String()+"/homework", body)
}

func TestCreateHomework_RetryMakesOneRecordAndOneNotification(t *testing.T) {
	fixture := newHomeworkFixture(t)
	body := api.NewHomework{ID: uuid.New(), Title: " Qalqalah ", DueAt: fixture.Now.Add(2 * day)}

	fixture.postHomework(body).RequireStatus(http.StatusCreated)
	fixture.postHomework(body).RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"Surah al-Mulk", "Qalqalah"}, fixture.listTitles(fixture.Learner, "/homework"))
	require.Equal(t, 1, fixture.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventHomeworkSet, SubjectID: body.ID}))
}

func TestCreateHomework_IDOfAnotherMasjidsHomeworkIsNotFound(t *testing.T) {
	fixture := newHomeworkFixture(t)
	foreign := fixture.server.CreateSchool(2)
	foreignID := foreign.CreateHomework(factory.Homework{ClassID: foreign.ClassID, TeacherID: foreign.Teacher.ID})

	fixture.postHomework(api.NewHomework{ID: foreignID, Title: "Qalqalah", DueAt: fixture.Now}).RequireStatus(http.StatusNotFound)
}

func TestCreateHomework_ImplausibleDueYearIsRefused(t *testing.T) {
	fixture := newHomeworkFixture(t)

	response := fixture.postHomework(api.NewHomework{ID: uuid.New(), Title: "Qalqalah", DueAt: factory.ParseInstant("9999-12-31T23:00:00Z")})

	response.RequireFieldError("dueAt", "invalid")
}

func TestUpdateHomework_LaterDueTimeClearsTheLateFlag(t *testing.T) {
	fixture := newHomeworkFixture(t).addHomework("Qalqalah", -day)
	fixture.submitHomework(fixture.Learner, "answer")

	fixture.server.Send(fixture.Teacher, http.MethodPut, fixture.path, api.HomeworkUpdate{Title: "Qalqalah", DueAt: fixture.Now.Add(day)})

	require.False(t, fixture.getHomework(fixture.Learner).Submission.Late)
}

func TestDeleteHomework_HidesItsSubmissionsPhotos(t *testing.T) {
	fixture := newHomeworkFixture(t)
	photoKey := fixture.createPhoto(fixture.Learner)
	fixture.submitHomework(fixture.Learner, "", photoKey).RequireStatus(http.StatusOK)

	fixture.server.Send(fixture.Teacher, http.MethodDelete, fixture.path, nil).RequireStatus(http.StatusNoContent)

	fixture.server.Get(fixture.Teacher, "/files/"+photoKey.String()).RequireStatus(http.StatusNotFound)
}

func TestCreateHomework_RetryStoresAnEdit(t *testing.T) {
	fixture := newHomeworkFixture(t)
	body := api.NewHomework{ID: uuid.New(), Title: "Qalqalah", DueAt: fixture.Now.Add(2 * day)}
	fixture.postHomework(body).RequireStatus(http.StatusCreated)
	body.Title = "Ghunnah"

	fixture.postHomework(body).RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"Surah al-Mulk", "Ghunnah"}, fixture.listTitles(fixture.Learner, "/homework"))
}

func TestCreateHomework_RetryInAnotherClassNotifiesAgain(t *testing.T) {
	fixture := newHomeworkFixture(t)
	body := api.NewHomework{ID: uuid.New(), Title: "Qalqalah", DueAt: fixture.Now.Add(2 * day)}
	fixture.postHomework(body).RequireStatus(http.StatusCreated)
	fixture.ClassID = fixture.CreateClass("Seerah", factory.DailySchedule, fixture.Teacher.ID)

	fixture.postHomework(body).RequireStatus(http.StatusCreated)

	require.Equal(t, 2, fixture.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventHomeworkSet, SubjectID: body.ID}))
}
