// Package table reads CSV files as spreadsheets save them.
package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"sassafras/internal/content/text"
)

const (
	// MaxRowCount is the largest number of data rows in one file.
	MaxRowCount = 20_000
	// maxHeaderLine is the last line that is searched for the header.
	maxHeaderLine = 50
	// minHeaderMatchCount is the number of known column names that makes a line the header.
	minHeaderMatchCount = 2
	delimiters          = ",;\t|"
)

// Table is the content of one CSV file.
type Table struct {
	HeaderLine int
	// Columns holds the known columns that are present, spelled as the caller spells them.
	Columns        []string
	UnknownColumns []string
	Rows           []Row
}

// Row is one data row that is not empty.
type Row struct {
	Line int
	// Cells holds the cleaned text under each known column.
	Cells map[string]string
	// StrayText is the first text that has no header above it.
	StrayText string
}

// Parse reads content. The header is the first line that names at least two of knownColumns,
// whatever their case and spacing; it also determines the delimiter.
func Parse(content []byte, knownColumns []string) (Table, error) {
	if bytes.HasPrefix(content, []byte("PK\x03\x04")) || bytes.HasPrefix(content, []byte("\xd0\xcf\x11\xe0")) {
		return Table{}, errors.New(`this is a spreadsheet workbook, not a CSV file; use Save As and choose "CSV UTF-8"`)
	}
	decoded, err := text.Decode(content)
	if err != nil {
		return Table{}, err
	}
	columnsByKey := map[string]string{}
	for _, column := range knownColumns {
		columnsByKey[text.ToKey(column)] = column
	}

	lineNumber, offset := 0, 0
	for line := range strings.Lines(decoded) {
		if lineNumber++; lineNumber > maxHeaderLine {
			break
		}
		for _, delimiter := range delimiters {
			if isHeader(line, delimiter, columnsByKey) {
				// Empty lines replace the title, so that the reader's line numbers are the file's.
				return readTable(newReader(strings.Repeat("\n", lineNumber-1)+decoded[offset:], delimiter), columnsByKey)
			}
		}
		offset += len(line)
	}
	return Table{}, fmt.Errorf("no header row was found; the first row should name the columns: %s", strings.Join(knownColumns, ", "))
}

func newReader(content string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, trimming would swallow empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func isHeader(line string, delimiter rune, columnsByKey map[string]string) bool {
	matchCount := 0
	for cell := range strings.SplitSeq(line, string(delimiter)) {
		if _, isKnown := columnsByKey[text.ToKey(cell)]; isKnown {
			matchCount++
		}
	}
	return matchCount >= minHeaderMatchCount
}

func readTable(reader *csv.Reader, columnsByKey map[string]string) (Table, error) {
	header, err := readRecord(reader)
	if err != nil {
		return Table{}, err
	}
	var table Table
	table.HeaderLine, _ = reader.FieldPos(0)
	columns := make([]string, len(header))
	for index, name := range header {
		column, isKnown := columnsByKey[text.ToKey(name)]
		switch {
		case isKnown && slices.Contains(table.Columns, column):
			return Table{}, fmt.Errorf("line %d has the column %q twice; remove one", table.HeaderLine, column)
		case isKnown:
			table.Columns, columns[index] = append(table.Columns, column), column
		case name != "":
			table.UnknownColumns = append(table.UnknownColumns, name)
		}
	}

	for {
		record, err := readRecord(reader)
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return Table{}, err
		}
		if strings.Join(record, "") == "" || slices.Equal(record, header) {
			continue
		}
		if len(table.Rows) == MaxRowCount {
			return Table{}, fmt.Errorf("the file has more than %d rows, which is the limit; remove old rows", MaxRowCount)
		}
		line, _ := reader.FieldPos(0)
		table.Rows = append(table.Rows, newRow(line, record, header, columns))
	}
}

func readRecord(reader *csv.Reader) ([]string, error) {
	record, err := reader.Read()
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return nil, fmt.Errorf(`line %d has an unmatched quotation mark; put the whole cell in quotation marks and double each mark inside it (""), or save the file from a spreadsheet`, parseError.StartLine)
	}
	for index, cell := range record {
		record[index] = text.Clean(cell)
	}
	return record, err
}

func newRow(line int, record, header, columns []string) Row {
	row := Row{Line: line, Cells: map[string]string{}}
	for index, cell := range record {
		if index >= len(header) || header[index] == "" {
			if row.StrayText == "" {
				row.StrayText = cell
			}
		} else if columns[index] != "" {
			row.Cells[columns[index]] = cell
		}
	}
	return row
}
