package notice_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/jobs"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

type noticeFixture struct {
	*factory.School
	server *testserver.Server
}

func newNoticeFixture(t *testing.T) noticeFixture {
	server := testserver.New(t)
	return noticeFixture{server.CreateSchool(2), server}
}

func (f noticeFixture) postNotice(author factory.Member, classID *uuid.UUID, title string) testserver.Response {
	f.server.Clock.Advance(time.Second)
	return f.server.Send(author, http.MethodPost, "/notices", api.NewNotice{ID: uuid.New(), ClassID: classID, Title: title})
}

func (f noticeFixture) listTitles(caller factory.Member, queryString string) []string {
	var titles []string
	for _, notice := range testserver.Decode[api.NoticePage](f.server.Get(caller, "/notices"+queryString)).Items {
		titles = append(titles, notice.Title)
	}
	return titles
}

func getNoticePath(response testserver.Response) string {
	return "/notices/" + testserver.Decode[api.Notice](response).ID.String()
}

func TestListNotices_LearnerSeesOwnClassAndMasjidNewestFirst(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	f.postNotice(f.Teacher, &f.ClassID, "Own class")
	f.postNotice(f.Admin, new(f.CreateClass("Seerah", factory.DailySchedule)), "Other class").RequireStatus(http.StatusCreated)
	f.postNotice(f.Admin, nil, "Masjid")

	require.Equal(t, []string{"Masjid", "Own class"}, f.listTitles(f.Learner, ""))
}

func TestListNotices_ClassFilterOmitsMasjidWideNotices(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	f.postNotice(f.Teacher, &f.ClassID, "Class")
	f.postNotice(f.Admin, nil, "Masjid").RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"Class"}, f.listTitles(f.Learner, "?classId="+f.ClassID.String()))
}

func TestListNotices_ClassOutsideScopeIsNotFound(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	otherClassID := f.CreateClass("Seerah", factory.DailySchedule)

	f.server.Get(f.Teacher, "/notices?classId="+otherClassID.String()).RequireStatus(http.StatusNotFound)
}

func TestListNotices_PagesNoticesWithEqualInstants(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	for range api.PageSize + 1 {
		f.CreateNotice(factory.Notice{AuthorID: f.Admin.ID})
	}

	firstPage := testserver.Decode[api.NoticePage](f.server.Get(f.Learner, "/notices"))
	lastPage := testserver.Decode[api.NoticePage](f.server.Get(f.Learner, "/notices?cursor="+*firstPage.NextCursor))

	require.Len(t, lastPage.Items, 1)
	require.NotContains(t, firstPage.Items, lastPage.Items[0])
}

func TestNotices_LearnerWithNoEnrolmentSeesNone(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Admin, nil, "Masjid"))
	applicant := f.CreateMember(api.RoleLearner, "Applicant")

	require.Empty(t, f.listTitles(applicant, ""))
	f.server.Get(applicant, path).RequireStatus(http.StatusNotFound)
}

func TestNotices_MasjidWideNoticeIsHiddenFromOtherMasjids(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Admin, nil, "Masjid"))
	foreignAdmin := f.server.CreateSchool(2).Admin

	require.Empty(t, f.listTitles(foreignAdmin, ""))
	f.server.Get(foreignAdmin, path).RequireStatus(http.StatusNotFound)
}

func TestCreateNotice_TeacherCannotAddressMasjid(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)

	f.postNotice(f.Teacher, nil, "Masjid").RequireStatus(http.StatusForbidden)
}

func TestCreateNotice_RetryMakesOneNoticeAndOneJob(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	notice := api.NewNotice{ID: uuid.New(), Title: "Masjid"}

	for range 2 {
		f.server.Send(f.Admin, http.MethodPost, "/notices", notice).RequireStatus(http.StatusCreated)
	}

	require.Equal(t, 1, f.CountRows("notices"))
	require.Equal(t, 1, f.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventNoticePosted, SubjectID: notice.ID}))
}

func TestCreateNotice_RetryToAnotherAudienceNotifiesAgain(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	id := uuid.New()
	f.server.Send(f.Admin, http.MethodPost, "/notices", api.NewNotice{ID: id, ClassID: &f.ClassID, Title: "Trip"}).RequireStatus(http.StatusCreated)

	f.server.Send(f.Admin, http.MethodPost, "/notices", api.NewNotice{ID: id, Title: "Trip"}).RequireStatus(http.StatusCreated)

	require.Equal(t, 2, f.server.CountJobs(jobs.NotifyArgs{Event: jobs.EventNoticePosted, SubjectID: id}))
}

func TestCreateNotice_IDOfHiddenNoticeIsNotFound(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	hiddenID := f.CreateNotice(factory.Notice{ClassID: new(f.CreateClass("Seerah", factory.DailySchedule)), AuthorID: f.Admin.ID})

	response := f.server.Send(f.Teacher, http.MethodPost, "/notices", api.NewNotice{ID: hiddenID, ClassID: &f.ClassID, Title: "Class"})

	response.RequireStatus(http.StatusNotFound)
}

func TestCreateNotice_BodyOverLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	notice := api.NewNotice{ID: uuid.New(), Title: "Masjid", Body: strings.Repeat("ع", 20_001)}

	f.server.Send(f.Admin, http.MethodPost, "/notices", notice).RequireFieldError("body", "too_long")
}

func TestUpdateNotice_AdminEditsTeachersNotice(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Teacher, &f.ClassID, "Class"))

	f.server.Send(f.Admin, http.MethodPut, path, api.NoticeText{Title: "Class", Body: "<b>Room 2</b>"}).RequireStatus(http.StatusOK)

	notice := testserver.Decode[api.Notice](f.server.Get(f.Learner, path))
	require.Equal(t, "<b>Room 2</b>", notice.Body)
	require.Equal(t, new(f.server.Now()), notice.EditedAt)
}

func TestUpdateNotice_UnchangedTextIsNotAnEdit(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Teacher, &f.ClassID, "Class"))

	notice := testserver.Decode[api.Notice](f.server.Send(f.Teacher, http.MethodPut, path, api.NoticeText{Title: "Class"}))

	require.Nil(t, notice.EditedAt)
}

func TestUpdateNotice_TeacherCannotEditAdminsNotice(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Admin, &f.ClassID, "Class"))

	f.server.Send(f.Teacher, http.MethodPut, path, api.NoticeText{Title: "Changed"}).RequireStatus(http.StatusForbidden)
}

func TestDeleteNotice_RemovesItForLearners(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	path := getNoticePath(f.postNotice(f.Teacher, &f.ClassID, "Class"))

	f.server.Send(f.Teacher, http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	f.server.Get(f.Learner, path).RequireStatus(http.StatusNotFound)
}

func TestCreateNotice_RetryStoresAnEdit(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	id := f.CreateNotice(factory.Notice{AuthorID: f.Admin.ID, Title: "At 10:00"})

	f.server.Send(f.Admin, http.MethodPost, "/notices", api.NewNotice{ID: id, Title: "At 11:00"}).RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"At 11:00"}, f.listTitles(f.Learner, ""))
}

func TestCreateNotice_RefusesTheIDOfAnotherAuthorsNotice(t *testing.T) {
	t.Parallel()
	f := newNoticeFixture(t)
	id := f.CreateNotice(factory.Notice{ClassID: &f.ClassID, AuthorID: f.Admin.ID, Title: "Trip"})

	f.server.Send(f.Teacher, http.MethodPost, "/notices", api.NewNotice{ID: id, ClassID: &f.ClassID, Title: "No trip"}).RequireStatus(http.StatusNotFound)
}
