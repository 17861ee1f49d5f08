package trailnet

import (
	"math"
	"slices"
)

const (
	sampleSpacingMeters = 1.0
	// minOverlapMeters separates running together from crossing: lines that cross at 30 degrees
	// or more stay within JoinToleranceMeters for a shorter distance.
	minOverlapMeters = 12.0
	// minOverlapFraction of either line's length also suffices, since trails come in short features.
	minOverlapFraction = 0.8
	// trackingWindowMeters is how far the match on the target may move between two samples.
	trackingWindowMeters = 2*JoinToleranceMeters + sampleSpacingMeters
)

// overlap is a stretch of a line that runs along an earlier line, the target.
type overlap struct {
	from, to    float64
	targetIndex int
	// targetMeasures holds the match of each evenly spaced sample of the stretch.
	targetMeasures []float64
}

func (o overlap) getTargetRange() (from, to float64) {
	return slices.Min(o.targetMeasures), slices.Max(o.targetMeasures)
}

func (o overlap) getTargetLength() float64 {
	from, to := o.getTargetRange()
	return to - from
}

// toTarget returns the location on the target that corresponds to measure, which is within the stretch.
func (o overlap) toTarget(measure float64) location {
	position := (measure - o.from) / (o.to - o.from) * float64(len(o.targetMeasures)-1)
	index := min(int(position), len(o.targetMeasures)-2)
	start, end := o.targetMeasures[index], o.targetMeasures[index+1]
	return location{o.targetIndex, start + (end-start)*(position-float64(index))}
}

// findReplacingOverlap returns the overlap that has at strictly inside it.
func (b *builder) findReplacingOverlap(at location) (overlap, bool) {
	for _, candidate := range b.overlaps[at.lineIndex] {
		if candidate.from < at.measure && at.measure < candidate.to {
			return candidate, true
		}
	}
	return overlap{}, false
}

// isBehind reports whether candidate is on an earlier line than at, or well before it on the same line.
func isBehind(candidate, at location) bool {
	return candidate.lineIndex < at.lineIndex ||
		(candidate.lineIndex == at.lineIndex && candidate.measure < at.measure-selfJoinMeters)
}

// findOverlaps samples one line and records each stretch that runs along retained geometry.
func (b *builder) findOverlaps(lineIndex int) {
	length := b.lines[lineIndex].Length()
	sampleCount := int(math.Ceil(length / sampleSpacingMeters))
	spacing := length / float64(sampleCount)

	for sampleIndex := 0; sampleIndex < sampleCount; {
		at := location{lineIndex, float64(sampleIndex) * spacing}
		var longest overlap
		for _, start := range b.findNearLocations(b.getPoint(at), func(candidate location) bool { return b.isTarget(candidate, at) }) {
			candidate := b.trackOverlap(at, start, spacing, sampleCount-sampleIndex)
			minLength := min(minOverlapMeters, minOverlapFraction*min(length, b.lines[start.lineIndex].Length()))
			if candidate.getTargetLength() >= minLength && len(candidate.targetMeasures) > len(longest.targetMeasures) {
				longest = candidate
			}
		}
		if len(longest.targetMeasures) == 0 {
			sampleIndex++
			continue
		}
		sampleIndex += len(longest.targetMeasures) - 1
		longest.to = float64(sampleIndex) * spacing
		b.overlaps[lineIndex] = append(b.overlaps[lineIndex], longest)
	}
}

func (b *builder) isTarget(candidate, at location) bool {
	if !isBehind(candidate, at) {
		return false
	}
	_, isReplaced := b.findReplacingOverlap(candidate)
	return !isReplaced
}

// trackOverlap follows the line from at and its target from start, for at most maxSampleCount
// further samples, while they stay together. The caller sets the result's end.
func (b *builder) trackOverlap(at, start location, spacing float64, maxSampleCount int) overlap {
	measures := []float64{start.measure}
	// A sample that does not advance along the target is approaching it or leaving it.
	isAdvancing := func(index int) bool { return math.Abs(measures[index]-measures[index-1]) >= spacing/2 }

	for index := 1; index <= maxSampleCount; index++ {
		sample := location{at.lineIndex, at.measure + float64(index)*spacing}
		previous := measures[index-1]
		measure, distance := b.lines[start.lineIndex].ProjectInRange(b.getPoint(sample), previous-trackingWindowMeters, previous+trackingWindowMeters)
		if distance > JoinToleranceMeters || math.Abs(measure-previous) > trackingWindowMeters || !b.isTarget(location{start.lineIndex, measure}, sample) {
			break
		}
		measures = append(measures, measure)
		if index == 1 && !isAdvancing(index) {
			break
		}
	}
	for len(measures) > 1 && !isAdvancing(len(measures)-1) {
		measures = measures[:len(measures)-1]
	}
	return overlap{from: at.measure, targetIndex: start.lineIndex, targetMeasures: measures}
}
