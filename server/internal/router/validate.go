package router

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"hudur.app/server/internal/api"
)

var errMalformedRequest = api.NewRuleError("invalid_input", "the request does not match the operation's schema")

// validateRequest checks parameters and body against the operation's schemas.
func (p pipeline) validateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := p.operations.findOperation(r)
		validatedRequest := r
		if operation.isUpload { // The validator would buffer the body.
			validatedRequest = r.Clone(r.Context())
			validatedRequest.Body = http.NoBody
		}
		err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
			Request:    validatedRequest,
			PathParams: getPathParameters(r),
			Route:      operation.route,
			Options: &openapi3filter.Options{
				AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
				SkipSettingDefaults: true,
				ExcludeRequestBody:  operation.isUpload,
			},
		})
		if err != nil {
			p.writeError(w, r, convertValidationError(err))
			return
		}
		next.ServeHTTP(w, r)
	})
}

func getPathParameters(r *http.Request) map[string]string {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(routeParameters.Keys))
	for index, key := range routeParameters.Keys {
		parameters[key] = routeParameters.Values[index]
	}
	return parameters
}

// convertValidationError never uses the text of err, which quotes the request, passwords included.
func convertValidationError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		name := requestError.Parameter.Name
		return api.NewFieldError(name, "invalid", fmt.Sprintf("parameter %s is missing or invalid", name))
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return convertSchemaError(schemaError)
	}
	return errMalformedRequest
}

func convertSchemaError(schemaError *openapi3.SchemaError) error {
	if partError, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok && schemaError.SchemaField == "allOf" {
		return convertSchemaError(partError)
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	message := fmt.Sprintf("field %q violates the schema's %s", field, schemaError.SchemaField)
	newLimitError := func(code string, limit int) error {
		return api.NewLimitError(field, code, limit, fmt.Sprintf("%s of %d", message, limit))
	}
	switch schema := schemaError.Schema; schemaError.SchemaField {
	case "required":
		return api.NewFieldError(field, "required", fmt.Sprintf("field %q is required", field))
	case "minLength":
		return newLimitError("too_short", int(schema.MinLength))
	case "maxLength":
		return newLimitError("too_long", int(*schema.MaxLength))
	case "minItems":
		return newLimitError("too_few", int(schema.MinItems))
	case "maxItems":
		return newLimitError("too_many", int(*schema.MaxItems))
	case "minimum":
		return newLimitError("too_small", int(*schema.Min))
	case "maximum":
		return newLimitError("too_large", int(*schema.Max))
	default:
		return api.NewFieldError(field, "invalid", message)
	}
}
