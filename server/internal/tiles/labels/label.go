// Package labels positions text on the map without overlaps. It works on a whole zoom level in
// world pixels, so that every tile that a label touches draws its part of the same label.
package labels

import (
	"image/color"

	"github.com/paulmach/orb"
)

// Style is the appearance and spacing of a kind of label. Lengths are in pixels.
type Style struct {
	Size     float64
	Color    color.RGBA
	IsItalic bool
	// IsShield puts the text on a plate, as for a route number, instead of giving it a halo.
	IsShield bool
	// Margin is the space kept free around the label.
	Margin float64
	// RepeatDistance is the least distance between two labels with the same text.
	RepeatDistance float64
}

// Label is positioned text.
type Label struct {
	Text  string
	Style *Style
	// Bound contains the text and its halo, or is the plate of a shield.
	Bound  orb.Bound
	glyphs []positionedGlyph
}

type positionedGlyph struct {
	*glyph
	center orb.Point
	// direction is the unit vector along the baseline.
	direction orb.Point
}

// GetOutline returns the rings of the label's glyphs, to be filled by the nonzero winding rule.
func (l *Label) GetOutline() orb.MultiLineString {
	var rings orb.MultiLineString
	for _, glyph := range l.glyphs {
		cosine, sine := glyph.direction.X()*l.Style.Size, glyph.direction.Y()*l.Style.Size
		for _, contour := range glyph.outline {
			ring := make(orb.LineString, len(contour))
			for index, point := range contour {
				ring[index] = orb.Point{
					glyph.center.X() + point.X()*cosine - point.Y()*sine,
					glyph.center.Y() + point.X()*sine + point.Y()*cosine,
				}
			}
			rings = append(rings, ring)
		}
	}
	return rings
}
