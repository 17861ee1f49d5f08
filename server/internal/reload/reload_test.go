package reload

import (
	"context"
	"errors"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

var errUnreadable = errors.New("unreadable")

// recorder is both a Router and a Weather.
type recorder struct {
	mapIDs        []string
	parkingPoints []orb.Point
	preserves     []contract.Preserve
}

func (r *recorder) Load(_ context.Context, mapPath string, parkingPoints []orb.Point) error {
	r.mapIDs, r.parkingPoints = append(r.mapIDs, filepath.Base(mapPath)), parkingPoints
	if filepath.Base(mapPath) == "damaged" {
		return errUnreadable
	}
	return nil
}

func (r *recorder) SetPreserves(preserves []contract.Preserve) { r.preserves = preserves }

func createReloader(t *testing.T) (*Reloader, *recorder) {
	services := &recorder{}
	return &Reloader{
		Directory: datadir.Directory(t.TempDir()),
		Router:    services,
		Weather:   services,
		ReadPreserves: func(releasePath string) ([]contract.Preserve, error) {
			if filepath.Base(releasePath) == "damaged" {
				return nil, errUnreadable
			}
			return []contract.Preserve{{ID: filepath.Base(releasePath), ParkingLat: 40, ParkingLng: -75}}, nil
		},
	}, services
}

func TestEmptyDirectoryLoadsNothing(t *testing.T) {
	reloader, services := createReloader(t)

	require.NoError(t, reloader.LoadEssentials(t.Context()))

	assert.Equal(t, &recorder{}, services)
}

func TestRouterReloadsOnceForEachMapOrRelease(t *testing.T) {
	reloader, services := createReloader(t)
	require.NoError(t, reloader.Directory.Maps().SetCurrentID("first"))
	require.NoError(t, reloader.Directory.Releases().SetCurrentID("release"))
	require.NoError(t, reloader.LoadEssentials(t.Context()))
	require.NoError(t, reloader.reloadRouter(t.Context()))
	require.NoError(t, reloader.reloadRouter(t.Context()))
	require.NoError(t, reloader.Directory.Maps().SetCurrentID("second"))
	require.NoError(t, reloader.reloadRouter(t.Context()))

	assert.Equal(t, []string{"first", "first", "second"}, services.mapIDs)
	assert.Equal(t, []orb.Point{{-75, 40}}, services.parkingPoints)
}

func TestDamagedReleaseKeepsThePreviousPreserves(t *testing.T) {
	reloader, services := createReloader(t)
	require.NoError(t, reloader.Directory.Releases().SetCurrentID("good"))
	require.NoError(t, reloader.reloadRelease(t.Context()))
	require.NoError(t, reloader.Directory.Releases().SetCurrentID("damaged"))

	assert.ErrorIs(t, reloader.reloadRelease(t.Context()), errUnreadable)
	assert.Equal(t, "good", services.preserves[0].ID)
}

func TestDamagedMapIsNotReadOnEveryPoll(t *testing.T) {
	reloader, services := createReloader(t)
	require.NoError(t, reloader.Directory.Maps().SetCurrentID("damaged"))

	assert.ErrorIs(t, reloader.reloadRouter(t.Context()), errUnreadable)
	assert.ErrorIs(t, reloader.reloadRouter(t.Context()), errUnreadable)
	assert.Len(t, services.mapIDs, 1)
}
