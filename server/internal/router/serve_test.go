package router_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/router"
)

func TestServe_FinishesARunningRequestOnShutdown(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	serveResult := make(chan error)
	go func() {
		serveResult <- router.Serve(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			startShutdown()
			waitUntilListenerCloses(listener.Addr())
			w.WriteHeader(http.StatusNoContent)
		}))
	}()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, <-serveResult)
}

func waitUntilListenerCloses(address net.Addr) {
	for range 1000 {
		connection, err := net.Dial(address.Network(), address.String())
		if err != nil {
			return
		}
		connection.Close()
	}
}
