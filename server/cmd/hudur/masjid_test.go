package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

type masjidFixture struct {
	*factory.Masjid
	t *testing.T
}

func newMasjidFixture(t *testing.T, status string) masjidFixture {
	t.Helper()
	masjid := testserver.New(t).CreateSchool(2).Masjid
	masjid.Exec(`UPDATE masjids SET status = $1, contact_name = 'Harun', contact_email = 'harun@example.org' WHERE id = $2`, status, masjid.ID)
	return masjidFixture{Masjid: masjid, t: t}
}

func (f masjidFixture) runSubcommand(args ...string) string {
	f.t.Helper()
	output, err := runCommand(f.t, f.DB, append([]string{"masjid"}, args...)...)
	require.NoError(f.t, err)
	return output
}

func TestMasjidRequests_ListsAPendingMasjid(t *testing.T) {
	f := newMasjidFixture(t, "pending")

	require.Contains(t, f.runSubcommand("requests"), f.ID.String())
}

func TestMasjidApprove_InvitesTheContact(t *testing.T) {
	f := newMasjidFixture(t, "pending")

	f.runSubcommand("approve", f.ID.String())

	require.Equal(t, 1, f.CountRows("invites"))
}

func TestMasjidSuspend_ListsTheMasjidAsSuspended(t *testing.T) {
	f := newMasjidFixture(t, "active")

	f.runSubcommand("suspend", f.ID.String())

	require.Regexp(t, f.ID.String()+" +suspended", f.runSubcommand("list"))
}

func TestMasjidReactivate_ListsTheMasjidAsActive(t *testing.T) {
	f := newMasjidFixture(t, "suspended")

	f.runSubcommand("reactivate", f.ID.String())

	require.Regexp(t, f.ID.String()+" +active", f.runSubcommand("list"))
}

func TestMasjidInviteAdmin_CreatesAnInvite(t *testing.T) {
	f := newMasjidFixture(t, "active")

	f.runSubcommand("invite-admin", f.ID.String(), "salma@example.org", "Salma Qureshi")

	require.Equal(t, 1, f.CountRows("invites"))
}

func TestMasjidDelete_RemovesTheMasjidFromTheList(t *testing.T) {
	f := newMasjidFixture(t, "active")

	f.runSubcommand("delete", f.ID.String(), "Masjid An-Nur")

	require.NotContains(t, f.runSubcommand("list"), f.ID.String())
}
