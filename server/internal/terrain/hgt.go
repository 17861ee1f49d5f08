// Package terrain reads SRTM elevation files and interpolates a smooth surface from them.
package terrain

import (
	"encoding/binary"
	"fmt"
	"math"
	"os"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"sassafras/internal/datadir"
)

const (
	voidSample = -32768
	// Samples outside the range of land elevations come from a damaged or byte-swapped file.
	minMeters, maxMeters = -500, 9000
)

// intervalCounts are the sample intervals per degree of 3 and 1 arc-second files.
var intervalCounts = []int{1200, 3600}

// fileNamePattern also matches NASA's longer names, such as N39W076.SRTMGL1.hgt.
var fileNamePattern = regexp.MustCompile(`^([NS])(\d{2})([EW])(\d{3})(\..+)?\.HGT$`)

// cell is the square degree that one file covers, identified by its southwest corner.
type cell struct {
	lng, lat int
}

func parseFileName(name string) (cell, bool) {
	match := fileNamePattern.FindStringSubmatch(strings.ToUpper(name))
	if match == nil {
		return cell{}, false
	}
	lat, latErr := strconv.Atoi(match[2])
	lng, lngErr := strconv.Atoi(match[4])
	if match[1] == "S" {
		lat = -lat
	}
	if match[3] == "W" {
		lng = -lng
	}
	return cell{lng: lng, lat: lat}, latErr == nil && lngErr == nil
}

func (c cell) getBound() orb.Bound {
	return orb.Bound{
		Min: orb.Point{float64(c.lng), float64(c.lat)},
		Max: orb.Point{float64(c.lng + 1), float64(c.lat + 1)},
	}
}

// heightGrid is the content of one file: size rows of size samples in meters, north to south and
// west to east. Its edge samples repeat those of the adjacent files.
type heightGrid struct {
	size    int
	samples []int16
}

// getIntervalCount returns the sample intervals per degree of the file at path, from its size.
func getIntervalCount(path string) (int, error) {
	info, err := os.Stat(path)
	if err != nil {
		return 0, fmt.Errorf("read elevation: %w", err)
	}
	for _, count := range intervalCounts {
		if info.Size() == int64(2*(count+1)*(count+1)) {
			return count, nil
		}
	}
	return 0, fmt.Errorf("read elevation %s: size is %d bytes, expected 2884802 (3 arc-seconds) or 25934402 (1 arc-second); "+
		"the file is truncated, compressed or not SRTM", path, info.Size())
}

func readHeightGrid(path string) (heightGrid, error) {
	intervalCount, err := getIntervalCount(path)
	if err != nil {
		return heightGrid{}, err
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return heightGrid{}, fmt.Errorf("read elevation: %w", err)
	}
	size := intervalCount + 1
	grid := heightGrid{size: size, samples: make([]int16, size*size)}
	if _, err := binary.Decode(content, binary.BigEndian, grid.samples); err != nil {
		return heightGrid{}, fmt.Errorf("read elevation %s: %w", path, err)
	}
	return grid, nil
}

func (g heightGrid) writeFile(path string) error {
	content, err := binary.Append(nil, binary.BigEndian, g.samples)
	if err != nil {
		return fmt.Errorf("write elevation %s: %w", path, err)
	}
	return datadir.WriteFileAtomically(path, content)
}

// interpolate returns the bilinear elevation at a fractional column and row, both below size-1.
func (g heightGrid) interpolate(column, row float64) float64 {
	offset := int(row)*g.size + int(column)
	xFraction, yFraction := column-math.Floor(column), row-math.Floor(row)
	north := float64(g.samples[offset])*(1-xFraction) + float64(g.samples[offset+1])*xFraction
	south := float64(g.samples[offset+g.size])*(1-xFraction) + float64(g.samples[offset+g.size+1])*xFraction
	return north*(1-yFraction) + south*yFraction
}
