package osmdata

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"

	"google.golang.org/protobuf/encoding/protowire"
)

// Sizes and BlobHeader field numbers from the PBF specification (fileformat.proto).
const (
	lengthPrefixSize  = 4
	maxBlobHeaderSize = 64 << 10
	maxBlobSize       = 32 << 20
	blobTypeField     = 1
	blobSizeField     = 3
)

var errInvalidBlobHeader = errors.New("invalid block header")

// validateBlocks checks that file is a whole number of PBF blocks, and returns the size of the
// first. The scanner treats an empty file, and some cuts, as a normal end of file.
func validateBlocks(file io.ReaderAt, fileSize int64) (int64, error) {
	if fileSize == 0 {
		return 0, ErrEmpty
	}
	headerBlockSize, err := readBlockSize(file, 0, "OSMHeader")
	if errors.Is(err, errInvalidBlobHeader) {
		return 0, ErrNotPBF
	}
	offset := headerBlockSize
	for err == nil && offset < fileSize {
		var blockSize int64
		blockSize, err = readBlockSize(file, offset, "OSMData")
		offset += blockSize
	}
	switch {
	case errors.Is(err, io.EOF) || offset > fileSize:
		return 0, fmt.Errorf("%w: it ends inside a block, at byte %d", ErrTruncated, fileSize)
	case errors.Is(err, errInvalidBlobHeader):
		return 0, fmt.Errorf("%w: %w at byte %d", ErrCorrupt, err, offset)
	}
	return headerBlockSize, err
}

func readBlockSize(file io.ReaderAt, offset int64, expectedType string) (int64, error) {
	var prefix [lengthPrefixSize]byte
	if _, err := file.ReadAt(prefix[:], offset); err != nil {
		return 0, err
	}
	headerSize := binary.BigEndian.Uint32(prefix[:])
	if headerSize >= maxBlobHeaderSize {
		return 0, errInvalidBlobHeader
	}
	header := make([]byte, headerSize)
	if _, err := file.ReadAt(header, offset+lengthPrefixSize); err != nil {
		return 0, err
	}
	blobType, blobSize, err := parseBlobHeader(header)
	if err != nil || blobType != expectedType || blobSize >= maxBlobSize {
		return 0, errInvalidBlobHeader
	}
	return lengthPrefixSize + int64(headerSize) + int64(blobSize), nil
}

func parseBlobHeader(message []byte) (blobType string, blobSize uint64, err error) {
	for len(message) > 0 {
		field, wireType, fieldSize := protowire.ConsumeField(message)
		if fieldSize < 0 {
			return "", 0, protowire.ParseError(fieldSize)
		}
		value := message[protowire.SizeTag(field):fieldSize]
		switch {
		case field == blobTypeField && wireType == protowire.BytesType:
			blobType, _ = protowire.ConsumeString(value)
		case field == blobSizeField && wireType == protowire.VarintType:
			blobSize, _ = protowire.ConsumeVarint(value)
		}
		message = message[fieldSize:]
	}
	return blobType, blobSize, nil
}
