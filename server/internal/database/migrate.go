package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"hudur.app/server/migrations"
)

var errPendingMigrations = errors.New("the database at DATABASE_URL has pending migrations: run `hudur migrate`")

// Migrate applies Hudur's and River's pending migrations. Concurrent calls are safe.
func (db *DB) Migrate(ctx context.Context) error {
	migrator, err := db.NewMigrator()
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	if err := db.migrateRiver(ctx); err != nil {
		return fmt.Errorf("apply River's migrations: %w", err)
	}
	return nil
}

// RequireMigrated fails if Hudur or River has a pending migration. It accepts a database that is ahead
// of this binary, as during a rolling upgrade.
func (db *DB) RequireMigrated(ctx context.Context) error {
	migrator, err := db.NewMigrator()
	if err != nil {
		return err
	}
	defer migrator.Close()
	version, isDirty, err := migrator.Version()
	if err != nil && !errors.Is(err, migrate.ErrNilVersion) {
		return fmt.Errorf("read the migration version: %w", err)
	}
	// Versions are consecutive from 1. Glob fails only on a malformed pattern.
	paths, _ := fs.Glob(migrations.Files, "*.up.sql")
	if latestVersion := uint(len(paths)); version < latestVersion || (version == latestVersion && isDirty) {
		return errPendingMigrations
	}
	return db.requireRiverMigrated(ctx)
}

func (db *DB) requireRiverMigrated(ctx context.Context) error {
	migrator, err := db.newRiverMigrator()
	if err != nil {
		return err
	}
	result, err := migrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("validate River's migrations: %w", err)
	}
	if !result.OK {
		return errPendingMigrations
	}
	return nil
}

// NewMigrator returns a golang-migrate instance for the embedded migrations. The caller closes it.
func (db *DB) NewMigrator() (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read embedded migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*db.getConfigWithoutTimeout()), &migratepgx.Config{})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}

// migrateRiver holds an advisory lock, because rivermigrate takes none.
func (db *DB) migrateRiver(ctx context.Context) error {
	lockConn, err := pgx.ConnectConfig(ctx, db.getConfigWithoutTimeout())
	if err != nil {
		return err
	}
	defer lockConn.Close(ctx)
	if _, err := lockConn.Exec(ctx, "SELECT pg_advisory_lock(hashtext('river migrations'))"); err != nil {
		return err
	}
	migrator, err := db.newRiverMigrator()
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}

func (db *DB) newRiverMigrator() (*rivermigrate.Migrator[pgx.Tx], error) {
	return rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
}

func (db *DB) getConfigWithoutTimeout() *pgx.ConnConfig {
	config := db.Pool.Config().ConnConfig
	delete(config.RuntimeParams, "statement_timeout")
	return config
}
