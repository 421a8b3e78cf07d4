package access

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// RateLimit is a fixed-window counter in PostgreSQL, shared by all replicas.
type RateLimit struct {
	// Key identifies the counter. It is stored hashed, so it may contain an address.
	Key      string
	MaxCount int
	Window   time.Duration
}

// ConsumeRateLimits counts one request against each limit in order, and returns a 429 at the first
// that is exceeded.
func ConsumeRateLimits(ctx context.Context, queries *query.Queries, now time.Time, limits ...RateLimit) error {
	for _, limit := range limits {
		requestCount, err := queries.IncrementRateLimit(ctx, query.IncrementRateLimitParams{
			KeyHash: HashToken(limit.Key), Now: now, ExpiresAt: now.Add(limit.Window),
		})
		if err != nil {
			return fmt.Errorf("increment rate limit: %w", err)
		}
		if requestCount > limit.MaxCount {
			message := fmt.Sprintf("more than %d attempts in %s", limit.MaxCount, limit.Window)
			return api.NewStatusError(http.StatusTooManyRequests, "rate_limited", message)
		}
	}
	return nil
}

// RefundRateLimits undoes ConsumeRateLimits, for limits that count only failures.
func RefundRateLimits(ctx context.Context, queries *query.Queries, limits ...RateLimit) error {
	for _, limit := range limits {
		if err := queries.DecrementRateLimit(ctx, HashToken(limit.Key)); err != nil {
			return fmt.Errorf("decrement rate limit: %w", err)
		}
	}
	return nil
}
