package roadgraph

import (
	"slices"

	"sassafras/internal/osmdata"
)

// Path is a drive between two positions. It uses only part of its first and last edges.
type Path struct {
	From, To Position
	Edges    []EdgeID
	// TurnSeconds is the sum of the turn penalties between Edges.
	TurnSeconds float64
}

// GetMeters returns the distance that path covers on the edge at index.
func (g *Graph) GetMeters(path *Path, index int) float64 {
	edge := path.Edges[index]
	start, end := 0.0, 1.0
	if index == 0 {
		start = path.From.GetFractionAlong(edge)
	}
	if index == len(path.Edges)-1 {
		end = path.To.GetFractionAlong(edge)
	}
	return (end - start) * float64(g.Segments[edge.Segment()].Meters)
}

// MeasurePath returns the distance and the driving time of path.
func (g *Graph) MeasurePath(path *Path) (meters, seconds float64) {
	seconds = path.TurnSeconds
	for index, edge := range path.Edges {
		edgeMeters := g.GetMeters(path, index)
		meters += edgeMeters
		seconds += edgeMeters / float64(g.GetRoad(edge).MetersPerSecond[edge.Direction()])
	}
	return meters, seconds
}

// TracePath returns the line of path, which has at least two points.
func (g *Graph) TracePath(path *Path) []osmdata.Coordinate {
	pointCount := 2
	for _, edge := range path.Edges {
		pointCount += len(g.GetPoints(edge.Segment())) - 1
	}
	line := append(make([]osmdata.Coordinate, 0, pointCount), path.From.Point)
	for index, edge := range path.Edges {
		points := g.GetPoints(edge.Segment())
		// start and end count points in the direction of travel. The previous edge added point 0.
		start, end := 1, len(points)
		if index == 0 {
			start = countPointsBefore(path.From, edge, len(points))
		}
		if index == len(path.Edges)-1 {
			end = max(start, countPointsBefore(path.To, edge, len(points)))
		}
		if edge.Direction() == 0 {
			line = append(line, points[start:end]...)
		} else {
			line = append(line, points[len(points)-end:len(points)-start]...)
			slices.Reverse(line[len(line)-(end-start):])
		}
	}
	return append(line, path.To.Point)
}

func countPointsBefore(position Position, edge EdgeID, pointCount int) int {
	if edge.Direction() == 0 {
		return position.PointsBefore
	}
	return pointCount - position.PointsBefore
}
