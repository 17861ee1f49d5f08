// Package datadir names the paths under DATA_DIRECTORY, which commands write and replicas read.
package datadir

import "path/filepath"

// Directory is the path of a data directory.
type Directory string

// Maps holds one immutable directory for each imported map.
func (d Directory) Maps() Versions {
	return Versions(filepath.Join(string(d), "maps"))
}

// Releases holds one immutable directory for each published release.
func (d Directory) Releases() Versions {
	return Versions(filepath.Join(string(d), "releases"))
}

// FilesPath is the directory of content-hashed pack parts and photos, served at /files.
func (d Directory) FilesPath() string {
	return filepath.Join(string(d), "files")
}

// PreserveTilesPath is the directory of content-hashed tile trees, served at /tiles/preserves.
func (d Directory) PreserveTilesPath() string {
	return filepath.Join(string(d), "tiles", "preserves")
}

// FeedPath is the directory within releasePath that is served at /feed.
func FeedPath(releasePath string) string {
	return filepath.Join(releasePath, "feed")
}

// RegionTilesPath is the directory within mapPath that is served at /tiles/region.
func RegionTilesPath(mapPath string) string {
	return filepath.Join(mapPath, "tiles")
}

// RoadGraphPath is the road graph file within mapPath.
func RoadGraphPath(mapPath string) string {
	return filepath.Join(mapPath, "roads.bin")
}
