package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/database"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

const upcomingEventsCSV = contenttest.EventsHeader + "walk,mill-creek,Bird walk,5/8/2099 7:00 AM,5/8/2099 9:00 AM,20,scheduled,\n"

// publishContentWithEvent publishes one preserve and one upcoming event to new storage.
func publishContentWithEvent(t *testing.T) (contenttest.Directory, *gorm.DB) {
	settings := servicetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", settings.URL)
	t.Setenv("DATA_DIRECTORY", t.TempDir())
	source := contenttest.NewDirectory(t)
	source.Write("events.csv", upcomingEventsCSV)
	require.Contains(t, mustRunCommand(t, "content", "publish", source.Path), "added event walk")
	return source, servicetest.ConnectDatabase(t, settings)
}

func readStoredEvent(t *testing.T, db *gorm.DB) events.Event {
	var event events.Event
	require.NoError(t, db.Take(&event, "id = ?", "walk").Error)
	return event
}

func TestContentInitThenCheckNeedsNoSettings(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("DATA_DIRECTORY", "")
	path := filepath.Join(t.TempDir(), "content")
	mustRunCommand(t, "content", "init", path)

	require.Contains(t, mustRunCommand(t, "content", "check", path), "Ready to publish: 1 preserve, 0 events and 0 notices, with 0 warnings.")
}

func TestContentCheckSpellsOutTheDatesThatItRead(t *testing.T) {
	source := contenttest.NewDirectory(t)
	source.Write("events.csv", upcomingEventsCSV)

	require.Contains(t, mustRunCommand(t, "content", "check", source.Path), "from Fri May 8, 2099 7:00 AM")
}

func TestContentWithAnErrorIsNotPublished(t *testing.T) {
	dataPath := filepath.Join(t.TempDir(), "data")
	t.Setenv("DATA_DIRECTORY", dataPath)
	source := contenttest.NewDirectory(t)
	source.Remove("organization.yaml")

	output, err := runCommand(t, nil, "content", "publish", source.Path)

	require.EqualError(t, err, "the content has 1 error to fix; nothing was published")
	require.Contains(t, output, "error: organization.yaml: this file is required")
	require.NoDirExists(t, dataPath)
}

func TestContentPublishReadsAnArchiveFromStandardInput(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("DATA_DIRECTORY", t.TempDir())

	output, err := runCommand(t, contenttest.NewDirectory(t).EncodeArchive(), "content", "publish", "-")

	require.NoError(t, err)
	require.Contains(t, output, "added preserve mill-creek")
}

func TestContentDryRunChangesNoEvent(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Replace("events.csv", "scheduled", "cancelled")

	require.Contains(t, mustRunCommand(t, "content", "publish", "--dry-run", source.Path), "updated event walk: cancelled (0 emails to attendees)")
	require.EqualValues(t, "scheduled", readStoredEvent(t, db).Status)
}

func TestAMissingEventsFileRemovesNoEvent(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Remove("events.csv")

	require.Contains(t, mustRunCommand(t, "content", "publish", source.Path), "there is no events.csv")
	require.False(t, readStoredEvent(t, db).IsRemoved)
}

func TestContentRollbackLeavesAnEventCancelled(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Replace("events.csv", "scheduled", "cancelled")
	source.Replace(contenttest.SettingsPath, "Woods", "Fields")
	mustRunCommand(t, "content", "publish", source.Path)

	require.Contains(t, mustRunCommand(t, "content", "rollback"), "updated preserve mill-creek: text")
	require.EqualValues(t, "cancelled", readStoredEvent(t, db).Status)
}

func TestAttendeesOfAPublishedEventCanBeExported(t *testing.T) {
	publishContentWithEvent(t)

	require.Equal(t, "name,email,phone,partySize,notes,state\n", mustRunCommand(t, "events", "export-attendees", "walk"))
}

func TestContentPublishBeforeMigrateChangesNothing(t *testing.T) {
	source, db := publishContentWithEvent(t)
	require.NoError(t, db.Exec("DROP TABLE events CASCADE").Error)
	dataPath := t.TempDir()
	t.Setenv("DATA_DIRECTORY", dataPath)

	_, err := runCommand(t, nil, "content", "publish", source.Path)

	require.True(t, database.IsNotMigrated(err), err)
	require.NoDirExists(t, string(datadir.Directory(dataPath).Releases()))
}
