package main

import "hudur.app/server/internal/backend"

type databaseConfig struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

type serveConfig struct {
	Database databaseConfig
	Settings backend.Settings
	Host     string `env:"HOST" envDefault:"127.0.0.1"`
	Port     string `env:"PORT" envDefault:"8080"`
}
