package weather

import (
	"context"
	"errors"
	"time"

	"sassafras/internal/contract"
)

// refresh replaces target's snapshot when it is older than maxAge. Concurrent calls share one fetch.
func (s *Service) refresh(ctx context.Context, target *entry, maxAge time.Duration) error {
	if s.isFresh(target, maxAge) {
		return nil
	}
	results := target.refreshes.DoChan("", func() (any, error) {
		if s.now().Sub(target.failedAt) < failureCooldown {
			return nil, target.lastErr
		}
		// The fetch serves every waiting caller, so the first caller's cancellation must not end it.
		fetchCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), s.refreshTimeout)
		defer cancel()
		err := s.refreshAcrossReplicas(fetchCtx, target, maxAge)
		if err != nil {
			target.lastErr, target.failedAt = err, s.now()
		}
		logFailure("weather refresh failed", target, err)
		return nil, err
	})
	select {
	case result := <-results:
		return result.Err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// refreshAcrossReplicas fetches only when no replica has a fresh snapshot. A failure of the shared
// cache is logged and otherwise ignored, because this replica can still serve from memory.
func (s *Service) refreshAcrossReplicas(ctx context.Context, target *entry, maxAge time.Duration) error {
	fileLock, err := s.cache.lock(ctx, target.preserveID)
	logFailure("weather cache lock failed", target, err)
	if err == nil {
		defer fileLock.Close()
	}

	s.loadSharedSnapshot(target)
	if s.isFresh(target, maxAge) {
		return nil
	}
	snapshot, err := s.fetchSnapshot(ctx, target)
	if err != nil {
		return err
	}
	target.snapshot.Store(&snapshot)
	logFailure("weather cache write failed", target, s.cache.write(target.location, snapshot))
	return nil
}

func (s *Service) loadSharedSnapshot(target *entry) {
	shared, err := s.cache.read(target.preserveID, target.location)
	logFailure("weather cache read failed", target, err)
	local := target.snapshot.Load()
	if shared != nil && (local == nil || shared.FetchedAt.After(local.FetchedAt)) {
		target.snapshot.Store(shared)
	}
}

func (s *Service) fetchSnapshot(ctx context.Context, target *entry) (contract.WeatherSnapshot, error) {
	source, err := s.client.fetchReport(ctx, target.location)
	if err != nil {
		return contract.WeatherSnapshot{}, err
	}
	logFailure("weather snapshot is incomplete", target, errors.Join(source.optionalErr, source.alertsErr))
	snapshot, err := buildSnapshot(target.preserveID, source, s.now())
	// A failed request is no evidence that a known alert has been lifted.
	if previous := target.snapshot.Load(); source.alertsErr != nil && previous != nil {
		snapshot.Alerts = previous.Alerts
	}
	return snapshot, err
}

func (s *Service) isFresh(target *entry, maxAge time.Duration) bool {
	snapshot := target.snapshot.Load()
	return snapshot != nil && s.now().Sub(snapshot.FetchedAt) <= maxAge
}
