package content

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"sync"

	"sassafras/internal/content/text"
)

// Severity says whether a problem prevents publishing.
type Severity string

// An error prevents publishing, a warning is a likely mistake, and a note accounts for input that
// was left out by design.
const (
	SeverityError   Severity = "error"
	SeverityWarning Severity = "warning"
	SeverityNote    Severity = "note"
)

// Problem is one finding, in the publisher's terms.
type Problem struct {
	Severity Severity
	// File is relative to the content directory, with forward slashes.
	File string
	// Line is 0 when the problem concerns the whole file.
	Line    int
	Message string
}

func (p Problem) String() string {
	if p.Line == 0 {
		return fmt.Sprintf("%s: %s: %s", p.Severity, p.File, p.Message)
	}
	return fmt.Sprintf("%s: %s, line %d: %s", p.Severity, p.File, p.Line, p.Message)
}

// Report collects problems. It is safe for concurrent use.
type Report struct {
	mutex    sync.Mutex
	problems []Problem
}

// ListProblems returns the problems by file and line.
func (r *Report) ListProblems() []Problem {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.SortedStableFunc(slices.Values(r.problems), func(a, b Problem) int {
		return cmp.Or(strings.Compare(a.File, b.File), cmp.Compare(a.Line, b.Line))
	})
}

// CountProblems returns the number of problems with the given severity.
func (r *Report) CountProblems(severity Severity) int {
	return len(slices.DeleteFunc(r.ListProblems(), func(problem Problem) bool { return problem.Severity != severity }))
}

// location is a position in the content directory at which problems are reported.
type location struct {
	report *Report
	file   string
	line   int
}

func (l location) atLine(line int) location {
	l.line = line
	return l
}

func (l location) addError(format string, arguments ...any) {
	l.add(SeverityError, fmt.Sprintf(format, arguments...))
}

func (l location) addWarning(format string, arguments ...any) {
	l.add(SeverityWarning, fmt.Sprintf(format, arguments...))
}

func (l location) addNote(format string, arguments ...any) {
	l.add(SeverityNote, fmt.Sprintf(format, arguments...))
}

func (l location) add(severity Severity, message string) {
	l.report.mutex.Lock()
	defer l.report.mutex.Unlock()
	l.report.problems = append(l.report.problems, Problem{Severity: severity, File: l.file, Line: l.line, Message: message})
}

// describeNearest returns a clause that names the nearest of candidates, or "" when there are none.
func describeNearest(name string, candidates []string) string {
	nearest, isSimilar := text.FindNearest(name, candidates)
	switch {
	case isSimilar:
		return fmt.Sprintf("; did you mean %q?", nearest)
	case nearest != "":
		return fmt.Sprintf("; the nearest name is %q", nearest)
	}
	return ""
}

// describeChoices returns a clause that corrects a misspelling, or else lists choices.
func describeChoices(name string, choices []string) string {
	if _, isSimilar := text.FindNearest(name, choices); isSimilar {
		return describeNearest(name, choices)
	}
	return "; use one of: " + strings.Join(choices, ", ")
}

// FormatCount returns count followed by noun, which has a regular plural.
func FormatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
