package content

import (
	"regexp"
	"slices"
	"strings"

	"sassafras/internal/content/text"
	"sassafras/internal/contract"
)

var monthNames = []string{
	"january", "february", "march", "april", "may", "june", "july", "august", "september", "october", "november", "december",
}

var speciesTypeChoices = choices[contract.SpeciesType]{
	values: []contract.SpeciesType{
		contract.SpeciesTypePlant, contract.SpeciesTypeBird, contract.SpeciesTypeMammal,
		contract.SpeciesTypeReptile, contract.SpeciesTypeAmphibian, contract.SpeciesTypeInsect,
	},
	synonyms: map[string]contract.SpeciesType{
		"tree": contract.SpeciesTypePlant, "shrub": contract.SpeciesTypePlant, "fern": contract.SpeciesTypePlant,
		"wildflower": contract.SpeciesTypePlant, "butterfly": contract.SpeciesTypeInsect,
	},
}

// rankCodePattern matches the start of a NatureServe rank, such as S2, G5 or SNA.
var rankCodePattern = regexp.MustCompile(`^[GNS]([1-5HXU?]|N[AR])`)

func readSpecies(source *directory, preserveID string) []contract.Species {
	species := []contract.Species{}
	speciesFile, isPresent := findCSVFile(source, "species.csv")
	if !isPresent {
		return species
	}
	ids := newIDSet(preserveID)
	// id and preserveId are derived, and accepted so that an export of the feed's own fields reads cleanly.
	optionalColumns := []string{"scientificName", "season", "seasonMonths", "note", "rankCode", "rankFetchedAt", "id", "preserveId"}
	for _, row := range readCSV(speciesFile, []string{"commonName", "type"}, optionalColumns) {
		item := contract.Species{
			PreserveID:     preserveID,
			CommonName:     row.getField("commonName").readRequiredLine(),
			ScientificName: row.getField("scientificName").readLine(),
			Type:           speciesTypeChoices.read(row.getField("type")),
			Season:         row.getField("season").readLine(),
			SeasonMonths:   readMonths(row.getField("seasonMonths")),
			Note:           row.getField("note").readText(),
			RankCode:       readRankCode(row.getField("rankCode")),
		}
		if owner := row.getField("preserveId").text; owner != "" && text.ToKey(owner) != text.ToKey(preserveID) {
			row.addWarning("preserveId is %.80q, but every row of this file is published for %s; remove other preserves' rows", owner, preserveID)
		}
		item.ID = ids.createID(item.CommonName)
		if fetchedAt, isGiven := row.getField("rankFetchedAt").readTime(); isGiven {
			item.RankFetchedAt = &fetchedAt.Time
		}
		species = append(species, item)
	}
	return species
}

func readMonths(f field) []int {
	months := []int{}
	for _, part := range f.splitList() {
		indexes, isValid := parseCyclicRange(part.text, monthNames, "yearround", "allyear")
		if !isValid {
			part.reject("is not a month such as May, a range such as Apr-Jun, or year-round")
		}
		for _, index := range indexes {
			months = append(months, index+1)
		}
	}
	slices.Sort(months)
	return slices.Compact(months)
}

func readRankCode(f field) *string {
	code := strings.ToUpper(f.readLine())
	if code != "" && !rankCodePattern.MatchString(code) {
		f.addWarning("rankCode %.80q is not a conservation rank such as S2 or G5, and is shown as typed; leave the cell empty if there is no rank", f.text)
		return &f.text
	}
	return toOptional(code)
}
