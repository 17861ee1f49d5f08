// Package guidance turns a path into the steps that a US driver expects.
package guidance

import (
	"sassafras/internal/contract"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing/roadgraph"
)

// negligibleMeters is the length up to which a path's first or last edge yields no step.
const negligibleMeters = 1

type maneuverKind int

const (
	kindNone maneuverKind = iota
	kindNewName
	kindTurn
	kindFork
	kindRamp
	kindExit
	kindMerge
	kindRoundabout
	kindRoundaboutExit
	kindSmallRoundabout
	kindFerry
)

// maneuver is what the driver does between two edges of a path, which need not be adjacent.
type maneuver struct {
	kind maneuverKind
	// start is the index of the first edge of the maneuver, and end that of the edge it leads onto.
	start, end int
	// degrees is the change of direction. Positive degrees turn right.
	degrees float64
	// isLeft is the side of a fork, a ramp or an exit.
	isLeft bool
	// isEndOfRoad marks a turn at a T junction.
	isEndOfRoad bool
	// exitOrdinal counts a roundabout's exits from 1. It is 0 if the path ends on the roundabout.
	exitOrdinal int
}

// drive is the path being described.
type drive struct {
	graph *roadgraph.Graph
	edges []roadgraph.EdgeID
	// offsets holds the meters from the origin to the start of each edge, and then to the end.
	offsets []float64
	// branchBuffer is reused by getBranches.
	branchBuffer []branch
}

// BuildSteps describes path, whose line is given, from departure to arrival beside destination.
func BuildSteps(graph *roadgraph.Graph, path *roadgraph.Path, line []osmdata.Coordinate, destination osmdata.Coordinate) []contract.RouteStep {
	d := newDrive(graph, path)
	maneuvers := d.dropRedundantNames(d.mergeCloseManeuvers(d.findManeuvers()))

	steps := make([]contract.RouteStep, 0, len(maneuvers)+2)
	previousOffset := 0.0
	addStep := func(maneuverType contract.Maneuver, text string, position osmdata.Coordinate, offset float64) {
		if len(steps) > 0 {
			steps[len(steps)-1].DistanceMeters = offset - previousOffset
		}
		previousOffset = offset
		point := position.Point()
		steps = append(steps, contract.RouteStep{Maneuver: maneuverType, Text: text, Lat: point.Lat(), Lng: point.Lon()})
	}
	addStep(contract.ManeuverDepart, d.describeDeparture(line), path.From.Point, 0)
	for _, m := range maneuvers {
		maneuverType, text := d.describeManeuver(m)
		addStep(maneuverType, text, graph.GetSourcePoint(d.edges[m.start]), d.offsets[m.start])
	}
	addStep(contract.ManeuverArrive, describeArrival(line, destination), path.To.Point, d.offsets[len(d.edges)])
	return steps
}

func newDrive(graph *roadgraph.Graph, path *roadgraph.Path) *drive {
	edges, offsets := path.Edges, make([]float64, len(path.Edges)+1)
	for index := range edges {
		offsets[index+1] = offsets[index] + graph.GetMeters(path, index)
	}
	if len(edges) > 1 && offsets[1] <= negligibleMeters {
		edges, offsets = edges[1:], offsets[1:]
	}
	if last := len(edges) - 1; last > 0 && offsets[last+1]-offsets[last] <= negligibleMeters {
		offsets[last] = offsets[last+1]
		edges, offsets = edges[:last], offsets[:last+1]
	}
	return &drive{graph: graph, edges: edges, offsets: offsets}
}

func (d *drive) findManeuvers() []maneuver {
	var maneuvers []maneuver
	for index := 1; index < len(d.edges); index++ {
		m := d.classifyTransition(index)
		if m.kind != kindNone {
			maneuvers = append(maneuvers, m)
		}
		if m.kind == kindRoundabout && m.exitOrdinal > 0 {
			maneuvers = append(maneuvers, maneuver{kind: kindRoundaboutExit, start: m.end, end: m.end})
		}
		index = m.end
	}
	return maneuvers
}

func (d *drive) getRoad(index int) *roadgraph.Road {
	return d.graph.GetRoad(d.edges[index])
}

// sumTurnDegrees returns the change of direction from the end of edge start-1 to the start of edge
// end. It exceeds 180 on a loop.
func (d *drive) sumTurnDegrees(start, end int) float64 {
	degrees := d.graph.GetTurnDegrees(d.edges[end-1], d.edges[end])
	for index := start; index < end; index++ {
		edge := d.edges[index]
		curveDegrees := -d.graph.GetTurnDegrees(edge, edge)
		degrees += d.graph.GetTurnDegrees(d.edges[index-1], edge) + curveDegrees
	}
	return degrees
}
