package trailnet

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// endMoveMeters is the distance within which a line's end counts as being at a node. It exceeds
// sampleSpacingMeters, which is the precision of an overlap's ends.
const endMoveMeters = 1.5

// cutGroup is a run of cuts on one line that a walker sees as one junction.
type cutGroup struct {
	cut      int
	from, to float64
}

// sharedRange is a range of measures on which another line's trail runs.
type sharedRange struct {
	from, to   float64
	trailIndex int
}

// splitLines returns the retained geometry between consecutive cuts.
func (b *builder) splitLines() []Segment {
	groupsByLine := b.groupCuts()
	nodePoints := b.locateNodes()
	sharedRanges := b.collectSharedRanges()

	var segments []Segment
	for lineIndex, groups := range groupsByLine {
		for index := 1; index < len(groups); index++ {
			from, to := groups[index-1].to, groups[index].from
			middle := (from + to) / 2
			if _, isReplaced := b.findReplacingOverlap(location{lineIndex, middle}); isReplaced {
				continue
			}
			segment := Segment{
				FromNode:     b.cuts.findRoot(groups[index-1].cut),
				ToNode:       b.cuts.findRoot(groups[index].cut),
				TrailIndexes: collectTrailIndexes(b.trailIndexes[lineIndex], sharedRanges[lineIndex], middle),
				Points:       b.lines[lineIndex].Slice(from, to),
			}
			if segment.FromNode == segment.ToNode && to-from <= 2*JoinToleranceMeters {
				continue
			}
			segment.Points = attachEnds(segment.Points, nodePoints[segment.FromNode], nodePoints[segment.ToNode])
			segments = append(segments, segment)
		}
	}
	return segments
}

// attachEnds makes points start at start and finish at end. An end that is nearly there is moved,
// and any other is extended, so that a long straight edge keeps its course.
func attachEnds(points orb.LineString, start, end orb.Point) orb.LineString {
	if planar.Distance(points[len(points)-1], end) <= endMoveMeters {
		points = points[:len(points)-1]
	}
	if planar.Distance(points[0], start) <= endMoveMeters {
		points = points[1:]
	}
	return slices.Concat(orb.LineString{start}, points, orb.LineString{end})
}

// groupCuts unites the cuts that span at most JoinToleranceMeters, and returns each line's groups in order.
func (b *builder) groupCuts() [][]cutGroup {
	cutsByLine := make([][]int, len(b.lines))
	for cut, at := range b.cuts.locations {
		cutsByLine[at.lineIndex] = append(cutsByLine[at.lineIndex], cut)
	}
	getMeasure := func(cut int) float64 { return b.cuts.locations[cut].measure }
	groupsByLine := make([][]cutGroup, len(b.lines))
	for lineIndex, cuts := range cutsByLine {
		slices.SortStableFunc(cuts, func(first, second int) int { return cmp.Compare(getMeasure(first), getMeasure(second)) })
		var groups []cutGroup
		for _, cut := range cuts {
			measure := getMeasure(cut)
			if last := len(groups) - 1; last >= 0 && measure-groups[last].from <= JoinToleranceMeters {
				b.cuts.unite(groups[last].cut, cut)
				groups[last].to = measure
			} else {
				groups = append(groups, cutGroup{cut: cut, from: measure, to: measure})
			}
		}
		groupsByLine[lineIndex] = groups
	}
	return groupsByLine
}

// locateNodes puts each node on the first line that passes through it, so that ends move to the
// through line and not the reverse.
func (b *builder) locateNodes() map[int]orb.Point {
	getRank := func(at location) int {
		if at.measure < endMoveMeters || at.measure > b.lines[at.lineIndex].Length()-endMoveMeters {
			return len(b.lines) + at.lineIndex
		}
		return at.lineIndex
	}
	ranks := map[int]int{}
	points := map[int]orb.Point{}
	for cut, at := range b.cuts.locations {
		node := b.cuts.findRoot(cut)
		if rank, isLocated := ranks[node]; !isLocated || getRank(at) < rank {
			ranks[node], points[node] = getRank(at), b.getPoint(at)
		}
	}
	return points
}

func (b *builder) collectSharedRanges() [][]sharedRange {
	ranges := make([][]sharedRange, len(b.lines))
	for lineIndex, overlaps := range b.overlaps {
		for _, stretch := range overlaps {
			from, to := stretch.getTargetRange()
			ranges[stretch.targetIndex] = append(ranges[stretch.targetIndex], sharedRange{from, to, b.trailIndexes[lineIndex]})
		}
	}
	return ranges
}

func collectTrailIndexes(ownTrailIndex int, ranges []sharedRange, measure float64) []int {
	indexes := []int{ownTrailIndex}
	for _, shared := range ranges {
		if shared.from <= measure && measure <= shared.to {
			indexes = append(indexes, shared.trailIndex)
		}
	}
	indexes = slices.DeleteFunc(indexes, func(index int) bool { return index == NoTrail })
	slices.Sort(indexes)
	return slices.Compact(indexes)
}
