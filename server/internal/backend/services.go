// Package backend defines the dependencies that an entry point passes to every feature.
package backend

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/mail"
	"hudur.app/server/internal/media"
	"hudur.app/server/internal/push"
)

// Services holds the outside systems and settings of one server process.
type Services struct {
	Settings
	DB    *database.DB
	Jobs  *jobs.Queue
	Mail  mail.Sender
	Media media.Store
	// Push is nil when no relay is configured.
	Push   push.Sender
	Logger *slog.Logger
	// Now is the only clock that rules read.
	Now func() time.Time
}

// NewServices returns the services that need only the database. The entry point sets the others.
func NewServices(db *database.DB, logger *slog.Logger) (*Services, error) {
	queue, err := jobs.NewQueue(db, jobs.NewConfig(logger))
	if err != nil {
		return nil, err
	}
	return &Services{DB: db, Jobs: queue, Logger: logger, Now: ReadSystemClock}, nil
}

// PublishChange tells open apps to refetch. Call it after the commit: inside a transaction, NOTIFY
// serialises commits. A failure is only logged, because the change itself is stored.
func (s *Services) PublishChange(ctx context.Context, change live.Change) {
	payload, err := json.Marshal(change)
	if err == nil {
		err = s.DB.NotifyListeners(context.WithoutCancel(ctx), query.NotifyListenersParams{Channel: live.Channel, Payload: string(payload)})
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "publish change failed", "tag", change.Tag, "error", err)
	}
}

// ReadSystemClock returns the current time in UTC, at the millisecond precision of the app.
func ReadSystemClock() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond) //nolint:forbidigo // This is the injected clock.
}
