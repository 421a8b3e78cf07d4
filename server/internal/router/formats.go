package router

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// A stored value returns in other members' responses, which the app validates. A request is
// therefore held to the same formats, or one malformed value would make a whole list unreadable.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC9562))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
}

// validateDateTime refuses the years 0 and 9999, which an offset can move out of RFC 3339's range.
func validateDateTime(text string) error {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	if year := instant.Year(); year < 1 || year > 9998 {
		return fmt.Errorf("year %d is outside 1 to 9998", year)
	}
	return nil
}
