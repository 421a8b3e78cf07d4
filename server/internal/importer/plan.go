package importer

import (
	"slices"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

const maxCandidateCount = 5

// storedRecords is what the masjid has before the import.
type storedRecords struct {
	masjidID uuid.UUID
	classes  []query.ListImportClassesRow
	learners []query.ListImportLearnersRow
}

type enrolment struct{ id, classID, learnerID uuid.UUID }

// plan is the outcome of each row of a draft, and the records to insert.
type plan struct {
	draft     api.ImportDraft
	namespace uuid.UUID
	classes   *classResolver
	// learnersByName is keyed by foldText of the name.
	learnersByName map[string][]*learner

	rows          []api.ImportRow
	newLearners   []*learner
	newEnrolments []enrolment
	// skippedClassRowCount counts the rows that are omitted from rows because their class is skipped.
	skippedClassRowCount int
}

// deriveID gives a new record the same id on every attempt at one draft. A plan disregards stored
// records with those ids, so a retry has the first attempt's plan, and its inserts do nothing.
func deriveID(namespace uuid.UUID, key string) uuid.UUID {
	return uuid.NewSHA1(namespace, []byte(key))
}

func (p *plan) deriveLearnerID(row *api.ImportRow) uuid.UUID {
	return deriveID(p.namespace, "learner:"+row.Key)
}

func buildPlan(draft api.ImportDraft, stored storedRecords) (*plan, error) {
	rows, err := listRows(draft.Sheets)
	if err != nil {
		return nil, err
	}
	p := &plan{draft: draft, namespace: deriveID(stored.masjidID, draft.ID.String()), rows: []api.ImportRow{}}
	p.classes = newClassResolver(p.namespace, draft.ClassDecisions, stored.classes)
	p.indexStoredLearners(stored.learners, rows)
	for index := range rows {
		if err := p.planRow(&rows[index]); err != nil {
			return nil, err
		}
	}
	return p, nil
}

func (p *plan) indexStoredLearners(stored []query.ListImportLearnersRow, rows []api.ImportRow) {
	derivedIDs := map[uuid.UUID]bool{}
	for _, row := range rows {
		derivedIDs[p.deriveLearnerID(&row)] = true
	}
	p.learnersByName = map[string][]*learner{}
	for _, record := range stored {
		if !derivedIDs[record.ID] {
			unclaimedClassIDs := append([]uuid.UUID{uuid.Nil}, record.ClassIDs...)
			p.indexLearner(&learner{id: record.ID, name: record.DisplayName, classIDs: record.ClassIDs, unclaimedClassIDs: unclaimedClassIDs}, record.GuardianContact)
		}
	}
}

func (p *plan) indexLearner(l *learner, contact string) {
	l.setContact(contact)
	nameKey := foldText(l.name)
	p.learnersByName[nameKey] = append(p.learnersByName[nameKey], l)
}

func (p *plan) isRowSkipped(row *api.ImportRow) bool {
	decision, isDecided := p.draft.RowDecisions[row.Key]
	return row.Name == "" || decision.Action == api.ImportRowDecisionActionSkip ||
		!isDecided && slices.Contains(row.Problems, api.ImportProblemNotALearner)
}

func (p *plan) planRow(row *api.ImportRow) error {
	candidates := p.learnersByName[foldText(row.Name)]
	row.Candidates = p.describeCandidates(candidates)
	if p.isRowSkipped(row) {
		row.Outcome = api.ImportOutcomeSkipped
		p.rows = append(p.rows, *row)
		return nil
	}
	classIDs, isClassSkipped, err := p.classes.resolveCells(row.ClassNames)
	if err != nil {
		return err
	}
	if isClassSkipped {
		p.skippedClassRowCount++
		return nil
	}
	outcome, match := p.matchRow(row, classIDs, candidates)
	row.Outcome, row.ClassNames = outcome, p.classes.listNames(classIDs)
	if match != nil {
		p.mergeRow(row, match, classIDs)
	} else if outcome == api.ImportOutcomeAdded {
		p.addLearner(row, classIDs)
	}
	p.rows = append(p.rows, *row)
	return nil
}

func (p *plan) addLearner(row *api.ImportRow, classIDs []uuid.UUID) {
	added := &learner{id: p.deriveLearnerID(row), name: row.Name, position: &row.Position}
	p.indexLearner(added, row.GuardianContact)
	p.newLearners = append(p.newLearners, added)
	p.enrolLearner(added, classIDs)
}

// mergeRow gives match the row's classes, and its contact too unless match is a stored learner.
func (p *plan) mergeRow(row *api.ImportRow, match *learner, classIDs []uuid.UUID) {
	row.MatchID = &match.id
	if contact := joinContacts(match.contact, row.GuardianContact); match.position != nil && !isTooLong(contact) {
		match.setContact(contact)
	}
	match.claimClasses(classIDs)
	p.enrolLearner(match, classIDs)
}

// matchRow decides who a row is. A name alone never merges it without the admin's answer.
func (p *plan) matchRow(row *api.ImportRow, classIDs []uuid.UUID, candidates []*learner) (api.ImportOutcome, *learner) {
	decision, contactKey := p.draft.RowDecisions[row.Key], foldContact(row.GuardianContact)
	if len(candidates) == 0 || decision.Action == api.ImportRowDecisionActionAdd {
		return api.ImportOutcomeAdded, nil
	}
	if decision.Action == api.ImportRowDecisionActionMerge {
		if match := findLearner(candidates, func(l *learner) bool { return decision.LearnerID != nil && l.id == *decision.LearnerID }); match != nil {
			return api.ImportOutcomeMerged, match
		}
		return api.ImportOutcomeUndecided, nil
	}
	if match := findRecord(candidates, classIDs, contactKey); match != nil {
		return api.ImportOutcomeExisting, match
	}
	switch p.draft.DuplicatePolicy {
	case api.ImportDuplicatePolicyMerge:
		if match := findLearner(candidates, func(l *learner) bool { return areContactsCompatible(l.contactKey, contactKey) }); match != nil {
			return api.ImportOutcomeMerged, match
		}
		return api.ImportOutcomeAdded, nil
	case api.ImportDuplicatePolicyAdd:
		return api.ImportOutcomeAdded, nil
	default:
		return api.ImportOutcomeUndecided, nil
	}
}

func (p *plan) enrolLearner(l *learner, classIDs []uuid.UUID) {
	for _, classID := range classIDs {
		if !slices.Contains(l.classIDs, classID) {
			l.classIDs = append(l.classIDs, classID)
			id := deriveID(p.namespace, "enrolment:"+classID.String()+l.id.String())
			p.newEnrolments = append(p.newEnrolments, enrolment{id: id, classID: classID, learnerID: l.id})
		}
	}
}

func (p *plan) describeCandidates(candidates []*learner) (descriptions []api.ImportCandidate) {
	for _, l := range candidates[:min(len(candidates), maxCandidateCount)] {
		descriptions = append(descriptions, api.ImportCandidate{
			LearnerID: l.id, ClassNames: p.classes.listNames(l.classIDs), GuardianContact: l.contact, Position: l.position,
		})
	}
	return descriptions
}

func (p *plan) buildSummary() api.ImportSummary {
	rowCounts := map[api.ImportOutcome]int{}
	for _, row := range p.rows {
		rowCounts[row.Outcome]++
	}
	return api.ImportSummary{
		NewLearnerCount:   len(p.newLearners),
		NewEnrolmentCount: len(p.newEnrolments),
		NewClassCount:     len(p.classes.newNames),
		DuplicateRowCount: rowCounts[api.ImportOutcomeMerged] + rowCounts[api.ImportOutcomeExisting],
		SkippedRowCount:   rowCounts[api.ImportOutcomeSkipped] + p.skippedClassRowCount,
		UndecidedRowCount: rowCounts[api.ImportOutcomeUndecided],
	}
}
