package erasure_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

type fixture struct {
	*factory.School
	server *testserver.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.New(t)
	return fixture{server.CreateSchool(2), server}
}

func (f fixture) removeMember(caller factory.Member, memberID uuid.UUID) testserver.Response {
	return f.server.Send(caller, http.MethodPut, "/members/"+memberID.String()+"/removal", nil)
}

func (f fixture) eraseLearner() {
	f.server.Send(f.Admin, http.MethodDelete, "/members/"+f.Learner.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) listEntries(date string) []api.RegisterEntry {
	return testserver.Decode[api.Register](f.server.Get(f.Admin, "/classes/"+f.ClassID.String()+"/sessions/"+date)).Entries
}

func (f fixture) countRowsWhere(table, condition string) int {
	var rowCount int
	err := f.DB.Pool.QueryRow(context.Background(), "SELECT count(*) FROM "+table+" WHERE masjid_id = $1 AND "+condition, f.ID).Scan(&rowCount)
	return factory.Must(rowCount, err)
}

// createPersonalData gives learnerID a guardian contact, an invite, a submission with a photo, and an attempt.
func (f fixture) createPersonalData(learnerID uuid.UUID) {
	f.Exec(`UPDATE memberships SET guardian_contact = '+4500000000' WHERE id = $1`, learnerID)
	f.CreateLoginInvite(learnerID)
	f.CreateSubmission(factory.Submission{
		HomeworkID: f.CreateHomework(factory.Homework{ClassID: f.ClassID, TeacherID: f.Teacher.ID}),
		LearnerID:  learnerID,
		PhotoKeys:  []uuid.UUID{f.CreateFile(f.server.Media, learnerID, "page.jpg", []byte("photo"))},
	})
	f.CreateQuizAttempt(f.CreateQuiz(factory.Quiz{ClassID: f.ClassID}).ID, learnerID, f.Now, []api.QuizAnswer{})
}

func TestRemoveMembership_EndsAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, member := range []factory.Member{f.Teacher, f.Learner} {
		f.removeMember(f.Admin, member.ID).RequireStatus(http.StatusNoContent)

		f.server.Get(member, "/classes").RequireStatus(http.StatusNotFound)
	}
}

func TestRemoveMembership_KeepsTheLearnerOnPastRosters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.removeMember(f.Admin, f.Learner.ID)

	require.Len(t, f.listEntries("2027-01-08"), 2)
	require.Len(t, f.listEntries("2027-01-09"), 1)
}

func TestRemoveMembership_WithdrawsInvitesAndRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPersonalData(f.Learner.ID)
	f.CreatePendingEnrolment(f.CreateClass("Hifz", factory.DailySchedule), f.Learner.ID, f.Now)

	f.removeMember(f.Admin, f.Learner.ID)

	require.Zero(t, f.countRowsWhere("invites", "revoked_at IS NULL"))
	require.Zero(t, f.countRowsWhere("enrolments", "status = 'pending'"))
}

func TestRemoveMembership_AdminWithNoLoginDoesNotReplaceTheLastAdmin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateMembership(api.RoleAdmin, "Salma")

	f.removeMember(f.Admin, f.Admin.ID).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestRemoveMembership_TwoAdminsCannotRemoveEachOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.CreateMember(api.RoleAdmin, "Salma")

	var requests sync.WaitGroup
	requests.Go(func() { f.removeMember(f.Admin, otherAdmin.ID) })
	requests.Go(func() { f.removeMember(otherAdmin, f.Admin.ID) })
	requests.Wait()

	require.Equal(t, 1, f.countRowsWhere("memberships", "role = 'admin' AND status = 'active'"))
}

func TestEraseMembership_DeletesOnlyThatLearnersPersonalData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, learnerID := range f.LearnerIDs {
		f.createPersonalData(learnerID)
		f.CreateAbsenceReport(factory.AbsenceReport{
			LearnerID: learnerID, Dates: schedule.DateRange{From: f.Today, To: f.Today}, Status: api.ReportStatusApproved,
		})
	}

	f.eraseLearner()

	for table, condition := range map[string]string{
		"invites": "true", "submissions": "true", "submission_photos": "true", "attempts": "true",
		"files":           "retain_until > '" + f.Now.Format(time.RFC3339) + "'",
		"absence_reports": "reason <> ''",
		"memberships":     "role = 'learner' AND concat(display_name, search_name, guardian_contact, user_id) <> ''",
	} {
		require.Equal(t, 1, f.countRowsWhere(table, condition), table)
	}
}

func TestEraseMembership_KeepsAnExcusedMarkWithNoName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateRegister(factory.Register{
		ClassID: f.ClassID, Date: f.Today, TakenBy: f.Teacher.ID, LearnerIDs: f.LearnerIDs[:1], Statuses: []api.MarkStatus{api.MarkStatusAbsent},
	})
	f.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.Learner.ID, Dates: schedule.DateRange{From: f.Today, To: f.Today}, Status: api.ReportStatusApproved,
	})

	f.eraseLearner()

	entry := f.listEntries("2027-01-09")[1]
	require.Empty(t, entry.DisplayName)
	require.Equal(t, api.MarkStatusExcused, *entry.Status)
}

func TestEraseMember_SharedLoginTakesTheNameOfItsOtherMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sibling := f.AttachLogin(f.CreateLearner(f.ClassID, "Nuh Nielsen"), f.Learner)

	f.eraseLearner()

	require.Equal(t, "Nuh Nielsen", testserver.Decode[api.Account](f.server.Get(sibling, "/me")).DisplayName)
}
