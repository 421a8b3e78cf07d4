package testserver

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/factory"
)

// SendDuringChange calls sendRequest while the office's applyChange is uncommitted. It commits once
// the request waits for one of its locks.
func (s *Server) SendDuringChange(masjidID uuid.UUID, applyChange func(database.Tx) error, sendRequest func() Response) (response Response) {
	s.t.Helper()
	var request sync.WaitGroup
	require.NoError(s.t, s.DB.RunExclusively(s.t.Context(), masjidID, func(tx database.Tx) error {
		require.NoError(s.t, applyChange(tx))
		request.Go(func() { response = sendRequest() })
		require.Eventually(s.t, func() bool {
			blocked := factory.Must(tx.Exec(s.t.Context(), `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`))
			return blocked.RowsAffected() > 0
		}, 20*time.Second, 10*time.Millisecond)
		return nil
	}))
	request.Wait()
	return response
}
