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
	// AppleTeamID and AndroidFingerprints (SHA-256) identify the signed apps that may open https links.
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	// AppStoreURL and PlayStoreURL, unless empty, are offered on the page of a link.
	AppStoreURL  string `env:"APP_STORE_URL"`
	PlayStoreURL string `env:"PLAY_STORE_URL"`
}
