package tiles

import (
	"image"
	"image/color"
	"image/draw"

	"github.com/fogleman/gg"
	"github.com/golang/freetype/raster"
	"github.com/paulmach/orb"
	"golang.org/x/image/math/fixed"

	"sassafras/internal/tiles/labels"
)

// Lengths are in pixels.
const (
	// The rasterizer rounds negative coordinates toward zero, which distorts its first row and
	// column. They are kept outside the tile.
	canvasMargin = 1
	canvasSize   = Size + canvasMargin
	// On narrower strokes, round caps and joins cost time and look no different.
	minRoundCapWidth, minRoundJoinWidth = 3.5, 8

	haloWidth          = 5
	shieldCornerRadius = 6
	shieldBorderWidth  = 1.5
)

// canvas draws shapes in world pixels onto one tile. It is the only user of the gg library.
type canvas struct {
	image      *image.RGBA
	context    *gg.Context
	rasterizer *raster.Rasterizer
	origin     orb.Point
}

func newCanvas() *canvas {
	canvasImage := image.NewRGBA(image.Rect(0, 0, canvasSize, canvasSize))
	return &canvas{image: canvasImage, context: gg.NewContextForRGBA(canvasImage), rasterizer: raster.NewRasterizer(canvasSize, canvasSize)}
}

// getTileImage returns the tile's pixels, which are shared with the canvas.
func (c *canvas) getTileImage() *image.RGBA {
	return &image.RGBA{Pix: c.image.Pix[c.image.PixOffset(canvasMargin, canvasMargin):], Stride: c.image.Stride, Rect: image.Rect(0, 0, Size, Size)}
}

// reset starts the tile whose top left corner is origin.
func (c *canvas) reset(origin orb.Point, background color.RGBA) {
	c.origin = orb.Point{origin.X() - canvasMargin, origin.Y() - canvasMargin}
	draw.Draw(c.image, c.image.Rect, image.NewUniform(background), image.Point{}, draw.Src)
}

func (c *canvas) drawShape(s *shape) {
	if s.paint.width == 0 {
		c.fillArea(s)
	} else {
		c.strokeLine(s)
	}
}

// fillArea uses gg's rasterizer directly, with the even-odd rule, to supply a faster painter.
func (c *canvas) fillArea(s *shape) {
	c.rasterizer.Clear()
	for _, ring := range s.parts {
		c.rasterizer.Start(c.convertToFixed(ring[0]))
		for _, point := range ring[1:] {
			c.rasterizer.Add1(c.convertToFixed(point))
		}
	}
	c.rasterizer.Rasterize(spanPainter{c.image, s.paint.color})
}

func (c *canvas) convertToFixed(point orb.Point) fixed.Point26_6 {
	return gg.Point{X: point.X() - c.origin.X(), Y: point.Y() - c.origin.Y()}.Fixed()
}

func (c *canvas) strokeLine(s *shape) {
	c.addPath(s.parts)
	c.context.SetColor(s.paint.color)
	c.context.SetLineWidth(s.paint.width)
	c.context.SetDash(s.paint.dashes...)
	c.context.SetDashOffset(s.startDistance)
	c.context.SetLineCapButt()
	if s.paint.width >= minRoundCapWidth && s.paint.dashes == nil {
		c.context.SetLineCapRound()
	}
	c.context.SetLineJoinBevel()
	if s.paint.width >= minRoundJoinWidth {
		c.context.SetLineJoinRound()
	}
	c.context.Stroke()
}

func (c *canvas) drawLabel(label *labels.Label) {
	if label.Style.IsShield {
		c.fillPlate(label.Bound, shieldCornerRadius, roadCasingColor)
		c.fillPlate(label.Bound.Pad(-shieldBorderWidth), shieldCornerRadius-shieldBorderWidth, white)
	}
	c.addPath(label.GetOutline())
	if !label.Style.IsShield {
		c.context.SetColor(white)
		c.context.SetLineWidth(haloWidth)
		c.context.SetDash()
		c.context.SetLineCapRound()
		c.context.SetLineJoinBevel()
		c.context.StrokePreserve()
	}
	c.context.SetColor(label.Style.Color)
	c.context.Fill()
}

func (c *canvas) fillPlate(bound orb.Bound, cornerRadius float64, plateColor color.RGBA) {
	width, height := bound.Max.X()-bound.Min.X(), bound.Max.Y()-bound.Min.Y()
	c.context.DrawRoundedRectangle(bound.Min.X()-c.origin.X(), bound.Min.Y()-c.origin.Y(), width, height, cornerRadius)
	c.context.SetColor(plateColor)
	c.context.Fill()
}

func (c *canvas) addPath(parts orb.MultiLineString) {
	for _, part := range parts {
		c.context.NewSubPath()
		for _, point := range part {
			c.context.LineTo(point.X()-c.origin.X(), point.Y()-c.origin.Y())
		}
	}
}
