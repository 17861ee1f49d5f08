package main

import (
	"time"

	"github.com/spf13/cobra"

	"sassafras/internal/database"
	"sassafras/internal/events"
)

func newEventsCommand() *cobra.Command {
	command := &cobra.Command{Use: "events", Short: "Work with event registrations"}
	command.AddCommand(&cobra.Command{
		Use:   "export-attendees EVENT_ID",
		Short: "Print an event's attendee list as CSV",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			db, err := openConfiguredDatabase()
			if err != nil {
				return err
			}
			defer database.Close(db)
			return events.NewStore(db, time.Now).ExportAttendees(command.Context(), arguments[0], command.OutOrStdout())
		},
	})
	return command
}
