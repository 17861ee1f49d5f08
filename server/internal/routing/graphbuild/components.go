package graphbuild

import (
	"slices"

	"sassafras/internal/routing/roadgraph"
)

// minLargeComponentSize is the number of edges from which a component counts as a road network.
// The largest component always does.
const minLargeComponentSize = 1000

func (b *builder) addComponents() {
	components := findComponents(b.Graph)
	// Every approach to a via edge may lead onto a copy, which then connects it to the network.
	for edge := range b.restrictions.histories {
		if components[edge.Segment()] == roadgraph.LargeComponent {
			components[b.restrictions.getOriginal(edge).Segment()] = roadgraph.LargeComponent
		}
	}
	b.Graph.Components = components
}

// findComponents returns the strongly connected component of each segment, by Kosaraju's algorithm
// over edges and permitted turns. A segment has the larger of its two edges' components.
func findComponents(graph *roadgraph.Graph) []roadgraph.ComponentID {
	edgeComponents := make([]roadgraph.ComponentID, graph.GetEdgeCount())
	// Component 0 holds the closed edges, and has size 0.
	sizes := []int{0}
	for _, edge := range slices.Backward(sortByFinishTime(graph)) {
		if edgeComponents[edge] == 0 {
			sizes = append(sizes, markPredecessors(graph, edge, roadgraph.ComponentID(len(sizes)), edgeComponents))
		}
	}
	largeSize := min(slices.Max(sizes), minLargeComponentSize)

	components := make([]roadgraph.ComponentID, len(graph.Segments))
	for segment := range roadgraph.SegmentID(len(components)) {
		component, other := edgeComponents[segment.GetEdge(0)], edgeComponents[segment.GetEdge(1)]
		if sizes[other] > sizes[component] {
			component = other
		}
		if sizes[component] >= largeSize {
			component = roadgraph.LargeComponent
		}
		components[segment] = component
	}
	return components
}

// sortByFinishTime returns the open edges in the post-order of a depth-first search.
func sortByFinishTime(graph *roadgraph.Graph) []roadgraph.EdgeID {
	type frame struct {
		edge        roadgraph.EdgeID
		nextOrdinal uint8
	}
	order := make([]roadgraph.EdgeID, 0, graph.GetEdgeCount())
	isVisited := make([]bool, graph.GetEdgeCount())
	var stack []frame
	visit := func(edge roadgraph.EdgeID) {
		if !isVisited[edge] && graph.IsOpen(edge) {
			isVisited[edge] = true
			stack = append(stack, frame{edge: edge})
		}
	}
	for root := range roadgraph.EdgeID(graph.GetEdgeCount()) {
		visit(root)
		for len(stack) > 0 {
			top := &stack[len(stack)-1]
			exits, ordinal := graph.GetExits(graph.GetTarget(top.edge)), int(top.nextOrdinal)
			if ordinal == len(exits) {
				order = append(order, top.edge)
				stack = stack[:len(stack)-1]
				continue
			}
			top.nextOrdinal++
			if graph.GetTurn(top.edge, ordinal) != roadgraph.ForbiddenTurn {
				visit(exits[ordinal])
			}
		}
	}
	return order
}

// markPredecessors assigns component to root and to each unassigned edge that leads to it, and
// returns their number.
func markPredecessors(graph *roadgraph.Graph, root roadgraph.EdgeID, component roadgraph.ComponentID, edgeComponents []roadgraph.ComponentID) int {
	edgeComponents[root] = component
	queue := []roadgraph.EdgeID{root}
	for head := 0; head < len(queue); head++ {
		junction := graph.GetSource(queue[head])
		exits := graph.GetExits(junction)
		for ordinal, turn := range graph.GetTurnsInto(junction, slices.Index(exits, queue[head])) {
			if from := exits[ordinal].Reverse(); turn != roadgraph.ForbiddenTurn && edgeComponents[from] == 0 {
				edgeComponents[from] = component
				queue = append(queue, from)
			}
		}
	}
	return len(queue)
}
