package tiles

import (
	"encoding/binary"
	"image"
	"image/color"

	"github.com/golang/freetype/raster"
)

// spanPainter paints the rasterizer's spans in an opaque color. It copies the fully covered spans,
// which the library's own painter blends pixel by pixel at several times the cost.
type spanPainter struct {
	image *image.RGBA
	color color.RGBA
}

// Paint implements raster.Painter. The rasterizer has clipped spans to the image.
func (p spanPainter) Paint(spans []raster.Span, _ bool) {
	const fullCoverage = 0xffff
	for _, span := range spans {
		pixels := p.image.Pix[p.image.PixOffset(span.X0, span.Y):p.image.PixOffset(span.X1, span.Y)]
		if span.Alpha == fullCoverage {
			binary.LittleEndian.PutUint32(pixels, packColor(p.color))
			for filledSize := 4; filledSize < len(pixels); filledSize *= 2 {
				copy(pixels[filledSize:], pixels[:filledSize])
			}
			continue
		}
		for ; len(pixels) > 0; pixels = pixels[4:] {
			blendPixel(pixels, p.color, float64(span.Alpha)/fullCoverage)
		}
	}
}

// blendPixel draws overlay with the given opacity over the first pixel of pixels.
func blendPixel(pixels []byte, overlay color.RGBA, opacity float64) {
	blended := blendColors(unpackColor(binary.LittleEndian.Uint32(pixels)), overlay, opacity)
	binary.LittleEndian.PutUint32(pixels, packColor(blended))
}
