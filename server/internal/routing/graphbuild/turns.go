package graphbuild

import (
	"slices"

	"sassafras/internal/routing/carprofile"
	"sassafras/internal/routing/roadgraph"
)

// addTurns fills the turn matrix of every junction.
func (b *builder) addTurns() {
	graph := b.Graph
	graph.Turns = slices.Repeat([]roadgraph.Turn{roadgraph.ForbiddenTurn}, int(graph.Junctions[b.junctionCount].FirstTurn))
	var ordinals []int
	for junction := range roadgraph.JunctionID(b.junctionCount) {
		exits := graph.GetExits(junction)
		isIntersection := b.countRoads(exits) > 2
		for fromOrdinal, reversed := range exits {
			from := reversed.Reverse()
			if !graph.IsOpen(from) {
				continue
			}
			ordinals = b.appendPermittedExits(ordinals[:0], from)
			for _, ordinal := range ordinals {
				graph.GetTurnsInto(junction, ordinal)[fromOrdinal] = b.evaluateTurn(from, exits[ordinal], isIntersection)
			}
		}
	}
}

// countRoads counts exits, leaving out those of copied segments.
func (b *builder) countRoads(exits []roadgraph.EdgeID) int {
	count := 0
	for _, exit := range exits {
		if b.restrictions.getOriginal(exit) == exit && b.restrictions.getOriginal(exit.Reverse()) == exit.Reverse() {
			count++
		}
	}
	return count
}

// appendPermittedExits appends the ordinals of the exits that may follow from. Turning back on the
// same road is permitted only where nothing else is, as at a dead end or a barrier.
func (b *builder) appendPermittedExits(ordinals []int, from roadgraph.EdgeID) []int {
	junction := b.Graph.GetTarget(from)
	uTurnOrdinal := -1
	for ordinal, to := range b.Graph.GetExits(junction) {
		if !b.Graph.IsOpen(to) || !b.restrictions.isTurnPermitted(from, to) {
			continue
		}
		if b.Graph.IsSameEdge(to, from.Reverse()) {
			uTurnOrdinal = ordinal
		} else if !b.nodeRules[junction].IsBlocked {
			ordinals = append(ordinals, ordinal)
		}
	}
	if len(ordinals) == 0 && uTurnOrdinal >= 0 {
		return append(ordinals, uTurnOrdinal)
	}
	return ordinals
}

func (b *builder) evaluateTurn(from, to roadgraph.EdgeID, isIntersection bool) roadgraph.Turn {
	seconds := 0.0
	if b.Graph.IsSameEdge(to, from.Reverse()) {
		seconds = carprofile.UTurnSeconds + carprofile.GetTurnSeconds(-180)
	} else if isIntersection {
		seconds = carprofile.GetTurnSeconds(b.Graph.GetTurnDegrees(from, to))
	}
	if b.nodeRules[b.Graph.GetTarget(from)].HasSignal[from.Direction()] {
		seconds += carprofile.SignalSeconds
	}
	return roadgraph.NewTurn(seconds, b.isRestricted[to] && !b.isRestricted[from])
}
