package homework_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func TestSubmitHomework_AtTheDueInstantIsNotLate(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.server.Clock.Advance(day)

	require.False(t, testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "answer")).Late)
}

func TestSubmitHomework_AfterTheDueInstantIsAcceptedAndFlagged(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.server.Clock.Advance(day + time.Millisecond)

	require.True(t, testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "answer")).Late)
	require.True(t, fixture.listEntries()[0].Late)
}

func TestSubmitHomework_RetryAfterTheDueTimeChangesNothing(t *testing.T) {
	fixture := newHomeworkFixture(t)
	photoKey := fixture.createPhoto(fixture.Learner)
	first := testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "answer", photoKey))
	fixture.server.Clock.Advance(2 * day)

	retried := testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "answer", photoKey))

	require.Equal(t, first, retried)
}

func TestSubmitHomework_ChangeReplacesTextAndPhotos(t *testing.T) {
	fixture := newHomeworkFixture(t)
	removedKey, keptKey, addedKey := fixture.createPhoto(fixture.Learner), fixture.createPhoto(fixture.Learner), fixture.createPhoto(fixture.Learner)
	fixture.submitHomework(fixture.Learner, "first", removedKey, keptKey)

	submission := testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "second", keptKey, addedKey))

	require.Equal(t, "second", submission.Text)
	require.Equal(t, []uuid.UUID{keptKey, addedKey}, submission.PhotoKeys)
	require.Equal(t, 2, submission.Revision)
}

func TestSubmitHomework_ReturnedWorkCannotBeChanged(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.submitHomework(fixture.Learner, "first")
	fixture.returnSubmission(fixture.Learner.ID, api.SubmissionResult{Revision: 1, Mark: new(90)})

	fixture.submitHomework(fixture.Learner, "second").RequireError(http.StatusUnprocessableEntity, "submission_returned")
}

func TestSubmitHomework_EmptySubmissionIsRefused(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.submitHomework(fixture.Learner, " \n").RequireFieldError("text", "required")

	require.Zero(t, fixture.CountRows("submissions"))
}

func TestSubmitHomework_SixPhotosAreRefusedWithTheLimit(t *testing.T) {
	fixture := newHomeworkFixture(t)
	var photoKeys []uuid.UUID
	for range 6 {
		photoKeys = append(photoKeys, fixture.createPhoto(fixture.Learner))
	}

	fieldError := fixture.submitHomework(fixture.Learner, "", photoKeys...).RequireFieldError("photoKeys", "too_many")

	require.Equal(t, 5, *fieldError.Limit)
}

func TestSubmitHomework_PhotoIsRefusedWhereOnlyTextIsAllowed(t *testing.T) {
	fixture := newHomeworkFixture(t)
	fixture.server.Send(fixture.Teacher, http.MethodPut, fixture.path, api.HomeworkUpdate{Title: "Essay", DueAt: fixture.Now, AllowPhoto: false})

	fixture.submitHomework(fixture.Learner, "", fixture.createPhoto(fixture.Learner)).RequireFieldError("photoKeys", "photos_not_allowed")
}

func TestSubmitHomework_AnotherUploadersKeyIsNotFound(t *testing.T) {
	fixture := newHomeworkFixture(t)

	fixture.submitHomework(fixture.Learner, "", fixture.createPhoto(fixture.Classmate)).RequireStatus(http.StatusNotFound)
}

func TestGetSubmission_SiblingOnTheSameLoginIsRefused(t *testing.T) {
	fixture := newHomeworkFixture(t)
	sibling := fixture.AttachLogin(fixture.LearnerIDs[2], fixture.Learner)
	submission := testserver.Decode[api.Submission](fixture.submitHomework(fixture.Learner, "answer"))

	fixture.server.Get(sibling, "/submissions/"+submission.ID.String()).RequireStatus(http.StatusNotFound)
}
