package api

import (
	"context"
	"os"
	"sync"
	"time"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

const healthCheckTimeout = 2 * time.Second

// GetHealth answers 200 even when a dependency is down, because the rest still serves.
func (s *Server) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()

	health := GetHealth200JSONResponse{
		Release: toDependencyStatus(checkCurrentVersion(s.options.Directory.Releases())),
		Map:     toDependencyStatus(checkCurrentVersion(s.options.Directory.Maps())),
	}
	var checks sync.WaitGroup
	checks.Go(func() { health.Postgres = toDependencyStatus(s.options.CheckPostgres(ctx)) })
	checks.Go(func() { health.Redis = toDependencyStatus(s.options.CheckRedis(ctx)) })
	checks.Wait()
	return health, nil
}

func checkCurrentVersion(versions datadir.Versions) error {
	id, err := versions.ReadCurrentID()
	if err != nil {
		return err
	}
	_, err = os.Stat(versions.Path(id))
	return err
}

func toDependencyStatus(err error) contract.DependencyStatus {
	if err != nil {
		return contract.DependencyStatusUnavailable
	}
	return contract.DependencyStatusOk
}
