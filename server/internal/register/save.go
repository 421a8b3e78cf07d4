package register

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

// SaveMarks merges an upload into the register and reports the marks that did not take effect.
func (h Handler) SaveMarks(ctx context.Context, request api.SaveMarksRequestObject) (api.SaveMarksResponseObject, error) {
	caller := access.GetCaller(ctx)
	if !caller.CanTeachClass(request.ClassID) {
		return nil, api.ErrNotFound
	}
	if request.Date.After(caller.Today) {
		return nil, api.NewRuleError("register_in_future", fmt.Sprintf("date %s is after today in the masjid's time zone", request.Date))
	}
	if err := validateUniqueLearners(request.Body.Marks); err != nil {
		return nil, err
	}
	if err := h.mergeMarks(ctx, caller, request); err != nil {
		return nil, err
	}
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "register", Audience: live.AudienceMembers, ClassID: request.ClassID})
	register, rows, err := h.loadRegister(ctx, request.ClassID, request.Date.Time, caller.Today)
	if err != nil {
		return nil, err
	}
	skippedIDs, supersededIDs := findUnappliedMarks(request.Body.Marks, rows)
	return api.SaveMarks200JSONResponse{
		RegisterTakenAt:      register.RegisterTakenAt,
		TakenBy:              register.TakenBy,
		Entries:              register.Entries,
		ReadAt:               register.ReadAt,
		SkippedLearnerIds:    skippedIDs,
		SupersededLearnerIds: supersededIDs,
	}, nil
}

func validateUniqueLearners(marks []api.Mark) error {
	seen := make(map[uuid.UUID]bool, len(marks))
	for index, mark := range marks {
		if seen[mark.LearnerID] {
			field := fmt.Sprintf("marks.%d.learnerId", index)
			return api.NewFieldError(field, "duplicate", fmt.Sprintf("learnerId %s is listed twice", mark.LearnerID))
		}
		seen[mark.LearnerID] = true
	}
	return nil
}

func (h Handler) mergeMarks(ctx context.Context, caller *access.Caller, request api.SaveMarksRequestObject) error {
	marksJSON, err := json.Marshal(request.Body.Marks)
	if err != nil {
		return fmt.Errorf("encode marks: %w", err)
	}
	return h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		err := tx.LockClassSession(ctx, query.LockClassSessionParams{
			MasjidID: caller.MasjidID,
			ClassID:  request.ClassID,
			Date:     request.Date.Time,
			Now:      caller.Now,
			TakenBy:  caller.MembershipID,
		})
		if err != nil {
			return fmt.Errorf("lock class session: %w", err)
		}
		err = tx.MergeMarks(ctx, query.MergeMarksParams{
			MasjidID: caller.MasjidID,
			ClassID:  request.ClassID,
			Date:     request.Date.Time,
			DeviceID: request.Body.DeviceID,
			Marks:    marksJSON,
			Now:      caller.Now,
			MarkedBy: caller.MembershipID,
		})
		if err != nil {
			return fmt.Errorf("merge marks: %w", err)
		}
		return nil
	})
}

// findUnappliedMarks compares with StoredStatus, so an absence that a report excuses is not superseded.
func findUnappliedMarks(marks []api.Mark, rows []query.ListRegisterEntriesRow) (skippedIDs, supersededIDs []uuid.UUID) {
	storedStatuses := make(map[uuid.UUID]api.MarkStatus, len(rows))
	for _, row := range rows {
		if row.StoredStatus != nil {
			storedStatuses[row.LearnerID] = api.MarkStatus(*row.StoredStatus)
		}
	}
	skippedIDs, supersededIDs = []uuid.UUID{}, []uuid.UUID{}
	for _, mark := range marks {
		storedStatus, isStored := storedStatuses[mark.LearnerID]
		switch {
		case !isStored:
			skippedIDs = append(skippedIDs, mark.LearnerID)
		case mark.ClientUpdatedAt != nil && mark.Status != storedStatus:
			supersededIDs = append(supersededIDs, mark.LearnerID)
		}
	}
	return skippedIDs, supersededIDs
}
