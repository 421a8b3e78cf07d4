package main

import (
	"github.com/caarlos0/env/v11"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/media"
)

// configureMedia sets services.Media from the environment.
func configureMedia(services *backend.Services) error {
	config, err := env.ParseAs[media.S3Config]()
	if err != nil {
		return err
	}
	services.Media = media.NewS3Store(config)
	return nil
}
