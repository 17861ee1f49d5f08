package content

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"sassafras/internal/content/localtime"
	"sassafras/internal/content/text"
)

// Limits on text, in characters.
const (
	maxNameLength = 200
	maxTextLength = 10_000
)

// field is one YAML value or CSV cell. Its methods report problems and then return a zero value,
// so that reading continues and every problem is found.
type field struct {
	location
	name string
	// text is empty when the value is absent.
	text string
	// isReported is true when the value is unusable for a reason that has been reported.
	isReported bool
}

// reject reports an error whose message is a predicate for the field.
func (f field) reject(format string, arguments ...any) {
	f.addError("%s %.80q %s", f.name, f.text, fmt.Sprintf(format, arguments...))
}

// require reports an error when the field is empty, and returns whether it has text.
func (f field) require() bool {
	if f.text == "" && !f.isReported {
		f.addError("%s is required, and is missing or empty", f.name)
	}
	return f.text != ""
}

// readText returns text that may have several lines.
func (f field) readText() string {
	f.checkLength(maxTextLength)
	return f.text
}

// readLine returns short text, with each run of white space as one space.
func (f field) readLine() string {
	f.checkLength(maxNameLength)
	return strings.Join(strings.Fields(f.text), " ")
}

func (f field) readRequiredLine() string {
	f.require()
	return f.readLine()
}

func (f field) checkLength(maxLength int) {
	if length := utf8.RuneCountInString(f.text); length > maxLength {
		f.addError("%s has %d characters, over the limit of %d; shorten it", f.name, length, maxLength)
	}
}

// readTime returns false when the field is empty or invalid.
func (f field) readTime() (localtime.Value, bool) {
	if f.text == "" {
		return localtime.Value{}, false
	}
	value, err := localtime.Parse(f.text)
	if err != nil {
		f.reject("%v", err)
	}
	return value, err == nil
}

// choices is an enumeration. Case, spaces and punctuation do not matter in its values.
type choices[T ~string] struct {
	values []T
	// synonyms is keyed by text.ToKey.
	synonyms map[string]T
}

func (c choices[T]) find(name string) (T, bool) {
	key := text.ToKey(name)
	for _, value := range c.values {
		if text.ToKey(string(value)) == key {
			return value, true
		}
	}
	value, isSynonym := c.synonyms[key]
	return value, isSynonym
}

// read returns the value that the required field f names.
func (c choices[T]) read(f field) T {
	if !f.require() {
		return ""
	}
	value, isKnown := c.find(f.text)
	if !isKnown {
		names := make([]string, len(c.values))
		for index, choice := range c.values {
			names[index] = string(choice)
		}
		f.reject("is not known%s", describeChoices(f.text, names))
	}
	return value
}

func (c choices[T]) readWithDefault(f field, defaultValue T) T {
	if f.text == "" {
		return defaultValue
	}
	return c.read(f)
}

// splitList returns the items of a field such as "hike, birding".
func (f field) splitList() []field {
	var items []field
	for part := range strings.FieldsFuncSeq(f.text, func(character rune) bool { return character == ',' || character == ';' }) {
		if f.text = strings.TrimSpace(part); f.text != "" {
			items = append(items, f)
		}
	}
	return items
}

func toOptional(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}
