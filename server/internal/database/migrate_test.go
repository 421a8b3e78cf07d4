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
