// Package plane projects the surroundings of one preserve to a plane measured in meters.
package plane

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"
)

// meanEarthRadiusMeters matches the haversine distances that the app computes.
const meanEarthRadiusMeters = 6371008.8

const metersPerDegree = meanEarthRadiusMeters * math.Pi / 180

// Projection is an equirectangular projection. Its scale error is under 0.2% within 10 km of its origin.
type Projection struct {
	origin                   orb.Point
	metersPerLongitudeDegree float64
}

// NewProjection returns the projection centered on origin, which is a longitude and a latitude.
func NewProjection(origin orb.Point) Projection {
	return Projection{origin: origin, metersPerLongitudeDegree: metersPerDegree * math.Cos(origin.Lat()*math.Pi/180)}
}

// ToMeters converts a longitude and a latitude to meters east and north of the origin.
func (p Projection) ToMeters(point orb.Point) orb.Point {
	return orb.Point{(point[0] - p.origin[0]) * p.metersPerLongitudeDegree, (point[1] - p.origin[1]) * metersPerDegree}
}

// ToDegrees is the inverse of ToMeters, rounded as RoundDegrees rounds.
func (p Projection) ToDegrees(point orb.Point) orb.Point {
	return RoundDegrees(orb.Point{point[0]/p.metersPerLongitudeDegree + p.origin[0], point[1]/metersPerDegree + p.origin[1]})
}

// LineToMeters returns a copy of line with ToMeters applied.
func (p Projection) LineToMeters(line orb.LineString) orb.LineString {
	return project.LineString(line.Clone(), p.ToMeters)
}

// LineToDegrees returns a copy of line with ToDegrees applied.
func (p Projection) LineToDegrees(line orb.LineString) orb.LineString {
	return project.LineString(line.Clone(), p.ToDegrees)
}

// RoundDegrees rounds point to 6 decimals, about 0.1 m.
func RoundDegrees(point orb.Point) orb.Point {
	return orb.Point{Round(point[0], 6), Round(point[1], 6)}
}

// Round rounds value to decimalCount decimals.
func Round(value float64, decimalCount int) float64 {
	scale := math.Pow10(decimalCount)
	return math.Round(value*scale) / scale
}
