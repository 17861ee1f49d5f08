package basemap

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/datadir"
	"sassafras/internal/tiles"
)

// A map directory holds these, beside the road graph and the region's tiles that datadir names.
const (
	manifestFileName       = "map.json"
	featuresFileName       = "features.bin"
	elevationDirectoryName = "elevation"

	manifestFormatVersion = 1
)

// manifest describes a map directory.
type manifest struct {
	FormatVersion int `json:"formatVersion"`
	// ContentHash covers everything that tiles are rendered from.
	ContentHash  string    `json:"contentHash"`
	Bound        orb.Bound `json:"bound"`
	HasElevation bool      `json:"hasElevation"`
	// StyleVersion is the style that the region's tiles were rendered in.
	StyleVersion int `json:"styleVersion"`
}

func (m manifest) writeFile(mapPath string) error {
	content, err := json.MarshalIndent(m, "", "  ")
	if err != nil {
		return fmt.Errorf("encode map manifest: %w", err)
	}
	return datadir.WriteFileAtomically(filepath.Join(mapPath, manifestFileName), content)
}

func readManifest(mapPath string) (manifest, error) {
	path := filepath.Join(mapPath, manifestFileName)
	content, err := os.ReadFile(path)
	if err != nil {
		return manifest{}, fmt.Errorf("read map manifest: %w; run `sassafras map import` again", err)
	}
	var result manifest
	if err := json.Unmarshal(content, &result); err != nil {
		return manifest{}, fmt.Errorf("read map manifest %s: %w; run `sassafras map import` again", path, err)
	}
	if result.FormatVersion != manifestFormatVersion {
		return manifest{}, fmt.Errorf("map %s has format version %d, expected %d; run `sassafras map import` again",
			mapPath, result.FormatVersion, manifestFormatVersion)
	}
	return result, nil
}

// getID includes the running program's style too, because that renders the preserves' tiles.
func (m manifest) getID() string {
	return fmt.Sprintf("%s-%d-%d", m.ContentHash, m.StyleVersion, tiles.StyleVersion)
}

// hashContent returns a digest of bound and of the names and contents of the files at paths.
func hashContent(bound orb.Bound, paths []string) (string, error) {
	digest := sha256.New()
	fmt.Fprintln(digest, bound.Min, bound.Max)
	for _, path := range paths {
		file, err := os.Open(path)
		if err != nil {
			return "", fmt.Errorf("hash map content: %w", err)
		}
		fmt.Fprintln(digest, filepath.Base(path))
		_, err = io.Copy(digest, file)
		if err := errors.Join(err, file.Close()); err != nil {
			return "", fmt.Errorf("hash map content: %w", err)
		}
	}
	return hex.EncodeToString(digest.Sum(nil)[:16]), nil
}

func getRegionTilePath(mapPath string, tile maptile.Tile) string {
	return filepath.Join(datadir.RegionTilesPath(mapPath),
		strconv.Itoa(int(tile.Z)), strconv.Itoa(int(tile.X)), strconv.Itoa(int(tile.Y))+".png")
}
