package routing

import (
	"math"
	"slices"

	"sassafras/internal/routing/roadgraph"
)

// noOrdinal marks an edge from which the destination was not reached.
const noOrdinal = roadgraph.MaxDegree

// typicalEdgeCount is the initial capacity of a path.
const typicalEdgeCount = 512

// tree holds the best path from every edge to one destination, in one byte for each edge.
type tree struct {
	graph       *roadgraph.Graph
	destination roadgraph.Position
	// arrivalEdges are the open edges that pass the destination, copies included.
	arrivalEdges []roadgraph.EdgeID
	// nextOrdinals holds, for each edge, the ordinal of the exit to take at its end.
	nextOrdinals []uint8
}

func newTree(graph *roadgraph.Graph, destination roadgraph.Position, nextOrdinals []uint8) *tree {
	result := &tree{graph: graph, destination: destination, nextOrdinals: nextOrdinals}
	for direction := range 2 {
		original := destination.Segment.GetEdge(direction)
		for _, edge := range graph.GetExits(graph.GetSource(original)) {
			if graph.IsOpen(edge) && graph.IsSameEdge(edge, original) {
				result.arrivalEdges = append(result.arrivalEdges, edge)
			}
		}
	}
	return result
}

// readPath returns the best path from origin, leaving in either direction, or ErrNoRoute.
func (t *tree) readPath(origin roadgraph.Position) (*roadgraph.Path, error) {
	best, bestWeight := t.findPathWithinSegment(origin)
	for direction := range 2 {
		if path, weight := t.followTree(origin, origin.Segment.GetEdge(direction)); weight < bestWeight {
			best, bestWeight = path, weight
		}
	}
	if best == nil {
		return nil, ErrNoRoute
	}
	return best, nil
}

// findPathWithinSegment returns the path that passes no junction, or unreachedWeight.
func (t *tree) findPathWithinSegment(origin roadgraph.Position) (*roadgraph.Path, roadgraph.Weight) {
	for _, edge := range t.arrivalEdges {
		if edge.Segment() != origin.Segment {
			continue
		}
		if share := t.destination.GetFractionAlong(edge) - origin.GetFractionAlong(edge); share >= 0 {
			path := &roadgraph.Path{From: origin, To: t.destination, Edges: []roadgraph.EdgeID{edge}}
			return path, scaleWeight(t.graph.GetWeight(edge), share)
		}
	}
	return nil, unreachedWeight
}

// followTree returns the path that leaves origin along edge, or unreachedWeight.
func (t *tree) followTree(origin roadgraph.Position, edge roadgraph.EdgeID) (*roadgraph.Path, roadgraph.Weight) {
	if t.nextOrdinals[edge] == noOrdinal {
		return nil, unreachedWeight
	}
	path := &roadgraph.Path{From: origin, To: t.destination, Edges: make([]roadgraph.EdgeID, 1, typicalEdgeCount)}
	path.Edges[0] = edge
	weight := getDepartureWeight(t.graph, origin, edge)
	for {
		ordinal := int(t.nextOrdinals[edge])
		turn := t.graph.GetTurn(edge, ordinal)
		edge = t.graph.GetExits(t.graph.GetTarget(edge))[ordinal]
		path.Edges = append(path.Edges, edge)
		path.TurnSeconds += turn.Seconds()
		if slices.Contains(t.arrivalEdges, edge) {
			return path, weight + turn.Weight() + t.getArrivalWeight(edge)
		}
		weight += turn.Weight() + t.graph.GetWeight(edge)
	}
}

// getArrivalWeight returns the weight from the start of an arrival edge to the destination.
func (t *tree) getArrivalWeight(edge roadgraph.EdgeID) roadgraph.Weight {
	return scaleWeight(t.graph.GetWeight(edge), t.destination.GetFractionAlong(edge))
}

// getDepartureWeight returns the weight from origin to the end of edge.
func getDepartureWeight(graph *roadgraph.Graph, origin roadgraph.Position, edge roadgraph.EdgeID) roadgraph.Weight {
	return scaleWeight(graph.GetWeight(edge), 1-origin.GetFractionAlong(edge))
}

func scaleWeight(weight roadgraph.Weight, share float64) roadgraph.Weight {
	return roadgraph.Weight(math.Round(float64(weight) * share))
}
