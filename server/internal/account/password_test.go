package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const newPassword = "a new password"

func (f fixture) requestReset(email string) testserver.Response {
	return f.server.Send(testserver.SignedOut, http.MethodPost, "/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (f fixture) resetPassword(code string) testserver.Response {
	return f.server.Send(testserver.SignedOut, http.MethodPut, "/auth/password-reset", api.PasswordReset{Code: code, NewPassword: newPassword})
}

func (f fixture) changePassword(currentPassword string) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPut, "/me/password", api.PasswordChange{Password: currentPassword, NewPassword: newPassword})
}

func TestResetPassword_MailedLinkSetsTheNewPassword(t *testing.T) {
	f := newWorkerFixture(t)
	f.requestReset(f.Teacher.Email)

	f.resetPassword(f.server.WaitForMailedCode(f.Teacher.Email)).RequireStatus(http.StatusOK)

	signIn(f.server, f.Teacher.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestRequestPasswordReset_AnswersAnUnknownEmailLikeAKnownOne(t *testing.T) {
	f := newFixture(t)
	for _, email := range []string{f.Teacher.Email, factory.GenerateCredentials().Email} {
		for range 3 {
			f.requestReset(email).RequireStatus(http.StatusNoContent)
		}
		f.requestReset(email).RequireStatus(http.StatusTooManyRequests)
	}
}

func TestResetPassword_SignsOutOtherDevices(t *testing.T) {
	f := newFixture(t)

	token := testserver.Decode[api.Authentication](f.resetPassword(f.CreatePasswordReset(f.Teacher.UserID))).Token

	f.server.Get(f.Teacher, "/me").RequireStatus(http.StatusUnauthorized)
	f.server.Get(factory.Member{Token: token}, "/me").RequireStatus(http.StatusOK)
}

func TestResetPassword_LinkIsConsumedOnlyByTheReset(t *testing.T) {
	f := newFixture(t)
	code := f.CreatePasswordReset(f.Teacher.UserID)
	f.server.Get(testserver.SignedOut, "/reset/"+code).RequireStatus(http.StatusOK)

	f.resetPassword(code).RequireStatus(http.StatusOK)
	f.resetPassword(code).RequireError(http.StatusGone, "link_used")
}

func TestResetPassword_LinkExpiresAfterAnHour(t *testing.T) {
	f := newFixture(t)
	code := f.CreatePasswordReset(f.Teacher.UserID)

	f.server.Clock.Advance(time.Hour)

	f.resetPassword(code).RequireError(http.StatusGone, "link_expired")
}

func TestResetPassword_RefusesTheCodeOfAnInvite(t *testing.T) {
	f := newFixture(t)

	f.resetPassword(f.CreateInvite(api.RoleTeacher, "Fatima").Code).RequireError(http.StatusNotFound, "link_unknown")
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	f := newFixture(t)

	f.changePassword(f.Teacher.Password)

	signIn(f.server, f.Teacher.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_RequiresTheCurrentPassword(t *testing.T) {
	f := newFixture(t)

	body := f.changePassword("incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")

	require.Equal(t, []api.FieldError{{Field: "password", Code: "password_incorrect"}}, body.FieldErrors)
}

func TestChangePassword_SignsOutOnlyOtherDevices(t *testing.T) {
	f := newFixture(t)
	otherToken := factory.Must(access.IssueSessionToken(t.Context(), f.DB.Queries, f.Teacher.UserID, f.Now))

	f.changePassword(f.Teacher.Password)

	f.server.Get(f.Teacher, "/me").RequireStatus(http.StatusOK)
	f.server.Get(factory.Member{Token: otherToken}, "/me").RequireStatus(http.StatusUnauthorized)
}

func TestChangePassword_InvalidatesResetLinks(t *testing.T) {
	f := newFixture(t)
	code := f.CreatePasswordReset(f.Teacher.UserID)

	f.changePassword(f.Teacher.Password)

	f.resetPassword(code).RequireStatus(http.StatusGone)
}

func TestVerifyPassword_SharesTheRateLimitOfSigningIn(t *testing.T) {
	f := newFixture(t)
	failSignInTenTimes(f.server, f.Teacher.Email)

	response := f.server.Send(f.Teacher, http.MethodPost, "/me/password-check", api.PasswordConfirmation{Password: f.Teacher.Password})

	response.RequireStatus(http.StatusTooManyRequests)
}
