package resource_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

const linkURL = "https://example.org/tajwid"

func TestMain(m *testing.M) { testserver.RunMain(m) }

type resourceFixture struct {
	*factory.School
	server *testserver.Server
}

func newResourceFixture(t *testing.T) resourceFixture {
	t.Parallel()
	server := testserver.New(t)
	return resourceFixture{server.CreateSchool(2), server}
}

func (f resourceFixture) createFile(uploader factory.Member, name string) *uuid.UUID {
	return new(f.CreateFile(f.server.Media, uploader.ID, name, []byte("%PDF-1.4")))
}

func (f resourceFixture) postResource(body api.NewResource) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, "/classes/"+f.ClassID.String()+"/resources", body)
}

// createFileResource returns the path of a resource whose version 1 is first.pdf.
func (f resourceFixture) createFileResource() string {
	body := api.NewResource{ID: uuid.New(), Title: "Chart", FileKey: f.createFile(f.Teacher, "first.pdf")}
	f.postResource(body).RequireStatus(http.StatusCreated)
	return "/resources/" + body.ID.String()
}

func (f resourceFixture) postVersion(path string, version api.NewResourceVersion) testserver.Response {
	return f.server.Send(f.Teacher, http.MethodPost, path+"/versions", version)
}

func (f resourceFixture) getHistory(path string) api.ResourceHistory {
	return testserver.Decode[api.ResourceHistory](f.server.Get(f.Learner, path))
}

func (f resourceFixture) listTopicsAndTitles() []string {
	var names []string
	for _, item := range testserver.Decode[api.ResourceList](f.server.Get(f.Learner, "/classes/"+f.ClassID.String()+"/resources")).Items {
		names = append(names, item.Topic+"/"+item.Title)
	}
	return names
}

func TestListResources_OrdersByTopicAndTitleWithNoTopicLast(t *testing.T) {
	fixture := newResourceFixture(t)
	for _, name := range [][2]string{{"", "a"}, {"Week 10", "a"}, {"Week 2", "B"}, {"Week 2", "a"}} {
		fixture.CreateResource(factory.Resource{ClassID: fixture.ClassID, Topic: name[0], Title: name[1], URL: linkURL})
	}

	require.Equal(t, []string{"Week 2/a", "Week 2/B", "Week 10/a", "/a"}, fixture.listTopicsAndTitles())
}

func TestCreateResource_RetryMakesOneVersion(t *testing.T) {
	fixture := newResourceFixture(t)
	body := api.NewResource{ID: uuid.New(), Title: "Chart", URL: new(linkURL)}

	fixture.postResource(body).RequireStatus(http.StatusCreated)
	fixture.postResource(body).RequireStatus(http.StatusCreated)

	require.Equal(t, 1, fixture.CountRows("resource_versions"))
}

func TestCreateResource_LinkMustBeAWebAddress(t *testing.T) {
	fixture := newResourceFixture(t)
	for _, link := range []string{"javascript:void(0)", "file:///notes.txt", "hudur://join", "https://", "https:///path", "https://name@example.org", "example.org"} {
		response := fixture.postResource(api.NewResource{ID: uuid.New(), Title: "Chart", URL: &link})

		require.Equal(t, "url", response.RequireError(http.StatusUnprocessableEntity, "invalid_input").FieldErrors[0].Field)
	}
	require.Zero(t, fixture.CountRows("resources"))
}

func TestCreateResource_NeedsExactlyOneSource(t *testing.T) {
	fixture := newResourceFixture(t)
	withBoth := api.NewResource{ID: uuid.New(), Title: "Chart", URL: new(linkURL), FileKey: fixture.createFile(fixture.Teacher, "chart.pdf")}

	fixture.postResource(withBoth).RequireStatus(http.StatusUnprocessableEntity)
	fixture.postResource(api.NewResource{ID: uuid.New(), Title: "Chart"}).RequireStatus(http.StatusUnprocessableEntity)
}

