package importer_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestPreview_StoresNothing(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)

	f.previewDraft(f.readFile([]byte(cleanText)))

	require.Empty(t, f.listStoredLearners())
	require.Zero(t, f.CountRows("classes"))
}

func TestConfirm_NewClassHasTheScheduleAndARegisterToday(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)

	f.confirmDraft(f.readFile([]byte(cleanText)))

	class := testserver.Decode[api.ClassList](f.server.Get(f.admin, "/classes")).Items[0]
	require.Equal(t, []any{"Hifz", []int{6, 7}, "11:15", 45}, []any{class.Name, class.Weekdays, class.StartTime, class.DurationMin})
	register := testserver.Decode[api.Register](f.server.Get(f.admin, "/classes/"+class.ID.String()+"/sessions/2027-01-09"))
	require.Len(t, register.Entries, 2)
}

func TestConfirm_NewClassRequiresASchedule(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	draft := f.readFile([]byte(cleanText))
	draft.Schedule = nil

	f.sendRequest("", draft).RequireFieldError("schedule", "required")
}

func TestConfirm_SecondImportOfAFileAddsNobody(t *testing.T) {
	t.Parallel()
	f, file := newImportFixture(t), []byte(listCleanVariants()["title rows"])
	f.confirmDraft(f.readFile(file))

	summary := f.confirmDraft(f.readFile(file))

	require.Equal(t, api.ImportSummary{DuplicateRowCount: 4}, summary)
	require.ElementsMatch(t, cleanLearners, f.listStoredLearners())
}

func TestConfirm_RetryReturnsTheSameSummaryAndAddsNothing(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	draft := f.pasteLines(cleanHeader, "Omar;Hifz;", "Omar;Hifz;")
	draft.DuplicatePolicy = api.ImportDuplicatePolicyAdd
	expected := f.confirmDraft(draft)

	require.Equal(t, expected, f.confirmDraft(draft))
	require.Equal(t, []string{"Omar|Hifz|", "Omar|Hifz|"}, f.listStoredLearners())
}

func TestConfirm_ConcurrentImportsOfOneFileAddEachLearnerOnce(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	drafts := []api.ImportDraft{f.pasteLines(cleanText), f.pasteLines(cleanText), f.pasteLines(cleanText)}

	var group sync.WaitGroup
	for _, draft := range drafts {
		group.Go(func() { f.confirmDraft(draft) })
	}
	group.Wait()

	require.ElementsMatch(t, cleanLearners, f.listStoredLearners())
}

func TestConfirm_DoesNotEnrolALearnerWhoIsRemovedConcurrently(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	learnerID := f.CreateMembership(api.RoleLearner, "Omar")
	removal := query.RemoveMembershipParams{MembershipID: learnerID, Now: f.Now, Today: f.Today}
	draft := f.pasteLines(cleanHeader, "Omar;Hifz;")
	draft.DuplicatePolicy = api.ImportDuplicatePolicyMerge

	f.server.SendDuringChange(f.ID,
		func(tx database.Tx) error { return tx.RemoveMembership(t.Context(), removal) },
		func() testserver.Response { return f.sendRequest("", draft) })

	require.Empty(t, testserver.Decode[api.MemberDetails](f.server.Get(f.admin, "/members/"+learnerID.String())).Enrolments)
}

func TestConfirm_DraftIDOfAnotherMasjidDoesNotCollide(t *testing.T) {
	t.Parallel()
	f, other := newImportFixture(t), newImportFixture(t)
	draft := other.pasteLines(cleanText)
	other.confirmDraft(draft)

	f.confirmDraft(draft)

	require.ElementsMatch(t, cleanLearners, f.listStoredLearners())
}

func TestConfirm_FailureInTheLastInsertStoresNothing(t *testing.T) {
	t.Parallel()
	f := newImportFixtureOn(t, testserver.NewIsolated(t))
	f.Exec(`ALTER TABLE enrolments ADD CHECK (false)`)

	f.sendRequest("", f.pasteLines(cleanText)).RequireStatus(http.StatusInternalServerError)

	require.Empty(t, f.listStoredLearners())
	require.Zero(t, f.CountRows("classes"))
}

func TestConfirm_Accepts5000Rows(t *testing.T) {
	t.Parallel()
	f, lines := newImportFixture(t), []string{cleanHeader}
	for index := range 5000 {
		lines = append(lines, fmt.Sprintf("Learner %d;Class %d;%08d", index, index/25, index))
	}

	f.confirmDraft(f.pasteLines(lines...))

	require.Equal(t, 5000, f.CountRows("enrolments"))
}

func TestConfirm_ExportedLearnersImportBackUnchanged(t *testing.T) {
	t.Parallel()
	source, target := newImportFixture(t), newImportFixture(t)
	classID := source.CreateClass("3/4", factory.DailySchedule)
	for name, contact := range map[string]string{"Søren Ærø": "+4500000000", "زينب علي": "07700900123", "=1+1": "0001, parent@example.org"} {
		source.Exec(`UPDATE memberships SET guardian_contact = $1 WHERE id = $2`, contact, source.CreateLearner(classID, name))
	}
	source.CreateEnrolment(classID, source.CreateLearner(source.CreateClass("Hifz", factory.DailySchedule), `Khan, "Ash"`), source.Today)
	source.CreateMember(api.RoleLearner, "Omar Ali")

	target.confirmDraft(target.readFile(source.server.Get(source.admin, "/exports/learners").Body))

	require.ElementsMatch(t, source.listStoredLearners(), target.listStoredLearners())
}
