package weather

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestTemperatureIsConvertedToCelsius(t *testing.T) {
	testCases := map[string]*float64{
		`"temperature":50,"temperatureUnit":"F"`:                  new(10.0),
		`"temperature":0,"temperatureUnit":"C"`:                   new(0.0),
		`"temperature":{"unitCode":"wmoUnit:degC","value":-3.5}`:  new(-3.5),
		`"temperature":{"unitCode":"unit:degF","value":14}`:       new(-10.0),
		`"temperature":{"unitCode":"wmoUnit:K","value":300}`:      new(26.85),
		`"temperature":{"unitCode":"wmoUnit:degC","value":null}`:  nil,
		`"temperature":{"unitCode":null,"value":null}`:            nil,
		`"temperature":{"unitCode":"wmoUnit:percent","value":20}`: nil,
		`"temperature":null,"temperatureUnit":null`:               nil,
		`"temperature":50`: nil,
	}
	for fields, expected := range testCases {
		t.Run(fields, func(t *testing.T) {
			var decoded period
			require.NoError(t, json.Unmarshal([]byte("{"+fields+"}"), &decoded))
			require.Equal(t, expected, decoded.getTemperatureC())
		})
	}
}

func TestWindSpeedIsConvertedToKph(t *testing.T) {
	testCases := map[string]*float64{
		`"0 mph"`:       new(0.0),
		`"5 mph"`:       new(8.05),
		`"5 to 10 mph"`: new(16.09),
		`"15 km/h"`:     new(15.0),
		`{"unitCode":"wmoUnit:km_h-1","value":12}`:                 new(12.0),
		`{"unitCode":"wmoUnit:km_h-1","minValue":8,"maxValue":16}`: new(16.0),
		`{"unitCode":"unit:m_s-1","value":5}`:                      new(18.0),
		`{"unitCode":"wmoUnit:kt","value":10}`:                     new(18.52),
		`{"unitCode":"wmoUnit:km_h-1","value":null}`:               nil,
		`""`:   nil,
		`null`: nil,
	}
	for encoded, expected := range testCases {
		t.Run(encoded, func(t *testing.T) {
			var decoded quantity
			require.NoError(t, json.Unmarshal([]byte(encoded), &decoded))
			require.Equal(t, expected, decoded.toKph())
		})
	}
}
