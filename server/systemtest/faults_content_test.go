//go:build faults && unix

package systemtest

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	preserveCount = 4
	eventCount    = 60
	// eventCapacity is below userCount, so that the last seats of each event are contested.
	eventCapacity = 150
	userCount     = 200
)

var preserveNamePattern = regexp.MustCompile(`(?m)^name: .*$`)

// publishEdition publishes content whose every preserve is named "Edition N", which lets a client
// tell which release any part came from.
func (i *installation) publishEdition(edition int) {
	directory := filepath.Join(i.t.TempDir(), "content")
	runCommand(i.t, i.createCommand("content", "init", directory))
	examplePath := filepath.Join(directory, "preserves", "example-preserve")
	definitionPath := filepath.Join(examplePath, "preserve.yaml")
	definition, err := os.ReadFile(definitionPath)
	require.NoError(i.t, err)
	definition = preserveNamePattern.ReplaceAll(definition, fmt.Appendf(nil, "name: Edition %d", edition))
	require.NoError(i.t, os.WriteFile(definitionPath, definition, 0o644))
	for index := 1; index < preserveCount; index++ {
		require.NoError(i.t, os.CopyFS(fmt.Sprintf("%s-%d", examplePath, index), os.DirFS(examplePath)))
	}

	rows := []string{"id,preserveId,title,startsAt,endsAt,capacity,status,description"}
	year := time.Now().Year() + 2
	for index := range eventCount {
		rows = append(rows, fmt.Sprintf("%s,example-preserve,Walk,%d-05-08 07:00,%d-05-08 09:00,%d,scheduled,Edition %d",
			formatEventID(index), year, year, eventCapacity, edition))
	}
	require.NoError(i.t, os.WriteFile(filepath.Join(directory, "events.csv"), []byte(strings.Join(rows, "\n")), 0o644))
	runCommand(i.t, i.createCommand("content", "publish", directory))
}

func formatEventID(eventIndex int) string {
	return fmt.Sprintf("walk-%d", eventIndex)
}
