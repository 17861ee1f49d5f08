package content

import (
	"slices"

	"sassafras/internal/contract"
)

// legendStyle is the text and color of one legend symbol.
type legendStyle struct {
	label string
	color contract.ColorHex
}

var (
	pathStyle     = legendStyle{"Unblazed path", "#78716c"}
	boundaryStyle = legendStyle{"Preserve boundary", "#15803d"}
	pointStyles   = map[contract.PointOfInterestKind]legendStyle{
		contract.PointOfInterestKindParking:   {"Parking", "#2563eb"},
		contract.PointOfInterestKindViewpoint: {"Viewpoint", "#7c3aed"},
		contract.PointOfInterestKindBench:     {"Bench", "#92400e"},
		contract.PointOfInterestKindRestroom:  {"Restroom", "#0f766e"},
		contract.PointOfInterestKindFeature:   {"Point of interest", "#b45309"},
	}
)

// buildLegend lists exactly the symbols that the bundle's map draws.
func buildLegend(bundle contract.PreserveBundle) []contract.LegendItem {
	var legend []contract.LegendItem
	addItem := func(symbol string, style legendStyle) {
		legend = append(legend, contract.LegendItem{PreserveID: bundle.Preserve.ID, Symbol: symbol, Label: style.label, ColorHex: style.color})
	}
	for _, trail := range bundle.Trails {
		addItem("trail", legendStyle{trail.Name, trail.ColorHex})
	}
	if slices.ContainsFunc(bundle.Network, func(segment contract.TrailSegment) bool { return len(segment.TrailIds) == 0 }) {
		addItem("path", pathStyle)
	}
	addItem("boundary", boundaryStyle)
	for _, kind := range pointKindChoices.values {
		if slices.ContainsFunc(bundle.Pois, func(point contract.PointOfInterest) bool { return point.Kind == kind }) {
			addItem(string(kind), pointStyles[kind])
		}
	}
	return legend
}
