package routing

import (
	"math/bits"

	"sassafras/internal/routing/roadgraph"
)

// edgeQueue is a binary min-heap. container/heap would allocate for every push, so this one packs
// a weight and an edge into one integer, which also makes the order of ties deterministic.
type edgeQueue []uint64

func (q *edgeQueue) push(edge roadgraph.EdgeID, weight roadgraph.Weight) {
	item := uint64(weight)<<32 | uint64(edge)
	items := append(*q, item)
	index := len(items) - 1
	for index > 0 && item < items[(index-1)/2] {
		items[index] = items[(index-1)/2]
		index = (index - 1) / 2
	}
	items[index] = item
	*q = items
}

func (q *edgeQueue) pop() (roadgraph.EdgeID, roadgraph.Weight) {
	items := *q
	smallest, lastIndex := items[0], len(items)-1
	index := 0
	for child := 1; child < lastIndex; child = 2*index + 1 {
		// The borrow selects the smaller child without a branch that the processor cannot predict.
		_, borrow := bits.Sub64(items[child+1], items[child], 0)
		child += int(borrow)
		if items[lastIndex] <= items[child] {
			break
		}
		items[index] = items[child]
		index = child
	}
	items[index] = items[lastIndex]
	*q = items[:lastIndex]
	return roadgraph.EdgeID(smallest), roadgraph.Weight(smallest >> 32)
}
