package calendar_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func (f calendarFixture) sendEvent(id uuid.UUID, startsAt, endsAt string) testserver.Response {
	body := map[string]any{"id": id, "title": "Open day", "details": "", "startsAt": startsAt, "endsAt": endsAt}
	return f.server.Send(f.Admin, http.MethodPost, "/events", body)
}

func TestCreateCalendarEvent_RetryCreatesNoSecondEvent(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	id := uuid.New()

	for range 2 {
		fixture.sendEvent(id, "2027-01-10T12:00:00Z", "2027-01-10T13:00:00Z").RequireStatus(http.StatusCreated)
	}

	require.Len(t, fixture.getCalendar(fixture.Learner).Events, 1)
}

func TestCreateCalendarEvent_IDOfAnotherMasjidsEventIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	foreignID := fixture.server.CreateSchool(2).CreateCalendarEvent(afternoonEvent)

	fixture.sendEvent(foreignID, "2027-01-10T12:00:00Z", "2027-01-10T13:00:00Z").RequireStatus(http.StatusNotFound)
}

func TestCreateCalendarEvent_RefusesAnInvalidPeriod(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)

	fixture.sendEvent(uuid.New(), "2027-01-10T12:00:00Z", "2027-01-10T11:59:00Z").RequireFieldError("endsAt", "ends_before_start")
	fixture.sendEvent(uuid.New(), "2027-01-10T12:00:00Z", "2029-01-10T12:00:00Z").RequireFieldError("endsAt", "range_too_long")
	fixture.sendEvent(uuid.New(), "9998-12-31T12:00:00Z", "9999-12-31T23:00:00-05:00").RequireFieldError("endsAt", "invalid")
}

func TestUpdateCalendarEvent_ReplacesTheTextAndTimes(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	eventID := fixture.CreateCalendarEvent(afternoonEvent)
	input := newEventInput("2027-01-10T17:00:00Z", "2027-01-10T19:00:00Z")
	input.Title, input.Details = "Parents’ evening", "Main hall"

	fixture.server.Send(fixture.Admin, http.MethodPut, "/events/"+eventID.String(), input).RequireStatus(http.StatusNoContent)

	expected := api.CalendarEvent{ID: eventID, Title: input.Title, Details: input.Details, StartsAt: input.StartsAt, EndsAt: input.EndsAt}
	require.Equal(t, []api.CalendarEvent{expected}, fixture.getCalendar(fixture.Learner).Events)
}

func TestDeleteCalendarEvent_RemovesItFromTheCalendar(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	eventID := fixture.CreateCalendarEvent(afternoonEvent)

	fixture.server.Send(fixture.Admin, http.MethodDelete, "/events/"+eventID.String(), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, fixture.getCalendar(fixture.Learner).Events)
}

func TestCreateCalendarEvent_RetryStoresAnEdit(t *testing.T) {
	t.Parallel()
	fixture := newCalendarFixture(t)
	id := fixture.CreateCalendarEvent(afternoonEvent)

	fixture.sendEvent(id, "2027-01-10T15:00:00Z", "2027-01-10T16:00:00Z").RequireStatus(http.StatusCreated)

	require.Equal(t, factory.ParseInstant("2027-01-10T15:00:00Z"), fixture.getCalendar(fixture.Learner).Events[0].StartsAt)
}
