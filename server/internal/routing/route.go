package routing

import (
	"math"

	"github.com/twpayne/go-polyline"

	"sassafras/internal/contract"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing/guidance"
	"sassafras/internal/routing/roadgraph"
)

// unitsPerPolylineUnit converts an osmdata.Coordinate to a polyline's precision of 5 decimals.
const unitsPerPolylineUnit = osmdata.UnitsPerDegree / 1e5

func describeRoute(graph *roadgraph.Graph, path *roadgraph.Path, destination osmdata.Coordinate) contract.Route {
	meters, seconds := graph.MeasurePath(path)
	line := graph.TracePath(path)
	steps := guidance.BuildSteps(graph, path, line, destination)
	for index := range steps {
		steps[index].DistanceMeters = roundToTenth(steps[index].DistanceMeters)
	}
	return contract.Route{
		DistanceMeters: roundToTenth(meters),
		Seconds:        roundToTenth(seconds),
		Steps:          steps,
		Geometry:       encodePolyline(line),
	}
}

// encodePolyline passes integers to the library, whose coordinate functions need a slice per point.
func encodePolyline(line []osmdata.Coordinate) string {
	const typicalBytesPerPoint = 5
	encoded := make([]byte, 0, typicalBytesPerPoint*len(line))
	var previousLat, previousLng int
	for _, point := range line {
		lat := int(math.Round(float64(point.Lat) / unitsPerPolylineUnit))
		lng := int(math.Round(float64(point.Lng) / unitsPerPolylineUnit))
		encoded = polyline.EncodeInt(polyline.EncodeInt(encoded, lat-previousLat), lng-previousLng)
		previousLat, previousLng = lat, lng
	}
	return string(encoded)
}

func roundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
