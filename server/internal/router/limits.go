package router

import (
	"context"
	"net/http"
	"time"
)

const (
	maxJSONBodyBytes = 1 << 20
	requestTimeout   = 30 * time.Second
)

// limitRequest bounds the body's size, the time to read it, and the handler's running time.
func (p pipeline) limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxJSONBodyBytes {
			p.writeError(w, r, &http.MaxBytesError{Limit: maxJSONBodyBytes})
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, maxJSONBodyBytes)

		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		deadline, _ := ctx.Deadline()
		if err := http.NewResponseController(w).SetReadDeadline(deadline); err != nil {
			p.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
