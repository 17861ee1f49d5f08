package guidance

import (
	"math"
	"slices"
	"strconv"

	"sassafras/internal/routing/roadgraph"
)

// A roundabout within both limits is driven like an ordinary intersection.
const (
	smallRoundaboutRadiusMeters  = 15
	smallRoundaboutJunctionCount = 4
)

// followRoundabout extends m to the edge on which the path leaves the roundabout.
func (d *drive) followRoundabout(m maneuver) maneuver {
	m.kind = kindRoundabout
	passedExitCount := 0
	for index := m.start + 1; index < len(d.edges); index++ {
		m.end = index
		if !d.getRoad(index).IsRoundabout {
			m.exitOrdinal = passedExitCount + 1
			break
		}
		if slices.ContainsFunc(d.getBranches(index), func(b branch) bool { return !b.road.IsRoundabout }) {
			passedExitCount++
		}
	}
	m.degrees = d.graph.GetTurnDegrees(d.edges[m.start-1], d.edges[m.end])
	isCrossing := m.exitOrdinal > 0 && !d.getRoad(m.start-1).IsRoundabout
	if isCrossing && math.Abs(m.degrees) <= turnDegrees && d.isSmallRoundabout(d.edges[m.start]) {
		m.kind = kindSmallRoundabout
	}
	return m
}

// isSmallRoundabout walks once around the roundabout that first belongs to.
func (d *drive) isSmallRoundabout(first roadgraph.EdgeID) bool {
	edge, meters := first, 0.0
	for range smallRoundaboutJunctionCount {
		meters += float64(d.graph.Segments[edge.Segment()].Meters)
		junction := d.graph.GetTarget(edge)
		if junction == d.graph.GetSource(first) {
			return meters <= 2*math.Pi*smallRoundaboutRadiusMeters
		}
		exits := d.graph.GetExits(junction)
		ordinal := slices.IndexFunc(exits, func(exit roadgraph.EdgeID) bool {
			return d.graph.IsOpen(exit) && d.graph.GetRoad(exit).IsRoundabout
		})
		if ordinal < 0 {
			return false
		}
		edge = exits[ordinal]
	}
	return false
}

func (d *drive) describeRoundabout(m maneuver) string {
	if m.exitOrdinal == 0 {
		return "Enter the roundabout"
	}
	exitText := "the " + formatOrdinal(m.exitOrdinal) + " exit" + d.formatTarget(m)
	circle := d.getRoad(m.start)
	switch {
	case d.getRoad(m.start - 1).IsRoundabout:
		return "Take " + exitText
	case circle.Name != roadgraph.NoText && !d.isSameRoad(circle, d.getRoad(m.start-1)) && !d.isSameRoad(circle, d.getRoad(m.end)):
		return "At " + d.graph.GetText(circle.Name) + ", take " + exitText
	}
	return "At the roundabout, take " + exitText
}

func (d *drive) describeSmallRoundabout(m maneuver) string {
	if math.Abs(m.degrees) <= slightDegrees {
		return "At the roundabout, continue straight" + d.formatTarget(m)
	}
	return "At the roundabout, turn " + formatSide(m.degrees < 0) + d.formatTarget(m)
}

func formatOrdinal(number int) string {
	suffix := "th"
	if lastDigit := number % 10; lastDigit >= 1 && lastDigit <= 3 && number%100/10 != 1 {
		suffix = []string{"st", "nd", "rd"}[lastDigit-1]
	}
	return strconv.Itoa(number) + suffix
}
