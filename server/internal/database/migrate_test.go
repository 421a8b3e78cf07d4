package database_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/factory"
)

func openMigratedDatabase(t *testing.T) (*database.DB, *migrate.Migrate) {
	t.Parallel()
	db, dropDatabase, err := devdb.OpenTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(dropDatabase)
	migrator := factory.Must(db.NewMigrator())
	t.Cleanup(func() { migrator.Close() })
	return db, migrator
}

func TestMigrations_ApplyAgainAfterRollingBack(t *testing.T) {
	_, migrator := openMigratedDatabase(t)

	require.NoError(t, migrator.Down())

	require.NoError(t, migrator.Up())
}

func TestMigrations_TeacherInvitedAtVersion11KeepsTheInvitedClass(t *testing.T) {
	db, migrator := openMigratedDatabase(t)
	require.NoError(t, migrator.Migrate(11))
	masjid := factory.CreateMasjid(db, "Masjid An-Nur", "Europe/Copenhagen", factory.ParseInstant("2027-01-09T09:30:00Z"))
	masjid.CreateInvite(api.RoleTeacher, "Fatima Noor")
	masjid.CreateInvite(api.RoleLearner, "Idris Noor")
	masjid.Exec(`UPDATE invites SET class_id = $1`, masjid.CreateClass("Hifz", factory.DailySchedule))

	require.NoError(t, migrator.Up())

	require.Equal(t, 1, masjid.CountRows("class_teachers"))
}

func TestRequireMigrated_AcceptsADatabaseThatIsAhead(t *testing.T) {
	db, _ := openMigratedDatabase(t)

	factory.Must(db.Pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`))

	require.NoError(t, db.RequireMigrated(t.Context()))
}
