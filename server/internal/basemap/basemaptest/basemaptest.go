// Package basemaptest imports a small map for the tests of packages that use one.
package basemaptest

import (
	"encoding/binary"
	"fmt"
	"math"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"sassafras/internal/basemap"
	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
)

// ImportMap imports the map of NewExtract and WriteElevation into directory.
func ImportMap(t testing.TB, directory datadir.Directory, center orb.Point) {
	t.Helper()
	options := basemap.ImportOptions{ElevationDirectory: WriteElevation(t, center)}
	_, err := basemap.ImportExtract(t.Context(), directory, NewExtract(center), options)
	require.NoError(t, err)
}

// NewExtract returns an extract 0.04 degrees across: a wood around center, a creek through it from
// north to south, and a road from west to east along its southern edge.
func NewExtract(center orb.Point) *osmdata.Extract {
	var builder osmdata.Builder
	var lastNodeID osm.NodeID
	newWay := func(id osm.WayID, tags osm.Tags, offsets ...orb.Point) *osm.Way {
		way := &osm.Way{ID: id, Tags: tags}
		for _, offset := range offsets {
			lastNodeID++
			builder.Add(&osm.Node{ID: lastNodeID, Lon: center.Lon() + offset.X(), Lat: center.Lat() + offset.Y()})
			way.Nodes = append(way.Nodes, osm.WayNode{ID: lastNodeID})
		}
		return way
	}

	wood := newWay(1, osm.Tags{{Key: "natural", Value: "wood"}},
		orb.Point{-0.01, -0.005}, orb.Point{0.01, -0.005}, orb.Point{0.01, 0.01}, orb.Point{-0.01, 0.01})
	wood.Nodes = append(wood.Nodes, wood.Nodes[0])
	builder.Add(wood)
	builder.Add(newWay(2, osm.Tags{{Key: "waterway", Value: "stream"}, {Key: "name", Value: "Mill Creek"}},
		orb.Point{0.002, 0.02}, orb.Point{0.001, 0}, orb.Point{0.003, -0.02}))
	builder.Add(newWay(3, osm.Tags{{Key: "highway", Value: "secondary"}, {Key: "name", Value: "Mill Road"}},
		orb.Point{-0.02, -0.005}, orb.Point{0, -0.005}, orb.Point{0.02, -0.005}))
	return builder.Build()
}

// WriteElevation returns a new directory with the 3 arc-second file that contains center, in the
// northern and western hemispheres. The ground rises 1200 m from its western to its eastern edge.
func WriteElevation(t testing.TB, center orb.Point) string {
	t.Helper()
	const size = 1201
	content := make([]byte, 0, 2*size*size)
	for index := range size * size {
		content = binary.BigEndian.AppendUint16(content, uint16(index%size))
	}
	directory := t.TempDir()
	name := fmt.Sprintf("N%02.0fW%03.0f.hgt", math.Floor(center.Lat()), -math.Floor(center.Lon()))
	require.NoError(t, os.WriteFile(filepath.Join(directory, name), content, 0o644))
	return directory
}
