package tiles

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"image"

	"github.com/klauspost/compress/zlib"
)

const (
	pngSignature = "\x89PNG\r\n\x1a\n"
	// A scanline is a filter type, always 0 (none), and a palette index for each pixel.
	scanlineSize     = 1 + Size
	compressionLevel = 6
)

// pngEncoder writes tiles as 8-bit palette PNG files. It is not safe for concurrent use.
//
// image/png is not used because its compressor cannot be replaced, and takes longer than all
// the drawing of a tile.
type pngEncoder struct {
	cache      paletteCache
	scanlines  [Size * scanlineSize]byte
	compressed bytes.Buffer
	compressor *zlib.Writer
}

func newPNGEncoder() (*pngEncoder, error) {
	compressor, err := zlib.NewWriterLevel(nil, compressionLevel)
	if err != nil {
		return nil, fmt.Errorf("create PNG compressor: %w", err)
	}
	return &pngEncoder{compressor: compressor}, nil
}

func (e *pngEncoder) encode(tileImage *image.RGBA) ([]byte, error) {
	for y := range Size {
		e.quantizeRow((*[Size]byte)(e.scanlines[y*scanlineSize+1:]), (*[4 * Size]byte)(tileImage.Pix[y*tileImage.Stride:]))
	}
	e.compressed.Reset()
	e.compressor.Reset(&e.compressed)
	_, err := e.compressor.Write(e.scanlines[:])
	if err := errors.Join(err, e.compressor.Close()); err != nil {
		return nil, fmt.Errorf("compress PNG: %w", err)
	}
	file := append(make([]byte, 0, len(pngHeader)+e.compressed.Len()+24), pngHeader...)
	return appendChunk(appendChunk(file, "IDAT", e.compressed.Bytes()), "IEND", nil), nil
}

// quantizeRow works in blocks of 8 pixels, because most blocks have one color.
func (e *pngEncoder) quantizeRow(indexes *[Size]byte, pixels *[4 * Size]byte) {
	for x := 0; x < Size; x += 8 {
		block := (*[32]byte)(pixels[4*x:])
		first := binary.LittleEndian.Uint32(block[:])
		pair := uint64(first)<<32 | uint64(first)
		if binary.LittleEndian.Uint64(block[0:]) == pair && binary.LittleEndian.Uint64(block[8:]) == pair &&
			binary.LittleEndian.Uint64(block[16:]) == pair && binary.LittleEndian.Uint64(block[24:]) == pair {
			binary.LittleEndian.PutUint64(indexes[x:], uint64(e.cache.getIndex(first))*0x0101010101010101)
			continue
		}
		for offset := range 8 {
			indexes[x+offset] = e.cache.getIndex(binary.LittleEndian.Uint32(block[4*offset:]))
		}
	}
}

// pngHeader is everything before the image data, which is the same for all tiles.
var pngHeader = buildPNGHeader()

func buildPNGHeader() []byte {
	const bitDepth, indexedColorType = 8, 3
	imageHeader := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, Size), Size)
	imageHeader = append(imageHeader, bitDepth, indexedColorType, 0, 0, 0)
	var colors []byte
	for _, entry := range palette {
		colors = append(colors, entry.R, entry.G, entry.B)
	}
	return appendChunk(appendChunk([]byte(pngSignature), "IHDR", imageHeader), "PLTE", colors)
}

func appendChunk(file []byte, chunkType string, data []byte) []byte {
	file = binary.BigEndian.AppendUint32(file, uint32(len(data)))
	start := len(file)
	file = append(append(file, chunkType...), data...)
	return binary.BigEndian.AppendUint32(file, crc32.ChecksumIEEE(file[start:]))
}
