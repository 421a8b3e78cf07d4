package importer_test

import (
	"errors"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/importer"
)

// FuzzImport checks that any file gives storable text or a refusal that the app can explain. With
// isWorksheet the input is a worksheet's XML, because a mutated zip would only fail its checksum.
func FuzzImport(f *testing.F) {
	for _, text := range listCleanVariants() {
		f.Add([]byte(text), false)
	}
	f.Add([]byte(`<worksheet><sheetData><row r="2" hidden="1"><c r="B2" t="inlineStr"><is><t>Aisha</t></is></c>`+
		`<c t="s"><v>0</v></c><c s="0"><v>4.48E+11</v></c><c t="e"><f>NA()</f><v>#N/A</v></c></row></sheetData></worksheet>`), true)

	f.Fuzz(func(t *testing.T, data []byte, isWorksheet bool) {
		if isWorksheet {
			data = wrapWorksheet(string(data))
		}
		rows, err := importer.PreviewFile(t.Context(), data)
		if refusal, isRefusal := errors.AsType[*api.StatusError](err); isRefusal {
			require.Contains(t, getRefusalCode(refusal.ErrorBody), "import_")
			return
		}
		require.NoError(t, err)
		for _, row := range rows {
			for _, text := range append(row.ClassNames, row.Name, row.GuardianContact) {
				require.True(t, utf8.ValidString(text))
				require.False(t, strings.ContainsFunc(strings.ReplaceAll(text, "\n", ""), unicode.IsControl))
				require.LessOrEqual(t, utf8.RuneCountInString(text), 200)
			}
		}
	})
}
