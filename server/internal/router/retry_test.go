package router_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

type createRequest struct {
	path string
	body any
}

// buildCreateRequests returns an admin's request to create each kind of record with id.
func buildCreateRequests(school *factory.School, id uuid.UUID) []createRequest {
	classPath, today := "/classes/"+school.ClassID.String(), api.NewDate(school.Today)
	classSchedule := api.ClassSchedule{ValidFrom: today, Weekdays: []int{1}, StartTime: "10:00", DurationMin: 60}
	return []createRequest{
		{"/notices", api.NewNotice{ID: id, Title: "Trip"}},
		{classPath + "/homework", api.NewHomework{ID: id, Title: "Qalqalah", DueAt: school.Now}},
		{classPath + "/resources", api.NewResource{ID: id, Title: "Chart", URL: new("https://example.org")}},
		{"/events", api.NewCalendarEvent{ID: id, Title: "Tea", StartsAt: school.Now, EndsAt: school.Now}},
		{"/cancellations", api.NewCancellation{ID: id, FromDate: today, ToDate: today, Reason: "Snow"}},
		{"/absence-reports", api.NewAbsenceReport{ID: id, LearnerID: school.Learner.ID, Kind: api.AbsenceReportKindNotice, FromDate: today, ToDate: today, Reason: "Fever"}},
		{"/invites", api.InviteDraft{ID: id, Role: api.RoleAdmin, DisplayName: "Fatima", Email: "fatima@example.org"}},
		{"/join-links", api.JoinLinkDraft{ID: id}},
		{"/members", api.LearnerCreation{ID: id, DisplayName: "Nuh", ClassID: &school.ClassID}},
		{"/classes", api.ClassCreation{ID: id, Settings: api.ClassInput{Name: "Hifz", TeacherIds: []uuid.UUID{}, Schedule: classSchedule}}},
	}
}

func TestCreate_RefusesTheIDOfAnotherMasjidsRecord(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school, otherSchool, id := server.CreateSchool(2), server.CreateSchool(2), uuid.New()
	for _, request := range buildCreateRequests(school, id) {
		require.Less(t, server.Send(school.Admin, http.MethodPost, request.path, request.body).Status, http.StatusMultipleChoices, request.path)
	}

	for _, request := range buildCreateRequests(otherSchool, id) {
		require.Equal(t, http.StatusNotFound, server.Send(otherSchool.Admin, http.MethodPost, request.path, request.body).Status, request.path)
	}
}
