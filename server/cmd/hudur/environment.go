package main

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// parseEnvironment adds the variable's name to a parse error, which names only the struct's field.
func parseEnvironment[Config any]() (Config, error) {
	config, err := env.ParseAs[Config]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return config, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}
	return config, err
}

// parseHTTPURL does not quote value in its error, because a URL can hold a password.
func parseHTTPURL(variable, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, fmt.Errorf("%s is not an http:// or https:// URL", variable)
	}
	return parsed, nil
}
