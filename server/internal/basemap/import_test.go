package basemap_test

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"sassafras/internal/basemap"
	"sassafras/internal/basemap/basemaptest"
	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
)

// progressFunc lets a test act at a step of an import.
type progressFunc func(line string)

func (onLine progressFunc) Write(line []byte) (int, error) {
	onLine(string(line))
	return len(line), nil
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o644))
	return path
}

func listMapPaths(t *testing.T, directory datadir.Directory) []string {
	t.Helper()
	entries, err := os.ReadDir(string(directory.Maps()))
	require.NoError(t, err)
	var paths []string
	for _, entry := range entries {
		if entry.IsDir() {
			paths = append(paths, directory.Maps().Path(entry.Name()))
		}
	}
	return paths
}

func TestAnImportWritesTheRoadGraphAndTheTilesOfZoom5To13(t *testing.T) {
	directory := datadir.Directory(t.TempDir())

	importMap(t, directory, basemap.ImportOptions{})

	mapPath := getCurrentPath(t, directory)
	require.FileExists(t, datadir.RoadGraphPath(mapPath))
	for zoom := maptile.Zoom(5); zoom <= 13; zoom++ {
		tile := maptile.At(center, zoom)
		require.FileExists(t, filepath.Join(datadir.RegionTilesPath(mapPath), fmt.Sprintf("%d/%d/%d.png", zoom, tile.X, tile.Y)))
	}
}

func TestImportingTheSameInputChangesNoTiles(t *testing.T) {
	directory := datadir.Directory(t.TempDir())

	require.True(t, importMap(t, directory, basemap.ImportOptions{}).HasChangedTiles)
	require.False(t, importMap(t, directory, basemap.ImportOptions{}).HasChangedTiles)
}

func TestEachOptionalInputChangesTheID(t *testing.T) {
	seaPath := writeFile(t, "sea.geojson", `{"type":"Polygon","coordinates":[[[-75.49,39],[-75,39],[-75,40],[-75.49,40],[-75.49,39]]]}`)
	plainID := openNewMap(t, basemap.ImportOptions{}).ID()

	require.NotEqual(t, plainID, openNewMap(t, basemap.ImportOptions{WaterPolygonsPath: seaPath}).ID())
	require.NotEqual(t, plainID, openNewMap(t, basemap.ImportOptions{ElevationDirectory: basemaptest.WriteElevation(t, center)}).ID())
}

func TestAFailedImportLeavesOnlyThePreviousMap(t *testing.T) {
	directory := datadir.Directory(t.TempDir())
	importMap(t, directory, basemap.ImportOptions{})
	previousPath := getCurrentPath(t, directory)
	importTestExtract := func(ctx context.Context, options basemap.ImportOptions) error {
		_, err := basemap.ImportExtract(ctx, directory, basemaptest.NewExtract(center), options)
		return err
	}

	for expectedCause, runImport := range map[string]func() error{
		osmdata.ErrNotPBF.Error(): func() error {
			_, err := basemap.Import(t.Context(), directory, basemap.ImportOptions{ExtractPath: writeFile(t, "region.osm.pbf", "<html>Not Found</html>")})
			return err
		},
		"sea.geojson": func() error {
			return importTestExtract(t.Context(), basemap.ImportOptions{WaterPolygonsPath: writeFile(t, "sea.geojson", "{")})
		},
		"overlaps the extract": func() error {
			return importTestExtract(t.Context(), basemap.ImportOptions{ElevationDirectory: basemaptest.WriteElevation(t, orb.Point{-100, 30})})
		},
		"the limit is 250000": func() error {
			extract := basemaptest.NewExtract(center)
			extract.Bound = extract.Bound.Extend(orb.Point{0, 0})
			_, err := basemap.ImportExtract(t.Context(), directory, extract, basemap.ImportOptions{})
			return err
		},
		context.Canceled.Error(): func() error {
			ctx, cancel := context.WithCancel(t.Context())
			defer cancel()
			return importTestExtract(ctx, basemap.ImportOptions{Progress: progressFunc(func(line string) {
				if strings.HasPrefix(line, "Rendering") {
					cancel()
				}
			})})
		},
	} {
		t.Run(expectedCause, func(t *testing.T) {
			require.ErrorContains(t, runImport(), expectedCause)
			require.Equal(t, previousPath, getCurrentPath(t, directory))
			require.Equal(t, []string{previousPath}, listMapPaths(t, directory))
		})
	}
}

func TestASecondImportIsRefusedWhileOneRuns(t *testing.T) {
	directory := datadir.Directory(t.TempDir())
	var secondErr error

	importMap(t, directory, basemap.ImportOptions{Progress: progressFunc(func(string) {
		_, secondErr = basemap.ImportExtract(t.Context(), directory, basemaptest.NewExtract(center), basemap.ImportOptions{})
	})})

	require.ErrorIs(t, secondErr, basemap.ErrImportRunning)
	require.Len(t, listMapPaths(t, directory), 1)
}

func TestOnlyTheCurrentAndThePreviousMapAreKept(t *testing.T) {
	directory := datadir.Directory(t.TempDir())
	var paths []string

	for range 3 {
		importMap(t, directory, basemap.ImportOptions{})
		paths = append(paths, getCurrentPath(t, directory))
	}

	require.ElementsMatch(t, paths[1:], listMapPaths(t, directory))
}

func TestAnImportRemovesWhatAKilledImportLeftAndNothingElse(t *testing.T) {
	directory := datadir.Directory(t.TempDir())
	abandonedPath, foreignPath := directory.Maps().Path(datadir.TemporaryPrefix+"killed"), directory.Maps().Path("backup")
	require.NoError(t, os.MkdirAll(abandonedPath, 0o755))
	require.NoError(t, os.MkdirAll(foreignPath, 0o755))

	importMap(t, directory, basemap.ImportOptions{})

	require.NoDirExists(t, abandonedPath)
	require.DirExists(t, foreignPath)
}
