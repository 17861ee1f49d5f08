package tiles

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"sassafras/internal/mapfeatures"
)

// Range is a rectangle of tiles at one zoom, from Min to Max inclusive.
type Range struct {
	Min, Max maptile.Tile
}

// GetRange returns the tiles at zoom that intersect bound, plus marginTileCount more on each side.
func GetRange(bound orb.Bound, zoom maptile.Zoom, marginTileCount int) Range {
	worldBound := mapfeatures.ProjectBound(bound)
	getTile := func(point orb.Point, offset int) maptile.Tile {
		getIndex := func(coordinate float64) uint32 {
			return uint32(max(0, min(1<<zoom-1, int(coordinate*getScale(zoom)/Size)+offset)))
		}
		return maptile.New(getIndex(point.X()), getIndex(point.Y()), zoom)
	}
	return Range{Min: getTile(worldBound.Min, -marginTileCount), Max: getTile(worldBound.Max, marginTileCount)}
}

// GetCount returns the number of tiles in r.
func (r Range) GetCount() int {
	return int(r.Max.X-r.Min.X+1) * int(r.Max.Y-r.Min.Y+1)
}

// Contains reports whether tile is one of r.
func (r Range) Contains(tile maptile.Tile) bool {
	return tile.Z == r.Min.Z && tile.X >= r.Min.X && tile.X <= r.Max.X && tile.Y >= r.Min.Y && tile.Y <= r.Max.Y
}

// ListTiles returns the tiles of r, column by column.
func (r Range) ListTiles() []maptile.Tile {
	tiles := make([]maptile.Tile, 0, r.GetCount())
	for x := r.Min.X; x <= r.Max.X; x++ {
		for y := r.Min.Y; y <= r.Max.Y; y++ {
			tiles = append(tiles, maptile.New(x, y, r.Min.Z))
		}
	}
	return tiles
}

// ListTilesNear returns the tiles at zoom that have a point within bufferMeters of area.
func ListTilesNear(area orb.MultiPolygon, bufferMeters float64, zoom maptile.Zoom) []maptile.Tile {
	scale := getScale(zoom)
	pixelArea := project.MultiPolygon(area.Clone(), func(position orb.Point) orb.Point {
		return scalePoint(mapfeatures.Project(position), scale)
	})
	bufferPixels := bufferMeters / getMetersPerPixel(area.Bound().Center().Lat(), zoom)

	candidates := GetRange(area.Bound(), zoom, int(math.Ceil(bufferPixels/Size))).ListTiles()
	return slices.DeleteFunc(candidates, func(tile maptile.Tile) bool {
		return !isWithinDistance(getPixelBound(tile, zoom), pixelArea, bufferPixels)
	})
}

// isWithinDistance tests the box grown by distance, which is a cross and four corner circles.
func isWithinDistance(box orb.Bound, area orb.MultiPolygon, distance float64) bool {
	wideBox := box.Extend(orb.Point{box.Min.X() - distance, box.Min.Y()}).Extend(orb.Point{box.Max.X() + distance, box.Min.Y()})
	tallBox := box.Extend(orb.Point{box.Min.X(), box.Min.Y() - distance}).Extend(orb.Point{box.Min.X(), box.Max.Y() + distance})
	for _, polygon := range area {
		for _, ring := range polygon {
			if len(clip.LineString(wideBox, orb.LineString(ring))) > 0 || len(clip.LineString(tallBox, orb.LineString(ring))) > 0 {
				return true
			}
		}
	}
	return planar.MultiPolygonContains(area, box.Center()) || slices.ContainsFunc(box.ToRing()[:4], func(corner orb.Point) bool {
		return planar.DistanceFrom(area, corner) <= distance
	})
}

// coverage is the set of tiles to render at one zoom.
type coverage struct {
	zoom maptile.Zoom
	// tilesAndAncestors lets a descent from the root tile skip the branches with nothing to render.
	tilesAndAncestors maptile.Set
	pixelBound        orb.Bound
}

// groupByZoom returns the coverage of each zoom that occurs in tiles, from the lowest.
func groupByZoom(tiles []maptile.Tile) []*coverage {
	coveragesByZoom := map[maptile.Zoom]*coverage{}
	for _, tile := range tiles {
		bound := getPixelBound(tile, tile.Z)
		if coveragesByZoom[tile.Z] == nil {
			coveragesByZoom[tile.Z] = &coverage{zoom: tile.Z, tilesAndAncestors: maptile.Set{}, pixelBound: bound}
		}
		group := coveragesByZoom[tile.Z]
		group.pixelBound = group.pixelBound.Union(bound)
		// The root tile is its own parent, which ends the loop.
		for ancestor := tile; !group.tilesAndAncestors[ancestor]; ancestor = ancestor.Parent() {
			group.tilesAndAncestors[ancestor] = true
		}
	}
	return slices.SortedFunc(maps.Values(coveragesByZoom), func(a, b *coverage) int { return cmp.Compare(a.zoom, b.zoom) })
}

// getWorldBound returns the area in world units whose features can touch the tiles of c.
func (c *coverage) getWorldBound() orb.Bound {
	return scaleBound(c.pixelBound.Pad(strokeMargin), 1/getScale(c.zoom))
}

// containsBox reports whether every pixel of box is on a tile of c.
func (c *coverage) containsBox(box orb.Bound) bool {
	if !containsBound(c.pixelBound, box) {
		return false
	}
	for x := uint32(box.Min.X() / Size); x <= uint32(box.Max.X()/Size); x++ {
		for y := uint32(box.Min.Y() / Size); y <= uint32(box.Max.Y()/Size); y++ {
			if !c.tilesAndAncestors[maptile.New(x, y, c.zoom)] {
				return false
			}
		}
	}
	return true
}
