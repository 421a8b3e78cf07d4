package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/router"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database.URL)
	if err != nil {
		return err
	}
	defer db.Pool.Close()

	services := &backend.Services{
		Settings: config.Settings,
		DB:       db,
		Logger:   slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		Now:      backend.ReadSystemClock,
	}
	handler, err := router.New(services)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	services.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return router.Serve(ctx, listener, handler)
}
