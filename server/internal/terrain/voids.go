package terrain

import (
	"errors"
	"fmt"
	"iter"
	"math"
)

// smoothingPassCount removes the streaks that filling from the edge inward leaves in a wide void.
const smoothingPassCount = 8

// fillVoids replaces each void or implausible sample with a value interpolated from around it.
func (g heightGrid) fillVoids() error {
	var voids []int32
	implausibleCount := 0
	for offset, sample := range g.samples {
		if sample >= minMeters && sample <= maxMeters {
			continue
		}
		if sample != voidSample {
			implausibleCount++
		}
		g.samples[offset] = voidSample
		voids = append(voids, int32(offset))
	}
	if implausibleCount > len(g.samples)/100 {
		return fmt.Errorf("%d samples are outside %d to %d m; expected big-endian 16-bit meters", implausibleCount, minMeters, maxMeters)
	}
	if len(voids) == len(g.samples) {
		return errors.New("every sample is void")
	}

	g.fillInward(voids)
	for range smoothingPassCount {
		for _, offset := range voids {
			g.samples[offset] = g.averageNeighbors(offset)
		}
	}
	return nil
}

// fillInward visits voids breadth-first from the known samples, so each has a known neighbor.
func (g heightGrid) fillInward(voids []int32) {
	queue := make([]int32, 0, len(voids))
	isQueued := make([]bool, len(g.samples))
	for _, offset := range voids {
		if g.averageNeighbors(offset) != voidSample {
			queue, isQueued[offset] = append(queue, offset), true
		}
	}
	for head := 0; head < len(queue); head++ {
		g.samples[queue[head]] = g.averageNeighbors(queue[head])
		for neighbor := range g.iterateNeighbors(queue[head]) {
			if g.samples[neighbor] == voidSample && !isQueued[neighbor] {
				queue, isQueued[neighbor] = append(queue, neighbor), true
			}
		}
	}
}

// averageNeighbors returns the mean of the known samples around offset, or voidSample if none is.
func (g heightGrid) averageNeighbors(offset int32) int16 {
	sum, count := 0, 0
	for neighbor := range g.iterateNeighbors(offset) {
		if sample := g.samples[neighbor]; sample != voidSample {
			sum += int(sample)
			count++
		}
	}
	if count == 0 {
		return voidSample
	}
	return int16(math.Round(float64(sum) / float64(count)))
}

func (g heightGrid) iterateNeighbors(offset int32) iter.Seq[int32] {
	return func(yield func(int32) bool) {
		column, row := int(offset)%g.size, int(offset)/g.size
		for y := max(row-1, 0); y <= min(row+1, g.size-1); y++ {
			for x := max(column-1, 0); x <= min(column+1, g.size-1); x++ {
				if (x != column || y != row) && !yield(int32(y*g.size+x)) {
					return
				}
			}
		}
	}
}
