package feed

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"sassafras/internal/datadir"
)

const (
	// retentionPeriod is how long a release's files outlive it. The server cannot see which
	// downloads are in progress, so the period is far longer than any download or its retries.
	retentionPeriod = 7 * 24 * time.Hour
	// rollbackDepth is the number of successive rollbacks that stay possible, however old.
	rollbackDepth = 5
)

// prune deletes the releases that are no longer needed, then every file that no remaining release
// refers to, which includes whatever a killed publish left. The caller holds the publish lock.
func prune(directory datadir.Directory, currentID string, now time.Time) error {
	records, err := findRetainedRecords(directory.Releases(), currentID, now)
	if err != nil {
		return err
	}
	fileNames, hashes := map[string]bool{}, map[string]bool{}
	for _, retained := range records {
		for _, name := range retained.FileNames {
			fileNames[name], hashes[strings.TrimSuffix(name, filepath.Ext(name))] = true, true
		}
	}
	if err := removeEntries(string(directory.Releases()), func(entry fs.DirEntry) bool {
		_, isRetained := records[entry.Name()]
		return isRetained || (!entry.IsDir() && !strings.HasPrefix(entry.Name(), datadir.TemporaryPrefix))
	}); err != nil {
		return err
	}
	return errors.Join(
		removeEntries(directory.FilesPath(), func(entry fs.DirEntry) bool { return fileNames[entry.Name()] }),
		removeEntries(directory.PreserveTilesPath(), func(entry fs.DirEntry) bool { return hashes[entry.Name()] }),
	)
}

// findRetainedRecords returns the releases that were current within retentionPeriod, and the
// targets of the next rollbackDepth rollbacks.
func findRetainedRecords(releases datadir.Versions, currentID string, now time.Time) (map[string]record, error) {
	records := map[string]record{}
	retainChain := func(getNextID func(current record, depth int) string) error {
		for id, depth := currentID, 0; id != ""; depth++ {
			current, err := readRecord(releases, id)
			if errors.Is(err, fs.ErrNotExist) && depth > 0 {
				return nil
			}
			if err != nil {
				return err
			}
			records[id] = current
			id = getNextID(current, depth)
		}
		return nil
	}
	err := errors.Join(
		retainChain(func(current record, _ int) string {
			if now.Sub(current.CreatedAt) > retentionPeriod {
				return ""
			}
			return current.SupersededID
		}),
		retainChain(func(current record, depth int) string {
			if depth == rollbackDepth {
				return ""
			}
			return current.RollbackID
		}),
	)
	return records, err
}

// removeEntries deletes each entry of the directory at path that isRetained rejects.
func removeEntries(path string, isRetained func(fs.DirEntry) bool) error {
	entries, err := os.ReadDir(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("prune: %w", err)
	}
	for _, entry := range entries {
		if isRetained(entry) {
			continue
		}
		// Renaming first keeps a killed prune from leaving half a tile tree or release under its own name.
		temporaryPath := filepath.Join(path, datadir.TemporaryPrefix+"pruned-"+entry.Name())
		if err := os.Rename(filepath.Join(path, entry.Name()), temporaryPath); err != nil {
			return fmt.Errorf("prune: %w", err)
		}
		if err := os.RemoveAll(temporaryPath); err != nil {
			return fmt.Errorf("prune: %w", err)
		}
	}
	return nil
}
