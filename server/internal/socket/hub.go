// Package socket forwards live changes to the apps that are connected to this replica.
package socket

import (
	"context"

	"github.com/go-chi/chi/v5"

	"hudur.app/server/internal/backend"
)

// Hub holds this replica's connections.
type Hub struct{ *backend.Services }

// NewHub returns a hub with no connections.
func NewHub(services *backend.Services) *Hub {
	return &Hub{Services: services}
}

// MountRoutes adds the websocket's route.
func (h *Hub) MountRoutes(chi.Router) {}

// Run listens for changes until ctx is done.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}
