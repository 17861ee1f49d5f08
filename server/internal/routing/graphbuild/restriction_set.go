package graphbuild

import (
	"fmt"
	"slices"

	"sassafras/internal/routing/roadgraph"
)

// restrictionSet decides which turns keep a route clear of the forbidden sequences.
//
// Each proper prefix of two or more edges has its own copy of its last edge. A route is on that
// copy exactly when the prefix is the longest one that it has just driven, so the current edge
// holds all the history that the restrictions need, even where they overlap.
type restrictionSet struct {
	sequences   []sequence
	isForbidden map[string]bool
	// histories maps each copy to its prefix, and each first edge of a sequence to itself.
	histories      map[roadgraph.EdgeID]sequence
	copiesByPrefix map[string]roadgraph.EdgeID
}

func newRestrictionSet() *restrictionSet {
	return &restrictionSet{
		isForbidden:    map[string]bool{},
		histories:      map[roadgraph.EdgeID]sequence{},
		copiesByPrefix: map[string]roadgraph.EdgeID{},
	}
}

func (s sequence) getKey() string {
	return fmt.Sprint(s)
}

func (r *restrictionSet) forbidSequence(edges sequence) {
	r.sequences = append(r.sequences, edges)
	r.isForbidden[edges.getKey()] = true
	r.histories[edges[0]] = edges[:1]
}

func (r *restrictionSet) copyViaEdges(copyEdge func(original roadgraph.EdgeID) roadgraph.EdgeID) {
	for _, edges := range r.sequences {
		for length := 2; length < len(edges); length++ {
			prefix := edges[:length]
			if _, isCopied := r.copiesByPrefix[prefix.getKey()]; !isCopied {
				copied := copyEdge(prefix.getLast())
				r.copiesByPrefix[prefix.getKey()] = copied
				r.histories[copied] = prefix
			}
		}
	}
}

// getOriginal returns the edge that edge is a copy of, or edge itself.
func (r *restrictionSet) getOriginal(edge roadgraph.EdgeID) roadgraph.EdgeID {
	if history, hasHistory := r.histories[edge]; hasHistory {
		return history.getLast()
	}
	return edge
}

func (r *restrictionSet) isTurnPermitted(from, to roadgraph.EdgeID) bool {
	expected := r.getOriginal(to)
	history, hasHistory := r.histories[from]
	if !hasHistory {
		return to == expected
	}
	driven := slices.Concat(history, sequence{expected})
	for start := len(driven) - 2; start >= 0; start-- {
		key := driven[start:].getKey()
		if r.isForbidden[key] {
			return false
		}
		if copied, isPrefix := r.copiesByPrefix[key]; isPrefix {
			expected = copied
		}
	}
	return to == expected
}
