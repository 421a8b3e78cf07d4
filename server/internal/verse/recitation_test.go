package verse_test

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/media"
	"hudur.app/server/internal/verse"
)

const id3Header = "ID3\x03\x00\x00\x00\x00\x00\x01"

// createRecitations returns a directory in which each daily verse's file ends with label and its reference.
func (f verseFixture) createRecitations(label string) string {
	directory := f.t.TempDir()
	for _, reference := range verse.Rotation {
		path := filepath.Join(directory, fmt.Sprintf("%03d%03d.mp3", reference.Surah, reference.Ayah))
		require.NoError(f.t, os.WriteFile(path, []byte(id3Header+label+" "+reference.String()), 0o600))
	}
	return directory
}

func (f verseFixture) importRecitations(directory string) error {
	_, err := verse.ImportRecitations(f.t.Context(), f.Services, recitationEdition, directory)
	return err
}

func (f verseFixture) downloadLabel(url string) string {
	response, err := http.Get(url)
	require.NoError(f.t, err)
	defer response.Body.Close()
	return strings.TrimPrefix(string(factory.Must(io.ReadAll(response.Body))), id3Header)
}

func (f verseFixture) countObjects() int {
	return len(factory.Must(os.ReadDir(f.Store.Directory)))
}

// failingStore refuses the last daily verse.
type failingStore struct{ media.Store }

func (s failingStore) Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error {
	if strings.HasSuffix(key, "108001.mp3") {
		return errors.New("the store is full")
	}
	return s.Store.Put(ctx, key, contentType, body)
}

func TestImportRecitations_SignedURLServesTodaysFileForTheWholeDay(t *testing.T) {
	fixture := newVerseFixture(t)
	require.NoError(t, fixture.importRecitations(fixture.createRecitations("first")))
	url := fixture.getVerse().Recitation.URL

	fixture.Clock.Advance(25 * time.Hour)

	require.Equal(t, "first 23:118", fixture.downloadLabel(url))
}

func TestImportRecitations_ReplacesThePreviousObjects(t *testing.T) {
	fixture := newVerseFixture(t)
	require.NoError(t, fixture.importRecitations(fixture.createRecitations("first")))

	require.NoError(t, fixture.importRecitations(fixture.createRecitations("second")))

	require.Equal(t, "second 23:118", fixture.downloadLabel(fixture.getVerse().Recitation.URL))
	require.Equal(t, 120, fixture.countObjects())
}

func TestImportRecitations_FailedUploadChangesNothing(t *testing.T) {
	fixture := newVerseFixture(t)
	require.NoError(t, fixture.importRecitations(fixture.createRecitations("first")))
	fixture.Media = failingStore{fixture.Store}

	err := fixture.importRecitations(fixture.createRecitations("second"))

	require.EqualError(t, err, "upload verse 108:1: the store is full")
	require.Equal(t, "first 23:118", fixture.downloadLabel(fixture.getVerse().Recitation.URL))
	require.Equal(t, 120, fixture.countObjects())
}

func TestImportRecitations_NamesAFileThatIsNotMP3(t *testing.T) {
	fixture := newVerseFixture(t)
	directory := fixture.createRecitations("first")
	require.NoError(t, os.WriteFile(filepath.Join(directory, "002153.mp3"), []byte("<html>Not found</html>"), 0o600))

	require.ErrorContains(t, fixture.importRecitations(directory), "002153.mp3 holds text/html")
}

func TestImportRecitations_NamesAMissingVerse(t *testing.T) {
	fixture := newVerseFixture(t)
	directory := fixture.createRecitations("first")
	require.NoError(t, os.Remove(filepath.Join(directory, "002153.mp3")))

	require.ErrorContains(t, fixture.importRecitations(directory), "lacks 1 of the 120 daily verses, starting with 2:153")
}
