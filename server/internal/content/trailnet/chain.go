package trailnet

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"sassafras/internal/content/plane"
)

// headingDistanceMeters is the distance from a node over which a segment's heading is measured.
const headingDistanceMeters = 10.0

// traversal visits each segment of a graph once.
type traversal struct {
	segments []Segment
	// incident holds the unvisited segments at each node. A loop appears twice.
	incident map[int][]int
}

func newTraversal(segments []Segment) traversal {
	incident := map[int][]int{}
	for index, segment := range segments {
		incident[segment.FromNode] = append(incident[segment.FromNode], index)
		incident[segment.ToNode] = append(incident[segment.ToNode], index)
	}
	return traversal{segments: segments, incident: incident}
}

func (t traversal) isVisited(index int) bool {
	return !slices.Contains(t.incident[t.segments[index].FromNode], index)
}

// visit marks a segment as visited and returns a copy of it that starts at node.
func (t traversal) visit(index, node int) Segment {
	segment := t.segments[index]
	for _, end := range []int{segment.FromNode, segment.ToNode} {
		t.incident[end] = slices.DeleteFunc(t.incident[end], func(other int) bool { return other == index })
	}
	return orientSegment(segment, node)
}

func orientSegment(segment Segment, fromNode int) Segment {
	if segment.FromNode != fromNode {
		return reverseSegment(segment)
	}
	segment.Points = segment.Points.Clone()
	return segment
}

func reverseSegment(segment Segment) Segment {
	segment.FromNode, segment.ToNode = segment.ToNode, segment.FromNode
	segment.Points = segment.Points.Clone()
	segment.Points.Reverse()
	return segment
}

// extend appends unvisited segments to the end of chain for as long as canPass accepts its last node.
func (t traversal) extend(chain Segment, canPass func(node int) bool) Segment {
	for canPass(chain.ToNode) && len(t.incident[chain.ToNode]) > 0 {
		next := t.visit(t.findStraightest(chain), chain.ToNode)
		chain.ToNode = next.ToNode
		chain.Points = append(chain.Points, next.Points[1:]...)
	}
	return chain
}

func (t traversal) findStraightest(chain Segment) int {
	candidates := t.incident[chain.ToNode]
	if len(candidates) == 1 {
		return candidates[0]
	}
	backward := getHeading(reverseSegment(chain).Points)
	return findLeast(candidates, func(index int) float64 {
		return math.Cos(getHeading(orientSegment(t.segments[index], chain.ToNode).Points) - backward)
	})
}

func getHeading(points orb.LineString) float64 {
	ahead := plane.NewPolyline(points).Interpolate(headingDistanceMeters)
	return math.Atan2(ahead[1]-points[0][1], ahead[0]-points[0][0])
}

// findLeast returns the first of items, which is not empty, with the least cost.
func findLeast[T any](items []T, getCost func(T) float64) T {
	least, leastCost := items[0], getCost(items[0])
	for _, item := range items[1:] {
		if cost := getCost(item); cost < leastCost {
			least, leastCost = item, cost
		}
	}
	return least
}

// dissolvePseudoNodes merges the segments that meet at a node which is no junction and at which
// the trails do not change.
func dissolvePseudoNodes(segments []Segment) []Segment {
	t := newTraversal(segments)
	isPseudoNode := map[int]bool{}
	for node, indexes := range t.incident {
		isPseudoNode[node] = len(indexes) == 2 && slices.Equal(segments[indexes[0]].TrailIndexes, segments[indexes[1]].TrailIndexes)
	}
	canPass := func(node int) bool { return isPseudoNode[node] }

	var dissolved []Segment
	for index, segment := range segments {
		if !t.isVisited(index) {
			forward := t.extend(t.visit(index, segment.FromNode), canPass)
			dissolved = append(dissolved, reverseSegment(t.extend(reverseSegment(forward), canPass)))
		}
	}
	return dissolved
}

// terminal is a node at which a line of a trail can begin.
type terminal struct {
	node  int
	point orb.Point
}

// TraceTrail returns the segments of one trail as continuous lines in walking order, beginning at
// the end of the trail that is nearer to start. Gaps and branches begin new lines.
func TraceTrail(network []Segment, trailIndex int, start orb.Point) orb.MultiLineString {
	t := newTraversal(slices.DeleteFunc(slices.Clone(network), func(segment Segment) bool {
		return !slices.Contains(segment.TrailIndexes, trailIndex)
	}))
	var lines orb.MultiLineString
	for terminals := keepFarthestPair(t.findTerminals()); len(terminals) > 0; terminals = t.findTerminals() {
		node := findLeast(terminals, func(candidate terminal) float64 { return planar.Distance(candidate.point, start) }).node
		// A segment that leaves the node keeps a loop in the direction in which it was drawn.
		leavingIndex := max(slices.IndexFunc(t.incident[node], func(index int) bool { return t.segments[index].FromNode == node }), 0)
		chain := t.extend(t.visit(t.incident[node][leavingIndex], node), func(int) bool { return true })
		lines = append(lines, chain.Points)
		start = chain.Points[len(chain.Points)-1]
	}
	return lines
}

// findTerminals returns the nodes with an odd number of unvisited segments or, when only loops
// remain, the first node of one of them.
func (t traversal) findTerminals() []terminal {
	var odd, loopStart []terminal
	for index, segment := range t.segments {
		if t.isVisited(index) {
			continue
		}
		ends := []terminal{{segment.FromNode, segment.Points[0]}, {segment.ToNode, segment.Points[len(segment.Points)-1]}}
		if loopStart == nil {
			loopStart = ends[:1]
		}
		for _, end := range ends {
			if len(t.incident[end.node])%2 == 1 {
				odd = append(odd, end)
			}
		}
	}
	if len(odd) == 0 {
		return loopStart
	}
	return odd
}

// keepFarthestPair approximates the two terminals that are farthest apart.
func keepFarthestPair(terminals []terminal) []terminal {
	if len(terminals) <= 2 {
		return terminals
	}
	findFarthest := func(from terminal) terminal {
		return findLeast(terminals, func(candidate terminal) float64 { return -planar.Distance(candidate.point, from.point) })
	}
	first := findFarthest(terminals[0])
	return []terminal{first, findFarthest(first)}
}
