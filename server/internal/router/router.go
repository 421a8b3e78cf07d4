// Package router joins the feature handlers into one http.Handler, behind authentication and
// validation that follow the OpenAPI file.
package router

import (
	"fmt"
	"net/http"
	"net/netip"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
)

var loadSpec = sync.OnceValues(api.GetSpec)

// pipeline holds the state of the middleware that runs before every operation.
type pipeline struct {
	*backend.Services
	operations operationIndex
}

// New returns the HTTP API.
func New(services *backend.Services) (http.Handler, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	p := pipeline{Services: services, operations: newOperationIndex(spec)}

	root := chi.NewRouter()
	root.Use(
		p.recoverPanic,
		newClientIPMiddleware(services.TrustedProxies),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	root.NotFound(func(w http.ResponseWriter, r *http.Request) { p.writeError(w, r, api.ErrNotFound) })
	root.Get("/healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })

	strictHandler := api.NewStrictHandlerWithOptions(newHandlers(services), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  p.writeBindingError,
		ResponseErrorHandlerFunc: p.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       root.With(p.limitRequest, p.authenticateRequest, p.validateRequest),
		ErrorHandlerFunc: p.writeBindingError,
	})
	return root, nil
}

func newClientIPMiddleware(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}
