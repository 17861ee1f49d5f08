package basemap_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"sassafras/internal/basemap"
	"sassafras/internal/basemap/basemaptest"
	"sassafras/internal/datadir"
)

var center = orb.Point{-75.5, 39.5}

func importMap(t *testing.T, directory datadir.Directory, options basemap.ImportOptions) basemap.ImportReport {
	t.Helper()
	report, err := basemap.ImportExtract(t.Context(), directory, basemaptest.NewExtract(center), options)
	require.NoError(t, err)
	return report
}

func openNewMap(t *testing.T, options basemap.ImportOptions) *basemap.Map {
	t.Helper()
	directory := datadir.Directory(t.TempDir())
	importMap(t, directory, options)
	result, err := basemap.Open(directory)
	require.NoError(t, err)
	return result
}

func getCurrentPath(t *testing.T, directory datadir.Directory) string {
	t.Helper()
	id, err := directory.Maps().ReadCurrentID()
	require.NoError(t, err)
	return directory.Maps().Path(id)
}

type tileFiles map[maptile.Tile][]byte

func (f tileFiles) addFile(tile maptile.Tile, file []byte) error {
	f[tile] = file
	return nil
}

func (f tileFiles) listZooms() []maptile.Zoom {
	var zooms []maptile.Zoom
	for tile := range f {
		zooms = append(zooms, tile.Z)
	}
	slices.Sort(zooms)
	return slices.Compact(zooms)
}

func renderPreserve(t *testing.T, importedMap *basemap.Map, position orb.Point) tileFiles {
	t.Helper()
	files := tileFiles{}
	boundary := orb.MultiPolygon{position.Bound().Pad(0.0005).ToPolygon()}
	require.NoError(t, importedMap.RenderPreserveTiles(t.Context(), boundary, files.addFile))
	return files
}

func TestOpenWithoutAMapReturnsErrNotImported(t *testing.T) {
	_, err := basemap.Open(datadir.Directory(t.TempDir()))

	require.ErrorIs(t, err, basemap.ErrNotImported)
}

func TestAMapOfAnotherFormatVersionAsksForANewImport(t *testing.T) {
	directory := datadir.Directory(t.TempDir())
	importMap(t, directory, basemap.ImportOptions{})
	require.NoError(t, os.WriteFile(filepath.Join(getCurrentPath(t, directory), "map.json"), []byte(`{"formatVersion":99}`), 0o644))

	_, err := basemap.Open(directory)

	require.ErrorContains(t, err, "sassafras map import")
}

func TestAPreserveHasTilesFromZoom12To17(t *testing.T) {
	files := renderPreserve(t, openNewMap(t, basemap.ImportOptions{}), center)

	require.Equal(t, []maptile.Zoom{12, 13, 14, 15, 16, 17}, files.listZooms())
}

func TestAPreserveOutsideTheExtractHasNoTiles(t *testing.T) {
	require.Empty(t, renderPreserve(t, openNewMap(t, basemap.ImportOptions{}), orb.Point{-75.2, 40.05}))
}

func TestAPreserveInAnEmptyCornerOfTheExtractsBoundHasNoTiles(t *testing.T) {
	require.Empty(t, renderPreserve(t, openNewMap(t, basemap.ImportOptions{}), orb.Point{center.Lon() - 0.019, center.Lat() + 0.019}))
}

func TestElevationChangesThePreserveTiles(t *testing.T) {
	tile := maptile.At(center, 16)

	flat := renderPreserve(t, openNewMap(t, basemap.ImportOptions{}), center)
	hilly := renderPreserve(t, openNewMap(t, basemap.ImportOptions{ElevationDirectory: basemaptest.WriteElevation(t, center)}), center)

	require.NotEqual(t, flat[tile], hilly[tile])
}

func TestSeparateImportsOfOneInputRenderTheSameBytes(t *testing.T) {
	options := basemap.ImportOptions{ElevationDirectory: basemaptest.WriteElevation(t, center)}

	require.Equal(t, renderPreserve(t, openNewMap(t, options), center), renderPreserve(t, openNewMap(t, options), center))
}

func TestTheOverviewHasZoom5To9(t *testing.T) {
	files := tileFiles{}

	require.NoError(t, openNewMap(t, basemap.ImportOptions{}).ReadOverviewTiles(t.Context(), center.Bound(), files.addFile))

	require.Equal(t, []maptile.Zoom{5, 6, 7, 8, 9}, files.listZooms())
}

func TestTheOverviewOmitsTilesOutsideTheRegion(t *testing.T) {
	files := tileFiles{}
	distantPreserve := orb.Point{-80, 41}

	err := openNewMap(t, basemap.ImportOptions{}).ReadOverviewTiles(t.Context(), center.Bound().Extend(distantPreserve), files.addFile)

	require.NoError(t, err)
	require.Contains(t, files, maptile.At(center, 9))
	require.NotContains(t, files, maptile.At(distantPreserve, 9))
}

func TestElevationDoesNotDependOnTheImportedDirectory(t *testing.T) {
	elevationDirectory := basemaptest.WriteElevation(t, center)
	importedMap := openNewMap(t, basemap.ImportOptions{ElevationDirectory: elevationDirectory})
	require.NoError(t, os.RemoveAll(elevationDirectory))

	meters, ok := importedMap.GetElevation(center)

	require.True(t, ok)
	require.InDelta(t, 600, meters, 0.01)
}

func TestThereIsNoElevationOutsideTheImportedFiles(t *testing.T) {
	for _, options := range []basemap.ImportOptions{{}, {ElevationDirectory: basemaptest.WriteElevation(t, center)}} {
		_, ok := openNewMap(t, options).GetElevation(orb.Point{-75.2, 40.05})

		require.False(t, ok)
	}
}
