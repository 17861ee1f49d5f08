package routing

import (
	"context"
	"math"
	"slices"

	"sassafras/internal/routing/roadgraph"
)

const unreachedWeight roadgraph.Weight = math.MaxUint32

// cancellationInterval is the number of edges between checks of the context.
const cancellationInterval = 1 << 12

// search is Dijkstra's algorithm over edges, run backward from a destination. Its buffers are
// reused from one run to the next.
type search struct {
	graph *roadgraph.Graph
	// weights holds, for each edge, the best known weight from its end to the destination.
	weights      []roadgraph.Weight
	nextOrdinals []uint8
	queue        edgeQueue
}

func newSearch(graph *roadgraph.Graph) *search {
	return &search{
		graph:        graph,
		weights:      make([]roadgraph.Weight, graph.GetEdgeCount()),
		nextOrdinals: make([]uint8, graph.GetEdgeCount()),
	}
}

// buildTree searches the whole graph, and returns a tree that outlives s.
func (s *search) buildTree(ctx context.Context, destination roadgraph.Position) (*tree, error) {
	result, err := s.run(ctx, destination, nil)
	if err != nil {
		return nil, err
	}
	result.nextOrdinals = slices.Clone(result.nextOrdinals)
	return result, nil
}

// findPath searches only until the best path from origin is known.
func (s *search) findPath(ctx context.Context, origin, destination roadgraph.Position) (*roadgraph.Path, error) {
	result, err := s.run(ctx, destination, &origin)
	if err != nil {
		return nil, err
	}
	return result.readPath(origin)
}

// run returns a tree that shares the buffers of s. With an origin, it is complete only for that origin.
func (s *search) run(ctx context.Context, destination roadgraph.Position, origin *roadgraph.Position) (*tree, error) {
	s.reset()
	result := newTree(s.graph, destination, s.nextOrdinals)
	for _, edge := range result.arrivalEdges {
		s.relaxPredecessors(edge, result.getArrivalWeight(edge))
	}
	bestWeight := unreachedWeight
	if origin != nil {
		_, bestWeight = result.findPathWithinSegment(*origin)
	}
	for popCount := 0; len(s.queue) > 0; popCount++ {
		if popCount%cancellationInterval == 0 && ctx.Err() != nil {
			return nil, ctx.Err()
		}
		edge, weight := s.queue.pop()
		if weight > bestWeight {
			break
		}
		if weight > s.weights[edge] {
			continue
		}
		if origin != nil && edge.Segment() == origin.Segment {
			bestWeight = min(bestWeight, weight+getDepartureWeight(s.graph, *origin, edge))
		}
		s.relaxPredecessors(edge, weight+s.graph.GetWeight(edge))
	}
	return result, nil
}

func (s *search) reset() {
	for edge := range s.weights {
		s.weights[edge] = unreachedWeight
		s.nextOrdinals[edge] = noOrdinal
	}
	s.queue = s.queue[:0]
}

// relaxPredecessors offers edge to each edge that may turn onto it. weight runs from the start of
// edge to the destination.
func (s *search) relaxPredecessors(edge roadgraph.EdgeID, weight roadgraph.Weight) {
	junction := s.graph.GetSource(edge)
	exits := s.graph.GetExits(junction)
	exitOrdinal := slices.Index(exits, edge)
	for fromOrdinal, turn := range s.graph.GetTurnsInto(junction, exitOrdinal) {
		if turn == roadgraph.ForbiddenTurn {
			continue
		}
		from, candidate := exits[fromOrdinal].Reverse(), weight+turn.Weight()
		if candidate < s.weights[from] {
			s.weights[from] = candidate
			s.nextOrdinals[from] = uint8(exitOrdinal)
			s.queue.push(from, candidate)
		}
	}
}
