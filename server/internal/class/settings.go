package class

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// GetClassSettings returns what an admin can edit in a class.
func (h Handler) GetClassSettings(ctx context.Context, request api.GetClassSettingsRequestObject) (api.GetClassSettingsResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireClassAdmin(&request.ClassID); err != nil {
		return nil, err
	}
	class, err := h.DB.GetClassSettings(ctx, request.ClassID)
	if err != nil {
		return nil, fmt.Errorf("get class settings: %w", err)
	}
	rows, err := h.DB.ListCurrentAndFutureSchedules(ctx, query.ListCurrentAndFutureSchedulesParams{ClassID: request.ClassID, Today: caller.Today})
	if err != nil {
		return nil, fmt.Errorf("list current and future schedules: %w", err)
	}
	schedules := make([]api.ClassSchedule, len(rows))
	for index, row := range rows {
		schedules[index] = api.ClassSchedule{
			ValidFrom: api.NewDate(row.ValidFrom), Weekdays: row.Weekdays, StartTime: row.StartTime, DurationMin: row.DurationMin,
		}
	}
	return api.GetClassSettings200JSONResponse{Name: class.Name, Room: class.Room, TeacherIds: class.TeacherIDs, Schedules: schedules}, nil
}

// CreateClass creates a class with its first schedule and its teachers. A retry replaces them.
func (h Handler) CreateClass(ctx context.Context, request api.CreateClassRequestObject) (api.CreateClassResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	classID, input := request.Body.ID, request.Body.Settings
	var changedTeacherIDs []uuid.UUID
	err := h.DB.RunExclusively(ctx, caller.MasjidID, func(tx database.Tx) error {
		err := tx.InsertClassIfMissing(ctx, query.InsertClassIfMissingParams{ID: classID, MasjidID: caller.MasjidID, Name: input.Name, Now: caller.Now})
		if err != nil {
			return err
		}
		if _, err := lockClass(ctx, tx, classID); err != nil { // Another masjid's id is a 404.
			return err
		}
		if err := tx.DeleteClassSchedules(ctx, classID); err != nil {
			return err
		}
		changedTeacherIDs, err = saveSettings(ctx, tx, classID, input)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("create class: %w", err)
	}
	h.publishToClass(ctx, classID)
	h.publishToTeachers(ctx, changedTeacherIDs)
	return api.CreateClass204Response{}, nil
}

// UpdateClass replaces a class's name, room and teachers, and sets its schedule from a date.
func (h Handler) UpdateClass(ctx context.Context, request api.UpdateClassRequestObject) (api.UpdateClassResponseObject, error) {
	var changedTeacherIDs []uuid.UUID
	err := h.changeClass(ctx, request.ClassID, func(tx database.Tx, _ lockedClass) (err error) {
		changedTeacherIDs, err = saveSettings(ctx, tx, request.ClassID, *request.Body)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("update class: %w", err)
	}
	h.publishToTeachers(ctx, changedTeacherIDs)
	return api.UpdateClass204Response{}, nil
}

// DeleteClassSchedule deletes a schedule that has not started, unless it is the class's only one.
func (h Handler) DeleteClassSchedule(ctx context.Context, request api.DeleteClassScheduleRequestObject) (api.DeleteClassScheduleResponseObject, error) {
	err := h.changeClass(ctx, request.ClassID, func(tx database.Tx, _ lockedClass) error {
		deletedCount, err := tx.DeleteFutureSchedule(ctx, query.DeleteFutureScheduleParams{
			ClassID: request.ClassID, ValidFrom: request.ValidFrom.Time, Today: access.GetCaller(ctx).Today,
		})
		if err == nil && deletedCount == 0 {
			return api.ErrNotFound
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("delete class schedule: %w", err)
	}
	return api.DeleteClassSchedule204Response{}, nil
}

// saveSettings stores input, and returns the teachers who gained or lost the class.
func saveSettings(ctx context.Context, tx database.Tx, classID uuid.UUID, input api.ClassInput) ([]uuid.UUID, error) {
	caller := access.GetCaller(ctx)
	staffIDs, err := tx.LockAssignableStaff(ctx, query.LockAssignableStaffParams{MasjidID: caller.MasjidID, TeacherIDs: input.TeacherIds})
	if err != nil {
		return nil, fmt.Errorf("lock assignable staff: %w", err)
	}
	if len(staffIDs) != len(input.TeacherIds) {
		return nil, api.ErrNotFound
	}
	if err := tx.UpdateClass(ctx, query.UpdateClassParams{ID: classID, Name: strings.TrimSpace(input.Name), Room: strings.TrimSpace(input.Room)}); err != nil {
		return nil, fmt.Errorf("set name and room: %w", err)
	}
	err = tx.SetClassSchedule(ctx, query.SetClassScheduleParams{
		ClassID:     classID,
		ValidFrom:   input.Schedule.ValidFrom.Time,
		Weekdays:    slices.Sorted(slices.Values(input.Schedule.Weekdays)),
		StartTime:   input.Schedule.StartTime,
		DurationMin: input.Schedule.DurationMin,
		Today:       caller.Today,
	})
	if err != nil {
		return nil, fmt.Errorf("set class schedule: %w", err)
	}
	return tx.ReplaceClassTeachers(ctx, query.ReplaceClassTeachersParams{MasjidID: caller.MasjidID, ClassID: classID, TeacherIDs: staffIDs})
}
