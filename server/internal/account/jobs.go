package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
)

// expiredLinkRetention is how long a link past its expiry still says why it does not work.
const expiredLinkRetention = 30 * 24 * time.Hour

type deleteExpiredTokensArgs struct{}

func (deleteExpiredTokensArgs) Kind() string { return "delete_expired_tokens" }

type sendPasswordResetArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (sendPasswordResetArgs) Kind() string { return "send_password_reset" }

// RegisterJobs adds this package's workers and periodic jobs to registry.
func RegisterJobs(registry *jobs.Registry, services *backend.Services) {
	handler := Handler{Services: services}
	river.AddWorker(registry.Workers, river.WorkFunc(handler.sendPasswordReset))
	river.AddWorker(registry.Workers, river.WorkFunc(handler.deleteExpiredTokens))
	registry.AddPeriodicJob(time.Hour, deleteExpiredTokensArgs{})
}

func (h Handler) deleteExpiredTokens(ctx context.Context, _ *river.Job[deleteExpiredTokensArgs]) error {
	return h.DB.DeleteExpiredTokens(ctx, query.DeleteExpiredTokensParams{Now: h.Now(), LinkCutoff: h.Now().Add(-expiredLinkRetention)})
}
