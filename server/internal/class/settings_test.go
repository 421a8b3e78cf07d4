package class_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func buildInput(validFrom string, weekdays ...int) api.ClassInput {
	return api.ClassInput{
		Name:       "Seerah",
		TeacherIds: []uuid.UUID{},
		Schedule:   api.ClassSchedule{ValidFrom: api.NewDate(factory.ParseDate(validFrom)), Weekdays: weekdays, StartTime: "10:00", DurationMin: 60},
	}
}

func (f sessionFixture) sendToClass(method, pathSuffix string, body any) testserver.Response {
	return f.server.Send(f.school.Admin, method, "/classes/"+f.school.ClassID.String()+pathSuffix, body)
}

func (f sessionFixture) createClass(id uuid.UUID, input api.ClassInput) testserver.Response {
	return f.server.Send(f.school.Admin, http.MethodPost, "/classes", api.ClassCreation{ID: id, Settings: input})
}

func (f sessionFixture) updateClass(input api.ClassInput) {
	f.sendToClass(http.MethodPut, "", input).RequireStatus(http.StatusNoContent)
}

func (f sessionFixture) listScheduleDates() []string {
	var dates []string
	for _, schedule := range testserver.Decode[api.ClassSettings](f.sendToClass(http.MethodGet, "/settings", nil)).Schedules {
		dates = append(dates, schedule.ValidFrom.String())
	}
	return dates
}

func TestCreateClass_AppearsForItsTeacher(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	id, input := uuid.New(), buildInput("2027-01-09", sunday, saturday)
	input.Room, input.TeacherIds = " Room 1 ", []uuid.UUID{fixture.school.Teacher.ID}

	fixture.createClass(id, input).RequireStatus(http.StatusNoContent)

	require.Contains(t, listClasses(fixture.server, fixture.school.Teacher), api.SchoolClass{
		ID: id, Name: "Seerah", Room: "Room 1", Weekdays: []int{saturday, sunday}, StartTime: "10:00", DurationMin: 60, TeacherNames: []string{"Amina Said"},
	})
}

func TestCreateClass_RetryCreatesNoSecondClass(t *testing.T) {
	t.Parallel()
	fixture, id := newSessionFixture(t, saturday), uuid.New()

	for range 2 {
		fixture.createClass(id, buildInput("2027-01-09", sunday)).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, 2, fixture.school.CountRows("classes"))
}

func TestCreateClass_RefusesTheIDOfAnotherMasjidsClass(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)

	fixture.createClass(fixture.server.CreateSchool(2).ClassID, buildInput("2027-01-09", sunday)).RequireStatus(http.StatusNotFound)
}

func TestCreateClass_RefusesATeacherWhoIsNotItsStaff(t *testing.T) {
	t.Parallel()
	fixture, input := newSessionFixture(t, saturday), buildInput("2027-01-09", sunday)

	for _, teacherID := range []uuid.UUID{fixture.school.Learner.ID, fixture.server.CreateSchool(2).Teacher.ID} {
		input.TeacherIds = []uuid.UUID{teacherID}
		fixture.createClass(uuid.New(), input).RequireStatus(http.StatusNotFound)
	}

	require.Equal(t, 1, fixture.school.CountRows("classes"))
}

func TestUpdateClass_RefusesTheClassesOwnTeacher(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	path := "/classes/" + fixture.school.ClassID.String()

	fixture.server.Send(fixture.school.Teacher, http.MethodPut, path, buildInput("2027-01-09", sunday)).RequireStatus(http.StatusForbidden)
}

func TestUpdateClass_RefusesABlankName(t *testing.T) {
	t.Parallel()
	input := buildInput("2027-01-09", sunday)
	input.Name = "\u00a0"

	newSessionFixture(t, saturday).sendToClass(http.MethodPut, "", input).RequireFieldError("name", "invalid")
}

