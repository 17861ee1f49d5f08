package main

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/datadir"
	"sassafras/internal/osmdata/osmdatatest"
)

// oneRoadExtract has no relations.
var oneRoadExtract = slices.Concat(
	osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeFeature("DenseNodes")),
	osmdatatest.EncodeNodeBlock(1, 2),
	osmdatatest.EncodeWayBlock(7, 1, 2),
)

func writeExtract(t *testing.T, extract []byte) string {
	path := filepath.Join(t.TempDir(), "region.osm.pbf")
	require.NoError(t, os.WriteFile(path, extract, 0o600))
	return path
}

func TestMapImportNeedsOnlyTheDataDirectory(t *testing.T) {
	dataPath := filepath.Join(t.TempDir(), "data")
	t.Setenv("DATA_DIRECTORY", dataPath)
	t.Setenv("DATABASE_URL", "")

	output := mustRunCommand(t, "map", "import", writeExtract(t, oneRoadExtract))

	require.Contains(t, output, "check that it was downloaded in full")
	require.Contains(t, output, "Next, run `sassafras content publish`")
	maps := datadir.Directory(dataPath).Maps()
	id, err := maps.ReadCurrentID()
	require.NoError(t, err)
	require.FileExists(t, datadir.RoadGraphPath(maps.Path(id)))
}

func TestMapImportNamesTheCauseOfARefusal(t *testing.T) {
	t.Setenv("DATA_DIRECTORY", t.TempDir())

	_, err := runCommand(t, nil, "map", "import", writeExtract(t, oneRoadExtract[:len(oneRoadExtract)-1]))

	require.ErrorContains(t, err, "map not imported")
	require.ErrorContains(t, err, "file is truncated")
}
