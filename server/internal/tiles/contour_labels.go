package tiles

import (
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"sassafras/internal/mapfeatures"
	"sassafras/internal/tiles/labels"
)

const (
	minContourLabelZoom = 16
	// A label's baseline is traced this many steps in each direction, of traceStepLength pixels.
	traceStepCount, traceStepLength = 5, 10
	// maxContourSearchDistance is how far in pixels from a tile's center a contour is labeled.
	maxContourSearchDistance = Size / 2
)

var contourLabelStyle = &labels.Style{Size: 16, Color: contourColor, IsItalic: true, Margin: 120, RepeatDistance: 900}

// addContourLabels writes the elevation in feet on the index contour nearest each tile's center.
func addContourLabels(layout *labels.Layout, source ElevationSource, coverage *coverage) error {
	if source == nil || coverage.zoom < minContourLabelZoom {
		return nil
	}
	tracer := contourTracer{source: source, scale: getScale(coverage.zoom)}
	for y := coverage.pixelBound.Min.Y() + Size/2; y < coverage.pixelBound.Max.Y(); y += Size {
		for x := coverage.pixelBound.Min.X() + Size/2; x < coverage.pixelBound.Max.X(); x += Size {
			if contour, line := tracer.traceNearestContour(orb.Point{x, y}); line != nil {
				layout.AddAlongLine(fmt.Sprintf("%.0f ft", contour*indexContourPeriod*contourIntervalFeet), contourLabelStyle, line)
			}
		}
	}
	return tracer.err
}

// contourTracer follows index contours in world pixels. After an error it finds none.
type contourTracer struct {
	source ElevationSource
	scale  float64
	err    error
}

// traceNearestContour returns the number of the index contour near seed and a short piece of it,
// or a nil line if there is none.
func (t *contourTracer) traceNearestContour(seed orb.Point) (float64, orb.LineString) {
	height, _ := t.sampleSurface(seed)
	contour := math.Round(height)
	start, isFound := t.moveToContour(seed, contour, maxContourSearchDistance)
	if !isFound || contour <= 0 {
		return 0, nil
	}
	line := orb.LineString{start}
	for _, direction := range [...]float64{1, -1} {
		slices.Reverse(line)
		for range traceStepCount {
			end := line[len(line)-1]
			_, gradient := t.sampleSurface(end)
			step := direction * traceStepLength / math.Hypot(gradient.X(), gradient.Y())
			next, isFound := t.moveToContour(orb.Point{end.X() - gradient.Y()*step, end.Y() + gradient.X()*step}, contour, traceStepLength/2)
			if !isFound {
				return 0, nil
			}
			line = append(line, next)
		}
	}
	return contour, line
}

// moveToContour uses Newton's method to find a point of contour within maxDistance pixels of start.
func (t *contourTracer) moveToContour(start orb.Point, contour, maxDistance float64) (orb.Point, bool) {
	const maxIterationCount, tolerancePixels = 6, 0.5
	point := start
	for range maxIterationCount {
		height, gradient := t.sampleSurface(point)
		slope := math.Hypot(gradient.X(), gradient.Y())
		distance := (contour - height) / slope
		point = orb.Point{point.X() + gradient.X()/slope*distance, point.Y() + gradient.Y()/slope*distance}
		// Level ground and missing data both give NaN.
		if moved := planar.Distance(start, point); math.IsNaN(moved) || moved > maxDistance {
			break
		}
		if math.Abs(distance) < tolerancePixels {
			return point, true
		}
	}
	return orb.Point{}, false
}

// sampleSurface returns the elevation at point in index contour intervals, and its change per pixel.
func (t *contourTracer) sampleSurface(point orb.Point) (float64, orb.Point) {
	position := mapfeatures.Unproject(scalePoint(point, 1/t.scale))
	southeast := mapfeatures.Unproject(scalePoint(orb.Point{point.X() + 1, point.Y() + 1}, 1/t.scale))
	meters, err := t.source.SampleGrid([]float64{position.Lon(), southeast.Lon()}, []float64{position.Lat(), southeast.Lat()})
	if err != nil {
		t.err = err
		return math.NaN(), orb.Point{}
	}
	const interval = indexContourPeriod * contourIntervalMeters
	return meters[0] / interval, orb.Point{(meters[1] - meters[0]) / interval, (meters[2] - meters[0]) / interval}
}
