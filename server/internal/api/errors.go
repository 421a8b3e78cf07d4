// Package api holds the types generated from the OpenAPI file and the errors that handlers return.
package api

import "net/http"

// StatusError is a refusal that the router sends to the client. Any other error is logged and
// answered with a 500. Message must hold no token, password, name, email or user's text.
type StatusError struct {
	Status int
	ErrorBody
}

func (e *StatusError) Error() string {
	return e.Code + ": " + e.Message
}

var (
	// ErrNotFound answers a record that is missing or outside the caller's scope. The router also
	// maps pgx.ErrNoRows to it.
	ErrNotFound = NewStatusError(http.StatusNotFound, "not_found", "the record does not exist")
	// ErrForbidden answers a forbidden action on a record that the caller can see.
	ErrForbidden = NewStatusError(http.StatusForbidden, "forbidden", "the caller's role does not permit this operation")
)

// NewStatusError returns a refusal with the given HTTP status. The app translates code.
func NewStatusError(status int, code, message string) *StatusError {
	return &StatusError{Status: status, ErrorBody: ErrorBody{Code: code, Message: message}}
}

// NewRuleError returns a 422 for a request that breaks a rule of the domain.
func NewRuleError(code, message string) *StatusError {
	return NewStatusError(http.StatusUnprocessableEntity, code, message)
}

// NewFieldError returns a 422 that the app shows under the form field of the same name.
func NewFieldError(field, code, message string) *StatusError {
	statusError := NewRuleError("invalid_input", message)
	statusError.FieldErrors = []FieldError{{Field: field, Code: code}}
	return statusError
}

// NewLimitError returns a field error that names the violated bound.
func NewLimitError(field, code string, limit int, message string) *StatusError {
	statusError := NewFieldError(field, code, message)
	statusError.FieldErrors[0].Limit = &limit
	return statusError
}
