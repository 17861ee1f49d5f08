package routing_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"
)

// listManeuvers returns "maneuver: text" for each step between departure and arrival.
func listManeuvers(t *testing.T, m drawnMap, from, to rune) []string {
	t.Helper()
	steps := findRoute(t, m, from, to).Steps
	var lines []string
	for _, step := range steps[1 : len(steps)-1] {
		lines = append(lines, string(step.Maneuver)+": "+step.Text)
	}
	return lines
}

func requireManeuvers(t *testing.T, m drawnMap, from, to rune, expected ...string) {
	t.Helper()
	require.Equal(t, expected, listManeuvers(t, m, from, to))
}

var mapWithCorner = drawnMap{
	Drawing: `
	a---b---c
	    |
	  1 d 2
	    e`,
	Ways: ways{"abc": "name=Main Street, ref=US 13;DE 1", "bde": "name=Oak Lane"},
}

func TestEachStepHasItsPositionAndTheDistanceToTheNext(t *testing.T) {
	route := findRoute(t, mapWithCorner, 'a', 'd')

	require.Len(t, route.Steps, 3)
	for index, expected := range []struct {
		node   rune
		meters float64
	}{{'a', 400}, {'b', 200}, {'d', 0}} {
		step := route.Steps[index]
		require.Less(t, geo.Distance(mapWithCorner.GetPoints()[expected.node], orb.Point{step.Lng, step.Lat}), 0.1)
		require.InDelta(t, expected.meters, step.DistanceMeters, 0.5)
	}
}

func TestDepartureNamesTheHeadingTheStreetAndItsRouteNumbers(t *testing.T) {
	require.Equal(t, "Head east on Main Street (US 13/DE 1)", findRoute(t, mapWithCorner, 'a', 'd').Steps[0].Text)
	require.Equal(t, "Head north on Oak Lane", findRoute(t, mapWithCorner, 'd', 'a').Steps[0].Text)
}

func TestArrivalNamesTheSideOfTheRoad(t *testing.T) {
	m := drawnMap{Drawing: "  1\na-4-b 3\n  2", Ways: ways{"ab": ""}}
	for destination, expected := range map[rune]string{
		'1': "Arrive at your destination, on the left",
		'2': "Arrive at your destination, on the right",
		'3': "Arrive at your destination, straight ahead",
		'4': "Arrive at your destination",
	} {
		require.Equal(t, expected, findRoute(t, m, 'a', destination).Steps[1].Text)
	}
}

func TestAFirstSegmentOfUpToOneMeterHasNoStep(t *testing.T) {
	m := drawnMap{Drawing: "a---1b\n     |\n     |\n     c", CellMeters: 0.9, Ways: ways{"ab": "name=Main Street", "bc": "name=Oak Lane"}}
	steps := findRoute(t, m, '1', 'c').Steps

	require.Len(t, steps, 2)
	require.Equal(t, "Head south on Oak Lane", steps[0].Text)
}

func TestTheAngleSelectsTheKindOfTurn(t *testing.T) {
	for _, testCase := range []struct{ drawing, expected string }{
		{"        d\n\n\na---b---c", "slight_left: Bear left onto Oak Lane"},
		{"    d\n\na---b---c", "left: Turn left onto Oak Lane"},
		{" d\n\na---b---c", "sharp_left: Make a sharp left onto Oak Lane"},
		{"a---b---c\n\n\n        d", "slight_right: Bear right onto Oak Lane"},
		{"a---b---c\n\n    d", "right: Turn right onto Oak Lane"},
		{"a---b---c\n\n d", "sharp_right: Make a sharp right onto Oak Lane"},
	} {
		m := drawnMap{Drawing: testCase.drawing, Ways: ways{"abc": "highway=primary, name=Main Street", "bd": "name=Oak Lane"}}

		requireManeuvers(t, m, 'a', 'd', testCase.expected)
	}
}

func TestPassingASideStreetIsNotAStep(t *testing.T) {
	requireManeuvers(t, mapWithCorner, 'a', 'c')
}

func TestABendInTheMainRoadIsNotAStep(t *testing.T) {
	m := drawnMap{
		Drawing: `
		        c

		a---b---d`,
		Ways: ways{"abc": "highway=primary, name=Main Street", "bd": "highway=service"},
	}

	requireManeuvers(t, m, 'a', 'c')
}

func TestANameChangeIsAStep(t *testing.T) {
	m := drawnMap{Drawing: "a-b-c", Ways: ways{"ab": "name=Main Street", "bc": "name=Oak Lane"}}

	requireManeuvers(t, m, 'a', 'c', "straight: Continue onto Oak Lane")
}

