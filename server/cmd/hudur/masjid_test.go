package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/testserver"
)

func runMasjidCommand(t *testing.T, args ...string) string {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetArgs(append([]string{"masjid"}, args...))
	require.NoError(t, command.ExecuteContext(t.Context()))
	return output.String()
}

func TestMasjidCommands_TakeARequestFromApprovalToDeletion(t *testing.T) {
	server := testserver.NewIsolated(t)
	t.Setenv("DATABASE_URL", server.DB.Pool.Config().ConnString())
	school := server.CreateSchool(2)
	school.Exec(`UPDATE masjids SET status = 'pending', contact_name = 'Harun', contact_email = 'harun@example.org'`)
	masjidID := school.ID.String()

	require.Contains(t, runMasjidCommand(t, "requests"), masjidID)
	runMasjidCommand(t, "approve", masjidID)
	runMasjidCommand(t, "suspend", masjidID)
	require.Contains(t, runMasjidCommand(t, "list"), "suspended")
	runMasjidCommand(t, "reactivate", masjidID)
	runMasjidCommand(t, "invite-admin", masjidID, "salma@example.org", "Salma Qureshi")
	require.Equal(t, 2, school.CountRows("invites"))
	runMasjidCommand(t, "delete", masjidID, "Masjid An-Nur")
	require.NotContains(t, runMasjidCommand(t, "list"), masjidID)
}
