// Package media stores files in S3-compatible object storage.
package media

import (
	"context"
	"io"
	"time"
)

// Store holds objects by key.
type Store interface {
	// Put stores body under key, replacing any object there.
	Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error
	// SignURL returns a URL from which anyone can read the object until it expires.
	SignURL(ctx context.Context, key string, options URLOptions) (string, error)
	// Delete removes the object. A missing object is not an error.
	Delete(ctx context.Context, key string) error
}

// URLOptions sets a signed URL's lifetime and the headers of its response.
type URLOptions struct {
	Lifetime           time.Duration
	ContentType        string
	ContentDisposition string
}