func TestANameChangeThatTellsNothingIsNotAStep(t *testing.T) {
	for _, tags := range []string{"name=South Main Street", "name=Main St", "name=Main Street Northwest", ""} {
		m := drawnMap{Drawing: "a-b-c-d", Ways: ways{"ab": "name=North Main Street", "bc": tags, "cd": "name=Main Street"}}

		require.Empty(t, listManeuvers(t, m, 'a', 'd'), tags)
	}
}

func TestANameThatLastsUnder105MetersIsNotAStep(t *testing.T) {
	m := drawnMap{Drawing: "a-bc-d", Ways: ways{"ab": "name=Main Street", "bc": "name=Mill Bridge", "cd": "name=Main Street"}}

	requireManeuvers(t, m, 'a', 'd')
}

func TestRouteNumbersReadAsTheyAreSigned(t *testing.T) {
	for tags, expected := range map[string]string{
		"highway=motorway, name=Memorial Highway, ref=I 95": "Head east on I-95",
		"ref=73":                   "Head east on Route 73",
		"name=Oak Lane, ref=(333)": "Head east on Oak Lane",
		"":                         "Head east",
	} {
		require.Equal(t, expected, findRoute(t, drawnMap{Drawing: "a-b", Ways: ways{"ab": tags}}, 'a', 'b').Steps[0].Text)
	}
}

func TestATurnThatKeepsTheNameSaysToStayOnTheRoad(t *testing.T) {
	m := mapWithCorner
	m.Ways = ways{"abde": "name=Main Street", "bc": "name=Oak Lane"}

	requireManeuvers(t, m, 'a', 'd', "right: Turn right to stay on Main Street")
}

func TestATJunctionIsTheEndOfTheRoad(t *testing.T) {
	requireManeuvers(t, mapWithCorner, 'd', 'a', "left: At the end of the road, turn left onto Main Street (US 13/DE 1)")
}

func TestATurnOntoAOnewayStreetIsAStepEvenWithoutAChoice(t *testing.T) {
	m := mapWithCorner
	m.Ways = ways{"abc": "name=Main Street, oneway=yes", "bde": "name=Oak Lane", "cea": "oneway=yes"}

	require.Equal(t, "right: At the end of the road, turn right onto Main Street", listManeuvers(t, m, 'd', 'c')[0])
}

func TestATurnOntoAParkingAisleNamesTheParkingLot(t *testing.T) {
	m := mapWithCorner
	m.Ways = ways{"abc": "name=Main Street", "bde": "highway=service, service=parking_aisle"}

	requireManeuvers(t, m, 'a', 'd', "right: Turn right into the parking lot")
}

func TestTwoLeftTurnsAcrossAMedianAreAUTurn(t *testing.T) {
	m := drawnMap{
		Drawing: `
		f-2---e-----------d
		|     |           |
		a-1---b-----------c`,
		CellMeters: 10,
		Ways:       ways{"abc": "name=Main Street, oneway=yes", "def": "name=Main Street, oneway=yes", "be": "", "cd": "", "fa": ""},
	}

	requireManeuvers(t, m, '1', '2', "u_turn: Make a U-turn to stay on Main Street")
}

func TestAnOffsetCrossingIsStraightOnlyUnderThreeMeters(t *testing.T) {
	m := drawnMap{
		Drawing: `
		    n
		    c---d
		a---b
		    s`,
		Ways: ways{"ab": "name=Oak Lane", "cd": "name=Oak Lane", "sbcn": "name=Main Street"},
	}

	m.CellMeters = 2.5
	requireManeuvers(t, m, 'a', 'd')
	m.CellMeters = 20
	requireManeuvers(t, m, 'a', 'd', "left: At the end of the road, turn left onto Main Street", "right: Turn right onto Oak Lane")
}

func TestComparableBranchesAreAFork(t *testing.T) {
	m := drawnMap{
		Drawing: `
		         l
		a---b
		         r`,
		Ways: ways{"ab": "name=Main Street", "bl": "name=Oak Lane", "br": "name=Elm Road"},
	}

	requireManeuvers(t, m, 'a', 'l', "fork_left: Keep left onto Oak Lane")
	requireManeuvers(t, m, 'a', 'r', "fork_right: Keep right onto Elm Road")
}

func TestAFerryHasAStepAtEachShore(t *testing.T) {
	m := drawnMap{Drawing: "a-b---c-d", Ways: ways{"ab": "", "bc": "route=ferry, name=Woodland Ferry", "cd": "name=Oak Lane"}}

	requireManeuvers(t, m, 'a', 'd', "ferry: Take the ferry: Woodland Ferry", "straight: Continue straight onto Oak Lane")
}
