package notification_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/notification"
	"hudur.app/server/internal/push"
	"hudur.app/server/internal/testserver"
)

// afternoon is 14:00 in Copenhagen, after that day's class.
const afternoon = "2027-01-09T14:00:00+01:00"

func TestMain(m *testing.M) { testserver.RunMain(m) }

type pushFixture struct {
	*factory.School
	server    *testserver.Server
	t         *testing.T
	isStarted bool
}

// newPushFixture returns a school with a daily class at 10:00. No job runs before runJobs.
func newPushFixture(t *testing.T, startTime string) *pushFixture {
	server := testserver.NewIsolated(t)
	server.Clock.Set(factory.ParseInstant(startTime))
	return &pushFixture{School: server.CreateSchool(3), server: server, t: t}
}

func (f *pushFixture) runJobs() {
	if !f.isStarted {
		f.isStarted = true
		f.server.StartBackground()
	}
	f.server.WaitForJobs()
}

// runJobsAt moves the clock and runs the due jobs, including the periodic search for reminders.
func (f *pushFixture) runJobsAt(instant string) {
	f.server.Clock.Set(factory.ParseInstant(instant))
	f.insertJob(notification.EnqueueRemindersArgs{})
	f.runJobs()
}

func (f *pushFixture) insertJob(args river.JobArgs) {
	factory.Must(f.server.Jobs.Insert(f.t.Context(), args, nil))
}

func (f *pushFixture) registerDevice(member factory.Member, token string, categories ...api.NotificationCategory) {
	device := api.DeviceRegistration{Token: token, Platform: api.DevicePlatformAndroid, Categories: categories}
	f.server.Send(member, http.MethodPut, "/notifications/device", device).RequireStatus(http.StatusNoContent)
}

// registerAllDevices gives each member with a login a device whose token names them.
func (f *pushFixture) registerAllDevices(category api.NotificationCategory) {
	otherLearnerID := f.CreateLearner(f.CreateClass("Hifz", factory.Schedule{Weekdays: []int{3}, StartTime: "17:00", DurationMin: 60}), "Other")
	for token, member := range map[string]factory.Member{
		"admin": f.Admin, "teacher": f.Teacher, "learner": f.Learner, "classmate": f.Classmate,
		"other-class": f.CreateLogin(otherLearnerID, "Other", factory.GenerateCredentials()),
		"applicant":   f.CreateMember(api.RoleLearner, "Applicant"),
		"foreign":     f.server.CreateSchool(2).Admin,
	} {
		f.registerDevice(member, token, category)
	}
}

func (f *pushFixture) postNotice(author factory.Member, classID *uuid.UUID) uuid.UUID {
	notice := api.NewNotice{ID: uuid.New(), ClassID: classID, Title: "Well done, Adam"}
	f.server.Send(author, http.MethodPost, "/notices", notice).RequireStatus(http.StatusCreated)
	return notice.ID
}

func (f *pushFixture) postHomework() uuid.UUID {
	homework := api.NewHomework{ID: uuid.New(), Title: "Read with Adam", DueAt: f.server.Now()}
	f.server.Send(f.Teacher, http.MethodPost, "/classes/"+f.ClassID.String()+"/homework", homework).RequireStatus(http.StatusCreated)
	return homework.ID
}

func (f *pushFixture) listNotifiedTokens() []string {
	var tokens []string
	for _, sent := range f.server.Relay.ListNotifications() {
		tokens = append(tokens, sent.Token)
	}
	return tokens
}

// installFailingRelay starts a loopback gorush that fails its first request with errorText and accepts
// the others. It returns the number of requests.
func (f *pushFixture) installFailingRelay(errorText string) *atomic.Int32 {
	var requestCount atomic.Int32
	relay := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		logEntry := ""
		if requestCount.Add(1) == 1 {
			logEntry = fmt.Sprintf(`{"type": "failed-push", "platform": "android", "error": %q}`, errorText)
		}
		fmt.Fprintf(w, `{"counts": 1, "logs": [%s], "success": "ok"}`, logEntry)
	}))
	f.t.Cleanup(relay.Close)
	f.server.Push = push.GorushRelay{URL: relay.URL, Now: f.server.Now}
	return &requestCount
}
