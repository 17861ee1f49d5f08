package feed_test

import (
	"archive/zip"
	"context"
	"crypto/md5"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/feed"
	"sassafras/internal/servicetest"
)

// refusingEventStore accepts a dry run and refuses the commit, as when someone registers in between.
type refusingEventStore struct{}

func (refusingEventStore) Publish(_ context.Context, _ []events.Definition, dryRun bool) (events.PublishReport, error) {
	if dryRun {
		return events.PublishReport{}, nil
	}
	return events.PublishReport{}, events.ErrEventHasRegistrations
}

func TestEveryFeedFileSatisfiesTheContract(t *testing.T) {
	specification, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	schemaNames := map[string]string{
		"index.json": "FeedIndex", "organization.json": "Organization", "notices.json": "NoticeList",
		"preserves/mill-creek.json": "PreserveBundle", "packs/mill-creek.json": "PackManifest",
	}
	complete, minimal := newFixture(t), newFixture(t)
	complete.source.Write("notices.csv", closureCSV)
	complete.source.Write(contenttest.PreservePath+"species.csv", "commonName,type\nOak,plant\n")
	complete.basemap.getElevation = func(east, _ float64) (float64, bool) { return east / 10, true }
	minimal.source.Write(contenttest.SettingsPath, "name: Mill Creek\nstate: PA\nparking: 40.1, -75.6\n")
	minimal.source.Remove(photoPath)
	minimal.publisher.Basemap = nil

	for _, f := range []*fixture{complete, minimal} {
		f.publish()
		for name, schemaName := range schemaNames {
			require.NoError(t, specification.Components.Schemas[schemaName].Value.VisitJSON(readFeed[any](f, name)), name)
		}
	}
}

func TestAManifestDescribesItsFilesExactly(t *testing.T) {
	f := newFixture(t)
	f.publish()

	var kinds []contract.PackPartKind
	totalBytes := 0
	for _, part := range f.readManifest().Parts {
		content := f.readFile(f.getServedPath(part.URL))
		require.Equal(t, fmt.Sprintf("%x %x %d", sha256.Sum256(content), md5.Sum(content), len(content)), fmt.Sprintf("%s %s %d", part.Hash, part.Md5, part.Bytes))
		kinds, totalBytes = append(kinds, part.Kind), totalBytes+part.Bytes
	}
	require.Equal(t, []contract.PackPartKind{"bundle", "photo", "photo", "tiles"}, kinds)
	require.Equal(t, totalBytes, readFeed[contract.FeedIndex](f, "index.json").Preserves[0].PackBytes)
}

func TestThePackedBundleIsTheFeedsBundle(t *testing.T) {
	f := newFixture(t)
	f.publish()

	require.Equal(t, f.readFile(filepath.Join(datadir.FeedPath(f.getReleasePath()), "preserves/mill-creek.json")), f.readFile(f.getServedPath(f.readManifest().Parts[0].URL)))
}

func TestATileIsInTheArchiveAndAtItsURL(t *testing.T) {
	f := newFixture(t)
	f.publish()

	archive, err := zip.OpenReader(f.getServedPath(f.readManifest().Parts[3].URL))
	require.NoError(t, err)
	defer archive.Close()
	archivedTile, err := fs.ReadFile(archive, "12/0/2.png")

	require.NoError(t, err)
	require.Equal(t, "tile", string(archivedTile))
	require.Equal(t, "tile", string(f.readFile(f.getServedPath(strings.Replace(*f.readBundle().Preserve.TileURLTemplate, "{z}/{x}/{y}", "12/0/2", 1)))))
}

func TestWithNoMapThereAreNoTilesAndNoOverview(t *testing.T) {
	f := newFixture(t)
	f.publisher.Basemap = nil
	f.publish()

	require.Nil(t, f.readBundle().Preserve.TileURLTemplate)
	require.Nil(t, readFeed[contract.FeedIndex](f, "index.json").Overview)
	require.Len(t, f.readManifest().Parts, 3)
}

func TestAPreserveOutsideTheMapIsReported(t *testing.T) {
	f := newFixture(t)
	f.basemap.tileCount = 0

	require.Equal(t, []string{"mill-creek"}, f.publish().PreservesWithoutTiles)
}

func TestATextChangeRebuildsAndReplacesOnlyTheBundle(t *testing.T) {
	f := newFixture(t)
	f.publish()
	previous := f.readManifest()
	var progress strings.Builder
	f.publisher.Progress = &progress

	changes := f.publishSummary("New text.")

	manifest := f.readManifest()
	require.Equal(t, previous.Parts[1:], manifest.Parts[1:])
	require.Empty(t, progress.String())
	require.Equal(t, 1, f.basemap.renderCount)
	require.Equal(t, []feed.PreserveChange{{Kind: feed.ChangeUpdated, ID: "mill-creek", Sections: []string{"text"}, DownloadBytes: manifest.Parts[0].Bytes}}, changes.Preserves)
}

