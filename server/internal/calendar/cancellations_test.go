package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

func (f calendarFixture) newCancellationBody(classID *uuid.UUID) api.NewCancellation {
	return api.NewCancellation{ID: uuid.New(), ClassID: classID, FromDate: api.NewDate(f.Today), ToDate: api.NewDate(f.GetDate(1)), Reason: "Snow"}
}

func (f calendarFixture) sendCancellation(body api.NewCancellation) testserver.Response {
	return f.server.Send(f.Admin, http.MethodPost, "/cancellations", body)
}

func (f calendarFixture) listCancellations(queryString string) api.ListCancellations200JSONResponse {
	return testserver.Decode[api.ListCancellations200JSONResponse](f.server.Get(f.Admin, "/cancellations"+queryString))
}

func (f calendarFixture) listCancellationReasons() []*string {
	var reasons []*string
	for _, session := range f.getCalendar(f.Admin).Sessions {
		reasons = append(reasons, session.CancellationReason)
	}
	return reasons
}

func TestCreateCancellation_WithAClassCancelsOnlyThatClass(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.CreateClass("Seerah", factory.DailySchedule)

	fixture.sendCancellation(fixture.newCancellationBody(&fixture.ClassID)).RequireStatus(http.StatusCreated)

	require.Equal(t, []*string{new("Snow"), nil}, fixture.listCancellationReasons())
}

func TestCreateCancellation_WithNoClassCancelsEveryClass(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	fixture.CreateClass("Seerah", factory.DailySchedule)

	fixture.sendCancellation(fixture.newCancellationBody(nil)).RequireStatus(http.StatusCreated)

	require.Equal(t, []*string{new("Snow"), new("Snow")}, fixture.listCancellationReasons())
}

func TestCreateCancellation_RetryCreatesNoSecondCancellation(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	body := fixture.newCancellationBody(nil)

	fixture.sendCancellation(body).RequireStatus(http.StatusCreated)
	fixture.sendCancellation(body).RequireStatus(http.StatusCreated)

	require.Len(t, fixture.listCancellations("").Items, 1)
}

func TestCreateCancellation_RefusesAReversedRange(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	body := fixture.newCancellationBody(nil)
	body.FromDate, body.ToDate = body.ToDate, body.FromDate

	fixture.sendCancellation(body).RequireFieldError("toDate", "ends_before_start")
}

func TestDeleteCancellation_RestoresTheSessions(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	body := fixture.newCancellationBody(nil)
	fixture.sendCancellation(body).RequireStatus(http.StatusCreated)

	fixture.server.Send(fixture.Admin, http.MethodDelete, "/cancellations/"+body.ID.String(), nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []*string{nil}, fixture.listCancellationReasons())
}

func TestListCancellations_PagesFromTheLatestDate(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	for dayOffset := range api.PageSize + 1 {
		fixture.CreateCancellation(nil, schedule.DateRange{From: fixture.GetDate(dayOffset), To: fixture.GetDate(dayOffset)}, "Holiday")
	}

	secondPage := fixture.listCancellations("?cursor=" + *fixture.listCancellations("").NextCursor)

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, fixture.Today, secondPage.Items[0].ToDate.Time)
}

func TestCreateCancellation_NotifiesOnlyTheMembersOfItsClass(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)

	actual := fixture.server.RecordPublishedChanges(fixture.ID, func() { fixture.sendCancellation(fixture.newCancellationBody(&fixture.ClassID)) })

	var expected []live.Change
	for _, tag := range []string{"calendar", "register", "class"} {
		expected = append(expected, live.Change{MasjidID: fixture.ID, Tag: tag, Audience: live.AudienceMembers, ClassID: fixture.ClassID})
	}
	require.ElementsMatch(t, expected, actual)
}

func TestCreateCancellation_RetryStoresAnEdit(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	body := fixture.newCancellationBody(nil)
	fixture.sendCancellation(body).RequireStatus(http.StatusCreated)
	body.Reason = "Eid"

	fixture.sendCancellation(body).RequireStatus(http.StatusCreated)

	require.Equal(t, []*string{new("Eid")}, fixture.listCancellationReasons())
}
