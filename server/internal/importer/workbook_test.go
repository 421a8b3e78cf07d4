package importer_test

import (
	"bytes"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

func addSheet(t *testing.T, workbook *excelize.File, name string, rows ...[]any) {
	factory.Must(workbook.NewSheet(name))
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(name, "A"+strconv.Itoa(index+1), &row))
	}
}

func encodeWorkbook(workbook *excelize.File, options ...excelize.Options) []byte {
	var buffer bytes.Buffer
	factory.Must(workbook.WriteTo(&buffer, options...))
	return buffer.Bytes()
}

func TestReadWorkbook_OffersEachVisibleSheetNameAsTheClass(t *testing.T) {
	t.Parallel()
	f, workbook := newImportFixture(t), excelize.NewFile() // Its Sheet1 stays empty.
	addSheet(t, workbook, "Hifz", []any{"Name", "Phone"}, []any{"Omar Ali", "0001"})
	addSheet(t, workbook, "Last year", []any{"Name"}, []any{"Former Pupil"})
	addSheet(t, workbook, "Seerah", []any{"Seerah 2027"}, nil, []any{"Email", "Name"}, []any{"parent@example.org", "Lejla Begić"})
	require.NoError(t, workbook.SetSheetVisible("Last year", false))

	actual := f.previewLearners(f.readFile(encodeWorkbook(workbook)))

	require.Equal(t, []string{"Omar Ali|Hifz|0001", "Lejla Begić|Seerah|parent@example.org"}, actual)
}

func TestReadWorkbook_SkipsASheetOfNotes(t *testing.T) {
	t.Parallel()
	f, workbook := newImportFixture(t), excelize.NewFile()
	addSheet(t, workbook, "Read me", []any{"Ask the office before editing"})
	addSheet(t, workbook, "Hifz", []any{"Name"}, []any{"Omar Ali"})

	require.Equal(t, []string{"Omar Ali|Hifz|"}, f.previewLearners(f.readFile(encodeWorkbook(workbook))))
}

func TestReadWorkbook_DefaultSheetNameIsNoClass(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)

	draft := f.readFile(wrapWorksheet(`<worksheet><sheetData><row r="1"><c t="str"><v>Omar Ali</v></c></row></sheetData></worksheet>`))

	require.Equal(t, []string{"Omar Ali||"}, f.previewLearners(draft))
}

func TestReadWorkbook_MergedClassIsTheSameAsAboveUntilTheAdminDeclines(t *testing.T) {
	t.Parallel()
	f, workbook := newImportFixture(t), excelize.NewFile()
	addSheet(t, workbook, "Elever", []any{"Hold", "Navn"}, []any{"Hifz", "Omar"}, []any{nil, "Hana"}, []any{nil, "Musa"})
	require.NoError(t, workbook.MergeCell("Elever", "A2", "A4"))
	draft := f.readFile(encodeWorkbook(workbook))
	require.Equal(t, []string{"Omar|Hifz|", "Hana|Hifz|", "Musa|Hifz|"}, f.previewLearners(draft))

	draft.Sheets[0].FillsClassDown = false

	require.Equal(t, []string{"Omar|Hifz|", "Hana||", "Musa||"}, f.previewLearners(draft))
}

func TestReadWorkbook_NumericPhonesKeepTheirDigits(t *testing.T) {
	t.Parallel()
	f, workbook := newImportFixture(t), excelize.NewFile()
	addSheet(t, workbook, "Sheet1", []any{"Name", "Phone"}, []any{"Omar", 7}, []any{"Hana", 440000000009})
	paddedStyle := factory.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: new("00000000")}))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", paddedStyle))

	require.Equal(t, []string{"Omar||00000007", "Hana||440000000009"}, f.previewLearners(f.readFile(encodeWorkbook(workbook))))
}

func TestReadWorkbook_FlagsOnlyTheHiddenRow(t *testing.T) {
	t.Parallel()
	f, workbook := newImportFixture(t), excelize.NewFile()
	addSheet(t, workbook, "Sheet1", []any{"Name"}, []any{"Omar"}, nil, []any{"Hana"}, []any{"Musa"})
	require.NoError(t, workbook.SetRowVisible("Sheet1", 4, false))

	problemsByRowNumber := map[int][]api.ImportProblem{}
	for _, row := range f.previewDraft(f.readFile(encodeWorkbook(workbook))).Rows {
		problemsByRowNumber[row.Position.RowNumber] = row.Problems
	}

	require.Equal(t, map[int][]api.ImportProblem{2: nil, 4: {api.ImportProblemHiddenRow}, 5: nil}, problemsByRowNumber)
}

func TestReadWorkbook_RefusesAPasswordProtectedOne(t *testing.T) {
	t.Parallel()
	data := encodeWorkbook(excelize.NewFile(), excelize.Options{Password: "password"})

	newImportFixture(t).uploadFile(data).RequireError(http.StatusUnprocessableEntity, "import_unsupported_format")
}
