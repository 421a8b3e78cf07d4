package main

import (
	"errors"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/mail"
	"hudur.app/server/internal/media"
	"hudur.app/server/internal/push"
)

func configureSettings(services *backend.Services) error {
	settings, err := parseEnvironment[backend.Settings]()
	if err != nil {
		return err
	}
	publicURL, err := parseHTTPURL("PUBLIC_URL", settings.PublicURL)
	if err != nil {
		return err
	}
	if publicURL.RequestURI() != "/" {
		return errors.New("PUBLIC_URL must be an origin, with no path or query")
	}
	if _, isValid := mail.ParseAddress(settings.ReviewerEmail); !isValid {
		return errors.New("REVIEWER_EMAIL is not an email address")
	}
	settings.PublicURL = publicURL.Scheme + "://" + publicURL.Host
	services.Settings = settings
	return nil
}

func configureMail(services *backend.Services) error {
	settings, err := parseEnvironment[mail.SMTPSettings]()
	if err != nil {
		return err
	}
	services.Mail, err = mail.NewSMTPSender(settings)
	return err
}

func configureMedia(services *backend.Services) error {
	config, err := parseEnvironment[media.S3Config]()
	if err != nil {
		return err
	}
	if _, err := parseHTTPURL("S3_ENDPOINT", config.Endpoint); err != nil {
		return err
	}
	services.Media = media.NewS3Store(config)
	return nil
}

// configurePush leaves services.Push nil without PUSH_RELAY_URL.
func configurePush(services *backend.Services) error {
	config, err := parseEnvironment[struct {
		RelayURL    string `env:"PUSH_RELAY_URL"`
		IOSBundleID string `env:"PUSH_IOS_BUNDLE_ID" envDefault:"app.hudur"`
	}]()
	if err != nil || config.RelayURL == "" {
		return err
	}
	if _, err := parseHTTPURL("PUSH_RELAY_URL", config.RelayURL); err != nil {
		return err
	}
	services.Push = push.GorushRelay{URL: config.RelayURL, IOSBundleID: config.IOSBundleID, Now: services.Now}
	return nil
}
