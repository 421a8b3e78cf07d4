package importer

import (
	"slices"
	"strings"

	"hudur.app/server/internal/api"
)

const (
	maxTableRowCount = maxRowCount + maxHeaderRowCount
	dividerRunes     = "-–—=_*~`.:+ "
)

// table is the non-empty rows of a text or of one worksheet.
type table struct {
	name             string
	isCommaSeparated bool
	rows             []tableRow
	columnCount      int
}

type tableRow struct {
	number   int
	isHidden bool
	cells    []string
}

// appendRow cleans the cells of row, and drops a row that is empty or a divider, such as "-----".
func (t *table) appendRow(row tableRow) error {
	if len(row.cells) > maxColumnCount {
		return errTooManyColumns
	}
	for index, cell := range row.cells {
		row.cells[index] = cleanCell(cell)
	}
	if strings.Trim(strings.Join(row.cells, ""), dividerRunes) == "" {
		return nil
	}
	if len(t.rows) == maxTableRowCount {
		return errTooManyRows
	}
	t.rows, t.columnCount = append(t.rows, row), max(t.columnCount, len(row.cells))
	return nil
}

// listColumns returns the columns that have text, all ignored.
func (t *table) listColumns() []api.ImportColumn {
	var columns []api.ImportColumn
	for columnIndex := range t.columnCount {
		cells := make([]string, len(t.rows))
		for rowIndex, row := range t.rows {
			if columnIndex < len(row.cells) {
				cells[rowIndex] = row.cells[columnIndex]
			}
		}
		if slices.ContainsFunc(cells, hasText) {
			columns = append(columns, api.ImportColumn{Field: api.ImportFieldIgnored, Cells: cells})
		}
	}
	return columns
}

// buildSheets returns the tables that have a data row, each with its detected layout.
func buildSheets(tables []table) ([]api.ImportSheet, error) {
	var sheets []api.ImportSheet
	for _, source := range tables {
		headerIndex, _ := findHeader(source.rows)
		if headerIndex+1 == len(source.rows) {
			continue
		}
		sheet := api.ImportSheet{Name: source.name, Columns: source.listColumns(), FirstRowIndex: headerIndex + 1, HiddenRowNumbers: []int{}}
		for _, row := range source.rows {
			sheet.RowNumbers = append(sheet.RowNumbers, row.number)
			if row.isHidden {
				sheet.HiddenRowNumbers = append(sheet.HiddenRowNumbers, row.number)
			}
		}
		detectLayout(&sheet, source.isCommaSeparated)
		if sheets = append(sheets, sheet); countDataRows(sheets) > maxRowCount {
			return nil, errTooManyRows
		}
	}
	if len(sheets) == 0 {
		return nil, errNoRows
	}
	skipNoteSheets(sheets)
	return sheets, nil
}

func countDataRows(sheets []api.ImportSheet) (rowCount int) {
	for _, sheet := range sheets {
		rowCount += len(sheet.RowNumbers) - sheet.FirstRowIndex
	}
	return rowCount
}
