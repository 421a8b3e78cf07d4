// Package testserver runs the real router on a real PostgreSQL database for tests. Each test
// package has one database, and each test has its own masjid, clock and client address.
package testserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"net/netip"
	"os"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/router"
)

// StartTime is every test clock's initial time: Saturday 9 January 2027, 10:30 in Copenhagen.
var StartTime = factory.ParseInstant("2027-01-09T09:30:00Z")

var (
	packageDB   *database.DB
	serverCount atomic.Uint32
)

// Server is one test's HTTP server.
type Server struct {
	*backend.Services
	URL   string
	Clock *Clock
	Log   *LogBuffer

	t        testing.TB
	clientIP string
}

// RunMain is the body of TestMain: it runs the package's tests on a temporary database.
func RunMain(m *testing.M) {
	db, dropDatabase, err := devdb.OpenTemporary(context.Background())
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	defer dropDatabase()
	packageDB = db
	m.Run()
}

// New starts a server on the package's database. It stops when the test ends.
func New(t testing.TB) *Server {
	t.Helper()
	serverIndex := serverCount.Add(1)
	server := &Server{
		Clock:    &Clock{now: StartTime},
		Log:      &LogBuffer{},
		t:        t,
		clientIP: fmt.Sprintf("127.1.%d.%d", serverIndex/256, serverIndex%256),
	}
	server.Services = &backend.Services{
		Settings: backend.Settings{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}},
		DB:       packageDB,
		Logger:   slog.New(slog.NewTextHandler(server.Log, nil)),
		Now:      server.Clock.Now,
	}
	handler, err := router.New(server.Services)
	require.NoError(t, err)
	httpServer := httptest.NewServer(handler)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// CreateSchool inserts a masjid with one daily class of learnerCount learners, dated by the clock.
func (s *Server) CreateSchool(learnerCount int) *factory.School {
	return factory.CreateSchool(s.DB, s.Now(), learnerCount)
}
