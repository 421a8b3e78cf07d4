package testserver

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/live"
)

// RecordPublishedChanges calls run, and returns the changes that it published for masjidID.
func (s *Server) RecordPublishedChanges(masjidID uuid.UUID, run func()) []live.Change {
	s.t.Helper()
	ctx := s.t.Context()
	conn := factory.Must(pgx.ConnectConfig(ctx, s.DB.Pool.Config().ConnConfig))
	defer conn.Close(ctx)
	factory.Must(conn.Exec(ctx, "LISTEN "+live.Channel))

	run()
	sentinel := live.Change{MasjidID: masjidID, Tag: "sentinel"}
	s.PublishChange(ctx, sentinel)

	var changes []live.Change
	for {
		var change live.Change
		require.NoError(s.t, json.Unmarshal([]byte(factory.Must(conn.WaitForNotification(ctx)).Payload), &change))
		if change == sentinel {
			return changes
		}
		if change.MasjidID == masjidID {
			changes = append(changes, change)
		}
	}
}
