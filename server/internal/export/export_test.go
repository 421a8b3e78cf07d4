package export_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/schedule"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// exportFixture is a masjid whose one learner, Søren Ærø, is in its one class, Hifz.
type exportFixture struct {
	*factory.Masjid
	t                  *testing.T
	server             *testserver.Server
	admin              factory.Member
	classID, learnerID uuid.UUID
}

func newExportFixture(t *testing.T, server *testserver.Server) exportFixture {
	f := exportFixture{Masjid: factory.CreateMasjid(server.DB, "Masjid An-Nur", "Europe/Copenhagen", server.Now()), t: t, server: server}
	f.admin = f.CreateMember(api.RoleAdmin, "Harun Demir")
	f.classID = f.CreateClass("Hifz", factory.DailySchedule)
	f.learnerID = f.CreateLearner(f.classID, "Søren Ærø")
	return f
}

func (f exportFixture) markLearner(classID uuid.UUID, dayOffset int, status api.MarkStatus) {
	f.CreateRegister(factory.Register{
		ClassID: classID, Date: f.GetDate(dayOffset), TakenBy: f.admin.ID,
		LearnerIDs: []uuid.UUID{f.learnerID}, Statuses: []api.MarkStatus{status},
	})
}

// fetchRecords returns the header and rows of an export, and fails the test if it has no BOM.
func (f exportFixture) fetchRecords(kindAndQuery string) [][]string {
	response := f.server.Get(f.admin, "/exports/"+kindAndQuery)
	response.RequireStatus(http.StatusOK)
	text, hasBOM := bytes.CutPrefix(response.Body, []byte("\uFEFF"))
	require.True(f.t, hasBOM)
	return factory.Must(csv.NewReader(bytes.NewReader(text)).ReadAll())
}

func TestExportAttendance_HasTheFourColumnsOfTheInclusiveRange(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	for index, status := range []api.MarkStatus{"present", "late", "absent", "present"} {
		f.markLearner(f.classID, -index, status)
	}

	require.Equal(t, [][]string{
		{"date", "class", "learner", "status"},
		{"2027-01-07", "Hifz", "Søren Ærø", "absent"},
		{"2027-01-08", "Hifz", "Søren Ærø", "late"},
	}, f.fetchRecords("attendance?from=2027-01-07&to=2027-01-08"))
}

func TestExportAttendance_RefusesAReversedRange(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))

	f.server.Get(f.admin, "/exports/attendance?from=2027-01-08&to=2027-01-07").RequireFieldError("to", "ends_before_start")
}

func TestExportAttendance_KeepsALearnerWhoHasLeft(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	f.markLearner(f.classID, 0, api.MarkStatusPresent)
	f.EndEnrolments(f.learnerID, f.Today)
	f.Exec(`UPDATE memberships SET status = 'removed' WHERE id = $1`, f.learnerID)
	f.server.Clock.Set(factory.ParseInstant("2027-01-11T12:00:00Z"))

	require.Equal(t, [][]string{{"2027-01-09", "Hifz", "Søren Ærø", "present"}}, f.fetchRecords("attendance")[1:])
}

func TestExportAttendance_ApprovedNoticeExcusesOnlyTheAbsence(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	secondClassID := f.CreateClass("Seerah", factory.DailySchedule)
	f.CreateEnrolment(secondClassID, f.learnerID, f.Today)
	f.CreateAbsenceReport(factory.AbsenceReport{
		LearnerID: f.learnerID, Dates: schedule.DateRange{From: f.Today, To: f.Today}, Status: api.ReportStatusApproved,
	})
	f.markLearner(f.classID, 0, api.MarkStatusPresent)
	f.markLearner(secondClassID, 0, api.MarkStatusAbsent)

	require.Equal(t, [][]string{
		{"2027-01-09", "Hifz", "Søren Ærø", "present"},
		{"2027-01-09", "Seerah", "Søren Ærø", "excused"},
	}, f.fetchRecords("attendance")[1:])
}

func TestExport_NamesAnErasedLearnerInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	f.markLearner(f.classID, 0, api.MarkStatusPresent)
	f.Exec(`UPDATE memberships SET display_name = '', status = 'removed' WHERE id = $1`, f.learnerID)

	require.Equal(t, "Former learner", f.fetchRecords("attendance")[1][2])
	require.Equal(t, "طالب سابق", f.fetchRecords("enrolments?language=ar")[1][0])
}

