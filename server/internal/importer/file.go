package importer

import (
	"bytes"
	"context"
	"io"
	"mime/multipart"
	"regexp"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"hudur.app/server/internal/api"
)

const zipSignature = "PK\x03\x04"

// otherFormatPattern matches text that is not a table, such as the HTML or XML that some systems name .xls.
var otherFormatPattern = regexp.MustCompile(`^\s*(<[?!a-zA-Z]|%PDF|\{)`)

func readUpload(body *multipart.Reader) ([]byte, error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, errMalformedUpload
	}
	data, err := io.ReadAll(io.LimitReader(part, maxFileBytes+1))
	if err != nil {
		return nil, errMalformedUpload
	}
	if len(data) > maxFileBytes {
		return nil, errFileTooLarge
	}
	return data, nil
}

// readFile goes by content, because a phone's file providers report names and types unreliably.
func readFile(ctx context.Context, data []byte) ([]api.ImportSheet, error) {
	if bytes.HasPrefix(data, []byte(zipSignature)) {
		return readWorkbook(ctx, data)
	}
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), data)
	if err != nil && !bytes.ContainsRune(data, 0) {
		return nil, errUnknownEncoding
	}
	if err != nil || bytes.ContainsRune(text, 0) || otherFormatPattern.Match(text) {
		return nil, errUnsupportedFormat
	}
	return readDelimitedText(string(text))
}
