package guidance

import (
	"slices"
	"strings"

	"sassafras/internal/routing/roadgraph"
)

func isNamed(road *roadgraph.Road) bool {
	return road.Name != roadgraph.NoText || road.RouteNumbers != roadgraph.NoText
}

// isSameRoad reports whether a and b share a name or a route number.
func (d *drive) isSameRoad(a, b *roadgraph.Road) bool {
	return a.BaseName != roadgraph.NoText && a.BaseName == b.BaseName || d.sharesRouteNumber(a, b)
}

func (d *drive) sharesRouteNumber(a, b *roadgraph.Road) bool {
	if a.RouteNumbers == roadgraph.NoText || b.RouteNumbers == roadgraph.NoText {
		return false
	}
	if a.RouteNumbers == b.RouteNumbers {
		return true
	}
	numbers := strings.Split(d.graph.GetText(a.RouteNumbers), "/")
	for number := range strings.SplitSeq(d.graph.GetText(b.RouteNumbers), "/") {
		if slices.Contains(numbers, number) {
			return true
		}
	}
	return false
}

// formatRoad returns "Main Street (US 13)", or only the number of a motorway, or "".
func (d *drive) formatRoad(road *roadgraph.Road) string {
	name, numbers := d.graph.GetText(road.Name), d.graph.GetText(road.RouteNumbers)
	switch {
	case numbers == "":
		return name
	case name == "" || name == numbers || road.Class == roadgraph.ClassMotorway:
		return numbers
	}
	return name + " (" + numbers + ")"
}

// formatTarget returns the words that name where m leads, with a leading space, or "".
func (d *drive) formatTarget(m maneuver) string {
	from, to := d.getRoad(m.start-1), d.getRoad(m.end)
	if m.kind == kindFork && to.Sign != roadgraph.NoText {
		return d.formatSign(to)
	}
	if !from.IsLink && !to.IsLink && d.isSameRoad(from, to) && !d.hasNewName(from, to) {
		return " to stay on " + d.formatRoad(to)
	}
	if to.IsParkingAisle && !from.IsParkingAisle && !isNamed(to) {
		return " into the parking lot"
	}
	return d.formatEntry(m.end)
}

// formatEntry returns the words for entering the edge at index, with a leading space, or "".
func (d *drive) formatEntry(index int) string {
	road := d.getRoad(index)
	if road.IsLink {
		return d.formatLinkTarget(index)
	}
	return addPrefix(" onto ", d.formatRoad(road))
}

func (d *drive) formatSign(road *roadgraph.Road) string {
	return addPrefix(" toward ", d.graph.GetText(road.Sign))
}

// formatLinkTarget returns " toward" and the sign of the link at index. Without a sign, it names the
// road that the link leads to.
func (d *drive) formatLinkTarget(index int) string {
	if sign := d.formatSign(d.getRoad(index)); sign != "" {
		return sign
	}
	if end := d.findLinkEnd(index); end < len(d.edges) {
		return addPrefix(" toward ", d.formatRoad(d.getRoad(end)))
	}
	return ""
}

// addPrefix returns prefix and text, or "" if text is empty.
func addPrefix(prefix, text string) string {
	if text == "" {
		return ""
	}
	return prefix + text
}