func TestExportLearners_ListsEachCurrentLearnerOnceWithTheirClasses(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	f.CreateEnrolment(f.CreateClass("Seerah", factory.DailySchedule), f.learnerID, f.Today)
	learnerWithLogin := f.CreateMember(api.RoleLearner, "aisha Khan")
	f.Exec(`UPDATE memberships SET status = 'removed' WHERE id = $1`, f.CreateMembership(api.RoleLearner, "Removed Learner"))

	require.Equal(t, [][]string{
		{"name", "class", "guardian contact", "login"},
		{"aisha Khan", "", "", learnerWithLogin.Email},
		{"Søren Ærø", "Hifz; Seerah", "", ""},
	}, f.fetchRecords("learners"))
}

func TestExportLearners_OmitsSomeoneWhoOnlyAskedForAnEnrolment(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))

	f.CreatePendingEnrolment(f.classID, f.CreateMember(api.RoleLearner, "Applicant").ID, f.Now)

	require.Equal(t, [][]string{{"Søren Ærø", "Hifz", "", ""}}, f.fetchRecords("learners")[1:])
}

func TestExportLearners_KeepsAnExistingLearnerWhoAsksForAFirstEnrolment(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))

	f.CreatePendingEnrolment(f.classID, f.CreateMembership(api.RoleLearner, "Nuh"), f.GetDate(1))

	require.Contains(t, f.fetchRecords("learners"), []string{"Nuh", "", "", ""})
}

func TestExportEnrolments_CallsAnEndedEnrolmentLeft(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	f.EndEnrolments(f.learnerID, f.GetDate(-1))
	f.CreateEnrolment(f.CreateClass("Seerah", factory.DailySchedule), f.learnerID, f.Today)

	require.Equal(t, [][]string{
		{"learner", "class", "status", "start date", "end date"},
		{"Søren Ærø", "Hifz", "left", "2026-10-11", "2027-01-08"},
		{"Søren Ærø", "Seerah", "approved", "2027-01-09", ""},
	}, f.fetchRecords("enrolments"))
}

func TestExport_PrefixesATabToTextThatASpreadsheetWouldConvert(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	for _, text := range []string{"=1+1", " =1+1", "+4500000000", "-1", "@SUM(A1)", "07700900123", "3/4", "٠٧٧"} {
		f.Exec(`UPDATE memberships SET display_name = $1, guardian_contact = $1 WHERE id = $2`, text, f.learnerID)
		f.Exec(`UPDATE classes SET name = $1 WHERE id = $2`, text, f.classID)

		require.Equal(t, []string{"\t" + text, "\t" + text, "\t" + text, ""}, f.fetchRecords("learners")[1])
	}
}

func TestExport_HoldsNothingOfAnotherMasjid(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	other := newExportFixture(t, f.server)
	f.markLearner(f.classID, 0, api.MarkStatusPresent)
	other.markLearner(other.classID, 0, api.MarkStatusPresent)

	for _, kind := range []string{"attendance", "learners", "enrolments"} {
		require.Len(t, f.fetchRecords(kind)[1:], 1, kind)
	}
}

func TestExport_WorksForTheAdminOfASuspendedMasjid(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	f.Exec(`UPDATE masjids SET status = 'suspended' WHERE id = $1`, f.ID)

	require.Equal(t, "Søren Ærø", f.fetchRecords("learners")[1][0])
}

func TestExport_StatesItsLengthSoThatTruncationIsDetectable(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.New(t))
	for day := range 150 {
		f.markLearner(f.classID, -day, api.MarkStatusPresent)
	}

	response := f.server.Get(f.admin, "/exports/attendance")

	require.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestExport_FailureHalfwayIsAnErrorWithNoRows(t *testing.T) {
	t.Parallel()
	f := newExportFixture(t, testserver.NewIsolated(t))
	for day := range 150 {
		f.markLearner(f.classID, -day, api.MarkStatusPresent)
	}
	// The last row's NULL fails the read after more rows than the writers buffer.
	f.Exec(`ALTER VIEW effective_marks RENAME TO original_marks`)
	f.Exec(`CREATE VIEW effective_marks AS
		SELECT masjid_id, class_id, date, learner_id, CASE WHEN date < '2027-01-09' THEN status END AS status FROM marks`)

	response := f.server.Get(f.admin, "/exports/attendance")

	response.RequireError(http.StatusInternalServerError, "internal")
	require.Contains(t, f.server.Log.String(), "cannot scan NULL")
}
