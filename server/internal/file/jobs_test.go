package file_test

import (
	"context"
	"errors"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/erasure"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/media"
	"hudur.app/server/internal/testserver"
)

// cleanupFixture has one file in a submission and one in a resource, on a database of its own.
type cleanupFixture struct {
	fileFixture
	photoKey, resourceKey uuid.UUID
}

func newCleanupFixture(t *testing.T) cleanupFixture {
	t.Parallel()
	server := testserver.NewIsolated(t)
	f := cleanupFixture{fileFixture: fileFixture{server.CreateSchool(2), server}}
	f.photoKey, f.resourceKey = f.createFile(f.Learner), f.createFile(f.Teacher)
	homeworkID := f.CreateHomework(factory.Homework{ClassID: f.ClassID, TeacherID: f.Teacher.ID})
	f.CreateSubmission(factory.Submission{HomeworkID: homeworkID, LearnerID: f.Learner.ID, PhotoKeys: []uuid.UUID{f.photoKey}})
	f.CreateResource(factory.Resource{ClassID: f.ClassID, FileKeys: []uuid.UUID{f.resourceKey}})
	return f
}

func (f cleanupFixture) createFile(uploader factory.Member) uuid.UUID {
	return f.CreateFile(f.server.Media, uploader.ID, "chart.pdf", []byte(pdfData))
}

func (f cleanupFixture) listObjectKeys() []uuid.UUID {
	var keys []uuid.UUID
	for _, entry := range factory.Must(os.ReadDir(f.server.Store.Directory)) {
		keys = append(keys, uuid.MustParse(strings.TrimSuffix(entry.Name(), ".object")))
	}
	return keys
}

func (f cleanupFixture) eraseLearner(t *testing.T) {
	target := erasure.Target{MasjidID: f.ID, MembershipID: f.Learner.ID, Now: f.Now, Today: f.Today}
	require.NoError(t, f.DB.RunInTransaction(t.Context(), func(tx database.Tx) error {
		return erasure.EraseMembership(t.Context(), tx, f.server.Jobs, target)
	}))
}

func TestDeleteUnusedFiles_PeriodicJobDeletesOnlyExpiredUnattachedFiles(t *testing.T) {
	fixture := newCleanupFixture(t)
	for range 101 { // One more than a batch.
		fixture.createFile(fixture.Teacher)
	}
	fixture.server.Clock.Advance(24 * time.Hour)
	fixture.Now = fixture.server.Now()
	recentKey := fixture.createFile(fixture.Teacher)

	fixture.server.StartBackground()
	require.Eventually(t, func() bool { return fixture.server.CountJobs(jobs.DeleteUnusedFilesArgs{}) > 0 }, time.Minute, 10*time.Millisecond)
	fixture.server.WaitForJobs()

	require.ElementsMatch(t, []uuid.UUID{fixture.photoKey, fixture.resourceKey, recentKey}, fixture.listObjectKeys())
	require.Equal(t, 3, fixture.CountRows("files"))
}

func TestDeleteUnusedFiles_ErasureDeletesTheLearnersPhotosAtOnce(t *testing.T) {
	fixture := newCleanupFixture(t)
	fixture.server.StartBackground()

	fixture.eraseLearner(t)
	fixture.server.WaitForJobs()

	require.Equal(t, []uuid.UUID{fixture.resourceKey}, fixture.listObjectKeys())
}

type failingDeleteStore struct {
	media.Store
	deleteCount atomic.Int32
}

func (s *failingDeleteStore) Delete(context.Context, string) error {
	s.deleteCount.Add(1)
	return errors.New("the store is unavailable")
}

func TestDeleteUnusedFiles_StoreFailureKeepsTheRowForARetry(t *testing.T) {
	fixture := newCleanupFixture(t)
	store := &failingDeleteStore{Store: fixture.server.Media}
	fixture.server.Media = store
	fixture.server.StartBackground()

	fixture.eraseLearner(t)
	fixture.server.WaitForJobs()

	require.Positive(t, store.deleteCount.Load())
	require.Equal(t, 2, fixture.CountRows("files"))
}
