package router_test

import (
	"testing"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const (
	usualRowCount   = 30
	sizeSampleCount = 5
)

// BenchmarkOperationsBySize times each operation in a usual masjid and in one of ten times its size.
// An operation may change its masjid, so each sample has its own, in a new copy of the database.
func BenchmarkOperationsBySize(b *testing.B) {
	template := testserver.NewIsolated(b)
	var usualSchools, largeSchools []*factory.School
	for range sizeSampleCount {
		usualSchools = append(usualSchools, seed.CreateBenchmarkSchool(template.Services, usualRowCount))
		largeSchools = append(largeSchools, seed.CreateBenchmarkSchool(template.Services, 10*usualRowCount))
	}
	factory.Must(template.DB.Pool.Exec(b.Context(), `VACUUM ANALYZE`))

	compareOperations(func(c *comparison, method string) {
		db, dropDatabase, err := devdb.OpenCopy(b.Context(), template.DB)
		defer factory.Must(dropDatabase, err)()
		timeOperation(b, factory.CreateSchool(db, template.Now(), 2), method, c.operationID) // Prepares the statements.
		for index := range sizeSampleCount {
			usualSchools[index].DB, largeSchools[index].DB = db, db
			c.smallSamples = append(c.smallSamples, timeOperation(b, usualSchools[index], method, c.operationID))
			c.largeSamples = append(c.largeSamples, timeOperation(b, largeSchools[index], method, c.operationID))
		}
	})
}
