package router

import (
	"bytes"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-json-experiment/json/jsontext"
)

func init() {
	openapi3filter.RegisterBodyDecoder("application/json", decodeJSONBody)
}

// decodeJSONBody refuses a key that is repeated, or that differs from a property only in case. The
// validator would skip one of the values, and encoding/json would then assign it to that property.
func decodeJSONBody(body io.Reader, header http.Header, schema *openapi3.SchemaRef, getEncoding openapi3filter.EncodingFn) (any, error) {
	text, err := jsontext.NewDecoder(body, jsontext.AllowInvalidUTF8(true)).ReadValue()
	if err != nil {
		return nil, err
	}
	value, err := openapi3filter.JSONBodyDecoder(bytes.NewReader(text), header, schema, getEncoding)
	if hasMiscasedKey(schema, value) {
		return nil, errMalformedRequest
	}
	return value, err
}

func hasMiscasedKey(schema *openapi3.SchemaRef, value any) bool {
	if schema == nil {
		return false
	}
	if items, isArray := value.([]any); isArray {
		return slices.ContainsFunc(items, func(item any) bool { return hasMiscasedKey(schema.Value.Items, item) })
	}
	object, _ := value.(map[string]any)
	for key, child := range object {
		name, childSchema := findProperty(schema.Value, key)
		if name != key || hasMiscasedKey(childSchema, child) {
			return true
		}
	}
	return slices.ContainsFunc(schema.Value.AllOf, func(part *openapi3.SchemaRef) bool { return hasMiscasedKey(part, value) })
}

// findProperty matches key as encoding/json does. Any other key is an additional property.
func findProperty(schema *openapi3.Schema, key string) (string, *openapi3.SchemaRef) {
	if property, isExact := schema.Properties[key]; isExact {
		return key, property
	}
	for name, property := range schema.Properties {
		if strings.EqualFold(name, key) {
			return name, property
		}
	}
	return key, schema.AdditionalProperties.Schema
}
