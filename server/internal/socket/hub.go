// Package socket forwards live changes to the apps that are connected to this replica.
package socket

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/live"
)

// Hub holds this replica's connections.
type Hub struct {
	*backend.Services
	mutex                 sync.Mutex
	subscribersByMasjidID map[uuid.UUID]map[*subscriber]bool
}

// NewHub returns a hub with no connections.
func NewHub(services *backend.Services) *Hub {
	return &Hub{Services: services, subscribersByMasjidID: map[uuid.UUID]map[*subscriber]bool{}}
}

// MountRoutes adds the websocket's route.
func (h *Hub) MountRoutes(router chi.Router) {
	router.Get("/live", h.serveConnection)
}

// Run listens for changes, on a database connection outside the pool, until ctx is done.
func (h *Hub) Run(ctx context.Context) error {
	listener := pgxlisten.Listener{
		ReconnectDelay: time.Second,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.DB.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.Logger.WarnContext(ctx, "listen for changes failed", "error", err)
			}
		},
	}
	listener.Handle(live.Channel, h)
	if err := listener.Listen(ctx); !errors.Is(err, context.Canceled) {
		return fmt.Errorf("listen for changes: %w", err)
	}
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var change live.Change
	if err := json.Unmarshal([]byte(notification.Payload), &change); err != nil {
		return fmt.Errorf("decode change: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribersByMasjidID[change.MasjidID] {
		subscriber.addChange(change)
	}
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler. Changes are lost while the listener is
// disconnected, so every app refetches everything.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByMasjidID {
		for subscriber := range subscribers {
			subscriber.addChange(live.Change{Tag: wildcardTag, MembershipID: subscriber.credentials.MembershipID})
		}
	}
	return nil
}

func (h *Hub) addSubscriber(masjidID uuid.UUID, added *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByMasjidID[masjidID] == nil {
		h.subscribersByMasjidID[masjidID] = map[*subscriber]bool{}
	}
	h.subscribersByMasjidID[masjidID][added] = true
}

func (h *Hub) removeSubscriber(masjidID uuid.UUID, removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByMasjidID[masjidID], removed)
}
