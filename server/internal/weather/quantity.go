package weather

import (
	"encoding/json"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	kilometersPerMile         = 1.609344
	kilometersPerNauticalMile = 1.852
)

// speedTextPattern captures the upper bound and the unit of "5 mph" or "5 to 10 mph".
var speedTextPattern = regexp.MustCompile(`(\d+(?:\.\d+)?) (mph|km/h|kt)$`)

// quantity is a measurement in any of the provider's forms: an object with a unitCode, a bare
// number, or text. A range is represented by its upper bound. value is nil when it is missing.
type quantity struct {
	value *float64
	unit  string
}

// UnmarshalJSON implements json.Unmarshaler.
func (q *quantity) UnmarshalJSON(data []byte) error {
	switch data[0] {
	case '{':
		return q.unmarshalObject(data)
	case '"':
		return q.unmarshalText(data)
	default:
		return json.Unmarshal(data, &q.value)
	}
}

func (q *quantity) unmarshalObject(data []byte) error {
	var object struct {
		UnitCode string   `json:"unitCode"`
		Value    *float64 `json:"value"`
		MaxValue *float64 `json:"maxValue"`
	}
	if err := json.Unmarshal(data, &object); err != nil {
		return fmt.Errorf("decode quantity object: %w", err)
	}
	q.value = getFirstPresent(object.Value, object.MaxValue)
	// The namespace before the colon is "wmoUnit" or, in older responses, "unit".
	q.unit = object.UnitCode[strings.LastIndex(object.UnitCode, ":")+1:]
	return nil
}

func (q *quantity) unmarshalText(data []byte) error {
	var text string
	if err := json.Unmarshal(data, &text); err != nil {
		return fmt.Errorf("decode quantity text: %w", err)
	}
	match := speedTextPattern.FindStringSubmatch(text)
	if match == nil {
		return nil
	}
	value, err := strconv.ParseFloat(match[1], 64)
	if err != nil {
		return fmt.Errorf("decode quantity text %q: %w", text, err)
	}
	q.value, q.unit = &value, match[2]
	return nil
}

// toCelsius returns nil when the value is missing or its unit is not a known temperature unit.
func (q quantity) toCelsius() *float64 {
	if q.value == nil {
		return nil
	}
	switch q.unit {
	case "degC", "C":
		return roundToHundredths(*q.value)
	case "degF", "F":
		return roundToHundredths((*q.value - 32) * 5 / 9)
	case "K":
		return roundToHundredths(*q.value - 273.15)
	default:
		return nil
	}
}

// toKph returns nil when the value is missing or its unit is not a known speed unit.
func (q quantity) toKph() *float64 {
	if q.value == nil {
		return nil
	}
	switch q.unit {
	case "km_h-1", "km/h":
		return roundToHundredths(*q.value)
	case "m_s-1":
		return roundToHundredths(*q.value * 3.6)
	case "mph":
		return roundToHundredths(*q.value * kilometersPerMile)
	case "kt":
		return roundToHundredths(*q.value * kilometersPerNauticalMile)
	default:
		return nil
	}
}

// roundToHundredths keeps enough precision for the app to recover the provider's whole °F and mph.
func roundToHundredths(value float64) *float64 {
	return new(math.Round(value*100) / 100)
}

// getFirstPresent returns the first of values that is not nil.
func getFirstPresent(values ...*float64) *float64 {
	for _, value := range values {
		if value != nil {
			return value
		}
	}
	return nil
}
