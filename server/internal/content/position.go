package content

import (
	"math"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"sassafras/internal/content/geofile"
	"sassafras/internal/content/plane"
)

// maxTypedDistanceMeters is the distance from the boundary beyond which a typed position is an
// error and not a warning: directions would lead visitors to another town.
const maxTypedDistanceMeters = 10_000.0

// readParking also accepts "40.05, -75.21", which is what map websites copy.
func readParking(value yamlValue, area *area) orb.Point {
	if value.node != nil && value.node.Value != "" {
		if parts := value.readField().splitList(); len(parts) == 2 {
			return readPosition("parking", parts[0], parts[1], area)
		}
	}
	values := value.readMapping("lat", "lng")
	return readPosition("parking", values.getField("lat"), values.getField("lng"), area)
}

// readPosition reads the typed position of subject, and flags one that is far from area, if that is known.
func readPosition(subject string, latitudeField, longitudeField field, area *area) orb.Point {
	latitude, hasLatitude := readDegrees(latitudeField, 90)
	longitude, hasLongitude := readDegrees(longitudeField, 180)
	if !hasLatitude || !hasLongitude {
		return orb.Point{}
	}
	point := plane.RoundDegrees(orb.Point{longitude, latitude})
	at := latitudeField.location
	if geofile.IsSwapped(point) {
		at.addError("%s has latitude and longitude swapped; write lat: %g, lng: %g", subject, longitude, latitude)
		return point
	}
	if area == nil {
		return point
	}
	switch distance := area.measureDistance(point); {
	case distance <= bufferMeters:
	case area.measureDistance(orb.Point{-longitude, latitude}) <= maxTypedDistanceMeters:
		at.addError("%s has a longitude without its minus sign; write lng: %g", subject, -longitude)
	case distance > maxTypedDistanceMeters:
		at.addError("%s is %.0f miles from the boundary; check its lat and lng, and boundaryFile", subject, distance/metersPerMile)
	default:
		at.addWarning("%s is %.1f miles from the boundary; check its lat and lng", subject, distance/metersPerMile)
	}
	return point
}

func readDegrees(f field, maxMagnitude float64) (float64, bool) {
	if !f.require() {
		return 0, false
	}
	// Word processors and web pages write U+2212 or an en dash for a minus sign.
	value, err := strconv.ParseFloat(strings.NewReplacer("−", "-", "–", "-", "°", "").Replace(f.text), 64)
	if err != nil || math.IsNaN(value) || math.Abs(value) > maxMagnitude {
		f.reject("is not in decimal degrees, as in lat: 40.0549, lng: -75.2181")
		return 0, false
	}
	return value, true
}
