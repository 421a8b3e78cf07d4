package importer

import (
	"fmt"
	"net/http"

	"hudur.app/server/internal/api"
)

const (
	maxFileBytes     = 5 << 20
	maxUnpackedBytes = 16 << 20
	maxRowCount      = 5000
	maxColumnCount   = 100
	maxSheetCount    = 100
	maxClassCount    = 200
	maxRowClassCount = 20
	// maxTextLength bounds a name, a class name and a guardian contact, in code points.
	maxTextLength = 200
)

var (
	errFileTooLarge      = newSizeError("import_file_too_large", "the file", maxFileBytes)
	errWorkbookTooLarge  = newSizeError("import_workbook_too_large", "the unpacked workbook", maxUnpackedBytes)
	errTooManyRows       = newCountError("import_too_many_rows", "rows", maxRowCount)
	errTooManyColumns    = newCountError("import_too_many_columns", "columns", maxColumnCount)
	errTooManySheets     = newCountError("import_too_many_sheets", "sheets", maxSheetCount)
	errTooManyClasses    = newCountError("import_too_many_classes", "classes", maxClassCount)
	errUnsupportedFormat = api.NewRuleError("import_unsupported_format", "the file is neither delimited text nor a readable .xlsx workbook")
	errUnknownEncoding   = api.NewRuleError("import_unknown_encoding", "the file is neither UTF-8 nor UTF-16 with a BOM")
	errNoRows            = api.NewRuleError("import_no_rows", "the source has no data row")
	errUndecidedRows     = api.NewRuleError("import_undecided_rows", "a likely duplicate has no entry in rowDecisions")
	errMalformedUpload   = api.NewFieldError("file", "invalid", "the first multipart part must be a complete part named file")
	errMalformedSheet    = api.NewFieldError("sheets", "invalid", "a sheet's name is too long, or its rowNumbers do not ascend or do not match firstRowIndex and cells")
	errScheduleRequired  = api.NewFieldError("schedule", "required", "schedule is required when the import creates a class")
)

func newSizeError(code, subject string, limit int) error {
	return api.NewStatusError(http.StatusRequestEntityTooLarge, code, fmt.Sprintf("%s exceeds %d bytes", subject, limit))
}

func newCountError(code, unit string, limit int) error {
	return api.NewLimitError("file", code, limit, fmt.Sprintf("the source has more than %d %s", limit, unit))
}

// newQuoteError sends lineNumber as the limit, which is the one number that a field error carries.
func newQuoteError(lineNumber int) error {
	message := fmt.Sprintf("a quoted field on line %d has no closing quote before its separator", lineNumber)
	return api.NewLimitError("file", "import_unclosed_quote", lineNumber, message)
}
