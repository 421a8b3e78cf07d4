// Command dev runs the server for development: it creates, migrates and seeds the database, passes
// in the stand-ins, and adds the routes that the end-to-end tests use.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"hudur.app/server/dev/standin"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/router"
)

type config struct {
	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port string `env:"PORT" envDefault:"8080"`
	// PublicURL defaults to the address that the server listens on.
	PublicURL string `env:"PUBLIC_URL"`
	// IsTemporary selects a new database that is dropped on exit, in place of DATABASE_URL's.
	IsTemporary bool `env:"TEMPORARY_DATABASE"`
	// HasTemporaryJobQueue stops a second process from working the first one's jobs, whose mail would
	// otherwise reach the wrong in-memory mailer.
	HasTemporaryJobQueue bool `env:"TEMPORARY_JOB_QUEUE"`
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
	mediaDirectory := filepath.Join(os.TempDir(), db.Pool.Config().ConnConfig.Database+"_media")
	if err := os.MkdirAll(mediaDirectory, 0o700); err != nil {
		return fmt.Errorf("create media directory: %w", err)
	}
	if config.IsTemporary {
		defer os.RemoveAll(mediaDirectory)
	}

	services, err := backend.NewServices(db, slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err != nil {
		return err
	}
	if config.HasTemporaryJobQueue {
		dropQueue, err := installTemporaryJobQueue(ctx, services)
		if err != nil {
			return err
		}
		defer dropQueue()
	}
	standIns := standin.Install(services, cmp.Or(config.PublicURL, "http://"+listener.Addr().String()), mediaDirectory)
	standIns.Mailer.Output, standIns.Relay.Output = os.Stdout, os.Stdout
	accounts, err := readAccounts()
	if err != nil {
		return err
	}
	if err := seedEmptyDatabase(ctx, services, accounts); err != nil {
		return err
	}
	server, err := router.New(services)
	if err != nil {
		return err
	}
	server.Handler = addDevRoutes(addDatabaseRoute(server.Handler, db), services, standIns)
	fmt.Println("API:", services.PublicURL)
	printAccounts(accounts)
	return server.Run(ctx, listener)
}

func openDatabase(ctx context.Context, isTemporary bool) (db *database.DB, closeDatabase func(), err error) {
	if isTemporary {
		return devdb.OpenTemporary(ctx)
	}
	return devdb.Open(ctx)
}
