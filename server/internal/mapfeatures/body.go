package mapfeatures

import (
	"encoding/binary"
	"slices"

	"github.com/paulmach/orb"
)

// appendBody encodes a record's body as varints: the name and the route number, each after its
// length; the population; the part count; and for each part, the point count and each point's
// difference from the previous point.
func appendBody(buffer []byte, feature Feature) []byte {
	for _, text := range [...]string{feature.Name, feature.RouteNumber} {
		buffer = append(binary.AppendVarint(buffer, int64(len(text))), text...)
	}
	buffer = binary.AppendVarint(buffer, int64(feature.Population))
	buffer = binary.AppendVarint(buffer, int64(len(feature.Parts)))
	var previous orb.Point
	for _, part := range feature.Parts {
		buffer = binary.AppendVarint(buffer, int64(len(part)))
		for _, point := range part {
			buffer = binary.AppendVarint(buffer, int64(point.X()-previous.X()))
			buffer = binary.AppendVarint(buffer, int64(point.Y()-previous.Y()))
			previous = point
		}
	}
	return buffer
}

func parseBody(class Class, body []byte) (Feature, error) {
	decoder := bodyDecoder{remaining: body}
	feature := Feature{Class: class}
	feature.Name = decoder.readText()
	feature.RouteNumber = decoder.readText()
	feature.Population = int(decoder.readInteger())
	feature.Parts = make(orb.MultiLineString, decoder.readCount())
	var point orb.Point
	for partIndex := range feature.Parts {
		part := make(orb.LineString, decoder.readCount())
		for index := range part {
			point[0] += float64(decoder.readInteger())
			point[1] += float64(decoder.readInteger())
			part[index] = point
		}
		feature.Parts[partIndex] = part
	}
	hasEmptyPart := slices.ContainsFunc(feature.Parts, func(part orb.LineString) bool { return len(part) == 0 })
	if decoder.hasFailed || len(decoder.remaining) > 0 || hasEmptyPart {
		return Feature{}, ErrUnreadableFile
	}
	return feature, nil
}

// bodyDecoder returns zero values for malformed input, and records the failure in hasFailed.
type bodyDecoder struct {
	remaining []byte
	hasFailed bool
}

func (d *bodyDecoder) readInteger() int64 {
	value, size := binary.Varint(d.remaining)
	if size <= 0 {
		d.hasFailed = true
		return 0
	}
	d.remaining = d.remaining[size:]
	return value
}

// readCount reads the number of items that follow, each of which takes a byte or more.
func (d *bodyDecoder) readCount() int {
	count := d.readInteger()
	if count < 0 || count > int64(len(d.remaining)) {
		d.hasFailed = true
		return 0
	}
	return int(count)
}

func (d *bodyDecoder) readText() string {
	length := d.readCount()
	text := string(d.remaining[:length])
	d.remaining = d.remaining[length:]
	return text
}
