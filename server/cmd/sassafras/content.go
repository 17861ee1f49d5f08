package main

import (
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/spf13/cobra"

	"sassafras/internal/basemap"
	"sassafras/internal/config"
	"sassafras/internal/content"
	"sassafras/internal/content/starter"
	"sassafras/internal/content/upload"
	"sassafras/internal/database"
	"sassafras/internal/events"
	"sassafras/internal/feed"
)

func newContentCommand() *cobra.Command {
	command := &cobra.Command{Use: "content", Short: "Check and publish preserves, events and notices"}
	command.AddCommand(newContentInitCommand(), newContentCheckCommand(), newContentPublishCommand(), newContentRollbackCommand())
	return command
}

func newContentInitCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "init DIRECTORY",
		Short: "Write a valid example content folder to start from",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if err := starter.Write(arguments[0]); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Wrote an example to %s. Start with its README.txt.\n", arguments[0])
			return nil
		},
	}
}

func newContentCheckCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "check DIRECTORY",
		Short: "List every problem in a content folder, and change nothing",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			catalog, report := content.Read(arguments[0])
			catalog.VerifyPhotos()
			if err := printProblems(command.OutOrStdout(), report); err != nil {
				return err
			}
			printCatalog(command.OutOrStdout(), catalog, report)
			return nil
		},
	}
}

func newContentPublishCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "publish DIRECTORY",
		Short: "Check a content folder, then make it live",
		Long: `Check a content folder, then make it live.

Needs DATA_DIRECTORY, and DATABASE_URL when the folder has an events.csv.
With - as DIRECTORY, reads the folder from standard input as a gzipped tar archive:

  tar -czf - -C content . | ssh SERVER sassafras content publish -`,
		Args: cobra.ExactArgs(1),
	}
	dryRun := command.Flags().Bool("dry-run", false, "show what would change, and change nothing")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		if arguments[0] == "-" {
			return publishUpload(command, *dryRun)
		}
		return publishContent(command, arguments[0], *dryRun)
	}
	return command
}

func publishUpload(command *cobra.Command, dryRun bool) error {
	path, err := os.MkdirTemp("", "sassafras-content-")
	if err != nil {
		return fmt.Errorf("create a directory for the upload: %w", err)
	}
	defer os.RemoveAll(path)
	if err := upload.Extract(command.InOrStdin(), path); err != nil {
		return fmt.Errorf("%w; nothing was published", err)
	}
	return publishContent(command, path, dryRun)
}

func publishContent(command *cobra.Command, path string, dryRun bool) error {
	publisher, err := newPublisher(command)
	if err != nil {
		return err
	}
	catalog, report := content.Read(path)
	if err := printProblems(command.OutOrStdout(), report); err != nil {
		return fmt.Errorf("%w; nothing was published", err)
	}
	if importedMap, err := basemap.Open(publisher.Directory); err == nil {
		publisher.Basemap = importedMap
	} else if !errors.Is(err, basemap.ErrNotImported) {
		return err
	}
	if catalog.HasEventsFile {
		db, err := openConfiguredDatabase()
		if err != nil {
			return err
		}
		defer database.Close(db)
		publisher.Events = events.NewStore(db, time.Now)
	}

	changes, err := publisher.Publish(command.Context(), catalog, dryRun)
	if errors.Is(err, feed.ErrOnlyEventsPublished) {
		return err
	}
	if err != nil {
		return fmt.Errorf("%w\nThe live content is unchanged", err)
	}
	printPublishNotes(command.OutOrStdout(), changes, publisher.Basemap != nil, catalog.HasEventsFile)
	heading := "Published."
	if dryRun {
		heading = "Dry run: nothing was published."
	}
	printChanges(command.OutOrStdout(), heading, changes)
	return nil
}

func newContentRollbackCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "rollback",
		Short: "Restore the previous preserves and organization text, keeping events and notices",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			publisher, err := newPublisher(command)
			if err != nil {
				return err
			}
			changes, err := publisher.Rollback(command.Context())
			if err != nil {
				return err
			}
			printChanges(command.OutOrStdout(), "Rolled back. Events and notices stay as they were.", changes)
			return nil
		},
	}
}

func newPublisher(command *cobra.Command) (feed.Publisher, error) {
	settings, err := config.Parse[config.Data]()
	return feed.Publisher{Directory: settings.Directory, Now: time.Now, Progress: command.ErrOrStderr()}, err
}
