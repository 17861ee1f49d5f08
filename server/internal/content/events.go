package content

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"sassafras/internal/contract"
	"sassafras/internal/events"
)

const (
	maxEventCapacity = 100_000
	// longEventDuration is the duration beyond which an end date is a likely mistake.
	longEventDuration = 7 * 24 * time.Hour
)

var (
	eventIDPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$`)
	// wholeNumberPattern allows the thousands separator and the zero decimals of a spreadsheet's number format.
	wholeNumberPattern      = regexp.MustCompile(`^(\d+|\d{1,3}(,\d{3})+)(\.0{1,2})?$`)
	scientificNumberPattern = regexp.MustCompile(`^\d(\.\d+)?[Ee]\+?\d+$`)
)

var eventStatusChoices = choices[contract.EventStatus]{
	values:   []contract.EventStatus{contract.EventStatusScheduled, contract.EventStatusCancelled},
	synonyms: map[string]contract.EventStatus{"canceled": contract.EventStatusCancelled},
}

// readEvents also returns whether events.csv exists.
func readEvents(root *directory, preserves []Preserve) ([]events.Definition, bool) {
	source, isPresent := findCSVFile(root, "events.csv")
	if !isPresent {
		return nil, false
	}
	var definitions []events.Definition
	linesByID := map[string]int{}
	for _, row := range readCSV(source, []string{"id", "preserveId", "title", "startsAt", "endsAt", "capacity"}, []string{"status", "description"}) {
		preserve, _ := findPreserve(row.getField("preserveId"), preserves)
		definition := events.Definition{
			ID:           readEventID(row.getField("id"), linesByID),
			PreserveID:   preserve.Bundle.Preserve.ID,
			PreserveName: preserve.Bundle.Preserve.Name,
			Title:        row.getField("title").readRequiredLine(),
			Description:  row.getField("description").readText(),
			StartsAt:     readEventTime(row.getField("startsAt")),
			EndsAt:       readEventTime(row.getField("endsAt")),
			Capacity:     readCapacity(row.getField("capacity")),
			Status:       eventStatusChoices.readWithDefault(row.getField("status"), contract.EventStatusScheduled),
		}
		switch duration := definition.EndsAt.Sub(definition.StartsAt); {
		case definition.StartsAt.IsZero() || definition.EndsAt.IsZero():
		case duration <= 0:
			row.getField("endsAt").reject("is not after startsAt; check the date, and AM or PM")
		case duration > longEventDuration:
			row.addWarning("the event lasts %.0f days; check the dates of startsAt and endsAt", duration.Hours()/24)
		}
		definitions = append(definitions, definition)
	}
	return definitions, true
}

func readEventID(f field, linesByID map[string]int) string {
	switch key := strings.ToLower(f.text); {
	case !f.require():
	case !eventIDPattern.MatchString(f.text):
		f.reject("may hold only letters, digits, hyphens, underscores and periods, up to 100, as in bird-walk-2027-05")
	case linesByID[key] != 0:
		f.reject("is already on line %d; each event needs its own id", linesByID[key])
	default:
		linesByID[key] = f.line
	}
	return f.text
}

func readEventTime(f field) time.Time {
	f.require()
	value, isValid := f.readTime()
	if isValid && !value.HasClock {
		f.reject("has no time of day; write it as 2027-05-08 07:00 or 5/8/2027 7:00 AM")
		return time.Time{}
	}
	return value.Time
}

func readCapacity(f field) int {
	if !f.require() {
		return 0
	}
	isScientific := scientificNumberPattern.MatchString(f.text)
	capacity, err := strconv.ParseFloat(strings.ReplaceAll(f.text, ",", ""), 64)
	isNumber := err == nil && (isScientific || wholeNumberPattern.MatchString(f.text))
	if !isNumber || capacity != math.Trunc(capacity) || capacity > maxEventCapacity {
		f.reject("is not a whole number of seats from 0 to %d", maxEventCapacity)
		return 0
	}
	if isScientific {
		f.addWarning("capacity %q is read as %.0f, but the spreadsheet may have rounded it; format the column as Number", f.text, capacity)
	}
	return int(capacity)
}
