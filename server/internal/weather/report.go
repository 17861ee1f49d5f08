package weather

import (
	"context"
	"errors"
	"sync"
)

// report is what the provider says about one point. Only dailyPeriods is required: a failure of
// another part leaves that part empty and is recorded in optionalErr or alertsErr.
type report struct {
	dailyPeriods  []period
	hourlyPeriods []period
	observation   observation
	alerts        []alert
	optionalErr   error
	alertsErr     error
}

func (c *client) fetchReport(ctx context.Context, location point) (report, error) {
	cell, err := c.fetchGridCell(ctx, location)
	if err != nil {
		return report{}, err
	}
	result, err := c.fetchCellReport(ctx, location, cell)
	if !errors.Is(err, errNotFound) {
		return result, err
	}

	// The provider moves grid cells without notice, after which the old cell answers 404.
	c.forgetGridCell(location)
	if cell, err = c.fetchGridCell(ctx, location); err != nil {
		return report{}, err
	}
	return c.fetchCellReport(ctx, location, cell)
}

// fetchCellReport requests the parts concurrently, and abandons them all if the daily forecast fails.
func (c *client) fetchCellReport(ctx context.Context, location point, cell gridCell) (report, error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	var result report
	var dailyErr, hourlyErr, observationErr error
	var group sync.WaitGroup
	group.Go(func() { result.hourlyPeriods, hourlyErr = c.fetchPeriods(ctx, cell, hourlyForecastPath) })
	group.Go(func() { result.observation, observationErr = c.fetchObservation(ctx, cell) })
	group.Go(func() { result.alerts, result.alertsErr = c.fetchAlerts(ctx, location) })
	if result.dailyPeriods, dailyErr = c.fetchPeriods(ctx, cell, dailyForecastPath); dailyErr != nil {
		cancel()
	}
	group.Wait()

	result.optionalErr = errors.Join(hourlyErr, observationErr)
	return result, dailyErr
}
