package main

import (
	"context"
	"net/http"

	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/devdb"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
)

// addDatabaseRoute tells an end-to-end test the name of db, so that it can start a second process on it.
func addDatabaseRoute(handler http.Handler, db *database.DB) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", handler)
	mux.HandleFunc("GET /dev/database", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, db.Pool.Config().ConnConfig.Database)
	})
	return mux
}

// installTemporaryJobQueue moves services.Jobs to a database of its own.
func installTemporaryJobQueue(ctx context.Context, services *backend.Services) (dropQueue func(), err error) {
	db, dropDatabase, err := devdb.OpenTemporary(ctx)
	if err != nil {
		return nil, err
	}
	services.Jobs = factory.Must(jobs.NewQueue(db, jobs.NewConfig(services.Logger)))
	return dropDatabase, nil
}
