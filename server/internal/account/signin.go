package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/mail"
)

const signInWindow = 15 * time.Minute

var errInvalidCredentials = api.NewStatusError(http.StatusUnauthorized, "invalid_credentials", "the email or password is incorrect")

// SignIn exchanges an email and password for a new session token.
func (h Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	user, err := h.verifyCredentials(ctx, mail.NormalizeAddress(request.Body.Email), request.Body.Password)
	if err != nil {
		return nil, err
	}
	authentication, err := h.startSession(ctx, user)
	return api.SignIn200JSONResponse(authentication), err
}

// SignOut revokes the request's session token, and no other.
func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.DB.DeleteSessionToken(ctx, access.GetCaller(ctx).TokenHash); err != nil {
		return nil, fmt.Errorf("delete session token: %w", err)
	}
	return api.SignOut204Response{}, nil
}

// verifyCredentials returns the user with email and password. Only failures count against the rate
// limits, so a whole class can sign in from one address. The tightest limit includes the client's
// address, so that one client cannot lock a user out.
func (h Handler) verifyCredentials(ctx context.Context, email, password string) (query.User, error) {
	clientIP := middleware.GetClientIP(ctx)
	limits := []access.RateLimit{
		{Key: "sign-in/ip-email/" + clientIP + "/" + email, MaxCount: 10, Window: signInWindow},
		{Key: "sign-in/ip/" + clientIP, MaxCount: 200, Window: signInWindow},
		{Key: "sign-in/email/" + email, MaxCount: 50, Window: signInWindow},
	}
	if err := access.ConsumeRateLimits(ctx, h.DB.Queries, h.Now(), limits...); err != nil {
		return query.User{}, err
	}
	user, err := h.DB.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return query.User{}, fmt.Errorf("get user by email: %w", err)
	}
	if !isPasswordCorrect(user.PasswordHash, password) {
		return query.User{}, errInvalidCredentials
	}
	return user, access.RefundRateLimits(ctx, h.DB.Queries, limits...)
}

func (h Handler) startSession(ctx context.Context, user query.User) (api.Authentication, error) {
	token, err := access.IssueSessionToken(ctx, h.DB.Queries, user.ID, h.Now())
	if err != nil {
		return api.Authentication{}, err
	}
	account, err := h.loadAccount(ctx, user)
	return api.Authentication{Token: token, Account: account}, err
}
