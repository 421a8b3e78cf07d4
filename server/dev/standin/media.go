package standin

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"time"

	"hudur.app/server/internal/media"
)

const mediaPathPrefix = "/dev/media/"

// DirectoryStore is a media.Store in a directory. It serves its own signed, expiring URLs.
type DirectoryStore struct {
	// Directory holds one file for each object.
	Directory string
	baseURL   string
	secret    []byte
	now       func() time.Time
}

// NewDirectoryStore returns a store whose URLs start with baseURL. directory must exist.
func NewDirectoryStore(directory, baseURL string, now func() time.Time) *DirectoryStore {
	return &DirectoryStore{Directory: directory, baseURL: baseURL, secret: []byte(rand.Text()), now: now}
}

// Put implements media.Store.
func (s *DirectoryStore) Put(_ context.Context, key, _ string, body io.ReadSeeker) error {
	file, err := os.Create(s.getPath(key))
	if err != nil {
		return err
	}
	_, err = io.Copy(file, body)
	return errors.Join(err, file.Close())
}

// SignURL implements media.Store.
func (s *DirectoryStore) SignURL(_ context.Context, key string, options media.URLOptions) (string, error) {
	parameters := url.Values{
		"expires":     {strconv.FormatInt(s.now().Add(options.Lifetime).Unix(), 10)},
		"type":        {options.ContentType},
		"disposition": {options.ContentDisposition},
	}
	parameters.Set("signature", s.computeSignature(key, parameters))
	return s.baseURL + mediaPathPrefix + key + "?" + parameters.Encode(), nil
}

// Delete implements media.Store.
func (s *DirectoryStore) Delete(_ context.Context, key string) error {
	return os.RemoveAll(s.getPath(key))
}

func (s *DirectoryStore) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	key, parameters := strings.TrimPrefix(r.URL.Path, mediaPathPrefix), r.URL.Query()
	signature := parameters.Get("signature")
	parameters.Del("signature")
	expiresAt, err := strconv.ParseInt(parameters.Get("expires"), 10, 64)
	if err != nil || s.now().Unix() > expiresAt || !hmac.Equal([]byte(signature), []byte(s.computeSignature(key, parameters))) {
		http.Error(w, "the signature is invalid or expired", http.StatusForbidden)
		return
	}
	w.Header().Set("Content-Type", parameters.Get("type"))
	w.Header().Set("Content-Disposition", parameters.Get("disposition"))
	http.ServeFile(w, r, s.getPath(key))
}

func (s *DirectoryStore) getPath(key string) string {
	return filepath.Join(s.Directory, url.PathEscape(key)+".object")
}

func (s *DirectoryStore) computeSignature(key string, parameters url.Values) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(key + "?" + parameters.Encode()))
	return hex.EncodeToString(mac.Sum(nil))
}
