package seed

import (
	"context"

	"github.com/google/uuid"

	"hudur.app/server/internal/factory"
)

func seedResources(_ context.Context, demo *Demo) {
	createPDFs := func(names ...string) (keys []uuid.UUID) {
		for _, name := range names {
			keys = append(keys, demo.CreateFile(demo.Services.Media, demo.Teacher.ID, name+".pdf", buildSamplePDF(name)))
		}
		return keys
	}
	photoKey := demo.CreateFile(demo.Services.Media, demo.Teacher.ID, "Example page.jpg", getPagePhotos()[0])
	for _, resource := range []factory.Resource{
		{ClassID: demo.Quran.ID, Topic: "Tajwid", Title: "Noon sakinah chart", FileKeys: createPDFs("Chart", "Chart with examples", "Chart in colour")},
		{ClassID: demo.Quran.ID, Topic: "Tajwid", Title: "Qalqalah worksheet", FileKeys: createPDFs("Qalqalah worksheet")},
		{ClassID: demo.Quran.ID, Topic: "Surah al-Mulk", Title: "Listen and repeat", URL: "https://example.org/recitations/al-mulk"},
		{ClassID: demo.Quran.ID, Topic: "Surah al-Mulk", Title: "How to set out your page", FileKeys: []uuid.UUID{photoKey}},
		{ClassID: demo.Quran.ID, Title: "Plan for this term", FileKeys: createPDFs("Term plan", "Term plan, revised")},
		{ClassID: demo.Seerah.ID, Topic: "The Hijrah", Title: "Map of the route", URL: "https://example.org/maps/hijrah"},
		{ClassID: demo.Qaidah.ID, Topic: "Letters", Title: "Alphabet tracing sheets", FileKeys: createPDFs("Tracing sheets")},
	} {
		demo.CreateResource(resource)
	}
}
