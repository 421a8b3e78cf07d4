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
	scaleDemoCount   = 50
	scaleSchoolCount = 900
	scaleRowCount    = 40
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

// fillDatabase inserts 1,000 masjids with over 10 million marks. Each demo has two masjids.
func fillDatabase(b *testing.B, server *testserver.Server) {
	var group errgroup.Group
	group.SetLimit(4)
	for index := range scaleDemoCount + scaleSchoolCount {
		group.Go(func() error {
			if index < scaleDemoCount {
				seed.CreateDemo(b.Context(), server.Services, seed.GenerateAccounts())
			} else {
				seed.CreateBenchmarkSchool(server.Services, scaleRowCount)
			}
			return nil
		})
	}
	require.NoError(b, group.Wait())
	factory.Must(server.DB.Pool.Exec(b.Context(), `ANALYZE`))

	var markCount int
	require.NoError(b, server.DB.Pool.QueryRow(b.Context(), `SELECT count(*) FROM marks`).Scan(&markCount))
	b.ReportMetric(float64(markCount), "marks")
}
