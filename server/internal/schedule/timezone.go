package schedule

import (
	"context"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone files.

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// ErrUnknownTimezone refuses a timezone field that Go or PostgreSQL does not know.
var ErrUnknownTimezone = api.NewFieldError("timezone", "invalid", "timezone is not a known IANA time zone")

// locations caches time.LoadLocation, which parses the zone's data on every call.
var locations sync.Map

// LoadLocation returns the IANA time zone called name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, fmt.Errorf("%q is not an IANA time zone", name)
	}
	locations.Store(name, location)
	return location, nil
}

// ValidateTimezone checks name before it is stored. Authentication converts to the time zone in both
// Go and SQL, so one that either lacks would fail every request of the masjid.
func ValidateTimezone(ctx context.Context, queries *query.Queries, name string) error {
	if _, err := LoadLocation(name); err != nil {
		return ErrUnknownTimezone
	}
	isKnown, err := queries.HasTimezone(ctx, name)
	if err != nil {
		return fmt.Errorf("look up time zone: %w", err)
	}
	if !isKnown {
		return ErrUnknownTimezone
	}
	return nil
}
