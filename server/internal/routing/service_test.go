package routing

import (
	"context"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
)

var (
	west    = orb.Point{-75.50, 40}
	parking = orb.Point{-75.49, 40}
	east    = orb.Point{-75.48, 40}
)

// importRoad writes a map with one named road from west to east, and returns its path.
func importRoad(t *testing.T, name string) string {
	t.Helper()
	var builder osmdata.Builder
	builder.Add(&osm.Node{ID: 1, Lon: west.Lon(), Lat: west.Lat()})
	builder.Add(&osm.Node{ID: 2, Lon: east.Lon(), Lat: east.Lat()})
	builder.Add(&osm.Way{
		ID:    1,
		Nodes: osm.WayNodes{{ID: 1}, {ID: 2}},
		Tags:  osm.Tags{{Key: "highway", Value: "primary"}, {Key: "name", Value: name}},
	})
	mapPath := t.TempDir()
	_, err := BuildGraph(t.Context(), builder.Build(), datadir.RoadGraphPath(mapPath))
	require.NoError(t, err)
	return mapPath
}

func loadRoad(t *testing.T, name string) *Service {
	t.Helper()
	service := NewService()
	require.NoError(t, service.Load(t.Context(), importRoad(t, name), []orb.Point{parking}))
	return service
}

func getFirstStep(t *testing.T, service *Service) string {
	t.Helper()
	route, err := service.FindRoute(t.Context(), west, parking)
	require.NoError(t, err)
	return route.Steps[0].Text
}

func occupySearchSlots(service *Service) {
	for range maxConcurrentSearches {
		service.searchSlots <- struct{}{}
	}
}

func TestThereIsNoRouteBeforeAMapIsLoaded(t *testing.T) {
	_, err := NewService().FindRoute(t.Context(), west, parking)

	require.ErrorIs(t, err, ErrMapNotImported)
}

func TestLoadSwitchesToANewMap(t *testing.T) {
	service := loadRoad(t, "Old Road")

	require.NoError(t, service.Load(t.Context(), importRoad(t, "New Road"), []orb.Point{parking}))

	require.Equal(t, "Head east on New Road", getFirstStep(t, service))
}

func TestThePreviousMapStaysInUseWhenLoadFails(t *testing.T) {
	service := loadRoad(t, "Old Road")

	require.Error(t, service.Load(t.Context(), t.TempDir(), nil))

	require.Equal(t, "Head east on Old Road", getFirstStep(t, service))
}

func TestLoadKeepsTheTreesOfUnchangedParkingPointsAndDropsTheOthers(t *testing.T) {
	service, mapPath := NewService(), importRoad(t, "Main Street")
	require.NoError(t, service.Load(t.Context(), mapPath, []orb.Point{parking, east}))
	before := service.current.Load().trees

	require.NoError(t, service.Load(t.Context(), mapPath, []orb.Point{parking}))

	after := service.current.Load().trees
	require.Len(t, after, 1)
	for destination, stored := range after {
		require.Same(t, before[destination], stored)
	}
}

func TestAParkingPointOutsideTheRegionDoesNotFailLoad(t *testing.T) {
	require.NoError(t, NewService().Load(t.Context(), importRoad(t, "Main Street"), []orb.Point{{10, 50}}))
}

func TestRequestsSucceedWhileMapsAreLoaded(t *testing.T) {
	service := loadRoad(t, "Old Road")
	ctx, stopRequests := context.WithCancel(t.Context())
	defer stopRequests()
	var requests errgroup.Group
	for _, to := range []orb.Point{parking, east} {
		requests.Go(func() error {
			for ctx.Err() == nil {
				if _, err := service.FindRoute(t.Context(), west, to); err != nil {
					return err
				}
			}
			return nil
		})
	}

	for range 10 {
		require.NoError(t, service.Load(t.Context(), importRoad(t, "New Road"), []orb.Point{parking}))
	}
	stopRequests()

	require.NoError(t, requests.Wait())
}

func TestARouteToAParkingPointNeedsNoSearch(t *testing.T) {
	service := loadRoad(t, "Main Street")
	occupySearchSlots(service)

	require.Equal(t, "Head east on Main Street", getFirstStep(t, service))
}

func TestAnotherDestinationIsRefusedWhileEverySearchSlotIsTaken(t *testing.T) {
	service := loadRoad(t, "Main Street")
	occupySearchSlots(service)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err := service.FindRoute(ctx, west, east)

	require.ErrorIs(t, err, ErrBusy)
}

func TestBuildGraphStopsWhenItsContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := BuildGraph(ctx, &osmdata.Extract{}, datadir.RoadGraphPath(t.TempDir()))

	require.ErrorIs(t, err, context.Canceled)
}
