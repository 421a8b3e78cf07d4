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

var (
	qalqalahQuestions = []api.QuizQuestion{
		factory.NewChoiceQuestion("How many letters of qalqalah are there?", 2, []string{"Three", "Five", "Seven"}, 1),
		factory.NewChoiceQuestion("Which of these are letters of qalqalah?", 3, []string{"Qaf", "Sin", "Ba", "Mim"}, 0, 2),
		factory.NewChoiceQuestion("When is qalqalah heard?", 1, []string{"When the letter has a sukun", "When the letter has a fathah"}, 0),
		factory.NewFreeTextQuestion("What does tajwid mean?", 4),
	}
	fatihahQuestions = []api.QuizQuestion{
		factory.NewChoiceQuestion("How many verses does al-Fatihah have?", 2, []string{"Five", "Six", "Seven"}, 2),
		factory.NewChoiceQuestion("What does its name mean?", 2, []string{"The Opening", "The Light", "The Dawn"}, 0),
		factory.NewChoiceQuestion("Which names of Allah are in the surah?", 3, []string{"Ar-Rahman", "Al-Aziz", "Ar-Rahim", "Al-Ghafur"}, 0, 2),
		factory.NewFreeTextQuestion("What do we ask for in al-Fatihah?", 3),
	}
	noonQuestions = []api.QuizQuestion{
		factory.NewChoiceQuestion("How many rules does noon sakinah have?", 2, []string{"Two", "Four", "Six"}, 1),
		factory.NewChoiceQuestion("Which letter causes iqlab?", 2, []string{"Ba", "Lam", "Ha"}, 0),
		factory.NewFreeTextQuestion("Explain izhar in your own words.", 4),
	}
	maddQuestions = []api.QuizQuestion{
		factory.NewChoiceQuestion("Which are the letters of madd?", 3, []string{"Alif", "Waw", "Ya", "Nun"}, 0, 1, 2),
		factory.NewChoiceQuestion("How long is a natural madd?", 2, []string{"Two counts", "Four counts", "Six counts"}, 0),
	}
	hijrahQuestions = []api.QuizQuestion{
		factory.NewChoiceQuestion("To which city was the hijrah?", 2, []string{"Ta’if", "Madinah", "Jerusalem"}, 1),
		factory.NewFreeTextQuestion("Who were the Ansar?", 3),
	}
)

func seedQuizzes(_ context.Context, demo *Demo) {
	getEvening := func(dayOffset int) *time.Time {
		return new(schedule.GetInstant(demo.GetDate(dayOffset), 18*60, demo.Location))
	}
	released := demo.CreateQuiz(factory.Quiz{
		ClassID: demo.Quran.ID, Title: "Surah al-Fatihah", Questions: fatihahQuestions,
		OpensAt: getEvening(-12), ClosesAt: getEvening(-6), ReleasedAt: getEvening(-2),
	})
	createQuizAttempts(demo, released, demo.Quran.LearnerIDs[1:], 11, []string{
		"We ask Allah to guide us to the straight path.", "For guidance.", "For help.",
	})
	closed := demo.CreateQuiz(factory.Quiz{
		ClassID: demo.Quran.ID, Title: "Noon sakinah and tanwin", Questions: noonQuestions, OpensAt: getEvening(-5), ClosesAt: getEvening(-1),
	})
	createQuizAttempts(demo, closed, demo.Quran.LearnerIDs[2:], 7, []string{
		"You say the noon clearly when a throat letter comes after it.", "It means making the noon clear, without holding it in your nose.", "Reading clearly.",
	})
	open := demo.CreateQuiz(factory.Quiz{
		ClassID: demo.Quran.ID, Title: "Tajwid basics", Questions: qalqalahQuestions, OpensAt: getEvening(-2), ClosesAt: getEvening(3),
		Instructions: "Answer on your own, without your notes. Take your time.",
	})
	createQuizAttempts(demo, open, demo.Quran.LearnerIDs[3:7], 4, []string{"Reciting well by giving every letter its right.", "Making it better."})
	demo.CreateQuiz(factory.Quiz{ClassID: demo.Quran.ID, Title: "The rules of madd", Questions: maddQuestions})
	demo.CreateQuiz(factory.Quiz{ClassID: demo.Seerah.ID, Title: "The hijrah", Questions: hijrahQuestions, OpensAt: getEvening(2), ClosesAt: getEvening(9)})
}

// createQuizAttempts marks the free text of the first markedCount learners. texts is ordered best first.
func createQuizAttempts(demo *Demo, quiz factory.Quiz, learnerIDs []uuid.UUID, markedCount int, texts []string) {
	random := rand.New(rand.NewPCG(3, uint64(len(learnerIDs))))
	for learnerIndex, learnerID := range learnerIDs {
		textIndex := learnerIndex % len(texts)
		answers := make([]api.QuizAnswer, len(quiz.Questions))
		for index, question := range quiz.Questions {
			answer := api.QuizAnswer{QuestionID: question.ID, SelectedOptions: *question.CorrectOptions}
			if question.Type == api.QuizQuestionTypeFree {
				answer.Text = texts[textIndex]
				if learnerIndex < markedCount {
					answer.Score = new(question.Points - textIndex)
				}
			} else if random.IntN(100) < 35 {
				answer.SelectedOptions = []int{random.IntN(len(question.Options))}
			}
			answers[index] = answer
		}
		demo.CreateQuizAttempt(quiz.ID, learnerID, quiz.OpensAt.Add(time.Duration(learnerIndex+1)*13*time.Minute), answers)
	}
}
