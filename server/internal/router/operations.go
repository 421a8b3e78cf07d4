package router

import (
	"cmp"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
)

const (
	defaultMaxBodyBytes   = 1 << 20
	defaultTimeoutSeconds = 30
)

// operation is what the OpenAPI file declares about one method and path.
type operation struct {
	route              *routers.Route
	requiresToken      bool
	requiresMembership bool
	// isUpload marks a multipart body, which the handler streams and validates itself.
	isUpload bool

	// These come from the extensions x-allows-suspended, x-max-body-bytes and x-timeout-seconds.
	allowsSuspended bool
	maxBodyBytes    int64
	timeout         time.Duration
}

type operationKey struct{ method, pattern string }

type operationIndex map[operationKey]operation

func newOperationIndex(spec *openapi3.T) operationIndex {
	index := operationIndex{}
	for pattern, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: pattern, PathItem: pathItem, Method: method, Operation: definition}
			index[operationKey{method, pattern}] = newOperation(route)
		}
	}
	return index
}

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	security := *cmp.Or(definition.Security, &route.Spec.Security)
	maxBodyBytes, _ := definition.Extensions["x-max-body-bytes"].(float64)
	timeoutSeconds, _ := definition.Extensions["x-timeout-seconds"].(float64)
	entry := operation{
		route:           route,
		requiresToken:   len(security) > 0,
		isUpload:        definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
		allowsSuspended: definition.Extensions["x-allows-suspended"] == true,
		maxBodyBytes:    int64(cmp.Or(maxBodyBytes, defaultMaxBodyBytes)),
		timeout:         time.Duration(cmp.Or(timeoutSeconds, defaultTimeoutSeconds)) * time.Second,
	}
	if entry.requiresToken {
		_, entry.requiresMembership = security[0]["membership"]
	}
	return entry
}

// findOperation returns the operation that chi matched for r.
func (index operationIndex) findOperation(r *http.Request) operation {
	return index[operationKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
}
