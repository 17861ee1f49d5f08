package basemap

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"

	"sassafras/internal/datadir"
	"sassafras/internal/mapfeatures"
	"sassafras/internal/routing"
	"sassafras/internal/tiles"
)

const progressInterval = 3 * time.Second

// buildMap fills the directory at mapPath from inputs.
func buildMap(ctx context.Context, inputs sources, mapPath string, progress io.Writer) (manifest, ImportReport, error) {
	report := ImportReport{Bound: inputs.extract.Bound, RelationCount: len(inputs.extract.Relations)}
	featuresPath := filepath.Join(mapPath, featuresFileName)
	var elevationPaths []string

	fmt.Fprintln(progress, "Building the road graph and the map features")
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		report.Roads, err = routing.BuildGraph(groupCtx, inputs.extract, datadir.RoadGraphPath(mapPath))
		return err
	})
	group.Go(func() (err error) {
		report.FeatureCount, err = mapfeatures.WriteFile(groupCtx, featuresPath, mapfeatures.SelectFeatures(inputs.extract), slices.Values(inputs.sea))
		return err
	})
	if inputs.elevation != nil {
		group.Go(func() (err error) {
			elevationPaths, err = inputs.elevation.Import(groupCtx, inputs.extract.Bound, filepath.Join(mapPath, elevationDirectoryName))
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return manifest{}, ImportReport{}, err
	}
	report.ElevationFileCount = len(elevationPaths)

	contentHash, err := hashContent(report.Bound, append(elevationPaths, featuresPath))
	if err != nil {
		return manifest{}, ImportReport{}, err
	}
	newMap := &Map{path: mapPath, manifest: manifest{
		FormatVersion: manifestFormatVersion,
		ContentHash:   contentHash,
		Bound:         report.Bound,
		HasElevation:  len(elevationPaths) > 0,
		StyleVersion:  tiles.StyleVersion,
	}}
	// Tiles are rendered last, from the feature file, when the extract's memory can be reused.
	if report.TileCount, err = newMap.writeRegionTiles(ctx, progress); err != nil {
		return manifest{}, ImportReport{}, err
	}
	return newMap.manifest, report, newMap.manifest.writeFile(mapPath)
}

func (m *Map) writeRegionTiles(ctx context.Context, progress io.Writer) (int, error) {
	regionTiles := listRegionTiles(m.manifest.Bound)
	fmt.Fprintf(progress, "Rendering %d tiles at zoom %d to %d\n", len(regionTiles), minRegionZoom, maxRegionZoom)
	writtenCount, reportedAt := 0, time.Now()
	err := m.RenderTiles(ctx, regionTiles, false, func(tile maptile.Tile, file []byte) error {
		path := getRegionTilePath(m.path, tile)
		if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil {
			return fmt.Errorf("write tile: %w", err)
		}
		if err := os.WriteFile(path, file, 0o644); err != nil {
			return fmt.Errorf("write tile: %w", err)
		}
		writtenCount++
		if time.Since(reportedAt) >= progressInterval {
			fmt.Fprintf(progress, "  %d of %d tiles\n", writtenCount, len(regionTiles))
			reportedAt = time.Now()
		}
		return nil
	})
	return writtenCount, err
}

func listRegionTiles(bound orb.Bound) []maptile.Tile {
	var regionTiles []maptile.Tile
	for zoom := minRegionZoom; zoom <= maxRegionZoom; zoom++ {
		regionTiles = append(regionTiles, getRegionRange(bound, zoom).ListTiles()...)
	}
	return regionTiles
}
