package testserver

import (
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
)

// newJobQueue returns a queue on clock. River's cleaner and rescuer read real time, so they are off.
func newJobQueue(db *database.DB, logger *slog.Logger, clock *Clock) *jobs.Queue {
	config := jobs.NewConfig(logger)
	config.TestOnly, config.Test.Time = true, clock
	config.FetchPollInterval = 20 * time.Millisecond
	config.CancelledJobRetentionPeriod, config.CompletedJobRetentionPeriod, config.DiscardedJobRetentionPeriod = -1, -1, -1
	config.RescueStuckJobsAfter = 100 * 365 * 24 * time.Hour
	return factory.Must(jobs.NewQueue(db, config))
}

// StartBackground works the job queue and forwards live updates until the test ends. Replace any
// of Services before calling it.
func (s *Server) StartBackground() {
	s.t.Helper()
	require.NotSame(s.t, packageDB, s.DB, "StartBackground would work other tests' jobs: use NewIsolated")
	result := make(chan error)
	go func() { result <- s.replica.RunBackground(s.t.Context()) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-result) })
}

// WaitForJobs waits until no job is running or due by the clock. It makes due jobs available itself,
// because River's scheduler does so only every five real seconds.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	require.EventuallyWithT(s.t, func(t *assert.CollectT) {
		_, err := s.DB.Pool.Exec(s.t.Context(),
			`UPDATE river_job SET state = 'available' WHERE state IN ('scheduled', 'retryable') AND scheduled_at <= $1`, s.Now())
		require.NoError(t, err)
		var dueKinds []string
		err = s.DB.Pool.QueryRow(s.t.Context(),
			`SELECT array_agg(kind) FROM river_job WHERE finalized_at IS NULL AND scheduled_at <= $1`, s.Now()).Scan(&dueKinds)
		require.NoError(t, err)
		require.Empty(t, dueKinds, "log: %s", s.Log)
	}, time.Minute, 10*time.Millisecond)
}

// CountJobs returns how many jobs with exactly args have been inserted.
func (s *Server) CountJobs(args river.JobArgs) int {
	var jobCount int
	err := s.DB.Pool.QueryRow(s.t.Context(), `SELECT count(*) FROM river_job WHERE kind = $1 AND args = $2`, args.Kind(), args).Scan(&jobCount)
	return factory.Must(jobCount, err)
}
