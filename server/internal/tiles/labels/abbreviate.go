package labels

import "strings"

// The street suffixes are those of USPS Publication 28. Short ones, such as Way and Pike, stay whole.
var (
	suffixAbbreviations = map[string]string{
		"Alley": "Aly", "Avenue": "Ave", "Boulevard": "Blvd", "Bypass": "Byp", "Circle": "Cir",
		"Court": "Ct", "Crossing": "Xing", "Drive": "Dr", "Expressway": "Expy", "Extension": "Ext",
		"Freeway": "Fwy", "Highway": "Hwy", "Lane": "Ln", "Parkway": "Pkwy", "Place": "Pl",
		"Road": "Rd", "Square": "Sq", "Street": "St", "Terrace": "Ter", "Turnpike": "Tpke",
	}
	directionAbbreviations = map[string]string{
		"North": "N", "South": "S", "East": "E", "West": "W",
		"Northeast": "NE", "Northwest": "NW", "Southeast": "SE", "Southwest": "SW",
	}
)

// AbbreviateRoadName shortens a road's suffix and direction as US signs do: "North Market Street"
// becomes "N Market St". A word that is the name itself, as in "South Street", stays whole.
func AbbreviateRoadName(name string) string {
	words := strings.Fields(name)
	last := len(words) - 1
	if last >= 2 && directionAbbreviations[words[last]] != "" && suffixAbbreviations[words[last-1]] != "" {
		words[last] = directionAbbreviations[words[last]]
		last--
	}
	if last >= 1 && suffixAbbreviations[words[last]] != "" {
		words[last] = suffixAbbreviations[words[last]]
		// "West Chester Pike" is named after a town, so only streets with a listed suffix qualify.
		if last >= 2 && directionAbbreviations[words[0]] != "" {
			words[0] = directionAbbreviations[words[0]]
		}
	}
	return strings.Join(words, " ")
}

// FormatRouteNumber writes an Interstate as on signs: "I 95" becomes "I-95".
func FormatRouteNumber(routeNumber string) string {
	if number, isInterstate := strings.CutPrefix(routeNumber, "I "); isInterstate {
		return "I-" + number
	}
	return routeNumber
}
