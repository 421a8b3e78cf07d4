package main

import (
	"context"

	"github.com/spf13/cobra"

	"hudur.app/server/internal/backend"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: withServices(func(ctx context.Context, services *backend.Services, _ []string) error {
			return services.DB.Migrate(ctx)
		}),
	}
}
