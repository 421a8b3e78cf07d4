// Package jobs inserts and runs River jobs. River keeps arguments and errors readable for days, so
// arguments hold only ids, and errors name no recipient. A job can run twice.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"hudur.app/server/internal/database"
)

// Queue inserts jobs. Its embedded client runs none.
type Queue struct {
	*river.Client[pgx.Tx]
	db     *database.DB
	config river.Config
}

// Registry collects the features' workers and periodic jobs.
type Registry struct {
	Workers      *river.Workers
	PeriodicJobs []*river.PeriodicJob
}

// NewConfig returns River's configuration for production.
func NewConfig(logger *slog.Logger) river.Config {
	return river.Config{
		Logger:        logger,
		FetchCooldown: 5 * time.Millisecond,
		// A killed replica's job waits this long before another replica runs it.
		RescueStuckJobsAfter: 5 * time.Minute,
		SoftStopTimeout:      10 * time.Second,
	}
}

// NewQueue returns a queue in db.
func NewQueue(db *database.DB, config river.Config) (*Queue, error) {
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &config)
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Queue{Client: client, db: db, config: config}, nil
}

// Enqueue inserts a job in the transaction of its cause.
func (q *Queue) Enqueue(ctx context.Context, tx database.Tx, args river.JobArgs) error {
	if _, err := q.InsertTx(ctx, tx.Tx, args, nil); err != nil {
		return fmt.Errorf("insert %s job: %w", args.Kind(), err)
	}
	return nil
}

// RunWorkers works the queue until ctx is done, and then lets running jobs finish.
func (q *Queue) RunWorkers(ctx context.Context, registry *Registry) error {
	config := q.config
	config.Workers, config.PeriodicJobs = registry.Workers, registry.PeriodicJobs
	config.Queues = map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 10}}
	client, err := river.NewClient(riverpgxv5.New(q.db.Pool), &config)
	if err != nil {
		return fmt.Errorf("create job worker: %w", err)
	}
	if err := client.Start(ctx); err != nil && ctx.Err() == nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	<-client.Stopped()
	return nil
}

// AddPeriodicJob inserts args when a replica becomes River's leader, and then at every interval.
func (r *Registry) AddPeriodicJob(interval time.Duration, args river.JobArgs) {
	buildJob := func() (river.JobArgs, *river.InsertOpts) { return args, nil }
	r.PeriodicJobs = append(r.PeriodicJobs, river.NewPeriodicJob(river.PeriodicInterval(interval), buildJob, &river.PeriodicJobOpts{RunOnStart: true}))
}
