// Package backend defines the dependencies that an entry point passes to every feature.
package backend

import (
	"log/slog"
	"net/netip"
	"time"

	"hudur.app/server/internal/database"
)

// Services holds the outside systems and settings of one server process.
type Services struct {
	Settings
	DB     *database.DB
	Logger *slog.Logger
	// Now is the only clock that rules read.
	Now func() time.Time
}

// Settings is the configuration that features read.
type Settings struct {
	// TrustedProxies lists the proxies whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
}

// ReadSystemClock returns the current time in UTC, at the millisecond precision of the app.
func ReadSystemClock() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond) //nolint:forbidigo // This is the injected clock.
}
