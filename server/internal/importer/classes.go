package importer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

// classResolver turns the class names in a source into the masjid's classes and new ones.
type classResolver struct {
	namespace uuid.UUID
	decisions map[string]api.ImportClassDecision
	// storedIDs and groupIndexes are by getClassKey.
	storedIDs    map[string]uuid.UUID
	groupIndexes map[string]int
	groups       []api.ImportClass
	storedNames  map[uuid.UUID]string
	newNames     map[uuid.UUID]string
}

func newClassResolver(namespace uuid.UUID, decisions map[string]api.ImportClassDecision, stored []query.ListImportClassesRow) *classResolver {
	r := &classResolver{
		namespace: namespace, decisions: decisions, groups: []api.ImportClass{},
		storedIDs: map[string]uuid.UUID{}, groupIndexes: map[string]int{},
		storedNames: map[uuid.UUID]string{}, newNames: map[uuid.UUID]string{},
	}
	for _, class := range stored {
		r.storedNames[class.ID] = class.Name
		if key := getClassKey(class.Name); class.ID != deriveID(namespace, key) {
			r.storedIDs[key] = class.ID
		}
	}
	return r
}

func getClassKey(name string) string {
	return "class:" + foldText(name)
}

// resolveCells returns the classes in a row's class cells, and whether the admin left all of them out.
func (r *classResolver) resolveCells(cells []string) (classIDs []uuid.UUID, isSkipped bool, err error) {
	isSkipped = true
	for _, name := range r.splitCells(cells) {
		group, err := r.getGroup(name)
		if err != nil {
			return nil, false, err
		}
		group.RowCount++
		isSkipped = isSkipped && group.Decision.Action == api.ImportClassDecisionActionSkip
		if classID := group.Decision.ClassID; classID != nil && !slices.Contains(classIDs, *classID) {
			classIDs = append(classIDs, *classID)
		}
	}
	return classIDs, isSkipped, nil
}

// splitCells splits at semicolons, as the export writes several classes. No class is one empty name.
func (r *classResolver) splitCells(cells []string) (names []string) {
	for _, cell := range cells {
		if _, isStored := r.storedIDs[getClassKey(cell)]; isStored {
			names = append(names, collapseSpaces(cell))
			continue
		}
		for name := range strings.SplitSeq(cell, ";") {
			names = append(names, collapseSpaces(name))
		}
	}
	if names = listTexts(names); len(names) == 0 {
		return []string{""}
	}
	return names
}

func (r *classResolver) getGroup(name string) (*api.ImportClass, error) {
	key := getClassKey(name)
	if index, exists := r.groupIndexes[key]; exists {
		return &r.groups[index], nil
	}
	if len(r.groups) == maxClassCount {
		return nil, errTooManyClasses
	}
	_, isStored := r.storedIDs[key]
	group := api.ImportClass{Key: key, Name: name, CanCreate: name != "" && !isStored}
	var err error
	if group.Decision, err = r.decideGroup(group); err != nil {
		return nil, err
	}
	r.groupIndexes[key], r.groups = len(r.groups), append(r.groups, group)
	return &r.groups[len(r.groups)-1], nil
}

// decideGroup returns the admin's decision, or by default the class of that name, which is created if it is unknown.
func (r *classResolver) decideGroup(group api.ImportClass) (api.ImportClassDecision, error) {
	switch decision := r.decisions[group.Key]; {
	case decision.Action == api.ImportClassDecisionActionMap:
		if decision.ClassID == nil || r.storedNames[*decision.ClassID] == "" {
			return decision, api.ErrNotFound
		}
		return decision, nil
	case decision.Action == api.ImportClassDecisionActionSkip:
		return api.ImportClassDecision{Action: api.ImportClassDecisionActionSkip}, nil
	case decision.Action == api.ImportClassDecisionActionNone || group.Name == "":
		return api.ImportClassDecision{Action: api.ImportClassDecisionActionNone}, nil
	case group.CanCreate:
		classID := deriveID(r.namespace, group.Key)
		r.newNames[classID] = group.Name
		return api.ImportClassDecision{Action: api.ImportClassDecisionActionCreate, ClassID: &classID}, nil
	default:
		return api.ImportClassDecision{Action: api.ImportClassDecisionActionMap, ClassID: new(r.storedIDs[group.Key])}, nil
	}
}

// listNames omits archived classes.
func (r *classResolver) listNames(classIDs []uuid.UUID) []string {
	names := make([]string, len(classIDs))
	for index, classID := range classIDs {
		names[index] = cmp.Or(r.storedNames[classID], r.newNames[classID])
	}
	return listTexts(names)
}
