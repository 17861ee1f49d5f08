// Package reload keeps the routing and weather services on the current map and release.
package reload

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/paulmach/orb"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/poll"
)

const (
	pollInterval = 300 * time.Millisecond
	// routerRetryInterval keeps a damaged road graph from being read on every poll.
	routerRetryInterval = 30 * time.Second
)

// Router is the part of the routing service that follows the data directory.
type Router interface {
	Load(ctx context.Context, mapPath string, parkingPoints []orb.Point) error
}

// Weather is the part of the weather service that follows the data directory.
type Weather interface {
	SetPreserves(preserves []contract.Preserve)
}

// Reloader polls Directory. A map or release that cannot be read leaves the previous one in use.
type Reloader struct {
	Directory     datadir.Directory
	Router        Router
	Weather       Weather
	ReadPreserves func(releasePath string) ([]contract.Preserve, error)

	// mutex guards release, which the release loop writes and the router loop reads.
	mutex   sync.Mutex
	release release
	// The versions that Router was last asked to load, and the result.
	routerMapID     string
	routerReleaseID string
	routerErr       error
	routerRetryAt   time.Time
}

type release struct {
	id            string
	parkingPoints []orb.Point
}

// LoadEssentials loads the preserves and the road graph, so that the first request can be answered.
// Run does the slow rest, which only makes routes faster.
func (r *Reloader) LoadEssentials(ctx context.Context) error {
	// The router goes first, while there are no parking points to build trees for.
	routerErr := r.reloadRouter(ctx)
	return errors.Join(routerErr, r.reloadRelease(ctx))
}

// Run follows the data directory until ctx ends. The router has its own loop, because it can take a minute.
func (r *Reloader) Run(ctx context.Context) {
	var loops sync.WaitGroup
	loops.Go(func() { poll.Run(ctx, "load release", pollInterval, r.reloadRelease) })
	loops.Go(func() { poll.Run(ctx, "load road graph", pollInterval, r.reloadRouter) })
	loops.Wait()
}

func (r *Reloader) reloadRelease(context.Context) error {
	id, err := readOptionalID(r.Directory.Releases())
	if err != nil || id == "" || id == r.getRelease().id {
		return err
	}
	preserves, err := r.ReadPreserves(r.Directory.Releases().Path(id))
	if err != nil {
		return err
	}
	r.Weather.SetPreserves(preserves)

	parkingPoints := make([]orb.Point, len(preserves))
	for index, preserve := range preserves {
		parkingPoints[index] = orb.Point{preserve.ParkingLng, preserve.ParkingLat}
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.release = release{id: id, parkingPoints: parkingPoints}
	slog.Info("loaded release", "release", id, "preserveCount", len(preserves))
	return nil
}

func (r *Reloader) reloadRouter(ctx context.Context) error {
	mapID, err := readOptionalID(r.Directory.Maps())
	if err != nil || mapID == "" {
		return err
	}
	release := r.getRelease()
	isUnchanged := mapID == r.routerMapID && release.id == r.routerReleaseID
	if isUnchanged && (r.routerErr == nil || time.Now().Before(r.routerRetryAt)) {
		return r.routerErr
	}
	r.routerMapID, r.routerReleaseID = mapID, release.id
	r.routerErr = r.Router.Load(ctx, r.Directory.Maps().Path(mapID), release.parkingPoints)
	r.routerRetryAt = time.Now().Add(routerRetryInterval)
	if r.routerErr == nil {
		slog.Info("loaded road graph", "map", mapID, "parkingPointCount", len(release.parkingPoints))
	}
	return r.routerErr
}

func (r *Reloader) getRelease() release {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.release
}

// readOptionalID returns the empty string when versions has no current version.
func readOptionalID(versions datadir.Versions) (string, error) {
	id, err := versions.ReadCurrentID()
	if errors.Is(err, datadir.ErrNoCurrentVersion) {
		return "", nil
	}
	return id, err
}
