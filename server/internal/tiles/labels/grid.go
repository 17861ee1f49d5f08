package labels

import (
	"iter"
	"math"
	"slices"

	"github.com/paulmach/orb"
)

// boxGrid is a spatial hash of the boxes that labels occupy.
type boxGrid struct {
	cellSize    float64
	boxesByCell map[[2]int32][]orb.Bound
}

func newBoxGrid(cellSize float64) *boxGrid {
	return &boxGrid{cellSize: cellSize, boxesByCell: map[[2]int32][]orb.Bound{}}
}

func (g *boxGrid) insert(box orb.Bound) {
	for cell := range g.iterateCells(box) {
		g.boxesByCell[cell] = append(g.boxesByCell[cell], box)
	}
}

func (g *boxGrid) intersects(box orb.Bound) bool {
	for cell := range g.iterateCells(box) {
		if slices.ContainsFunc(g.boxesByCell[cell], box.Intersects) {
			return true
		}
	}
	return false
}

func (g *boxGrid) iterateCells(box orb.Bound) iter.Seq[[2]int32] {
	getIndex := func(coordinate float64) int32 { return int32(math.Floor(coordinate / g.cellSize)) }
	return func(yield func([2]int32) bool) {
		for y := getIndex(box.Min.Y()); y <= getIndex(box.Max.Y()); y++ {
			for x := getIndex(box.Min.X()); x <= getIndex(box.Max.X()); x++ {
				if !yield([2]int32{x, y}) {
					return
				}
			}
		}
	}
}
