package notification_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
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
	homeworkID := f.postHomework()
	f.runJobs()
	f.registerAllDevices(api.NotificationCategoryHomework)
	submissionID := f.CreateSubmission(factory.Submission{HomeworkID: homeworkID, LearnerID: f.Learner.ID, ReturnedAt: &f.Now})

	f.insertJob(jobs.NotifyArgs{Event: jobs.EventHomeworkReturned, SubjectID: submissionID})
	f.runJobs()

	require.Equal(t, []string{"learner"}, f.listNotifiedTokens())
	require.Equal(t, homeworkID, f.server.Relay.ListNotifications()[0].Data.RecordID)
}

func TestQuizReleased_NotifiesTeachersAndLearnersWithAnAttempt(t *testing.T) {
	t.Parallel()
	f := newPushFixture(t, afternoon)
	f.registerAllDevices(api.NotificationCategoryQuizzes)
	quizID := f.CreateQuiz(factory.Quiz{ClassID: f.ClassID, OpensAt: new(f.GetDate(-1)), ClosesAt: &f.Now, ReleasedAt: &f.Now}).ID
	f.CreateQuizAttempt(quizID, f.Learner.ID, f.Now, []api.QuizAnswer{})

	f.insertJob(jobs.NotifyArgs{Event: jobs.EventQuizReleased, SubjectID: quizID})
	f.runJobs()

	require.ElementsMatch(t, []string{"teacher", "learner"}, f.listNotifiedTokens())
}
