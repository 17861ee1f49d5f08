package feed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/contract"
	"sassafras/internal/feed"
)

const expiredClosureCSV = contenttest.NoticesHeader + "mill-creek,Creek Trail,closure,Flooded,,5/31/2001\n"

func newFixtureWithNotices(t *testing.T, noticesCSV string) (*fixture, feed.Changes) {
	f := newFixture(t)
	f.source.Write("notices.csv", noticesCSV)
	return f, f.publish()
}

func TestAMissingNoticesFileCannotReopenATrail(t *testing.T) {
	f, _ := newFixtureWithNotices(t, closureCSV)
	f.source.Remove("notices.csv")

	_, err := f.tryPublish(false)

	require.ErrorIs(t, err, feed.ErrNoticesFileMissing)
	require.Len(t, readFeed[contract.NoticeList](f, "notices.json").Notices, 1)
}

func TestANoticesFileWithNoRowsReopensEveryTrail(t *testing.T) {
	f, _ := newFixtureWithNotices(t, closureCSV)
	f.source.Write("notices.csv", contenttest.NoticesHeader)

	f.publish()

	require.Empty(t, readFeed[contract.NoticeList](f, "notices.json").Notices)
}

func TestTheNoticesFileMayBeDeletedOnceItsNoticesHaveEnded(t *testing.T) {
	f, _ := newFixtureWithNotices(t, expiredClosureCSV)
	f.source.Remove("notices.csv")

	require.Equal(t, feed.ChangeRemoved, f.publish().Notices[0].Kind)
}

func TestANoticeThatHasEndedWarnsOnlyWhenItIsAdded(t *testing.T) {
	f, changes := newFixtureWithNotices(t, expiredClosureCSV)

	require.Len(t, changes.Warnings, 1)
	require.Contains(t, changes.Warnings[0], "has already ended")
	require.Empty(t, f.publish().Warnings)
}
