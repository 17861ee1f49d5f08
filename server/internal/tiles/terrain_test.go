package tiles

import (
	"image"
	"io"
	"math"
	"testing"

	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"sassafras/internal/mapfeatures"
)

// getRampMeters rises eastward by one contour interval every 100 px, so it faces the light and has
// no shade. The contour at x = 400.5 is the first index contour.
func getRampMeters(x, _ float64) float64 {
	return (x + 99.5) / 100 * contourIntervalMeters
}

func newHill(center float64) func(x, y float64) float64 {
	return func(x, y float64) float64 {
		return 10 + 80*math.Exp(-((x-center)*(x-center)+(y-center)*(y-center))/40000)
	}
}

func getDarkening(picture *image.RGBA, x, y int) int {
	return int(landColor.G) - int(picture.RGBAAt(x, y).G)
}

func TestLevelGroundAndMissingDataAreNotShaded(t *testing.T) {
	area := newTestArea(16)
	for _, meters := range []float64{0, 5 * contourIntervalMeters, math.NaN()} {
		picture := area.render(t, area.newElevation(func(_, _ float64) float64 { return meters }))

		require.Equal(t, 4*Size*Size, countPixels(picture, landColor), "%v m", meters)
	}
}

func TestLightComesFromTheNorthwest(t *testing.T) {
	area := newTestArea(12)

	picture := area.render(t, area.newElevation(func(x, y float64) float64 { return 10 * newHill(512)(x, y) }))

	require.Zero(t, getDarkening(picture, 412, 412))
	require.Greater(t, getDarkening(picture, 612, 612), 10)
}

func TestContoursAreDrawnEvery20Feet(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, area.newElevation(getRampMeters))

	var contourColumns []int
	for x := range 350 {
		if getDarkening(picture, x, 100) > 15 {
			contourColumns = append(contourColumns, x)
		}
	}
	require.Equal(t, []int{0, 100, 200, 300}, contourColumns)
}

func TestEveryFifthContourIsHeavier(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, area.newElevation(getRampMeters))

	require.Greater(t, getDarkening(picture, 400, 100), getDarkening(picture, 300, 100)+10)
}

func TestAnIndexContourIsLabeledInFeet(t *testing.T) {
	area := newTestArea(16)

	result, err := layOutLabels(nil, area.newElevation(getRampMeters), groupByZoom(area.listTiles())[0])

	require.NoError(t, err)
	require.Equal(t, "100 ft", result[0].Text)
	require.InDelta(t, 400.5, result[0].Bound.Center().X()-area.getOrigin().X(), 1)
}

func TestTerrainHasNoSeams(t *testing.T) {
	area := newTestArea(15)

	withinTile, acrossTiles := area.render(t, area.newElevation(newHill(256))), area.render(t, area.newElevation(newHill(512)))

	require.Less(t, countPixels(withinTile, landColor), 4*Size*Size-10000)
	require.Zero(t, countSeamPixels(withinTile, acrossTiles, 6))
}

func TestWaterCoversTheTerrain(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, area.newElevation(newHill(512)), area.newFeature(mapfeatures.ClassWater, "", newSquare(-100, 700)))

	require.Equal(t, 700*700, countPixels(picture, waterColor))
}

type failingElevation struct{}

func (failingElevation) SampleGrid(_, _ []float64) ([]float64, error) {
	return nil, io.ErrUnexpectedEOF
}

func TestAnElevationErrorFailsTheRendering(t *testing.T) {
	for _, zoom := range []maptile.Zoom{12, 17} {
		err := Render(t.Context(), nil, failingElevation{}, newTestArea(zoom).listTiles(), func(maptile.Tile, []byte) error { return nil })

		require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	}
}
