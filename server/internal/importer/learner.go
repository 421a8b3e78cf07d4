package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
)

// learner is a stored learner, or one that the import adds.
type learner struct {
	id                  uuid.UUID
	name                string
	contact, contactKey string
	classIDs            []uuid.UUID
	// position is the row that adds the learner, and nil for a stored one.
	position *api.ImportPosition
	// unclaimedClassIDs is the stored enrolments that no row has matched yet. uuid.Nil stands for a row with no class.
	unclaimedClassIDs []uuid.UUID
}

func (l *learner) setContact(contact string) {
	l.contact, l.contactKey = contact, foldContact(contact)
}

// isRecordOf reports whether more than the name says that l is the stored record of a row: one of
// its classes, or for a row with none, its contact or having no class either.
func (l *learner) isRecordOf(classIDs []uuid.UUID, contactKey string) bool {
	if len(classIDs) == 0 {
		return slices.Contains(l.unclaimedClassIDs, uuid.Nil) && l.contactKey == contactKey && (contactKey != "" || len(l.classIDs) == 0)
	}
	isUnclaimed := func(classID uuid.UUID) bool { return slices.Contains(l.unclaimedClassIDs, classID) }
	return slices.ContainsFunc(classIDs, isUnclaimed) && areContactsCompatible(l.contactKey, contactKey)
}

// claimClasses stops a second row of the same name and class from matching l without a question.
func (l *learner) claimClasses(classIDs []uuid.UUID) {
	l.unclaimedClassIDs = slices.DeleteFunc(l.unclaimedClassIDs, func(classID uuid.UUID) bool {
		return classID == uuid.Nil || slices.Contains(classIDs, classID)
	})
}

// findRecord returns the candidate that is the stored record of a row, preferring an equal contact, or nil.
func findRecord(candidates []*learner, classIDs []uuid.UUID, contactKey string) *learner {
	return cmp.Or(
		findLearner(candidates, func(l *learner) bool { return l.contactKey == contactKey && l.isRecordOf(classIDs, contactKey) }),
		findLearner(candidates, func(l *learner) bool { return l.isRecordOf(classIDs, contactKey) }),
	)
}

func findLearner(candidates []*learner, isMatch func(*learner) bool) *learner {
	if index := slices.IndexFunc(candidates, isMatch); index >= 0 {
		return candidates[index]
	}
	return nil
}
