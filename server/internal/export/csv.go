package export

import (
	"encoding/csv"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// writeCSV writes rows, whose columns are all text, under their column names. A column whose name
// ends in "date" is left for a spreadsheet to read as dates.
func writeCSV(output io.Writer, rows pgx.Rows) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true

	columns := rows.FieldDescriptions()
	record, scanTargets := make([]string, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		record[index], scanTargets[index] = column.Name, &record[index]
	}
	if err := writer.Write(record); err != nil {
		return err
	}
	_, err := pgx.ForEachRow(rows, scanTargets, func() error {
		for index, column := range columns {
			if !strings.HasSuffix(column.Name, "date") {
				record[index] = escapeText(record[index])
			}
		}
		return writer.Write(record)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

// escapeText prefixes a tab to text that a spreadsheet would read as a formula, number or date.
func escapeText(text string) string {
	first, _ := utf8.DecodeRuneInString(strings.TrimSpace(text))
	if strings.ContainsRune("=+-@", first) || unicode.IsDigit(first) {
		return "\t" + text
	}
	return text
}
