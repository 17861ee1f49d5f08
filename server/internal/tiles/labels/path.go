package labels

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	// smoothingStep is the spacing in pixels of a smoothed path's points.
	smoothingStep = 6
	// smoothingRadius is how many points on each side are averaged into one.
	smoothingRadius = 5
)

// path is a line that can be addressed by the distance along it.
type path struct {
	points    orb.LineString
	distances []float64
}

func newPath(points orb.LineString) path {
	distances := make([]float64, len(points))
	for index := 1; index < len(points); index++ {
		distances[index] = distances[index-1] + planar.Distance(points[index-1], points[index])
	}
	return path{points: points, distances: distances}
}

func (p path) getLength() float64 {
	return p.distances[len(p.distances)-1]
}

// getPoint returns the point at distance, which is clamped to the path's length.
func (p path) getPoint(distance float64) orb.Point {
	index, _ := slices.BinarySearch(p.distances, distance)
	if index == 0 || index == len(p.points) {
		return p.points[min(index, len(p.points)-1)]
	}
	fraction := (distance - p.distances[index-1]) / (p.distances[index] - p.distances[index-1])
	return interpolate(p.points[index-1], p.points[index], fraction)
}

// smooth returns the moving average of p, which follows a stream's course but not its meanders.
func (p path) smooth() path {
	samples := make(orb.LineString, int(p.getLength()/smoothingStep)+1)
	for index := range samples {
		samples[index] = p.getPoint(float64(index) * smoothingStep)
	}
	averages := make(orb.LineString, len(samples))
	for index := range samples {
		radius := min(smoothingRadius, index, len(samples)-1-index)
		var sum orb.Point
		for _, sample := range samples[index-radius : index+radius+1] {
			sum = orb.Point{sum.X() + sample.X(), sum.Y() + sample.Y()}
		}
		averages[index] = orb.Point{sum.X() / float64(2*radius+1), sum.Y() / float64(2*radius+1)}
	}
	return newPath(averages)
}

func interpolate(from, to orb.Point, fraction float64) orb.Point {
	return orb.Point{from.X() + (to.X()-from.X())*fraction, from.Y() + (to.Y()-from.Y())*fraction}
}
