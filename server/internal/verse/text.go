package verse

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"hudur.app/server/internal/backend"
)

const maxFileBytes = 25 << 20

// ImportText replaces the Arabic text or a translation with the file at path, and returns the number
// of verses. A translation named *.csv is in QuranEnc's format, and any other file in Tanzil's.
func ImportText(ctx context.Context, services *backend.Services, edition Edition, path string) (int, error) {
	text, err := readTextFile(path)
	if err != nil {
		return 0, err
	}
	var source Source
	if edition.Kind == KindTranslation && strings.EqualFold(filepath.Ext(path), ".csv") {
		source, err = ParseQuranEnc(text)
	} else {
		source, err = ParseTanzil(text, edition.Kind)
	}
	if err != nil {
		return 0, fmt.Errorf("%s: %w", path, err)
	}
	if err := edition.validate(source.Entries); err != nil {
		return 0, err
	}
	if _, err := ReplaceEdition(ctx, services.DB, edition, source); err != nil {
		return 0, err
	}
	return len(source.Entries), nil
}

func readTextFile(path string) (string, error) {
	file, err := openLimitedFile(path)
	if err != nil {
		return "", err
	}
	defer file.Close()
	text, err := io.ReadAll(transform.NewReader(file, unicode.BOMOverride(transform.Nop)))
	return string(text), err
}

func openLimitedFile(path string) (*os.File, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, err
	}
	if info.Size() > maxFileBytes {
		return nil, fmt.Errorf("%s has %d bytes; the limit is %d", path, info.Size(), maxFileBytes)
	}
	return os.Open(path)
}
