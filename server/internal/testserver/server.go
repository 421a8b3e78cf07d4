// Package testserver runs the real router on a real PostgreSQL database for tests. Each test
// package has one database, and each test has its own masjid, clock, stand-ins and client address.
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

	"hudur.app/server/dev/standin"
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
	standin.Set
	URL   string
	Clock *Clock
	Log   *LogBuffer

	t        testing.TB
	replica  *router.Server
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

// New starts a server on the package's database. It inserts jobs but does not work them.
func New(t testing.TB) *Server {
	t.Helper()
	return NewOnDatabase(t, packageDB)
}

// NewIsolated starts a server on a database of its own, on which StartBackground may be called.
func NewIsolated(t testing.TB) *Server {
	t.Helper()
	db, dropDatabase, err := devdb.OpenTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(dropDatabase)
	return NewOnDatabase(t, db)
}

// NewOnDatabase starts a server on db, such as a second replica. It stops when the test ends.
func NewOnDatabase(t testing.TB, db *database.DB) *Server {
	t.Helper()
	serverIndex := serverCount.Add(1)
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{
		URL:      "http://" + httpServer.Listener.Addr().String(),
		Clock:    &Clock{now: StartTime},
		Log:      &LogBuffer{},
		t:        t,
		clientIP: fmt.Sprintf("127.1.%d.%d", serverIndex/256, serverIndex%256),
	}
	logger := slog.New(slog.NewTextHandler(server.Log, nil))
	server.Services = &backend.Services{
		Settings: backend.Settings{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}},
		DB:       db,
		Jobs:     newJobQueue(db, logger, server.Clock),
		Logger:   logger,
		Now:      server.Clock.Now,
	}
	server.Set = standin.Install(server.Services, server.URL, t.TempDir())
	server.replica = factory.Must(router.New(server.Services))
	httpServer.Config.Handler = server.NewServeMux(server.replica.Handler)
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	return server
}

// CreateSchool inserts a masjid with one daily class of learnerCount learners, dated by the clock.
func (s *Server) CreateSchool(learnerCount int) *factory.School {
	return factory.CreateSchool(s.DB, s.Now(), learnerCount)
}
