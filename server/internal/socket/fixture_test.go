package socket_test

import (
	"context"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/testserver"
)

const (
	readTimeout = 20 * time.Second
	// listenerRows selects the hub's connection from pg_stat_activity.
	listenerRows = `FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query = 'listen "` + live.Channel + `"'`
)

type liveFixture struct {
	*factory.School
	server *testserver.Server
	t      *testing.T
}

// newLiveFixture returns once the server listens for changes.
func newLiveFixture(t *testing.T) liveFixture {
	server := testserver.NewIsolated(t)
	server.StartBackground()
	require.Eventually(t, func() bool {
		return factory.Must(server.DB.Pool.Exec(t.Context(), "SELECT "+listenerRows)).RowsAffected() == 1
	}, readTimeout, 10*time.Millisecond)
	return liveFixture{server.CreateSchool(2), server, t}
}

// openSocket connects and sends member's credentials.
func (f liveFixture) openSocket(member factory.Member) *websocket.Conn {
	conn, _, err := websocket.Dial(f.t.Context(), f.server.URL+"/live", nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(f.t, err)
	f.t.Cleanup(func() { _ = conn.CloseNow() })
	require.NoError(f.t, wsjson.Write(f.t.Context(), conn, api.LiveCredentials{Token: member.Token, MembershipID: member.ID}))
	return conn
}

// subscribeMember opens a socket and reads the first message, which asks for a full refetch.
func (f liveFixture) subscribeMember(member factory.Member) *websocket.Conn {
	conn := f.openSocket(member)
	require.Equal(f.t, []api.LiveChange{{Tag: "*"}}, f.readChanges(conn))
	return conn
}

func (f liveFixture) publishChange(change live.Change) {
	change.MasjidID = f.ID
	f.server.PublishChange(f.t.Context(), change)
}

func (f liveFixture) readMessage(conn *websocket.Conn) (message api.LiveMessage, err error) {
	ctx, cancel := context.WithTimeout(f.t.Context(), readTimeout)
	defer cancel()
	err = wsjson.Read(ctx, conn, &message)
	return message, err
}

func (f liveFixture) readChanges(conn *websocket.Conn) []api.LiveChange {
	message, err := f.readMessage(conn)
	require.NoError(f.t, err)
	return message.Changes
}

// readTagsUntil returns the other tags of every message up to the one that holds lastTag.
func (f liveFixture) readTagsUntil(conn *websocket.Conn, lastTag string) []string {
	var tags []string
	for isDone := false; !isDone; {
		for _, change := range f.readChanges(conn) {
			if change.Tag == lastTag {
				isDone = true
			} else {
				tags = append(tags, change.Tag)
			}
		}
	}
	return tags
}

func (f liveFixture) requireRefusal(conn *websocket.Conn, expectedCode string) {
	_, err := f.readMessage(conn)
	require.ErrorIs(f.t, err, websocket.CloseError{Code: websocket.StatusPolicyViolation, Reason: expectedCode})
}
