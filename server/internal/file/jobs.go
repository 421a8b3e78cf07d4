package file

import (
	"context"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/jobs"
)

// RegisterJobs adds this package's workers and periodic jobs to the registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[jobs.DeleteUnusedFilesArgs]) error {
		for {
			if deletedCount, err := deleteUnusedBatch(ctx, services); err != nil || deletedCount == 0 {
				return err
			}
		}
	}))
	registry.AddPeriodicJob(time.Hour, jobs.DeleteUnusedFilesArgs{})
}

// deleteUnusedBatch commits only after the objects are deleted, so a failure leaves their rows for the retry.
func deleteUnusedBatch(ctx context.Context, services *backend.Services) (deletedCount int, err error) {
	err = services.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		keys, err := tx.DeleteUnusedFiles(ctx, services.Now())
		if err != nil {
			return fmt.Errorf("delete unused files: %w", err)
		}
		for _, key := range keys {
			if err := services.Media.Delete(ctx, key.String()); err != nil {
				return err
			}
		}
		deletedCount = len(keys)
		return nil
	})
	return deletedCount, err
}
