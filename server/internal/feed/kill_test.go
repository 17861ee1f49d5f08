package feed_test

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/feed"
)

const (
	childContentVariable = "FEED_TEST_CONTENT_DIRECTORY"
	childDataVariable    = "FEED_TEST_DATA_DIRECTORY"
)

// blockingEventStore stops a publish after it has written its release and before the switch.
type blockingEventStore struct{}

func (blockingEventStore) Publish(_ context.Context, _ []events.Definition, dryRun bool) (events.PublishReport, error) {
	if dryRun {
		return events.PublishReport{}, nil
	}
	fmt.Println("blocked")
	// The parent never writes to standard input, and closes it if it exits first.
	_, err := io.ReadFull(os.Stdin, make([]byte, 1))
	return events.PublishReport{}, err
}

// The test runs itself as the child process that it kills.
func TestAKilledPublishLeavesTheLiveReleaseAndNoLock(t *testing.T) {
	f := newFixture(t)
	if contentPath := os.Getenv(childContentVariable); contentPath != "" {
		f.source.Path, f.publisher.Directory, f.publisher.Events = contentPath, datadir.Directory(os.Getenv(childDataVariable)), blockingEventStore{}
		f.publish()
		return
	}
	f.publishSummary("Live.")
	f.source.Write("events.csv", contenttest.EventsHeader)
	child := exec.Command(os.Args[0], "-test.run=^"+t.Name()+"$")
	child.Env = append(os.Environ(), childContentVariable+"="+f.source.Path, childDataVariable+"="+string(f.publisher.Directory), "TMPDIR="+t.TempDir())
	_, err := child.StdinPipe()
	require.NoError(t, err)
	output, err := child.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, child.Start())
	line, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	require.Equal(t, "blocked\n", line)

	require.NoError(t, child.Process.Kill())
	require.Error(t, child.Wait())

	require.Equal(t, "Live.", f.readBundle().Preserve.Summary)
	f.source.Remove("events.csv")
	f.publishSummary("Next.")
	require.Equal(t, "Next.", f.readBundle().Preserve.Summary)
}

// switchBreakingEventStore commits, and makes the switch that follows fail.
type switchBreakingEventStore struct{ releases datadir.Versions }

func (s switchBreakingEventStore) Publish(_ context.Context, _ []events.Definition, dryRun bool) (events.PublishReport, error) {
	if dryRun {
		return events.PublishReport{}, nil
	}
	return events.PublishReport{}, os.Mkdir(s.releases.Path("current"), 0o755)
}

func TestAFailedSwitchSaysThatEventsWerePublished(t *testing.T) {
	f := newFixture(t)
	f.source.Write("events.csv", contenttest.EventsHeader)
	f.publisher.Events = switchBreakingEventStore{f.publisher.Directory.Releases()}

	_, err := f.tryPublish(false)

	require.ErrorIs(t, err, feed.ErrOnlyEventsPublished)
}
