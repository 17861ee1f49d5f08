package content

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"sassafras/internal/content/geofile"
	"sassafras/internal/content/plane"
	"sassafras/internal/contract"
)

const maxPointOfInterestCount = 1000

var pointKindChoices = choices[contract.PointOfInterestKind]{
	values: []contract.PointOfInterestKind{
		contract.PointOfInterestKindParking, contract.PointOfInterestKindViewpoint, contract.PointOfInterestKindBench,
		contract.PointOfInterestKindRestroom, contract.PointOfInterestKindFeature,
	},
	synonyms: map[string]contract.PointOfInterestKind{
		"parkinglot": contract.PointOfInterestKindParking,
		"overlook":   contract.PointOfInterestKindViewpoint,
		"restrooms":  contract.PointOfInterestKindRestroom,
		"toilet":     contract.PointOfInterestKindRestroom,
	},
}

// readPointsOfInterest returns the main parking lot first.
func readPointsOfInterest(source *directory, values yamlMapping, preserve contract.Preserve, area *area) []contract.PointOfInterest {
	var points []contract.PointOfInterest
	for _, item := range values["pois"].readList() {
		values := item.readMapping("name", "kind", "lat", "lng")
		name := values.getField("name").readRequiredLine()
		position := readPosition(fmt.Sprintf("the point %q", name), values.getField("lat"), values.getField("lng"), area)
		points = append(points, newPointOfInterest(pointKindChoices.read(values.getField("kind")), name, position))
	}
	for _, item := range values["poiFiles"].readList() {
		points = append(points, readPointFile(source, item, area)...)
	}
	if len(points) > maxPointOfInterestCount {
		values["poiFiles"].addError("the preserve has %d points of interest, over the limit of %d", len(points), maxPointOfInterestCount)
		return nil
	}

	points = addMainParking(points, orb.Point{preserve.ParkingLng, preserve.ParkingLat})
	distinguishParkingNames(points)
	ids := newIDSet(preserve.ID)
	for index := range points {
		points[index].PreserveID, points[index].ID = preserve.ID, ids.createID(points[index].Name)
	}
	return points
}

func newPointOfInterest(kind contract.PointOfInterestKind, name string, position orb.Point) contract.PointOfInterest {
	position = plane.RoundDegrees(position)
	return contract.PointOfInterest{Kind: kind, Name: cmp.Or(name, pointStyles[kind].label), Lat: position.Lat(), Lng: position.Lon()}
}

func readPointFile(source *directory, item yamlValue, area *area) []contract.PointOfInterest {
	values := item.readMapping("file", "kind", "name", "nameProperty")
	kind := pointKindChoices.read(values.getField("kind"))
	sharedName := values.getField("name").readLine()
	nameProperty := values.getField("nameProperty")
	pointFile, isRead := readGeometryFile(source, values.getField("file"))
	if !isRead || area == nil {
		return nil
	}

	var points []contract.PointOfInterest
	distantCount, lineCount, unnamedCount := 0, 0, 0
	for _, feature := range pointFile.features {
		positions := locateFeature(feature)
		if len(positions) == 0 {
			lineCount++
		}
		name := field{location: pointFile.location, name: fmt.Sprintf("the name of feature %d", feature.Number)}
		name.text = cmp.Or(sharedName, feature.GetProperty(cmp.Or(nameProperty.text, geofile.NameProperty)))
		for _, position := range positions {
			if !area.isLineWithin(orb.LineString{area.projection.ToMeters(position)}, bufferMeters) {
				distantCount++
				continue
			}
			if name.text == "" {
				unnamedCount++
			}
			points = append(points, newPointOfInterest(kind, name.readLine(), position))
		}
	}

	if len(points) == 0 {
		pointFile.addWarning("the file has no point within %.0f m of the boundary; check that it is the right file and holds points", bufferMeters)
	}
	if distantCount > 0 {
		pointFile.addNote("left out %s more than %.0f m outside the boundary", FormatCount(distantCount, "point"), bufferMeters)
	}
	if lineCount > 0 {
		pointFile.addNote("the points of interest leave out %s", FormatCount(lineCount, "line"))
	}
	if unnamedCount > 0 {
		pointFile.addNote("%s with no name will be called %q; nameProperty chooses the attribute that holds names", FormatCount(unnamedCount, "point"), pointStyles[kind].label)
	}
	return points
}

// locateFeature returns a feature's points or, for an area such as a parking lot, its centroid.
func locateFeature(feature geofile.Feature) []orb.Point {
	if len(feature.Points) > 0 || len(feature.Polygons) == 0 {
		return slices.Compact(feature.Points)
	}
	centroid, size := planar.CentroidArea(orb.MultiPolygon(feature.Polygons))
	if size == 0 {
		centroid = feature.Polygons[0][0][0]
	}
	return []orb.Point{centroid}
}
