package content

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"sassafras/internal/content/text"
	"sassafras/internal/contract"
)

const (
	maxBlazeLength = 2
	// parkingSymbol marks parking lots on the map, so it is never a derived blaze.
	parkingSymbol = "P"
)

var difficultyChoices = choices[contract.Difficulty]{
	values:   []contract.Difficulty{contract.DifficultyEasy, contract.DifficultyModerate, contract.DifficultyHard},
	synonyms: map[string]contract.Difficulty{"medium": contract.DifficultyModerate, "difficult": contract.DifficultyHard, "strenuous": contract.DifficultyHard},
}

var namedColors = map[string]contract.ColorHex{
	"black": "#111827", "blue": "#2563eb", "brown": "#92400e", "gray": "#6b7280", "green": "#15803d",
	"orange": "#ea580c", "pink": "#db2777", "purple": "#7c3aed", "red": "#dc2626", "teal": "#0d9488",
	"white": "#ffffff", "yellow": "#eab308",
}

var colorPattern = regexp.MustCompile(`^#?([0-9a-f]{6}|[0-9a-f]{3})$`)

// listedTrail is one item of a preserve's trails list, before its geometry is known.
type listedTrail struct {
	location
	trail contract.Trail
}

func readTrailListing(list yamlValue, preserveID string) []listedTrail {
	var listing []listedTrail
	ids := newIDSet(preserveID)
	linesByKey := map[string]int{}
	usedBlazes := map[string]bool{}
	for _, item := range list.readList() {
		values := item.readMapping("name", "color", "difficulty", "surface", "accessibility", "blaze")
		name := values.getField("name")
		trail := contract.Trail{
			PreserveID:    preserveID,
			Name:          name.readRequiredLine(),
			ColorHex:      readColor(values.getField("color")),
			Difficulty:    difficultyChoices.read(values.getField("difficulty")),
			Surface:       values.getField("surface").readLine(),
			Accessibility: values.getField("accessibility").readText(),
			Blaze:         readBlaze(values.getField("blaze"), usedBlazes),
		}
		switch key := text.ToKey(trail.Name); {
		case trail.Name == "":
		case key == "":
			name.reject("has no letters or digits")
		case linesByKey[key] != 0:
			name.reject("is already listed on line %d; list each trail once", linesByKey[key])
		default:
			linesByKey[key], trail.ID = name.line, ids.createID(trail.Name)
			listing = append(listing, listedTrail{location: name.location, trail: trail})
		}
	}
	// Derived blazes come last, so that none takes a blaze that the publisher chose.
	usedBlazes[parkingSymbol] = true
	for index := range listing {
		if trail := &listing[index].trail; trail.Blaze == "" {
			trail.Blaze = deriveBlaze(trail.Name, usedBlazes)
			usedBlazes[trail.Blaze] = true
		}
	}
	return listing
}

func readColor(f field) contract.ColorHex {
	if !f.require() {
		return ""
	}
	if named, isNamed := namedColors[text.ToKey(f.text)]; isNamed {
		return named
	}
	match := colorPattern.FindStringSubmatch(strings.ToLower(f.text))
	if match == nil {
		f.reject(`is not a color code such as "#dc2626" or a color name%s`, describeChoices(f.text, slices.Sorted(maps.Keys(namedColors))))
		return ""
	}
	digits := match[1]
	if len(digits) == 3 {
		digits = string([]byte{digits[0], digits[0], digits[1], digits[1], digits[2], digits[2]})
	}
	return "#" + digits
}

func readBlaze(f field, usedBlazes map[string]bool) string {
	key := strings.ToUpper(f.text)
	switch {
	case f.text == "":
	case utf8.RuneCountInString(f.text) > maxBlazeLength:
		f.reject("is too long; the blaze is the 1 or 2 letters that mark the trail on the map")
	case usedBlazes[key]:
		f.reject("is already another trail's; each trail of a preserve needs its own")
	default:
		usedBlazes[key] = true
	}
	return f.text
}

// deriveBlaze returns the first unused of the name's initial, its first two initials, its initial
// with a later letter, and a pair of letters.
func deriveBlaze(name string, usedBlazes map[string]bool) string {
	words := strings.Split(strings.ToUpper(strings.TrimPrefix(text.ToSlug(name), "the-")), "-")
	letters := []rune(strings.Join(words, ""))
	initial := string(letters[0])
	candidates := []string{initial}
	if len(words) > 1 && words[1] != "TRAIL" {
		candidates = append(candidates, initial+string([]rune(words[1])[0]))
	}
	for _, letter := range letters[1:] {
		candidates = append(candidates, initial+string(letter))
	}
	if index := slices.IndexFunc(candidates, func(candidate string) bool { return !usedBlazes[candidate] }); index >= 0 {
		return candidates[index]
	}
	// The 676 pairs outnumber maxListLength.
	for index := 0; ; index++ {
		if pair := fmt.Sprintf("%c%c", 'A'+index/26, 'A'+index%26); !usedBlazes[pair] {
			return pair
		}
	}
}
