package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/localtime"
)

func TestSpellingsOfOneTimeAgree(t *testing.T) {
	for _, value := range []string{
		"2027-05-08 19:00", "2027-05-08T19:00:00", "2027/5/8 19:00", "5/8/2027 7:00 PM", "05/08/27 7:00:00 pm", "5/8/2027 7 p.m.",
		"May 8, 2027 at 7:00\u202fPM", "8-May-27 19:00", "2027-05-08T23:00:00Z", "2027-05-08 16:00 -07:00",
		"Saturday, May 8, 2027 7:00 PM", "Sat 5/8/2027 7:00 PM",
	} {
		t.Run(value, func(t *testing.T) {
			parsed, err := localtime.Parse(value)

			require.NoError(t, err)
			require.Equal(t, "2027-05-08T19:00:00-04:00", parsed.Time.Format(time.RFC3339))
		})
	}
}

func TestADateAloneIsMidnightWithNoClock(t *testing.T) {
	parsed, err := localtime.Parse("1/9/2027")

	require.NoError(t, err)
	require.False(t, parsed.HasClock)
	require.Equal(t, "2027-01-09T00:00:00-05:00", parsed.Time.Format(time.RFC3339))
}

func TestAmbiguousAndImpossibleTimesAreRefused(t *testing.T) {
	testCases := map[string]string{
		"2027-03-14 02:30":    "does not exist",
		"2027-11-07 01:30":    "happens twice",
		"25/12/2027 10:00":    "month first",
		"2027-02-30 10:00":    "not a date",
		"5/8/2027 13:00 PM":   "not a date",
		"5/8/2027 7":          "not a date",
		"46515.29":            "format the column as a date",
		"Sunday, May 8, 2027": "falls on a Saturday",
	}
	for value, expectedCause := range testCases {
		t.Run(value, func(t *testing.T) {
			_, err := localtime.Parse(value)

			require.ErrorContains(t, err, expectedCause)
		})
	}
}

func TestAnOffsetChoosesBetweenRepeatedTimes(t *testing.T) {
	parsed, err := localtime.Parse("11/7/2027 1:30 AM -05:00")

	require.NoError(t, err)
	require.Equal(t, "2027-11-07T01:30:00-05:00", parsed.Time.Format(time.RFC3339))
}

func TestAnyFormattedTimeIsReadBack(t *testing.T) {
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	contenttest.CheckProperty(t, func(t *rapid.T) {
		// The hour from 1 AM is skipped, since it repeats once a year.
		hour := rapid.IntRange(2, 24).Draw(t, "hour")
		expected := time.Date(2020, 1, rapid.IntRange(1, 15000).Draw(t, "day"), hour, rapid.IntRange(0, 59).Draw(t, "minute"), 0, 0, location)
		layout := rapid.SampledFrom([]string{"2006-01-02 15:04", "1/2/2006 3:04 PM", "01/02/06 15:04:05", "January 2, 2006 3:04pm", time.RFC3339}).Draw(t, "layout")

		parsed, err := localtime.Parse(expected.Format(layout))

		require.NoError(t, err)
		require.True(t, expected.Equal(parsed.Time), "parsed %v, expected %v", parsed.Time, expected)
	})
}

func FuzzParse(f *testing.F) {
	f.Add("5/8/2027 7:00 AM")
	f.Add("2027-11-07T01:30:00-05:00")
	f.Fuzz(func(t *testing.T, value string) {
		if parsed, err := localtime.Parse(value); err == nil {
			require.Equal(t, "America/New_York", parsed.Time.Location().String())
			require.InDelta(t, 2100, parsed.Time.Year(), 101)
		}
	})
}
