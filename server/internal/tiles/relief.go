package tiles

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/mapfeatures"
)

const (
	// Relief is computed at the corners of square cells, and interpolated within each.
	cellSize    = 8
	cornerCount = Size/cellSize + 1

	// Hillshade darkens the ground by up to maxShadeLevel steps of shadeStep/256.
	maxShadeLevel = 21
	shadeStep     = 2
	// slopeExaggeration makes the low hills of the region visible.
	slopeExaggeration = 1.7
	// shadeStrength is the darkening of a slope that gets no light.
	shadeStrength = 0.3
)

// ElevationSource supplies the terrain of tiles.
type ElevationSource interface {
	// SampleGrid returns the elevation in meters at each of lngs, for each of lats in turn, and
	// NaN where it has no data.
	SampleGrid(lngs, lats []float64) ([]float64, error)
}

// reliefSample is the terrain at one corner of a cell.
type reliefSample struct {
	// height is the elevation in contour intervals, or NaN.
	height float64
	// slope is the magnitude of the gradient in contour intervals per pixel.
	slope float64
	// shade is a fractional shade level.
	shade float64
}

// sampleRelief returns the relief at the cell corners of tile, row by row. The values depend only
// on the position in the world, so adjacent tiles agree along their shared edge.
func sampleRelief(source ElevationSource, tile maptile.Tile) ([]reliefSample, error) {
	// One more sample on each side gives the outermost corners a centered gradient.
	const sampleCount = cornerCount + 2
	origin := getPixelBound(tile, tile.Z).Min
	lngs, lats := make([]float64, sampleCount), make([]float64, sampleCount)
	for index := range sampleCount {
		offset := float64((index - 1) * cellSize)
		position := mapfeatures.Unproject(scalePoint(orb.Point{origin.X() + offset, origin.Y() + offset}, 1/getScale(tile.Z)))
		lngs[index], lats[index] = position.Lon(), position.Lat()
	}
	elevations, err := source.SampleGrid(lngs, lats)
	if err != nil {
		return nil, err
	}

	samples := make([]reliefSample, 0, cornerCount*cornerCount)
	for row := 1; row <= cornerCount; row++ {
		metersPerPixel := getMetersPerPixel(lats[row], tile.Z)
		for index := row*sampleCount + 1; index <= row*sampleCount+cornerCount; index++ {
			eastRise := (elevations[index+1] - elevations[index-1]) / (2 * cellSize)
			southRise := (elevations[index+sampleCount] - elevations[index-sampleCount]) / (2 * cellSize)
			samples = append(samples, reliefSample{
				height: elevations[index] / contourIntervalMeters,
				slope:  math.Sqrt(eastRise*eastRise+southRise*southRise) / contourIntervalMeters,
				shade:  getShade(eastRise/metersPerPixel, southRise/metersPerPixel),
			})
		}
	}
	return samples, nil
}

// getShade returns the shade level of ground that rises by the given ratios toward the east and
// the south, in light from 45 degrees above the northwest. Level ground is not shaded.
func getShade(eastGradient, southGradient float64) float64 {
	east, south := eastGradient*slopeExaggeration, southGradient*slopeExaggeration
	relativeLight := (1 + (east+south)/math.Sqrt2) / math.Sqrt(1+east*east+south*south)
	darkness := max(0, 1-relativeLight) * shadeStrength * 256 / shadeStep
	// Steep ground approaches the darkest level gradually, so that it keeps its form.
	return darkness / math.Sqrt(1+darkness*darkness/(maxShadeLevel*maxShadeLevel))
}

func (s reliefSample) interpolate(to reliefSample, fraction float64) reliefSample {
	return reliefSample{
		height: s.height + (to.height-s.height)*fraction,
		slope:  s.slope + (to.slope-s.slope)*fraction,
		shade:  s.shade + (to.shade-s.shade)*fraction,
	}
}
