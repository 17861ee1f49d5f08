package routing_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"sassafras/internal/contract"
	"sassafras/internal/routing/routingtest"
)

type (
	drawnMap = routingtest.Map
	ways     = map[string]string
	nodes    = map[rune]string
)

func requestRoute(t *testing.T, m drawnMap, from, to rune) (contract.Route, error) {
	t.Helper()
	points := m.GetPoints()
	return m.LoadService(t).FindRoute(t.Context(), points[from], points[to])
}

func findRoute(t *testing.T, m drawnMap, from, to rune) contract.Route {
	t.Helper()
	route, err := requestRoute(t, m, from, to)
	require.NoError(t, err)
	return route
}

func decodeLine(t *testing.T, route contract.Route) orb.LineString {
	t.Helper()
	coordinates, _, err := polyline.DecodeCoords([]byte(route.Geometry))
	require.NoError(t, err)
	var line orb.LineString
	for _, coordinate := range coordinates {
		line = append(line, orb.Point{coordinate[1], coordinate[0]})
	}
	return line
}

// traceRoute returns the names of the drawn points that the route's line has as vertices, in order.
func traceRoute(t *testing.T, m drawnMap, from, to rune) string {
	t.Helper()
	return nameVertices(m, decodeLine(t, findRoute(t, m, from, to)))
}

func nameVertices(m drawnMap, line orb.LineString) string {
	const polylinePrecisionMeters = 1
	points := m.GetPoints()
	var names []rune
	for _, vertex := range line {
		for name, point := range points {
			if geo.Distance(vertex, point) < polylinePrecisionMeters && (names == nil || names[len(names)-1] != name) {
				names = append(names, name)
			}
		}
	}
	return string(names)
}

// The two routes across the map of drawShortcut.
const (
	viaShortcut = "abxcd"
	viaDetour   = "abefcd"
)

// drawShortcut returns a map whose shortcut bxc, at 10 km/h or more, is faster than its detour.
func drawShortcut(wayTags, nodeTags string) drawnMap {
	return drawnMap{
		Drawing: `
		a-bxc-d
		  | |
		  | |
		  | |
		  e-f`,
		Ways:  ways{"ab": "", "bxc": wayTags, "cd": "", "befc": ""},
		Nodes: nodes{'x': nodeTags},
	}
}

// getOpenDirections reports whether the shortcut is taken along its nodes, and against them.
func getOpenDirections(t *testing.T, wayTags string) [2]bool {
	t.Helper()
	m := drawShortcut(wayTags, "")
	return [2]bool{traceRoute(t, m, 'a', 'd') == viaShortcut, traceRoute(t, m, 'd', 'a') == "dcxba"}
}
