package tiles

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sassafras/internal/mapfeatures"
)

func TestATileIsAnEightBitPalettePNGOf512Pixels(t *testing.T) {
	var file []byte
	require.NoError(t, Render(t.Context(), nil, nil, newTestArea(15).listTiles()[:1], func(_ maptile.Tile, content []byte) error {
		file = content
		return nil
	}))

	decoded, err := png.Decode(bytes.NewReader(file))

	require.NoError(t, err)
	require.IsType(t, &image.Paletted{}, decoded)
	require.Equal(t, image.Rect(0, 0, 512, 512), decoded.Bounds())
	require.Equal(t, landColor, decoded.At(0, 0))
}

func TestThePaletteFitsInEightBits(t *testing.T) {
	require.LessOrEqual(t, len(palette), 256)
}

func TestAnIslandIsNotFilledWhateverItsWinding(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, nil, area.newFeature(mapfeatures.ClassWater, "", newSquare(100, 900), newSquare(400, 600)))

	require.Equal(t, 800*800-200*200, countPixels(picture, waterColor))
	require.Equal(t, landColor, picture.RGBAAt(512, 512))
}

func TestATileInsideAnIslandIsLand(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, nil, area.newFeature(mapfeatures.ClassSea, "", newSquare(-9000, 9000), newSquare(-100, 600)))

	require.Equal(t, landColor, picture.RGBAAt(250, 250))
	require.Equal(t, waterColor, picture.RGBAAt(800, 800))
}

func TestASeaSplitIntoPolygonsHasNoSeam(t *testing.T) {
	area := newTestArea(9)
	west := orb.LineString{{-50, -50}, {300.5, -50}, {300.5, 1100}, {-50, 1100}, {-50, -50}}
	east := orb.LineString{{300.5, -50}, {1100, -50}, {1100, 1100}, {300.5, 1100}, {300.5, -50}}

	picture := area.render(t, nil, area.newFeature(mapfeatures.ClassSea, "", west), area.newFeature(mapfeatures.ClassSea, "", east))

	require.Equal(t, 4*Size*Size, countPixels(picture, waterColor))
}

func TestASmallMeadowShowsWithinALargeWood(t *testing.T) {
	area := newTestArea(15)

	picture := area.render(t, nil, area.newFeature(mapfeatures.ClassMeadow, "", newSquare(200, 300)), area.newFeature(mapfeatures.ClassWood, "", newSquare(-2000, 2000)))

	require.Equal(t, meadowColor, picture.RGBAAt(250, 250))
	require.Equal(t, woodColor, picture.RGBAAt(800, 800))
}

func TestLandCoverIsPalerInTheOverview(t *testing.T) {
	area := newTestArea(8)

	picture := area.render(t, nil, area.newFeature(mapfeatures.ClassWood, "", newSquare(100, 900)))

	require.Equal(t, blendColors(landColor, woodColor, 0.5), picture.RGBAAt(250, 250))
}

func TestBuildingsAreOmittedFromRegionZooms(t *testing.T) {
	for zoom, expected := range map[maptile.Zoom]color.RGBA{13: landColor, 14: buildingColor} {
		area := newTestArea(zoom)

		picture := area.render(t, nil, area.newFeature(mapfeatures.ClassBuilding, "", newSquare(200, 220)))

		require.Equal(t, expected, picture.RGBAAt(210, 210), "zoom %d", zoom)
	}
}

func TestTheLargerTownIsLabeledWhereTwoCollide(t *testing.T) {
	area := newTestArea(10)
	small, large := area.newFeature(mapfeatures.ClassTown, "Small", orb.LineString{{300, 300}}), area.newFeature(mapfeatures.ClassTown, "Large", orb.LineString{{310, 300}})
	small.Population, large.Population = 900, 40000

	require.Equal(t, area.render(t, nil, large), area.render(t, nil, small, large))
}

func TestNothingBreaksAtTileEdges(t *testing.T) {
	area := newTestArea(15)
	diagonal := orb.LineString{{20, 60}, {256, 250}, {490, 420}}
	testCases := map[string]struct {
		class         mapfeatures.Class
		name          string
		line          orb.LineString
		expectedColor color.RGBA
	}{
		"road label":  {mapfeatures.ClassSecondaryRoad, "Thompsons Bridge Road", diagonal, labelColor},
		"water label": {mapfeatures.ClassStream, "Brandywine Creek", diagonal, waterLabelColor},
		"town label":  {mapfeatures.ClassTown, "Kennett Square", orb.LineString{{256, 256}}, labelColor},
		"dashes":      {mapfeatures.ClassPath, "", diagonal, pathColor},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var movedLine orb.LineString
			for _, point := range testCase.line {
				movedLine = append(movedLine, orb.Point{point.X() + Size/2, point.Y() + Size/2})
			}

			withinTile := area.render(t, nil, area.newFeature(testCase.class, testCase.name, testCase.line))
			acrossTiles := area.render(t, nil, area.newFeature(testCase.class, testCase.name, movedLine))

			require.Greater(t, countPixels(withinTile, testCase.expectedColor), 100)
			require.Zero(t, countSeamPixels(withinTile, acrossTiles, 20))
		})
	}
}

func TestAnyGeometryRendersTheSameBytesEachTime(t *testing.T) {
	// Few distinct coordinates give repeated points, hairpins and points on tile edges.
	coordinates := rapid.SampledFrom([]float64{-30000, -2, 0, 0.1, 100, 511.9, 512, 514, 1024, 30000})
	points := rapid.Custom(func(t *rapid.T) orb.Point { return orb.Point{coordinates.Draw(t, "x"), coordinates.Draw(t, "y")} })
	rapid.Check(t, func(t *rapid.T) {
		area := newTestArea(maptile.Zoom(rapid.IntRange(9, 17).Draw(t, "zoom")))
		class := mapfeatures.Class(rapid.IntRange(1, int(mapfeatures.ClassCount)-1).Draw(t, "class"))
		line := rapid.SliceOfN(points, 1, 8).Draw(t, "line")
		features := []mapfeatures.Feature{area.newFeature(class, "Mill Road", append(line, line[0]))}
		var outputs [2][]byte
		for index := range outputs {
			require.NoError(t, Render(t.Context(), features, nil, area.listTiles(), func(_ maptile.Tile, file []byte) error {
				outputs[index] = append(outputs[index], file...)
				return nil
			}))
		}
		require.Equal(t, outputs[0], outputs[1])
	})
}

func listManyTiles() []maptile.Tile {
	return GetRange(orb.Point{-75, 40}.Bound(), 13, 20).ListTiles()
}

func TestAWriteErrorStopsTheRendering(t *testing.T) {
	errDiskFull := errors.New("disk full")
	callCount := 0

	err := Render(t.Context(), nil, nil, listManyTiles(), func(maptile.Tile, []byte) error {
		callCount++
		return errDiskFull
	})

	require.ErrorIs(t, err, errDiskFull)
	require.Equal(t, 1, callCount)
}

func TestCancellationStopsTheRendering(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := Render(ctx, nil, nil, listManyTiles(), func(maptile.Tile, []byte) error {
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
}
