package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/devdb"
)

func TestMigrations_ApplyAgainAfterRollingBack(t *testing.T) {
	t.Parallel()
	db, dropDatabase, err := devdb.OpenTemporary(t.Context())
	require.NoError(t, err)
	defer dropDatabase()
	migrator, err := db.NewMigrator()
	require.NoError(t, err)
	defer migrator.Close()

	require.NoError(t, migrator.Down())

	require.NoError(t, migrator.Up())
}

func TestRequireMigrated_AcceptsADatabaseThatIsAhead(t *testing.T) {
	t.Parallel()
	db, dropDatabase, err := devdb.OpenTemporary(t.Context())
	require.NoError(t, err)
	defer dropDatabase()
	_, err = db.Pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`)
	require.NoError(t, err)

	require.NoError(t, db.RequireMigrated(t.Context()))
}
