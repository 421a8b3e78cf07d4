// Package schedule derives class sessions, and converts between instants and a masjid's dates.
// A date is a time.Time at midnight UTC.
package schedule

import "time"

// GetLocalDate returns the date of instant in location.
func GetLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetInstant returns the instant, in UTC, at which the clocks in location show minuteOfDay on date.
func GetInstant(date time.Time, minuteOfDay int, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, minuteOfDay, 0, 0, location).UTC()
}

// getISOWeekday returns 1 for Monday to 7 for Sunday.
func getISOWeekday(date time.Time) int {
	return (int(date.Weekday())+6)%7 + 1
}
