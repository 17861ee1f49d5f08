package content

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"sassafras/internal/content/geofile"
	"sassafras/internal/content/text"
	"sassafras/internal/content/trailnet"
)

// trailLines collects the lines of a preserve's trail files and matches them to its listed trails.
type trailLines struct {
	area         *area
	nameProperty string
	// indexesByKey holds the index of each listed trail under text.ToKey of its name.
	indexesByKey map[string]int
	// lines holds the lines within bufferMeters of the boundary, in meters.
	lines []trailnet.Line
	// nearFeatures and distantFeatures hold the features with and without such a line.
	nearFeatures, distantFeatures []geofile.Feature
}

func newTrailLines(area *area, nameProperty field, listing []listedTrail) *trailLines {
	indexesByKey := map[string]int{}
	for index, listed := range listing {
		indexesByKey[text.ToKey(listed.trail.Name)] = index
	}
	return &trailLines{area: area, nameProperty: cmp.Or(nameProperty.text, geofile.NameProperty), indexesByKey: indexesByKey}
}

func (t *trailLines) findTrailIndex(feature geofile.Feature) int {
	if index, isListed := t.indexesByKey[text.ToKey(feature.GetProperty(t.nameProperty))]; isListed {
		return index
	}
	return trailnet.NoTrail
}

// addFile adds the lines of source, and accounts for everything that it leaves out.
func (t *trailLines) addFile(source geometryFile) {
	nearCount, distantCount, pathCount, otherCount := 0, 0, 0, 0
	for _, feature := range source.features {
		if len(feature.Lines) == 0 {
			otherCount++
			continue
		}
		trailIndex := t.findTrailIndex(feature)
		lines := make([]trailnet.Line, len(feature.Lines))
		for index, line := range feature.Lines {
			lines[index] = trailnet.Line{TrailIndex: trailIndex, Points: t.area.projection.LineToMeters(line)}
		}
		if !slices.ContainsFunc(lines, func(line trailnet.Line) bool { return t.area.isLineWithin(line.Points, bufferMeters) }) {
			t.distantFeatures = append(t.distantFeatures, feature)
			distantCount++
			continue
		}
		t.lines, t.nearFeatures = append(t.lines, lines...), append(t.nearFeatures, feature)
		nearCount++
		if trailIndex == trailnet.NoTrail {
			pathCount++
		}
	}

	if nearCount == 0 {
		source.addWarning("the file has no line within %.0f m of the boundary; check that it is the right file and holds lines", bufferMeters)
	}
	if distantCount > 0 {
		source.addNote("left out %s more than %.0f m outside the boundary", FormatCount(distantCount, "feature"), bufferMeters)
	}
	if otherCount > 0 {
		source.addNote("the trails leave out %s with no line", FormatCount(otherCount, "feature"))
	}
	if pathCount > 0 {
		source.addNote("%s not listed under trails will be drawn as unblazed paths", FormatCount(pathCount, "feature"))
	}
}

// explainMissingTrail returns a predicate that says why the listed trail with the given name and
// index has no line.
func (t *trailLines) explainMissingTrail(name string, trailIndex int) string {
	if slices.ContainsFunc(t.distantFeatures, func(feature geofile.Feature) bool { return t.findTrailIndex(feature) == trailIndex }) {
		return fmt.Sprintf("lies more than %.0f m outside the boundary; check boundaryFile and trailsFile, or remove the trail", bufferMeters)
	}
	key := text.ToKey(name)
	names, holdingProperties := map[string]bool{}, map[string]bool{}
	for _, feature := range t.nearFeatures {
		names[feature.GetProperty(t.nameProperty)] = true
		for property, value := range feature.Properties {
			if text.ToKey(value) == key {
				holdingProperties[property] = true
			}
		}
	}
	delete(names, "")
	properties := slices.Sorted(maps.Keys(holdingProperties))
	switch {
	case slices.ContainsFunc(properties, func(property string) bool { return text.ToKey(property) == text.ToKey(t.nameProperty) }):
		return "is too short to draw; check its line in trailsFile"
	case len(properties) > 0:
		property, _ := text.FindNearest("trail name", properties)
		return fmt.Sprintf("matches no feature's %q, but the attribute %q holds it; set trailNameProperty: %s", t.nameProperty, property, property)
	case len(names) == 0:
		return fmt.Sprintf("matches no feature, since no line near the boundary has the attribute %q; set trailNameProperty to the attribute that holds trail names", t.nameProperty)
	}
	return "matches no feature in trailsFile" + describeNearest(name, slices.Sorted(maps.Keys(names)))
}
