package verse_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/verse"
)

func TestImportText_ReplacesThePreviousEdition(t *testing.T) {
	fixture := newVerseFixture(t)
	fixture.importRotation(translationEdition, "First")
	edition := translationEdition
	edition.Credit = api.VerseCredit{Name: "Second translator"}

	fixture.importRotation(edition, "Second")

	require.Equal(t, []api.VerseTranslation{{Language: "en", Text: "Second", Credit: edition.Credit}}, fixture.getVerse().Translations)
}

func TestImportText_BadLastLineChangesNothing(t *testing.T) {
	fixture := newVerseFixture(t)
	fixture.importRotation(translationEdition, "First")

	err := fixture.importFile(translationEdition, "source.txt", buildTanzilFile(verse.Rotation, "Second")+"114|6")

	require.ErrorContains(t, err, "source.txt: line 121: expected sura|aya|text")
	require.Equal(t, "First", fixture.getVerse().Translations[0].Text)
}

func TestImportText_RefusesATruncatedFile(t *testing.T) {
	err := newVerseFixture(t).importFile(textEdition, "source.txt", buildTanzilFile(verse.Rotation[:118], sampleLetters))

	require.ErrorContains(t, err, "lacks 2 of the 120 daily verses, starting with 97:3")
}

func TestImportText_RefusesAnEmptyFileEvenIfPartial(t *testing.T) {
	err := newVerseFixture(t).importFile(allowPartial(textEdition), "source.txt", "")

	require.ErrorContains(t, err, "none of the daily verses")
}

func TestImportText_RefusesAnInvalidEdition(t *testing.T) {
	fixture := newVerseFixture(t)
	for expected, edition := range map[string]verse.Edition{
		"--credit is empty":       {Language: api.LanguageEn, Credit: api.VerseCredit{Name: " "}},
		`--url "example.org" is`:  {Language: api.LanguageEn, Credit: api.VerseCredit{Name: "Name", URL: "example.org"}},
		`--language "english" is`: {Language: "english", Credit: sampleCredit},
	} {
		edition.Kind = verse.KindTranslation

		require.ErrorContains(t, fixture.importFile(edition, "source.txt", buildTanzilFile(verse.Rotation, "Sample")), expected)
	}
}

func TestImportText_DecodesByTheByteOrderMark(t *testing.T) {
	file := buildTanzilFile(verse.Rotation, sampleLetters)
	for name, content := range map[string]string{
		"UTF-8":  "\uFEFF" + file,
		"UTF-16": factory.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(file)),
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newVerseFixture(t)

			require.NoError(t, fixture.importFile(textEdition, "source.txt", content))

			require.Equal(t, sampleLetters, fixture.getVerse().Arabic.Text)
		})
	}
}

func TestImportText_KeepsTheFootnotesOfAQuranEncFile(t *testing.T) {
	fixture := newVerseFixture(t)
	fixture.advanceToVerse(verse.Reference{Surah: 1, Ayah: 1})

	require.NoError(t, fixture.importFile(allowPartial(translationEdition), "source.CSV", quranEncFile))

	expected := api.VerseTranslation{Language: "en", Text: `A "sample", first[1]`, Footnotes: "[1] One.\nTwo.", Credit: sampleCredit}
	require.Equal(t, []api.VerseTranslation{expected}, fixture.getVerse().Translations)
}
