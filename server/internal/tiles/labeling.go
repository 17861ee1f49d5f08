package tiles

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"

	"sassafras/internal/mapfeatures"
	"sassafras/internal/tiles/labels"
)

var (
	cityStyle    = &labels.Style{Size: 26, Color: cityLabelColor, Margin: 14, RepeatDistance: 300}
	townStyle    = &labels.Style{Size: 22, Color: labelColor, Margin: 26, RepeatDistance: 300}
	villageStyle = &labels.Style{Size: 20, Color: labelColor, Margin: 44, RepeatDistance: 300}
	hamletStyle  = &labels.Style{Size: 18, Color: labelColor, Margin: 150, RepeatDistance: 300}
	peakStyle    = &labels.Style{Size: 19, Color: contourColor, IsItalic: true, Margin: 20, RepeatDistance: 300}
	parkStyle    = &labels.Style{Size: 19, Color: parkLabelColor, Margin: 30, RepeatDistance: 900}
	waterStyle   = &labels.Style{Size: 20, Color: waterLabelColor, IsItalic: true, Margin: 16, RepeatDistance: 800}
	roadStyle    = &labels.Style{Size: 19, Color: labelColor, Margin: 18, RepeatDistance: 700}
	shieldStyle  = &labels.Style{Size: 16, Color: labelColor, IsShield: true, Margin: 44, RepeatDistance: 640}
)

// minLabeledArea is the area in square pixels that a lake or park needs to be named.
const minLabeledArea = 9000

// labelRule labels the features of class from minZoom on.
type labelRule struct {
	class    mapfeatures.Class
	minZoom  maptile.Zoom
	style    *labels.Style
	addLabel func(layout *labels.Layout, feature pixelFeature, style *labels.Style)
}

// labelRules are in order of importance.
var labelRules = []labelRule{
	{mapfeatures.ClassCity, 5, cityStyle, addPointName},
	{mapfeatures.ClassTown, 8, townStyle, addPointName},
	{mapfeatures.ClassMotorway, 9, shieldStyle, addRouteNumber},
	{mapfeatures.ClassVillage, 11, villageStyle, addPointName},
	{mapfeatures.ClassRiver, 11, waterStyle, addWaterwayName},
	{mapfeatures.ClassTrunkRoad, 10, shieldStyle, addRouteNumber},
	{mapfeatures.ClassWater, 10, waterStyle, addAreaName},
	{mapfeatures.ClassPrimaryRoad, 12, shieldStyle, addRouteNumber},
	{mapfeatures.ClassPeak, 13, peakStyle, addPointName},
	{mapfeatures.ClassPark, 12, parkStyle, addAreaName},
	{mapfeatures.ClassTrunkRoad, 13, roadStyle, addRoadName},
	{mapfeatures.ClassPrimaryRoad, 13, roadStyle, addRoadName},
	{mapfeatures.ClassSecondaryRoad, 13, roadStyle, addRoadName},
	{mapfeatures.ClassStream, 14, waterStyle, addWaterwayName},
	{mapfeatures.ClassTertiaryRoad, 14, roadStyle, addRoadName},
	{mapfeatures.ClassHamlet, 13, hamletStyle, addPointName},
	{mapfeatures.ClassStreet, 15, roadStyle, addRoadName},
	{mapfeatures.ClassServiceRoad, 17, roadStyle, addRoadName},
}

func layOutLabels(features []pixelFeature, elevation ElevationSource, coverage *coverage) ([]*labels.Label, error) {
	layout, err := labels.NewLayout(coverage.containsBox)
	if err != nil {
		return nil, err
	}
	var featuresByClass [mapfeatures.ClassCount][]rankedFeature
	for _, feature := range features {
		if !feature.Class.IsArea() && !feature.Class.IsPoint() {
			feature.pixelParts = clip.MultiLineString(coverage.pixelBound, feature.pixelParts)
		}
		rank := float64(feature.Population) + planar.Length(feature.pixelParts)
		featuresByClass[feature.Class] = append(featuresByClass[feature.Class], rankedFeature{feature, rank})
	}
	for _, rule := range labelRules {
		if coverage.zoom < rule.minZoom {
			continue
		}
		candidates := featuresByClass[rule.class]
		slices.SortStableFunc(candidates, func(a, b rankedFeature) int { return cmp.Compare(b.rank, a.rank) })
		for _, candidate := range candidates {
			rule.addLabel(layout, candidate.pixelFeature, rule.style)
		}
	}
	if err := addContourLabels(layout, elevation, coverage); err != nil {
		return nil, err
	}
	return layout.GetLabels(), nil
}

// rankedFeature orders the features of a class: settlements by population, the others by length.
type rankedFeature struct {
	pixelFeature
	rank float64
}

func addPointName(layout *labels.Layout, feature pixelFeature, style *labels.Style) {
	layout.AddAtPoint(feature.Name, style, feature.pixelParts[0][0])
}

// addAreaName labels an area at the centroid of its first ring, if that lies within the area.
func addAreaName(layout *labels.Layout, feature pixelFeature, style *labels.Style) {
	centroid, area := planar.CentroidArea(orb.Ring(feature.pixelParts[0]))
	if math.Abs(area) >= minLabeledArea && mapfeatures.ContainsPoint(feature.pixelParts, centroid) {
		layout.AddAtPoint(feature.Name, style, centroid)
	}
}

func addWaterwayName(layout *labels.Layout, feature pixelFeature, style *labels.Style) {
	for _, line := range feature.pixelParts {
		layout.AddAlongLine(feature.Name, style, line)
	}
}

func addRoadName(layout *labels.Layout, feature pixelFeature, style *labels.Style) {
	for _, line := range feature.pixelParts {
		layout.AddAlongLine(labels.AbbreviateRoadName(feature.Name), style, line)
	}
}

func addRouteNumber(layout *labels.Layout, feature pixelFeature, style *labels.Style) {
	for _, line := range feature.pixelParts {
		layout.AddShields(labels.FormatRouteNumber(feature.RouteNumber), style, line)
	}
}