func TestCreateResource_AnotherUploadersKeyIsNotFound(t *testing.T) {
	fixture := newResourceFixture(t)

	response := fixture.postResource(api.NewResource{ID: uuid.New(), Title: "Chart", FileKey: fixture.createFile(fixture.Learner, "page.jpg")})

	response.RequireStatus(http.StatusNotFound)
}

func TestCreateResource_FullClassIsRefusedWithTheLimit(t *testing.T) {
	fixture := newResourceFixture(t)
	fixture.Exec(`INSERT INTO resources (id, masjid_id, class_id, topic, title, kind)
		SELECT gen_random_uuid(), $1, $2, '', 'Chart', 'link' FROM generate_series(1, 500)`, fixture.ID, fixture.ClassID)

	response := fixture.postResource(api.NewResource{ID: uuid.New(), Title: "Chart", URL: new(linkURL)})

	require.Equal(t, 500, *response.RequireFieldError("classId", "too_many_resources").Limit)
}

func TestCreateResourceVersion_EarlierVersionIsListedAndOpens(t *testing.T) {
	fixture := newResourceFixture(t)
	path := fixture.createFileResource()

	fixture.postVersion(path, api.NewResourceVersion{ID: uuid.New(), FileKey: fixture.createFile(fixture.Teacher, "second.pdf")})

	history := fixture.getHistory(path)
	require.Equal(t, 2, history.Resource.Current.Version)
	require.Equal(t, "second.pdf", history.Resource.Current.File.Name)
	require.Equal(t, "first.pdf", history.EarlierVersions[0].File.Name)
	fixture.server.Get(fixture.Learner, "/files/"+history.EarlierVersions[0].File.Key.String()).RequireStatus(http.StatusOK)
}

func TestCreateResourceVersion_ConcurrentUploadsAndRetriesEachMakeOneVersion(t *testing.T) {
	fixture := newResourceFixture(t)
	path := fixture.createFileResource()

	var group sync.WaitGroup
	for range 4 {
		version := api.NewResourceVersion{ID: uuid.New(), FileKey: fixture.createFile(fixture.Teacher, "next.pdf")}
		for range 2 {
			group.Go(func() { fixture.postVersion(path, version) })
		}
	}
	group.Wait()

	history := fixture.getHistory(path)
	require.Equal(t, 5, history.Resource.Current.Version)
	require.Len(t, history.EarlierVersions, 4)
}

func TestCreateResourceVersion_LinkIsRefusedForAFile(t *testing.T) {
	fixture := newResourceFixture(t)

	response := fixture.postVersion(fixture.createFileResource(), api.NewResourceVersion{ID: uuid.New(), URL: new(linkURL)})

	response.RequireStatus(http.StatusUnprocessableEntity)
}

func TestUpdateResource_RenamesAndMoves(t *testing.T) {
	fixture := newResourceFixture(t)

	fixture.server.Send(fixture.Teacher, http.MethodPut, fixture.createFileResource(), api.ResourceUpdate{Title: "Poster", Topic: " Tajwid "})

	require.Equal(t, []string{"Tajwid/Poster"}, fixture.listTopicsAndTitles())
}

func TestDeleteResource_HidesItsFiles(t *testing.T) {
	fixture := newResourceFixture(t)
	path := fixture.createFileResource()
	key := fixture.getHistory(path).Resource.Current.File.Key

	fixture.server.Send(fixture.Teacher, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	fixture.server.Get(fixture.Learner, "/files/"+key.String()).RequireStatus(http.StatusNotFound)
}

func TestCreateResource_RetryStoresAnEdit(t *testing.T) {
	fixture := newResourceFixture(t)
	id := uuid.New()
	fixture.postResource(api.NewResource{ID: id, Title: "Chart", FileKey: fixture.createFile(fixture.Teacher, "chart.pdf")}).RequireStatus(http.StatusCreated)

	history := testserver.Decode[api.ResourceHistory](fixture.postResource(api.NewResource{ID: id, Title: "Video", URL: new(linkURL)}))

	require.Equal(t, "Video", history.Resource.Title)
	require.Equal(t, api.ResourceVersion{Version: 1, URL: new(linkURL), UploadedAt: fixture.Now}, history.Resource.Current)
}
