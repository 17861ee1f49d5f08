package roadgraph

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"os"
	"slices"
)

// A graph file is little-endian: a fileHeader, each section as a uint64 element count followed by
// its elements, and the CRC-32 of all that.
const formatVersion = 1

// chunkLength bounds the buffer that encoding/binary allocates, in elements.
const chunkLength = 1 << 14

var fileMagic = [8]byte{'S', 'A', 'S', 'R', 'O', 'A', 'D', 'S'}

// The causes for which ReadFile refuses a file.
var (
	ErrFormatVersion = errors.New("unsupported road graph format version")
	ErrCorrupt       = errors.New("road graph is corrupt")
)

type fileHeader struct {
	Magic   [8]byte
	Version uint32
}

type section interface {
	write(writer io.Writer) error
	read(reader io.Reader, fileSize int64) error
}

func (g *Graph) getSections() []section {
	return []section{
		newSection(&g.Junctions), newSection(&g.Exits), newSection(&g.Turns), newSection(&g.Segments),
		newSection(&g.Components), newSection(&g.Points), newSection(&g.Roads), newSection(&g.Text),
		newSection(&g.TextOffsets), newSection(&g.CellEntries),
	}
}

// WriteFile stores g at path.
func (g *Graph) WriteFile(path string) error {
	file, err := os.Create(path)
	if err != nil {
		return fmt.Errorf("write road graph: %w", err)
	}
	if err := errors.Join(g.encode(file), file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write road graph %s: %w", path, err)
	}
	return nil
}

// ReadFile loads the graph that WriteFile stored at path.
func ReadFile(path string) (*Graph, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("read road graph: %w", err)
	}
	defer file.Close()

	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("read road graph: %w", err)
	}
	graph := &Graph{}
	err = graph.decode(bufio.NewReader(file), info.Size())
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		err = fmt.Errorf("%w: the file is truncated", ErrCorrupt)
	}
	if err != nil {
		return nil, fmt.Errorf("read road graph %s: %w", path, err)
	}
	return graph, nil
}

func (g *Graph) encode(file io.Writer) error {
	checksum := crc32.NewIEEE()
	writer := io.MultiWriter(file, checksum)
	if err := binary.Write(writer, binary.LittleEndian, fileHeader{fileMagic, formatVersion}); err != nil {
		return err
	}
	for _, section := range g.getSections() {
		if err := section.write(writer); err != nil {
			return err
		}
	}
	return binary.Write(file, binary.LittleEndian, checksum.Sum32())
}

func (g *Graph) decode(file io.Reader, fileSize int64) error {
	checksum := crc32.NewIEEE()
	reader := io.TeeReader(file, checksum)
	var header fileHeader
	if err := binary.Read(reader, binary.LittleEndian, &header); err != nil {
		return err
	}
	if header.Magic != fileMagic {
		return fmt.Errorf("%w: the file has no road graph header", ErrCorrupt)
	}
	if header.Version != formatVersion {
		return fmt.Errorf("%w %d, expected %d: run `sassafras map import` again", ErrFormatVersion, header.Version, formatVersion)
	}
	for _, section := range g.getSections() {
		if err := section.read(reader, fileSize); err != nil {
			return err
		}
	}
	var expectedChecksum uint32
	if err := binary.Read(file, binary.LittleEndian, &expectedChecksum); err != nil {
		return err
	}
	if checksum.Sum32() != expectedChecksum {
		return fmt.Errorf("%w: checksum mismatch", ErrCorrupt)
	}
	return nil
}

type sliceSection[Element any] struct {
	elements *[]Element
}

func newSection[Element any](elements *[]Element) section {
	return sliceSection[Element]{elements}
}

func (s sliceSection[Element]) write(writer io.Writer) error {
	if err := binary.Write(writer, binary.LittleEndian, uint64(len(*s.elements))); err != nil {
		return err
	}
	for chunk := range slices.Chunk(*s.elements, chunkLength) {
		if err := binary.Write(writer, binary.LittleEndian, chunk); err != nil {
			return err
		}
	}
	return nil
}

func (s sliceSection[Element]) read(reader io.Reader, fileSize int64) error {
	var count uint64
	if err := binary.Read(reader, binary.LittleEndian, &count); err != nil {
		return err
	}
	if count > uint64(fileSize)/uint64(binary.Size(new(Element))) {
		return io.ErrUnexpectedEOF
	}
	*s.elements = make([]Element, count)
	for chunk := range slices.Chunk(*s.elements, chunkLength) {
		if err := binary.Read(reader, binary.LittleEndian, chunk); err != nil {
			return err
		}
	}
	return nil
}
