package router_test

import (
	"net/http"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

var (
	eventReadPolicy  = newMemberPolicy(http.StatusNotFound, statusSuccess, statusSuccess)
	eventWritePolicy = newMemberPolicy(http.StatusNotFound, http.StatusForbidden, http.StatusForbidden)

	calendarEventInput = api.CalendarEventInput{Title: "Open day", StartsAt: testserver.StartTime, EndsAt: testserver.StartTime}
)

var calendarAccessCases = map[string]accessCase{
	"getCalendar": {ownScopePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/calendar?from=2027-01-09&to=2027-01-09", classSecrets: []string{f.ClassID.String()}}
	}},
	"createCalendarEvent": {adminPolicy, func(f accessFixture) accessRequest {
		body := api.NewCalendarEvent{ID: uuid.New(), Title: "Open day", StartsAt: f.Now, EndsAt: f.Now}
		return accessRequest{owner: f.Admin, path: "/events", body: body}
	}},
	"getCalendarEvent": {eventReadPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/events/" + f.CreateCalendarEvent(calendarEventInput).String()}
	}},
	"updateCalendarEvent": {eventWritePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/events/" + f.CreateCalendarEvent(calendarEventInput).String(), body: calendarEventInput}
	}},
	"deleteCalendarEvent": {eventWritePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/events/" + f.CreateCalendarEvent(calendarEventInput).String()}
	}},
	"listCancellations": {adminPolicy, func(f accessFixture) accessRequest {
		id := f.CreateCancellation(nil, schedule.DateRange{From: f.Today, To: f.Today}, "Snow")
		return accessRequest{owner: f.Admin, path: "/cancellations", secrets: []string{id.String()}}
	}},
	"createCancellation": {teachingPolicy, func(f accessFixture) accessRequest {
		today := api.NewDate(f.Today)
		body := api.NewCancellation{ID: uuid.New(), ClassID: &f.ClassID, FromDate: today, ToDate: today, Reason: "Snow"}
		return accessRequest{owner: f.Admin, path: "/cancellations", body: body}
	}},
	"deleteCancellation": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		id := f.CreateCancellation(nil, schedule.DateRange{From: f.Today, To: f.Today}, "Snow")
		return accessRequest{owner: f.Admin, path: "/cancellations/" + id.String()}
	}},
}
