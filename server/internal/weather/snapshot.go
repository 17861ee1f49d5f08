package weather

import (
	"cmp"
	"errors"
	"slices"
	"strings"
	"time"

	"sassafras/internal/contract"
)

const forecastDayCount = 3

// severityRanks orders alerts. An unknown severity has rank 0.
var severityRanks = map[string]int{"Extreme": 4, "Severe": 3, "Moderate": 2, "Minor": 1}

// buildSnapshot prefers observed values, then the current hour's forecast, then the current day's.
func buildSnapshot(preserveID string, source report, now time.Time) (contract.WeatherSnapshot, error) {
	daily := buildDailyForecasts(source.dailyPeriods)
	if len(daily) == 0 {
		return contract.WeatherSnapshot{}, errors.New("the forecast has no current or future daytime period")
	}
	observed := source.observation
	hour := findCurrentPeriod(source.hourlyPeriods, now)
	day := findCurrentPeriod(source.dailyPeriods, now)
	return contract.WeatherSnapshot{
		PreserveID: preserveID,
		// A daily period's temperature is a high or a low, so it is no substitute for the current one.
		TempC:      getFirstPresent(observed.Temperature.toCelsius(), hour.getTemperatureC()),
		Condition:  cmp.Or(observed.TextDescription, hour.ShortForecast, day.ShortForecast),
		WindKph:    getFirstPresent(observed.WindSpeed.toKph(), hour.WindSpeed.toKph(), day.WindSpeed.toKph()),
		PrecipProb: getFirstPresent(hour.PrecipitationProbability.value, day.PrecipitationProbability.value),
		Daily:      daily,
		Alerts:     buildAlerts(source.alerts),
		FetchedAt:  now.UTC().Truncate(time.Second),
	}, nil
}

// findCurrentPeriod returns the zero period unless the first of periods starts within an hour of
// now. The provider can start a forecast at the next full hour.
func findCurrentPeriod(periods []period, now time.Time) period {
	if len(periods) == 0 || periods[0].StartTime.After(now.Add(time.Hour)) {
		return period{}
	}
	return periods[0]
}

// buildDailyForecasts pairs each daytime period with the night after it, and so skips a leading night.
func buildDailyForecasts(periods []period) []contract.DailyForecast {
	var days []contract.DailyForecast
	for index, current := range periods {
		if !current.IsDaytime || len(days) == forecastDayCount {
			continue
		}
		day := contract.DailyForecast{
			Date:      current.StartTime.Format(time.DateOnly),
			Condition: current.ShortForecast,
			MaxC:      current.getTemperatureC(),
		}
		if index+1 < len(periods) && !periods[index+1].IsDaytime {
			day.MinC = periods[index+1].getTemperatureC()
		}
		// A passing front can make the night warmer than the day.
		if day.MinC != nil && day.MaxC != nil && *day.MinC > *day.MaxC {
			day.MinC, day.MaxC = day.MaxC, day.MinC
		}
		days = append(days, day)
	}
	return days
}

// buildAlerts omits tests, exercises and cancellations, and puts the most severe alert first.
func buildAlerts(alerts []alert) []contract.WeatherAlert {
	var result []contract.WeatherAlert
	for _, source := range alerts {
		if source.Status != "Actual" || source.MessageType == "Cancel" {
			continue
		}
		endsAt := source.Ends
		if endsAt.IsZero() {
			endsAt = source.Expires
		}
		result = append(result, contract.WeatherAlert{
			ID:          source.ID,
			Event:       source.Event,
			Severity:    source.Severity,
			Description: unwrapLines(source.Description + "\n\n" + source.Instruction),
			EndsAt:      endsAt,
		})
	}
	slices.SortStableFunc(result, func(a, b contract.WeatherAlert) int {
		return cmp.Compare(severityRanks[b.Severity], severityRanks[a.Severity])
	})
	return result
}

// unwrapLines removes the provider's fixed-width line breaks and keeps its paragraph breaks.
func unwrapLines(text string) string {
	paragraphs := strings.Split(strings.TrimSpace(text), "\n\n")
	for index, paragraph := range paragraphs {
		paragraphs[index] = strings.Join(strings.Fields(paragraph), " ")
	}
	return strings.Join(paragraphs, "\n\n")
}

// removeExpiredAlerts returns a copy of snapshot. Its Alerts is never nil, which would encode as null.
func removeExpiredAlerts(snapshot contract.WeatherSnapshot, now time.Time) contract.WeatherSnapshot {
	activeAlerts := []contract.WeatherAlert{}
	for _, candidate := range snapshot.Alerts {
		if candidate.EndsAt.After(now) {
			activeAlerts = append(activeAlerts, candidate)
		}
	}
	snapshot.Alerts = activeAlerts
	return snapshot
}
