package carprofile

import (
	"strings"

	"github.com/paulmach/osm"
)

// The size of the car that routes are planned for.
const (
	vehicleHeightMeters    = 2.0
	vehicleWidthMeters     = 1.9
	vehicleLengthMeters    = 4.8
	vehicleWeightKilograms = 2000
)

type accessLevel int

const (
	accessClosed accessLevel = iota
	accessRestricted
	accessOpen
)

// accessKeys are in order of precedence.
var accessKeys = []string{"motorcar", "motor_vehicle", "vehicle", "access"}

func findAccess(tags osm.Tags, direction int) string {
	return findDirectional(tags, direction, accessKeys...)
}

func isClosedValue(access string) bool {
	return isOneOf(access, "no", "agricultural", "forestry", "emergency", "psv")
}

func evaluateAccess(tags osm.Tags, direction int) accessLevel {
	access := findAccess(tags, direction)
	_, isCarRoad := classSpeedsKph[tags.Find("highway")]
	switch {
	case isClosedValue(access):
		return accessClosed
	case isOneOf(access, "private", "destination", "delivery", "customers"):
		// On a track or path, these values do not say that a car can pass.
		if !isCarRoad {
			return accessClosed
		}
		return accessRestricted
	case access == "" && !isCarRoad && !isFerry(tags):
		return accessClosed
	case isHOVOnly(tags, direction):
		return accessRestricted
	}
	return accessOpen
}

func isHOVOnly(tags osm.Tags, direction int) bool {
	if tags.Find("hov") == "designated" {
		return true
	}
	for lane := range strings.SplitSeq(findDirectional(tags, direction, "hov:lanes"), "|") {
		if lane != "designated" {
			return false
		}
	}
	return true
}

func exceedsSizeLimit(tags osm.Tags, direction int) bool {
	isBelow := func(size float64, parse func(string) (float64, bool), keys ...string) bool {
		limit, isValid := parse(findDirectional(tags, direction, keys...))
		return isValid && limit < size
	}
	return isBelow(vehicleHeightMeters, parseMeters, "maxheight:physical", "maxheight") ||
		isBelow(vehicleWidthMeters, parseMeters, "maxwidth:physical", "maxwidth", "width", "est_width") ||
		isBelow(vehicleLengthMeters, parseMeters, "maxlength") ||
		isBelow(vehicleWeightKilograms, parseKilograms, "maxweight")
}
