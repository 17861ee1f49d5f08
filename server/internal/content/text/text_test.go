package text_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/text"
)

func TestDecodeReadsTheEncodingsThatSpreadsheetsWrite(t *testing.T) {
	testCases := map[string]string{
		"UTF-8":                        "é\n",
		"UTF-8 with a byte order mark": "\xef\xbb\xbfé\r\n",
		"UTF-16":                       "\xff\xfe\xe9\x00\r\x00\n\x00",
		"Windows-1252":                 "\xe9\r",
	}
	for name, content := range testCases {
		t.Run(name, func(t *testing.T) {
			decoded, err := text.Decode([]byte(content))

			require.NoError(t, err)
			require.Equal(t, "é\n", decoded)
		})
	}
}

func TestCleanComposesAccentsAndRemovesInvisibleCharacters(t *testing.T) {
	require.Equal(t, "Café walk", text.Clean(" Cafe\u0301\u00a0wa\x00lk\u200b "))
}

func TestToSlugDropsAccentsAndApostrophes(t *testing.T) {
	require.Equal(t, "devils-pool-cafe", text.ToSlug(" Devil’s Pool / Café "))
}

func TestFindNearestTellsAMisspellingFromAnotherWord(t *testing.T) {
	candidates := []string{"summary", "activities"}

	nearest, isSimilar := text.FindNearest("Activitiez", candidates)
	_, isOtherSimilar := text.FindNearest("owner", candidates)

	require.Equal(t, "activities", nearest)
	require.True(t, isSimilar)
	require.False(t, isOtherSimilar)
}
