package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func setValidEnvironment(t *testing.T) {
	t.Helper()
	for variable, value := range map[string]string{
		"PUBLIC_URL": "https://hudur.example.org/", "REVIEWER_EMAIL": "reviewer@example.org",
		"SMTP_HOST": "127.0.0.1", "MAIL_FROM": "hello@example.org",
		"S3_ENDPOINT": "http://127.0.0.1", "S3_REGION": "eu", "S3_BUCKET": "hudur", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "secret",
	} {
		t.Setenv(variable, value)
	}
}

func TestRunServer_NamesAMissingOrInvalidVariable(t *testing.T) {
	for _, setting := range [][2]string{
		{"PUBLIC_URL", ""}, {"PUBLIC_URL", "hudur.example.org"}, {"PUBLIC_URL", "https://example.org/hudur"},
		{"REVIEWER_EMAIL", "reviewer"}, {"TRUSTED_PROXIES", "10.0.0.1"}, {"PORT", "99999"},
		{"SMTP_PORT", "smtp"}, {"SMTP_PORT", "99999"}, {"SMTP_SECURITY", "ssl"}, {"MAIL_FROM", "Hudur"},
		{"S3_BUCKET", ""}, {"S3_ENDPOINT", "s3.example.org"}, {"PUSH_RELAY_URL", "gorush:8088"},
	} {
		variable, value := setting[0], setting[1]
		t.Run(variable+"="+value, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(variable, value)

			require.ErrorContains(t, runServer(t.Context(), &backend.Services{}), variable)
		})
	}
}

func TestConfigureSettings_RemovesATrailingSlash(t *testing.T) {
	setValidEnvironment(t)
	services := &backend.Services{}

	require.NoError(t, configureSettings(services))

	require.Equal(t, "https://hudur.example.org", services.PublicURL)
}

func TestServe_PendingMigrationNamesTheMigrateCommand(t *testing.T) {
	for _, statement := range []string{
		`DROP SCHEMA public CASCADE; CREATE SCHEMA public`,
		`UPDATE schema_migrations SET version = version - 1`,
		`DELETE FROM river_migration WHERE version > 1`,
	} {
		db := testserver.NewIsolated(t).DB
		factory.Must(db.Pool.Exec(t.Context(), statement))

		_, err := runCommand(t, db, "serve")

		require.ErrorContains(t, err, "run `hudur migrate`", statement)
	}
}
