package mapfeatures

import (
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/osm"
)

// tagRule assigns class to an object whose tag key has one of values.
type tagRule struct {
	key    string
	values []string
	class  Class
}

// In each list the first matching rule wins, so a wooded park is a wood.
var (
	areaRules = []tagRule{
		{"natural", []string{"water"}, ClassWater},
		{"waterway", []string{"riverbank", "dock"}, ClassWater},
		{"landuse", []string{"reservoir"}, ClassWater},
		{"natural", []string{"wetland", "marsh", "mud"}, ClassWetland},
		{"natural", []string{"wood"}, ClassWood},
		{"landuse", []string{"forest"}, ClassWood},
		{"natural", []string{"beach", "sand", "dune"}, ClassSand},
		{"natural", []string{"grassland", "scrub", "heath"}, ClassMeadow},
		{"landuse", []string{"meadow", "grass", "farmland", "farm", "orchard", "vineyard"}, ClassMeadow},
		{"leisure", []string{"park", "nature_reserve", "golf_course", "garden", "pitch"}, ClassPark},
		{"landuse", []string{"conservation", "recreation_ground", "cemetery", "village_green"}, ClassPark},
		{"boundary", []string{"national_park"}, ClassPark},
		// The IUCN's nature categories. boundary=protected_area would include historic districts.
		{"protect_class", []string{"1", "1a", "1b", "2", "3", "4", "5", "6", "7"}, ClassPark},
		{"amenity", []string{"parking"}, ClassParking},
		{"landuse", []string{"residential", "commercial", "retail", "industrial"}, ClassResidential},
		{"aeroway", []string{"aerodrome"}, ClassResidential},
	}
	lineRules = []tagRule{
		{"highway", []string{"motorway"}, ClassMotorway},
		{"highway", []string{"trunk"}, ClassTrunkRoad},
		{"highway", []string{"motorway_link", "trunk_link"}, ClassRamp},
		{"highway", []string{"primary"}, ClassPrimaryRoad},
		{"highway", []string{"secondary"}, ClassSecondaryRoad},
		{"highway", []string{"tertiary"}, ClassTertiaryRoad},
		{"highway", []string{"primary_link", "secondary_link", "tertiary_link"}, ClassStreet},
		{"highway", []string{"residential", "unclassified", "living_street", "road"}, ClassStreet},
		{"highway", []string{"service", "pedestrian"}, ClassServiceRoad},
		{"highway", []string{"track"}, ClassTrack},
		{"highway", []string{"path", "footway", "cycleway", "bridleway", "steps"}, ClassPath},
		{"railway", []string{"rail", "light_rail", "narrow_gauge", "preserved"}, ClassRailway},
		{"aeroway", []string{"runway"}, ClassRunway},
		{"waterway", []string{"river", "canal"}, ClassRiver},
		{"waterway", []string{"stream"}, ClassStream},
		{"waterway", []string{"ditch", "drain"}, ClassDitch},
		{"natural", []string{"coastline"}, ClassCoastline},
	}
	pointRules = []tagRule{
		{"place", []string{"city"}, ClassCity},
		{"place", []string{"town"}, ClassTown},
		{"place", []string{"village", "suburb"}, ClassVillage},
		{"place", []string{"hamlet"}, ClassHamlet},
		{"natural", []string{"peak"}, ClassPeak},
	}
	// Lines that would only clutter the map.
	omittedLineTags = []osm.Tag{
		{Key: "area", Value: "yes"},
		{Key: "footway", Value: "sidewalk"},
		{Key: "footway", Value: "crossing"},
		{Key: "service", Value: "yard"},
		{Key: "service", Value: "siding"},
		{Key: "service", Value: "spur"},
	}
)

func matchRules(rules []tagRule, tags osm.Tags) Class {
	for _, rule := range rules {
		if value := tags.Find(rule.key); value != "" && slices.Contains(rule.values, value) {
			return rule.class
		}
	}
	return ClassNone
}

func classifyArea(tags osm.Tags) Class {
	if building := tags.Find("building"); building != "" && building != "no" {
		return ClassBuilding
	}
	return matchRules(areaRules, tags)
}

func classifyLine(tags osm.Tags) Class {
	if slices.ContainsFunc(tags, func(tag osm.Tag) bool { return slices.Contains(omittedLineTags, tag) }) {
		return ClassNone
	}
	return matchRules(lineRules, tags)
}

func isStateBorder(tags osm.Tags) bool {
	return tags.Find("boundary") == "administrative" && tags.Find("admin_level") == "4"
}

func getRouteNumber(tags osm.Tags) string {
	first, _, _ := strings.Cut(tags.Find("ref"), ";")
	return strings.TrimSpace(first)
}

// getPopulation returns 0 for a missing or malformed tag: the value only ranks labels.
func getPopulation(tags osm.Tags) int {
	population, err := strconv.ParseUint(strings.ReplaceAll(tags.Find("population"), ",", ""), 10, 31)
	if err != nil {
		return 0
	}
	return int(population)
}
