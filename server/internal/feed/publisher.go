// Package feed turns a content catalog into a release: the static files that phones download.
//
// Pack parts are immutable and named by hash, and a release directory is complete before the
// pointer to it is replaced. A publish that is killed at any point leaves the live release as it was.
package feed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/gofrs/flock"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"sassafras/internal/content"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
)

const (
	lockFileName      = "publish.lock"
	lockRetryInterval = 100 * time.Millisecond
)

// ErrNoEarlierRelease means that a rollback has nothing to restore.
var ErrNoEarlierRelease = errors.New("there is no earlier release to roll back to")

// ErrOnlyEventsPublished is the one failure of Publish that changes anything.
var ErrOnlyEventsPublished = errors.New("events were published, but preserves and notices were not; publish again")

// Basemap is the imported map.
type Basemap interface {
	// ID changes whenever tiles or elevations could.
	ID() string
	RenderPreserveTiles(ctx context.Context, boundary orb.MultiPolygon, write func(maptile.Tile, []byte) error) error
	ReadOverviewTiles(ctx context.Context, bound orb.Bound, write func(maptile.Tile, []byte) error) error
	GetElevation(point orb.Point) (meters float64, ok bool)
}

// EventStore holds the published events.
type EventStore interface {
	Publish(ctx context.Context, definitions []events.Definition, dryRun bool) (events.PublishReport, error)
}

// Publisher writes releases to one data directory.
type Publisher struct {
	Directory datadir.Directory
	// Basemap is nil when no map is imported.
	Basemap Basemap
	// Events may be nil when the catalog has no events file.
	Events EventStore
	Now    func() time.Time
	// Progress receives a line before each slow step.
	Progress io.Writer
}

// Publish makes catalog the live content and returns what changed. With dryRun it returns the
// same changes and errors, and writes nothing.
func (p Publisher) Publish(ctx context.Context, catalog content.Catalog, dryRun bool) (Changes, error) {
	if !dryRun {
		lock, err := p.acquireLock(ctx)
		if err != nil {
			return Changes{}, err
		}
		defer lock.Close()
	}
	// A refusal, or a database that is down, should not have to wait for tiles.
	eventChanges, err := p.publishEvents(ctx, catalog, true)
	if err != nil {
		return Changes{}, err
	}
	current, err := readCurrentRelease(p.Directory.Releases())
	if err != nil {
		return Changes{}, err
	}
	if !catalog.HasNoticesFile && current.hasUnexpiredNotices(p.Now()) {
		return Changes{}, ErrNoticesFileMissing
	}

	store := partStore{directory: p.Directory, isReadOnly: dryRun}
	next, err := newBuilder(p, store, current.record.Assets).buildRelease(ctx, catalog)
	if err != nil {
		return Changes{}, err
	}
	if err := assignVersions(&next, current, store, p.Now()); err != nil {
		return Changes{}, err
	}
	changes := compareReleases(current, next)
	changes.Events, changes.Warnings = eventChanges, describeExpiredAdditions(changes.Notices, p.Now())
	if dryRun {
		return changes, nil
	}

	next.record.RollbackID = current.id
	if !changes.hasRestorableChanges() && current.record.RollbackID != "" {
		// A rollback restores neither notices nor events, so it skips releases that changed nothing else.
		next.record.RollbackID = current.record.RollbackID
	}
	if err := errors.Join(writeRelease(p.Directory.Releases(), next), ctx.Err()); err != nil {
		return Changes{}, err
	}
	// Events commit just before the switch, which is the step least likely to fail. An interrupt is
	// ignored from here on, since it could cancel the wait for a commit that then succeeds.
	if changes.Events, err = p.publishEvents(context.WithoutCancel(ctx), catalog, false); err != nil {
		return Changes{}, err
	}
	if changes, err = p.activateRelease(next.id, changes); err != nil && catalog.HasEventsFile {
		return Changes{}, fmt.Errorf("%w: %w", ErrOnlyEventsPublished, err)
	}
	return changes, err
}

// Rollback restores the preserves and organization text that preceded the last change to them,
// under higher versions. It keeps the current notices and does not touch events.
func (p Publisher) Rollback(ctx context.Context) (Changes, error) {
	lock, err := p.acquireLock(ctx)
	if err != nil {
		return Changes{}, err
	}
	defer lock.Close()

	current, err := readCurrentRelease(p.Directory.Releases())
	if err != nil {
		return Changes{}, err
	}
	if current.record.RollbackID == "" {
		return Changes{}, ErrNoEarlierRelease
	}
	if _, err := os.Stat(p.Directory.Releases().Path(current.record.RollbackID)); errors.Is(err, os.ErrNotExist) {
		return Changes{}, fmt.Errorf("%w: older releases have been pruned", ErrNoEarlierRelease)
	}
	next, err := readRelease(p.Directory.Releases(), current.record.RollbackID)
	if err != nil {
		return Changes{}, err
	}
	next.notices = current.notices
	if err := assignVersions(&next, current, partStore{directory: p.Directory}, p.Now()); err != nil {
		return Changes{}, err
	}
	changes := compareReleases(current, next)
	changes.Warnings = describeOrphanedNotices(next)
	if err := writeRelease(p.Directory.Releases(), next); err != nil {
		return Changes{}, err
	}
	return p.activateRelease(next.id, changes)
}

func (p Publisher) publishEvents(ctx context.Context, catalog content.Catalog, dryRun bool) (events.PublishReport, error) {
	if !catalog.HasEventsFile {
		return events.PublishReport{}, nil
	}
	report, err := p.Events.Publish(ctx, catalog.Events, dryRun)
	if err != nil {
		return events.PublishReport{}, fmt.Errorf("events.csv: %w", err)
	}
	return report, nil
}

// activateRelease makes a written release current and prunes. A failure to prune is added to
// changes as a warning, since the release is live by then.
func (p Publisher) activateRelease(id string, changes Changes) (Changes, error) {
	if err := p.Directory.Releases().SetCurrentID(id); err != nil {
		return Changes{}, err
	}
	if err := prune(p.Directory, id, p.Now()); err != nil {
		changes.Warnings = append(changes.Warnings, fmt.Sprintf("old releases could not be pruned: %v", err))
	}
	return changes, nil
}

// acquireLock waits for other publishes. The operating system releases the lock of a killed process.
func (p Publisher) acquireLock(ctx context.Context) (*flock.Flock, error) {
	if err := os.MkdirAll(string(p.Directory), 0o755); err != nil {
		return nil, fmt.Errorf("create the data directory: %w", err)
	}
	lock := flock.New(filepath.Join(string(p.Directory), lockFileName))
	isLocked, err := lock.TryLock()
	if err == nil && !isLocked {
		fmt.Fprintln(p.Progress, "Waiting for another publish to finish")
		_, err = lock.TryLockContext(ctx, lockRetryInterval)
	}
	if err != nil {
		return nil, fmt.Errorf("lock %s: %w", lock.Path(), err)
	}
	return lock, nil
}
