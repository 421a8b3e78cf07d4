package office_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

func getSummary(server *testserver.Server, admin factory.Member) api.OfficeSummary {
	return testserver.Decode[api.OfficeSummary](server.Get(admin, "/office/summary"))
}

func TestGetOfficeSummary_NewMasjidCountsNothingOfAnother(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	other := server.CreateSchool(2)
	other.CreateRegister(factory.Register{ClassID: other.ClassID, Date: other.Today, TakenBy: other.Teacher.ID})
	admin := factory.CreateMasjid(server.DB, "Masjid Quba", "Europe/Oslo", server.Now()).CreateMember(api.RoleAdmin, "Salma")

	require.Equal(t, api.OfficeSummary{StaffCount: 1}, getSummary(server, admin))
	require.Equal(t, api.OfficeSummary{ClassCount: 1, StaffCount: 2, LearnerCount: 2, HasRegisters: true}, getSummary(server, other.Admin))
}

func TestGetOfficeSummary_CountsRequestersApartFromLearners(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	oldest := school.Now.AddDate(0, 0, -4)
	school.CreatePendingEnrolment(school.ClassID, school.CreateMembership(api.RoleLearner, "Nuh"), school.Now)
	school.CreatePendingEnrolment(school.ClassID, school.CreateMembership(api.RoleLearner, "Hud"), oldest)
	school.CreateMembership(api.RoleLearner, "In no class")

	summary := getSummary(server, school.Admin)

	require.Equal(t, api.OfficeSummary{ClassCount: 1, StaffCount: 2, LearnerCount: 3, PendingEnrolmentCount: 2, OldestRequestedAt: &oldest}, summary)
}

func TestGetOfficeSummary_CountsPendingReports(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)
	createReport := func(dayOffset int, status api.ReportStatus) {
		dates := schedule.DateRange{From: school.GetDate(dayOffset), To: school.GetDate(dayOffset)}
		school.CreateAbsenceReport(factory.AbsenceReport{LearnerID: school.Learner.ID, Dates: dates, Status: status})
	}
	createReport(0, api.ReportStatusPending)
	createReport(1, api.ReportStatusPending)
	createReport(0, api.ReportStatusApproved)

	summary := getSummary(server, school.Admin)

	require.Equal(t, []int{2, 1}, []int{summary.PendingReportCount, summary.PendingReportCountToday})
}

func TestUpdateMasjid_ReachesEveryMembersAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	school := server.CreateSchool(2)

	server.Send(school.Admin, http.MethodPut, "/office/masjid", api.MasjidSettings{Name: " Masjid Quba ", Timezone: "Asia/Karachi"})

	membership := testserver.Decode[api.Account](server.Get(school.Learner, "/me")).Memberships[0]
	require.Equal(t, []string{"Masjid Quba", "Asia/Karachi"}, []string{membership.MasjidName, membership.Timezone})
}

func TestUpdateMasjid_RefusesAnUnknownTimeZone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	admin := server.CreateSchool(2).Admin
	for _, timezone := range []string{"", "Local", "Europe/Nowhere", "+01:00"} {
		server.Send(admin, http.MethodPut, "/office/masjid", api.MasjidSettings{Name: "Masjid Quba", Timezone: timezone}).RequireFieldError("timezone", "invalid")
	}
}
