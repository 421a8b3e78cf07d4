package router

import (
	"context"
	"net/http"
)

// limitRequest bounds the body's size, the time to read it, and the handler's running time.
func (p pipeline) limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := p.operations.findOperation(r)
		if r.ContentLength > operation.maxBodyBytes {
			p.writeError(w, r, &http.MaxBytesError{Limit: operation.maxBodyBytes})
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, operation.maxBodyBytes)

		ctx, cancel := context.WithTimeout(r.Context(), operation.timeout)
		defer cancel()
		deadline, _ := ctx.Deadline()
		if err := http.NewResponseController(w).SetReadDeadline(deadline); err != nil {
			p.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
