// Package osmdata reads an OpenStreetMap PBF extract into a compact form that the road graph and
// the map features are both built from.
package osmdata

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

// UnitsPerDegree is the precision of OpenStreetMap coordinates.
const UnitsPerDegree = 1e7

// Coordinate is a position in units of 1e-7 degrees, half the size of an orb.Point.
type Coordinate struct {
	Lng, Lat int32
}

// NewCoordinate rounds point to OpenStreetMap's precision.
func NewCoordinate(point orb.Point) Coordinate {
	return Coordinate{
		Lng: int32(math.Round(point.Lon() * UnitsPerDegree)),
		Lat: int32(math.Round(point.Lat() * UnitsPerDegree)),
	}
}

// Point converts c to degrees.
func (c Coordinate) Point() orb.Point {
	return orb.Point{float64(c.Lng) / UnitsPerDegree, float64(c.Lat) / UnitsPerDegree}
}

// NodeIndex is an index into Extract.Nodes.
type NodeIndex int32

// MissingNode replaces a way's reference to a node that the extract does not contain.
const MissingNode NodeIndex = -1

// Node is the position of an OpenStreetMap node.
type Node struct {
	ID osm.NodeID
	Coordinate
}

// TaggedNode is a node that has tags, such as a town, a peak or a gate.
type TaggedNode struct {
	Node
	Tags osm.Tags
}

// Way is an OpenStreetMap way. Its Tags are empty if it only serves as a relation member.
type Way struct {
	ID    osm.WayID
	Tags  osm.Tags
	Nodes []NodeIndex
}

// IsClosed reports whether w ends at its first node.
func (w *Way) IsClosed() bool {
	return len(w.Nodes) > 3 && w.Nodes[0] != MissingNode && w.Nodes[0] == w.Nodes[len(w.Nodes)-1]
}

// Member is a relation's reference to an object, which the extract may not contain.
type Member struct {
	Type osm.Type
	Ref  int64
	Role string
}

// Relation is a multipolygon, a boundary or a turn restriction.
type Relation struct {
	ID      osm.RelationID
	Tags    osm.Tags
	Members []Member
}

// Extract is the content of a PBF file. Each slice is sorted by ID, whatever the file's order.
type Extract struct {
	// Bound is the header's bounding box, or that of the nodes if the header has none.
	Bound       orb.Bound
	Nodes       []Node
	TaggedNodes []TaggedNode
	Ways        []Way
	Relations   []Relation
}

// FindNode returns the index of the node with the given id, or MissingNode.
func (e *Extract) FindNode(id osm.NodeID) NodeIndex {
	index, isFound := slices.BinarySearchFunc(e.Nodes, id, func(node Node, id osm.NodeID) int {
		return cmp.Compare(node.ID, id)
	})
	if !isFound {
		return MissingNode
	}
	return NodeIndex(index)
}

// FindWay returns the way with the given id, or nil.
func (e *Extract) FindWay(id osm.WayID) *Way {
	index, isFound := slices.BinarySearchFunc(e.Ways, id, func(way Way, id osm.WayID) int {
		return cmp.Compare(way.ID, id)
	})
	if !isFound {
		return nil
	}
	return &e.Ways[index]
}

// GetLineString returns the positions of way's nodes, without the missing ones.
func (e *Extract) GetLineString(way *Way) orb.LineString {
	line := make(orb.LineString, 0, len(way.Nodes))
	for _, node := range way.Nodes {
		if node != MissingNode {
			line = append(line, e.Nodes[node].Point())
		}
	}
	return line
}
