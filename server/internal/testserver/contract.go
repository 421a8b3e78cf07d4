package testserver

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

var getSpecRouter = sync.OnceValue(func() routers.Router {
	return factory.Must(gorillamux.NewRouter(factory.Must(api.GetSpec())))
})

// validateResponse checks a response's status, and its body if that is JSON, against the OpenAPI
// file. It accepts any response from a path that the file does not describe.
func validateResponse(request *http.Request, response Response) error {
	route, _, _ := getSpecRouter().FindRoute(request)
	if route == nil {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
