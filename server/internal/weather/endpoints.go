package weather

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/url"
	"slices"
	"strconv"
	"time"
)

const (
	// gridLifetime is how long a point's grid cell and a cell's stations are reused.
	gridLifetime      = 24 * time.Hour
	maxForecastAge    = 24 * time.Hour
	maxObservationAge = 2 * time.Hour
	maxStationCount   = 3

	dailyForecastPath  = "/forecast"
	hourlyForecastPath = "/forecast/hourly"
)

// point is "LAT,LNG" with at most four decimals. The provider redirects any other form.
type point string

func newPoint(lat, lng float64) point {
	formatDegrees := func(degrees float64) string {
		return strconv.FormatFloat(math.Round(degrees*1e4)/1e4, 'f', -1, 64)
	}
	return point(formatDegrees(lat) + "," + formatDegrees(lng))
}

func (p point) getPath() string {
	return "/points/" + string(p)
}

// getPath is used in place of the absolute URLs in responses, so requests go only to the base URL.
func (c gridCell) getPath() string {
	return fmt.Sprintf("/gridpoints/%s/%d,%d", url.PathEscape(c.Office), c.X, c.Y)
}

func (c *client) fetchGridCell(ctx context.Context, location point) (gridCell, error) {
	var response feature[gridCell]
	if err := c.getJSON(ctx, location.getPath(), gridLifetime, &response); err != nil {
		return gridCell{}, fmt.Errorf("fetch grid cell: %w", err)
	}
	if response.Properties.Office == "" {
		c.forgetGridCell(location)
		return gridCell{}, errors.New("fetch grid cell: gridId is missing")
	}
	return response.Properties, nil
}

func (c *client) forgetGridCell(location point) {
	c.responses.remove(location.getPath())
}

// fetchPeriods returns the periods of the forecast at forecastPath that have not ended.
func (c *client) fetchPeriods(ctx context.Context, cell gridCell, forecastPath string) ([]period, error) {
	var response feature[forecast]
	if err := c.getJSON(ctx, cell.getPath()+forecastPath, 0, &response); err != nil {
		return nil, fmt.Errorf("fetch %s: %w", forecastPath, err)
	}
	now := c.now()
	if updateTime := response.Properties.UpdateTime; now.Sub(updateTime) > maxForecastAge {
		return nil, fmt.Errorf("fetch %s: updateTime %s is more than %s old",
			forecastPath, updateTime.Format(time.RFC3339), maxForecastAge)
	}
	return slices.DeleteFunc(response.Properties.Periods, func(p period) bool {
		return !p.EndTime.After(now)
	}), nil
}

// fetchObservation returns the nearest station's observation that is recent and has a temperature.
func (c *client) fetchObservation(ctx context.Context, cell gridCell) (observation, error) {
	var stations featureCollection[station]
	stationsPath := fmt.Sprintf("%s/stations?limit=%d", cell.getPath(), maxStationCount)
	if err := c.getJSON(ctx, stationsPath, gridLifetime, &stations); err != nil {
		return observation{}, fmt.Errorf("fetch stations: %w", err)
	}

	var stationErrors []error
	for _, candidate := range stations.Features[:min(len(stations.Features), maxStationCount)] {
		var response observationResponse
		identifier := candidate.Properties.Identifier
		path := "/stations/" + url.PathEscape(identifier) + "/observations/latest"
		if err := c.getJSON(ctx, path, 0, &response); err != nil {
			stationErrors = append(stationErrors, fmt.Errorf("fetch observation of %s: %w", identifier, err))
			continue
		}
		newest := response.getNewest()
		if newest.Temperature.toCelsius() != nil && c.now().Sub(newest.Timestamp) <= maxObservationAge {
			return newest, nil
		}
	}
	// Null measurements are routine, so without a failed request this is an empty observation.
	return observation{}, errors.Join(stationErrors...)
}

func (c *client) fetchAlerts(ctx context.Context, location point) ([]alert, error) {
	var response featureCollection[alert]
	if err := c.getJSON(ctx, "/alerts/active?point="+string(location), 0, &response); err != nil {
		return nil, fmt.Errorf("fetch alerts: %w", err)
	}
	alerts := make([]alert, len(response.Features))
	for index, alertFeature := range response.Features {
		alerts[index] = alertFeature.Properties
	}
	return alerts, nil
}
