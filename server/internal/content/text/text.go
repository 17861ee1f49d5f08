// Package text decodes publishers' files and compares the names that they type.
package text

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// maxComparedBytes bounds the quadratic cost of an edit distance.
const maxComparedBytes = 200

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Decode returns content as text with LF line endings. A byte order mark selects UTF-8 or UTF-16.
// Other content that is not UTF-8 is Windows-1252, which Excel writes for "CSV".
func Decode(content []byte) (string, error) {
	fallback := encoding.Nop
	if !utf8.Valid(content) {
		fallback = charmap.Windows1252
	}
	decoded, _, err := transform.Bytes(textunicode.BOMOverride(fallback.NewDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode text: %w", err)
	}
	return lineEndingReplacer.Replace(string(decoded)), nil
}

// Clean returns value in composed Unicode form, without surrounding spaces, zero-width spaces or
// control characters other than tab and line feed.
func Clean(value string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case character == '\n', character == '\t':
			return character
		case character == '\v':
			return '\n'
		case character == '\u00a0':
			return ' '
		case character == '\u200b', character == '\ufeff', unicode.IsControl(character):
			return -1
		}
		return character
	}, norm.NFC.String(value)))
}

// ToSlug returns the lowercase letters and digits of name, without accents, with single hyphens
// between words.
func ToSlug(name string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || character == '\'' || character == '’' {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(name))
	words := strings.FieldsFunc(unaccented, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(words, "-")
}

// ToKey returns a value that is equal for names that differ only in case, accents, spaces or
// punctuation.
func ToKey(name string) string {
	return strings.ReplaceAll(ToSlug(name), "-", "")
}

// FindNearest returns the first of candidates with the least edit distance to name, and whether
// that distance is small enough for name to be a misspelling of it.
func FindNearest(name string, candidates []string) (nearest string, isSimilar bool) {
	key := toComparedKey(name)
	leastDistance := 0
	for index, candidate := range candidates {
		distance := levenshtein.ComputeDistance(key, toComparedKey(candidate))
		if index == 0 || distance < leastDistance {
			nearest, leastDistance = candidate, distance
		}
	}
	return nearest, len(candidates) > 0 && leastDistance <= min(len(key)/3+1, 3)
}

func toComparedKey(name string) string {
	key := ToKey(name)
	return key[:min(len(key), maxComparedBytes)]
}
