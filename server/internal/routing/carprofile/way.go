// Package carprofile interprets OpenStreetMap tags for a passenger car. Its rules follow the car
// profile of OSRM 5.27.
package carprofile

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

// Directions of travel, relative to the order of a way's nodes.
const (
	Forward  = 0
	Backward = 1
)

var directionSuffixes = [2]string{":forward", ":backward"}

// Travel describes driving along a way in one direction. Its zero value is a closed direction.
type Travel struct {
	SpeedKph float64
	// WeightFactor multiplies the duration to give the weight that a route minimizes.
	WeightFactor float64
	// IsRestricted marks a road that is only for reaching a point on it, such as a private road.
	IsRestricted bool
}

// IsOpen reports whether a car may travel in this direction.
func (t Travel) IsOpen() bool {
	return t.SpeedKph > 0
}

// Way describes driving along a way.
type Way struct {
	// Travel is indexed by Forward and Backward.
	Travel       [2]Travel
	IsFerry      bool
	IsRoundabout bool
	// IsSnappable reports whether a route may start or end on the way.
	IsSnappable bool
}

// IsRoad is a quick test that rejects most ways for which EvaluateWay would report false.
func IsRoad(tags osm.Tags) bool {
	return tags.Find("highway") != "" || isFerry(tags)
}

// EvaluateWay applies the profile to a way, and reports whether either direction is open.
func EvaluateWay(tags osm.Tags, lengthMeters float64) (Way, bool) {
	if !IsRoad(tags) || isExcluded(tags) {
		return Way{}, false
	}
	isPrivateService := tags.Find("highway") == "service" && findAccess(tags, Forward) == "private"
	way := Way{
		IsFerry:      isFerry(tags),
		IsRoundabout: isRoundabout(tags),
		IsSnappable:  !isFerry(tags) && !isPrivateService,
	}
	isPermitted := getOnewayDirections(tags)
	for direction := range way.Travel {
		access := evaluateAccess(tags, direction)
		if !isPermitted[direction] || access == accessClosed || exceedsSizeLimit(tags, direction) {
			continue
		}
		way.Travel[direction] = Travel{
			SpeedKph:     getSpeedKph(tags, direction, lengthMeters),
			WeightFactor: getWeightFactor(tags, isPermitted[Forward] && isPermitted[Backward]),
			IsRestricted: access == accessRestricted,
		}
	}
	return way, way.Travel[Forward].IsOpen() || way.Travel[Backward].IsOpen()
}

func isFerry(tags osm.Tags) bool {
	return isOneOf(tags.Find("route"), "ferry", "shuttle_train")
}

func isRoundabout(tags osm.Tags) bool {
	return isOneOf(tags.Find("junction"), "roundabout", "circular")
}

func isExcluded(tags osm.Tags) bool {
	return tags.Find("area") == "yes" ||
		isOneOf(tags.Find("highway"), "steps", "construction", "proposed") ||
		!isOneOf(tags.Find("construction"), "", "no", "minor", "widening") ||
		tags.Find("impassable") == "yes" ||
		tags.Find("status") == "impassable" ||
		tags.Find("smoothness") == "impassable" ||
		tags.Find("service") == "emergency_access" ||
		findOneway(tags) == "reversible"
}

func findOneway(tags osm.Tags) string {
	return findFirst(tags, "oneway:motorcar", "oneway:motor_vehicle", "oneway:vehicle", "oneway")
}

func getOnewayDirections(tags osm.Tags) [2]bool {
	switch findOneway(tags) {
	case "yes", "1", "true":
		return [2]bool{Forward: true}
	case "-1":
		return [2]bool{Backward: true}
	case "no", "0", "false", "alternating":
		return [2]bool{Forward: true, Backward: true}
	}
	isImpliedOneway := tags.Find("highway") == "motorway" || isRoundabout(tags)
	return [2]bool{Forward: true, Backward: !isImpliedOneway}
}

// findFirst returns the value of the first of keys that tags has.
func findFirst(tags osm.Tags, keys ...string) string {
	for _, key := range keys {
		if value := tags.Find(key); value != "" {
			return value
		}
	}
	return ""
}

// findDirectional is findFirst, with key:forward or key:backward overriding each key.
func findDirectional(tags osm.Tags, direction int, keys ...string) string {
	for _, key := range keys {
		for _, tag := range tags {
			if suffix, hasKey := strings.CutPrefix(tag.Key, key); hasKey && suffix == directionSuffixes[direction] {
				return tag.Value
			}
		}
		if value := tags.Find(key); value != "" {
			return value
		}
	}
	return ""
}

func isOneOf(value string, candidates ...string) bool {
	return slices.Contains(candidates, value)
}
