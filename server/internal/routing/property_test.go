package routing_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"

	"sassafras/internal/routing"
)

const (
	gridSize    = 5
	gridDrawing = "a b c d e\n\nf g h i j\n\nk l m n o\n\np q r s t\n\nu v w x y"
	seedCount   = 60
)

func pickOne[Value any](random *rand.Rand, values ...Value) Value {
	return values[random.IntN(len(values))]
}

// generateGrid returns a street grid with random tags and no_* restrictions, and the node sequence
// that each restriction forbids.
func generateGrid(random *rand.Rand) (drawnMap, []string) {
	m := drawnMap{Drawing: gridDrawing, Ways: ways{}, Nodes: nodes{}}
	neighbors := map[rune][]rune{}
	for node := 'a'; node < 'a'+gridSize*gridSize; node++ {
		m.Nodes[node] = pickOne(random, "", "", "", "", "", "", "", "highway=traffic_signals", "highway=traffic_signals", "barrier=block")
		for _, other := range []rune{node + 1, node + gridSize} {
			if other < 'a'+gridSize*gridSize && (other != node+1 || (other-'a')%gridSize != 0) {
				m.Ways[string(node)+string(other)] = pickOne(random, "", "", "highway=primary", "highway=service", "oneway=yes", "oneway=-1", "access=private")
				neighbors[node], neighbors[other] = append(neighbors[node], other), append(neighbors[other], node)
			}
		}
	}
	var forbidden []string
	for range 30 {
		walk := []rune{'a' + random.Int32N(gridSize*gridSize)}
		for length := 3 + random.IntN(3); len(walk) < length; {
			if next := pickOne(random, neighbors[walk[len(walk)-1]]...); len(walk) < 2 || next != walk[len(walk)-2] {
				walk = append(walk, next)
			}
		}
		m.Restrictions = append(m.Restrictions, formatRestriction(walk))
		forbidden = append(forbidden, string(walk))
	}
	return m, forbidden
}

func formatRestriction(walk []rune) string {
	getWay := func(index int) string {
		return string(min(walk[index], walk[index+1])) + string(max(walk[index], walk[index+1]))
	}
	text := fmt.Sprintf("restriction=no_straight_on, from=%s, to=%s", getWay(0), getWay(len(walk)-2))
	if len(walk) == 3 {
		return text + ", via=" + string(walk[1])
	}
	for index := 1; index < len(walk)-2; index++ {
		text += ", via=" + getWay(index)
	}
	return text
}

func generatePoints(random *rand.Rand, m drawnMap, count int) []orb.Point {
	corner := m.GetPoints()['a']
	points := make([]orb.Point, count)
	for index := range points {
		points[index] = geo.PointAtBearingAndDistance(geo.PointAtBearingAndDistance(corner, 90, 800*random.Float64()), 180, 800*random.Float64())
	}
	return points
}

func TestStoredTreesAndDirectSearchesAgree(t *testing.T) {
	routeCount := 0
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		m, _ := generateGrid(random)
		parkingPoints := generatePoints(random, m, 4)
		direct, stored := m.LoadService(t), routing.NewService()
		require.NoError(t, stored.Load(t.Context(), m.ImportMap(t), parkingPoints))

		for _, to := range parkingPoints {
			for _, from := range generatePoints(random, m, 20) {
				expected, expectedErr := direct.FindRoute(t.Context(), from, to)
				actual, actualErr := stored.FindRoute(t.Context(), from, to)

				require.Equal(t, expectedErr, actualErr, "seed %d", seed)
				require.Equal(t, expected, actual, "seed %d", seed)
				if actualErr == nil {
					routeCount++
				}
			}
		}
	}
	require.Greater(t, routeCount, seedCount*70, "most random pairs must have a route")
}

func TestNoRouteContainsAForbiddenSequence(t *testing.T) {
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		m, forbidden := generateGrid(random)
		service, points := m.LoadService(t), generatePoints(random, m, 30)

		for index := range points[1:] {
			route, err := service.FindRoute(t.Context(), points[index], points[index+1])
			if err != nil {
				require.ErrorIs(t, err, routing.ErrNoRoute)
				continue
			}
			// An end point may lie on a node whose edge the route does not use.
			line := decodeLine(t, route)
			junctions := nameVertices(m, line[1:len(line)-1])
			for _, sequence := range forbidden {
				require.NotContains(t, junctions, sequence, "seed %d", seed)
			}
		}
	}
}
