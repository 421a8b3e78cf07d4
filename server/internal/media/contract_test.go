package media_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"hudur.app/server/dev/standin"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/media"
	"hudur.app/server/internal/testserver"
)

const objectKey = "prefix/object.pdf"

var urlOptions = media.URLOptions{Lifetime: time.Minute, ContentType: "application/pdf", ContentDisposition: `inline; filename="a b.pdf"`}

func startS3Store(t *testing.T) media.Store {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return media.NewS3Store(media.S3Config{Endpoint: server.URL, Region: "eu-test", Bucket: "media", AccessKeyID: "test", SecretAccessKey: "test"})
}

func startDirectoryStore(t *testing.T, clock *testserver.Clock) media.Store {
	server := httptest.NewUnstartedServer(nil)
	store := standin.NewDirectoryStore(t.TempDir(), "http://"+server.Listener.Addr().String(), clock.Now)
	server.Config.Handler = store
	server.Start()
	t.Cleanup(server.Close)
	return store
}

func runOnEachStore(t *testing.T, test func(*testing.T, media.Store)) {
	t.Parallel()
	t.Run("S3", func(t *testing.T) { test(t, startS3Store(t)) })
	t.Run("directory", func(t *testing.T) { test(t, startDirectoryStore(t, &testserver.Clock{})) })
}

func putAndSign(t *testing.T, store media.Store, content string) string {
	require.NoError(t, store.Put(t.Context(), objectKey, "text/plain", strings.NewReader(content)))
	return factory.Must(store.SignURL(t.Context(), objectKey, urlOptions))
}

func fetchURL(t *testing.T, signedURL string) testserver.Response {
	response, err := http.Get(signedURL)
	require.NoError(t, err)
	defer response.Body.Close()
	return testserver.Response{Status: response.StatusCode, Header: response.Header, Body: factory.Must(io.ReadAll(response.Body))}
}

func TestStore_SignedURLServesTheObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		content := strings.Repeat("\x00\xff\r\n", 100_000)

		response := fetchURL(t, putAndSign(t, store, content))

		require.Equal(t, content, string(response.Body))
	})
}

func TestStore_SignedURLSetsTheResponseHeaders(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		response := fetchURL(t, putAndSign(t, store, "content"))

		require.Equal(t, urlOptions.ContentType, response.Header.Get("Content-Type"))
		require.Equal(t, urlOptions.ContentDisposition, response.Header.Get("Content-Disposition"))
	})
}

func TestStore_PutReplacesTheObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		putAndSign(t, store, "the first content")

		response := fetchURL(t, putAndSign(t, store, "second"))

		require.Equal(t, "second", string(response.Body))
	})
}

func TestStore_DeleteRemovesTheObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		signedURL := putAndSign(t, store, "content")

		require.NoError(t, store.Delete(t.Context(), objectKey))

		require.Equal(t, http.StatusNotFound, fetchURL(t, signedURL).Status)
	})
}

func TestStore_DeleteAcceptsAMissingObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		require.NoError(t, store.Delete(t.Context(), objectKey))
	})
}

// gofakes3 checks no signature or expiry, so this test reads the URL.
func TestS3Store_SignedURLStatesItsLifetime(t *testing.T) {
	t.Parallel()

	parameters := factory.Must(url.Parse(putAndSign(t, startS3Store(t), "content"))).Query()

	require.Equal(t, "60", parameters.Get("X-Amz-Expires"))
	require.NotEmpty(t, parameters.Get("X-Amz-Signature"))
}

func TestDirectoryStore_RefusesAnExpiredURL(t *testing.T) {
	t.Parallel()
	clock := &testserver.Clock{}
	signedURL := putAndSign(t, startDirectoryStore(t, clock), "content")

	clock.Advance(urlOptions.Lifetime + time.Second)

	require.Equal(t, http.StatusForbidden, fetchURL(t, signedURL).Status)
}

func TestDirectoryStore_RefusesAnAlteredContentType(t *testing.T) {
	t.Parallel()
	signedURL := putAndSign(t, startDirectoryStore(t, &testserver.Clock{}), "content")

	response := fetchURL(t, strings.Replace(signedURL, "application%2Fpdf", "text%2Fhtml", 1))

	require.Equal(t, http.StatusForbidden, response.Status)
}
