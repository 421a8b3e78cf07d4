package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
)

type commandFunc func(ctx context.Context, services *backend.Services, args []string) error

// withServices adapts run to cobra. It passes the services that need only DATABASE_URL.
func withServices(run commandFunc) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		config, err := parseEnvironment[struct {
			DatabaseURL string `env:"DATABASE_URL,notEmpty"`
		}]()
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), config.DatabaseURL)
		if err != nil {
			return err
		}
		defer db.Pool.Close()
		services, err := backend.NewServices(db, slog.New(slog.NewJSONHandler(os.Stderr, nil)))
		if err != nil {
			return err
		}
		return run(command.Context(), services, args)
	}
}
