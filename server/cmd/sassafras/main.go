// Command sassafras serves the app's API and publishes its maps and content.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"sassafras/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		if database.IsNotMigrated(err) {
			fmt.Fprintln(os.Stderr, "Run `sassafras migrate` first.")
		}
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:           "sassafras",
		Short:         "The server and publishing tools of the Sassafras trail guide",
		SilenceErrors: true,
		// Usage helps after wrong arguments, which are checked earlier, and not after a failed run.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newMapCommand(), newContentCommand(), newEventsCommand())
	for _, group := range root.Commands() {
		if group.HasSubCommands() {
			// Otherwise a misspelled subcommand prints the help and exits with status 0.
			group.Args = cobra.NoArgs
			group.RunE = func(command *cobra.Command, _ []string) error { return command.Help() }
		}
	}
	return root
}
