// Package osmdatatest encodes minimal PBF blocks for tests. Field numbers are those of
// fileformat.proto and osmformat.proto.
package osmdatatest

import (
	"encoding/binary"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
)

func encodeBytes(field protowire.Number, parts ...[]byte) []byte {
	return protowire.AppendBytes(protowire.AppendTag(nil, field, protowire.BytesType), slices.Concat(parts...))
}

func encodeVarint(field protowire.Number, value uint64) []byte {
	return protowire.AppendVarint(protowire.AppendTag(nil, field, protowire.VarintType), value)
}

func encodeDeltas(field protowire.Number, values ...int64) []byte {
	var packed []byte
	previous := int64(0)
	for _, value := range values {
		packed = protowire.AppendVarint(packed, protowire.EncodeZigZag(value-previous))
		previous = value
	}
	return encodeBytes(field, packed)
}

// EncodeBlock returns one uncompressed block with its length prefix and header.
func EncodeBlock(blobType string, fields ...[]byte) []byte {
	blob := encodeBytes(1, fields...)
	header := slices.Concat(encodeBytes(1, []byte(blobType)), encodeVarint(3, uint64(len(blob))))
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header, blob)
}

// EncodeFeature returns a required feature of a header block.
func EncodeFeature(name string) []byte {
	return encodeBytes(4, []byte(name))
}

// EncodeOptionalFeature returns an optional feature of a header block.
func EncodeOptionalFeature(name string) []byte {
	return encodeBytes(5, []byte(name))
}

// EncodeBoundingBox takes whole degrees in the order left, right, top, bottom.
func EncodeBoundingBox(degrees ...int64) []byte {
	var fields [][]byte
	for index, value := range degrees {
		fields = append(fields, encodeVarint(protowire.Number(index+1), protowire.EncodeZigZag(value*1e9)))
	}
	return encodeBytes(1, fields...)
}

func encodeDataBlock(group []byte) []byte {
	stringTable := encodeBytes(1, encodeBytes(1), encodeBytes(1, []byte("highway")), encodeBytes(1, []byte("primary")))
	return EncodeBlock("OSMData", stringTable, encodeBytes(2, group))
}

// EncodeNodeBlock puts node n at latitude n and longitude -n.
func EncodeNodeBlock(ids ...int64) []byte {
	var lats, lngs []int64
	for _, id := range ids {
		lats, lngs = append(lats, id*1e7), append(lngs, -id*1e7)
	}
	return encodeDataBlock(encodeBytes(2, encodeDeltas(1, ids...), encodeDeltas(8, lats...), encodeDeltas(9, lngs...)))
}

// EncodeWayBlock tags the way highway=primary.
func EncodeWayBlock(id uint64, nodeIDs ...int64) []byte {
	return encodeDataBlock(encodeBytes(3, encodeVarint(1, id), encodeBytes(2, []byte{1}), encodeBytes(3, []byte{2}), encodeDeltas(8, nodeIDs...)))
}
