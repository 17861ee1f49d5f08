package basemap

import (
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"github.com/gofrs/flock"

	"sassafras/internal/datadir"
)

const lockFileName = ".lock"

// ErrImportRunning means that another process is importing into the same data directory.
var ErrImportRunning = errors.New("another map import is running in this data directory; wait for it to finish")

// versionIDPattern matches what newVersionID returns, so that pruning removes nothing else.
var versionIDPattern = regexp.MustCompile(`^\d{8}-\d{6}-[a-z0-9]{6}$`)

// pendingVersion is a map directory that is being written under the import lock.
type pendingVersion struct {
	versions datadir.Versions
	lock     *flock.Flock
	id, path string
}

// beginVersion takes the lock, which the operating system releases if the process is killed.
func beginVersion(versions datadir.Versions) (*pendingVersion, error) {
	if err := os.MkdirAll(string(versions), 0o755); err != nil {
		return nil, fmt.Errorf("create maps directory: %w", err)
	}
	lock := flock.New(filepath.Join(string(versions), lockFileName))
	isLocked, err := lock.TryLock()
	if err != nil {
		return nil, fmt.Errorf("lock maps directory: %w", err)
	}
	if !isLocked {
		return nil, ErrImportRunning
	}
	// What a killed import left behind may hold the disk space that this one needs.
	removeEntries(versions, func(name string) bool { return strings.HasPrefix(name, datadir.TemporaryPrefix) })

	id := newVersionID()
	pending := &pendingVersion{versions: versions, lock: lock, id: id, path: versions.Path(datadir.TemporaryPrefix + id)}
	if err := os.Mkdir(pending.path, 0o755); err != nil {
		pending.release()
		return nil, fmt.Errorf("create map directory: %w", err)
	}
	return pending, nil
}

func newVersionID() string {
	return time.Now().UTC().Format("20060102-150405-") + strings.ToLower(rand.Text()[:6])
}

// commit makes the version current. It keeps the previous one, which a server or a publish may
// still be reading, and removes the older ones.
func (p *pendingVersion) commit() error {
	previousID, err := p.versions.ReadCurrentID()
	if err != nil && !errors.Is(err, datadir.ErrNoCurrentVersion) {
		return err
	}
	if err := os.Rename(p.path, p.versions.Path(p.id)); err != nil {
		return fmt.Errorf("install map: %w", err)
	}
	if err := p.versions.SetCurrentID(p.id); err != nil {
		return err
	}
	removeEntries(p.versions, func(name string) bool {
		return versionIDPattern.MatchString(name) && name != p.id && name != previousID
	})
	return nil
}

// release discards the version unless it was committed, and releases the lock.
func (p *pendingVersion) release() {
	if err := errors.Join(os.RemoveAll(p.path), p.lock.Unlock()); err != nil {
		slog.Warn("clean-up after the map import failed", "error", err)
	}
}

// removeEntries only logs a failure: the entries are unused, and the next import tries again.
func removeEntries(versions datadir.Versions, isUnused func(name string) bool) {
	entries, err := os.ReadDir(string(versions))
	for _, entry := range entries {
		if isUnused(entry.Name()) {
			err = errors.Join(err, os.RemoveAll(versions.Path(entry.Name())))
		}
	}
	if err != nil {
		slog.Warn("removing unused maps failed", "error", err)
	}
}
