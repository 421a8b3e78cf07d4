package router

import (
	"net/http"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
)

// authenticateRequest puts the caller in the context, unless the operation is public.
func (p pipeline) authenticateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := p.operations.findOperation(r)
		if !operation.requiresToken {
			next.ServeHTTP(w, r)
			return
		}
		caller, err := p.resolveCaller(r, operation)
		if err != nil {
			p.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(access.WithCaller(r.Context(), caller)))
	})
}

func (p pipeline) resolveCaller(r *http.Request, operation operation) (*access.Caller, error) {
	token, hasToken := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	if !hasToken {
		return nil, access.ErrUnauthenticated
	}
	if !operation.requiresMembership {
		return access.AuthenticateUser(r.Context(), p.DB.Queries, token, p.Now())
	}
	var membershipID *uuid.UUID
	if header := r.Header.Get("X-Membership-Id"); header != "" {
		parsedID, err := uuid.Parse(header)
		if err != nil {
			return nil, api.NewFieldError("X-Membership-Id", "invalid", "X-Membership-Id is not a UUID")
		}
		membershipID = &parsedID
	}
	caller, err := access.AuthenticateMember(r.Context(), p.DB.Queries, token, membershipID, p.Now())
	if err != nil {
		return nil, err
	}
	if caller.IsSuspended && !operation.allowsSuspended {
		return nil, access.ErrMasjidSuspended
	}
	return caller, nil
}
