package main

import (
	"github.com/caarlos0/env/v11"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/mail"
)

// configureMail sets services.Mail from the environment.
func configureMail(services *backend.Services) error {
	settings, err := env.ParseAs[mail.SMTPSettings]()
	if err != nil {
		return err
	}
	services.Mail, err = mail.NewSMTPSender(settings)
	return err
}
