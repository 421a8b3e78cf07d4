// Package standin replaces the mail server, the object store and the push relay in development and
// in tests.
package standin

import (
	"net/http"

	"hudur.app/server/internal/backend"
)

// Set is the stand-ins of one server.
type Set struct {
	Mailer *InMemoryMailer
	Store  *DirectoryStore
	Relay  *FakeRelay
}

// Install gives services its stand-ins and development settings. Media is stored in mediaDirectory.
func Install(services *backend.Services, publicURL, mediaDirectory string) Set {
	services.PublicURL, services.ReviewerEmail = publicURL, "reviewer@example.org"
	set := Set{
		Mailer: &InMemoryMailer{},
		Store:  NewDirectoryStore(mediaDirectory, publicURL, services.Now),
		Relay:  &FakeRelay{},
	}
	services.Mail, services.Media, services.Push = set.Mailer, set.Store, set.Relay
	return set
}

// NewServeMux returns a mux that serves the signed media URLs, and apiHandler for any other path.
func (s Set) NewServeMux(apiHandler http.Handler) *http.ServeMux {
	mux := http.NewServeMux()
	mux.Handle(mediaPathPrefix, s.Store)
	mux.Handle("/", apiHandler)
	return mux
}
