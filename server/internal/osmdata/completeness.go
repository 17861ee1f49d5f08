package osmdata

import "fmt"

// A complete extract has almost no orphan nodes, which have no tag and are in no way. It takes more
// than both of these limits to refuse one.
const (
	maxOrphanCount    = 1000
	maxOrphanFraction = 0.02
)

// checkCompleteness detects a file that is cut exactly between two blocks, which is well formed.
// Files store nodes, then ways, then relations, so such a cut leaves nodes without their ways.
func checkCompleteness(extract *Extract, taggedNodeCount int) error {
	if len(extract.Ways) == 0 {
		return fmt.Errorf("%w: it has %d nodes and no ways", ErrTruncated, len(extract.Nodes))
	}
	if len(extract.Relations) > 0 {
		return nil
	}
	minOrphanCount := len(extract.Nodes) - countWayNodes(extract) - taggedNodeCount
	if minOrphanCount > maxOrphanCount && float64(minOrphanCount) > maxOrphanFraction*float64(len(extract.Nodes)) {
		return fmt.Errorf("%w: it has no relations, and at least %d of its %d nodes lack their ways", ErrTruncated, minOrphanCount, len(extract.Nodes))
	}
	return nil
}

// countWayNodes returns the number of distinct nodes that ways refer to.
func countWayNodes(extract *Extract) int {
	isCounted := make([]bool, len(extract.Nodes))
	nodeCount := 0
	for _, way := range extract.Ways {
		for _, node := range way.Nodes {
			if node != MissingNode && !isCounted[node] {
				isCounted[node] = true
				nodeCount++
			}
		}
	}
	return nodeCount
}
