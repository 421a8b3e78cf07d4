package seed

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

const registerDaysBack = 61

// markKey identifies the mark of one learner of a class, dayOffset days after today.
type markKey struct{ learnerIndex, dayOffset int }

func seedRegisters(ctx context.Context, demo *Demo) {
	demo.CreateCancellation(nil, schedule.DateRange{From: demo.GetDate(-17), To: demo.GetDate(-15)}, "School holiday")
	demo.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: demo.Quran.LearnerIDs[ibrahimIndex],
		Dates:     schedule.DateRange{From: demo.Today, To: demo.GetDate(2)},
		Status:    api.ReportStatusApproved,
		Reason:    "We are visiting his grandparents in Aarhus.",
	})
	createRegisters(ctx, demo.Masjid, demo.Quran, map[markKey]bool{
		{bilalIndex, -2}: true, {bilalIndex, -4}: true, {bilalIndex, -8}: true,
		{omarIndex, -1}: true, {omarIndex, -2}: true, {omarIndex, -5}: true, {omarIndex, -12}: true,
		{yusufIndex, -3}: true, {aishaIndex, -6}: true, {ibrahimIndex, -20}: true, {yusufIndex, -33}: true,
	})
	for _, class := range demo.Classes[1:] {
		createRegisters(ctx, demo.Masjid, class, nil)
	}
}

// createRegisters takes the register of every past session, and of today's that start before 10:00.
// Learners are absent where absences says so, or at random if it is nil.
func createRegisters(ctx context.Context, masjid *factory.Masjid, class Class, absences map[markKey]bool) {
	sessions := factory.Must(schedule.ListSessions(ctx, masjid.DB.Queries, schedule.SessionFilter{
		ClassIDs: []uuid.UUID{class.ID},
		Dates:    schedule.DateRange{From: masjid.GetDate(-registerDaysBack), To: masjid.Today},
		Location: masjid.Location,
	}))
	random := rand.New(rand.NewPCG(1, uint64(len(class.LearnerIDs))))
	for _, session := range sessions {
		if session.CancellationReason != nil || !session.StartsAt.Before(schedule.GetInstant(masjid.Today, 10*60, masjid.Location)) {
			continue
		}
		dayOffset := int(session.Date.Sub(masjid.Today) / (24 * time.Hour))
		statuses := make([]api.MarkStatus, len(class.LearnerIDs))
		for index := range statuses {
			switch roll := random.IntN(100); {
			case absences[markKey{index, dayOffset}] || (absences == nil && roll < 7):
				statuses[index] = api.MarkStatusAbsent
			case roll >= 98:
				statuses[index] = api.MarkStatusExcused
			case roll >= 93:
				statuses[index] = api.MarkStatusLate
			default:
				statuses[index] = api.MarkStatusPresent
			}
		}
		takenAt := session.StartsAt.Add(min(4*time.Minute, masjid.Now.Sub(session.StartsAt)))
		masjid.CreateRegister(factory.Register{
			ClassID: class.ID, Date: session.Date.Time, TakenBy: class.TeacherID, TakenAt: takenAt,
			LearnerIDs: class.LearnerIDs, Statuses: statuses,
		})
	}
}
