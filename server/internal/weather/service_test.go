package weather

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sassafras/internal/contract"
)

func TestBaseURLMustBeHTTP(t *testing.T) {
	_, err := NewService(Options{BaseURL: "weather.example"})

	require.ErrorContains(t, err, "NWS_BASE_URL")
}

func TestUnknownPreserveIsNotFound(t *testing.T) {
	_, err := startProvider(t).newService(t).GetSnapshot(t.Context(), "../heron-run")

	require.ErrorIs(t, err, ErrPreserveNotFound)
}

func TestConcurrentRequestsToTwoReplicasShareOneFetch(t *testing.T) {
	provider := startProvider(t)
	dataDirectory := t.TempDir()
	replicas := []*Service{provider.newReplica(t, dataDirectory), provider.newReplica(t, dataDirectory)}

	var group errgroup.Group
	for index := range 100 {
		group.Go(func() error {
			_, err := replicas[index%2].GetSnapshot(t.Context(), testPreserve.ID)
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.Len(t, provider.getRequests(dailyURI), 1)
}

func TestCancelledCallerDoesNotEndTheSharedFetch(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, _ = service.GetSnapshot(ctx, testPreserve.ID)

	requireSnapshot(t, service)

	require.Len(t, provider.getRequests(dailyURI), 1)
}

func TestSnapshotIsFetchedAgainOnlyAfterItsMaximumAge(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)
	requireSnapshot(t, service)

	provider.advanceTime(maxSnapshotAge)
	require.Equal(t, testTime.UTC(), requireSnapshot(t, service).FetchedAt)
	provider.advanceTime(time.Second)
	require.Equal(t, provider.getTime().UTC(), requireSnapshot(t, service).FetchedAt)
}

func TestOutageServesTheLastSnapshotWithItsTrueTimeAfterARestart(t *testing.T) {
	provider := startProvider(t)
	dataDirectory := t.TempDir()
	expected := requireSnapshot(t, provider.newReplica(t, dataDirectory))
	provider.setStatus(dailyURI, http.StatusServiceUnavailable)
	provider.advanceTime(3 * time.Hour)

	require.Equal(t, expected, requireSnapshot(t, provider.newReplica(t, dataDirectory)))
}

func TestProviderIsNotAskedAgainUntilTheCooldownEnds(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)
	healthyHandler := provider.getHandler(dailyURI)
	provider.setStatus(dailyURI, http.StatusInternalServerError)
	require.ErrorContains(t, requireUnavailable(t, service), "status 500")
	provider.setHandler(dailyURI, healthyHandler)

	require.ErrorContains(t, requireUnavailable(t, service), "status 500")
	provider.advanceTime(failureCooldown)
	requireSnapshot(t, service)
}

func TestUnresponsiveProviderEndsAtTheRefreshTimeout(t *testing.T) {
	provider := startProvider(t)
	provider.setHandler(pointURI, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	service := provider.newService(t)
	service.refreshTimeout = 20 * time.Millisecond

	require.ErrorIs(t, requireUnavailable(t, service), context.DeadlineExceeded)
}

func TestKnownAlertSurvivesAnAlertsOutageUntilItEnds(t *testing.T) {
	provider := startProvider(t)
	provider.setBody(alertsURI, formatCollection(formatAlert("Flood Watch", "")))
	service := provider.newService(t)
	requireSnapshot(t, service)
	provider.setStatus(alertsURI, http.StatusInternalServerError)

	provider.advanceTime(20 * time.Minute)
	require.Len(t, requireSnapshot(t, service).Alerts, 1)
	provider.advanceTime(10 * time.Minute)
	require.Empty(t, requireSnapshot(t, service).Alerts)
}

func TestUnusableDataDirectoryStillServesFromMemory(t *testing.T) {
	provider := startProvider(t)
	regularFile := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))
	service := provider.newReplica(t, regularFile)

	requireSnapshot(t, service)
	requireSnapshot(t, service)

	require.Len(t, provider.getRequests(dailyURI), 1)
}

func TestMovedPreserveDoesNotKeepItsSnapshot(t *testing.T) {
	service := startProvider(t).newService(t)
	requireSnapshot(t, service)

	service.SetPreserves([]contract.Preserve{{ID: testPreserve.ID, Lat: 39, Lng: -75}})

	require.ErrorContains(t, requireUnavailable(t, service), "status 404")
}

func TestPrefetchReplacesASnapshotBeforeItIsStale(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)

	for range 3 {
		require.NoError(t, service.Prefetch(t.Context()))
		provider.advanceTime(PrefetchInterval)
	}

	require.Len(t, provider.getRequests(dailyURI), 2)
	require.Equal(t, testTime.Add(2*PrefetchInterval).UTC(), requireSnapshot(t, service).FetchedAt)
}

func TestPrefetchContinuesAfterAFailedPreserve(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)
	service.SetPreserves([]contract.Preserve{{ID: "offshore", Lat: 38, Lng: -70}, testPreserve})

	require.ErrorContains(t, service.Prefetch(t.Context()), "1 of 2 preserves failed")
	require.Len(t, provider.getRequests(dailyURI), 1)
}
