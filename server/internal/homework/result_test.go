package homework_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/testserver"
)

func TestReturnSubmission_LearnerReadsTheMarkAndFeedback(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "answer")

	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(0), Feedback: "Wrong page."})

	submission := fixture.getHomework(fixture.Learner).Submission
	require.Equal(t, api.SubmissionStatusReturned, submission.Status)
	require.Equal(t, new(0), submission.Mark)
	require.Equal(t, "Wrong page.", submission.Feedback)
}

func TestReturnSubmission_SubmissionThatChangedIsRefused(t *testing.T) {
	fixture := newHomeworkFixture(t)
	opened := testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "first"))
	fixture.submitHomework(fixture.Learner, "second")

	response := fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: opened.Revision, Mark: new(90)})

	response.RequireError(http.StatusUnprocessableEntity, "submission_changed")
}

func TestReturnSubmission_PaperMarkIsRefusedIfTheLearnerSubmittedMeanwhile(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "answer")

	response := fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 0, Mark: new(90)})

	response.RequireError(http.StatusUnprocessableEntity, "submission_changed")
}

func TestReturnSubmission_ConcurrentChangeAndReturnDoNotBothSucceed(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "first")
	statuses := make([]int, 2)

	var group sync.WaitGroup
	group.Go(func() { statuses[0] = fixture.submitHomework(fixture.Learner, "second").Status })
	group.Go(func() {
		statuses[1] = fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(90)}).Status
	})
	group.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestReturnSubmission_CorrectionReplacesTheMarkWithoutASecondNotification(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "answer")
	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(9)})

	corrected := testserver.Decode[api.Submission](fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(90)}))

	require.Equal(t, new(90), corrected.Mark)
	require.Equal(t, 1, fixture.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventHomeworkReturned, SubjectID: corrected.ID}))
}

func TestReturnSubmission_MarksPaperWorkOfALearnerWithNoLogin(t *testing.T) {
	fixture := newHomeworkFixture(t).addHomework("Yesterday", -day)

	fixture.returnSubmission(fixture.LearnerIDs[2], api.SubmissionResult{Mark: new(85)})

	entry := fixture.listEntries()[2]
	require.Equal(t, new(85), entry.Mark)
	require.Nil(t, entry.SubmittedAt)
	require.False(t, entry.Late)
}

func TestReturnSubmission_LearnerOfAnotherClassIsNotFound(t *testing.T) {
	fixture := newHomeworkFixture(t)
	learnerID := fixture.CreateLearner(fixture.CreateClass("Seerah", factory.DailySchedule), "Other Learner")

	fixture.returnSubmission(learnerID, api.SubmissionResult{Mark: new(85)}).RequireStatus(http.StatusNotFound)
}

func TestReturnSubmission_MarkOutside0To100IsRefused(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Mark: new(101)}).RequireFieldError("mark", "too_large")
	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Mark: new(-1)}).RequireFieldError("mark", "too_small")
}

func TestReturnSubmission_NeedsAMarkOrFeedback(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Feedback: " "}).RequireFieldError("mark", "result_empty")
}
