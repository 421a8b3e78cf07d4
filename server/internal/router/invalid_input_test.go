package router_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// foreignID stands for the id at the same position in another masjid's valid request.
type foreignID struct{}

// bodyChange replaces the value at path, whose elements are property names and the array index 0.
type bodyChange struct {
	path  []any
	value any
}

// listInvalidValues returns values that violate schema, or that match it but strain what stores them.
func listInvalidValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "uuid":
		return []any{nil, 1, "", uuid.Nil.String(), foreignID{}}
	case schema.Format == "date":
		return []any{nil, 1, "2027-02-30", "0000-01-01", "9999-12-31"}
	case schema.Format == "date-time":
		return []any{nil, 1, "2027-01-09", "0000-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"}
	case schema.Type.Is("string"):
		return []any{nil, 1, "", "a\x00b", strings.Repeat("a", 30_000)}
	case schema.Type.Is("integer"):
		return []any{nil, "1", -1, 1 << 40, 1e300}
	default:
		return []any{nil, "1", []any{}, map[string]any{}}
	}
}

func listBodyChanges(schema *openapi3.Schema, validValue any, path []any) []bodyChange {
	var changes []bodyChange
	for _, value := range listInvalidValues(schema) {
		changes = append(changes, bodyChange{path, value})
	}
	for _, part := range schema.AllOf {
		changes = append(changes, listBodyChanges(part.Value, validValue, path)...)
	}
	if object, isObject := validValue.(map[string]any); isObject {
		for name, property := range schema.Properties {
			changes = append(changes, listBodyChanges(property.Value, object[name], slices.Concat(path, []any{name}))...)
		}
	}
	if array, _ := validValue.([]any); len(array) > 0 && schema.Items != nil {
		changes = append(changes, listBodyChanges(schema.Items.Value, array[0], slices.Concat(path, []any{0}))...)
	}
	return changes
}

// applyChange returns a copy of body with change made. foreignBody has the same shape as body.
func applyChange(body, foreignBody any, change bodyChange) any {
	if len(change.path) == 0 {
		if _, isForeignID := change.value.(foreignID); isForeignID {
			return foreignBody
		}
		return change.value
	}
	innerChange := bodyChange{change.path[1:], change.value}
	if name, isProperty := change.path[0].(string); isProperty {
		object := maps.Clone(body.(map[string]any))
		object[name] = applyChange(object[name], foreignBody.(map[string]any)[name], innerChange)
		return object
	}
	array := slices.Clone(body.([]any))
	array[0] = applyChange(array[0], foreignBody.([]any)[0], innerChange)
	return array
}

func convertToJSONValue(body any) any {
	var value any
	err := json.Unmarshal(testserver.EncodeBody(body).Data, &value)
	return factory.Must(value, err)
}

// buildValidRequest returns the access case's request on a new masjid.
func buildValidRequest(server *testserver.Server, operationID string) accessRequest {
	return buildSchoolRequest(server, server.CreateSchool(2), operationID)
}

func buildSchoolRequest(server *testserver.Server, school *factory.School, operationID string) accessRequest {
	return listAccessCases()[operationID].buildRequest(accessFixture{School: school, server: server, caller: school.Learner})
}

func runForEachOperation(t *testing.T, run func(t *testing.T, method string, pathItem *openapi3.PathItem, operation *openapi3.Operation)) {
	t.Helper()
	for _, pathItem := range factory.Must(api.GetSpec()).Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				run(t, method, pathItem, operation)
			})
		}
	}
}

func TestInvalidBody_NeverCausesAServerError(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, method string, _ *openapi3.PathItem, operation *openapi3.Operation) {
		if operation.RequestBody == nil || operation.RequestBody.Value.Content["application/json"] == nil {
			return
		}
		schema := operation.RequestBody.Value.Content["application/json"].Schema.Value
		server := testserver.New(t)
		request := buildValidRequest(server, operation.OperationID)
		foreignBody := convertToJSONValue(buildValidRequest(server, operation.OperationID).body)

		for _, change := range listBodyChanges(schema, foreignBody, nil) {
			response := server.Send(request.owner, method, request.path, applyChange(convertToJSONValue(request.body), foreignBody, change))

			assert.Less(t, response.Status, http.StatusInternalServerError, "%v = %.40v\nlog: %s", change.path, change.value, server.Log)
			if normalizeStatus(response.Status) == statusSuccess {
				request = buildValidRequest(server, operation.OperationID)
			}
		}
	})
}

func TestInvalidQueryParameter_NeverCausesAServerError(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, func(t *testing.T, method string, pathItem *openapi3.PathItem, operation *openapi3.Operation) {
		for _, parameter := range slices.Concat(pathItem.Parameters, operation.Parameters) {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			server := testserver.New(t)
			request := buildValidRequest(server, operation.OperationID)
			requestURL := factory.Must(url.Parse(request.path))
			for _, value := range listInvalidValues(parameter.Value.Schema.Value) {
				if _, isForeignID := value.(foreignID); isForeignID {
					value = server.CreateSchool(2).ClassID
				}
				query := requestURL.Query()
				query.Set(parameter.Value.Name, fmt.Sprint(value))

				response := server.Send(request.owner, method, requestURL.Path+"?"+query.Encode(), request.body)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %.40v\nlog: %s", parameter.Value.Name, value, server.Log)
			}
		}
	})
}
