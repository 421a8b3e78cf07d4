package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/jobs"
)

func TestClassNotice_NotifiesTheClassButNotItsAuthor(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerAllDevices(api.NotificationCategoryNotices)

	f.postNotice(f.Teacher, &f.ClassID)
	f.runJobs()

	require.ElementsMatch(t, []string{"learner", "classmate"}, f.listNotifiedTokens())
}

func TestMasjidNotice_NotifiesStaffAndEnrolledLearners(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerAllDevices(api.NotificationCategoryNotices)

	f.postNotice(f.Admin, nil)
	f.runJobs()

	require.ElementsMatch(t, []string{"teacher", "learner", "classmate", "other-class"}, f.listNotifiedTokens())
}

func TestMasjidNotice_NamesTheMasjidInTheUsersLanguage(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryNotices)
	f.Exec(`UPDATE users SET ui_language = 'ar' WHERE id = $1`, f.Learner.UserID)

	f.postNotice(f.Admin, nil)
	f.runJobs()

	sent := f.server.Relay.ListNotifications()[0]
	require.Equal(t, []string{"Masjid An-Nur", "هناك إعلان جديد."}, []string{sent.Title, sent.Body})
}

func TestMasjidNotice_IsDroppedWhenTheMasjidIsSuspended(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerDevice(f.Learner, "learner", api.NotificationCategoryNotices)
	f.postNotice(f.Admin, nil)

	f.Exec(`UPDATE masjids SET status = 'suspended' WHERE id = $1`, f.ID)
	f.runJobs()

	require.Empty(t, f.listNotifiedTokens())
}

func TestHomeworkSet_ParentOfTwoGetsOneOnEachDevice(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.AttachLogin(f.LearnerIDs[2], f.Learner)
	f.registerDevice(f.Learner, "phone", api.NotificationCategoryHomework)
	f.registerDevice(f.signInAgain(f.Learner), "tablet", api.NotificationCategoryHomework)

	f.postHomework()
	f.runJobs()

	require.ElementsMatch(t, []string{"phone", "tablet"}, f.listNotifiedTokens())
}

func TestHomeworkReturned_NotifiesOnlyItsLearner(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	homeworkID, submissionID := f.postHomework(), uuid.New()
	f.runJobs()
	f.registerAllDevices(api.NotificationCategoryHomework)
	f.Exec(`INSERT INTO submissions (id, masjid_id, homework_id, learner_id, returned_at) VALUES ($1, $2, $3, $4, $5)`,
		submissionID, f.ID, homeworkID, f.Learner.ID, f.Now)

	f.insertJob(jobs.NotifyArgs{Event: jobs.EventHomeworkReturned, SubjectID: submissionID})
	f.runJobs()

	require.Equal(t, []string{"learner"}, f.listNotifiedTokens())
	require.Equal(t, homeworkID, f.server.Relay.ListNotifications()[0].Data.RecordID)
}

func TestQuizReleased_NotifiesTeachersAndLearnersWithAnAttempt(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerAllDevices(api.NotificationCategoryQuizzes)
	quizID := uuid.New()
	f.Exec(`INSERT INTO quizzes (id, masjid_id, class_id, title, opens_at, closes_at, released_at, created_at)
		VALUES ($1, $2, $3, 'Tajwid', $4, $5, $5, $4)`, quizID, f.ID, f.ClassID, f.GetDate(-1), f.Now)
	f.Exec(`INSERT INTO attempts (id, masjid_id, quiz_id, learner_id, submitted_at) VALUES ($1, $2, $3, $4, $5)`,
		uuid.New(), f.ID, quizID, f.Learner.ID, f.Now)

	f.insertJob(jobs.NotifyArgs{Event: jobs.EventQuizReleased, SubjectID: quizID})
	f.runJobs()

	require.ElementsMatch(t, []string{"teacher", "learner"}, f.listNotifiedTokens())
}
