package schedule

import (
	"fmt"
	"time"

	"hudur.app/server/internal/api"
)

const (
	offlineDaysBack  = 30
	offlineDaysAhead = 60
	maxRangeDays     = 366

	absenceWindowDays = 30
	// AbsenceFlagThreshold is the absence count in GetAbsenceWindow from which a learner is flagged.
	AbsenceFlagThreshold = 3
)

// DateRange is an inclusive range of dates.
type DateRange struct {
	From, To time.Time
}

// GetOfflineRange returns the dates that a phone keeps for use with no network.
func GetOfflineRange(today time.Time) DateRange {
	return DateRange{From: today.AddDate(0, 0, -offlineDaysBack), To: today.AddDate(0, 0, offlineDaysAhead)}
}

// GetAbsenceWindow returns the last 30 days, today included.
func GetAbsenceWindow(today time.Time) DateRange {
	return DateRange{From: today.AddDate(0, 0, 1-absenceWindowDays), To: today}
}

// Contains reports whether date is in the range.
func (r DateRange) Contains(date time.Time) bool {
	return !date.Before(r.From) && !date.After(r.To)
}

// Validate returns a field error for toField if the range is reversed or longer than 366 days.
func (r DateRange) Validate(toField string) error {
	if r.To.Before(r.From) {
		return api.NewFieldError(toField, "ends_before_start", toField+" is before the start of the range")
	}
	if !r.To.Before(r.From.AddDate(0, 0, maxRangeDays)) {
		return api.NewLimitError(toField, "range_too_long", maxRangeDays, fmt.Sprintf("the range exceeds %d days", maxRangeDays))
	}
	return nil
}
