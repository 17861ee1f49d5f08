package tiles

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"sassafras/internal/mapfeatures"
)

// testArea is a square of 2 by 2 tiles. Tests give positions in pixels from its top left corner.
type testArea struct {
	firstTile maptile.Tile
}

func newTestArea(zoom maptile.Zoom) testArea {
	return testArea{maptile.At(orb.Point{-75.57, 39.82}, zoom)}
}

func (a testArea) getOrigin() orb.Point {
	return getPixelBound(a.firstTile, a.firstTile.Z).Min
}

func (a testArea) listTiles() []maptile.Tile {
	return Range{a.firstTile, maptile.New(a.firstTile.X+1, a.firstTile.Y+1, a.firstTile.Z)}.ListTiles()
}

func (a testArea) newFeature(class mapfeatures.Class, name string, parts ...orb.LineString) mapfeatures.Feature {
	feature := mapfeatures.Feature{Class: class, Name: name}
	for _, part := range parts {
		var line orb.LineString
		for _, pixel := range part {
			line = append(line, scalePoint(orb.Point{pixel.X() + a.getOrigin().X(), pixel.Y() + a.getOrigin().Y()}, 1/getScale(a.firstTile.Z)))
		}
		feature.Parts = append(feature.Parts, line)
	}
	return feature
}

// render decodes the area's tiles with the standard library and stitches them into one image.
func (a testArea) render(t *testing.T, elevation ElevationSource, features ...mapfeatures.Feature) *image.RGBA {
	t.Helper()
	stitched := image.NewRGBA(image.Rect(0, 0, 2*Size, 2*Size))
	err := Render(t.Context(), features, elevation, a.listTiles(), func(tile maptile.Tile, file []byte) error {
		tileImage, err := png.Decode(bytes.NewReader(file))
		if err == nil {
			offset := image.Pt(int(tile.X-a.firstTile.X), int(tile.Y-a.firstTile.Y)).Mul(Size)
			draw.Draw(stitched, tileImage.Bounds().Add(offset), tileImage, image.Point{}, draw.Src)
		}
		return err
	})
	require.NoError(t, err)
	return stitched
}

// newElevation returns terrain whose elevation in meters is a function of the area's pixels.
func (a testArea) newElevation(getMeters func(x, y float64) float64) ElevationSource {
	return elevationFunc(func(position orb.Point) float64 {
		pixel := scalePoint(mapfeatures.Project(position), getScale(a.firstTile.Z))
		return getMeters(pixel.X()-a.getOrigin().X(), pixel.Y()-a.getOrigin().Y())
	})
}

type elevationFunc func(position orb.Point) float64

func (getMeters elevationFunc) SampleGrid(lngs, lats []float64) ([]float64, error) {
	var elevations []float64
	for _, lat := range lats {
		for _, lng := range lngs {
			elevations = append(elevations, getMeters(orb.Point{lng, lat}))
		}
	}
	return elevations, nil
}

func newSquare(low, high float64) orb.LineString {
	return orb.LineString{{low, low}, {high, low}, {high, high}, {low, high}, {low, low}}
}

func countPixels(picture *image.RGBA, expected color.RGBA) int {
	count := 0
	for offset := 0; offset < len(picture.Pix); offset += 4 {
		if bytes.Equal(picture.Pix[offset:offset+3], []byte{expected.R, expected.G, expected.B}) {
			count++
		}
	}
	return count
}

// countSeamPixels compares the first tile of withinTile with the middle of acrossTiles, which shows
// the same content moved by half a tile. It counts pixels whose green differs by more than tolerance.
func countSeamPixels(withinTile, acrossTiles *image.RGBA, tolerance int) int {
	count := 0
	for y := range Size {
		for x := range Size {
			difference := int(withinTile.RGBAAt(x, y).G) - int(acrossTiles.RGBAAt(x+Size/2, y+Size/2).G)
			if max(difference, -difference) > tolerance {
				count++
			}
		}
	}
	return count
}
