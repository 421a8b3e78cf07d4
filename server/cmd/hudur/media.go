package main

import "hudur.app/server/internal/backend"

// configureMedia sets services.Media from the environment.
func configureMedia(*backend.Services) error { return nil }
