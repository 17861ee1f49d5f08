package guidance

import (
	"math"

	"sassafras/internal/routing/roadgraph"
)

const (
	// maxSlipLaneMeters is the length beyond which a link is a ramp rather than part of a turn.
	maxSlipLaneMeters = 250
	// mergeDegrees is the largest angle at which a link joins a road without a turn.
	mergeDegrees = 60
)

// classifyLinkEntry decides whether the link that m enters is an exit, a ramp or a slip lane.
func (d *drive) classifyLinkEntry(m maneuver) maneuver {
	from, link := d.getRoad(m.start-1), d.getRoad(m.start)
	branches := d.getBranches(m.start)
	m.isLeft = isLeftOfBranches(m.degrees, branches)
	end := d.findLinkEnd(m.start)
	joinsMotorway := end < len(d.edges) && d.getRoad(end).Class == roadgraph.ClassMotorway

	isHighwayExit := from.Class == roadgraph.ClassMotorway || link.ExitNumber != roadgraph.NoText
	switch {
	case isHighwayExit && len(branches) == 0:
		m.kind = kindNone
	case isHighwayExit:
		m.kind = kindExit
	case joinsMotorway || link.Class == roadgraph.ClassMotorway:
		m.kind = kindRamp
	case d.isSlipLane(m, end):
		m.kind, m.end, m.degrees = kindTurn, end, d.sumTurnDegrees(m.start, end)
		if math.Abs(m.degrees) <= straightDegrees {
			m.kind = kindFork
			if len(d.getBranches(m.start)) == 0 {
				m.kind = kindNewName
			}
		}
	case len(branches) > 0:
		m.kind = kindRamp
	}
	return m
}

// findLinkEnd returns the index of the first edge from start that is not a link, or len(d.edges).
func (d *drive) findLinkEnd(start int) int {
	end := start
	for end < len(d.edges) && d.getRoad(end).IsLink {
		end++
	}
	return end
}

// isSlipLane reports whether the links from m up to end make one turn. A jughandle, which leaves on
// the right in order to go left, does not.
func (d *drive) isSlipLane(m maneuver, end int) bool {
	if end == len(d.edges) || d.getRoad(end).IsRoundabout {
		return false
	}
	meters, degrees := d.offsets[end]-d.offsets[m.start], d.sumTurnDegrees(m.start, end)
	if meters <= intersectionMeters {
		return true
	}
	turnsToOtherSide := math.Abs(degrees) > straightDegrees && (degrees < 0) != m.isLeft
	return meters <= maxSlipLaneMeters && !turnsToOtherSide && math.Abs(degrees) < 180+slightDegrees
}

// isMerge reports whether m, which leaves a link, joins the traffic of another road.
func (d *drive) isMerge(m maneuver) bool {
	if d.getRoad(m.start).Class == roadgraph.ClassMotorway {
		return len(d.getBranches(m.start)) == 0
	}
	joinsTraffic := len(d.graph.GetExits(d.graph.GetSource(d.edges[m.start]))) > 2
	for _, other := range d.getBranches(m.start) {
		if math.Abs(other.degrees) <= turnDegrees {
			return false
		}
	}
	return joinsTraffic && math.Abs(m.degrees) <= mergeDegrees
}

// isLeftOfBranches reports whether a road at degrees is on the driver's left: of the straightest
// branch if the two nearly coincide, and of straight ahead otherwise.
func isLeftOfBranches(degrees float64, branches []branch) bool {
	reference, smallestDeviation := 0.0, float64(forkDegrees)
	for _, other := range branches {
		if deviation := math.Abs(other.degrees); deviation < smallestDeviation {
			reference, smallestDeviation = other.degrees, deviation
		}
	}
	return degrees < reference
}
