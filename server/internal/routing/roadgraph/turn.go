package roadgraph

import (
	"math"
	"slices"
)

// Turn is the cost of passing from one edge to the next: a duration in tenths of a second, and a
// flag for entering a restricted road.
type Turn uint16

// ForbiddenTurn is a turn that a car may not make.
const ForbiddenTurn Turn = math.MaxUint16

const (
	entersRestrictedRoad Turn = 1 << 15
	// restrictedEntryWeight, about 55 minutes, keeps through traffic off restricted roads.
	restrictedEntryWeight Weight = math.MaxInt16
)

// NewTurn returns a permitted turn.
func NewTurn(seconds float64, isRestrictedEntry bool) Turn {
	turn := Turn(math.Round(seconds * WeightPerSecond))
	if isRestrictedEntry {
		turn |= entersRestrictedRoad
	}
	return turn
}

// Seconds returns the duration of a permitted turn.
func (t Turn) Seconds() float64 {
	return float64(t&^entersRestrictedRoad) / WeightPerSecond
}

// Weight returns the weight of a permitted turn.
func (t Turn) Weight() Weight {
	if t&entersRestrictedRoad != 0 {
		return restrictedEntryWeight
	}
	return Weight(t)
}

// GetTurnsInto returns the turns onto the exit of junction that has exitOrdinal. Element i is the
// turn from the reverse of exit i.
func (g *Graph) GetTurnsInto(junction JunctionID, exitOrdinal int) []Turn {
	degree := len(g.GetExits(junction))
	start := int(g.Junctions[junction].FirstTurn) + exitOrdinal*degree
	return g.Turns[start : start+degree]
}

// GetTurn returns the turn from an edge onto the exit of its target that has exitOrdinal.
func (g *Graph) GetTurn(from EdgeID, exitOrdinal int) Turn {
	junction := g.GetTarget(from)
	exits := g.GetExits(junction)
	return g.Turns[int(g.Junctions[junction].FirstTurn)+exitOrdinal*len(exits)+slices.Index(exits, from.Reverse())]
}

// GetTurnDegrees returns the change of direction from the end of one edge to the start of another.
func (g *Graph) GetTurnDegrees(from, to EdgeID) float64 {
	arrival := g.Segments[from.Segment()].Bearings[from.Reverse().Direction()].Reverse()
	return arrival.GetDegreesTo(g.Segments[to.Segment()].Bearings[to.Direction()])
}
