package carprofile

import (
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	kphPerMph     = 1.609
	metersPerFoot = 0.3048
	metersPerInch = 0.0254
)

var (
	quantityPattern   = regexp.MustCompile(`^\s*(\d+(?:\.\d+)?)\s*([a-z/]*)\s*(?:;|$)`)
	feetInchesPattern = regexp.MustCompile(`^\s*(\d+(?:\.\d+)?)\s*(?:'|ft)\s*(?:(\d+(?:\.\d+)?)\s*(?:"|''|in)?)?\s*$`)
)

// Each map gives the factor for a unit. The empty unit is OpenStreetMap's default.
var (
	kphByUnit       = map[string]float64{"": 1, "km/h": 1, "kmh": 1, "kph": 1, "mph": kphPerMph}
	metersByUnit    = map[string]float64{"": 1, "m": 1, "feet": metersPerFoot}
	kilogramsByUnit = map[string]float64{"": 1000, "t": 1000, "kg": 1, "st": 907.185, "lbs": 0.453592}
)

// zoneSpeedsKph gives the limit for values such as "US:urban".
var zoneSpeedsKph = map[string]float64{"urban": 50, "rural": 90, "trunk": 110, "motorway": 130}

// parseQuantity reads a positive number and its unit. Of a list, it reads the first item.
func parseQuantity(text string, factorsByUnit map[string]float64) (float64, bool) {
	match := quantityPattern.FindStringSubmatch(strings.ToLower(text))
	if match == nil {
		return 0, false
	}
	number, err := strconv.ParseFloat(match[1], 64)
	quantity := number * factorsByUnit[match[2]]
	return quantity, err == nil && quantity > 0
}

func parseSpeedKph(text string) (float64, bool) {
	if _, zone, isZone := strings.Cut(text, ":"); isZone {
		speed, isKnown := zoneSpeedsKph[zone]
		return speed, isKnown
	}
	return parseQuantity(text, kphByUnit)
}

func parseKilograms(text string) (float64, bool) {
	return parseQuantity(text, kilogramsByUnit)
}

func parseMeters(text string) (float64, bool) {
	match := feetInchesPattern.FindStringSubmatch(text)
	if match == nil {
		return parseQuantity(text, metersByUnit)
	}
	feet, hasFeet := parseQuantity(match[1], metersByUnit)
	inches, _ := parseQuantity(match[2], metersByUnit)
	return feet*metersPerFoot + inches*metersPerInch, hasFeet
}

// parseDurationSeconds reads MM, HH:MM, HH:MM:SS, or an ISO 8601 duration such as PT1H25M.
func parseDurationSeconds(text string) (float64, bool) {
	goDuration, isISO := strings.CutPrefix(strings.ToLower(text), "pt")
	if !isISO {
		switch parts := strings.Split(text, ":"); len(parts) {
		case 1:
			goDuration = parts[0] + "m"
		case 2:
			goDuration = parts[0] + "h" + parts[1] + "m"
		case 3:
			goDuration = parts[0] + "h" + parts[1] + "m" + parts[2] + "s"
		}
	}
	duration, err := time.ParseDuration(goDuration)
	return duration.Seconds(), err == nil && duration > 0
}
