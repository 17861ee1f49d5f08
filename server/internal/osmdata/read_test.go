package osmdata_test

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"sassafras/internal/osmdata"
	"sassafras/internal/osmdata/osmdatatest"
)

var (
	headerBlock = osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeFeature("DenseNodes"))
	nodeBlock   = osmdatatest.EncodeNodeBlock(1, 2, 3)
	wayBlock    = osmdatatest.EncodeWayBlock(7, 1, 2, 3)
)

func writeFile(t *testing.T, blocks ...[]byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "region.osm.pbf")
	require.NoError(t, os.WriteFile(path, slices.Concat(blocks...), 0o600))
	return path
}

func readExtract(t *testing.T, blocks ...[]byte) *osmdata.Extract {
	t.Helper()
	extract, err := osmdata.Read(t.Context(), writeFile(t, blocks...))
	require.NoError(t, err)
	return extract
}

func requireRefusal(t *testing.T, expected error, blocks ...[]byte) {
	t.Helper()
	path := writeFile(t, blocks...)
	_, err := osmdata.Read(t.Context(), path)
	require.ErrorIs(t, err, expected)
	require.ErrorContains(t, err, path)
}

func TestAWayHasItsTagsAndCoordinates(t *testing.T) {
	extract := readExtract(t, headerBlock, nodeBlock, wayBlock)

	way := extract.FindWay(7)
	require.Equal(t, "primary", way.Tags.Find("highway"))
	require.Equal(t, orb.LineString{{-1, 1}, {-2, 2}, {-3, 3}}, extract.GetLineString(way))
}

func TestTheOrderOfAFileAndItsRepeatsDoNotMatter(t *testing.T) {
	otherWayBlock := osmdatatest.EncodeWayBlock(9, 3, 1)

	require.Equal(t,
		readExtract(t, headerBlock, nodeBlock, wayBlock, otherWayBlock),
		readExtract(t, headerBlock, otherWayBlock, osmdatatest.EncodeNodeBlock(3, 1), wayBlock, osmdatatest.EncodeNodeBlock(2, 3), wayBlock))
}

func TestANodeOutsideTheExtractIsMarkedMissing(t *testing.T) {
	extract := readExtract(t, headerBlock, nodeBlock, osmdatatest.EncodeWayBlock(7, 1, 50, 3))

	require.Equal(t, []osmdata.NodeIndex{0, osmdata.MissingNode, 2}, extract.FindWay(7).Nodes)
	require.Len(t, extract.GetLineString(extract.FindWay(7)), 2)
}

func TestTheBoundComesFromTheHeader(t *testing.T) {
	header := osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeBoundingBox(-4, 0, 4, 0), osmdatatest.EncodeFeature("DenseNodes"))

	require.Equal(t, orb.Bound{Min: orb.Point{-4, 0}, Max: orb.Point{0, 4}}, readExtract(t, header, nodeBlock, wayBlock).Bound)
}

func TestTheBoundComesFromTheNodesWhenTheHeaderHasNone(t *testing.T) {
	require.Equal(t, orb.Bound{Min: orb.Point{-3, 1}, Max: orb.Point{-1, 3}}, readExtract(t, headerBlock, nodeBlock, wayBlock).Bound)
}

func TestAFileWithoutDataIsRefused(t *testing.T) {
	requireRefusal(t, osmdata.ErrEmpty)
	requireRefusal(t, osmdata.ErrEmpty, headerBlock)
}

func TestOtherFormatsAreRefused(t *testing.T) {
	for _, content := range []string{`<?xml version="1.0"?><osm/>`, "<!DOCTYPE html>", "PK\x03\x04 archive", "\x00\x00\x00\x00\x00\x00"} {
		requireRefusal(t, osmdata.ErrNotPBF, []byte(content))
	}
}

func TestAFileCutAtAnyByteIsRefused(t *testing.T) {
	content := slices.Concat(headerBlock, nodeBlock, wayBlock)
	for length := 1; length < len(content); length++ {
		if length != len(headerBlock) {
			requireRefusal(t, osmdata.ErrTruncated, content[:length])
		}
	}
}

func TestAFileCutBetweenTwoBlocksOfWaysIsRefused(t *testing.T) {
	nodeIDs := make([]int64, 2000)
	for index := range nodeIDs {
		nodeIDs[index] = int64(index + 1)
	}
	blocks := [][]byte{headerBlock, osmdatatest.EncodeNodeBlock(nodeIDs...), wayBlock, osmdatatest.EncodeWayBlock(8, nodeIDs...)}

	require.Len(t, readExtract(t, blocks...).Ways, 2)
	requireRefusal(t, osmdata.ErrTruncated, blocks[:3]...)
}

func TestACorruptBlockIsRefused(t *testing.T) {
	requireRefusal(t, osmdata.ErrCorrupt, headerBlock, nodeBlock, []byte("trailing text"))
	requireRefusal(t, osmdata.ErrCorrupt, headerBlock, nodeBlock, osmdatatest.EncodeBlock("OSMData", []byte{0x0a, 0x7f}))
}

func TestUnsupportedVariantsAreRefused(t *testing.T) {
	historyHeader := osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeFeature("DenseNodes"), osmdatatest.EncodeFeature("HistoricalInformation"))
	locationsHeader := osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeFeature("DenseNodes"), osmdatatest.EncodeOptionalFeature("LocationsOnWays"))

	requireRefusal(t, osmdata.ErrUnsupported, osmdatatest.EncodeBlock("OSMHeader", osmdatatest.EncodeFeature("OsmSchema-V0.6")), nodeBlock, wayBlock)
	requireRefusal(t, osmdata.ErrUnsupported, historyHeader, nodeBlock, wayBlock)
	requireRefusal(t, osmdata.ErrUnsupported, locationsHeader, nodeBlock, wayBlock)
}

func TestReadStopsWhenItsContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := osmdata.Read(ctx, writeFile(t, headerBlock, nodeBlock, wayBlock))

	require.ErrorIs(t, err, context.Canceled)
}

func TestProvenanceTagsAreDropped(t *testing.T) {
	var builder osmdata.Builder
	builder.Add(&osm.Node{ID: 1, Tags: osm.Tags{{Key: "source", Value: "survey"}}})
	builder.Add(&osm.Way{ID: 1, Tags: osm.Tags{{Key: "tiger:county", Value: "Kent"}, {Key: "source:maxspeed", Value: "US:urban"}}})

	extract := builder.Build()

	require.Empty(t, extract.TaggedNodes)
	require.Equal(t, osm.Tags{{Key: "source:maxspeed", Value: "US:urban"}}, extract.Ways[0].Tags)
}
