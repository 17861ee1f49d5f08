package tiles

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// twoParcels are 8 km apart. The first is large enough to have tiles far from its own edges.
var twoParcels = orb.MultiPolygon{
	{{{-75.60, 39.80}, {-75.56, 39.80}, {-75.58, 39.84}, {-75.60, 39.80}}},
	{{{-75.47, 39.80}, {-75.46, 39.80}, {-75.46, 39.81}, {-75.47, 39.80}}},
}

func TestEveryPointWithinTheBufferHasATile(t *testing.T) {
	nearTiles := ListTilesNear(twoParcels, 500, 17)
	rapid.Check(t, func(t *rapid.T) {
		ring := rapid.SampledFrom(twoParcels).Draw(t, "parcel")[0]
		start, _ := geo.PointAtDistanceAlongLine(orb.LineString(ring), rapid.Float64Range(0, geo.Length(ring)).Draw(t, "distance"))
		point := geo.PointAtBearingAndDistance(start, rapid.Float64Range(0, 360).Draw(t, "bearing"), 498)

		require.Contains(t, nearTiles, maptile.At(point, 17))
	})
}

func TestTheInteriorOfAnAreaHasTiles(t *testing.T) {
	require.Contains(t, ListTilesNear(twoParcels, 500, 17), maptile.At(orb.Point{-75.58, 39.812}, 17))
}

func TestTheGapBetweenParcelsHasNoTiles(t *testing.T) {
	require.NotContains(t, ListTilesNear(twoParcels, 500, 17), maptile.At(orb.Point{-75.51, 39.80}, 17))
}

func TestARangeEndsAtTheEdgeOfTheWorld(t *testing.T) {
	world := orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

	require.Equal(t, 32*32, GetRange(world, 5, 1).GetCount())
}
