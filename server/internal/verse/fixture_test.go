package verse_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
	"hudur.app/server/internal/verse"
)

// sampleLetters is not Qur'anic text. Its shadda precedes its fatha and its alef and madda are
// separate, so every Unicode normalisation changes it.
const sampleLetters = "\u0628\u0651\u064E \u0627\u0653"

var (
	sampleCredit       = api.VerseCredit{Name: "Sample source", Version: "1.1", URL: "https://example.org"}
	textEdition        = verse.Edition{Kind: verse.KindText, Language: api.LanguageAr, Credit: sampleCredit}
	translationEdition = verse.Edition{Kind: verse.KindTranslation, Language: api.LanguageEn, Credit: sampleCredit}
	recitationEdition  = verse.Edition{Kind: verse.KindRecitation, Language: api.LanguageAr, Credit: sampleCredit}
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// verseFixture starts with nothing imported. Editions are global, so its tests are not parallel.
type verseFixture struct {
	*testserver.Server
	t      *testing.T
	school *factory.School
}

func newVerseFixture(t *testing.T) verseFixture {
	server := testserver.New(t)
	school := server.CreateSchool(2)
	school.Exec(`TRUNCATE verse_entries, verse_editions`)
	return verseFixture{Server: server, t: t, school: school}
}

func (f verseFixture) getVerse() api.DailyVerse {
	return testserver.Decode[api.DailyVerse](f.Get(f.school.Learner, "/verse/today"))
}

func (f verseFixture) advanceToVerse(reference verse.Reference) {
	for verse.GetDailyReference(f.Now()) != reference {
		f.Clock.Advance(24 * time.Hour)
	}
}

func (f verseFixture) importFile(edition verse.Edition, fileName, content string) error {
	path := filepath.Join(f.t.TempDir(), fileName)
	require.NoError(f.t, os.WriteFile(path, []byte(content), 0o600))
	_, err := verse.ImportText(f.t.Context(), f.Services, edition, path)
	return err
}

// importRotation imports a file in which every daily verse has text.
func (f verseFixture) importRotation(edition verse.Edition, text string) {
	require.NoError(f.t, f.importFile(edition, "source.txt", buildTanzilFile(verse.Rotation, text)))
}

func buildTanzilFile(references []verse.Reference, text string) string {
	var file strings.Builder
	for _, reference := range references {
		fmt.Fprintf(&file, "%d|%d|%s\n", reference.Surah, reference.Ayah, text)
	}
	return file.String()
}

func allowPartial(edition verse.Edition) verse.Edition {
	edition.AllowsPartial = true
	return edition
}
