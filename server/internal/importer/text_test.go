package importer_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

const (
	cleanHeader = "name;class;guardian contact\n"
	cleanRows   = "Åse Møller;Qur’an 2;+45 00 00 00 11\nزينب علي;Qur’an 2;00 00 00 12\nAli, Omar;Hifz;\nLejla Begić;Hifz;parent@example.org\n"
	cleanText   = cleanHeader + cleanRows
)

var cleanLearners = []string{
	"Åse Møller|Qur’an 2|+45 00 00 00 11", "زينب علي|Qur’an 2|00 00 00 12", "Ali, Omar|Hifz|", "Lejla Begić|Hifz|parent@example.org",
}

func listCleanVariants() map[string]string {
	replaceText := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(cleanText) }
	return map[string]string{
		"semicolons":          cleanText,
		"commas":              replaceText(";", ",", "Ali, Omar", `"Ali, Omar"`),
		"tabs":                replaceText(";", "\t"),
		"separator directive": "sep=;\n" + cleanText,
		"CRLF":                replaceText("\n", "\r\n"),
		"CR":                  replaceText("\n", "\r"),
		"BOM":                 "\uFEFF" + cleanText,
		"UTF-16":              factory.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(replaceText(";", "\t"))),
		"decomposed letters":  norm.NFD.String(cleanText),
		"spaces":              replaceText(";", " ; ", " ", "\u00A0 "),
		"direction marks":     replaceText(";", "\u202C;\u202A"),
		"empty rows":          replaceText("\n", "\n\n;;\n"),
		"empty columns":       ";" + replaceText("\n", strings.Repeat(";", 200)+"\n;"),
		"other columns":       "name;class;guardian contact;Mother’s name;CPR\n" + strings.ReplaceAll(cleanRows, "\n", ";Hodan Jama;0000000000\n"),
		"upper-case header":   strings.ToUpper(cleanHeader) + cleanRows,
		"title rows":          "Student names, 2026-2027\nElevliste 2027;;\n;;\nNavn;Hold;Telefon\n" + cleanRows + ";;\n",
		"Arabic header":       "اسم الطالب;الصف;هاتف ولي الأمر\n" + cleanRows,
		"Turkish header":      "ADI SOYADI;SINIFI;VELİ TELEFONU\n" + cleanRows,
		"form header":         "What is your child’s full name?;Which class?;Parent/Guardian\n" + cleanRows,
		"unknown name column": "Who;Class;E-mail\n" + cleanRows,
		"divider rows":        "```\n" + cleanHeader + "---;---;---\n" + cleanRows + "```",
		"no header":           cleanRows,
	}
}

func TestReadFile_OrdinaryVariationsGiveTheCleanResult(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	for name, text := range listCleanVariants() {
		require.Equal(t, cleanLearners, f.previewLearners(f.readFile([]byte(text))), name)
	}
}

func TestReadText_Layouts(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ lines, expected []string }{
		"first and last name are one name":      {[]string{"Efternavn;Fornavn", "Ærø;Søren"}, []string{"Søren Ærø||"}},
		"a full name is not repeated":           {[]string{"Full name,First name,Surname", "Omar Ali,Omar,Ali"}, []string{"Omar Ali||"}},
		"two parents' phones are one contact":   {[]string{"Name,Mother's phone,Father's phone", "Omar,0001,0002"}, []string{"Omar||0001, 0002"}},
		"a repeated phone is kept once":         {[]string{"Name,Mobile,WhatsApp", "Omar,00 01,0001"}, []string{"Omar||00 01"}},
		"two lines of a cell are two phones":    {[]string{"Name,Phone", `Omar,"0001`, `0002"`}, []string{"Omar||0001, 0002"}},
		"a phone loses its text marker":         {[]string{"Name,Phone", "Omar,'0001", `Hana,="0002"`}, []string{"Omar||0001", "Hana||0002"}},
		"a quote inside a cell is text":         {[]string{"Name\tClass", "Aisha \"Ash\" Khan\tHifz"}, []string{`Aisha "Ash" Khan|Hifz|`}},
		"a comma under one heading is text":     {[]string{"Name", "Khan, Aisha", "Omar Ali"}, []string{"Khan, Aisha||", "Omar Ali||"}},
		"a class name is not a heading":         {[]string{"Salah ad-Din,Class A", "Omar Ali,Class B"}, []string{"Salah ad-Din|Class A|", "Omar Ali|Class B|"}},
		"a number and a date are not a contact": {[]string{"1\tOmar\tAli\t2018-03-04"}, []string{"Omar Ali||"}},
		"a list loses its numbers and bullets":  {[]string{"1. Omar Ali", "• Hana Noor"}, []string{"Omar Ali||", "Hana Noor||"}},
		"one empty class is not filled down":    {[]string{"Name,Class", "Omar,Hifz", "Hana,"}, []string{"Omar|Hifz|", "Hana||"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newImportFixture(t)
			require.Equal(t, testCase.expected, f.previewLearners(f.pasteLines(testCase.lines...)))
		})
	}
}

