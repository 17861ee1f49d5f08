package routing_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

// measureKph returns the speed on a way of 1 km, along its nodes or against them.
func measureKph(t *testing.T, tags string, from, to rune) float64 {
	t.Helper()
	m := drawnMap{
		Drawing: `
		a-b---------c-d
		f-------------e`,
		// The slow way back keeps the network connected when bc is one-way.
		Ways: ways{"ab": "", "bc": tags, "cd": "", "defa": "maxspeed=0.1"},
	}
	route := findRoute(t, m, from, to)
	const residentialSeconds = 400 / (25 / 3.6)
	return 1000 / (route.Seconds - residentialSeconds) * 3.6
}

func requireSpeeds(t *testing.T, expectedKphByTags map[string]float64) {
	t.Helper()
	for tags, expected := range expectedKphByTags {
		require.InEpsilon(t, expected, measureKph(t, tags, 'a', 'd'), 0.005, tags)
	}
}

func TestEachClassHasItsSpeed(t *testing.T) {
	requireSpeeds(t, map[string]float64{
		"highway=motorway": 90, "highway=motorway_link": 45, "highway=trunk": 85, "highway=trunk_link": 40,
		"highway=primary": 65, "highway=primary_link": 30, "highway=secondary": 55, "highway=secondary_link": 25,
		"highway=tertiary": 40, "highway=tertiary_link": 20, "highway=unclassified": 25, "highway=residential": 25,
		"highway=service": 15, "highway=living_street": 10, "highway=track, access=yes": 10,
		"route=ferry": 5, "bridge=movable": 5,
	})
}

func TestADurationSetsTheSpeedOfAFerryOrMovableBridge(t *testing.T) {
	requireSpeeds(t, map[string]float64{
		"route=ferry, duration=6": 10, "route=ferry, duration=01:00": 1, "route=ferry, duration=00:01:30": 40,
		"route=ferry, duration=PT3M": 20, "route=ferry, duration=soon": 5, "bridge=movable, duration=2": 30,
	})
}

func TestEightyPercentOfAPostedLimitReplacesTheClassSpeed(t *testing.T) {
	requireSpeeds(t, map[string]float64{"maxspeed=100": 80, "highway=motorway, maxspeed=50": 40})
}

func TestALimitInMphIsConverted(t *testing.T) {
	requireSpeeds(t, map[string]float64{"maxspeed=55 mph": 55 * 1.609 * 0.8, "maxspeed=25mph": 25 * 1.609 * 0.8})
}

func TestAnUnreadableLimitLeavesTheClassSpeed(t *testing.T) {
	requireSpeeds(t, map[string]float64{"maxspeed=signals": 25, "maxspeed=0": 25, "maxspeed=-5": 25})
}

func TestSpeedKeysHaveAPrecedence(t *testing.T) {
	requireSpeeds(t, map[string]float64{
		"maxspeed:advisory=50, maxspeed=100":               40,
		"maxspeed=100, source:maxspeed=US:urban":           80,
		"source:maxspeed=US:urban, maxspeed:type=US:rural": 40,
		"maxspeed:type=US:rural":                           72,
	})
}

func TestASpeedLimitCanBeDirectional(t *testing.T) {
	const tags = "maxspeed=50, maxspeed:backward=100"

	require.InEpsilon(t, 40, measureKph(t, tags, 'a', 'd'), 0.005)
	require.InEpsilon(t, 80, measureKph(t, tags, 'd', 'a'), 0.005)
}

func TestSurfaceTracktypeAndSmoothnessCapTheSpeed(t *testing.T) {
	for tag, expected := range map[string]float64{
		"surface=asphalt": 90, "surface=compacted": 80, "surface=bricks": 60, "surface=gravel": 40,
		"surface=cobblestone": 30, "surface=sand": 20, "surface=mud": 10,
		"tracktype=grade1": 60, "tracktype=grade2": 40, "tracktype=grade3": 30, "tracktype=grade4": 25, "tracktype=grade5": 20,
		"smoothness=intermediate": 80, "smoothness=bad": 40, "smoothness=very_bad": 20, "smoothness=horrible": 10,
		"smoothness=very_horrible": 5, "surface=gravel, maxspeed=100": 40,
	} {
		requireSpeeds(t, map[string]float64{"highway=motorway, " + tag: expected})
	}
}

