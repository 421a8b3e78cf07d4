package file

import (
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/jobs"
)

// RegisterJobs adds this package's workers and periodic jobs to the registry.
func RegisterJobs(*jobs.Registry, *backend.Services) {}
