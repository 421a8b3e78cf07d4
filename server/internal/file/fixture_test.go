package file_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const (
	megabyte = 1 << 20
	htmlPage = "<!DOCTYPE html><html><script>document.title = 'ran'</script></html>"
	pdfData  = "%PDF-1.4\n"
)

// uploadPaths are the two operations that accept a photo.
var uploadPaths = []string{"/photos", "/files"}

func TestMain(m *testing.M) { testserver.RunMain(m) }

type fileFixture struct {
	*factory.School
	server *testserver.Server
}

func newFileFixture(t *testing.T) fileFixture {
	t.Parallel()
	server := testserver.New(t)
	return fileFixture{server.CreateSchool(2), server}
}

func (f fileFixture) uploadFile(path, name string, data []byte) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, path, testserver.NewUploadBody(name, data))
}

// downloadUpload attaches an uploaded file to a resource, and reads it as a learner of the class.
func (f fileFixture) downloadUpload(upload testserver.Response) testserver.Response {
	return f.server.Get(testserver.SignedOut, f.signUpload(upload))
}

func (f fileFixture) signUpload(upload testserver.Response) (signedPath string) {
	key := testserver.Decode[api.StoredFile](upload).Key
	f.CreateResource(factory.Resource{ClassID: f.ClassID, FileKeys: []uuid.UUID{key}})
	signed := testserver.Decode[api.SignedFileURL](f.server.Get(f.Learner, "/files/"+key.String()))
	return strings.TrimPrefix(signed.URL, f.server.URL)
}
