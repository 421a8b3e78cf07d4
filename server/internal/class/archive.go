package class

import (
	"context"
	"fmt"
	"time"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

var errClassNotEmpty = api.NewRuleError("class_not_empty", "the class has learners, pending enrolments or records")

// ArchiveClass ends a class's sessions from today.
func (h Handler) ArchiveClass(ctx context.Context, request api.ArchiveClassRequestObject) (api.ArchiveClassResponseObject, error) {
	err := h.changeClass(ctx, request.ClassID, func(tx database.Tx, _ lockedClass) error {
		return tx.ArchiveClass(ctx, query.ArchiveClassParams{ID: request.ClassID, Today: access.GetCaller(ctx).Today})
	})
	if err != nil {
		return nil, fmt.Errorf("archive class: %w", err)
	}
	return api.ArchiveClass204Response{}, nil
}

// RestoreClass resumes a class's sessions from today. The archived period stays without sessions.
func (h Handler) RestoreClass(ctx context.Context, request api.RestoreClassRequestObject) (api.RestoreClassResponseObject, error) {
	today := access.GetCaller(ctx).Today
	err := h.changeClass(ctx, request.ClassID, func(tx database.Tx, class lockedClass) error {
		if class.archivedOn == nil {
			return nil
		}
		for _, date := range []time.Time{*class.archivedOn, today} {
			if err := tx.SplitClassSchedule(ctx, query.SplitClassScheduleParams{ClassID: request.ClassID, Date: date}); err != nil {
				return fmt.Errorf("split class schedule: %w", err)
			}
		}
		return tx.RestoreClass(ctx, query.RestoreClassParams{ID: request.ClassID, ArchivedOn: *class.archivedOn, Today: today})
	})
	if err != nil {
		return nil, fmt.Errorf("restore class: %w", err)
	}
	return api.RestoreClass204Response{}, nil
}

// DeleteClass deletes a class that has no learners and no records.
func (h Handler) DeleteClass(ctx context.Context, request api.DeleteClassRequestObject) (api.DeleteClassResponseObject, error) {
	var settings query.GetClassSettingsRow
	err := h.changeClass(ctx, request.ClassID, func(tx database.Tx, _ lockedClass) (err error) {
		if settings, err = tx.GetClassSettings(ctx, request.ClassID); err != nil {
			return fmt.Errorf("get class settings: %w", err)
		}
		deletedCount, err := tx.DeleteEmptyClass(ctx, query.DeleteEmptyClassParams{ID: request.ClassID, Today: access.GetCaller(ctx).Today})
		if err == nil && deletedCount == 0 {
			return errClassNotEmpty
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("delete class: %w", err)
	}
	h.publishToTeachers(ctx, settings.TeacherIDs)
	return api.DeleteClass204Response{}, nil
}
