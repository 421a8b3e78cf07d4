package file_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestUploadFile_PDFIsServedInlineAndUnchanged(t *testing.T) {
	fixture := newFileFixture(t)

	download := fixture.downloadUpload(fixture.uploadFile("/files", "chart.pdf", []byte(pdfData)))

	require.Equal(t, pdfData, string(download.Body))
	require.Equal(t, "application/pdf", download.Header.Get("Content-Type"))
	require.Equal(t, "inline; filename=chart.pdf", download.Header.Get("Content-Disposition"))
}

func TestUploadFile_PageOrScriptIsServedOnlyAsADownload(t *testing.T) {
	fixture := newFileFixture(t)
	for name, content := range map[string]string{
		"page.html":    htmlPage,
		"page.pdf":     htmlPage,
		"fragment.txt": "text <script></script>",
		"drawing.svg":  `<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>`,
		"script.js":    "document.title = 'ran'",
	} {
		download := fixture.downloadUpload(fixture.uploadFile("/files", name, []byte(content)))

		require.Equal(t, "application/octet-stream", download.Header.Get("Content-Type"), name)
		require.Equal(t, "attachment; filename="+name, download.Header.Get("Content-Disposition"))
	}
}

func TestUploadFile_NameIsDecodedAndSanitized(t *testing.T) {
	fixture := newFileFixture(t)
	for sent, expected := range map[string]string{
		"%D8%AF%D8%B1%D8%B3%201.pdf":      "درس 1.pdf",
		"100% correct.pdf":                "100% correct.pdf",
		"..%2Fa%0D%0A%00b.pdf":            "ab.pdf",
		"..":                              "file",
		strings.Repeat("a", 500) + ".pdf": strings.Repeat("a", 116) + ".pdf",
	} {
		stored := testserver.Decode[api.StoredFile](fixture.uploadFile("/files", sent, []byte(pdfData)))

		require.Equal(t, expected, stored.Name)
	}
}

func TestUploadFile_AcceptsExactly25MB(t *testing.T) {
	fixture := newFileFixture(t)

	stored := testserver.Decode[api.StoredFile](fixture.uploadFile("/files", "large.bin", make([]byte, 25*megabyte)))

	require.Equal(t, 25*megabyte, stored.SizeBytes)
}

func TestUploadFile_OneByteOver25MBIsRefusedWithTheLimit(t *testing.T) {
	fixture := newFileFixture(t)

	response := fixture.uploadFile("/files", "large.bin", make([]byte, 25*megabyte+1))

	require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "resource_too_large").Message, "25 MB")
	require.Zero(t, fixture.CountRows("files"))
}

func TestUploadFile_OversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	fixture := newFileFixture(t)
	connection := factory.Must(net.Dial("tcp", strings.TrimPrefix(fixture.server.URL, "http://")))
	defer connection.Close()

	factory.Must(fmt.Fprintf(connection, "POST /files HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n",
		fixture.Teacher.Token, 500*megabyte))

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
	require.Contains(t, string(factory.Must(io.ReadAll(response.Body))), "26222592 bytes")
}

func TestUploadFile_EmptyFileIsRefused(t *testing.T) {
	newFileFixture(t).uploadFile("/files", "empty.pdf", nil).RequireFieldError("file", "upload_empty")
}

func TestUploadFile_TruncatedBodyIsRefused(t *testing.T) {
	fixture := newFileFixture(t)
	body := testserver.NewUploadBody("chart.pdf", make([]byte, 1000))
	body.Data = body.Data[:800]

	fixture.server.Send(fixture.Teacher, http.MethodPost, "/files", body).RequireFieldError("file", "invalid")
}

func TestUploadFile_IsRateLimited(t *testing.T) {
	fixture := newFileFixture(t)
	for range 200 {
		fixture.uploadFile("/files", "empty.pdf", nil)
	}

	fixture.uploadFile("/files", "chart.pdf", []byte(pdfData)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestGetFileURL_UnattachedFileIsHidden(t *testing.T) {
	fixture := newFileFixture(t)
	stored := testserver.Decode[api.StoredFile](fixture.uploadFile("/files", "chart.pdf", []byte(pdfData)))

	fixture.server.Get(fixture.Admin, "/files/"+stored.Key.String()).RequireStatus(http.StatusNotFound)
}

func TestGetFileURL_URLExpiresAfter15Minutes(t *testing.T) {
	fixture := newFileFixture(t)
	signedPath := fixture.signUpload(fixture.uploadFile("/files", "chart.pdf", []byte(pdfData)))

	fixture.server.Clock.Advance(15*time.Minute + time.Second)

	fixture.server.Get(testserver.SignedOut, signedPath).RequireStatus(http.StatusForbidden)
}
