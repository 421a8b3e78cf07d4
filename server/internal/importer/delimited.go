package importer

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"hudur.app/server/internal/api"
)

// separators is in order of preference: a comma is the likeliest to be part of a cell.
var separators = []rune{'\t', ';', '|', ','}

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimitedText(text string) ([]api.ImportSheet, error) {
	text = lineEndReplacer.Replace(text)
	separator := detectSeparator(text)
	if err := checkQuotes(text, separator); err != nil {
		return nil, err
	}
	source, err := parseTable(text, separator, maxTableRowCount+1)
	if err != nil {
		return nil, err
	}
	return buildSheets([]table{source})
}

// detectSeparator returns the separator that reveals the most headings, and then splits the most rows.
func detectSeparator(text string) rune {
	scores := map[rune][]int{}
	for _, separator := range separators {
		sample, err := parseTable(text, separator, maxHeaderRowCount)
		if errors.Is(err, errTooManyColumns) {
			return separator
		}
		_, fieldCount := findHeader(sample.rows)
		splitRows := slices.DeleteFunc(sample.rows, func(row tableRow) bool { return len(row.cells) == 1 })
		scores[separator] = []int{fieldCount, len(splitRows)}
	}
	return slices.MaxFunc(separators, func(a, b rune) int { return slices.Compare(scores[a], scores[b]) })
}

// checkQuotes refuses an unclosed quote, with which parseTable would read the following rows as one cell.
func checkQuotes(text string, separator rune) error {
	reader := newCSVReader(text, separator)
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newQuoteError(parseError.StartLine)
		}
	}
}

// parseTable returns the first rowLimit rows. A quote inside a cell is text, as spreadsheets copy it.
func parseTable(text string, separator rune, rowLimit int) (table, error) {
	reader := newCSVReader(text, separator)
	reader.LazyQuotes = true
	source := table{isCommaSeparated: separator == ','}
	for len(source.rows) < rowLimit {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return source, errUnsupportedFormat
		}
		for len(cells) > maxColumnCount && cells[len(cells)-1] == "" {
			cells = cells[:len(cells)-1]
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := source.appendRow(tableRow{number: lineNumber, cells: cells}); err != nil {
			return source, err
		}
	}
	return source, nil
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = separator != '\t' // It would drop empty tab-separated cells.
	return reader
}
