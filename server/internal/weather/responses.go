package weather

import (
	"cmp"
	"time"
)

// The parts of the provider's GeoJSON responses that a snapshot needs. JSON null leaves a field's
// zero value.

type feature[Properties any] struct {
	Properties Properties `json:"properties"`
}

type featureCollection[Properties any] struct {
	Features []feature[Properties] `json:"features"`
}

type gridCell struct {
	Office string `json:"gridId"`
	X      int    `json:"gridX"`
	Y      int    `json:"gridY"`
}

type forecast struct {
	UpdateTime time.Time `json:"updateTime"`
	Periods    []period  `json:"periods"`
}

type period struct {
	// StartTime keeps the UTC offset of the forecast's location.
	StartTime                time.Time `json:"startTime"`
	EndTime                  time.Time `json:"endTime"`
	IsDaytime                bool      `json:"isDaytime"`
	Temperature              quantity  `json:"temperature"`
	TemperatureUnit          string    `json:"temperatureUnit"`
	PrecipitationProbability quantity  `json:"probabilityOfPrecipitation"`
	WindSpeed                quantity  `json:"windSpeed"`
	ShortForecast            string    `json:"shortForecast"`
}

// getTemperatureC takes the unit of a bare number from TemperatureUnit.
func (p period) getTemperatureC() *float64 {
	unit := cmp.Or(p.Temperature.unit, p.TemperatureUnit)
	return quantity{value: p.Temperature.value, unit: unit}.toCelsius()
}

type station struct {
	Identifier string `json:"stationIdentifier"`
}

type observation struct {
	Timestamp       time.Time `json:"timestamp"`
	TextDescription string    `json:"textDescription"`
	Temperature     quantity  `json:"temperature"`
	WindSpeed       quantity  `json:"windSpeed"`
}

// observationResponse is either one observation or a list that starts with the newest.
type observationResponse struct {
	feature[observation]
	featureCollection[observation]
}

func (r observationResponse) getNewest() observation {
	if len(r.Features) > 0 {
		return r.Features[0].Properties
	}
	return r.Properties
}

type alert struct {
	ID          string `json:"id"`
	Status      string `json:"status"`
	MessageType string `json:"messageType"`
	Event       string `json:"event"`
	Severity    string `json:"severity"`
	Description string `json:"description"`
	Instruction string `json:"instruction"`
	// Ends is the end of the hazard, and is often null. Expires is the end of this message.
	Ends    time.Time `json:"ends"`
	Expires time.Time `json:"expires"`
}
