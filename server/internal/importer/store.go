package importer

import (
	"context"
	"fmt"
	"slices"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
)

func loadPlan(ctx context.Context, queries *query.Queries, caller *access.Caller, draft api.ImportDraft) (*plan, error) {
	classes, err := queries.ListImportClasses(ctx, caller.MasjidID)
	if err != nil {
		return nil, fmt.Errorf("list classes: %w", err)
	}
	learners, err := queries.ListImportLearners(ctx, query.ListImportLearnersParams{MasjidID: caller.MasjidID, Today: caller.Today})
	if err != nil {
		return nil, fmt.Errorf("list learners: %w", err)
	}
	return buildPlan(draft, storedRecords{masjidID: caller.MasjidID, classes: classes, learners: learners})
}

// storeDraft must run exclusively, so that it sees every concurrent import or removal.
func storeDraft(ctx context.Context, queries *query.Queries, caller *access.Caller, draft api.ImportDraft) (summary api.ImportSummary, err error) {
	p, err := loadPlan(ctx, queries, caller, draft)
	if err != nil {
		return summary, err
	}
	if summary = p.buildSummary(); summary.UndecidedRowCount > 0 {
		return summary, errUndecidedRows
	}
	if summary.NewClassCount > 0 {
		if draft.Schedule == nil {
			return summary, errScheduleRequired
		}
		if err := queries.InsertImportedClasses(ctx, buildClassParams(caller, p)); err != nil {
			return summary, fmt.Errorf("insert classes: %w", err)
		}
	}
	if err := queries.InsertImportedLearners(ctx, buildLearnerParams(caller, p)); err != nil {
		return summary, fmt.Errorf("insert learners: %w", err)
	}
	if err := queries.InsertImportedEnrolments(ctx, buildEnrolmentParams(caller, p)); err != nil {
		return summary, fmt.Errorf("insert enrolments: %w", err)
	}
	return summary, nil
}

func buildClassParams(caller *access.Caller, p *plan) query.InsertImportedClassesParams {
	schedule := p.draft.Schedule
	params := query.InsertImportedClassesParams{
		MasjidID: caller.MasjidID, Now: caller.Now, Today: caller.Today,
		Weekdays: slices.Sorted(slices.Values(schedule.Weekdays)), StartTime: schedule.StartTime, DurationMin: schedule.DurationMin,
	}
	for classID, name := range p.classes.newNames {
		params.ClassIDs = append(params.ClassIDs, classID)
		params.Names = append(params.Names, name)
	}
	return params
}

func buildLearnerParams(caller *access.Caller, p *plan) query.InsertImportedLearnersParams {
	params := query.InsertImportedLearnersParams{MasjidID: caller.MasjidID, Now: caller.Now}
	for _, l := range p.newLearners {
		params.LearnerIDs = append(params.LearnerIDs, l.id)
		params.Names = append(params.Names, l.name)
		params.Contacts = append(params.Contacts, l.contact)
	}
	return params
}

func buildEnrolmentParams(caller *access.Caller, p *plan) query.InsertImportedEnrolmentsParams {
	params := query.InsertImportedEnrolmentsParams{MasjidID: caller.MasjidID, Now: caller.Now, Today: caller.Today}
	for _, e := range p.newEnrolments {
		params.Ids = append(params.Ids, e.id)
		params.ClassIDs = append(params.ClassIDs, e.classID)
		params.LearnerIDs = append(params.LearnerIDs, e.learnerID)
	}
	return params
}
