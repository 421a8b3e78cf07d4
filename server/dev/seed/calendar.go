package seed

import (
	"context"
	"time"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/schedule"
)

func seedCalendar(_ context.Context, demo *Demo) {
	getInstant := func(dayOffset, hour, minute int) time.Time {
		return schedule.GetInstant(demo.GetDate(dayOffset), hour*60+minute, demo.Location)
	}
	for _, event := range []api.CalendarEventInput{
		{Title: "Teachers’ meeting", StartsAt: getInstant(-5, 19, 0), EndsAt: getInstant(-5, 20, 0)},
		{
			Title: "Parents’ tea", StartsAt: getInstant(0, 13, 30), EndsAt: getInstant(0, 15, 0),
			Details: "Join us in the main hall after Dhuhr to meet the teachers. Younger brothers and sisters are welcome.",
		},
		{
			Title: "Qur’an recitation evening", StartsAt: getInstant(13, 18, 30), EndsAt: getInstant(13, 20, 30),
			Details: "Each class recites what it has learned this term.",
		},
		{
			Title: "Youth camp", StartsAt: getInstant(20, 16, 0), EndsAt: getInstant(22, 14, 0),
			Details: "For ages 12 and up. Bring a sleeping bag and warm clothes.",
		},
	} {
		demo.CreateCalendarEvent(event)
	}
	demo.CreateCancellation(&demo.Quran.ID, schedule.DateRange{From: demo.GetDate(4), To: demo.GetDate(4)}, "Room 3 is being painted")
	demo.CreateCancellation(nil, schedule.DateRange{From: demo.GetDate(35), To: demo.GetDate(41)}, "Half-term break")
}
