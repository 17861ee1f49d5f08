// Package roadgraph defines the road graph, its file format and its spatial index.
//
// The graph is a few flat slices without pointers, so that it is compact and costs the garbage
// collector nothing. Changing any stored type requires a new formatVersion.
package roadgraph

import (
	"math"

	"sassafras/internal/osmdata"
)

// Weight is what a route minimizes, in tenths of a second.
type Weight uint32

// WeightPerSecond converts seconds to a Weight.
const WeightPerSecond = 10

// ClosedWeight is the weight of an edge that a car may not use.
const ClosedWeight Weight = math.MaxUint32

// MaxDegree is the largest number of edges that leave a junction, so that an ordinal fits a byte.
const MaxDegree = math.MaxUint8

// JunctionID is an index into Graph.Junctions.
type JunctionID uint32

// SegmentID is an index into Graph.Segments.
type SegmentID uint32

// EdgeID identifies one direction of a segment.
type EdgeID uint32

// GetEdge returns the edge along the segment's points for direction 0, and against them for 1.
func (s SegmentID) GetEdge(direction int) EdgeID {
	return EdgeID(s)<<1 | EdgeID(direction)
}

// Segment returns the segment that e is a direction of.
func (e EdgeID) Segment() SegmentID {
	return SegmentID(e >> 1)
}

// Direction returns 0 if e runs along its segment's points, and 1 if it runs against them.
func (e EdgeID) Direction() int {
	return int(e & 1)
}

// Reverse returns the opposite direction of the same segment.
func (e EdgeID) Reverse() EdgeID {
	return e ^ 1
}

// Junction is a node at which roads meet or end, or that has a barrier or a traffic signal.
type Junction struct {
	// FirstExit is an index into Graph.Exits.
	FirstExit uint32
	// FirstTurn is an index into Graph.Turns.
	FirstTurn uint32
}

// Segment is the part of a way between two junctions. Its arrays are indexed by direction.
//
// A restriction with via ways adds copies of their segments, with the same points. Only the
// restricted approach leads onto a copy, which reduces the restriction to single forbidden turns.
type Segment struct {
	Sources [2]JunctionID
	Weights [2]Weight
	// Bearings holds the direction in which each edge leaves its source.
	Bearings [2]Bearing
	// FirstPoint and LastPoint are indexes into Graph.Points.
	FirstPoint, LastPoint uint32
	// Road is an index into Graph.Roads.
	Road   uint32
	Meters float32
}

// Graph is a road network with its turn costs. It is immutable once built.
type Graph struct {
	// Junctions ends with a sentinel that holds the lengths of Exits and Turns.
	Junctions []Junction
	// Exits lists the edges that leave each junction, closed ones included. An edge's position in
	// its junction's list is its ordinal.
	Exits []EdgeID
	// Turns holds a square matrix for each junction. See GetTurn.
	Turns    []Turn
	Segments []Segment
	// Components holds each segment's strongly connected component.
	Components []ComponentID
	Points     []osmdata.Coordinate
	Roads      []Road
	// Text holds all strings end to end, and TextOffsets their boundaries.
	Text        []byte
	TextOffsets []uint32
	// CellEntries is the sorted spatial index. See IndexSegment.
	CellEntries []uint64
}

// ComponentID identifies a small strongly connected component, or is LargeComponent.
type ComponentID uint32

// LargeComponent stands for every component that is a road network rather than a fragment.
const LargeComponent ComponentID = 0

// GetEdgeCount returns the number of edge ids, closed edges included.
func (g *Graph) GetEdgeCount() int {
	return 2 * len(g.Segments)
}

// GetSource returns the junction that edge leaves.
func (g *Graph) GetSource(edge EdgeID) JunctionID {
	return g.Segments[edge.Segment()].Sources[edge.Direction()]
}

// GetTarget returns the junction that edge arrives at.
func (g *Graph) GetTarget(edge EdgeID) JunctionID {
	return g.GetSource(edge.Reverse())
}

// GetWeight returns the weight of all of edge, or ClosedWeight.
func (g *Graph) GetWeight(edge EdgeID) Weight {
	return g.Segments[edge.Segment()].Weights[edge.Direction()]
}

// IsOpen reports whether a car may use edge.
func (g *Graph) IsOpen(edge EdgeID) bool {
	return g.GetWeight(edge) != ClosedWeight
}

// GetExits returns the edges that leave junction. Their reverses are the edges that arrive.
func (g *Graph) GetExits(junction JunctionID) []EdgeID {
	return g.Exits[g.Junctions[junction].FirstExit:g.Junctions[junction+1].FirstExit]
}

// GetPoints returns the points of segment, in direction 0.
func (g *Graph) GetPoints(segment SegmentID) []osmdata.Coordinate {
	return g.Points[g.Segments[segment].FirstPoint : g.Segments[segment].LastPoint+1]
}

// GetSourcePoint returns the position of edge's source.
func (g *Graph) GetSourcePoint(edge EdgeID) osmdata.Coordinate {
	if edge.Direction() == 0 {
		return g.Points[g.Segments[edge.Segment()].FirstPoint]
	}
	return g.Points[g.Segments[edge.Segment()].LastPoint]
}

// IsSameEdge reports whether a and b are equal, or are copies of one edge.
func (g *Graph) IsSameEdge(a, b EdgeID) bool {
	return a.Direction() == b.Direction() && g.Segments[a.Segment()].FirstPoint == g.Segments[b.Segment()].FirstPoint
}
