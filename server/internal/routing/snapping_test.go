package routing_test

import (
	"testing"

	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"sassafras/internal/routing"
)

func TestAPointSnapsToTheNearestPointAlongASegment(t *testing.T) {
	m := drawnMap{
		Drawing: `
		  1    2
		a-3----4--b`,
		Ways: ways{"ab": ""},
	}

	require.Equal(t, "34", traceRoute(t, m, '1', '2'))
	require.Equal(t, "43", traceRoute(t, m, '2', '1'))
	require.InDelta(t, 500, findRoute(t, m, '1', '2').DistanceMeters, 1)
}

func TestAPointSnapsToALongDiagonalBetweenItsNodes(t *testing.T) {
	m := drawnMap{Drawing: "a\n \\\n  1\n   \\\n    b", CellMeters: 6000, Ways: ways{"ab": ""}}

	require.Equal(t, "1b", traceRoute(t, m, '1', 'b'))
}

func TestTheLineFollowsTheShapeOfPartlyDrivenSegments(t *testing.T) {
	m := drawnMap{
		Drawing: `
		a-b   e-2-f
		  1   |
		  c-x-d`,
		Ways: ways{"abcx": "", "fedx": ""},
	}
	route := findRoute(t, m, '1', '2')

	require.Equal(t, "1cxde2", traceRoute(t, m, '1', '2'))
	require.Equal(t, "2edxc1", traceRoute(t, m, '2', '1'))
	require.InDelta(t, geo.Length(decodeLine(t, route)), route.DistanceMeters, 3)
}

func TestADestinationBehindTheOriginOnAOnewayRoadIsReachedAroundTheBlock(t *testing.T) {
	m := drawnMap{
		Drawing: `
		a-2-1-b
		d-----c`,
		Ways: ways{"abcda": "oneway=yes"},
	}

	require.Equal(t, "1bcda2", traceRoute(t, m, '1', '2'))
}

func TestARouteToItsOwnOriginIsEmpty(t *testing.T) {
	route := findRoute(t, drawnMap{Drawing: "a-1-b", Ways: ways{"ab": "oneway=-1"}}, '1', '1')

	require.Zero(t, route.DistanceMeters)
	require.Len(t, route.Steps, 2)
}

func TestAPointNeverSnapsToAFerryOrAPrivateServiceRoad(t *testing.T) {
	for _, tags := range []string{"route=ferry", "route=shuttle_train", "highway=service, access=private"} {
		m := drawnMap{Drawing: "a-b-1-c", Ways: ways{"ab": "", "bc": tags}}

		require.Equal(t, "ab", traceRoute(t, m, 'a', '1'), tags)
	}
}

var mapWithIsland = drawnMap{
	Drawing: `
	  x-y

	a-1-b-c-d`,
	Ways: ways{"ab": "", "bc": "", "cd": "", "xy": ""},
}

func TestAPointBesideASmallComponentSnapsToTheNetwork(t *testing.T) {
	require.Equal(t, "1bcd", traceRoute(t, mapWithIsland, 'x', 'd'))
	require.Equal(t, "dcb1", traceRoute(t, mapWithIsland, 'd', 'x'))
}

func TestASmallComponentIsUsedWhenBothPointsShareIt(t *testing.T) {
	require.Equal(t, "xy", traceRoute(t, mapWithIsland, 'x', 'y'))
}

func TestAnOriginDoesNotSnapToAOnewayRoadWithNoWayOut(t *testing.T) {
	m := drawnMap{Drawing: "a-b-c\n  1\n  d", Ways: ways{"abc": "", "bd": "oneway=yes"}}

	require.Equal(t, "ba", traceRoute(t, m, '1', 'a'))
}

func TestAPointFarFromEveryRoadIsOutsideTheRegion(t *testing.T) {
	m := drawnMap{Drawing: "a-b    1 2", CellMeters: 900, Ways: ways{"ab": ""}}

	_, err := requestRoute(t, m, '1', 'a')
	require.NoError(t, err)
	_, err = requestRoute(t, m, '2', 'a')
	require.ErrorIs(t, err, routing.ErrOriginOutsideRegion)
	_, err = requestRoute(t, m, 'a', '2')
	require.ErrorIs(t, err, routing.ErrDestinationOutsideRegion)
}

func TestSeparateNetworksHaveNoRoute(t *testing.T) {
	_, err := requestRoute(t, drawnMap{Drawing: "a-b  c-d", Ways: ways{"ab": "", "cd": ""}}, 'a', 'd')

	require.ErrorIs(t, err, routing.ErrNoRoute)
}

func TestAMapWithoutRoadsHasNoRegion(t *testing.T) {
	_, err := requestRoute(t, drawnMap{Drawing: "a-b", Ways: ways{"ab": "highway=footway"}}, 'a', 'b')

	require.ErrorIs(t, err, routing.ErrOriginOutsideRegion)
}
