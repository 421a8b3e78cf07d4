package verse_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/verse"
)

func TestGetDailyVerse_ChangesAtTheMasjidsMidnight(t *testing.T) {
	fixture := newVerseFixture(t)
	fixture.Clock.Set(factory.ParseInstant("2027-01-09T22:59:59Z"))
	before := fixture.getVerse()

	fixture.Clock.Advance(time.Second)
	after := fixture.getVerse()

	require.Equal(t, []any{"2027-01-09", 23, 118}, []any{before.Date.String(), before.Surah, before.Ayah})
	require.Equal(t, []any{"2027-01-10", 24, 56}, []any{after.Date.String(), after.Surah, after.Ayah})
}

func TestGetDailyVerse_NamesADifferentVerseOnEachOf120Days(t *testing.T) {
	fixture := newVerseFixture(t)
	references := map[verse.Reference]bool{}

	for range 120 {
		actual := fixture.getVerse()
		require.NotEmpty(t, actual.SurahName)
		require.NotEmpty(t, actual.SurahArabicName)
		references[verse.Reference{Surah: actual.Surah, Ayah: actual.Ayah}] = true
		fixture.Clock.Advance(24 * time.Hour)
	}

	require.Len(t, references, 120)
}

func TestGetDailyVerse_OmitsWhatIsNotImported(t *testing.T) {
	actual := newVerseFixture(t).getVerse()

	require.Nil(t, actual.Arabic)
	require.Empty(t, actual.Translations)
	require.Nil(t, actual.Recitation)
}

func TestGetDailyVerse_ReturnsTheTextByteForByteWithItsCredit(t *testing.T) {
	fixture := newVerseFixture(t)

	fixture.importRotation(textEdition, " "+sampleLetters+" ")

	require.Equal(t, &api.VerseText{Text: " " + sampleLetters + " ", Credit: sampleCredit}, fixture.getVerse().Arabic)
}

func TestGetDailyVerse_ReturnsEveryLanguage(t *testing.T) {
	fixture := newVerseFixture(t)
	fixture.importRotation(translationEdition, "English sample")

	fixture.importRotation(verse.Edition{Kind: verse.KindTranslation, Language: api.LanguageTr, Credit: sampleCredit}, "Türkçe örnek")

	require.Equal(t, []api.VerseTranslation{
		{Language: "en", Text: "English sample", Credit: sampleCredit},
		{Language: "tr", Text: "Türkçe örnek", Credit: sampleCredit},
	}, fixture.getVerse().Translations)
}

// Single letters stand for the four words of verse 1:1.
func TestGetDailyVerse_SeparatesTheBasmala(t *testing.T) {
	for name, testCase := range map[string]struct {
		file            string
		surah           int
		expectedBasmala *string
		expectedText    string
	}{
		"before a first verse":         {"1|1|ا ب ت ث\n108|1|ا ب ت ث ج ح", 108, new("ا ب ت ث"), "ج ح"},
		"with another first word":      {"1|1|ا ب ت ث\n97|1|اّ ب ت ث ج ح", 97, new("اّ ب ت ث"), "ج ح"},
		"not from verse 1:1":           {"1|1|ا ب ت ث", 1, nil, "ا ب ت ث"},
		"not when the source omits it": {"1|1|ا ب ت ث\n97|1|ج ح خ د ذ", 97, nil, "ج ح خ د ذ"},
		"not without verse 1:1":        {"97|1|ج ح خ د ذ", 97, nil, "ج ح خ د ذ"},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newVerseFixture(t)
			require.NoError(t, fixture.importFile(allowPartial(textEdition), "source.txt", testCase.file))
			fixture.advanceToVerse(verse.Reference{Surah: testCase.surah, Ayah: 1})

			expected := &api.VerseText{Basmala: testCase.expectedBasmala, Text: testCase.expectedText, Credit: sampleCredit}
			require.Equal(t, expected, fixture.getVerse().Arabic)
		})
	}
}
