package tiles

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/mapfeatures"
)

// Size is the width and height of a tile in pixels: the standard grid at twice its density.
const Size = 512

// getScale returns the pixels per world unit at zoom.
func getScale(zoom maptile.Zoom) float64 {
	return math.Ldexp(Size, int(zoom)) / mapfeatures.WorldSize
}

func getMetersPerPixel(latitude float64, zoom maptile.Zoom) float64 {
	return 2 * math.Pi * orb.EarthRadius * math.Cos(latitude*math.Pi/180) / math.Ldexp(Size, int(zoom))
}

// getPixelBound returns the extent of tile in the world pixels of zoom, which is tile.Z or higher.
func getPixelBound(tile maptile.Tile, zoom maptile.Zoom) orb.Bound {
	size := math.Ldexp(Size, int(zoom-tile.Z))
	origin := orb.Point{float64(tile.X) * size, float64(tile.Y) * size}
	return orb.Bound{Min: origin, Max: orb.Point{origin.X() + size, origin.Y() + size}}
}

func scalePoint(point orb.Point, scale float64) orb.Point {
	return orb.Point{point.X() * scale, point.Y() * scale}
}

func scaleBound(bound orb.Bound, scale float64) orb.Bound {
	return orb.Bound{Min: scalePoint(bound.Min, scale), Max: scalePoint(bound.Max, scale)}
}

func containsBound(outer, inner orb.Bound) bool {
	return outer.Contains(inner.Min) && outer.Contains(inner.Max)
}
