package routing_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	twoWay       = [2]bool{true, true}
	forwardOnly  = [2]bool{true, false}
	backwardOnly = [2]bool{false, true}
	closed       = [2]bool{false, false}
)

func requireDirections(t *testing.T, expected [2]bool, tagLists ...string) {
	t.Helper()
	for _, tags := range tagLists {
		require.Equal(t, expected, getOpenDirections(t, tags), tags)
	}
}

func requireRouteWithNode(t *testing.T, expected string, tagLists ...string) {
	t.Helper()
	for _, tags := range tagLists {
		require.Equal(t, expected, traceRoute(t, drawShortcut("", tags), 'a', 'd'), tags)
	}
}

func TestTheMostSpecificAccessKeyTakesPrecedence(t *testing.T) {
	requireDirections(t, twoWay, "access=no, vehicle=yes", "vehicle=no, motor_vehicle=yes", "motor_vehicle=no, motorcar=yes")
	requireDirections(t, closed, "access=yes, vehicle=no", "vehicle=yes, motor_vehicle=no", "motor_vehicle=yes, motorcar=no")
}

func TestADirectionalAccessKeyOverridesItsPlainKey(t *testing.T) {
	requireDirections(t, forwardOnly, "motorcar:backward=no", "access=no, access:forward=yes")
	requireDirections(t, twoWay, "access:forward=no, motorcar=yes")
}

func TestClosedAccessValuesCloseARoad(t *testing.T) {
	requireDirections(t, closed, "access=no", "access=agricultural", "access=forestry", "access=emergency", "access=psv")
}

func TestConditionalAccessIsIgnored(t *testing.T) {
	requireDirections(t, twoWay, "access:conditional=no @ (Mo-Su)")
}

func TestARestrictedRoadIsNotAShortcut(t *testing.T) {
	requireDirections(t, closed, "access=private", "access=destination", "access=delivery", "access=customers",
		"hov=designated", "hov:lanes=designated|designated")
}

func TestARoadWithOneGeneralLaneIsNotHOVOnly(t *testing.T) {
	requireDirections(t, twoWay, "hov:lanes=designated|yes", "hov:lanes=designated|")
}

func TestARestrictedRoadReachesAnEndPointAtNoExtraTime(t *testing.T) {
	private, public := drawShortcut("access=private", ""), drawShortcut("", "")

	require.Equal(t, findRoute(t, public, 'a', 'x'), findRoute(t, private, 'a', 'x'))
	require.Equal(t, findRoute(t, public, 'x', 'd'), findRoute(t, private, 'x', 'd'))
}

func TestTracksAndPathsAreClosedUnlessAccessIsGranted(t *testing.T) {
	requireDirections(t, closed, "highway=track", "highway=path", "highway=footway", "highway=track, access=private")
	requireDirections(t, twoWay, "highway=track, access=yes", "highway=path, motor_vehicle=permissive")
}

func TestUnusableWaysAreExcluded(t *testing.T) {
	requireDirections(t, closed, "area=yes", "highway=steps, access=yes", "highway=construction, access=yes",
		"construction=yes", "highway=proposed, access=yes", "impassable=yes", "smoothness=impassable",
		"highway=service, service=emergency_access")
}

func TestMinorConstructionLeavesARoadOpen(t *testing.T) {
	requireDirections(t, twoWay, "construction=no", "construction=minor", "construction=widening")
}

func TestALimitBelowTheSizeOfACarClosesARoad(t *testing.T) {
	requireDirections(t, closed, "maxheight=1.9", `maxheight=6'6"`, "maxwidth=1.8 m", "maxwidth=6 ft",
		"maxlength=4.5", "maxweight=1.5", "maxweight=4000 lbs", "maxweight=1900 kg")
}

func TestALimitThatACarMeetsLeavesARoadOpen(t *testing.T) {
	requireDirections(t, twoWay, "maxheight=2", `maxheight=6'7"`, "maxheight=default", "maxheight=0", "maxwidth=1.9",
		"maxlength=16'", "maxweight=2", "maxweight=5000 lbs", "maxweight=3 st")
}

func TestOnewayValues(t *testing.T) {
	requireDirections(t, forwardOnly, "oneway=yes", "oneway=1", "oneway=true")
	requireDirections(t, backwardOnly, "oneway=-1")
}

func TestOnewayForACarModeTakesPrecedence(t *testing.T) {
	requireDirections(t, twoWay, "oneway=yes, oneway:motorcar=no", "oneway:bicycle=yes")
	requireDirections(t, backwardOnly, "oneway=yes, oneway:motor_vehicle=-1")
}

func TestMotorwaysAndRoundaboutsAreOnewayByDefault(t *testing.T) {
	requireDirections(t, forwardOnly, "highway=motorway", "junction=roundabout", "junction=circular")
	requireDirections(t, twoWay, "highway=motorway, oneway=no", "junction=roundabout, oneway=no", "highway=motorway_link")
}

func TestAReversibleRoadIsExcluded(t *testing.T) {
	requireDirections(t, closed, "oneway=reversible")
}

func TestAnAlternatingRoadIsTwoWay(t *testing.T) {
	requireDirections(t, twoWay, "oneway=alternating")
}

func TestPassableBarriers(t *testing.T) {
	requireRouteWithNode(t, viaShortcut, "barrier=gate", "barrier=lift_gate", "barrier=toll_booth", "barrier=cattle_grid",
		"barrier=border_control", "barrier=sally_port", "barrier=entrance", "barrier=arch", "barrier=no",
		"barrier=bollard, bollard=rising", "barrier=kerb, kerb=lowered", "barrier=kerb, kerb=flush",
		"barrier=kerb, highway=crossing", "barrier=height_restrictor", "barrier=height_restrictor, maxheight=2")
}

func TestOtherBarriersBlock(t *testing.T) {
	requireRouteWithNode(t, viaDetour, "barrier=bollard", "barrier=block", "barrier=kerb", "barrier=yes",
		"barrier=height_restrictor, maxheight=1.9")
}

func TestNodeAccessOverridesTheBarrierType(t *testing.T) {
	requireRouteWithNode(t, viaShortcut, "barrier=bollard, motorcar=yes", "barrier=gate, access=private")
	requireRouteWithNode(t, viaDetour, "barrier=gate, access=no", "motor_vehicle=no")
}

func TestARoadIsUsableUpToItsBarrier(t *testing.T) {
	m := drawnMap{
		Drawing: `a--1--x--b`,
		Ways:    ways{"axb": ""},
		Nodes:   nodes{'x': "barrier=block"},
	}

	require.Equal(t, "a1", traceRoute(t, m, 'a', '1'))
}

func TestAWayIsNotJoinedAcrossANodeOutsideTheExtract(t *testing.T) {
	m := drawShortcut("", "")
	m.Ways = ways{"abZcd": "", "befc": ""}

	require.Equal(t, viaDetour, traceRoute(t, m, 'a', 'd'))
}
