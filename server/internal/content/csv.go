package content

import (
	"regexp"
	"slices"
	"strings"

	"sassafras/internal/content/table"
	"sassafras/internal/content/text"
)

const maxCSVBytes = 10 * bytesPerMegabyte

var spreadsheetNamePattern = regexp.MustCompile(`(?i)\.(csv|tsv|txt|xlsx?|ods|numbers)$`)

// csvRow is one data row of a CSV file.
type csvRow struct {
	location
	cells map[string]string
}

func (r csvRow) getField(column string) field {
	return field{location: r.location, name: column, text: r.cells[column]}
}

// findCSVFile returns the optional file with the given name. When that is absent, a file such as
// notices.xlsx or notice.csv is an error, since its rows would not be published.
func findCSVFile(parent *directory, name string) (file, bool) {
	if source, isPresent := parent.findFile(name); isPresent {
		return source, true
	}
	stem := strings.TrimSuffix(name, "s.csv")
	for _, otherName := range parent.listFiles() {
		if strings.Contains(text.ToKey(otherName), stem) && spreadsheetNamePattern.MatchString(otherName) {
			misnamed, _ := parent.findFile(otherName)
			misnamed.addError(`this file is not read; save it as "CSV UTF-8" with the name %s, or move it out of the content folder`, name)
		}
	}
	return file{}, false
}

// readCSV returns the rows of source, or none when its header is unusable.
func readCSV(source file, requiredColumns, optionalColumns []string) []csvRow {
	columns := slices.Concat(requiredColumns, optionalColumns)
	parsed, isParsed := parseFile(source, maxCSVBytes, func(content []byte) (table.Table, error) { return table.Parse(content, columns) })
	if !isParsed || !checkHeader(source.atLine(parsed.HeaderLine), parsed, columns, requiredColumns) {
		return nil
	}
	var rows []csvRow
	for _, row := range parsed.Rows {
		at := source.atLine(row.Line)
		if row.StrayText != "" {
			at.addError(`%.80q is in a column with no heading; if it belongs to the cell before it, put that cell in "quotation marks"`, row.StrayText)
			continue
		}
		rows = append(rows, csvRow{location: at, cells: row.Cells})
	}
	return rows
}

// checkHeader returns whether the table can be read without losing a column that the publisher meant to give.
func checkHeader(at location, parsed table.Table, columns, requiredColumns []string) bool {
	absentColumns := slices.DeleteFunc(slices.Clone(columns), func(column string) bool { return slices.Contains(parsed.Columns, column) })
	isUsable := true
	for _, name := range parsed.UnknownColumns {
		if nearest, isSimilar := text.FindNearest(name, absentColumns); isSimilar {
			at.addError("the column %.80q is not known; did you mean %q?", name, nearest)
			absentColumns = slices.DeleteFunc(absentColumns, func(column string) bool { return column == nearest })
			isUsable = false
		} else {
			at.addWarning("the column %.80q is not known, and is not published", name)
		}
	}
	for _, column := range absentColumns {
		if slices.Contains(requiredColumns, column) {
			at.addError("the column %q is required and was not found", column)
			isUsable = false
		}
	}
	return isUsable
}
