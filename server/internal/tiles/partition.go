package tiles

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"
)

// clipMargin keeps the edges that clipping adds to an area outside the tile, in pixels.
const clipMargin = 2

// partitionScene descends the quadtree from tile and calls visit with each tile of coverage and
// its part of s. Each level clips areas further, so a coastline of a million points is processed
// once per level and not once per tile. It stops and returns false when visit does.
func partitionScene(s scene, tile maptile.Tile, coverage *coverage, visit func(maptile.Tile, scene) bool) bool {
	if tile.Z == coverage.zoom {
		return visit(tile, s)
	}
	for _, child := range tile.Children() {
		if coverage.tilesAndAncestors[child] && !partitionScene(s.crop(getPixelBound(child, coverage.zoom)), child, coverage, visit) {
			return false
		}
	}
	return true
}

func (s scene) crop(bound orb.Bound) scene {
	var cropped scene
	clipBound := bound.Pad(clipMargin)
	for _, original := range s.shapes {
		if !bound.Intersects(original.bound) {
			continue
		}
		if original.paint.width > 0 || containsBound(clipBound, original.bound) {
			cropped.shapes = append(cropped.shapes, original)
		} else if rings := clipRings(original.parts, clipBound); len(rings) > 0 {
			cropped.shapes = append(cropped.shapes, &shape{paint: original.paint, parts: rings, bound: rings.Bound()})
		}
	}
	for _, label := range s.labels {
		if bound.Intersects(label.Bound.Pad(clipMargin)) {
			cropped.labels = append(cropped.labels, label)
		}
	}
	return cropped
}

func clipRings(area orb.MultiLineString, bound orb.Bound) orb.MultiLineString {
	var rings orb.MultiLineString
	for _, ring := range area {
		if !bound.Intersects(ring.Bound()) {
			continue
		}
		// A ring that passes around bound is clipped to a line along its edge.
		if clipped := clip.Ring(bound, orb.Ring(ring.Clone())); len(clipped) > 3 && math.Abs(planar.Area(clipped)) > 0 {
			rings = append(rings, orb.LineString(clipped))
		}
	}
	return rings
}

// coversTile reports whether s is an area that fills the tile with the given pixel bound.
func (s *shape) coversTile(bound orb.Bound) bool {
	if s.paint.width > 0 || len(s.parts) != 1 || s.bound != bound.Pad(clipMargin) {
		return false
	}
	const clippedSize = Size + 2*clipMargin
	return math.Abs(planar.Area(orb.Ring(s.parts[0]))) > clippedSize*clippedSize-1
}
