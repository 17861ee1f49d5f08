package table_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/table"
	"sassafras/internal/content/text"
)

var columns = []string{"commonName", "type", "note"}

func parseTable(t require.TestingT, content string) table.Table {
	parsed, err := table.Parse([]byte(content), columns)
	require.NoError(t, err)
	return parsed
}

func TestFilesAsPeopleSaveThemGiveTheSameCells(t *testing.T) {
	testCases := map[string]string{
		"byte order mark and CRLF": "\ufeffcommonName,type,note\r\nOak,,\"Tall, old\"\r\n",
		"semicolons":               "commonName;type;note\nOak;;Tall, old\n",
		"tabs":                     "commonName\ttype\tnote\nOak\t\tTall, old\n",
		"header case and spaces":   " Common Name , TYPE, \"Note\"\nOak , , \"Tall, old\"\n",
		"empty rows and columns":   ",commonName,type,note,\n,,,,\n\n,Oak,,\"Tall, old\",\n,,,,\n",
		"a title":                  "Species; 5\" and up, by type\n\ncommonName,type,note\nOak,,\"Tall, old\"\n",
		"a repeated header":        "commonName,type,note\nOak,,\"Tall, old\"\ncommonName,type,note\n",
		"another column order":     "note,type,commonName\n\"Tall, old\",,Oak",
	}
	for name, content := range testCases {
		t.Run(name, func(t *testing.T) {
			rows := parseTable(t, content).Rows

			require.Len(t, rows, 1)
			require.Equal(t, map[string]string{"commonName": "Oak", "type": "", "note": "Tall, old"}, rows[0].Cells)
		})
	}
}

func TestLineNumbersCountTitlesAndMultilineCells(t *testing.T) {
	parsed := parseTable(t, "Title\ncommonName,note\nOak,\"one\ntwo\"\n\nElm,three\n")

	require.Equal(t, []int{2, 3, 6}, []int{parsed.HeaderLine, parsed.Rows[0].Line, parsed.Rows[1].Line})
}

func TestTextBeyondTheLastColumnIsReturned(t *testing.T) {
	require.Equal(t, "old", parseTable(t, "commonName,note\nOak,Tall, old\n").Rows[0].StrayText)
}

func TestUnusableFilesAreRefusedWithTheirCause(t *testing.T) {
	testCases := map[string]string{
		"no header row":                          "Oak,plant\n",
		"line 2 has an unmatched quotation mark": "commonName,note\nOak,\"Tall\nElm,Short\n",
		`the column "note" twice`:                "commonName,note,Note\n",
		"spreadsheet workbook":                   "PK\x03\x04",
		"more than 20000 rows":                   "commonName,note\n" + strings.Repeat("Oak,\n", table.MaxRowCount+1),
	}
	for expectedCause, content := range testCases {
		t.Run(expectedCause, func(t *testing.T) {
			_, err := table.Parse([]byte(content), columns)

			require.ErrorContains(t, err, expectedCause)
		})
	}
}

func TestAnyWrittenTableIsReadBack(t *testing.T) {
	contenttest.CheckProperty(t, func(t *rapid.T) {
		records := rapid.SliceOf(rapid.SliceOfN(rapid.StringMatching(`[a-cé0-9,;|"' \t\n]{0,8}x`), 3, 3)).Draw(t, "records")
		var content strings.Builder
		content.WriteString(rapid.SampledFrom([]string{"", "\ufeff", "Title\n\n"}).Draw(t, "prefix"))
		writer := csv.NewWriter(&content)
		writer.Comma = rapid.SampledFrom([]rune(",;\t|")).Draw(t, "delimiter")
		writer.UseCRLF = rapid.Bool().Draw(t, "useCRLF")
		require.NoError(t, writer.WriteAll(append([][]string{columns}, records...)))

		rows := parseTable(t, content.String()).Rows

		require.Len(t, rows, len(records))
		for rowIndex, record := range records {
			for index, column := range columns {
				require.Equal(t, text.Clean(record[index]), rows[rowIndex].Cells[column])
			}
		}
	})
}

func FuzzParse(f *testing.F) {
	f.Add([]byte("Title\r\ncommonName;type;note\r\nOak;plant;\"Tall; old\"\r\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		parsed, err := table.Parse(content, columns)
		if err != nil {
			return
		}
		previousLine := parsed.HeaderLine
		for _, row := range parsed.Rows {
			require.Greater(t, row.Line, previousLine)
			previousLine = row.Line
		}
	})
}
