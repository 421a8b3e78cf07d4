package onboarding_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/onboarding"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

func newForm() url.Values {
	return url.Values{
		"name": {"Masjid Al-Huda"}, "contactName": {"Salma Qureshi"}, "contactEmail": {factory.GenerateCredentials().Email},
		"language": {"en"}, "timezone": {"Europe/London"},
	}
}

func submitForm(server *testserver.Server, form url.Values) testserver.Response {
	body := testserver.RawBody{ContentType: "application/x-www-form-urlencoded", Data: []byte(form.Encode())}
	return server.Send(testserver.SignedOut, http.MethodPost, "/", body)
}

func listRequests(t *testing.T, server *testserver.Server, form url.Values) []query.Masjid {
	requests := factory.Must(onboarding.Provider{Services: server.Services}.ListRequests(t.Context()))
	return slices.DeleteFunc(requests, func(request query.Masjid) bool { return request.ContactEmail != form.Get("contactEmail") })
}

func getPage(server *testserver.Server, path string) string {
	return string(server.Get(testserver.SignedOut, path).Body)
}

func TestRegistration_SubmittedTwiceIsOneRequest(t *testing.T) {
	t.Parallel()
	server, form := testserver.New(t), newForm()

	submitForm(server, form).RequireStatus(http.StatusOK)
	submitForm(server, form).RequireStatus(http.StatusOK)

	require.Len(t, listRequests(t, server, form), 1)
}

func TestRegistration_InvalidFieldGetsOneMessageAndKeepsTheOthers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, testCase := range []struct{ field, value string }{
		{"name", " "}, {"name", strings.Repeat("م", 201)}, {"name", "Masjid\x1b[2J"}, {"name", "\xff"},
		{"contactEmail", "salma"}, {"language", "xx"}, {"timezone", "Local"}, {"timezone", "Europe/Aarhus"},
	} {
		form := newForm()
		form.Set(testCase.field, testCase.value)

		response := submitForm(server, form)

		response.RequireStatus(http.StatusUnprocessableEntity)
		require.Equal(t, 1, strings.Count(string(response.Body), "<small>"), testCase)
		require.Contains(t, string(response.Body), `value="Salma Qureshi"`)
	}
}

func TestRegistration_IsRateLimited(t *testing.T) {
	t.Parallel()
	server, form := testserver.New(t), newForm()
	for range 10 {
		submitForm(server, newForm()).RequireStatus(http.StatusOK)
	}

	response := submitForm(server, form)

	response.RequireStatus(http.StatusTooManyRequests)
	require.Contains(t, string(response.Body), "Try again in an hour")
	require.Empty(t, listRequests(t, server, form))
}

func TestPages_FollowTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Contains(t, getPage(server, "/?lang=ar-EG"), `<html lang="ar" dir="rtl">`)
	require.Contains(t, getPage(server, "/?lang=%22"), `<html lang="en" dir="ltr">`)
}

func TestLinkPage_OpensTheAppAndKeepsTheMasjidsNameAsText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	link := factory.CreateMasjid(server.DB, "<b>An-Nur", "Europe/London", server.Now()).CreateJoinLink()

	body := getPage(server, "/join/"+link.Code)

	require.Contains(t, body, `href="hudur://join/`+link.Code+`"`)
	require.Contains(t, body, "<h1>Ask for a place at &lt;b&gt;An-Nur</h1>")
}

func TestLinkPage_SaysThatAnInviteHasExpired(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	invite := server.CreateSchool(2).CreateInvite(api.RoleTeacher, "Fatima Noor")

	server.Clock.Advance(15 * 24 * time.Hour)

	require.Contains(t, getPage(server, "/invite/"+invite.Code), "This link has expired")
}

func TestAssociationFiles_NameTheConfiguredApps(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.AppleTeamID, server.AndroidFingerprints = "TEAM", []string{"AA:BB"}

	require.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["TEAM.app.hudur"], "components": [{"/": "/invite/*"}, {"/": "/join/*"}, {"/": "/reset/*"}]
	}]}}`, getPage(server, "/.well-known/apple-app-site-association"))
	require.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.hudur", "sha256_cert_fingerprints": ["AA:BB"]}
	}]`, getPage(server, "/.well-known/assetlinks.json"))
}

func TestAssociationFiles_AreAbsentUntilConfigured(t *testing.T) {
	t.Parallel()
	testserver.New(t).Get(testserver.SignedOut, "/.well-known/assetlinks.json").RequireStatus(http.StatusNotFound)
}
