package tiles

import (
	"encoding/binary"
	"image"
	"math"

	"github.com/paulmach/orb/maptile"
)

const (
	contourIntervalFeet   = 20
	contourIntervalMeters = contourIntervalFeet * 0.3048
	// Every fifth contour is an index contour: wider and darker, and alone at the lowest zoom.
	indexContourPeriod                  = 5
	minIndexContourZoom, minContourZoom = 13, 14
	contourWidth, indexContourWidth     = 1.3, 2.0
	contourOpacity, indexContourOpacity = 0.22, 0.38
	// contourReach is the distance in pixels from a contour beyond which a pixel is not touched.
	contourReach = indexContourWidth/2 + 0.5
	// Finer antialiasing of these faint lines would be invisible, and add a tenth to a pack's size.
	coverageStepCount = 3
	// Contours fade out where they would be closer together than this many pixels.
	minContourSpacing = 5
)

// drawTerrain multiplies hillshade into the image of tile and draws its contours. A contour is
// drawn as the pixels whose elevation is near its own, so it needs no tracing and has no seams.
func drawTerrain(tileImage *image.RGBA, source ElevationSource, tile maptile.Tile) error {
	samples, err := sampleRelief(source, tile)
	if err != nil {
		return err
	}
	for row := range cornerCount - 1 {
		for column := range cornerCount - 1 {
			index := row*cornerCount + column
			corners := [4]reliefSample{samples[index], samples[index+1], samples[index+cornerCount], samples[index+cornerCount+1]}
			if math.IsNaN(corners[0].slope + corners[1].slope + corners[2].slope + corners[3].slope) {
				continue
			}
			pixels := tileImage.Pix[tileImage.PixOffset(column*cellSize, row*cellSize):]
			shadeCell(pixels, tileImage.Stride, &corners)
			if tile.Z >= minIndexContourZoom && isNearContour(&corners) {
				drawCellContours(pixels, tileImage.Stride, &corners, tile.Z)
			}
		}
	}
	return nil
}

// shadeCell darkens the cell whose first pixel starts pixels. The corners are in row order.
func shadeCell(pixels []byte, stride int, corners *[4]reliefSample) {
	if corners[0].shade < 0.5 && corners[1].shade < 0.5 && corners[2].shade < 0.5 && corners[3].shade < 0.5 {
		return
	}
	for y := range cellSize {
		fraction := (float64(y) + 0.5) / cellSize
		west := corners[0].shade + (corners[2].shade-corners[0].shade)*fraction
		east := corners[1].shade + (corners[3].shade-corners[1].shade)*fraction
		step := (east - west) / cellSize
		shade := west + step/2 + 0.5
		row := (*[4 * cellSize]byte)(pixels[y*stride:])
		for x := range cellSize {
			binary.LittleEndian.PutUint32(row[4*x:], applyShade(binary.LittleEndian.Uint32(row[4*x:]), uint32(shade)))
			shade += step
		}
	}
}

// applyShade darkens a pixel, packed as little-endian RGBA, by a shade level. Red and blue are
// 16 bits apart, so one multiplication serves both.
func applyShade(pixel, level uint32) uint32 {
	factor := 256 - level*shadeStep
	return (pixel&0x00ff00ff)*factor>>8&0x00ff00ff | (pixel&0x0000ff00)*factor>>8&0x0000ff00 | 0xff000000
}

func isNearContour(corners *[4]reliefSample) bool {
	lowest, highest := math.Inf(1), math.Inf(-1)
	for _, corner := range corners {
		lowest, highest = min(lowest, corner.height-contourReach*corner.slope), max(highest, corner.height+contourReach*corner.slope)
	}
	return math.Floor(highest) >= lowest
}

func drawCellContours(pixels []byte, stride int, corners *[4]reliefSample, zoom maptile.Zoom) {
	for y := range cellSize {
		fraction := (float64(y) + 0.5) / cellSize
		west, east := corners[0].interpolate(corners[2], fraction), corners[1].interpolate(corners[3], fraction)
		for x := range cellSize {
			sample := west.interpolate(east, (float64(x)+0.5)/cellSize)
			// The contour at sea level would only outline the noise of the data along the shore.
			contour := int(sample.height + 0.5)
			if rise := math.Abs(sample.height - float64(contour)); contour > 0 && rise < contourReach*sample.slope {
				opacity := getContourOpacity(contour, rise/sample.slope, sample.slope, zoom)
				blendPixel(pixels[y*stride+4*x:], contourColor, opacity)
			}
		}
	}
}

// getContourOpacity returns the opacity of a pixel that is distance pixels from a contour.
func getContourOpacity(contour int, distance, slope float64, zoom maptile.Zoom) float64 {
	getCoverage := func(width float64) float64 {
		return math.Round(max(0, min(1, width/2+0.5-distance))*coverageStepCount) / coverageStepCount
	}
	isIndexContour := contour%indexContourPeriod == 0
	switch {
	case isIndexContour && zoom >= minContourZoom:
		return indexContourOpacity * getCoverage(indexContourWidth)
	case isIndexContour:
		return contourOpacity * getCoverage(contourWidth)
	case zoom < minContourZoom:
		return 0
	default:
		return contourOpacity * getCoverage(contourWidth) * min(1, 1/(slope*minContourSpacing))
	}
}
