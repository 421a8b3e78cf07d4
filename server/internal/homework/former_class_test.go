package homework_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// newFormerClassFixture returns a learner who submitted one of two homeworks and then left the class.
func newFormerClassFixture(t *testing.T) homeworkFixture {
	fixture := newHomeworkFixture(t)
	fixture.addHomework("No submission", day)
	fixture.submitHomework(fixture.Learner, "answer", fixture.createPhoto(fixture.Learner))
	fixture.EndEnrolments(fixture.Learner.ID, fixture.GetDate(-1))
	return fixture
}

func TestFormerClass_ListsOnlyHomeworkWithTheLearnersSubmission(t *testing.T) {
	fixture := newFormerClassFixture(t)

	require.Equal(t, []string{"Surah al-Mulk"}, fixture.listTitles(fixture.Learner, "/homework"))
}

func TestFormerClass_LearnerStillReadsTheirPhoto(t *testing.T) {
	fixture := newFormerClassFixture(t)

	photoKey := fixture.getHomework(fixture.Learner).Submission.PhotoKeys[0]

	fixture.server.Get(fixture.Learner, "/files/"+photoKey.String()).RequireStatus(http.StatusOK)
}

func TestFormerClass_LearnerCannotChangeTheirSubmission(t *testing.T) {
	fixture := newFormerClassFixture(t)

	fixture.submitHomework(fixture.Learner, "changed").RequireStatus(http.StatusNotFound)
}
