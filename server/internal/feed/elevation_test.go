package feed_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/contract"
)

// publishElevation returns the elevation of Creek Trail, which runs east from 100 m to 900 m.
func (f *fixture) publishElevation(getElevation func(east, north float64) (float64, bool)) *contract.TrailElevation {
	f.basemap.getElevation = getElevation
	f.publish()
	return f.readBundle().Trails[0].Elevation
}

func TestClimbCountsTheAscentAndNotTheDescent(t *testing.T) {
	elevation := newFixture(t).publishElevation(func(east, _ float64) (float64, bool) { return 100 - math.Abs(east-500)/10, true })

	require.InDelta(t, 40, elevation.ClimbMeters, 1.5)
}

func TestClimbIgnoresNoise(t *testing.T) {
	elevation := newFixture(t).publishElevation(func(east, _ float64) (float64, bool) { return 100 + math.Sin(east), true })

	require.Zero(t, elevation.ClimbMeters)
}

func TestAGapAddsNeitherDistanceNorClimb(t *testing.T) {
	f := newFixture(t)
	f.source.Write(contenttest.TrailsPath, f.source.EncodeFeatures(
		contenttest.NewFeature("Creek Trail", orb.MultiLineString{contenttest.NewLine(100, 500, 300, 500), contenttest.NewLine(700, 500, 900, 500)}),
		contenttest.NewFeature("Ridge Trail", contenttest.NewLine(500, 100, 500, 900))))

	elevation := f.publishElevation(func(east, _ float64) (float64, bool) { return east / 10, true })

	require.Equal(t, 40.0, elevation.ClimbMeters)
	require.Equal(t, 400.0, elevation.Profile[len(elevation.Profile)-1].DistanceMeters)
}

func TestATrailThatLeavesTheElevationDataHasNoProfile(t *testing.T) {
	require.Nil(t, newFixture(t).publishElevation(func(east, _ float64) (float64, bool) { return 100, east < 600 }))
}
