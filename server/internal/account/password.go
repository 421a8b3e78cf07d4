package account

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// maxPasswordBytes is bcrypt's input limit. It compares a longer password by this prefix alone.
const maxPasswordBytes = 72

// ChangePassword replaces the caller's password and signs out their other devices.
func (h Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	user, err := h.confirmPassword(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}
	passwordHash, err := hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	err = h.DB.ReplaceUserPassword(ctx, query.ReplaceUserPasswordParams{
		ID: user.ID, PasswordHash: passwordHash, RetainedTokenHash: access.GetCaller(ctx).TokenHash,
	})
	if err != nil {
		return nil, fmt.Errorf("replace password: %w", err)
	}
	return api.ChangePassword204Response{}, nil
}

// VerifyPassword checks the caller's password.
func (h Handler) VerifyPassword(ctx context.Context, request api.VerifyPasswordRequestObject) (api.VerifyPasswordResponseObject, error) {
	_, err := h.confirmPassword(ctx, request.Body.Password)
	return api.VerifyPassword204Response{}, err
}

// confirmPassword returns the caller's user if password is theirs, under the rate limits of signing in.
func (h Handler) confirmPassword(ctx context.Context, password string) (query.User, error) {
	user, err := h.DB.GetUser(ctx, access.GetCaller(ctx).UserID)
	if err != nil {
		return query.User{}, fmt.Errorf("get user: %w", err)
	}
	_, err = h.verifyCredentials(ctx, user.Email, password)
	return user, addPasswordFieldError(err, "password_incorrect")
}

// addPasswordFieldError makes the app show errInvalidCredentials under the password field, as code.
func addPasswordFieldError(err error, code string) error {
	if !errors.Is(err, errInvalidCredentials) {
		return err
	}
	refusal := *errInvalidCredentials
	refusal.FieldErrors = []api.FieldError{{Field: "password", Code: code}}
	return &refusal
}

// hashPassword returns an error for field if password is too long.
func hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", api.NewLimitError(field, "password_too_long", maxPasswordBytes, fmt.Sprintf("%s exceeds %d bytes", field, maxPasswordBytes))
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(passwordHash), err
}

// isPasswordCorrect reports whether password matches passwordHash. An empty passwordHash stands for
// an unknown user, and takes as long as a known one so that timing does not reveal the difference.
func isPasswordCorrect(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
