package router_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const (
	scaleMasjidCount = 1000
	scaleMarkCount   = 10_000_000
	scaleSampleCount = 21
)

// BenchmarkOperationsAtScale times each operation on a database of 1,000 masjids, and on one that
// holds only the access cases' own masjids.
func BenchmarkOperationsAtScale(b *testing.B) {
	small, large := testserver.NewIsolated(b), testserver.NewIsolated(b)
	fillDatabase(b, large)

	compareOperations(func(c *comparison, method string) {
		for range scaleSampleCount {
			c.smallSamples = append(c.smallSamples, timeOperation(b, small.CreateSchool(2), method, c.operationID))
			c.largeSamples = append(c.largeSamples, timeOperation(b, large.CreateSchool(2), method, c.operationID))
		}
	})
}

// fillDatabase seeds the demo, which has two masjids, and then adds older registers.
func fillDatabase(b *testing.B, server *testserver.Server) {
	var group errgroup.Group
	group.SetLimit(4)
	for range scaleMasjidCount / 2 {
		group.Go(func() error {
			seed.CreateDemo(b.Context(), server.Services, seed.GenerateAccounts())
			return nil
		})
	}
	require.NoError(b, group.Wait())

	var enrolmentCount int
	require.NoError(b, server.DB.Pool.QueryRow(b.Context(), `SELECT count(DISTINCT (class_id, learner_id)) FROM enrolments`).Scan(&enrolmentCount))
	for dayIndex := range scaleMarkCount/enrolmentCount + 1 {
		group.Go(func() error {
			_, err := server.DB.Pool.Exec(b.Context(), `
				WITH sessions AS (
					INSERT INTO class_sessions (masjid_id, class_id, date, register_taken_at, taken_by)
					SELECT DISTINCT ON (class_id) masjid_id, class_id, $1::date, $1::date, learner_id FROM enrolments
				)
				INSERT INTO marks (masjid_id, class_id, date, learner_id, status, device_id)
				SELECT DISTINCT ON (class_id, learner_id)
					masjid_id, class_id, $1, learner_id, CASE WHEN random() < 0.08 THEN 'absent' ELSE 'present' END, 'scale'
				FROM enrolments`, factory.ParseDate("2026-09-01").AddDate(0, 0, -dayIndex))
			return err
		})
	}
	require.NoError(b, group.Wait())
	factory.Must(server.DB.Pool.Exec(b.Context(), `ANALYZE`))
}
