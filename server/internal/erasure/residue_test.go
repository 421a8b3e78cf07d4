package erasure_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/dev/seed"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/onboarding"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

// marker is part of every text that belongs to the learner. Lower case also matches folded copies.
const marker = "zubaydah"

// createMarkedLearner returns a learner with a record of every personal kind, and their photo's key.
func createMarkedLearner(server *testserver.Server, demo *seed.Demo) (factory.Member, uuid.UUID) {
	learner := demo.CreateLogin(demo.CreateLearner(demo.Quran.ID, marker), marker, factory.GenerateCredentials())
	server.Send(demo.Admin, http.MethodPut, "/members/"+learner.ID.String(), api.UpdateMemberJSONRequestBody{
		DisplayName: marker, GuardianContact: marker,
	}).RequireStatus(http.StatusNoContent)
	server.Send(learner, http.MethodPut, "/notifications/device", api.DeviceRegistration{
		Token: marker, Platform: api.DevicePlatformAndroid, Categories: []api.NotificationCategory{api.NotificationCategoryNotices},
	}).RequireStatus(http.StatusNoContent)
	demo.CreatePasswordReset(learner.UserID)
	demo.CreateRegister(factory.Register{
		ClassID: demo.Quran.ID, Date: demo.Today, TakenBy: demo.Teacher.ID, LearnerIDs: []uuid.UUID{learner.ID}, Statuses: []api.MarkStatus{api.MarkStatusAbsent},
	})
	demo.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: learner.ID, Dates: schedule.DateRange{From: demo.Today, To: demo.Today}, Status: api.ReportStatusApproved, Reason: marker,
	})
	photoKey := demo.CreateFile(server.Media, learner.ID, marker+".jpg", factory.EncodeJPEG(factory.GenerateNoiseImage(8, 8), 80))
	homeworkID := demo.CreateHomework(factory.Homework{ClassID: demo.Quran.ID, TeacherID: demo.Teacher.ID})
	demo.CreateSubmission(factory.Submission{
		HomeworkID: homeworkID, LearnerID: learner.ID, Text: marker, Feedback: marker, PhotoKeys: []uuid.UUID{photoKey},
	})
	quiz := demo.CreateQuiz(factory.Quiz{ClassID: demo.Quran.ID, Questions: []api.QuizQuestion{factory.NewFreeTextQuestion("Why?", 1)}})
	demo.CreateQuizAttempt(quiz.ID, learner.ID, demo.Now, []api.QuizAnswer{{QuestionID: quiz.Questions[0].ID, Text: marker}})
	return learner, photoKey
}

func TestDeletion_LeavesNothingPersonalInAnyTableOrInTheMediaStore(t *testing.T) {
	t.Parallel()
	for name, deleteLearner := range map[string]func(*testing.T, *testserver.Server, *seed.Demo, factory.Member){
		"deleting the account": func(_ *testing.T, server *testserver.Server, _ *seed.Demo, learner factory.Member) {
			server.Send(learner, http.MethodPost, "/me/deletion", api.PasswordConfirmation{Password: learner.Password}).RequireStatus(http.StatusNoContent)
		},
		"erasing the learner": func(_ *testing.T, server *testserver.Server, demo *seed.Demo, learner factory.Member) {
			server.Send(demo.Admin, http.MethodDelete, "/members/"+learner.ID.String(), nil).RequireStatus(http.StatusNoContent)
		},
		"deleting the masjid": func(t *testing.T, server *testserver.Server, demo *seed.Demo, _ factory.Member) {
			require.NoError(t, onboarding.Provider{Services: server.Services}.DeleteMasjid(t.Context(), demo.ID, "Masjid An-Nur"))
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.NewIsolated(t)
			demo := seed.CreateDemo(t.Context(), server.Services, seed.GenerateAccounts())
			learner, photoKey := createMarkedLearner(server, demo)
			require.Len(t, server.ListTablesContaining(marker), 7)

			deleteLearner(t, server, demo, learner)
			server.StartBackground()
			server.WaitForJobs()

			require.Empty(t, server.ListTablesContaining(marker))
			require.Empty(t, server.ListTablesContaining(learner.Email))
			for _, object := range factory.Must(os.ReadDir(server.Store.Directory)) {
				require.NotContains(t, object.Name(), photoKey.String())
			}
		})
	}
}
