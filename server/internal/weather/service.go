// Package weather serves cached snapshots of the National Weather Service's data for each preserve.
package weather

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"path/filepath"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/singleflight"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

const (
	// PrefetchInterval is how often Prefetch must run for requests never to wait for the provider.
	PrefetchInterval = 5 * time.Minute

	// maxSnapshotAge is half the app's refresh age, so a reply stays fresh there for 15 minutes or more.
	maxSnapshotAge = 15 * time.Minute
	// prefetchAge leaves a minute for the job to reach the last preserve.
	prefetchAge = maxSnapshotAge - PrefetchInterval - time.Minute
	// refreshTimeout leaves a third of the app's 15 s timeout for a slow connection.
	refreshTimeout = 10 * time.Second
	// failureCooldown is how long the provider is left alone after a failed refresh.
	failureCooldown = 10 * time.Second
)

var (
	// ErrPreserveNotFound means that the current release has no preserve with the requested ID.
	ErrPreserveNotFound = errors.New("preserve not found")
	// ErrUnavailable means that the provider failed and no earlier snapshot exists.
	ErrUnavailable = errors.New("weather unavailable")
)

// Options configures a Service.
type Options struct {
	// BaseURL is the provider's address, such as https://api.weather.gov.
	BaseURL string
	// Contact is the email address that the provider asks for in the User-Agent header.
	Contact   string
	Directory datadir.Directory
}

// Service is safe for concurrent use.
type Service struct {
	client         *client
	cache          sharedCache
	now            func() time.Time
	refreshTimeout time.Duration

	mutex   sync.RWMutex
	entries map[string]*entry
}

// entry is one preserve's state in this replica.
type entry struct {
	preserveID string
	location   point
	snapshot   atomic.Pointer[contract.WeatherSnapshot]
	refreshes  singleflight.Group
	// Only the function that refreshes runs, one call at a time, accesses these two fields.
	lastErr  error
	failedAt time.Time
}

// NewService returns a Service with no preserves. It sends no request.
func NewService(options Options) (*Service, error) {
	baseURL, err := url.Parse(options.BaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, fmt.Errorf("NWS_BASE_URL %q is not an http or https URL", options.BaseURL)
	}
	return &Service{
		client:         newClient(options.BaseURL, options.Contact, time.Now),
		cache:          sharedCache(filepath.Join(string(options.Directory), "weather")),
		now:            time.Now,
		refreshTimeout: refreshTimeout,
	}, nil
}

// SetPreserves replaces the set of preserves. One whose center has not moved keeps its snapshot.
func (s *Service) SetPreserves(preserves []contract.Preserve) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	entries := make(map[string]*entry, len(preserves))
	for _, preserve := range preserves {
		location := newPoint(preserve.Lat, preserve.Lng)
		if previous := s.entries[preserve.ID]; previous != nil && previous.location == location {
			entries[preserve.ID] = previous
		} else {
			entries[preserve.ID] = &entry{preserveID: preserve.ID, location: location}
		}
	}
	s.entries = entries
}

// GetSnapshot returns a fresh snapshot or, when the provider fails, the last one with its own FetchedAt.
func (s *Service) GetSnapshot(ctx context.Context, preserveID string) (contract.WeatherSnapshot, error) {
	target := s.getEntries()[preserveID]
	if target == nil {
		return contract.WeatherSnapshot{}, fmt.Errorf("get weather: %w", ErrPreserveNotFound)
	}
	refreshErr := s.refresh(ctx, target, maxSnapshotAge)
	snapshot := target.snapshot.Load()
	if snapshot == nil {
		return contract.WeatherSnapshot{}, fmt.Errorf("get weather for %s: %w: %w", preserveID, ErrUnavailable, refreshErr)
	}
	return removeExpiredAlerts(*snapshot, s.now()), nil
}

// Prefetch refreshes each snapshot that would be stale before the next run. It takes one preserve
// at a time, to stay under the provider's rate limit. Several replicas may run it at once.
func (s *Service) Prefetch(ctx context.Context) error {
	entries := s.getEntries()
	failureCount := 0
	for _, target := range entries {
		if s.refresh(ctx, target, prefetchAge) != nil {
			failureCount++
		}
		if err := ctx.Err(); err != nil {
			return fmt.Errorf("prefetch weather: %w", err)
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("prefetch weather: %d of %d preserves failed", failureCount, len(entries))
	}
	return nil
}

// getEntries returns a map that is never modified; SetPreserves replaces it.
func (s *Service) getEntries() map[string]*entry {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	return s.entries
}

func logFailure(message string, target *entry, err error) {
	if err != nil {
		slog.Warn(message, "preserve_id", target.preserveID, "error", err)
	}
}
