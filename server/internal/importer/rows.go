package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"hudur.app/server/internal/api"
)

// errorValuePattern matches a formula's error in any language, such as #N/A or #NAVN?, and ####.
var errorValuePattern = regexp.MustCompile(`^#(#+|\pL+/\pL+|[\pL/0]+[!?]|NV|YOK)$`)

// listMarkerPattern matches the number or bullet of a list that was pasted from a message.
var listMarkerPattern = regexp.MustCompile(`^(\p{Nd}+[.)-]|[-*•]) `)

// listRows applies each sheet's layout to its cells. The rows have no outcome yet.
func listRows(sheets []api.ImportSheet) ([]api.ImportRow, error) {
	if slices.ContainsFunc(sheets, isMalformedSheet) {
		return nil, errMalformedSheet
	}
	if countDataRows(sheets) > maxRowCount {
		return nil, errTooManyRows
	}
	rows := []api.ImportRow{}
	for sheetIndex, sheet := range sheets {
		if sheet.IsSkipped {
			continue
		}
		for _, row := range listSheetRows(&sheet) {
			row.Key = fmt.Sprintf("%d:%d", sheetIndex, row.Position.RowNumber)
			if len(sheets) > 1 {
				row.Position.SheetName = sheet.Name
			}
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func isMalformedSheet(sheet api.ImportSheet) bool {
	rowCount := len(sheet.RowNumbers)
	isAscending := slices.IsSorted(sheet.RowNumbers) && len(slices.Compact(slices.Clone(sheet.RowNumbers))) == rowCount
	return !isAscending || sheet.FirstRowIndex >= rowCount || isTooLong(sheet.Name) ||
		slices.ContainsFunc(sheet.Columns, func(column api.ImportColumn) bool { return len(column.Cells) != rowCount })
}

// listSheetRows omits the rows that have text in ignored columns only.
func listSheetRows(sheet *api.ImportSheet) (rows []api.ImportRow) {
	var inheritedClassCells []string
	if className := cleanCell(sheet.ClassName); className != "" && findColumn(sheet, api.ImportFieldClass) == nil {
		inheritedClassCells = []string{className}
	}
	var nameHeading string
	if sheet.FirstRowIndex > 0 {
		nameHeading = joinName(groupCells(sheet, sheet.FirstRowIndex-1))
	}
	for rowIndex := sheet.FirstRowIndex; rowIndex < len(sheet.RowNumbers); rowIndex++ {
		cells := groupCells(sheet, rowIndex)
		if len(cells) == 0 {
			continue
		}
		if cells[api.ImportFieldClass] == nil {
			cells[api.ImportFieldClass] = inheritedClassCells
		} else if sheet.FillsClassDown {
			inheritedClassCells = cells[api.ImportFieldClass]
		}
		row := readRow(cells, nameHeading)
		row.Position.RowNumber = sheet.RowNumbers[rowIndex]
		if _, isHidden := slices.BinarySearch(sheet.HiddenRowNumbers, row.Position.RowNumber); isHidden {
			row.Problems = append(row.Problems, api.ImportProblemHiddenRow)
		}
		rows = append(rows, row)
	}
	return rows
}

// fieldCells is the cells of one row that have text, by field.
type fieldCells map[api.ImportField][]string

func groupCells(sheet *api.ImportSheet, rowIndex int) fieldCells {
	cells := fieldCells{}
	for _, column := range sheet.Columns {
		if cell := cleanCell(column.Cells[rowIndex]); cell != "" && column.Field != api.ImportFieldIgnored {
			cells[column.Field] = append(cells[column.Field], cell)
		}
	}
	return cells
}

// readRow leaves out each unreadable value, and reports it as a problem.
func readRow(cells fieldCells, nameHeading string) api.ImportRow {
	row := api.ImportRow{Name: joinName(cells), ClassNames: []string{}}
	switch {
	case row.Name == "":
		row.Problems = append(row.Problems, api.ImportProblemMissingName)
	case isTooLong(row.Name) || slices.ContainsFunc(strings.Fields(row.Name), isUnreadable):
		row.Name, row.Problems = "", append(row.Problems, api.ImportProblemUnreadableName)
	case strings.EqualFold(row.Name, nameHeading) || strings.HasSuffix(row.Name, ":") || totalLabel.MatchString(foldHeading(row.Name)):
		row.Problems = append(row.Problems, api.ImportProblemNotALearner)
	}

	classCells := cells[api.ImportFieldClass]
	if slices.ContainsFunc(classCells, isUnreadable) || strings.Count(strings.Join(classCells, ";"), ";") >= maxRowClassCount {
		row.Problems = append(row.Problems, api.ImportProblemUnreadableClass)
	} else {
		row.ClassNames = append(row.ClassNames, classCells...)
	}

	var isComplete bool
	if row.GuardianContact, isComplete = readContact(cells[api.ImportFieldContact]); !isComplete {
		row.Problems = append(row.Problems, api.ImportProblemUnreadableContact)
	}
	return row
}

// joinName restores the comma between several name columns, as in "Khan, Aisha".
func joinName(cells fieldCells) string {
	name := strings.Join(cells[api.ImportFieldName], ", ")
	parts := slices.Concat(cells[api.ImportFieldFirstName], []string{name}, cells[api.ImportFieldLastName])
	return listMarkerPattern.ReplaceAllString(collapseSpaces(strings.Join(parts, " ")), "")
}

// isUnreadable reports whether text is an error value, is too long, or has lost a letter to an earlier decoding.
func isUnreadable(text string) bool {
	return errorValuePattern.MatchString(text) || isTooLong(text) || strings.Contains(text, "\uFFFD")
}
