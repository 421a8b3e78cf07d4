package main

import "github.com/spf13/cobra"

func newVerseCommand() *cobra.Command {
	return &cobra.Command{Use: "verse"}
}
