package main

import "github.com/spf13/cobra"

func newMasjidCommand() *cobra.Command {
	return &cobra.Command{Use: "masjid"}
}
