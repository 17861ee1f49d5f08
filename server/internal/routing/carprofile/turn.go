package carprofile

import (
	"math"
	"strings"

	"github.com/paulmach/osm"
)

// Fixed penalties, in seconds.
const (
	UTurnSeconds  = 20
	SignalSeconds = 2
)

const (
	maxTurnSeconds = 7.5
	// rightTurnBias makes right turns cheaper than left turns, which cross oncoming traffic.
	rightTurnBias = 1.075
)

// GetTurnSeconds returns the penalty for a turn at a junction. Positive degrees turn right.
func GetTurnSeconds(degrees float64) float64 {
	bias := rightTurnBias
	if degrees < 0 {
		bias = 1 / rightTurnBias
	}
	return maxTurnSeconds / (1 + math.Exp(6.5*bias-13/bias*math.Abs(degrees)/180))
}

// RestrictionKind is the effect of a turn restriction relation on a car.
type RestrictionKind int

// The effects that a restriction can have.
const (
	RestrictionIgnored RestrictionKind = iota
	// RestrictionNo forbids the relation's sequence of members.
	RestrictionNo
	// RestrictionOnly forbids every alternative to the relation's "to" member.
	RestrictionOnly
)

// EvaluateRestriction applies the profile to a relation. Conditional restrictions are ignored.
func EvaluateRestriction(tags osm.Tags) RestrictionKind {
	if !isOneOf(tags.Find("type"), "restriction", "restriction:motorcar", "restriction:motor_vehicle", "restriction:vehicle") {
		return RestrictionIgnored
	}
	for mode := range strings.SplitSeq(tags.Find("except"), ";") {
		if isOneOf(strings.TrimSpace(mode), "motorcar", "motor_vehicle", "vehicle") {
			return RestrictionIgnored
		}
	}
	value := findFirst(tags, "restriction:motorcar", "restriction:motor_vehicle", "restriction:vehicle", "restriction")
	switch {
	case strings.HasSuffix(value, "_on_red"):
		return RestrictionIgnored
	case strings.HasPrefix(value, "no_"):
		return RestrictionNo
	case strings.HasPrefix(value, "only_"):
		return RestrictionOnly
	}
	return RestrictionIgnored
}
