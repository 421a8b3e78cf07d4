package router_test

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"testing"
	"time"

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
	scaleTargetRatio = 1.5
)

// BenchmarkOperationsAtScale times each operation's access case on a database of 1,000 masjids and
// on one that holds only the cases' own masjids. It is here because the cases cover every operation.
func BenchmarkOperationsAtScale(b *testing.B) {
	small, large := testserver.NewIsolated(b), testserver.NewIsolated(b)
	fillDatabase(b, large)

	type result struct {
		operationID      string
		smallMs, largeMs float64
	}
	var results []result
	methods := listMethodsByOperationID()
	for _, operationID := range slices.Sorted(maps.Keys(methods)) {
		var smallSamples, largeSamples []float64
		for range scaleSampleCount {
			smallSamples = append(smallSamples, timeOperation(b, small, methods[operationID], operationID))
			largeSamples = append(largeSamples, timeOperation(b, large, methods[operationID], operationID))
		}
		slices.Sort(smallSamples)
		slices.Sort(largeSamples)
		results = append(results, result{operationID, smallSamples[scaleSampleCount/2], largeSamples[scaleSampleCount/2]})
	}

	slices.SortFunc(results, func(a, b result) int { return cmp.Compare(b.largeMs/b.smallMs, a.largeMs/a.smallMs) })
	for _, r := range results {
		fmt.Printf("%-32s alone %7.2f ms, at scale %7.2f ms %6.2f  target <= %g\n", r.operationID, r.smallMs, r.largeMs, r.largeMs/r.smallMs, scaleTargetRatio)
	}
}

// timeOperation uses a new client address for each request, to stay under the rate limits.
func timeOperation(b *testing.B, replica *testserver.Server, method, operationID string) float64 {
	server := testserver.NewOnDatabase(b, replica.DB)
	request := buildValidRequest(server, operationID)
	response := server.Send(request.owner, method, request.path, request.body)
	require.Equal(b, statusSuccess, normalizeStatus(response.Status), "%s: %s", operationID, response.Body)
	return float64(response.Duration) / float64(time.Millisecond)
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
