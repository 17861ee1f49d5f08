package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/gofrs/flock"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

const (
	cacheFormatVersion = 1
	lockPollInterval   = 25 * time.Millisecond
)

// sharedCache is a directory with one snapshot file for each preserve. Replicas share the data
// directory, so the cache depends on neither Redis nor PostgreSQL.
type sharedCache string

type cacheFile struct {
	Version  int                      `json:"version"`
	Point    point                    `json:"point"`
	Snapshot contract.WeatherSnapshot `json:"snapshot"`
}

// read returns nil when preserveID has no snapshot of location in the current format.
func (c sharedCache) read(preserveID string, location point) (*contract.WeatherSnapshot, error) {
	content, err := os.ReadFile(c.getPath(preserveID, ".json"))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read cached snapshot: %w", err)
	}
	var file cacheFile
	if err := json.Unmarshal(content, &file); err != nil {
		return nil, fmt.Errorf("decode cached snapshot: %w", err)
	}
	if file.Version != cacheFormatVersion || file.Point != location {
		return nil, nil
	}
	return &file.Snapshot, nil
}

func (c sharedCache) write(location point, snapshot contract.WeatherSnapshot) error {
	content, err := json.Marshal(cacheFile{Version: cacheFormatVersion, Point: location, Snapshot: snapshot})
	if err != nil {
		return fmt.Errorf("encode snapshot: %w", err)
	}
	return datadir.WriteFileAtomically(c.getPath(snapshot.PreserveID, ".json"), content)
}

// lock waits until no other replica is fetching preserveID. The operating system releases the lock
// of a process that is killed.
func (c sharedCache) lock(ctx context.Context, preserveID string) (*flock.Flock, error) {
	if err := os.MkdirAll(string(c), 0o755); err != nil {
		return nil, fmt.Errorf("create cache directory: %w", err)
	}
	fileLock := flock.New(c.getPath(preserveID, ".lock"))
	if _, err := fileLock.TryLockContext(ctx, lockPollInterval); err != nil {
		return nil, fmt.Errorf("lock cached snapshot: %w", err)
	}
	return fileLock, nil
}

func (c sharedCache) getPath(preserveID, extension string) string {
	return filepath.Join(string(c), preserveID+extension)
}
