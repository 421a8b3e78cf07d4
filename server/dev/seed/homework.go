package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
)

type homeworkPlan struct {
	class               Class
	dueDayOffset        int
	title, instructions string
	// states has a letter for each of the class's first learners: submitted, returned, late and
	// returned, marked on paper, or - for no work.
	states string
	// answer is what learners type. If it is empty they submit photos.
	answer string
}

var homeworkFeedback = []string{
	"Careful work. Check the third line once more.",
	"Ma sha’ Allah, very neat. Keep your letters on the line.",
	"Good effort. We will go through this together next lesson.",
}

func seedHomework(_ context.Context, demo *Demo) {
	for _, plan := range []homeworkPlan{
		{demo.Quran, 0, "Surah al-Mulk, 1–10", "Copy the verses neatly and underline each ghunnah. Hand in a photo of your page.", "ss-rsrsr-s-r", ""},
		{demo.Quran, 4, "Rules of noon sakinah", "Name the four rules, and say in your own words what each one means.", "---s---s",
			"Izhar is saying it clearly, idgham is merging it, iqlab is turning it into a meem, and ikhfa is hiding it."},
		{demo.Quran, -5, "Copy the letters of qalqalah", "Write each of the five letters ten times.", "rrlrpprrrprr", ""},
		{demo.Quran, -19, "Recite Surah an-Naba’", "Practise verses 1–16 at home. You will recite them in class.", "pp-ppppp-ppp", ""},
		{demo.Seerah, 7, "The journey to Madinah", "Write five sentences about the Hijrah.", "-s-s", "They stayed in the cave of Thawr for three nights before they travelled north."},
		{demo.Qaidah, 2, "Join the letters", "Finish page 14 of your workbook.", "-pp-s", ""},
	} {
		homeworkID := demo.CreateHomework(factory.Homework{
			ClassID: plan.class.ID, TeacherID: plan.class.TeacherID, Title: plan.title, Instructions: plan.instructions,
			DueAt: schedule.GetInstant(demo.GetDate(plan.dueDayOffset), 18*60, demo.Location), IsTextOnly: plan.answer != "",
		})
		for learnerIndex, state := range plan.states {
			if state != '-' {
				demo.CreateSubmission(buildHomeworkSubmission(demo, homeworkID, plan, learnerIndex))
			}
		}
	}
}

func buildHomeworkSubmission(demo *Demo, homeworkID uuid.UUID, plan homeworkPlan, learnerIndex int) factory.Submission {
	state, learnerID := plan.states[learnerIndex], plan.class.LearnerIDs[learnerIndex]
	submittedAt := schedule.GetInstant(demo.GetDate(min(plan.dueDayOffset, 0)-1), 16*60+17*learnerIndex, demo.Location)
	if state == 'l' {
		submittedAt = submittedAt.AddDate(0, 0, 2)
	}
	submission := factory.Submission{HomeworkID: homeworkID, LearnerID: learnerID}
	if state != 's' {
		submission.ReturnedAt, submission.Mark = new(submittedAt.Add(time.Hour)), new(72+learnerIndex*7%25)
		submission.Feedback = homeworkFeedback[learnerIndex%len(homeworkFeedback)]
	}
	if state != 'p' {
		submission.SubmittedAt, submission.Text = &submittedAt, plan.answer
	}
	if state != 'p' && plan.answer == "" {
		submission.Text = "I was not sure about one line, so I marked it in pencil."
		for _, photo := range getPagePhotos() {
			submission.PhotoKeys = append(submission.PhotoKeys, demo.CreateFile(demo.Services.Media, learnerID, "page.jpg", photo))
		}
	}
	return submission
}
