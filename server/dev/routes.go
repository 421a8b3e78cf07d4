package main

import (
	"encoding/json"
	"net/http"
	"slices"
	"strconv"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
)

// newDevRouter adds CORS for the browser preview, and the fixture routes, to apiHandler.
func newDevRouter(services *backend.Services, accounts []seed.Account, apiHandler http.Handler) http.Handler {
	routes := chi.NewRouter()
	routes.Use(middleware.Recoverer)
	routes.Post("/dev/schools", func(w http.ResponseWriter, r *http.Request) {
		learnerCount := factory.Must(strconv.Atoi(r.URL.Query().Get("learnerCount")))
		writeJSON(w, factory.CreateSchool(services.DB, services.Now(), learnerCount))
	})
	routes.Post("/dev/demos", func(w http.ResponseWriter, r *http.Request) {
		uniqueAccounts := slices.Clone(accounts)
		for index := range uniqueAccounts {
			uniqueAccounts[index].Credentials = factory.GenerateCredentials()
		}
		writeJSON(w, seed.CreateDemo(r.Context(), services, uniqueAccounts).Logins)
	})

	mux := http.NewServeMux()
	mux.Handle("/dev/", routes)
	mux.Handle("/", apiHandler)
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         600,
	})(mux)
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	factory.Must(w.Write(factory.Must(json.Marshal(value))))
}
