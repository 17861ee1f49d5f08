package carprofile

import "github.com/paulmach/osm"

const (
	// postedSpeedShare is the part of a speed limit that traffic averages.
	postedSpeedShare  = 0.8
	otherWaySpeedKph  = 10
	ferrySpeedKph     = 5
	narrowWidthMeters = 3
)

// KphPerMeterPerSecond converts a speed in m/s to km/h.
const KphPerMeterPerSecond = 3.6

var classSpeedsKph = map[string]float64{
	"motorway": 90, "motorway_link": 45,
	"trunk": 85, "trunk_link": 40,
	"primary": 65, "primary_link": 30,
	"secondary": 55, "secondary_link": 25,
	"tertiary": 40, "tertiary_link": 20,
	"unclassified": 25, "residential": 25,
	"service": 15, "living_street": 10,
}

// speedCapsKph is indexed by tag key, then by tag value.
var speedCapsKph = map[string]map[string]float64{
	"surface": {
		"cement": 80, "compacted": 80, "fine_gravel": 80,
		"paving_stones": 60, "metal": 60, "bricks": 60,
		"gravel": 40, "unpaved": 40, "dirt": 40, "ground": 40, "grass": 40, "wood": 40, "sett": 40,
		"grass_paver": 40, "pebblestone": 40,
		"cobblestone": 30, "clay": 30,
		"earth": 20, "sand": 20, "stone": 20, "rocky": 20,
		"mud": 10,
	},
	"tracktype":  {"grade1": 60, "grade2": 40, "grade3": 30, "grade4": 25, "grade5": 20},
	"smoothness": {"intermediate": 80, "bad": 40, "very_bad": 20, "horrible": 10, "very_horrible": 5},
}

func getSpeedKph(tags osm.Tags, direction int, lengthMeters float64) float64 {
	speed, hasClassSpeed := classSpeedsKph[tags.Find("highway")]
	if !hasClassSpeed {
		speed = otherWaySpeedKph
	}
	if isFerry(tags) || tags.Find("bridge") == "movable" {
		if seconds, isValid := parseDurationSeconds(tags.Find("duration")); isValid && lengthMeters > 0 {
			return lengthMeters / seconds * KphPerMeterPerSecond
		}
		speed = ferrySpeedKph
	}
	posted := findDirectional(tags, direction, "maxspeed:advisory", "maxspeed", "source:maxspeed", "maxspeed:type")
	if limit, isValid := parseSpeedKph(posted); isValid {
		speed = limit * postedSpeedShare
	}
	for _, tag := range tags {
		if speedCap, isCapped := speedCapsKph[tag.Key][tag.Value]; isCapped {
			speed = min(speed, speedCap)
		}
	}
	return speed
}

// getWeightFactor returns the largest factor that applies to the way.
func getWeightFactor(tags osm.Tags, isTwoWay bool) float64 {
	width, hasWidth := parseMeters(tags.Find("width"))
	switch {
	case findOneway(tags) == "alternating":
		return 2.5
	case isOneOf(tags.Find("service"), "alley", "driveway", "parking", "parking_aisle", "drive-through", "drive-thru"),
		hasWidth && width <= narrowWidthMeters,
		isTwoWay && tags.Find("lanes") == "1":
		return 2
	case isOneOf(tags.Find("side_road"), "yes", "rotary"):
		return 1.25
	}
	return 1
}
