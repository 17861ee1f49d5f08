package guidance

import (
	"math"
	"slices"

	"sassafras/internal/routing/roadgraph"
)

// The largest change of direction for each kind of turn.
const (
	straightDegrees = 20
	slightDegrees   = 40
	turnDegrees     = 120
	// sharpDegrees applies to a turn back onto the same road, which beyond it is a U-turn.
	sharpDegrees = 150
)

const (
	// forkDegrees is the largest deviation of a fork's branch.
	forkDegrees = 50
	// distinctDegrees is how much straighter than another a branch must be to be the evident one.
	distinctDegrees = 25
)

// branch is a road that the driver could take at a junction.
type branch struct {
	road    *roadgraph.Road
	degrees float64
}

// classifyTransition returns the maneuver that starts with the edge at index.
func (d *drive) classifyTransition(index int) maneuver {
	from, to := d.getRoad(index-1), d.getRoad(index)
	m := maneuver{start: index, end: index, degrees: d.graph.GetTurnDegrees(d.edges[index-1], d.edges[index])}
	switch {
	case from == to && !to.IsRoundabout && d.isOnlyWayAhead(m):
		m.kind = kindNone
	case to.IsFerry && !from.IsFerry:
		m.kind = kindFerry
	case from.IsFerry && !to.IsFerry:
		m.kind = kindTurn
	case d.graph.IsSameEdge(d.edges[index], d.edges[index-1].Reverse()):
		m.kind = kindTurn
	case to.IsRoundabout:
		return d.followRoundabout(m)
	case to.IsLink && !from.IsLink:
		return d.classifyLinkEntry(m)
	case from.IsLink && !to.IsLink && d.isMerge(m):
		m.kind = kindMerge
	default:
		return d.classifyJunction(m)
	}
	return m
}

// isOnlyWayAhead reports whether m goes straight and no other road leads ahead. Most junctions on a
// route are like this, and it is settled without reading the other roads' attributes.
func (d *drive) isOnlyWayAhead(m maneuver) bool {
	from, to := d.edges[m.start-1], d.edges[m.start]
	for _, exit := range d.graph.GetExits(d.graph.GetSource(to)) {
		if exit != to && exit != from.Reverse() && math.Abs(d.graph.GetTurnDegrees(from, exit)) <= forkDegrees {
			return false
		}
	}
	return math.Abs(m.degrees) <= straightDegrees
}

// getBranches returns the roads that the driver could take instead of the edge at index. The result
// is valid until the next call.
func (d *drive) getBranches(index int) []branch {
	from, to := d.edges[index-1], d.edges[index]
	d.branchBuffer = d.branchBuffer[:0]
	for ordinal, exit := range d.graph.GetExits(d.graph.GetSource(to)) {
		if exit != to && exit != from.Reverse() && d.graph.GetTurn(from, ordinal) != roadgraph.ForbiddenTurn {
			d.branchBuffer = append(d.branchBuffer, branch{d.graph.GetRoad(exit), d.graph.GetTurnDegrees(from, exit)})
		}
	}
	return d.branchBuffer
}

// classifyJunction decides between a turn, a fork, and following the road.
func (d *drive) classifyJunction(m maneuver) maneuver {
	from, taken := d.getRoad(m.start-1), branch{d.getRoad(m.start), m.degrees}
	branches := d.getBranches(m.start)
	rival, hasRival := d.findRival(from, taken, branches)
	switch {
	case hasRival && isFork(taken, rival):
		m.kind, m.isLeft = kindFork, taken.degrees < rival.degrees
	case hasRival || d.isTurnWithoutChoice(m, len(branches)):
		m.kind = kindTurn
		m.isEndOfRoad = d.isEndOfRoad(m)
	case !taken.road.IsLink && (from.BaseName != taken.road.BaseName || from.RouteNumbers != taken.road.RouteNumbers):
		m.kind = kindNewName
	}
	return m
}

