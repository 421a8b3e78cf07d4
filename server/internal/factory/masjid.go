// Package factory inserts rows for the tests, the dev seed and the benchmark. Its functions panic
// on a database error.
package factory

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/schedule"
)

// Masjid is an active masjid, and the factory of its rows.
type Masjid struct {
	ID       uuid.UUID
	Location *time.Location
	// Now is the creation time of the masjid's rows, and Today is its date in Location.
	Now, Today time.Time
	DB         *database.DB
}

// CreateMasjid inserts an active masjid.
func CreateMasjid(db *database.DB, name, timezone string, now time.Time) *Masjid {
	location := Must(schedule.LoadLocation(timezone))
	masjid := &Masjid{ID: uuid.New(), Location: location, Now: now, Today: schedule.GetLocalDate(now, location), DB: db}
	masjid.Exec(`INSERT INTO masjids (id, name, locale, timezone, status, created_at) VALUES ($1, $2, 'en', $3, 'active', $4)`,
		masjid.ID, name, timezone, now)
	return masjid
}

// GetDate returns the date that is dayOffset days after Today.
func (m *Masjid) GetDate(dayOffset int) time.Time {
	return m.Today.AddDate(0, 0, dayOffset)
}

// Exec runs one SQL statement.
func (m *Masjid) Exec(sql string, arguments ...any) {
	Must(m.DB.Pool.Exec(context.Background(), sql, arguments...))
}

// CountRows returns how many of the masjid's rows are in table.
func (m *Masjid) CountRows(table string) int {
	var rowCount int
	err := m.DB.Pool.QueryRow(context.Background(), "SELECT count(*) FROM "+table+" WHERE masjid_id = $1", m.ID).Scan(&rowCount)
	return Must(rowCount, err)
}

// ParseDate parses a YYYY-MM-DD date.
func ParseDate(text string) time.Time {
	return Must(time.Parse(time.DateOnly, text))
}

// ParseInstant parses an RFC 3339 timestamp, and returns it in UTC.
func ParseInstant(text string) time.Time {
	return Must(time.Parse(time.RFC3339, text)).UTC()
}

// Must returns value, and panics if err is not nil.
func Must[T any](value T, err error) T {
	if err != nil {
		panic(fmt.Errorf("factory: %w", err))
	}
	return value
}
