package guidance

import (
	"math"
	"slices"

	"sassafras/internal/contract"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing/roadgraph"
)

// minSideMeters is the distance from the road under which a destination has no side.
const minSideMeters = 3

var compassDirections = []string{"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"}

func (d *drive) describeDeparture(line []osmdata.Coordinate) string {
	roadText := addPrefix(" on ", d.formatRoad(d.getRoad(0)))
	plane := roadgraph.NewPlane(line[0])
	index := slices.IndexFunc(line, func(point osmdata.Coordinate) bool { return plane.GetMetersTo(point) > negligibleMeters })
	if index < 0 {
		return "Start" + roadText
	}
	sector := int(math.Round(plane.GetBearingTo(line[index]).Degrees()/45)) % len(compassDirections)
	return "Head " + compassDirections[sector] + roadText
}

func describeArrival(line []osmdata.Coordinate, destination osmdata.Coordinate) string {
	const text = "Arrive at your destination"
	plane := roadgraph.NewPlane(line[len(line)-1])
	if plane.GetMetersTo(destination) < minSideMeters {
		return text
	}
	for _, point := range slices.Backward(line) {
		if plane.GetMetersTo(point) <= negligibleMeters {
			continue
		}
		degrees := plane.GetBearingTo(point).Reverse().GetDegreesTo(plane.GetBearingTo(destination))
		if math.Abs(degrees) <= straightDegrees {
			return text + ", straight ahead"
		}
		return text + ", on the " + formatSide(degrees < 0)
	}
	return text
}

func (d *drive) describeManeuver(m maneuver) (contract.Maneuver, string) {
	road := d.getRoad(m.end)
	switch m.kind {
	case kindNewName:
		return contract.ManeuverStraight, "Continue onto " + d.formatRoad(road)
	case kindFork:
		return selectSide(m.isLeft, contract.ManeuverForkLeft, contract.ManeuverForkRight),
			"Keep " + formatSide(m.isLeft) + d.formatTarget(m)
	case kindRamp:
		return d.describeRamp(m)
	case kindExit:
		exitText := "the exit"
		if road.ExitNumber != roadgraph.NoText {
			exitText = "exit " + d.graph.GetText(road.ExitNumber)
		}
		return selectSide(m.isLeft, contract.ManeuverExitLeft, contract.ManeuverExitRight),
			"Take " + exitText + " on the " + formatSide(m.isLeft) + d.formatTarget(m)
	case kindMerge:
		return contract.ManeuverMerge, "Merge" + d.formatMergeSide(m) + addPrefix(" onto ", d.formatRoad(road))
	case kindRoundabout:
		return contract.ManeuverRoundabout, d.describeRoundabout(m)
	case kindRoundaboutExit:
		return contract.ManeuverSlightRight, "Exit the roundabout" + d.formatEntry(m.end)
	case kindSmallRoundabout:
		return contract.ManeuverRoundabout, d.describeSmallRoundabout(m)
	case kindFerry:
		return contract.ManeuverFerry, "Take the ferry" + addPrefix(": ", d.formatRoad(road))
	}
	return d.describeTurn(m)
}

func (d *drive) describeTurn(m maneuver) (contract.Maneuver, string) {
	deviation, isLeft, target := math.Abs(m.degrees), m.degrees < 0, d.formatTarget(m)
	isTurningBack := d.graph.IsSameEdge(d.edges[m.end], d.edges[m.start-1].Reverse()) ||
		deviation > sharpDegrees && m.end > m.start && d.isSameRoad(d.getRoad(m.start-1), d.getRoad(m.end))
	switch {
	case isTurningBack:
		return contract.ManeuverUTurn, "Make a U-turn" + target
	case deviation <= straightDegrees:
		return contract.ManeuverStraight, "Continue straight" + target
	case deviation <= slightDegrees:
		return selectSide(isLeft, contract.ManeuverSlightLeft, contract.ManeuverSlightRight),
			"Bear " + formatSide(isLeft) + target
	case deviation > turnDegrees:
		return selectSide(isLeft, contract.ManeuverSharpLeft, contract.ManeuverSharpRight),
			"Make a sharp " + formatSide(isLeft) + target
	}
	verb := "Turn "
	if m.isEndOfRoad {
		verb = "At the end of the road, turn "
	}
	return selectSide(isLeft, contract.ManeuverLeft, contract.ManeuverRight), verb + formatSide(isLeft) + target
}

func (d *drive) describeRamp(m maneuver) (contract.Maneuver, string) {
	maneuverType := selectSide(m.isLeft, contract.ManeuverRampLeft, contract.ManeuverRampRight)
	switch {
	case math.Abs(m.degrees) > forkDegrees:
		return maneuverType, "Turn " + formatSide(m.isLeft) + " onto the ramp" + d.formatTarget(m)
	case math.Abs(m.degrees) <= straightDegrees && !slices.ContainsFunc(d.getBranches(m.start), isAhead):
		return contract.ManeuverStraight, "Continue onto the ramp" + d.formatTarget(m)
	}
	return maneuverType, "Take the ramp on the " + formatSide(m.isLeft) + d.formatTarget(m)
}

// formatMergeSide returns the side on which the traffic that m joins is, with a leading space, or "".
func (d *drive) formatMergeSide(m maneuver) string {
	from, to := d.edges[m.start-1], d.edges[m.start]
	for _, exit := range d.graph.GetExits(d.graph.GetSource(to)) {
		isOtherRoad := !d.graph.IsSameEdge(exit, from.Reverse()) && !d.graph.IsSameEdge(exit, to)
		if isOtherRoad && d.graph.IsOpen(exit.Reverse()) {
			return " " + formatSide(d.graph.GetTurnDegrees(from, exit) < 0)
		}
	}
	return ""
}

func isAhead(b branch) bool {
	return math.Abs(b.degrees) <= forkDegrees
}

func selectSide[Value any](isLeft bool, left, right Value) Value {
	if isLeft {
		return left
	}
	return right
}

func formatSide(isLeft bool) string {
	return selectSide(isLeft, "left", "right")
}
