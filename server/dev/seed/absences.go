package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

func seedAbsences(_ context.Context, demo *Demo) {
	learnerIDs := demo.Quran.LearnerIDs
	for _, plan := range []struct {
		learnerID                      uuid.UUID
		classID                        *uuid.UUID
		fromOffset, toOffset, ageHours int
		status                         api.ReportStatus
		reason, reviewerNote           string
	}{
		{learnerIDs[aishaIndex], nil, -6, -5, 50, api.ReportStatusPending, "Aisha had a fever and the doctor told her to rest at home.", ""},
		{learnerIDs[yusufIndex], &demo.Quran.ID, 5, 5, 20, api.ReportStatusPending, "I have a dentist appointment at 10:15.", ""},
		{demo.Qaidah.LearnerIDs[3], nil, 7, 16, 3, api.ReportStatusPending, "We are going on Umrah as a family, in sha Allah.", ""},
		{learnerIDs[yusufIndex], nil, -33, -33, 32 * 24, api.ReportStatusApproved, "I had a sore throat.", "Glad you are better, Yusuf."},
		{learnerIDs[omarIndex], &demo.Quran.ID, -12, -12, 11 * 24, api.ReportStatusRejected, "Football match.", "Please arrange matches outside class time."},
	} {
		reportID := demo.CreateAbsenceReport(factory.AbsenceReport{
			LearnerID: plan.learnerID,
			ClassID:   plan.classID,
			Dates:     schedule.DateRange{From: demo.GetDate(plan.fromOffset), To: demo.GetDate(plan.toOffset)},
			Status:    plan.status,
			Reason:    plan.reason,
		})
		demo.Exec(`UPDATE absence_reports SET reviewer_note = $1, created_at = $2 WHERE id = $3`,
			plan.reviewerNote, demo.Now.Add(-time.Duration(plan.ageHours)*time.Hour), reportID)
	}
	demo.Exec(`UPDATE memberships SET guardian_contact = $1 WHERE id = $2`,
		"Mother +45 00 00 00 41, Father +45 00 00 00 42, rahman@example.org", learnerIDs[omarIndex])
}
