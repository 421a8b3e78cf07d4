package backend

import "net/netip"

// Settings is the configuration that features read.
type Settings struct {
	// PublicURL is the origin at which phones and browsers reach this server, with no trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// ReviewerEmail is told of each masjid's request to register.
	ReviewerEmail string `env:"REVIEWER_EMAIL,notEmpty"`
	// TrustedProxies lists the proxies whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
}
