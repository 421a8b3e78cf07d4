package importer

import (
	"archive/zip"
	"bytes"
	"context"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/semaphore"

	"hudur.app/server/internal/api"
)

// workbookSemaphore admits one workbook at a time: a small file can take a gigabyte to parse.
var workbookSemaphore = semaphore.NewWeighted(1)

func readWorkbook(ctx context.Context, data []byte) ([]api.ImportSheet, error) {
	if err := checkUnpackedSize(data); err != nil {
		return nil, err
	}
	if err := workbookSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer workbookSemaphore.Release(1)

	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, errUnsupportedFormat
	}
	defer workbook.Close()
	tables, err := readVisibleTables(ctx, workbook)
	if err != nil {
		return nil, err
	}
	return buildSheets(tables)
}

// checkUnpackedSize exists because excelize's error for UnzipSizeLimit has no type to test for.
func checkUnpackedSize(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return errUnsupportedFormat
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return errWorkbookTooLarge
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

func readVisibleTables(ctx context.Context, workbook *excelize.File) ([]table, error) {
	sheetNames := workbook.GetSheetList()
	if len(sheetNames) == 0 { // Another zip format, such as .ods.
		return nil, errUnsupportedFormat
	}
	if len(sheetNames) > maxSheetCount {
		return nil, errTooManySheets
	}
	var tables []table
	remainingRowCount := maxRowCount + len(sheetNames)*maxHeaderRowCount
	for _, sheetName := range sheetNames {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, errUnsupportedFormat
		}
		if !isVisible {
			continue
		}
		source, err := readWorksheet(ctx, workbook, sheetName)
		if err != nil {
			return nil, err
		}
		if remainingRowCount -= len(source.rows); remainingRowCount < 0 {
			return nil, errTooManyRows
		}
		tables = append(tables, source)
	}
	return tables, nil
}

// readWorksheet reads formatted values, which keep the leading zeros of a phone number.
func readWorksheet(ctx context.Context, workbook *excelize.File, sheetName string) (table, error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return table{}, errUnsupportedFormat
	}
	defer rows.Close()
	source := table{name: sheetName}
	for rowNumber := 1; rows.Next() && ctx.Err() == nil; rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return table{}, errUnsupportedFormat
		}
		if err := source.appendRow(tableRow{number: rowNumber, isHidden: rows.GetRowOpts().Hidden, cells: cells}); err != nil {
			return table{}, err
		}
	}
	if rows.Error() != nil {
		return table{}, errUnsupportedFormat
	}
	return source, ctx.Err()
}
