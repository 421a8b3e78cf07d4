package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/mail"
)

const resetLifetime = time.Hour

// RequestPasswordReset queues a reset mail. An unknown email gets a job with the zero user id, so
// that neither the response nor its timing reveals whether the email has a login.
func (h Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	email, clientIP := mail.NormalizeAddress(request.Body.Email), middleware.GetClientIP(ctx)
	err := access.ConsumeRateLimits(ctx, h.DB.Queries, h.Now(),
		access.RateLimit{Key: "reset/ip-email/" + clientIP + "/" + email, MaxCount: 3, Window: signInWindow},
		access.RateLimit{Key: "reset/ip/" + clientIP, MaxCount: 100, Window: signInWindow},
		access.RateLimit{Key: "reset/email/" + email, MaxCount: 6, Window: signInWindow},
	)
	if err != nil {
		return nil, err
	}
	user, err := h.DB.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("get user by email: %w", err)
	}
	if _, err := h.Jobs.Insert(ctx, sendPasswordResetArgs{UserID: user.ID}, nil); err != nil {
		return nil, fmt.Errorf("insert password reset job: %w", err)
	}
	return api.RequestPasswordReset204Response{}, nil
}

// ResetPassword redeems a reset link, signs out every device and signs this one in.
func (h Handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	link, err := applink.ResolveCode(ctx, h.Services, request.Body.Code)
	if err != nil {
		return nil, err
	}
	if link.Kind != applink.KindReset {
		return nil, applink.ErrUnknown
	}
	passwordHash, err := hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	var user query.User
	err = h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		if user, err = tx.LockUser(ctx, link.SubjectID); err != nil {
			return err
		}
		rowCount, err := tx.UsePasswordReset(ctx, access.HashToken(link.Code))
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return applink.ErrUsed
		}
		return tx.ReplaceUserPassword(ctx, query.ReplaceUserPasswordParams{ID: user.ID, PasswordHash: passwordHash})
	})
	if err != nil {
		return nil, fmt.Errorf("reset password: %w", err)
	}
	authentication, err := h.startSession(ctx, user)
	return api.ResetPassword200JSONResponse(authentication), err
}

func (h Handler) sendPasswordReset(ctx context.Context, job *river.Job[sendPasswordResetArgs]) error {
	user, err := h.DB.GetUser(ctx, job.Args.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get user: %w", err)
	}
	code := rand.Text()
	err = h.DB.InsertPasswordReset(ctx, query.InsertPasswordResetParams{
		TokenHash: access.HashToken(code), UserID: user.ID, ExpiresAt: h.Now().Add(resetLifetime),
	})
	if err != nil {
		return fmt.Errorf("insert password reset: %w", err)
	}
	return mail.SendFromJob(ctx, h.Mail, mail.Content{
		To: user.Email, Language: user.UILanguage, Key: "mail.reset",
		URL: applink.BuildURL(h.PublicURL, applink.KindReset, code), Code: code,
	})
}
