package main

import (
	"bytes"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

const upcomingEventsCSV = contenttest.EventsHeader + "walk,mill-creek,Bird walk,5/8/2099 7:00 AM,5/8/2099 9:00 AM,20,scheduled,\n"

func runContentCommand(t *testing.T, input []byte, arguments ...string) (string, error) {
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(append([]string{"content"}, arguments...))
	command.SetIn(bytes.NewReader(input))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func mustRunContentCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runContentCommand(t, nil, arguments...)
	require.NoError(t, err, output)
	return output
}

// publishContentWithEvent publishes one preserve and one upcoming event to new storage.
func publishContentWithEvent(t *testing.T) (contenttest.Directory, *gorm.DB) {
	settings := servicetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", settings.URL)
	t.Setenv("DATA_DIRECTORY", t.TempDir())
	source := contenttest.NewDirectory(t)
	source.Write("events.csv", upcomingEventsCSV)
	require.Contains(t, mustRunContentCommand(t, "publish", source.Path), "added event walk")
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
	mustRunContentCommand(t, "init", path)

	require.Contains(t, mustRunContentCommand(t, "check", path), "Ready to publish: 1 preserve, 0 events and 0 notices, with 0 warnings.")
}

func TestContentCheckSpellsOutTheDatesThatItRead(t *testing.T) {
	source := contenttest.NewDirectory(t)
	source.Write("events.csv", upcomingEventsCSV)

	require.Contains(t, mustRunContentCommand(t, "check", source.Path), "from Fri May 8, 2099 7:00 AM")
}

func TestContentWithAnErrorIsNotPublished(t *testing.T) {
	dataPath := filepath.Join(t.TempDir(), "data")
	t.Setenv("DATA_DIRECTORY", dataPath)
	source := contenttest.NewDirectory(t)
	source.Remove("organization.yaml")

	output, err := runContentCommand(t, nil, "publish", source.Path)

	require.EqualError(t, err, "the content has 1 error to fix; nothing was published")
	require.Contains(t, output, "error: organization.yaml: this file is required")
	require.NoDirExists(t, dataPath)
}

func TestContentPublishReadsAnArchiveFromStandardInput(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("DATA_DIRECTORY", t.TempDir())

	output, err := runContentCommand(t, contenttest.NewDirectory(t).EncodeArchive(), "publish", "-")

	require.NoError(t, err)
	require.Contains(t, output, "added preserve mill-creek")
}

func TestContentDryRunChangesNoEvent(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Replace("events.csv", "scheduled", "cancelled")

	require.Contains(t, mustRunContentCommand(t, "publish", "--dry-run", source.Path), "updated event walk")
	require.EqualValues(t, "scheduled", readStoredEvent(t, db).Status)
}

func TestAMissingEventsFileRemovesNoEvent(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Remove("events.csv")

	require.Contains(t, mustRunContentCommand(t, "publish", source.Path), "there is no events.csv")
	require.False(t, readStoredEvent(t, db).IsRemoved)
}

func TestContentRollbackLeavesAnEventCancelled(t *testing.T) {
	source, db := publishContentWithEvent(t)
	source.Replace("events.csv", "scheduled", "cancelled")
	source.Replace(contenttest.SettingsPath, "Woods", "Fields")
	mustRunContentCommand(t, "publish", source.Path)

	require.Contains(t, mustRunContentCommand(t, "rollback"), "updated preserve mill-creek: text")
	require.EqualValues(t, "cancelled", readStoredEvent(t, db).Status)
}
