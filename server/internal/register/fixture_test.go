package register_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

const (
	present = api.MarkStatusPresent
	absent  = api.MarkStatusAbsent
	late    = api.MarkStatusLate
	excused = api.MarkStatusExcused
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// registerFixture addresses one register, initially today's. Its mark builders refer to the first learner.
type registerFixture struct {
	server *testserver.Server
	school *factory.School
	date   time.Time
}

func newRegisterFixture(t *testing.T, learnerCount int) *registerFixture {
	t.Helper()
	server := testserver.New(t)
	school := server.CreateSchool(learnerCount)
	return &registerFixture{server: server, school: school, date: school.Today}
}

func (f *registerFixture) getPath() string {
	return fmt.Sprintf("/classes/%s/sessions/%s", f.school.ClassID, f.date.Format(time.DateOnly))
}

func (f *registerFixture) newDefaultMark(status api.MarkStatus) api.Mark {
	return api.Mark{LearnerID: f.school.Learner.ID, Status: status}
}

// newExplicitMark returns a mark tapped at offset from the server's current time.
func (f *registerFixture) newExplicitMark(status api.MarkStatus, offset time.Duration) api.Mark {
	return api.Mark{LearnerID: f.school.Learner.ID, Status: status, ClientUpdatedAt: new(f.server.Now().Add(offset))}
}

func (f *registerFixture) sendMarks(caller factory.Member, deviceID string, marks ...api.Mark) testserver.Response {
	return f.server.Send(caller, http.MethodPut, f.getPath()+"/marks", api.MarkUpload{DeviceID: deviceID, Marks: marks})
}

func (f *registerFixture) saveMarks(deviceID string, marks ...api.Mark) api.MergedRegister {
	return testserver.Decode[api.MergedRegister](f.sendMarks(f.school.Teacher, deviceID, marks...))
}

func (f *registerFixture) getRegister() api.Register {
	return testserver.Decode[api.Register](f.server.Get(f.school.Teacher, f.getPath()))
}

func (f *registerFixture) listHistory() []api.MarkEvent {
	return testserver.Decode[api.ListMarkEvents200JSONResponse](f.server.Get(f.school.Teacher, f.getPath()+"/history")).Items
}

func (f *registerFixture) createReport(status api.ReportStatus, classID *uuid.UUID) uuid.UUID {
	return f.school.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.school.Learner.ID, ClassID: classID, Dates: schedule.DateRange{From: f.date, To: f.date}, Status: status,
	})
}

// createPastMarks gives the first learner a mark on each date, keyed by its offset from today.
func (f *registerFixture) createPastMarks(statusByDayOffset map[int]api.MarkStatus) {
	for dayOffset, status := range statusByDayOffset {
		f.school.CreateRegister(factory.Register{
			ClassID: f.school.ClassID, Date: f.school.GetDate(dayOffset), TakenBy: f.school.Teacher.ID,
			LearnerIDs: []uuid.UUID{f.school.Learner.ID}, Statuses: []api.MarkStatus{status},
		})
	}
}

func listNames(entries []api.RegisterEntry) []string {
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = entry.DisplayName
	}
	return names
}
