package main

import (
	"context"
	"fmt"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/onboarding"
)

func newMasjidCommand() *cobra.Command {
	command := &cobra.Command{Use: "masjid", Short: "Review requests to register, and manage masjids"}
	command.AddCommand(
		newMasjidListCommand("requests", "List the requests that await review", onboarding.Provider.ListRequests),
		newMasjidListCommand("list", "List the approved masjids", onboarding.Provider.ListMasjids),
		newMasjidStatusCommand("approve", "Approve a request, and invite its contact as the first admin", onboarding.Provider.ApproveRequest),
		newMasjidStatusCommand("decline", "Decline a request, tell its contact and delete it", onboarding.Provider.DeclineRequest),
		newMasjidStatusCommand("suspend", "Block a masjid, except for its admins' export", onboarding.Provider.SuspendMasjid),
		newMasjidStatusCommand("reactivate", "End a masjid's suspension", onboarding.Provider.ReactivateMasjid),
		newMasjidActionCommand("invite-admin MASJID_ID EMAIL NAME", "Invite a replacement admin",
			func(ctx context.Context, provider onboarding.Provider, masjidID uuid.UUID, args []string) error {
				return provider.InviteAdmin(ctx, masjidID, args[1], args[2])
			}),
		newMasjidActionCommand("delete MASJID_ID MASJID_NAME", "Delete a masjid and its members' data permanently",
			func(ctx context.Context, provider onboarding.Provider, masjidID uuid.UUID, args []string) error {
				return provider.DeleteMasjid(ctx, masjidID, args[1])
			}),
	)
	return command
}

func newMasjidListCommand(name, summary string, list func(onboarding.Provider, context.Context) ([]query.Masjid, error)) *cobra.Command {
	command := &cobra.Command{Use: name, Short: summary, Args: cobra.NoArgs}
	command.RunE = withServices(func(ctx context.Context, services *backend.Services, _ []string) error {
		masjids, err := list(onboarding.Provider{Services: services}, ctx)
		if err != nil {
			return fmt.Errorf("list masjids: %w", err)
		}
		table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
		fmt.Fprintln(table, "ID\tSTATUS\tREQUESTED\tLANGUAGE\tTIME ZONE\tEMAIL\tCONTACT\tNAME")
		for _, masjid := range masjids {
			fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\t%q\t%q\n", masjid.ID, masjid.Status, masjid.CreatedAt.Format(time.DateOnly),
				masjid.Locale, masjid.Timezone, masjid.ContactEmail, masjid.ContactName, masjid.Name)
		}
		return table.Flush()
	})
	return command
}

func newMasjidStatusCommand(name, summary string, change func(onboarding.Provider, context.Context, uuid.UUID) error) *cobra.Command {
	return newMasjidActionCommand(name+" MASJID_ID", summary,
		func(ctx context.Context, provider onboarding.Provider, masjidID uuid.UUID, _ []string) error {
			return change(provider, ctx, masjidID)
		})
}

// newMasjidActionCommand requires the arguments that usage names, of which the first is MASJID_ID.
func newMasjidActionCommand(usage, summary string, run func(context.Context, onboarding.Provider, uuid.UUID, []string) error) *cobra.Command {
	command := &cobra.Command{Use: usage, Short: summary, Args: cobra.ExactArgs(strings.Count(usage, " "))}
	command.RunE = withServices(func(ctx context.Context, services *backend.Services, args []string) error {
		masjidID, err := uuid.Parse(args[0])
		if err != nil {
			return fmt.Errorf("MASJID_ID %q is not a UUID", args[0])
		}
		if err := run(ctx, onboarding.Provider{Services: services}, masjidID, args); err != nil {
			return err
		}
		command.Printf("%s %s: done\n", command.Name(), masjidID)
		return nil
	})
	return command
}
