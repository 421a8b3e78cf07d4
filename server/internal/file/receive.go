package file

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"strings"
	"unicode"

	"github.com/gabriel-vasile/mimetype"

	"hudur.app/server/internal/api"
)

const maxNameLength = 120

// sizeLimit is a maximum size, and the error code of a file that exceeds it.
type sizeLimit struct {
	maxBytes int
	code     string
}

var (
	photoLimit = sizeLimit{2 << 20, "photo_too_large"}
	fileLimit  = sizeLimit{25 << 20, "resource_too_large"}

	errMalformedUpload = api.NewFieldError("file", "invalid", "the multipart body must start with a complete part named file")
	errEmptyUpload     = api.NewFieldError("file", "upload_empty", "the file has 0 bytes")
)

func (l sizeLimit) newError() error {
	message := fmt.Sprintf("the file exceeds %d MB (%d bytes)", l.maxBytes>>20, l.maxBytes)
	return api.NewStatusError(http.StatusRequestEntityTooLarge, l.code, message)
}

// receiveFile copies the body's file to content, and returns its name, size and detected type.
func receiveFile(body *multipart.Reader, limit sizeLimit, content *os.File) (api.StoredFile, error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != "file" {
		return api.StoredFile{}, errMalformedUpload
	}
	sizeBytes, err := io.Copy(content, io.LimitReader(part, int64(limit.maxBytes)+1))
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isDiskError:
		return api.StoredFile{}, fmt.Errorf("write temporary file: %w", err)
	case int(sizeBytes) > limit.maxBytes:
		return api.StoredFile{}, limit.newError()
	case err != nil:
		return api.StoredFile{}, errMalformedUpload
	case sizeBytes == 0:
		return api.StoredFile{}, errEmptyUpload
	}
	detected, err := mimetype.DetectReader(io.NewSectionReader(content, 0, sizeBytes))
	if err != nil {
		return api.StoredFile{}, fmt.Errorf("detect file type: %w", err)
	}
	mediaType, _, _ := strings.Cut(detected.String(), ";")
	return api.StoredFile{Name: sanitizeFileName(part.FileName()), Mime: mediaType, SizeBytes: int(sizeBytes)}, nil
}

// sanitizeFileName undoes React Native's percent-encoding, and removes what a path or header cannot
// hold. A long name keeps its end, which has the extension.
func sanitizeFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil {
		name = decoded
	}
	characters := []rune(strings.Map(func(character rune) rune {
		if character == '/' || character == '\\' || unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, name))
	return cmp.Or(strings.Trim(string(characters[max(0, len(characters)-maxNameLength):]), ". "), "file")
}
