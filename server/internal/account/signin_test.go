package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

func signIn(server *testserver.Server, email, password string) testserver.Response {
	return server.Send(testserver.SignedOut, http.MethodPost, "/auth/login", api.Credentials{Email: email, Password: password})
}

func failSignInTenTimes(server *testserver.Server, email string) {
	for range 10 {
		signIn(server, email, "incorrect").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignIn_ReturnsATokenThatAuthenticates(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	token := testserver.Decode[api.Authentication](signIn(server, teacher.Email, teacher.Password)).Token

	account := testserver.Decode[api.Account](server.Get(factory.Member{Token: token}, "/me"))
	require.Equal(t, teacher.ID, account.Memberships[0].ID)
}

func TestSignIn_IgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	signIn(server, " "+strings.ToUpper(teacher.Email)+" ", teacher.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_AnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	wrongPassword := signIn(server, teacher.Email, "incorrect")
	unknownEmail := signIn(server, factory.GenerateCredentials().Email, "incorrect")

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	require.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignIn_RefusesA72BytePasswordWithASuffix(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(3)
	credentials := api.Credentials{Email: factory.GenerateCredentials().Email, Password: strings.Repeat("p", 72)}
	school.CreateLogin(school.LearnerIDs[2], "Bilal", credentials)

	signIn(server, credentials.Email, credentials.Password+"suffix").RequireStatus(http.StatusUnauthorized)
}

func TestSignIn_MissingEmailIsNamedWithoutEchoingThePassword(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.Send(testserver.SignedOut, http.MethodPost, "/auth/login", map[string]string{"password": "secret-value"})

	response.RequireFieldError("email", "required")
	require.NotContains(t, string(response.Body)+server.Log.String(), "secret-value")
}

func TestSignIn_IsRateLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher
	failSignInTenTimes(server, teacher.Email)

	signIn(server, teacher.Email, teacher.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignIn_RateLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher
	failSignInTenTimes(server, teacher.Email)

	server.Clock.Advance(15 * time.Minute)

	signIn(server, teacher.Email, teacher.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_FailuresFromOneAddressDoNotBlockAnother(t *testing.T) {
	t.Parallel()
	server, serverAtOtherAddress := testserver.New(t), testserver.New(t)
	teacher := server.CreateSchool(2).Teacher
	failSignInTenTimes(serverAtOtherAddress, teacher.Email)

	signIn(server, teacher.Email, teacher.Password).RequireStatus(http.StatusOK)
}

func TestSignIn_SuccessesDoNotCountAgainstTheRateLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher

	for range 11 {
		signIn(server, teacher.Email, teacher.Password).RequireStatus(http.StatusOK)
	}
}

func TestSignOut_RevokesOnlyTheRequestToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	teacher := server.CreateSchool(2).Teacher
	otherToken := testserver.Decode[api.Authentication](signIn(server, teacher.Email, teacher.Password)).Token

	server.Send(teacher, http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	server.Get(teacher, "/me").RequireStatus(http.StatusUnauthorized)
	server.Get(factory.Member{Token: otherToken}, "/me").RequireStatus(http.StatusOK)
}