func TestReadText_AdminChangesTheDetectedLayout(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	draft := f.pasteLines("Circle;Who", "Hifz;Omar Ali")

	draft.Sheets[0].FirstRowIndex = 1
	draft.Sheets[0].Columns[0].Field, draft.Sheets[0].Columns[1].Field = api.ImportFieldClass, api.ImportFieldName

	require.Equal(t, []string{"Omar Ali|Hifz|"}, f.previewLearners(draft))
}

func TestPreview_ReportsProblemsByRow(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	for line, expected := range map[string]struct {
		problem api.ImportProblem
		outcome api.ImportOutcome
	}{
		";Hifz;":                 {api.ImportProblemMissingName, api.ImportOutcomeSkipped},
		"#REF!;Hifz;":            {api.ImportProblemUnreadableName, api.ImportOutcomeSkipped},
		"S\uFFFDren;Hifz;":       {api.ImportProblemUnreadableName, api.ImportOutcomeSkipped},
		strings.Repeat("ø", 201): {api.ImportProblemUnreadableName, api.ImportOutcomeSkipped},
		"Total: 4;;":             {api.ImportProblemNotALearner, api.ImportOutcomeSkipped},
		"Girls:":                 {api.ImportProblemNotALearner, api.ImportOutcomeSkipped},
		"NAME;Class;":            {api.ImportProblemNotALearner, api.ImportOutcomeSkipped},
		"Omar;#N/A;":             {api.ImportProblemUnreadableClass, api.ImportOutcomeAdded},
		`Omar;"` + strings.Repeat("A;", 21) + `"`: {api.ImportProblemUnreadableClass, api.ImportOutcomeAdded},
		"Omar;Hifz;#N/A":     {api.ImportProblemUnreadableContact, api.ImportOutcomeAdded},
		"Omar;Hifz;4.48E+11": {api.ImportProblemUnreadableContact, api.ImportOutcomeAdded},
	} {
		row := f.previewDraft(f.pasteLines("Name;Class;Phone", "", line)).Rows[0]

		require.Equal(t, []api.ImportProblem{expected.problem}, row.Problems, line)
		require.Equal(t, expected.outcome, row.Outcome, line)
		require.Equal(t, 3, row.Position.RowNumber, line)
		require.Empty(t, row.GuardianContact, line)
	}
}

func TestReadFile_UnclosedQuoteNamesItsLine(t *testing.T) {
	t.Parallel()
	response := newImportFixture(t).uploadFile([]byte("Name,Class\nOmar,Hifz\n\"Khan, Aisha,Hifz\nHana,Hifz\n"))

	require.Equal(t, 3, *response.RequireFieldError("file", "import_unclosed_quote").Limit)
}

func TestReadFile_RefusalNamesItsCause(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	for name, testCase := range map[string]struct{ data, expectedCode string }{
		"Windows-1252":       {"Navn\r\nS\xF8ren \xC6r\xF8\r\n", "import_unknown_encoding"},
		".xls":               {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1" + strings.Repeat("\x00", 504), "import_unsupported_format"},
		"HTML named .xls":    {"<html><table><tr><td>Omar</td></tr></table></html>", "import_unsupported_format"},
		".ods":               {string(buildZip(map[string]string{"mimetype": "application/vnd.oasis.opendocument.spreadsheet"})), "import_unsupported_format"},
		"empty file":         {"", "import_no_rows"},
		"only a header":      {cleanHeader, "import_no_rows"},
		"5,001 rows":         {cleanHeader + strings.Repeat("Omar\n", 5001), "import_too_many_rows"},
		"101 columns":        {strings.Repeat("Omar,", 101), "import_too_many_columns"},
		"over 5 MB":          {strings.Repeat("x", 5<<20+1), "import_file_too_large"},
		"over 16 MB, zipped": {string(wrapWorksheet(strings.Repeat(" ", 16<<20))), "import_workbook_too_large"},
	} {
		var body api.ErrorBody
		require.NoError(t, json.Unmarshal(f.uploadFile([]byte(testCase.data)).Body, &body))
		require.Equal(t, testCase.expectedCode, getRefusalCode(body), name)
	}
}
