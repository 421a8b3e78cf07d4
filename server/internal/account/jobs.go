package account

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/jobs"
)

type deleteExpiredTokensArgs struct{}

func (deleteExpiredTokensArgs) Kind() string { return "delete_expired_tokens" }

// RegisterJobs adds this package's workers and periodic jobs to registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[deleteExpiredTokensArgs]) error {
		return services.DB.DeleteExpiredTokens(ctx, services.Now())
	}))
	registry.AddPeriodicJob(time.Hour, deleteExpiredTokensArgs{})
}
