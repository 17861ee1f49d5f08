package datadir_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/datadir"
)

func TestEmptyDirectoryHasNoCurrentVersion(t *testing.T) {
	_, err := datadir.Directory(t.TempDir()).Releases().ReadCurrentID()

	require.ErrorIs(t, err, datadir.ErrNoCurrentVersion)
}

func TestSetCurrentIDReplacesThePreviousID(t *testing.T) {
	releases := datadir.Directory(t.TempDir()).Releases()
	require.NoError(t, releases.SetCurrentID("first"))
	require.NoError(t, releases.SetCurrentID("second"))

	id, err := releases.ReadCurrentID()

	require.NoError(t, err)
	require.Equal(t, "second", id)
}

func TestSetCurrentIDLeavesNoTemporaryFile(t *testing.T) {
	releases := datadir.Directory(t.TempDir()).Releases()
	require.NoError(t, releases.SetCurrentID("first"))

	entries, err := os.ReadDir(string(releases))

	require.NoError(t, err)
	require.Len(t, entries, 1)
}
