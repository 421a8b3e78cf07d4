package main

import (
	"strings"
	"testing"

	"hudur.app/server/internal/database"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// runCommand runs hudur with args on db, and returns its output.
func runCommand(t *testing.T, db *database.DB, args ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", db.Pool.Config().ConnString())
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetArgs(args)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}
