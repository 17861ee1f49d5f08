// Package routingtest builds road graphs from hand-drawn maps, for tests.
package routingtest

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing"
)

const defaultCellMeters = 100

var northwestCorner = orb.Point{-75.5, 40}

// Map is a drawn road network. Tags are written "key=value, key=value".
type Map struct {
	// Drawing places nodes (letters) and other points (digits) on a square grid, with north up.
	// Other characters are only for the reader.
	Drawing string
	// CellMeters is the size of one character, 100 by default.
	CellMeters float64
	// Ways maps a way's nodes, such as "abc", to its tags. Without a highway or a route tag, the way
	// is residential. A letter that is not drawn is a node outside the extract.
	Ways map[string]string
	// Nodes maps a node to its tags.
	Nodes map[rune]string
	// Restrictions holds tags and members, such as "restriction=no_left_turn, from=ab, via=b, to=bc".
	Restrictions []string
}

// GetPoints returns the position of each letter and digit.
func (m Map) GetPoints() map[rune]orb.Point {
	cellMeters := cmp.Or(m.CellMeters, defaultCellMeters)
	lngPerCell := geo.PointAtBearingAndDistance(northwestCorner, 90, cellMeters).Lon() - northwestCorner.Lon()
	latPerCell := geo.PointAtBearingAndDistance(northwestCorner, 180, cellMeters).Lat() - northwestCorner.Lat()
	points := map[rune]orb.Point{}
	for row, line := range strings.Split(m.Drawing, "\n") {
		for column, name := range strings.TrimLeft(line, "\t") {
			if unicode.IsLetter(name) || unicode.IsDigit(name) {
				points[name] = orb.Point{
					northwestCorner.Lon() + float64(column)*lngPerCell,
					northwestCorner.Lat() + float64(row)*latPerCell,
				}
			}
		}
	}
	return points
}

// BuildExtract returns m as OpenStreetMap data.
func (m Map) BuildExtract() *osmdata.Extract {
	var builder osmdata.Builder
	for name, point := range m.GetPoints() {
		builder.Add(&osm.Node{ID: osm.NodeID(name), Lat: point.Lat(), Lon: point.Lon(), Tags: parseTags(m.Nodes[name])})
	}
	wayNames := slices.Sorted(maps.Keys(m.Ways))
	for index, wayName := range wayNames {
		way := &osm.Way{ID: osm.WayID(index), Tags: parseTags(m.Ways[wayName])}
		if !way.Tags.HasTag("highway") && !way.Tags.HasTag("route") {
			way.Tags = append(way.Tags, osm.Tag{Key: "highway", Value: "residential"})
		}
		for _, name := range wayName {
			way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(name)})
		}
		builder.Add(way)
	}
	for index, restriction := range m.Restrictions {
		builder.Add(parseRestriction(osm.RelationID(index), restriction, wayNames))
	}
	return builder.Build()
}

// ImportMap writes the road graph of m to a temporary map directory, and returns its path.
func (m Map) ImportMap(t testing.TB) string {
	t.Helper()
	mapPath := t.TempDir()
	_, err := routing.BuildGraph(t.Context(), m.BuildExtract(), datadir.RoadGraphPath(mapPath))
	require.NoError(t, err)
	return mapPath
}

// LoadService returns a service that routes on m, with no stored trees.
func (m Map) LoadService(t testing.TB) *routing.Service {
	t.Helper()
	service := routing.NewService()
	require.NoError(t, service.Load(t.Context(), m.ImportMap(t), nil))
	return service
}

func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.SplitSeq(text, ", ") {
		if key, value, isTag := strings.Cut(pair, "="); isTag {
			tags = append(tags, osm.Tag{Key: key, Value: value})
		}
	}
	return tags
}

func parseRestriction(id osm.RelationID, text string, wayNames []string) *osm.Relation {
	relation := &osm.Relation{ID: id, Tags: osm.Tags{{Key: "type", Value: "restriction"}}}
	for _, tag := range parseTags(text) {
		member := osm.Member{Type: osm.TypeWay, Ref: int64(slices.Index(wayNames, tag.Value)), Role: tag.Key}
		if len(tag.Value) == 1 {
			member.Type, member.Ref = osm.TypeNode, int64(tag.Value[0])
		}
		if slices.Contains([]string{"from", "via", "to"}, tag.Key) {
			relation.Members = append(relation.Members, member)
		} else {
			relation.Tags = append(relation.Tags, tag)
		}
	}
	return relation
}