func TestACapDoesNotRaiseTheSpeed(t *testing.T) {
	requireSpeeds(t, map[string]float64{"highway=service, surface=compacted": 15})
}

// measurePenaltySeconds returns the time that a route on residential roads takes beyond driving.
func measurePenaltySeconds(t *testing.T, m drawnMap, from, to rune) float64 {
	t.Helper()
	route := findRoute(t, m, from, to)
	return route.Seconds - route.DistanceMeters/(25/3.6)
}

func TestALeftTurnCostsMoreThanARightTurn(t *testing.T) {
	m := drawnMap{
		Drawing: `
		  l
		a-b-c
		  r`,
		Ways: ways{"abc": "", "lbr": ""},
	}

	require.InDelta(t, 0, measurePenaltySeconds(t, m, 'a', 'c'), 0.1)
	require.InDelta(t, 2.1, measurePenaltySeconds(t, m, 'a', 'r'), 0.1)
	require.InDelta(t, 5.4, measurePenaltySeconds(t, m, 'a', 'l'), 0.1)
}

func TestABendWithoutAJunctionCostsNothing(t *testing.T) {
	m := drawnMap{Drawing: "a-b\n  c", Ways: ways{"ab": "", "bc": ""}}

	require.InDelta(t, 0, measurePenaltySeconds(t, m, 'a', 'c'), 0.1)
}

func TestAUTurnCostsTwentySecondsMoreThanTheSharpestTurn(t *testing.T) {
	m := drawnMap{
		Drawing: `
		  l
		a-b-c`,
		Ways:         ways{"ab": "", "bc": "", "bl": ""},
		Restrictions: []string{"restriction=no_left_turn, from=ab, via=b, to=bl"},
	}
	const rightTurnSeconds = 2.1

	require.Equal(t, "abcbl", traceRoute(t, m, 'a', 'l'))
	require.InDelta(t, 20+7.5+rightTurnSeconds, measurePenaltySeconds(t, m, 'a', 'l'), 0.1)
}

func TestNodePenalties(t *testing.T) {
	for tags, expected := range map[string][2]float64{
		"highway=traffic_signals":                                     {2, 2},
		"highway=traffic_signals, traffic_signals:direction=forward":  {2, 0},
		"highway=traffic_signals, traffic_signals:direction=backward": {0, 2},
		"highway=stop":       {0, 0},
		"barrier=toll_booth": {0, 0},
	} {
		m := drawnMap{Drawing: "a-x-b", Ways: ways{"axb": ""}, Nodes: nodes{'x': tags}}

		require.InDelta(t, expected[0], measurePenaltySeconds(t, m, 'a', 'b'), 0.1, tags)
		require.InDelta(t, expected[1], measurePenaltySeconds(t, m, 'b', 'a'), 0.1, tags)
	}
}

func TestAWeightFactorAffectsTheChoiceOfRoadButNotTheTime(t *testing.T) {
	for tags, factor := range map[string]float64{
		"service=alley": 2, "service=driveway": 2, "service=parking_aisle": 2, "service=drive-through": 2,
		"width=3": 2, "lanes=1": 2, "lanes=1, oneway=yes": 1, "oneway=alternating": 2.5, "side_road=yes": 1.25,
		"service=alley, width=3, side_road=yes": 2,
	} {
		require.InEpsilon(t, 25, measureKph(t, tags, 'a', 'd'), 0.005, tags)
		require.Equal(t, viaShortcut, traceRoute(t, drawRace(tags, factor*1.1), 'a', 'd'), tags)
		require.Equal(t, viaDetour, traceRoute(t, drawRace(tags, factor*0.9), 'a', 'd'), tags)
	}
}

// drawRace returns a map whose detour takes timeRatio times as long as a residential shortcut.
func drawRace(shortcutTags string, timeRatio float64) drawnMap {
	const lengthRatio, residentialKph, postedShare = 5, 25, 0.8
	m := drawShortcut(shortcutTags, "")
	// Large cells make the turn penalties negligible.
	m.CellMeters = 2000
	m.Ways["befc"] = "maxspeed=" + strconv.FormatFloat(residentialKph*lengthRatio/timeRatio/postedShare, 'f', 1, 64)
	return m
}
