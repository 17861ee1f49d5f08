package feed_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/contract"
	"sassafras/internal/feed"
)

const day = 24 * time.Hour

// publishManySummaries moves the current release beyond the reach of rollbacks.
func (f *fixture) publishManySummaries() {
	for index := range 6 {
		f.publishSummary(fmt.Sprint("Text ", index))
	}
}

func TestRollbackRestoresTextUnderAHigherVersion(t *testing.T) {
	f := newFixture(t)
	f.publishSummary("First.")
	f.source.Replace("organization.yaml", "Protect land.", "A mistake.")
	f.publishSummary("Second.")
	previousVersion := f.readManifest().ContentVersion

	f.rollBack()

	require.Equal(t, "First.", f.readBundle().Preserve.Summary)
	require.Equal(t, "Protect land.", readFeed[contract.Organization](f, "organization.json").Mission)
	require.Greater(t, f.readManifest().ContentVersion, previousVersion)
}

func TestRollbackKeepsTheVersionOfAnUnchangedPreserve(t *testing.T) {
	f := newFixture(t)
	f.basemap.getElevation = func(east, _ float64) (float64, bool) { return east / 7, true }
	f.publish()
	previous := f.readManifest()
	f.source.AddPreserve("fox-run")
	f.publish()

	changes := f.rollBack()

	require.Equal(t, previous, f.readManifest())
	require.Equal(t, []feed.PreserveChange{{Kind: feed.ChangeRemoved, ID: "fox-run"}}, changes.Preserves)
}

func TestRollbackSkipsNoticeOnlyReleasesAndKeepsTheirNotices(t *testing.T) {
	f := newFixture(t)
	f.publishSummary("First.")
	f.publishSummary("Second.")
	f.source.Write("notices.csv", closureCSV)
	f.publishSummary("Second.")

	f.rollBack()

	require.Equal(t, "First.", f.readBundle().Preserve.Summary)
	require.Len(t, readFeed[contract.NoticeList](f, "notices.json").Notices, 1)
}

func TestEachRollbackGoesOneChangeFurtherBack(t *testing.T) {
	f := newFixture(t)
	f.publishSummary("First.")
	f.publishSummary("Second.")
	f.publishSummary("Third.")

	f.rollBack()
	f.rollBack()
	_, err := f.publisher.Rollback(t.Context())

	require.Equal(t, "First.", f.readBundle().Preserve.Summary)
	require.ErrorIs(t, err, feed.ErrNoEarlierRelease)
}

func TestRollbackWarnsOfANoticeWhoseSubjectItRemoves(t *testing.T) {
	f := newFixture(t)
	f.publish()
	f.source.AddPreserve("fox-run")
	f.source.Write("notices.csv", strings.Replace(closureCSV, "mill-creek", "fox-run", 1))
	f.publish()

	require.Contains(t, f.rollBack().Warnings[0], `the notice "Flooded" is for fox-run--creek-trail`)
}

func TestAPartOutlivesItsReleaseByAWeekHoweverOldItIs(t *testing.T) {
	f := newFixture(t)
	f.publish()
	oldParts := f.readManifest().Parts
	f.clock.Advance(365 * day)
	f.source.Remove(photoPath)
	f.basemap.tile = []byte("new tile")
	f.publishManySummaries()

	f.clock.Advance(7 * day)
	f.publish()
	for _, part := range oldParts {
		require.FileExists(t, f.getServedPath(part.URL))
	}

	f.clock.Advance(time.Second)
	f.publish()
	for _, part := range oldParts {
		require.NoFileExists(t, f.getServedPath(part.URL))
	}
	require.NoDirExists(t, f.getServedPath("/tiles/preserves/"+oldParts[3].Hash))
}

func TestPruningKeepsWhatARollbackNeeds(t *testing.T) {
	f := newFixture(t)
	f.publish()
	f.source.Remove(photoPath)
	f.publish()
	f.clock.Advance(365 * day)
	f.publish()

	f.rollBack()

	require.FileExists(t, f.getServedPath(f.readBundle().Preserve.PhotoUrls[0]))
}

func TestThePublishAfterAFailedOneRemovesItsFiles(t *testing.T) {
	f := newFixture(t)
	f.source.Write("events.csv", contenttest.EventsHeader)
	f.publisher.Events = refusingEventStore{}
	_, err := f.tryPublish(false)
	require.Error(t, err)
	f.source.Remove("events.csv")
	f.source.Remove(photoPath)

	f.publish()

	releases, err := os.ReadDir(string(f.publisher.Directory.Releases()))
	require.NoError(t, err)
	require.Len(t, releases, 2, "one release and the pointer")
	require.NotContains(t, strings.Join(f.listDataFiles(), " "), ".jpg")
}
