// Package basemap imports a region's map into the data directory, and gives publishing the tiles
// and elevations of the current map.
package basemap

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"os"
	"path/filepath"
	"slices"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/datadir"
	"sassafras/internal/mapfeatures"
	"sassafras/internal/terrain"
	"sassafras/internal/tiles"
)

const (
	minRegionZoom, maxOverviewZoom, maxRegionZoom maptile.Zoom = 5, 9, 13
	minPreserveZoom, maxPreserveZoom              maptile.Zoom = 12, 17

	preserveBufferMeters = 500
)

// ErrNotImported means that the data directory has no map.
var ErrNotImported = errors.New("no map has been imported")

// Map is an imported map. It is safe for concurrent use.
type Map struct {
	path     string
	manifest manifest
	// elevation is nil if the map was imported without it.
	elevation         *terrain.Model
	logElevationError sync.Once
}

// Open returns the current map of directory, or ErrNotImported. It reads no features or elevations yet.
func Open(directory datadir.Directory) (*Map, error) {
	versionID, err := directory.Maps().ReadCurrentID()
	if errors.Is(err, datadir.ErrNoCurrentVersion) {
		return nil, ErrNotImported
	}
	if err != nil {
		return nil, fmt.Errorf("open map: %w", err)
	}
	result := &Map{path: directory.Maps().Path(versionID)}
	if result.manifest, err = readManifest(result.path); err != nil {
		return nil, err
	}
	if result.manifest.HasElevation {
		if result.elevation, err = terrain.Open(filepath.Join(result.path, elevationDirectoryName)); err != nil {
			return nil, fmt.Errorf("open map: %w", err)
		}
	}
	return result, nil
}

// ID changes whenever the map's tiles or elevations could. Importing the same input keeps it.
func (m *Map) ID() string {
	return m.manifest.getID()
}

// RenderPreserveTiles renders the tiles within 500 m of boundary at zoom 12 to 17, with terrain.
// It renders nothing for a preserve outside the extract. It calls write serially, and the same
// map and boundary give the same bytes in the same order.
func (m *Map) RenderPreserveTiles(ctx context.Context, boundary orb.MultiPolygon, write func(maptile.Tile, []byte) error) error {
	if isCovered, err := m.coversArea(boundary.Bound()); err != nil || !isCovered {
		return err
	}
	var preserveTiles []maptile.Tile
	for zoom := minPreserveZoom; zoom <= maxPreserveZoom; zoom++ {
		preserveTiles = append(preserveTiles, tiles.ListTilesNear(boundary, preserveBufferMeters, zoom)...)
	}
	return m.RenderTiles(ctx, preserveTiles, true, write)
}

// coversArea reports whether the extract has data in or near bound. The extract's own bound cannot
// tell: a state does not fill its box, and a long river or border may extend the box far outside it.
func (m *Map) coversArea(bound orb.Bound) (bool, error) {
	if bound.IsEmpty() {
		return false, nil
	}
	searchBound := mapfeatures.ProjectBound(geo.BoundPad(bound, preserveBufferMeters))
	features, err := mapfeatures.ReadFile(filepath.Join(m.path, featuresFileName), func(class mapfeatures.Class, featureBound orb.Bound) bool {
		return class != mapfeatures.ClassSea && class != mapfeatures.ClassStateBorder && featureBound.Intersects(searchBound)
	})
	return slices.ContainsFunc(features, func(feature mapfeatures.Feature) bool { return feature.Intersects(searchBound) }), err
}

// RenderTiles renders any tiles of the map, with hillshade and contours if hasTerrain is set
// and the map has elevation.
func (m *Map) RenderTiles(ctx context.Context, selection []maptile.Tile, hasTerrain bool, write tiles.WriteFunc) error {
	features, err := mapfeatures.ReadFile(filepath.Join(m.path, featuresFileName), tiles.NewFeatureFilter(selection))
	if err != nil {
		return err
	}
	var elevation tiles.ElevationSource
	if hasTerrain && m.elevation != nil {
		elevation = m.elevation
	}
	return tiles.Render(ctx, features, elevation, selection, write)
}

// ReadOverviewTiles passes write the region's tiles at zoom 5 to 9 that cover bound, with a margin.
func (m *Map) ReadOverviewTiles(ctx context.Context, bound orb.Bound, write func(maptile.Tile, []byte) error) error {
	for zoom := minRegionZoom; zoom <= maxOverviewZoom; zoom++ {
		renderedTiles := getRegionRange(m.manifest.Bound, zoom)
		for _, tile := range getRegionRange(bound, zoom).ListTiles() {
			if err := ctx.Err(); err != nil {
				return err
			}
			if !renderedTiles.Contains(tile) {
				continue
			}
			file, err := os.ReadFile(getRegionTilePath(m.path, tile))
			if err != nil {
				return fmt.Errorf("read overview tile: %w", err)
			}
			if err := write(tile, file); err != nil {
				return err
			}
		}
	}
	return nil
}

// GetElevation returns the elevation at point, on the same surface that the contours show. ok is
// false where the map has none.
func (m *Map) GetElevation(point orb.Point) (meters float64, ok bool) {
	if m.elevation == nil {
		return 0, false
	}
	meters, err := m.elevation.GetElevation(point)
	if err != nil {
		m.logElevationError.Do(func() { slog.Warn("elevation is unavailable", "error", err) })
		return 0, false
	}
	if math.IsNaN(meters) {
		return 0, false
	}
	return meters, true
}

// getRegionRange gives overview zooms a margin, since a phone's screen is larger than the region there.
func getRegionRange(bound orb.Bound, zoom maptile.Zoom) tiles.Range {
	if zoom <= maxOverviewZoom {
		return tiles.GetRange(bound, zoom, 1)
	}
	return tiles.GetRange(bound, zoom, 0)
}
