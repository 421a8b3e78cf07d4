package main

import (
	"errors"
	"net/url"

	"github.com/caarlos0/env/v11"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/push"
)

// configurePush sets services.Push from the environment, or leaves it nil without PUSH_RELAY_URL.
func configurePush(services *backend.Services) error {
	config, err := env.ParseAs[struct {
		RelayURL    string `env:"PUSH_RELAY_URL"`
		IOSBundleID string `env:"PUSH_IOS_BUNDLE_ID" envDefault:"app.hudur"`
	}]()
	if err != nil || config.RelayURL == "" {
		return err
	}
	relayURL, err := url.Parse(config.RelayURL)
	if err != nil || relayURL.Host == "" || (relayURL.Scheme != "http" && relayURL.Scheme != "https") {
		// The value is not quoted, because it can hold a password.
		return errors.New("PUSH_RELAY_URL is not an http:// or https:// URL")
	}
	services.Push = push.GorushRelay{URL: config.RelayURL, IOSBundleID: config.IOSBundleID, Now: services.Now}
	return nil
}
