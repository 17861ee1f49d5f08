package mapfeatures

import (
	"bufio"
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"iter"
	"os"

	"github.com/paulmach/orb"
)

// A feature file is the signature, the format version, and records up to an end record of class
// ClassNone. A record is a fixed-size header, so that a reader can skip it unparsed, and a body:
//
//	header  class (1 byte), bound (4 int32), body size (uint32); little-endian
//	body    see appendBody
const (
	fileSignature    = "sassafras-features"
	formatVersion    = 1
	recordHeaderSize = 1 + 4*4 + 4
	bufferSize       = 1 << 20
)

// ErrUnreadableFile means that a feature file is damaged or has another format version.
var ErrUnreadableFile = errors.New("damaged or of another format version; run `sassafras map import` again")

// Filter selects features by class and by bound in world units.
type Filter func(class Class, bound orb.Bound) bool

// WriteFile creates the feature file at path from sources, and returns the number of features.
func WriteFile(ctx context.Context, path string, sources ...iter.Seq[Feature]) (int, error) {
	file, err := os.Create(path)
	if err != nil {
		return 0, fmt.Errorf("write features: %w", err)
	}
	featureCount, err := writeRecords(ctx, bufio.NewWriterSize(file, bufferSize), sources)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return 0, fmt.Errorf("write features %s: %w", path, err)
	}
	return featureCount, nil
}

func writeRecords(ctx context.Context, writer *bufio.Writer, sources []iter.Seq[Feature]) (int, error) {
	if _, err := writer.Write(append([]byte(fileSignature), formatVersion)); err != nil {
		return 0, err
	}
	featureCount := 0
	var record, body []byte
	for _, features := range sources {
		for feature := range features {
			body = appendBody(body[:0], feature)
			record = append(appendRecordHeader(record[:0], feature.Class, feature.Parts.Bound(), len(body)), body...)
			if _, err := writer.Write(record); err != nil {
				return 0, err
			}
			if err := ctx.Err(); err != nil {
				return 0, err
			}
			featureCount++
		}
	}
	if _, err := writer.Write(appendRecordHeader(nil, ClassNone, orb.Bound{}, 0)); err != nil {
		return 0, err
	}
	return featureCount, writer.Flush()
}

// ReadFile returns the features of the file at path that isIncluded accepts, in the order written.
// The others are not decoded, so memory use depends on the selection and not on the file.
func ReadFile(path string, isIncluded Filter) ([]Feature, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("read features: %w", err)
	}
	defer file.Close()

	features, err := readRecords(bufio.NewReaderSize(file, bufferSize), isIncluded)
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		err = ErrUnreadableFile
	}
	if err != nil {
		return nil, fmt.Errorf("read features %s: %w", path, err)
	}
	return features, nil
}

func readRecords(reader *bufio.Reader, isIncluded Filter) ([]Feature, error) {
	fileHeader := make([]byte, len(fileSignature)+1)
	if _, err := io.ReadFull(reader, fileHeader); err != nil {
		return nil, err
	}
	if !bytes.Equal(fileHeader, append([]byte(fileSignature), formatVersion)) {
		return nil, ErrUnreadableFile
	}

	var features []Feature
	var body bytes.Buffer
	header := make([]byte, recordHeaderSize)
	for {
		if _, err := io.ReadFull(reader, header); err != nil {
			return nil, err
		}
		class, bound, bodySize := parseRecordHeader(header)
		switch {
		case class == ClassNone:
			return features, nil
		case class >= ClassCount:
			return nil, ErrUnreadableFile
		case !isIncluded(class, bound):
			if _, err := reader.Discard(bodySize); err != nil {
				return nil, err
			}
			continue
		}
		body.Reset()
		if _, err := io.CopyN(&body, reader, int64(bodySize)); err != nil {
			return nil, err
		}
		feature, err := parseBody(class, body.Bytes())
		if err != nil {
			return nil, err
		}
		features = append(features, feature)
	}
}

func appendRecordHeader(buffer []byte, class Class, bound orb.Bound, bodySize int) []byte {
	buffer = append(buffer, byte(class))
	for _, value := range [...]float64{bound.Min.X(), bound.Min.Y(), bound.Max.X(), bound.Max.Y()} {
		buffer = binary.LittleEndian.AppendUint32(buffer, uint32(int32(value)))
	}
	return binary.LittleEndian.AppendUint32(buffer, uint32(bodySize))
}

func parseRecordHeader(header []byte) (class Class, bound orb.Bound, bodySize int) {
	getField := func(index int) float64 {
		return float64(int32(binary.LittleEndian.Uint32(header[1+4*index:])))
	}
	bound = orb.Bound{Min: orb.Point{getField(0), getField(1)}, Max: orb.Point{getField(2), getField(3)}}
	return Class(header[0]), bound, int(getField(4))
}
