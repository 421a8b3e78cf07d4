package importer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

func TestPreview_DuplicateOutcomes(t *testing.T) {
	t.Parallel()
	type outcomes = []api.ImportOutcome
	for name, testCase := range map[string]struct {
		storedLines, lines string
		expected           outcomes
	}{
		"one name under two classes asks":        {"Hana;Hifz;", "Omar;Hifz;\nOMAR;Seerah;", outcomes{"added", "undecided"}},
		"one name twice in a class asks":         {"Hana;Hifz;", "Omar;Hifz;\nOmar;Hifz;", outcomes{"added", "undecided"}},
		"a stored name in another class asks":    {"Omar;Hifz;", "Omar;Seerah;", outcomes{"undecided"}},
		"a stored name with no class asks":       {"Omar;Hifz;", "Omar;;", outcomes{"undecided"}},
		"a stored name with a new contact asks":  {"Omar;Hifz;0001", "Omar;Hifz;0002", outcomes{"undecided"}},
		"a stored name and class is recognised":  {"Çağrı;Hifz;+45 00 01", "cagri;HIFZ;0001", outcomes{"existing"}},
		"a stored name and phone is recognised":  {"Omar;Hifz;0001", "Omar;;0001", outcomes{"existing"}},
		"a learner with no class is recognised":  {"Omar;;", "Omar;;", outcomes{"existing"}},
		"a stored learner accounts for one row":  {"Omar;Hifz;", "Omar;Hifz;\nOmar;Hifz;", outcomes{"existing", "undecided"}},
		"a learner of two classes has two rows":  {`Omar;"Hifz; Seerah";`, "Omar;Hifz;\nOmar;Seerah;", outcomes{"existing", "existing"}},
		"siblings with one phone are not merged": {"Omar;Hifz;0001", "Hana;Hifz;0001", outcomes{"added"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newImportFixture(t)
			f.confirmDraft(f.pasteLines(cleanHeader, testCase.storedLines))

			require.Equal(t, testCase.expected, f.previewOutcomes(f.pasteLines(cleanHeader, testCase.lines)))
		})
	}
}

func TestPreview_RecognisesTheSpellingsThatSearchTreatsAsEqual(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	f.confirmDraft(f.pasteLines(cleanHeader, "Søren Ærø;Lørdag;", "Đenan Łukić;Lørdag;", "فاطمة علي;Lørdag;"))

	draft := f.pasteLines(cleanHeader, "Soren Aero;Lordag;", "Denan Lukic;Lordag;", "فاطمہ علی;Lordag;")

	require.Equal(t, []api.ImportOutcome{"existing", "existing", "existing"}, f.previewOutcomes(draft))
}

func TestPreview_LearnerWhoLeftTheClassIsNotEnrolledAgainWithoutAsking(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	f.EndEnrolments(f.CreateLearner(f.CreateClass("Hifz", factory.DailySchedule), "Omar"), f.GetDate(-1))

	require.Equal(t, []api.ImportOutcome{"undecided"}, f.previewOutcomes(f.pasteLines(cleanHeader, "Omar;Hifz;")))
}

func TestConfirm_RefusesAnUndecidedDuplicate(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)

	response := f.sendRequest("", f.pasteLines(cleanHeader, "Omar;Hifz;", "Omar;Seerah;"))

	response.RequireError(http.StatusUnprocessableEntity, "import_undecided_rows")
	require.Empty(t, f.listStoredLearners())
}

func TestConfirm_FollowsTheDecisionOnADuplicate(t *testing.T) {
	t.Parallel()
	for action, expected := range map[api.ImportRowDecisionAction][]string{
		"merge": {"Omar|Hifz+Seerah|0001, 0002"},
		"add":   {"Omar|Hifz|0001", "Omar|Seerah|0002"},
		"skip":  {"Omar|Hifz|0001"},
	} {
		f := newImportFixture(t)
		draft := f.pasteLines(cleanHeader, "Omar;Hifz;0001", "Omar;Seerah;0002")
		duplicate := f.previewDraft(draft).Rows[1]
		draft.RowDecisions[duplicate.Key] = api.ImportRowDecision{Action: action, LearnerID: &duplicate.Candidates[0].LearnerID}

		f.confirmDraft(draft)

		require.ElementsMatch(t, expected, f.listStoredLearners(), action)
	}
}

func TestConfirm_FollowsThePolicyForAllDuplicates(t *testing.T) {
	t.Parallel()
	for policy, expected := range map[api.ImportDuplicatePolicy][]string{
		"merge": {"Omar|Hifz|0001", "Omar|Fiqh+Seerah|0002"},
		"add":   {"Omar|Hifz|0001", "Omar|Seerah|0002", "Omar|Fiqh|0002"},
	} {
		f := newImportFixture(t)
		draft := f.pasteLines(cleanHeader, "Omar;Hifz;0001", "Omar;Seerah;0002", "Omar;Fiqh;0002")
		draft.DuplicatePolicy = policy

		f.confirmDraft(draft)

		require.ElementsMatch(t, expected, f.listStoredLearners(), policy)
	}
}

