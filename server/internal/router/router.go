// Package router joins the features into one server: their handlers, behind authentication and
// validation that follow the OpenAPI file, and their background work.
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
	"hudur.app/server/internal/onboarding"
	"hudur.app/server/internal/socket"
)

var loadSpec = sync.OnceValues(api.GetSpec)

// Server is one replica.
type Server struct {
	Handler  http.Handler
	services *backend.Services
	hub      *socket.Hub
}

// pipeline holds the state of the middleware that runs before every operation.
type pipeline struct {
	*backend.Services
	operations operationIndex
}

// New returns a server that is not running yet.
func New(services *backend.Services) (*Server, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	p := pipeline{Services: services, operations: newOperationIndex(spec)}
	hub := socket.NewHub(services)

	root := chi.NewRouter()
	root.Use(
		p.recoverPanic,
		newClientIPMiddleware(services.TrustedProxies),
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	root.NotFound(func(w http.ResponseWriter, r *http.Request) { p.writeError(w, r, api.ErrNotFound) })
	root.Get("/healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })
	root.Get("/readyz", p.checkReadiness)
	hub.MountRoutes(root)
	onboarding.MountPages(root, services)

	strictHandler := api.NewStrictHandlerWithOptions(newHandlers(services), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  p.writeBindingError,
		ResponseErrorHandlerFunc: p.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       root.With(p.limitRequest, p.authenticateRequest, p.validateRequest),
		ErrorHandlerFunc: p.writeBindingError,
	})
	return &Server{Handler: root, services: services, hub: hub}, nil
}

func (p pipeline) checkReadiness(w http.ResponseWriter, r *http.Request) {
	if err := p.DB.Pool.Ping(r.Context()); err != nil {
		p.writeError(w, r, api.NewStatusError(http.StatusServiceUnavailable, "not_ready", "the database does not answer"))
		return
	}
	w.WriteHeader(http.StatusNoContent)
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
