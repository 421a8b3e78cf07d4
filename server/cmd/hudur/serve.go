package main

import (
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/spf13/cobra"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/router"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and work the job queue until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE: withServices(func(ctx context.Context, services *backend.Services, _ []string) error {
			if err := services.DB.RequireMigrated(ctx); err != nil {
				return err
			}
			return runServer(ctx, services)
		}),
	}
}

func runServer(ctx context.Context, services *backend.Services) error {
	address, err := parseEnvironment[struct {
		Host string `env:"HOST" envDefault:"127.0.0.1"`
		Port string `env:"PORT" envDefault:"8080"`
	}]()
	err = errors.Join(
		err,
		configureSettings(services),
		configureMail(services),
		configureMedia(services),
		configurePush(services),
	)
	if err != nil {
		return err
	}
	server, err := router.New(services)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(address.Host, address.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	services.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Run(ctx, listener)
}
