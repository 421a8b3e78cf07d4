package router

import (
	"context"
	"net"

	"github.com/riverqueue/river"
	"golang.org/x/sync/errgroup"

	"hudur.app/server/internal/account"
	"hudur.app/server/internal/file"
	"hudur.app/server/internal/invite"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/notification"
	"hudur.app/server/internal/onboarding"
)

// Run serves HTTP on listener and runs the background work, until ctx is done or either fails.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return Serve(ctx, listener, s.Handler) })
	group.Go(func() error { return s.RunBackground(ctx) })
	return group.Wait()
}

// RunBackground works the job queue and forwards live updates, until ctx is done or either fails.
func (s *Server) RunBackground(ctx context.Context) error {
	registry := &jobs.Registry{Workers: river.NewWorkers()}
	account.RegisterJobs(registry, s.services)
	file.RegisterJobs(registry, s.services)
	invite.RegisterJobs(registry, s.services)
	notification.RegisterJobs(registry, s.services)
	onboarding.RegisterJobs(registry, s.services)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.services.Jobs.RunWorkers(ctx, registry) })
	group.Go(func() error { return s.hub.Run(ctx) })
	return group.Wait()
}
