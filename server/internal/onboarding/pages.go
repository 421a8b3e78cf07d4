// Package onboarding takes a masjid from its request to its first admin, and serves the public pages.
package onboarding

import (
	"github.com/go-chi/chi/v5"

	"hudur.app/server/internal/backend"
)

// MountPages adds the routes that are not in the OpenAPI file.
func MountPages(chi.Router, *backend.Services) {}
