package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"github.com/go-chi/cors"

	"hudur.app/server/dev/seed"
	"hudur.app/server/dev/standin"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/onboarding"
)

// addDevRoutes adds CORS for the browser preview, and the routes of the end-to-end tests.
func addDevRoutes(apiHandler http.Handler, services *backend.Services, standIns standin.Set) http.Handler {
	mux := standIns.NewServeMux(apiHandler)
	mux.HandleFunc("POST /dev/schools", func(w http.ResponseWriter, r *http.Request) {
		learnerCount := factory.Must(strconv.Atoi(r.URL.Query().Get("learnerCount")))
		writeJSON(w, factory.CreateSchool(services.DB, services.Now(), learnerCount))
	})
	mux.HandleFunc("POST /dev/benchmark-schools", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, seed.CreateBenchmarkSchool(services, factory.Must(strconv.Atoi(r.URL.Query().Get("rowCount")))))
	})
	mux.HandleFunc("POST /dev/demos", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, seed.CreateDemo(r.Context(), services, seed.GenerateAccounts()).Logins)
	})
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, standIns.Mailer.ListMessages(r.URL.Query().Get("to")))
	})
	mux.HandleFunc("POST /dev/approvals", func(w http.ResponseWriter, r *http.Request) {
		if err := approveRegistration(r.Context(), services, r.URL.Query().Get("contactEmail")); err != nil {
			http.Error(w, err.Error(), http.StatusUnprocessableEntity)
		}
	})
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         600,
	})(mux)
}

// approveRegistration does what `hudur masjid approve` does, for the request of contactEmail.
func approveRegistration(ctx context.Context, services *backend.Services, contactEmail string) error {
	provider := onboarding.Provider{Services: services}
	requests, err := provider.ListRequests(ctx)
	if err != nil {
		return err
	}
	for _, request := range requests {
		if request.ContactEmail == contactEmail {
			return provider.ApproveRequest(ctx, request.ID)
		}
	}
	return errors.New("no pending request has this contactEmail")
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	factory.Must(w.Write(factory.Must(json.Marshal(value))))
}
