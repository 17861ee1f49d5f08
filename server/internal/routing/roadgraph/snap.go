package roadgraph

import (
	"math"

	"sassafras/internal/osmdata"
)

// snapRadiiMeters are searched in order, so that the usual point beside a road reads one cell.
// The last is the distance beyond which a point is outside the region.
var snapRadiiMeters = []float64{60, 400, 1500, 5000}

// Position is a point on a segment.
type Position struct {
	Segment SegmentID
	Point   osmdata.Coordinate
	// PointsBefore is the number of the segment's points that precede Point.
	PointsBefore int
	// Fraction is the share of the segment's length that precedes Point.
	Fraction float64
}

// GetFractionAlong returns the share of edge that precedes p. The edge is on p's segment or a copy.
func (p Position) GetFractionAlong(edge EdgeID) float64 {
	if edge.Direction() == 0 {
		return p.Fraction
	}
	return 1 - p.Fraction
}

// Snap returns the position nearest to point, and reports whether one is within range.
func (g *Graph) Snap(point osmdata.Coordinate) (Position, bool) {
	return g.snapWhere(point, func(SegmentID) bool { return true })
}

// SnapToNetwork is Snap, limited to the large components.
func (g *Graph) SnapToNetwork(point osmdata.Coordinate) (Position, bool) {
	return g.snapWhere(point, func(segment SegmentID) bool { return g.Components[segment] == LargeComponent })
}

func (g *Graph) snapWhere(point osmdata.Coordinate, isEligible func(SegmentID) bool) (Position, bool) {
	plane := NewPlane(point)
	for _, radius := range snapRadiiMeters {
		nearest := projection{squaredMeters: math.Inf(1)}
		for segment := range g.iterateSegmentsNear(plane, radius) {
			if candidate := g.projectOntoSegment(plane, segment); candidate.squaredMeters < nearest.squaredMeters && isEligible(segment) {
				nearest = candidate
			}
		}
		if nearest.squaredMeters <= radius*radius {
			return g.getPosition(nearest), true
		}
	}
	return Position{}, false
}

// projection is a point that is fraction of the way from a segment's point pointsBefore-1 to the next.
type projection struct {
	segment       SegmentID
	pointsBefore  int
	fraction      float64
	squaredMeters float64
}

// projectOntoSegment returns the point of segment that is nearest to plane's origin.
func (g *Graph) projectOntoSegment(plane Plane, segment SegmentID) projection {
	nearest := projection{squaredMeters: math.Inf(1)}
	points := g.GetPoints(segment)
	startX, startY := plane.Project(points[0])
	for index := 1; index < len(points); index++ {
		endX, endY := plane.Project(points[index])
		deltaX, deltaY := endX-startX, endY-startY
		fraction := 0.0
		if squaredLength := deltaX*deltaX + deltaY*deltaY; squaredLength > 0 {
			fraction = min(max(-(startX*deltaX+startY*deltaY)/squaredLength, 0), 1)
		}
		x, y := startX+fraction*deltaX, startY+fraction*deltaY
		if squaredMeters := x*x + y*y; squaredMeters < nearest.squaredMeters {
			nearest = projection{segment, index, fraction, squaredMeters}
		}
		startX, startY = endX, endY
	}
	return nearest
}

func (g *Graph) getPosition(nearest projection) Position {
	points := g.GetPoints(nearest.segment)
	previous := points[nearest.pointsBefore-1]
	position := Position{
		Segment:      nearest.segment,
		Point:        Interpolate(previous, points[nearest.pointsBefore], nearest.fraction),
		PointsBefore: nearest.pointsBefore,
	}
	if totalMeters := float64(g.Segments[nearest.segment].Meters); totalMeters > 0 {
		meters := MeasureLine(points[:nearest.pointsBefore]) + NewPlane(previous).GetMetersTo(position.Point)
		position.Fraction = min(meters/totalMeters, 1)
	}
	return position
}
