package router

import (
	"hudur.app/server/internal/account"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/class"
	"hudur.app/server/internal/register"
)

// The aliases give each embedded Handler a distinct field name.
type (
	accountHandler  = account.Handler
	classHandler    = class.Handler
	registerHandler = register.Handler
)

type handlers struct {
	accountHandler
	classHandler
	registerHandler
}

func newHandlers(services *backend.Services) api.StrictServerInterface {
	return handlers{
		accountHandler{Services: services},
		classHandler{Services: services},
		registerHandler{Services: services},
	}
}