func TestUpdateClass_ReplacesATeacherWithAnInvitedOne(t *testing.T) {
	t.Parallel()
	fixture, input := newSessionFixture(t, saturday), buildInput("2027-01-09", saturday)
	input.TeacherIds = []uuid.UUID{fixture.school.CreateMembership(api.RoleTeacher, "Mustafa")}
	fixture.school.Exec(`UPDATE memberships SET status = 'invited' WHERE id = $1`, input.TeacherIds[0])

	fixture.updateClass(input)

	require.Equal(t, []string{"Mustafa"}, listClasses(fixture.server, fixture.school.Admin)[0].TeacherNames)
	require.Empty(t, listClasses(fixture.server, fixture.school.Teacher))
}

func TestUpdateClass_MoveToSundayLeavesJanuaryUnchanged(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.server.Clock.Set(factory.ParseInstant("2027-01-30T12:00:00Z"))
	registerDates := []string{"2027-01-09", "2027-01-16", "2027-01-23", "2027-01-30"}
	for _, date := range registerDates {
		fixture.createRegister(date)
	}

	fixture.updateClass(buildInput("2027-02-01", sunday))

	sessions := fixture.listSessions(fixture.school.Admin, "2027-01-03", "2027-02-13")
	require.Equal(t, slices.Concat(registerDates, []string{"2027-02-07"}), listDates(sessions))
}

func TestUpdateClass_BackDatedScheduleReplacesPastOnesAndKeepsFutureOnes(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createSchedule("2027-02-08", saturday)

	fixture.updateClass(buildInput("2026-12-20", sunday))

	require.Equal(t, []string{"2026-12-27", "2027-01-03"}, listDates(fixture.listSessions(fixture.school.Admin, "2026-12-26", "2027-01-03")))
	require.Equal(t, []string{"2027-02-07", "2027-02-13"}, listDates(fixture.listSessions(fixture.school.Admin, "2027-02-06", "2027-02-14")))
}

func TestDeleteClassSchedule_DeletesOnlyAFutureSchedule(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.createSchedule("2027-02-08", sunday)

	fixture.sendToClass(http.MethodDelete, "/schedules/2027-01-01", nil).RequireStatus(http.StatusNotFound)
	fixture.sendToClass(http.MethodDelete, "/schedules/2027-02-08", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"2027-01-01"}, fixture.listScheduleDates())
}

func TestDeleteClassSchedule_KeepsTheOnlySchedule(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.school.ClassID = uuid.New()
	fixture.createClass(fixture.school.ClassID, buildInput("2027-02-08", sunday))

	fixture.sendToClass(http.MethodDelete, "/schedules/2027-02-08", nil).RequireStatus(http.StatusNotFound)

	require.Equal(t, []string{"2027-02-08"}, fixture.listScheduleDates())
}

func TestCreateClass_RetryReplacesTheSchedule(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	fixture.school.ClassID = uuid.New()

	for _, validFrom := range []string{"2027-01-09", "2027-02-01"} {
		fixture.createClass(fixture.school.ClassID, buildInput(validFrom, sunday)).RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, []string{"2027-02-01"}, fixture.listScheduleDates())
}

func TestUpdateClass_TaughtByAnAdminDoesNotDeadlockWithAnEnrolment(t *testing.T) {
	t.Parallel()
	fixture := newSessionFixture(t, saturday)
	school, input := fixture.school, buildInput("2027-01-09", sunday)
	input.TeacherIds = []uuid.UUID{school.Admin.ID}
	change := api.EnrolmentChange{LearnerIds: school.LearnerIDs, ToClassID: &school.ClassID, EffectiveOn: api.NewDate(school.Today)}

	for range 30 {
		var requests sync.WaitGroup
		var classResponse, enrolmentResponse testserver.Response
		requests.Go(func() { classResponse = fixture.sendToClass(http.MethodPut, "", input) })
		requests.Go(func() {
			enrolmentResponse = fixture.server.Send(school.Admin, http.MethodPost, "/enrolments/changes", change)
		})
		requests.Wait()

		classResponse.RequireStatus(http.StatusNoContent)
		enrolmentResponse.RequireStatus(http.StatusNoContent)
	}
}
