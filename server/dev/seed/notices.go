package seed

import (
	"context"
	"time"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

func seedNotices(_ context.Context, demo *Demo) {
	getInstant := func(dayOffset, hour, minute int) time.Time {
		return schedule.GetInstant(demo.GetDate(dayOffset), hour*60+minute, demo.Location)
	}
	for _, notice := range []factory.Notice{
		{
			AuthorID: demo.Admin.ID, PostedAt: getInstant(-1, 16, 20), Title: "Parents’ tea after Dhuhr",
			Body: "Join us in the main hall next Saturday after Dhuhr to meet the teachers and hear how the term is going.\n\n" +
				"Tea and dates are provided, and younger brothers and sisters are welcome. Please tell the office if you can help set up.",
		},
		{
			ClassID: &demo.Quran.ID, AuthorID: demo.Teacher.ID, PostedAt: getInstant(-2, 11, 5), Title: "Bring your own mushaf",
			Body: "We are starting Surah al-Mulk. Please bring your own mushaf and a pencil, so that you can mark where to stop.",
		},
		{
			ClassID: &demo.Seerah.ID, AuthorID: demo.Teacher.ID, PostedAt: getInstant(-5, 18, 40), Title: "Hijrah map project",
			Body: "Next lesson we will draw the route from Makkah to Madinah in groups. Bring coloured pens if you have them.",
		},
		{
			ClassID: &demo.Qaidah.ID, AuthorID: demo.Teacher.ID, PostedAt: getInstant(-8, 10, 15), Title: "Collect children from Room 1",
			Body: "Please come to the classroom door at the end of the lesson. Children will not be sent out to the car park.",
		},
		{
			AuthorID: demo.Admin.ID, PostedAt: getInstant(-12, 9, 30), Title: "Lost property",
			Body: "Coats, water bottles and one pair of glasses are waiting in the office. What is left at the end of term goes to charity.",
		},
	} {
		demo.CreateNotice(notice)
	}
}
