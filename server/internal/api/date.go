package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// Date is a calendar date on the wire. Everywhere else a date is a time.Time at midnight UTC.
type Date = types.Date

// NewDate wraps date for a request or response.
func NewDate(date time.Time) Date {
	return Date{Time: date}
}

// NewOptionalDate wraps date, and returns nil for nil.
func NewOptionalDate(date *time.Time) *Date {
	if date == nil {
		return nil
	}
	return new(NewDate(*date))
}
