package main

import "hudur.app/server/internal/backend"

// configureMail sets services.Mail from the environment.
func configureMail(*backend.Services) error { return nil }
