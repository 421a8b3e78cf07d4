package router_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

func TestValidate_RefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	for name, body := range map[string]string{
		"empty":         ``,
		"truncated":     `{"email":`,
		"wrong type":    `{"email": 1, "password": "x"}`,
		"repeated key":  `{"email": "a", "email": "b", "password": "x"}`,
		"NUL character": `{"email": "a\u0000", "password": "x"}`,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			rawBody := testserver.RawBody{ContentType: "application/json", Data: []byte(body)}

			response := testserver.New(t).Send(testserver.SignedOut, http.MethodPost, "/auth/login", rawBody)

			response.RequireError(http.StatusUnprocessableEntity, "invalid_input")
		})
	}
}

func TestValidate_NamesTheLimitOfAnOversizedBody(t *testing.T) {
	t.Parallel()
	body := api.Credentials{Email: strings.Repeat("a", 1<<20), Password: "x"}

	response := testserver.New(t).Send(testserver.SignedOut, http.MethodPost, "/auth/login", body)

	require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large").Message, "1048576")
}

func TestValidate_NamesAnInvalidPathParameter(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	server.Get(server.CreateSchool(2).Teacher, "/classes/1/snapshot").RequireFieldError("classId", "invalid")
}

func TestValidate_RefusesAKeyThatDiffersFromAPropertyOnlyInCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	mark := map[string]any{"learnerId": school.Learner.ID, "status": "late", "clientUpdatedAt": nil, "clientupdatedat": school.Now}
	event := map[string]any{"id": uuid.New(), "title": "Tea", "details": "", "startsAt": school.Now, "endsAt": school.Now, "endsat": school.Now}

	nestedResponse := server.Send(school.Admin, http.MethodPut, "/classes/"+school.ClassID.String()+"/sessions/2027-01-09/marks",
		map[string]any{"deviceId": "phone", "marks": []any{mark}})
	allOfResponse := server.Send(school.Admin, http.MethodPost, "/events", event)

	nestedResponse.RequireError(http.StatusUnprocessableEntity, "invalid_input")
	allOfResponse.RequireError(http.StatusUnprocessableEntity, "invalid_input")
}
