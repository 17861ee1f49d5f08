package labels_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/tiles/labels"
)

func TestRoadNamesAreAbbreviatedAsOnUSSigns(t *testing.T) {
	for name, expected := range map[string]string{
		"Thompsons Bridge Road": "Thompsons Bridge Rd",
		"North Market Street":   "N Market St",
		"Park Avenue South":     "Park Ave S",
		"South Street":          "South St",
		"Street Road":           "Street Rd",
		"West Chester Pike":     "West Chester Pike",
		"Parkway":               "Parkway",
		"":                      "",
	} {
		require.Equal(t, expected, labels.AbbreviateRoadName(name))
	}
}

func TestOnlyInterstateNumbersAreHyphenated(t *testing.T) {
	require.Equal(t, "I-476", labels.FormatRouteNumber("I 476"))
	require.Equal(t, "US 202", labels.FormatRouteNumber("US 202"))
}
