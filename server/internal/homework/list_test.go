package homework_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestListHomework_OpenComesSoonestFirstAndPastLatestFirst(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.addHomework("Last week", -7*day)
	fixture.addHomework("Next week", 7*day)
	fixture.addHomework("Yesterday", -day)

	require.Equal(t, []string{"Surah al-Mulk", "Next week", "Yesterday", "Last week"}, fixture.listTitles(fixture.Teacher, "/homework"))
}

func TestListHomework_SecondPageHasOnlyTheRemainingPastHomework(t *testing.T) {
	fixture := newHomeworkFixture(t)
	for dayCount := 1; dayCount <= api.PageSize+1; dayCount++ {
		fixture.addHomework(fmt.Sprint(dayCount, " days ago"), time.Duration(-dayCount)*day)
	}

	firstPage := testserver.Decode[api.HomeworkList](fixture.server.Get(fixture.Learner, "/homework"))

	require.Equal(t, []string{"31 days ago"}, fixture.listTitles(fixture.Learner, "/homework?cursor="+url.QueryEscape(*firstPage.NextCursor)))
}

func TestListHomework_ClassIDSelectsOneClass(t *testing.T) {
	fixture := newHomeworkFixture(t)
	classID := fixture.CreateClass("Seerah", factory.DailySchedule, fixture.Teacher.ID)
	fixture.CreateHomework(factory.Homework{ClassID: classID, TeacherID: fixture.Teacher.ID, Title: "The Hijrah"})

	require.Equal(t, []string{"The Hijrah"}, fixture.listTitles(fixture.Teacher, "/homework?classId="+classID.String()))
}

func TestListHomework_ClassOutsideTheScopeIsNotFound(t *testing.T) {
	fixture := newHomeworkFixture(t)
	classID := fixture.CreateClass("Seerah", factory.DailySchedule)

	fixture.server.Get(fixture.Learner, "/homework?classId="+classID.String()).RequireStatus(http.StatusNotFound)
}

func TestGetHomework_StaffReceiveTheClassProgress(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "on time")
	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(90)})
	fixture.server.Clock.Advance(2 * day)
	fixture.submitHomework(fixture.Classmate, "late")

	expected := api.HomeworkProgress{LearnerCount: 3, SubmissionCount: 2, UnmarkedCount: 1, LateCount: 1}
	require.Equal(t, &expected, fixture.getHomework(fixture.Teacher).Progress)
}

func TestGetHomework_LearnerReceivesNoClassProgress(t *testing.T) {
	fixture := newHomeworkFixture(t)

	require.Nil(t, fixture.getHomework(fixture.Learner).Progress)
}

func TestGetHomework_LearnerWhoJoinedAfterItWasDueHasNoEntry(t *testing.T) {
	fixture := newHomeworkFixture(t).addHomework("Yesterday", -day)
	newcomer := fixture.CreateMember(api.RoleLearner, "Newcomer")
	fixture.CreateEnrolment(fixture.ClassID, newcomer.ID, fixture.Today)

	require.Nil(t, fixture.getHomework(newcomer).Entry)
	require.Equal(t, []string{"Surah al-Mulk"}, fixture.listTitles(newcomer, "/due-homework"))
}

func TestListHomeworkEntries_LearnerWhoLeftStaysOnlyWithASubmission(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "answer")

	fixture.EndEnrolments(fixture.Learner.ID, fixture.Today)
	fixture.EndEnrolments(fixture.Classmate.ID, fixture.Today)

	entries := fixture.listEntries()
	require.Len(t, entries, 2)
	require.Equal(t, fixture.Learner.ID, entries[0].LearnerID)
}

func TestListHomeworkEntries_ErasedLearnerIsLeftOut(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.Exec(`UPDATE memberships SET display_name = '' WHERE id = $1`, fixture.Classmate.ID)

	require.Len(t, fixture.listEntries(), 2)
}

func TestListDueHomework_StaffSeeWhatIsOpenOrUnmarked(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.addHomework("Unmarked", -30*day).submitHomework(fixture.Learner, "answer")
	fixture.addHomework("Marked", -2*day).returnSubmission(fixture.Learner.ID, api.SubmissionResult{Mark: new(90)})

	require.Equal(t, []string{"Surah al-Mulk", "Unmarked"}, fixture.listTitles(fixture.Teacher, "/due-homework"))
}

func TestListDueHomework_LearnerSeesWorkToDoBeforeReturnedAndSubmittedWork(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.addHomework("Submitted", time.Hour).submitHomework(fixture.Learner, "answer")
	fixture.addHomework("Returned", -time.Hour).returnSubmission(fixture.Learner.ID, api.SubmissionResult{Mark: new(90)})
	fixture.addHomework("Missed", -3*day)
	fixture.addHomework("Missed long ago", -15*day)

	require.Equal(t, []string{"Surah al-Mulk", "Missed", "Returned", "Submitted"}, fixture.listTitles(fixture.Learner, "/due-homework"))
}

func TestListDueHomework_OmitsAnArchivedClass(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.Exec(`UPDATE classes SET archived_on = $1 WHERE id = $2`, fixture.Today, fixture.ClassID)

	require.Empty(t, fixture.listTitles(fixture.Teacher, "/due-homework"))
	require.Empty(t, fixture.listTitles(fixture.Learner, "/due-homework"))
}

func TestListDueHomework_StaffSeeWorkSubmittedAfterTheClassWasArchived(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.addHomework("Submitted before", -day).submitHomework(fixture.Learner, "answer")
	fixture.server.Clock.Advance(day)
	fixture.Exec(`UPDATE classes SET archived_on = $1 WHERE id = $2`, fixture.GetDate(1), fixture.ClassID)

	fixture.addHomework("Submitted after", -day).submitHomework(fixture.Learner, "answer")

	require.Equal(t, []string{"Submitted after"}, fixture.listTitles(fixture.Teacher, "/due-homework"))
}
