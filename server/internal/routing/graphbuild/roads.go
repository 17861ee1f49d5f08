package graphbuild

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/paulmach/osm"

	"sassafras/internal/routing/carprofile"
	"sassafras/internal/routing/roadgraph"
)

var classesByHighway = map[string]roadgraph.Class{
	"motorway":      roadgraph.ClassMotorway,
	"trunk":         roadgraph.ClassTrunk,
	"primary":       roadgraph.ClassPrimary,
	"secondary":     roadgraph.ClassSecondary,
	"tertiary":      roadgraph.ClassTertiary,
	"unclassified":  roadgraph.ClassResidential,
	"residential":   roadgraph.ClassResidential,
	"living_street": roadgraph.ClassResidential,
}

var compassWords = []string{
	"n", "ne", "e", "se", "s", "sw", "w", "nw",
	"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest",
}

var streetTypesByAbbreviation = map[string]string{
	"Ave": "Avenue", "Blvd": "Boulevard", "Ct": "Court", "Dr": "Drive", "Hwy": "Highway", "Ln": "Lane",
	"Pkwy": "Parkway", "Rd": "Road", "St": "Street",
}

// interstatePattern matches OpenStreetMap's "I 95", which road signs write as "I-95".
var interstatePattern = regexp.MustCompile(`\bI (\d)`)

// roadTable stores each distinct road and string once.
type roadTable struct {
	graph       *roadgraph.Graph
	roadIndexes map[roadgraph.Road]uint32
	textIDs     map[string]roadgraph.TextID
}

func newRoadTable(graph *roadgraph.Graph) *roadTable {
	graph.TextOffsets = []uint32{0, 0}
	return &roadTable{
		graph:       graph,
		roadIndexes: map[roadgraph.Road]uint32{},
		textIDs:     map[string]roadgraph.TextID{"": roadgraph.NoText},
	}
}

func (t *roadTable) describeWay(way drivableWay) roadgraph.Road {
	highway, isLink := strings.CutSuffix(way.Tags.Find("highway"), "_link")
	class, isClassified := classesByHighway[highway]
	if !isClassified {
		class = roadgraph.ClassService
	}
	name := strings.TrimSpace(way.Tags.Find("name"))
	road := roadgraph.Road{
		Name:           t.internText(name),
		BaseName:       t.internText(getBaseName(name)),
		RouteNumbers:   t.internText(formatRouteNumbers(way.Tags.Find("ref"))),
		ExitNumber:     t.internText(formatList(way.Tags.Find("junction:ref"), "/")),
		Class:          class,
		IsLink:         isLink,
		IsRoundabout:   way.rules.IsRoundabout,
		IsParkingAisle: way.Tags.Find("service") == "parking_aisle",
		IsFerry:        way.rules.IsFerry,
	}
	for direction, travel := range way.rules.Travel {
		road.MetersPerSecond[direction] = float32(travel.SpeedKph / carprofile.KphPerMeterPerSecond)
	}
	if way.rules.Travel[carprofile.Forward].IsOpen() != way.rules.Travel[carprofile.Backward].IsOpen() {
		road.Sign = t.internText(formatList(way.Tags.Find("destination:ref")+";"+way.Tags.Find("destination"), ", "))
	}
	return road
}

// addExitSigns completes a ramp from the tags of the node that it leaves, where US mappers put the
// exit number.
func (t *roadTable) addExitSigns(road roadgraph.Road, nodeTags osm.Tags) roadgraph.Road {
	if road.IsLink && nodeTags != nil {
		road.ExitNumber = cmp.Or(road.ExitNumber, t.internText(formatList(nodeTags.Find("ref"), "/")))
		road.Sign = cmp.Or(road.Sign, t.internText(formatList(nodeTags.Find("exit_to"), ", ")))
	}
	return road
}

func (t *roadTable) internRoad(road roadgraph.Road) uint32 {
	index, isFound := t.roadIndexes[road]
	if !isFound {
		index = uint32(len(t.graph.Roads))
		t.roadIndexes[road] = index
		t.graph.Roads = append(t.graph.Roads, road)
	}
	return index
}

func (t *roadTable) internText(text string) roadgraph.TextID {
	id, isFound := t.textIDs[text]
	if !isFound {
		id = roadgraph.TextID(len(t.textIDs))
		t.textIDs[text] = id
		t.graph.Text = append(t.graph.Text, text...)
		t.graph.TextOffsets = append(t.graph.TextOffsets, uint32(len(t.graph.Text)))
	}
	return id
}

// formatList rewrites a semicolon-separated tag value with separator.
func formatList(value, separator string) string {
	var items []string
	for item := range strings.SplitSeq(value, ";") {
		if item = strings.TrimSpace(item); item != "" {
			items = append(items, interstatePattern.ReplaceAllString(item, "I-$1"))
		}
	}
	return strings.Join(items, separator)
}

// formatRouteNumbers names a bare number as a route. It leaves out a number in parentheses, which
// is how mappers mark one that is not signed.
func formatRouteNumbers(ref string) string {
	numbers := strings.Split(ref, ";")
	for index, number := range numbers {
		number = strings.TrimSpace(number)
		if strings.HasPrefix(number, "(") {
			numbers[index] = ""
		} else if strings.IndexFunc(number, unicode.IsDigit) == 0 {
			numbers[index] = "Route " + number
		}
	}
	return formatList(strings.Join(numbers, ";"), "/")
}

// getBaseName turns "North Main St" into "Main Street". It keeps two words, because
// "North Street" and "South Street" are different streets.
func getBaseName(name string) string {
	isCompassWord := func(word string) bool {
		return slices.Contains(compassWords, strings.ToLower(strings.TrimSuffix(word, ".")))
	}
	words := strings.Fields(name)
	if len(words) > 2 && isCompassWord(words[0]) {
		words = words[1:]
	}
	if len(words) > 2 && isCompassWord(words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	if last := len(words) - 1; last > 0 {
		words[last] = cmp.Or(streetTypesByAbbreviation[strings.TrimSuffix(words[last], ".")], words[last])
	}
	return strings.Join(words, " ")
}
