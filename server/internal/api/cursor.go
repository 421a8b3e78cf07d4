package api

import (
	"strings"
	"time"

	"github.com/google/uuid"
)

// PageSize is the number of items in a page. A paged query selects PageSize+1 rows.
const PageSize = 30

// Cursor is a position in a list that is ordered by (instant, id), descending. A page holds the
// rows where (instant, id) < (Time, ID).
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// ParseCursor parses the cursor parameter. For nil it returns a position before every row.
func ParseCursor(text *string) (Cursor, error) {
	if text == nil {
		return Cursor{Time: time.Date(10001, time.January, 1, 0, 0, 0, 0, time.UTC)}, nil
	}
	timeText, idText, _ := strings.Cut(*text, "_")
	instant, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return Cursor{}, NewFieldError("cursor", "invalid", "cursor is not the nextCursor of an earlier page")
	}
	return Cursor{Time: instant, ID: id}, nil
}

// CutPage returns the first PageSize of rows, and the cursor of the next page if there are more.
func CutPage[Row any](rows []Row, getCursor func(Row) Cursor) (page []Row, nextCursor *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	cursor := getCursor(rows[PageSize-1])
	return rows[:PageSize], new(cursor.Time.Format(time.RFC3339Nano) + "_" + cursor.ID.String())
}
