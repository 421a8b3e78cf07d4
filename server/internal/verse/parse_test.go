package verse_test

import (
	"encoding/csv"
	"strconv"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/verse"
)

const quranEncFile = `"Translation Info:
# Sample",,,,
id,sura,aya,translation,footnotes
1,1,1,"A ""sample"", first[1]","[1] One.
Two."
`

func TestParseTanzil_SeparatesTheNoticeFromTheVerses(t *testing.T) {
	t.Parallel()

	actual, err := verse.ParseTanzil("2|153|"+sampleLetters+"\r\n\r\n# Copyright\r\n# Terms\r\n", verse.KindText)

	require.NoError(t, err)
	require.Equal(t, verse.Source{
		Entries: []verse.Entry{{Reference: verse.Reference{Surah: 2, Ayah: 153}, Content: sampleLetters}},
		Notice:  "# Copyright\n# Terms",
	}, actual)
}

func TestParseTanzil_NamesTheBadLine(t *testing.T) {
	t.Parallel()
	for line, expected := range map[string]string{
		"ب":            "line 3: expected sura|aya|text",
		"115|1|ب":      `line 3: sura "115" is not a number from 1 to 114`,
		"2|x|ب":        `line 3: aya "x" is not a number from 1 to 286`,
		"#N/A|1|ب":     `line 3: sura "#N/A" is not a number from 1 to 114`,
		"1|1|ب":        "line 3: verse 1:1 is repeated",
		"1|2|":         "line 3: verse 1:2 has no text",
		"1|2|\xC8\xD3": "line 3: verse 1:2 is not valid UTF-8",
		"1|2|Sample":   `line 3: verse 1:2 has the unexpected character "S"`,
		"1|2|ب\r1|3|ب": "line 3: lines must end with LF or CRLF, not CR",
	} {
		_, err := verse.ParseTanzil("1|1|ب\n\n"+line, verse.KindText)

		require.EqualError(t, err, expected)
	}
}

func TestParseQuranEnc_NamesTheBadLineAfterCellsWithLineBreaks(t *testing.T) {
	t.Parallel()
	for line, expected := range map[string]string{
		"2,1,2,,":         "line 6: verse 1:2 has no text",
		"2,1,2,A\x00,":    "line 6: verse 1:2 has the unexpected character",
		"2,1,2,One, two,": "line 6: wrong number of fields",
		`2,1,2,"Unclosed`: "line 6",
	} {
		_, err := verse.ParseQuranEnc(quranEncFile + line)

		require.ErrorContains(t, err, expected)
	}
}

func TestParseQuranEnc_RequiresTheHeader(t *testing.T) {
	t.Parallel()

	_, err := verse.ParseQuranEnc("id;sura;aya;translation;footnotes\n1;1;1;Sample;\n")

	require.ErrorContains(t, err, "expected the header id,sura,aya,translation,footnotes")
}

func FuzzParseTanzil_KeepsEachTextVerbatim(f *testing.F) {
	f.Add("1|1|"+sampleLetters+"\r\n\n# Notice", true)
	f.Add("2|286| A|B \n", false)
	f.Fuzz(func(t *testing.T, file string, isArabic bool) {
		kind := verse.KindTranslation
		if isArabic {
			kind = verse.KindText
		}
		source, err := verse.ParseTanzil(file, kind)
		if err != nil {
			require.Regexp(t, `^line \d+: `, err.Error())
		}
		for _, entry := range source.Entries {
			require.True(t, utf8.ValidString(entry.Content))
			require.Contains(t, strings.ReplaceAll(file+"\n", "\r\n", "\n"), strconv.Itoa(entry.Ayah)+"|"+entry.Content+"\n")
		}
	})
}

func FuzzParseQuranEnc_SurvivesARoundTrip(f *testing.F) {
	f.Add(quranEncFile)
	f.Fuzz(func(t *testing.T, file string) {
		source, err := verse.ParseQuranEnc(file)
		// encoding/csv reads CRLF as LF, so a CR before a CRLF cannot be written back.
		if err != nil || strings.Contains(file, "\r\r\n") {
			return
		}
		records := [][]string{{"id", "sura", "aya", "translation", "footnotes"}}
		for _, entry := range source.Entries {
			records = append(records, []string{"", strconv.Itoa(entry.Surah), strconv.Itoa(entry.Ayah), entry.Content, entry.Footnotes})
		}
		var rewrittenFile strings.Builder
		require.NoError(t, csv.NewWriter(&rewrittenFile).WriteAll(records))

		actual, err := verse.ParseQuranEnc(rewrittenFile.String())

		require.NoError(t, err)
		require.Equal(t, source.Entries, actual.Entries)
	})
}
