package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

// SignedOut is the caller of a request with no session token.
var SignedOut = factory.Member{}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Duration is the real time from sending the request to reading the last byte.
	Duration time.Duration

	t   testing.TB
	log *LogBuffer
}

// Get sends a GET request as caller.
func (s *Server) Get(caller factory.Member, path string) Response {
	s.t.Helper()
	return s.Send(caller, http.MethodGet, path, nil)
}

// Send sends a request as caller. body is nil, a RawBody, or a value to encode as JSON. The test
// fails if the response does not match the OpenAPI file.
func (s *Server) Send(caller factory.Member, method, path string, body any) Response {
	s.t.Helper()
	rawBody := EncodeBody(body)
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.URL+path, bytes.NewReader(rawBody.Data))
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", rawBody.ContentType)
	request.Header.Set("X-Forwarded-For", s.clientIP)
	if caller.Token != "" {
		request.Header.Set("Authorization", "Bearer "+caller.Token)
	}
	if caller.ID != uuid.Nil {
		request.Header.Set("X-Membership-Id", caller.ID.String())
	}

	start := time.Now()
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(s.t, err)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, Duration: time.Since(start), t: s.t, log: s.Log}
	require.NoError(s.t, validateResponse(request, response))
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s\nlog: %s", r.Body, r.log)
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// RequireFieldError fails the test unless the response is a 422 with the expected field and code.
func (r Response) RequireFieldError(expectedField, expectedCode string) api.FieldError {
	r.t.Helper()
	body := r.RequireError(http.StatusUnprocessableEntity, "invalid_input")
	require.Len(r.t, body.FieldErrors, 1, "body: %s", r.Body)
	require.Equal(r.t, expectedField, body.FieldErrors[0].Field)
	require.Equal(r.t, expectedCode, body.FieldErrors[0].Code)
	return body.FieldErrors[0]
}

// Decode returns the JSON body of a successful response, and fails the test on any other.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s\nlog: %s", response.Body, response.log)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
