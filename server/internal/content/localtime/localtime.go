// Package localtime parses dates and times as publishers in America/New_York type them.
package localtime

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // Windows has no time zone database.
)

var loadLocation = sync.OnceValues(func() (*time.Location, error) { return time.LoadLocation("America/New_York") })

// Numeric dates that do not begin with the year are month first, as in the United States.
var dateLayouts = []string{
	"2006-1-2", "2006/1/2", "1/2/2006", "1/2/06", "1-2-2006",
	"Jan 2 2006", "January 2 2006", "2 Jan 2006", "2 January 2006", "2-Jan-2006", "2-Jan-06",
}

var clockLayouts = []string{"15:04", "15:04:05", "3:04PM", "3:04:05PM", "3PM"}

var (
	// dateTimePattern captures the date, the clock time and the UTC offset.
	dateTimePattern = regexp.MustCompile(`^(.+?)(?:(?: AT | |T)(\d{1,2}(?::[\d:.]+(?: ?[AP]\.?M\.?)?| ?[AP]\.?M\.?)) ?(Z|[+-]\d\d:?\d\d)?)?$`)
	// serialDatePattern matches the day count that a spreadsheet saves for a cell with no date format.
	serialDatePattern = regexp.MustCompile(`^\d{5}([.,]\d+)?$`)
	// weekdayPattern captures the weekday of a spreadsheet's long date format, and the rest.
	weekdayPattern  = regexp.MustCompile(`^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*\.? (.+)$`)
	meridiemPattern = regexp.MustCompile(` ?([AP])\.?M\.?$`)
)

// Value is a parsed date, with or without a time of day.
type Value struct {
	// Time is in America/New_York. It is midnight when HasClock is false.
	Time     time.Time
	HasClock bool
}

// Parse reads a date with an optional time and UTC offset. Without an offset, it refuses a time
// that a daylight saving change skips or repeats. An error is a predicate for value.
func Parse(value string) (Value, error) {
	location, err := loadLocation()
	if err != nil {
		return Value{}, fmt.Errorf("needs the time zone database: %w", err)
	}
	if serialDatePattern.MatchString(value) {
		return Value{}, errors.New("is a spreadsheet's day number, not a date; format the column as a date and save the file again")
	}
	value, weekday := normalize(value), ""
	if match := weekdayPattern.FindStringSubmatch(value); match != nil {
		weekday, value = match[1], match[2]
	}
	errUnreadable := errors.New("is not a date that can be read; write it as 2027-05-08 07:00, or month first as 5/8/2027 7:00 AM")
	match := dateTimePattern.FindStringSubmatch(value)
	if match == nil {
		return Value{}, errUnreadable
	}
	date, isDate := parseWithLayouts(match[1], dateLayouts)
	if !isDate || date.Year() < 2000 || date.Year() > 2200 {
		return Value{}, errUnreadable
	}
	if weekday != "" && !strings.EqualFold(weekday, date.Format("Mon")) {
		return Value{}, fmt.Errorf("falls on a %s; correct the date or the day of the week", date.Weekday())
	}
	if match[2] == "" {
		return Value{Time: withLocation(date, location)}, nil
	}
	clock, isClock := ParseClock(match[2])
	if !isClock {
		return Value{}, errUnreadable
	}
	wallTime := date.Add(clock)
	if match[3] == "" {
		instant, err := resolveWallTime(wallTime, location)
		return Value{Time: instant, HasClock: true}, err
	}
	zone, isZone := parseWithLayouts(match[3], []string{"Z07:00", "Z0700"})
	if !isZone {
		return Value{}, errUnreadable
	}
	_, offsetSeconds := zone.Zone()
	return Value{Time: wallTime.Add(-time.Duration(offsetSeconds) * time.Second).In(location), HasClock: true}, nil
}

// ParseClock reads a time of day, such as 18:30 or 6:30 p.m., as the duration since midnight.
func ParseClock(value string) (time.Duration, bool) {
	clock, isClock := parseWithLayouts(meridiemPattern.ReplaceAllString(normalize(value), "${1}M"), clockLayouts)
	hour, minute, second := clock.Clock()
	return time.Duration(hour*3600+minute*60+second) * time.Second, isClock
}

func normalize(value string) string {
	return strings.Join(strings.Fields(strings.ToUpper(strings.ReplaceAll(value, ",", " "))), " ")
}

func parseWithLayouts(value string, layouts []string) (time.Time, bool) {
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, value); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}

// withLocation returns the time in location whose clock reads as wallTime's does.
func withLocation(wallTime time.Time, location *time.Location) time.Time {
	return time.Date(wallTime.Year(), wallTime.Month(), wallTime.Day(), wallTime.Hour(), wallTime.Minute(), wallTime.Second(), 0, location)
}

func resolveWallTime(wallTime time.Time, location *time.Location) (time.Time, error) {
	instant := withLocation(wallTime, location)
	readsAsWallTime := func(candidate time.Time) bool { return withLocation(candidate, time.UTC).Equal(wallTime) }
	if !readsAsWallTime(instant) {
		return time.Time{}, errors.New("does not exist, because clocks skip from 2:00 to 3:00 AM that night; choose another time")
	}
	if readsAsWallTime(instant.Add(time.Hour)) || readsAsWallTime(instant.Add(-time.Hour)) {
		return time.Time{}, errors.New("happens twice, because clocks go back that night; add -04:00 after it for the first time or -05:00 for the second")
	}
	return instant, nil
}
