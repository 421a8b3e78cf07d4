// Package devdb creates the databases of the dev server, the tests and the benchmark.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"hudur.app/server/internal/database"
)

const (
	defaultURL    = "postgres://localhost:5432/hudur_dev"
	emptyTemplate = "template0"
)

// Open connects to the database that DATABASE_URL names, after creating and migrating it as needed.
func Open(ctx context.Context) (db *database.DB, closeDatabase func(), err error) {
	databaseURL, err := parseDatabaseURL()
	if err != nil {
		return nil, nil, err
	}
	db, err = prepareDatabase(ctx, databaseURL, emptyTemplate)
	if err != nil {
		return nil, nil, err
	}
	return db, db.Pool.Close, nil
}

// OpenTemporary creates and migrates a database with a random name on DATABASE_URL's server.
func OpenTemporary(ctx context.Context) (db *database.DB, dropDatabase func(), err error) {
	return openTemporary(ctx, emptyTemplate)
}

// OpenCopy creates a temporary copy of source, which must have no query in progress.
func OpenCopy(ctx context.Context, source *database.DB) (db *database.DB, dropDatabase func(), err error) {
	source.Pool.Reset() // PostgreSQL copies no database that has a connection.
	return openTemporary(ctx, source.Pool.Config().ConnConfig.Database)
}

func openTemporary(ctx context.Context, templateName string) (db *database.DB, dropDatabase func(), err error) {
	databaseURL, err := parseDatabaseURL()
	if err != nil {
		return nil, nil, err
	}
	databaseURL.Path = "/hudur_test_" + strings.ToLower(rand.Text())
	// Test packages run in parallel, and must together stay under PostgreSQL's 100 connections.
	parameters := databaseURL.Query()
	parameters.Set("pool_max_conns", "4")
	databaseURL.RawQuery = parameters.Encode()

	db, err = prepareDatabase(ctx, databaseURL, templateName)
	if err != nil {
		return nil, nil, err
	}
	return db, func() {
		db.Pool.Close()
		if err := runMaintenanceStatement(context.WithoutCancel(ctx), databaseURL, "DROP DATABASE %s WITH (FORCE)"); err != nil {
			slog.Error("drop temporary database", "error", err)
		}
	}, nil
}

func parseDatabaseURL() (url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil {
		return url.URL{}, errors.New("DATABASE_URL is not a postgres:// URL")
	}
	return *databaseURL, nil
}

func prepareDatabase(ctx context.Context, databaseURL url.URL, templateName string) (*database.DB, error) {
	if err := createMissingDatabase(ctx, databaseURL, templateName); err != nil {
		return nil, fmt.Errorf("PostgreSQL is not usable at %s (start it, or set DATABASE_URL to a role that can create databases): %w", databaseURL.Redacted(), err)
	}
	db, err := database.Open(ctx, databaseURL.String())
	if err != nil {
		return nil, err
	}
	return db, db.Migrate(ctx)
}

func createMissingDatabase(ctx context.Context, databaseURL url.URL, templateName string) error {
	db, err := database.Open(ctx, databaseURL.String())
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == pgerrcode.InvalidCatalogName {
		return runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE "+pgx.Identifier{templateName}.Sanitize()+" ENCODING 'UTF8'")
	}
	if err != nil {
		return err
	}
	db.Pool.Close()
	return nil
}

// runMaintenanceStatement runs format in the postgres database, with databaseURL's name for %s.
func runMaintenanceStatement(ctx context.Context, databaseURL url.URL, format string) error {
	name := pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}
	databaseURL.Path = "/postgres"
	db, err := database.Open(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	_, err = db.Pool.Exec(ctx, fmt.Sprintf(format, name.Sanitize()))
	return err
}
