package content

import (
	"regexp"
	"slices"
	"strings"

	"sassafras/internal/contract"
)

var preserveKeys = []string{
	"name", "summary", "state", "county", "zip", "parking", "hours", "openingHours", "activities", "highlights",
	"boundaryFile", "boundaryName", "trailsFile", "trailNameProperty", "trails", "poiFiles", "pois", "photos",
}

var stateChoices = choices[contract.StateCode]{
	values:   []contract.StateCode{contract.StateCodePA, contract.StateCodeNJ},
	synonyms: map[string]contract.StateCode{"pennsylvania": contract.StateCodePA, "newjersey": contract.StateCodeNJ},
}

var activityChoices = choices[contract.Activity]{
	values: []contract.Activity{
		contract.ActivityHike, contract.ActivityTrailRun, contract.ActivityBirding,
		contract.ActivityNatureStudy, contract.ActivitySnowshoe, contract.ActivityDogWalk,
	},
	synonyms: map[string]contract.Activity{
		"hiking":       contract.ActivityHike,
		"trailrunning": contract.ActivityTrailRun,
		"birdwatching": contract.ActivityBirding,
		"snowshoeing":  contract.ActivitySnowshoe,
		"dogwalking":   contract.ActivityDogWalk,
	},
}

var (
	zipPattern          = regexp.MustCompile(`^(\d{5})(-\d{4})?$`)
	countySuffixPattern = regexp.MustCompile(`(?i) (county|co\.?)$`)
)

func readPreserve(source *directory, id string) Preserve {
	preserve := Preserve{Bundle: contract.PreserveBundle{Preserve: contract.Preserve{ID: id}}}
	bundle := &preserve.Bundle
	bundle.Species = readSpecies(source, id)

	settingsFile, isPresent := source.requireFile("preserve.yaml")
	if !isPresent {
		return preserve
	}
	values, isParsed := readYAML(settingsFile, preserveKeys...)
	if !isParsed {
		return preserve
	}
	bundle.Preserve = readDetails(values, id)
	preserve.Photos = readPhotos(source, values["photos"])

	area := readBoundary(source, values)
	if area != nil {
		preserve.Boundary = area.degrees
		area.describe(&bundle.Preserve)
	}
	parking := readParking(values["parking"], area)
	bundle.Preserve.ParkingLat, bundle.Preserve.ParkingLng = parking.Lat(), parking.Lon()
	bundle.Trails, bundle.Network = readTrails(source, values, id, area)
	bundle.Pois = readPointsOfInterest(source, values, bundle.Preserve, area)
	bundle.Legend = buildLegend(*bundle)
	source.reportUnusedEntries()
	return preserve
}

func readDetails(values yamlMapping, id string) contract.Preserve {
	details := contract.Preserve{
		ID:           id,
		Name:         values.getField("name").readRequiredLine(),
		Summary:      values.getField("summary").readText(),
		State:        stateChoices.read(values.getField("state")),
		County:       countySuffixPattern.ReplaceAllString(values.getField("county").readLine(), ""),
		Zip:          readZip(values.getField("zip")),
		Hours:        values.getField("hours").readText(),
		OpeningHours: readOpeningHours(values["openingHours"]),
		Activities:   []contract.Activity{},
		Highlights:   []string{},
	}
	for _, item := range values["activities"].readWordList() {
		if activity := activityChoices.read(item); !slices.Contains(details.Activities, activity) {
			details.Activities = append(details.Activities, activity)
		}
	}
	for _, item := range values["highlights"].readList() {
		if highlight := item.readField().readText(); highlight != "" {
			details.Highlights = append(details.Highlights, highlight)
		}
	}
	return details
}

func readZip(f field) string {
	if match := zipPattern.FindStringSubmatch(f.text); match != nil {
		return match[1]
	}
	if len(f.text) == 4 && strings.Trim(f.text, "0123456789") == "" {
		f.reject("has 4 digits; a spreadsheet may have dropped the first zero of 0%s", f.text)
	} else if f.text != "" {
		f.reject("is not a 5-digit zip code")
	}
	return ""
}
