package labels

import (
	"iter"
	"math"
	"unicode/utf8"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	// searchStep is the distance in pixels between the positions that are tried along a line.
	searchStep = 24
	// Text is hard to read if a glyph turns further than these angles, given as cosines, from the
	// previous glyph or from the label's overall direction.
	minGlyphTurnCosine = 0.978 // 12 degrees
	minLabelTurnCosine = 0.906 // 25 degrees
)

// AddAlongLine makes text follow line, and repeats it on a long line.
func (l *Layout) AddAlongLine(text string, style *Style, line orb.LineString) {
	// No text is narrower than this estimate, which rejects most lines before the text is shaped.
	if planar.Length(line) < 0.3*style.Size*float64(utf8.RuneCountInString(text)) {
		return
	}
	glyphs, width := l.shapeText(text, style)
	if len(glyphs) == 0 {
		return
	}
	baseline := newPath(line).smooth()
	for distance := range iterateDistances(baseline.getLength(), width/2+style.Size/2, style.RepeatDistance) {
		if l.isRepeated(text, style, baseline.getPoint(distance)) {
			continue
		}
		if label, boxes := bendText(glyphs, style, baseline, distance); label != nil {
			label.Text = text
			l.insertLabel(label, boxes)
		}
	}
}

// AddShields puts horizontal text on line, and repeats it on a long line.
func (l *Layout) AddShields(text string, style *Style, line orb.LineString) {
	road := newPath(line)
	for distance := range iterateDistances(road.getLength(), 2*style.Size, style.RepeatDistance) {
		l.AddAtPoint(text, style, road.getPoint(distance))
	}
}

// iterateDistances yields candidate distances along a line, at least endMargin from its ends. It
// divides the line into sections longer than spacing, and searches each from its middle outward.
func iterateDistances(length, endMargin, spacing float64) iter.Seq[float64] {
	return func(yield func(float64) bool) {
		sectionCount := max(1, int(length/(1.5*spacing)))
		sectionLength := length / float64(sectionCount)
		for section := range sectionCount {
			middle := (float64(section) + 0.5) * sectionLength
			for step := range int(sectionLength/searchStep) + 1 {
				offset := float64((step+1)/2) * searchStep
				if step%2 == 0 {
					offset = -offset
				}
				if distance := middle + offset; distance >= endMargin && distance <= length-endMargin && !yield(distance) {
					return
				}
			}
		}
	}
}

// bendText centers glyphs at distance along baseline, reading from left to right. It returns the
// label and the boxes that it covers, or nil if the baseline curves too much there.
func bendText(glyphs []shapedGlyph, style *Style, baseline path, distance float64) (*Label, []orb.Bound) {
	halfLength := glyphs[len(glyphs)-1].offset + style.Size/2
	sign := 1.0
	if baseline.getPoint(distance+halfLength).X() < baseline.getPoint(distance-halfLength).X() {
		sign = -1
	}
	getDirection := func(offset, radius float64) orb.Point {
		from, to := baseline.getPoint(distance+sign*(offset-radius)), baseline.getPoint(distance+sign*(offset+radius))
		length := math.Max(planar.Distance(from, to), 1e-9)
		return orb.Point{(to.X() - from.X()) / length, (to.Y() - from.Y()) / length}
	}

	labelDirection := getDirection(0, halfLength)
	label := &Label{Style: style, Bound: baseline.getPoint(distance).Bound()}
	var boxes []orb.Bound
	for index, glyph := range glyphs {
		direction := getDirection(glyph.offset, style.Size/2)
		if getDotProduct(direction, labelDirection) < minLabelTurnCosine ||
			index > 0 && getDotProduct(direction, label.glyphs[index-1].direction) < minGlyphTurnCosine {
			return nil, nil
		}
		center := baseline.getPoint(distance + sign*glyph.offset)
		label.glyphs = append(label.glyphs, positionedGlyph{glyph.glyph, center, direction})
		label.Bound = label.Bound.Union(center.Bound().Pad(glyphRadius * style.Size))
		boxes = append(boxes, center.Bound().Pad(style.Size/2))
	}
	return label, boxes
}

func getDotProduct(a, b orb.Point) float64 {
	return a.X()*b.X() + a.Y()*b.Y()
}
