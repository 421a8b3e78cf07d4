// Command dev runs the server for development: it creates, migrates and seeds the database, passes
// in the stand-ins, and adds the routes that the end-to-end tests use.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/router"
)

type config struct {
	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port string `env:"PORT" envDefault:"8080"`
	// IsTemporary selects a new database that is dropped on exit, in place of DATABASE_URL's.
	IsTemporary bool `env:"TEMPORARY_DATABASE"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	config, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	db, closeDatabase, err := openDatabase(ctx, config.IsTemporary)
	if err != nil {
		return err
	}
	defer closeDatabase()

	services := &backend.Services{DB: db, Logger: slog.Default(), Now: backend.ReadSystemClock}
	accounts, err := readAccounts()
	if err != nil {
		return err
	}
	if err := seedEmptyDatabase(ctx, services, accounts); err != nil {
		return err
	}
	apiHandler, err := router.New(services)
	if err != nil {
		return err
	}
	fmt.Printf("API: http://%s\n", listener.Addr())
	printAccounts(accounts)
	return router.Serve(ctx, listener, newDevRouter(services, accounts, apiHandler))
}

func openDatabase(ctx context.Context, isTemporary bool) (db *database.DB, closeDatabase func(), err error) {
	if isTemporary {
		return devdb.OpenTemporary(ctx)
	}
	return devdb.Open(ctx)
}
