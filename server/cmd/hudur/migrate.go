package main

import (
	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"hudur.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(*cobra.Command, []string) error {
			config, err := env.ParseAs[databaseConfig]()
			if err != nil {
				return err
			}
			return database.Migrate(config.URL)
		},
	}
}
