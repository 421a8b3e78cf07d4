package api

import "strings"

// TrimName returns name without surrounding white space, or an error for field if nothing remains.
// The schema's pattern accepts a name that is only non-ASCII white space.
func TrimName(field, name string) (string, error) {
	name = strings.TrimSpace(name)
	if name == "" {
		return "", NewFieldError(field, "required", field+" is blank")
	}
	return name, nil
}
