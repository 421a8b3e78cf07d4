package socket

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
)

const (
	// wildcardTag makes the app refetch everything.
	wildcardTag     = "*"
	maxMessageBytes = 1024
	// operationTimeout bounds the handshake, a ping and a flush.
	operationTimeout = 10 * time.Second
	pingInterval     = 30 * time.Second
	// coalescingDelay is how long a change waits for others to join its message.
	coalescingDelay = time.Second
)

// serveConnection closes with status 1008 when it refuses the credentials, at first or later. After
// any other failure the app reconnects.
func (h *Hub) serveConnection(w http.ResponseWriter, r *http.Request) {
	// Any origin may connect, because no cookie authenticates the socket.
	conn, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
	if err != nil {
		return // Accept has written the response.
	}
	defer func() { _ = conn.CloseNow() }() // Closing fails only if the connection is already closed.
	conn.SetReadLimit(maxMessageBytes)

	subscriber, err := h.acceptSubscriber(r.Context(), conn)
	if err == nil {
		err = h.forwardChanges(conn.CloseRead(r.Context()), conn, subscriber)
	}
	if refusal, ok := errors.AsType[*api.StatusError](err); ok {
		_ = conn.Close(websocket.StatusPolicyViolation, refusal.Code)
	}
}

func (h *Hub) acceptSubscriber(ctx context.Context, conn *websocket.Conn) (*subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	var credentials api.LiveCredentials
	if err := wsjson.Read(ctx, conn, &credentials); err != nil {
		return nil, err
	}
	caller, err := h.resolveCaller(ctx, credentials)
	if err != nil {
		return nil, err
	}
	return newSubscriber(credentials, caller), nil
}

// forwardChanges runs until the connection fails or its credentials are refused.
func (h *Hub) forwardChanges(ctx context.Context, conn *websocket.Conn, subscriber *subscriber) error {
	masjidID := subscriber.caller.MasjidID
	h.addSubscriber(masjidID, subscriber)
	defer h.removeSubscriber(masjidID, subscriber)

	pingTicks := time.Tick(pingInterval)
	// The app may have missed changes before it connected.
	err := wsjson.Write(ctx, conn, api.LiveMessage{Changes: []api.LiveChange{{Tag: wildcardTag}}})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pingTicks:
			err = errors.Join(h.flushChanges(ctx, conn, subscriber), sendPing(ctx, conn))
		case <-subscriber.hasChanges:
			time.Sleep(coalescingDelay)
			err = h.flushChanges(ctx, conn, subscriber)
		}
	}
	return err
}

// flushChanges authenticates again, so that nothing is sent after a sign-out or a loss of access.
func (h *Hub) flushChanges(ctx context.Context, conn *websocket.Conn, subscriber *subscriber) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	caller, err := h.resolveCaller(ctx, subscriber.credentials)
	if err != nil {
		return err
	}
	changes := subscriber.drainChanges(caller)
	if len(changes) == 0 {
		return nil
	}
	return wsjson.Write(ctx, conn, api.LiveMessage{Changes: changes})
}

func (h *Hub) resolveCaller(ctx context.Context, credentials api.LiveCredentials) (*access.Caller, error) {
	caller, err := access.AuthenticateMember(ctx, h.DB.Queries, credentials.Token, &credentials.MembershipID, h.Now())
	if err == nil && caller.IsSuspended {
		return nil, access.ErrMasjidSuspended
	}
	return caller, err
}

func sendPing(ctx context.Context, conn *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return conn.Ping(ctx)
}