func TestConfirm_MergeReplacesAPendingRequestForThatClass(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	f.Exec(`UPDATE enrolments SET status = 'pending' WHERE learner_id = $1`, f.CreateLearner(f.CreateClass("Hifz", factory.DailySchedule), "Omar"))
	draft := f.pasteLines(cleanHeader, "Omar;Hifz;")
	draft.DuplicatePolicy = api.ImportDuplicatePolicyMerge

	f.confirmDraft(draft)

	require.Equal(t, []string{"Omar|Hifz|"}, f.listStoredLearners())
	require.Equal(t, 1, f.CountRows("enrolments"))
}

func TestConfirm_RefusesAMergeWithALearnerOfAnotherMasjid(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	f.CreateMembership(api.RoleLearner, "Omar")
	foreignLearnerID := newImportFixture(t).CreateMembership(api.RoleLearner, "Omar")
	draft := f.pasteLines(cleanHeader, "Omar;Hifz;")
	draft.RowDecisions[f.previewDraft(draft).Rows[0].Key] = api.ImportRowDecision{Action: "merge", LearnerID: &foreignLearnerID}

	f.sendRequest("", draft).RequireError(http.StatusUnprocessableEntity, "import_undecided_rows")
}

func TestConfirm_SpellingsOfAClassAreOneClass(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)

	f.confirmDraft(f.pasteLines(cleanHeader, "Omar;Qur'an 2;", "Hana;QUR’AN 2;", "Musa;Quran-٢;"))

	require.ElementsMatch(t, []string{"Omar|Qur'an 2|", "Hana|Qur'an 2|", "Musa|Qur'an 2|"}, f.listStoredLearners())
	require.Equal(t, 1, f.CountRows("classes"))
}

func TestConfirm_FollowsTheDecisionOnAnUnknownClass(t *testing.T) {
	t.Parallel()
	for action, expected := range map[api.ImportClassDecisionAction][]string{
		"create": {"Omar|Memorising|"},
		"map":    {"Omar|Hifz|"},
		"none":   {"Omar||"},
		"skip":   {},
	} {
		f := newImportFixture(t)
		classID := f.CreateClass("Hifz", factory.DailySchedule)
		draft := f.pasteLines(cleanHeader, "Omar;Memorising;")
		draft.ClassDecisions[f.previewDraft(draft).Classes[0].Key] = api.ImportClassDecision{Action: action, ClassID: &classID}

		f.confirmDraft(draft)

		require.Equal(t, expected, f.listStoredLearners(), action)
	}
}

func TestConfirm_PastedWholeNamesJoinOneChosenClass(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	classID := f.CreateClass("Hifz", factory.DailySchedule)
	draft := f.pasteLines("Khan, Aisha", "Ali, Omar")
	draft.ClassDecisions[f.previewDraft(draft).Classes[0].Key] = api.ImportClassDecision{Action: "map", ClassID: &classID}

	f.confirmDraft(draft)

	require.ElementsMatch(t, []string{"Khan, Aisha|Hifz|", "Ali, Omar|Hifz|"}, f.listStoredLearners())
}

func TestConfirm_ClassOfAnotherMasjidIsNotFound(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	foreignClassID := newImportFixture(t).CreateClass("Hifz", factory.DailySchedule)
	draft := f.pasteLines("Omar Ali")
	draft.ClassDecisions[f.previewDraft(draft).Classes[0].Key] = api.ImportClassDecision{Action: "map", ClassID: &foreignClassID}

	f.sendRequest("", draft).RequireError(http.StatusNotFound, "not_found")
}

func TestPreview_RefusesMoreThan200Classes(t *testing.T) {
	t.Parallel()
	f, lines := newImportFixture(t), []string{cleanHeader}
	for index := range 201 {
		lines = append(lines, fmt.Sprintf("Learner %d;Class %d;", index, index))
	}

	f.sendRequest("/preview", f.pasteLines(lines...)).RequireFieldError("file", "import_too_many_classes")
}

func TestPreview_RefusesAColumnOfTheWrongLength(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	draft := f.pasteLines("Omar Ali", "Hana Noor")
	draft.Sheets[0].Columns[0].Cells = []string{"Omar Ali"}

	f.sendRequest("/preview", draft).RequireFieldError("sheets", "invalid")
}

func TestImport_NeverMergesARowIntoAJoinRequest(t *testing.T) {
	t.Parallel()
	f := newImportFixture(t)
	f.CreatePendingEnrolment(f.CreateClass("Hifz", factory.DailySchedule), f.CreateMember(api.RoleLearner, "Nadia Noor").ID, f.Now)
	draft := f.pasteLines("Name,Class", "Nadia Noor,Hifz")
	draft.DuplicatePolicy = api.ImportDuplicatePolicyMerge

	require.Equal(t, []api.ImportOutcome{api.ImportOutcomeAdded}, f.previewOutcomes(draft))
}
