package guidance

import (
	"math"

	"sassafras/internal/routing/roadgraph"
)

const (
	// intersectionMeters is the distance within which two maneuvers can be one intersection.
	intersectionMeters = 30
	// offsetMeters is the distance under which a left and a right turn are going straight across.
	offsetMeters = 3
	// minNamedMeters is the length under which a stretch with a new name is not announced.
	minNamedMeters = 105
)

// mergeCloseManeuvers joins the maneuvers that a driver sees as one.
func (d *drive) mergeCloseManeuvers(maneuvers []maneuver) []maneuver {
	merged := maneuvers[:0]
	for _, next := range maneuvers {
		if len(merged) == 0 || !d.mergeInto(&merged[len(merged)-1], next) {
			merged = append(merged, next)
		}
	}
	return merged
}

// mergeInto extends previous through next, and reports true, if the two form one intersection.
func (d *drive) mergeInto(previous *maneuver, next maneuver) bool {
	gapMeters := d.offsets[next.start] - d.offsets[previous.end]
	if gapMeters > intersectionMeters || previous.kind != kindTurn && previous.kind != kindFork {
		return false
	}
	if next.kind == kindNewName {
		previous.end = next.end
		return true
	}
	if next.kind != kindTurn {
		return false
	}
	degrees := d.sumTurnDegrees(previous.start, next.end)
	isSameDirection := (previous.degrees < 0) == (next.degrees < 0)
	isCrossingMedian := isSameDirection && d.isSameRoad(d.getRoad(previous.start-1), d.getRoad(next.end))
	isBend := min(math.Abs(previous.degrees), math.Abs(next.degrees)) <= slightDegrees &&
		(isSameDirection || math.Abs(degrees) > slightDegrees)
	if gapMeters >= offsetMeters && !isCrossingMedian && !isBend {
		return false
	}
	*previous = maneuver{kind: kindTurn, start: previous.start, end: next.end, degrees: degrees}
	if gapMeters < offsetMeters && math.Abs(degrees) <= straightDegrees {
		previous.kind = kindNewName
	}
	return true
}

// dropRedundantNames removes name changes that are brief, or that add nothing to the previous step.
func (d *drive) dropRedundantNames(maneuvers []maneuver) []maneuver {
	retained := maneuvers[:0]
	announced := d.getRoad(0)
	for index, m := range maneuvers {
		road := d.getRoad(m.end)
		if m.kind == kindNewName {
			nextStart := len(d.edges)
			if index+1 < len(maneuvers) {
				nextStart = maneuvers[index+1].start
			}
			if d.offsets[nextStart]-d.offsets[m.start] < minNamedMeters || !d.hasNewName(announced, road) {
				continue
			}
		}
		retained = append(retained, m)
		announced = road
	}
	return retained
}

// hasNewName reports whether road has a name or a route number that announced does not.
func (d *drive) hasNewName(announced, road *roadgraph.Road) bool {
	sharesRouteNumber := d.sharesRouteNumber(announced, road)
	if road.Class == roadgraph.ClassMotorway && sharesRouteNumber {
		// Motorways are signed by number, so their memorial names mean nothing to a driver.
		return false
	}
	if road.BaseName != roadgraph.NoText {
		return road.BaseName != announced.BaseName
	}
	return road.RouteNumbers != roadgraph.NoText && !sharesRouteNumber
}