func TestANewMapReplacesTheTiles(t *testing.T) {
	f := newFixture(t)
	f.publish()
	f.basemap.tile = []byte("new tile")

	require.Equal(t, []string{"base map"}, f.publish().Preserves[0].Sections)
}

func TestADeletedPartIsBuiltAgain(t *testing.T) {
	f := newFixture(t)
	f.publish()
	require.NoError(t, os.RemoveAll(f.publisher.Directory.FilesPath()))

	f.publish()

	for _, part := range f.readManifest().Parts {
		require.FileExists(t, f.getServedPath(part.URL))
	}
}

func TestPublishingOnlyNoticesMakesNoPackStale(t *testing.T) {
	f := newFixture(t)
	f.publish()
	previous := readFeed[contract.FeedIndex](f, "index.json")
	f.clock.Advance(time.Hour)
	f.source.Write("notices.csv", closureCSV)

	changes := f.publish()

	require.Equal(t, previous, readFeed[contract.FeedIndex](f, "index.json"))
	require.Empty(t, changes.Preserves)
	require.Equal(t, "Creek Trail in mill-creek", changes.Notices[0].Subject)
}

func TestAVersionIsTheLargerOfThePreviousPlusOneAndUnixTime(t *testing.T) {
	f := newFixture(t)
	start := f.clock.Now().Unix()
	var versions []int64
	for index, elapsed := range []time.Duration{0, 0, -time.Hour, 2 * time.Hour} {
		f.clock.Advance(elapsed)
		f.publishSummary(fmt.Sprint("Text ", index))
		versions = append(versions, f.readManifest().ContentVersion)
	}

	require.Equal(t, []int64{start, start + 1, start + 2, start + 3600}, versions)
}

func TestAPreserveThatReturnsGetsAHigherVersion(t *testing.T) {
	f := newFixture(t)
	f.source.AddPreserve("fox-run")
	f.publish()
	previousVersion := f.readManifest().ContentVersion
	f.source.Remove(contenttest.PreservePath)
	f.publish()
	f.source.AddPreserve(contenttest.PreserveID)

	f.publish()

	require.Greater(t, f.readManifest().ContentVersion, previousVersion)
}

func TestADryRunReportsTheSameChangesAndWritesNothing(t *testing.T) {
	f := newFixture(t)

	changes, err := f.tryPublish(true)

	require.NoError(t, err)
	require.Equal(t, []string{"."}, f.listDataFiles())
	require.Equal(t, f.publish(), changes)
}

func TestAFailedPublishLeavesTheLiveRelease(t *testing.T) {
	testCases := map[string]func(*fixture){
		"photos/creek.jpg: the picture is damaged": func(f *fixture) { f.source.Write(photoPath, contenttest.EncodeJPEG(t, 400, 400, 9)[:1000]) },
		"over the limit of 150 MB":                 func(f *fixture) { f.basemap.tile, f.basemap.tileCount = make([]byte, 10_000_000), 100 },
		"events.csv": func(f *fixture) {
			f.source.Write("events.csv", contenttest.EventsHeader)
			f.publisher.Events = refusingEventStore{}
		},
	}
	for expectedError, introduceFault := range testCases {
		t.Run(expectedError, func(t *testing.T) {
			f := newFixture(t)
			f.publish()
			livePath := f.getReleasePath()
			introduceFault(f)

			_, err := f.tryPublish(false)

			require.ErrorContains(t, err, expectedError)
			require.Equal(t, livePath, f.getReleasePath())
		})
	}
}

func TestPhotosAndTheBundleCountTowardThePackLimit(t *testing.T) {
	f := newFixture(t)
	f.basemap.tile = make([]byte, feed.MaxPackBytes-1000)

	_, err := f.tryPublish(true)

	require.ErrorIs(t, err, feed.ErrPackTooLarge)
}

func TestConcurrentPublishesAreSerialized(t *testing.T) {
	const publishCount = 6
	f := newFixture(t)

	failures := servicetest.RunConcurrently(publishCount, func(index int) error {
		catalog := f.readCatalog()
		catalog.Preserves[0].Bundle.Preserve.Summary = fmt.Sprint("Text ", index)
		_, err := f.publisher.Publish(t.Context(), catalog, false)
		return err
	})

	require.Equal(t, make([]error, publishCount), failures)
	require.Equal(t, f.clock.Now().Unix()+publishCount-1, f.readManifest().ContentVersion)
}

func TestReadPreservesReturnsThePublishedPreserves(t *testing.T) {
	f := newFixture(t)
	f.publish()

	preserves, err := feed.ReadPreserves(f.getReleasePath())

	require.NoError(t, err)
	require.Equal(t, []contract.Preserve{f.readBundle().Preserve}, preserves)
}
