package routing

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sassafras/internal/routing/roadgraph"
)

func TestTheQueuePopsEdgesInOrderOfWeight(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		weights := rapid.SliceOf(rapid.Uint32()).Draw(t, "weights")
		var queue edgeQueue
		for edge, weight := range weights {
			queue.push(roadgraph.EdgeID(edge), roadgraph.Weight(weight))
		}

		for _, expected := range slices.Sorted(slices.Values(weights)) {
			edge, weight := queue.pop()
			require.EqualValues(t, expected, weight)
			require.Equal(t, expected, weights[edge])
		}
	})
}
