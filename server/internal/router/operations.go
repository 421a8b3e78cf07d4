package router

import (
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
)

// operation is what the OpenAPI file declares about one method and path.
type operation struct {
	route              *routers.Route
	requiresToken      bool
	requiresMembership bool
}

type operationKey struct{ method, pattern string }

type operationIndex map[operationKey]operation

func newOperationIndex(spec *openapi3.T) operationIndex {
	index := operationIndex{}
	for pattern, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			security := spec.Security
			if definition.Security != nil {
				security = *definition.Security
			}
			entry := operation{
				route:         &routers.Route{Spec: spec, Path: pattern, PathItem: pathItem, Method: method, Operation: definition},
				requiresToken: len(security) > 0,
			}
			if entry.requiresToken {
				_, entry.requiresMembership = security[0]["membership"]
			}
			index[operationKey{method, pattern}] = entry
		}
	}
	return index
}

// findOperation returns the operation that chi matched for r.
func (index operationIndex) findOperation(r *http.Request) operation {
	return index[operationKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
}
