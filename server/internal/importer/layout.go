package importer

import (
	"slices"
	"strings"
	"unicode"

	"hudur.app/server/internal/api"
)

// maxUsualClassCount is the number of distinct values above which a column is not taken for the class.
const maxUsualClassCount = 30

var (
	nameFields       = []api.ImportField{api.ImportFieldName, api.ImportFieldFirstName, api.ImportFieldLastName}
	defaultSheetName = compileCell(`(sheet|table|ark|blad|tabelle|feuil|feuille|sayfa|list|form responses|ورقة|الورقة) ?\d{0,3}`)
)

// detectLayout sets the defaults that the admin can change: each column's field, and how rows get their class.
func detectLayout(sheet *api.ImportSheet, isCommaSeparated bool) {
	if sheet.FirstRowIndex > 0 {
		assignFieldsByHeading(sheet, isCommaSeparated)
	} else {
		assignFieldsByContent(sheet, isCommaSeparated)
	}
	if classColumn := findColumn(sheet, api.ImportFieldClass); classColumn != nil {
		sheet.FillsClassDown = isMergedColumn(classColumn.Cells[sheet.FirstRowIndex:])
	} else if !defaultSheetName.MatchString(foldText(sheet.Name)) {
		sheet.ClassName = cleanCell(sheet.Name)
	}
}

// skipNoteSheets skips a sheet with neither a header nor contacts, such as "Read me", if another has a header.
func skipNoteSheets(sheets []api.ImportSheet) {
	hasHeader := func(sheet api.ImportSheet) bool { return sheet.FirstRowIndex > 0 }
	if slices.ContainsFunc(sheets, hasHeader) {
		for index, sheet := range sheets {
			sheets[index].IsSkipped = !hasHeader(sheet) && findColumn(&sheet, api.ImportFieldContact) == nil
		}
	}
}

func assignFieldsByHeading(sheet *api.ImportSheet, isCommaSeparated bool) {
	previousField := api.ImportFieldIgnored
	for index, column := range sheet.Columns {
		heading, cells := column.Cells[sheet.FirstRowIndex-1], column.Cells[sheet.FirstRowIndex:]
		field := classifyHeading(heading)
		switch {
		case (field == api.ImportFieldName || field == api.ImportFieldClass) && findColumn(sheet, field) != nil:
			field = api.ImportFieldIgnored
		case guardianWords.MatchString(foldHeading(heading)) && isMajority(cells, isContact):
			field = api.ImportFieldContact
		case heading == "" && isCommaSeparated && previousField == api.ImportFieldName && isMajority(cells, isWords):
			field = api.ImportFieldName // The second half of an unquoted "Khan, Aisha".
		}
		sheet.Columns[index].Field, previousField = field, field
	}

	nameColumn := findColumn(sheet, api.ImportFieldName)
	if nameColumn != nil && findColumn(sheet, api.ImportFieldFirstName) != nil && findColumn(sheet, api.ImportFieldLastName) != nil {
		nameColumn.Field = api.ImportFieldIgnored
	}
	if columns := listUnassignedWordColumns(sheet); len(columns) > 0 && findColumn(sheet, nameFields...) == nil {
		columns[0].Field = api.ImportFieldName
	}
}

// assignFieldsByContent takes the first column of words for the name, and the second for its other half or the class.
func assignFieldsByContent(sheet *api.ImportSheet, isCommaSeparated bool) {
	for index, column := range sheet.Columns {
		if isMajority(column.Cells, isContact) {
			sheet.Columns[index].Field = api.ImportFieldContact
		}
	}
	switch columns := listUnassignedWordColumns(sheet); {
	case len(columns) == 0:
	case len(columns) == 1:
		columns[0].Field = api.ImportFieldName
	case !isSplitName(columns[0].Cells, columns[1].Cells):
		columns[0].Field, columns[1].Field = api.ImportFieldName, api.ImportFieldClass
	case isCommaSeparated:
		columns[0].Field, columns[1].Field = api.ImportFieldName, api.ImportFieldName
	default:
		columns[0].Field, columns[1].Field = api.ImportFieldFirstName, api.ImportFieldLastName
	}
}

// isSplitName reports whether secondCells are varied words that mostly follow a single word.
func isSplitName(firstCells, secondCells []string) bool {
	var firstParts, secondParts []string
	for index, cell := range secondCells {
		if cell != "" {
			firstParts, secondParts = append(firstParts, firstCells[index]), append(secondParts, cell)
		}
	}
	isSingleWord := func(cell string) bool { return !strings.Contains(cell, " ") }
	return isMajority(firstParts, isSingleWord) && !slices.ContainsFunc(secondParts, hasDigit) &&
		countDistinct(secondParts) > min(len(secondParts)/2, maxUsualClassCount)
}

// isMergedColumn reports whether cells name each class once, at the top of a run of empty cells.
func isMergedColumn(cells []string) bool {
	classNames := listTexts(cells)
	emptyCount := len(cells) - len(classNames)
	return cells[0] != "" && emptyCount >= max(2, len(classNames)) && countDistinct(classNames) == len(classNames)
}

// findColumn returns the first column that holds one of fields, or nil.
func findColumn(sheet *api.ImportSheet, fields ...api.ImportField) *api.ImportColumn {
	for index, column := range sheet.Columns {
		if slices.Contains(fields, column.Field) {
			return &sheet.Columns[index]
		}
	}
	return nil
}

func listUnassignedWordColumns(sheet *api.ImportSheet) (columns []*api.ImportColumn) {
	for index, column := range sheet.Columns {
		if column.Field == api.ImportFieldIgnored && isMajority(column.Cells[sheet.FirstRowIndex:], isWords) {
			columns = append(columns, &sheet.Columns[index])
		}
	}
	return columns
}

func isWords(cell string) bool {
	return strings.ContainsFunc(cell, unicode.IsLetter) && !isContact(cell)
}

// isMajority reports whether isMatch accepts more than half of the cells that have text.
func isMajority(cells []string, isMatch func(string) bool) bool {
	texts := listTexts(cells)
	textCount := len(texts)
	return 2*len(slices.DeleteFunc(texts, isMatch)) < textCount
}

func countDistinct(texts []string) int {
	return len(slices.Compact(slices.Sorted(slices.Values(texts))))
}
