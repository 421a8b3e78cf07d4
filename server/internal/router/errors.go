package router

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"hudur.app/server/internal/api"
)

var (
	errInternal        = api.NewStatusError(http.StatusInternalServerError, "internal", "the server failed to handle the request")
	errUnstorableValue = api.NewRuleError("invalid_input", "a value contains a NUL character or a date out of range")
)

// writeError is the one place where an error becomes an HTTP response.
func (p pipeline) writeError(w http.ResponseWriter, r *http.Request, err error) {
	statusError := convertError(err)
	if statusError == errInternal && !errors.Is(err, context.Canceled) {
		// The pattern is logged in place of the URL, which can contain a token or a search text.
		p.Logger.ErrorContext(r.Context(), "request failed",
			"method", r.Method, "route", chi.RouteContext(r.Context()).RoutePattern(), "error", err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusError.Status)
	_ = json.NewEncoder(w).Encode(statusError.ErrorBody) // A write fails only when the client has disconnected.
}

// writeBindingError answers a request that passed validation but that Go's types cannot hold.
func (p pipeline) writeBindingError(w http.ResponseWriter, r *http.Request, _ error) {
	p.writeError(w, r, errMalformedRequest)
}

func convertError(err error) *api.StatusError {
	if statusError, ok := errors.AsType[*api.StatusError](err); ok {
		return statusError
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ErrNotFound
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit)
		return api.NewStatusError(http.StatusRequestEntityTooLarge, "body_too_large", message)
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch databaseError.Code {
		case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter,
			pgerrcode.DatetimeFieldOverflow, pgerrcode.InvalidTimeZoneDisplacementValue:
			return errUnstorableValue
		}
	}
	return errInternal
}

func (p pipeline) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				p.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
