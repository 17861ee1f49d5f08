package trailnet

import (
	"math"
	"slices"

	"github.com/paulmach/orb"

	"sassafras/internal/content/plane"
)

// cutSet is a disjoint-set forest of the locations at which lines are split. Each set is one node.
type cutSet struct {
	locations []location
	parents   []int
}

func (s *cutSet) add(at location) int {
	s.locations = append(s.locations, at)
	s.parents = append(s.parents, len(s.parents))
	return len(s.parents) - 1
}

func (s *cutSet) findRoot(cut int) int {
	for s.parents[cut] != cut {
		s.parents[cut] = s.parents[s.parents[cut]]
		cut = s.parents[cut]
	}
	return cut
}

func (s *cutSet) unite(first, second int) {
	s.parents[s.findRoot(second)] = s.findRoot(first)
}

// addCut splits a line at a location, or splits the line that replaces it there.
func (b *builder) addCut(at location) int {
	if replacing, isReplaced := b.findReplacingOverlap(at); isReplaced {
		return b.addCut(replacing.toTarget(at.measure))
	}
	return b.cuts.add(at)
}

func (b *builder) join(first, second location) {
	b.cuts.unite(b.addCut(first), b.addCut(second))
}

// joinOverlaps attaches the rest of a line to the targets of its overlaps.
func (b *builder) joinOverlaps(lineIndex int) {
	for _, stretch := range b.overlaps[lineIndex] {
		b.join(location{lineIndex, stretch.from}, stretch.toTarget(stretch.from))
		b.join(location{lineIndex, stretch.to}, stretch.toTarget(stretch.to))
		from, to := stretch.getTargetRange()
		b.addCut(location{stretch.targetIndex, from})
		b.addCut(location{stretch.targetIndex, to})
	}
}

// crossing is where a line, at measure, crosses another line or itself.
type crossing struct {
	measure    float64
	otherIndex int
}

// joinCrossings joins a line to the earlier lines that it crosses, and returns all of its crossings.
func (b *builder) joinCrossings(lineIndex int) []crossing {
	var crossings []crossing
	line := b.lines[lineIndex]
	for edgeIndex := range len(line.Points) - 1 {
		edge := line.Points[edgeIndex : edgeIndex+2]
		b.searchEdges(edge.Bound(), func(other plane.Edge) {
			otherLine := b.lines[other.LineIndex]
			fraction, otherFraction, isCrossing := intersectEdges(edge, otherLine.Points[other.EdgeIndex:])
			at := location{lineIndex, line.GetEdgeMeasure(edgeIndex, fraction)}
			otherAt := location{other.LineIndex, otherLine.GetEdgeMeasure(other.EdgeIndex, otherFraction)}
			if !isCrossing || areNeighbors(at, otherAt) {
				return
			}
			crossings = append(crossings, crossing{at.measure, other.LineIndex})
			if isBehind(otherAt, at) && !b.isMergedWith(at, otherAt) {
				b.join(at, otherAt)
			}
		})
	}
	return crossings
}

// joinEnds joins both ends of a line to every line within JoinToleranceMeters.
func (b *builder) joinEnds(lineIndex int, crossings []crossing) {
	for _, measure := range []float64{0, b.lines[lineIndex].Length()} {
		end := location{lineIndex, measure}
		b.addCut(end)
		for _, near := range b.findNearLocations(b.getPoint(end), func(candidate location) bool { return !areNeighbors(candidate, end) }) {
			// An end that overshoots a crossing is joined already; a second join would add a tiny loop.
			isOvershoot := slices.ContainsFunc(crossings, func(c crossing) bool {
				return c.otherIndex == near.lineIndex && math.Abs(c.measure-measure) <= 2*JoinToleranceMeters
			})
			if !isOvershoot {
				b.join(end, near)
			}
		}
	}
}

// isMergedWith reports whether an overlap already identifies at with other. Lines that run
// together touch at most of their vertices, and none of those is a junction.
func (b *builder) isMergedWith(at, other location) bool {
	replacing, isReplaced := b.findReplacingOverlap(at)
	if !isReplaced {
		return false
	}
	target := replacing.toTarget(at.measure)
	return target.lineIndex == other.lineIndex && math.Abs(target.measure-other.measure) <= JoinToleranceMeters
}

func areNeighbors(first, second location) bool {
	return first.lineIndex == second.lineIndex && math.Abs(first.measure-second.measure) <= selfJoinMeters
}

// intersectEdges returns the fractions along the first edge of a and the first edge of b at which
// they cross. Parallel edges do not cross.
func intersectEdges(a, b orb.LineString) (fractionA, fractionB float64, isCrossing bool) {
	// epsilon keeps a crossing at a shared vertex, and rejects edges that are parallel but for rounding.
	const epsilon = 1e-9
	aX, aY := a[1][0]-a[0][0], a[1][1]-a[0][1]
	bX, bY := b[1][0]-b[0][0], b[1][1]-b[0][1]
	determinant := aX*bY - aY*bX
	if math.Abs(determinant) <= epsilon*math.Hypot(aX, aY)*math.Hypot(bX, bY) {
		return 0, 0, false
	}
	offsetX, offsetY := b[0][0]-a[0][0], b[0][1]-a[0][1]
	fractionA = (offsetX*bY - offsetY*bX) / determinant
	fractionB = (offsetX*aY - offsetY*aX) / determinant
	return fractionA, fractionB, min(fractionA, fractionB) >= -epsilon && max(fractionA, fractionB) <= 1+epsilon
}