// isFork reports whether both branches lead ahead. A visible turn onto a side road is not a fork.
func isFork(taken, rival branch) bool {
	isSideRoadTurn := math.Abs(taken.degrees) > straightDegrees && isMoreImportant(rival.road, taken.road)
	return isAhead(taken) && isAhead(rival) && !isSideRoadTurn
}

// findRival returns the straightest branch that the driver might follow by mistake.
func (d *drive) findRival(from *roadgraph.Road, taken branch, branches []branch) (rival branch, isFound bool) {
	for _, other := range branches {
		if d.isRival(from, taken, other) && (!isFound || math.Abs(other.degrees) < math.Abs(rival.degrees)) {
			rival, isFound = other, true
		}
	}
	return rival, isFound
}

func (d *drive) isRival(from *roadgraph.Road, taken, other branch) bool {
	deviation, otherDeviation := math.Abs(taken.degrees), math.Abs(other.degrees)
	if deviation <= straightDegrees && otherDeviation > forkDegrees {
		return false
	}
	continues, otherContinues := d.isSameRoad(from, taken.road), d.isSameRoad(from, other.road)
	isMainRoad := isMoreImportant(taken.road, other.road) && taken.road.Class <= from.Class
	switch {
	case deviation > 2*slightDegrees:
		// A corner is announced, unless the only other way is a driveway or the like.
		return other.road.Class != roadgraph.ClassService || !isMainRoad
	case isMainRoad && (continues || !otherContinues || other.road.IsLink):
		return deviation > forkDegrees && otherDeviation < straightDegrees && other.road.Class != roadgraph.ClassService
	case continues && !otherContinues && !isMoreImportant(other.road, taken.road):
		return deviation > straightDegrees && otherDeviation+distinctDegrees < deviation ||
			other.road.Class == roadgraph.ClassMotorway && otherDeviation <= slightDegrees
	case otherContinues && !continues:
		return deviation > straightDegrees || otherDeviation <= forkDegrees
	}
	return deviation > slightDegrees || otherDeviation < deviation+distinctDegrees
}

// isTurnWithoutChoice reports whether m turns a corner onto a different road at an intersection,
// as onto a one-way street. The driver has no choice, but expects to be told.
func (d *drive) isTurnWithoutChoice(m maneuver, branchCount int) bool {
	if math.Abs(m.degrees) <= slightDegrees {
		return false
	}
	from, to := d.getRoad(m.start-1), d.getRoad(m.start)
	isIntersection := branchCount > 0 || len(d.graph.GetExits(d.graph.GetSource(d.edges[m.start]))) > 2
	isSameStreet := from.BaseName == to.BaseName && from.IsLink == to.IsLink && (isNamed(to) || branchCount > 0)
	return isIntersection && !isSameStreet
}

// isEndOfRoad reports whether m turns at a junction with a road to each side and none ahead.
func (d *drive) isEndOfRoad(m maneuver) bool {
	from := d.edges[m.start-1]
	exits := d.graph.GetExits(d.graph.GetTarget(from))
	if len(exits) != 3 || d.isSameRoad(d.getRoad(m.start-1), d.getRoad(m.start)) {
		return false
	}
	return !slices.ContainsFunc(exits, func(exit roadgraph.EdgeID) bool {
		degrees := d.graph.GetTurnDegrees(from, exit)
		isSameSide := exit != d.edges[m.start] && (degrees < 0) == (m.degrees < 0)
		return exit != from.Reverse() && (math.Abs(degrees) <= forkDegrees || isSameSide)
	})
}

// isMoreImportant reports whether a driver would see a as the main road and b as a side road.
func isMoreImportant(a, b *roadgraph.Road) bool {
	if a.IsLink != b.IsLink {
		return b.IsLink && a.Class < roadgraph.ClassService
	}
	return a.Class+1 < b.Class || a.Class < b.Class && b.Class >= roadgraph.ClassResidential
}
