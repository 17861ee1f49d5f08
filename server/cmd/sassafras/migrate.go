package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"sassafras/internal/config"
	"sassafras/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			db, err := openConfiguredDatabase()
			if err != nil {
				return err
			}
			defer database.Close(db)
			migrationCount, err := database.Migrate(command.Context(), db)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "The database is up to date. Migrations applied: %d.\n", migrationCount)
			return nil
		},
	}
}

// openConfiguredDatabase opens the database that DATABASE_URL names.
func openConfiguredDatabase() (*gorm.DB, error) {
	settings, err := config.Parse[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.Open(settings)
}
