package content

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"sassafras/internal/content/localtime"
	"sassafras/internal/content/text"
	"sassafras/internal/contract"
)

var weekdayNames = []string{"monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"}

// minAbbreviationLength is also the length of a contract.Weekday.
const minAbbreviationLength = 3

var rangeSeparatorPattern = regexp.MustCompile(`(?i)\s*(?:[-–—]|\sto\s|\sthrough\s)\s*`)

// bareClockPattern matches a time with neither a leading zero nor AM or PM.
var bareClockPattern = regexp.MustCompile(`^[1-9]:\d\d$`)

var namedTimes = map[string]contract.TimeOfDay{"sunrise": "sunrise", "sunset": "sunset", "noon": "12:00", "2400": "24:00"}

func readOpeningHours(list yamlValue) []contract.OpeningPeriod {
	periods := []contract.OpeningPeriod{}
	for _, item := range list.readList() {
		values := item.readMapping("days", "opensAt", "closesAt")
		period := contract.OpeningPeriod{
			Days:     readWeekdays(values["days"]),
			OpensAt:  readTimeOfDay(values.getField("opensAt"), "00:00"),
			ClosesAt: readTimeOfDay(values.getField("closesAt"), "24:00"),
		}
		if isLikelyAfternoon(period, values["closesAt"]) {
			item.addWarning("this opens at %s and closes at %s the next day; add PM to closesAt if it means the afternoon", period.OpensAt, period.ClosesAt)
		}
		periods = append(periods, period)
	}
	return periods
}

// isLikelyAfternoon reports whether closesAt was typed as "5:00", and so precedes a morning opening.
func isLikelyAfternoon(period contract.OpeningPeriod, closesAt yamlValue) bool {
	// "sunrise" sorts after every clock time, as a morning opening should here.
	return closesAt.node != nil && bareClockPattern.MatchString(closesAt.node.Value) && period.ClosesAt <= period.OpensAt
}

func readWeekdays(list yamlValue) []contract.Weekday {
	words := list.readWordList()
	if len(words) == 0 {
		field{location: list.location, name: list.name, isReported: list.isReported}.require()
	}
	var indexes []int
	for _, word := range words {
		wordIndexes, isValid := parseCyclicRange(word.text, weekdayNames, "daily", "everyday")
		if !isValid {
			word.reject("is not a day such as mon, a range such as mon-fri, or daily")
		}
		indexes = append(indexes, wordIndexes...)
	}
	slices.Sort(indexes)
	days := []contract.Weekday{}
	for _, index := range slices.Compact(indexes) {
		days = append(days, contract.Weekday(weekdayNames[index][:minAbbreviationLength]))
	}
	return days
}

// parseCyclicRange returns the indexes in names that value covers: one name, a range that may wrap
// around such as "Nov-Feb", or all of them for one of wholeCycleKeys. Names may be abbreviated.
func parseCyclicRange(value string, names []string, wholeCycleKeys ...string) ([]int, bool) {
	ends := rangeSeparatorPattern.Split(value, -1)
	if slices.Contains(wholeCycleKeys, text.ToKey(value)) {
		ends = []string{names[0], names[len(names)-1]}
	}
	findIndex := func(abbreviation string) int {
		key := text.ToKey(abbreviation)
		return slices.IndexFunc(names, func(name string) bool { return len(key) >= minAbbreviationLength && strings.HasPrefix(name, key) })
	}
	first, last := findIndex(ends[0]), findIndex(ends[len(ends)-1])
	if len(ends) > 2 || first < 0 || last < 0 {
		return nil, false
	}
	indexes := []int{first}
	for index := first; index != last; {
		index = (index + 1) % len(names)
		indexes = append(indexes, index)
	}
	return indexes, true
}

// readTimeOfDay returns midnight for the word "midnight".
func readTimeOfDay(f field, midnight contract.TimeOfDay) contract.TimeOfDay {
	if !f.require() {
		return ""
	}
	key := text.ToKey(f.text)
	if key == "midnight" {
		return midnight
	}
	if named, isNamed := namedTimes[key]; isNamed {
		return named
	}
	clock, isClock := localtime.ParseClock(f.text)
	if !isClock {
		f.reject("is not a time such as 06:00 or 6:00 AM, sunrise or sunset")
	}
	return time.Time{}.Add(clock).Format("15:04")
}
