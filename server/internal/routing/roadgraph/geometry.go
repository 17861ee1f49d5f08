package roadgraph

import (
	"math"

	"github.com/paulmach/orb"

	"sassafras/internal/osmdata"
)

// metersPerUnit is the north-south length of one unit of an osmdata.Coordinate.
const metersPerUnit = orb.EarthRadius * math.Pi / 180 / osmdata.UnitsPerDegree

// Bearing is a compass direction in which 65,536 is a full circle, so that arithmetic wraps.
type Bearing uint16

const halfCircle = 1 << 15

// Reverse returns the opposite direction.
func (b Bearing) Reverse() Bearing {
	return b + halfCircle
}

// Degrees returns the angle clockwise from north, from 0 up to 360.
func (b Bearing) Degrees() float64 {
	return float64(b) * 180 / halfCircle
}

// GetDegreesTo returns the turn from b to other, from -180 (left) up to 180 (right).
func (b Bearing) GetDegreesTo(other Bearing) float64 {
	return float64(int16(other-b)) * 180 / halfCircle
}

// Plane is a local flat projection in meters, accurate for some kilometers around its origin.
type Plane struct {
	origin           osmdata.Coordinate
	metersPerLngUnit float64
}

// NewPlane returns the projection that maps origin to 0,0.
func NewPlane(origin osmdata.Coordinate) Plane {
	return Plane{origin: origin, metersPerLngUnit: metersPerUnit * math.Cos(origin.Point().Lat()*math.Pi/180)}
}

// Project returns the meters east and north from the origin to point.
func (p Plane) Project(point osmdata.Coordinate) (east, north float64) {
	return (float64(point.Lng) - float64(p.origin.Lng)) * p.metersPerLngUnit,
		(float64(point.Lat) - float64(p.origin.Lat)) * metersPerUnit
}

// GetMetersTo returns the distance from the origin to point.
func (p Plane) GetMetersTo(point osmdata.Coordinate) float64 {
	return math.Hypot(p.Project(point))
}

// GetBearingTo returns the direction from the origin to point.
func (p Plane) GetBearingTo(point osmdata.Coordinate) Bearing {
	return Bearing(int(math.Round(math.Atan2(p.Project(point)) / math.Pi * halfCircle)))
}

// MeasureLine returns the length of the line through points, in meters.
func MeasureLine(points []osmdata.Coordinate) float64 {
	meters := 0.0
	for index := 1; index < len(points); index++ {
		meters += NewPlane(points[index-1]).GetMetersTo(points[index])
	}
	return meters
}

// Interpolate returns the point that is fraction of the way from a to b.
func Interpolate(a, b osmdata.Coordinate, fraction float64) osmdata.Coordinate {
	return osmdata.Coordinate{
		Lng: int32(math.Round(float64(a.Lng) + fraction*(float64(b.Lng)-float64(a.Lng)))),
		Lat: int32(math.Round(float64(a.Lat) + fraction*(float64(b.Lat)-float64(a.Lat)))),
	}
}
