package verse

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
	"path/filepath"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/media"
)

const recitationContentType = "audio/mpeg"

// ImportRecitations replaces the recitations with the Rotation's SSSAAA.mp3 files in directory, and
// returns their number. Each import has its own keys, so a failed one leaves the previous one whole.
func ImportRecitations(ctx context.Context, services *backend.Services, edition Edition, directory string) (int, error) {
	entries, err := listRecitations(directory, path.Join("recitations", uuid.NewString()))
	if err != nil {
		return 0, err
	}
	if err := edition.validate(entries); err != nil {
		return 0, err
	}
	var uploadedKeys []string
	for _, entry := range entries {
		uploadedKeys = append(uploadedKeys, entry.Content)
		if err := uploadRecitation(ctx, services.Media, entry.Content, directory); err != nil {
			deleteObjects(ctx, services, uploadedKeys)
			return 0, fmt.Errorf("upload verse %s: %w", entry.Reference, err)
		}
	}
	replacedKeys, err := ReplaceEdition(ctx, services.DB, edition, Source{Entries: entries})
	if err != nil {
		deleteObjects(ctx, services, uploadedKeys)
		return 0, err
	}
	deleteObjects(ctx, services, replacedKeys)
	return len(entries), nil
}

func listRecitations(directory, keyPrefix string) ([]Entry, error) {
	if _, err := os.Stat(directory); err != nil {
		return nil, err
	}
	var entries []Entry
	for _, reference := range Rotation {
		fileName := fmt.Sprintf("%03d%03d.mp3", reference.Surah, reference.Ayah)
		contentType, err := mimetype.DetectFile(filepath.Join(directory, fileName))
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return nil, err
		}
		if !contentType.Is(recitationContentType) {
			return nil, fmt.Errorf("%s holds %s, not MP3 audio", fileName, contentType)
		}
		entries = append(entries, Entry{Reference: reference, Content: path.Join(keyPrefix, fileName)})
	}
	return entries, nil
}

func uploadRecitation(ctx context.Context, store media.Store, key, directory string) error {
	file, err := openLimitedFile(filepath.Join(directory, path.Base(key)))
	if err != nil {
		return err
	}
	defer file.Close()
	return store.Put(ctx, key, recitationContentType, file)
}

// deleteObjects only logs a failure, because no entry refers to keys.
func deleteObjects(ctx context.Context, services *backend.Services, keys []string) {
	for _, key := range keys {
		if err := services.Media.Delete(context.WithoutCancel(ctx), key); err != nil {
			services.Logger.WarnContext(ctx, "delete unused recitations failed", "prefix", path.Dir(key), "error", err)
			return
		}
	}
}
