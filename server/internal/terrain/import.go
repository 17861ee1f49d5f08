package terrain

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/paulmach/orb"
)

// Source is a directory of SRTM files whose names and sizes have been checked.
type Source struct {
	directory   string
	pathsByCell map[cell]string
}

// OpenSource lists the .hgt files in directory. It fails if there is none, or if one has a name or
// size that no SRTM file has.
func OpenSource(directory string) (*Source, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read elevation directory: %w", err)
	}
	source := &Source{directory: directory, pathsByCell: map[cell]string{}}
	for _, entry := range entries {
		// macOS writes a hidden "._" companion for each file on a foreign file system.
		if strings.HasPrefix(entry.Name(), ".") || !strings.EqualFold(filepath.Ext(entry.Name()), ".hgt") {
			continue
		}
		path := filepath.Join(directory, entry.Name())
		fileCell, isValid := parseFileName(entry.Name())
		if !isValid {
			return nil, fmt.Errorf("read elevation %s: the name must be the southwest corner, as in N39W076.hgt", path)
		}
		if otherPath, isDuplicate := source.pathsByCell[fileCell]; isDuplicate {
			return nil, fmt.Errorf("read elevation %s: %s covers the same area; remove one of them", path, otherPath)
		}
		if _, err := getIntervalCount(path); err != nil {
			return nil, err
		}
		source.pathsByCell[fileCell] = path
	}
	if len(source.pathsByCell) == 0 {
		return nil, fmt.Errorf("elevation directory %s contains no .hgt file; unzip downloaded archives first", directory)
	}
	return source, nil
}

// Import copies the files that overlap bound to outputDirectory with their voids filled, and
// returns the sorted paths of the copies. It fails if no file overlaps bound.
func (s *Source) Import(ctx context.Context, bound orb.Bound, outputDirectory string) ([]string, error) {
	var outputPaths []string
	for fileCell, path := range s.pathsByCell {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		if !fileCell.getBound().Intersects(bound) {
			continue
		}
		grid, err := readHeightGrid(path)
		if err != nil {
			return nil, err
		}
		if err := grid.fillVoids(); err != nil {
			return nil, fmt.Errorf("read elevation %s: %w", path, err)
		}
		corner, _, _ := strings.Cut(filepath.Base(path), ".")
		outputPath := filepath.Join(outputDirectory, strings.ToUpper(corner)+".hgt")
		if err := grid.writeFile(outputPath); err != nil {
			return nil, err
		}
		outputPaths = append(outputPaths, outputPath)
	}
	if len(outputPaths) == 0 {
		return nil, fmt.Errorf("no .hgt file in %s overlaps the extract (latitude %.2f to %.2f, longitude %.2f to %.2f)",
			s.directory, bound.Min.Lat(), bound.Max.Lat(), bound.Min.Lon(), bound.Max.Lon())
	}
	slices.Sort(outputPaths)
	return outputPaths, nil
}
