package main

import "hudur.app/server/internal/backend"

// configurePush sets services.Push from the environment.
func configurePush(*backend.Services) error { return nil }
