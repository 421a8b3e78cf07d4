package calendar

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/schedule"
)

// GetCalendarEvent returns an event of the caller's masjid.
func (h Handler) GetCalendarEvent(ctx context.Context, request api.GetCalendarEventRequestObject) (api.GetCalendarEventResponseObject, error) {
	event, err := h.loadEvent(ctx, access.GetCaller(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	return api.GetCalendarEvent200JSONResponse(event), nil
}

// CreateCalendarEvent adds an event. A retry with the same id replaces the first one.
func (h Handler) CreateCalendarEvent(ctx context.Context, request api.CreateCalendarEventRequestObject) (api.CreateCalendarEventResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := caller.RequireAdmin(); err != nil {
		return nil, err
	}
	if err := validateEventPeriod(body.StartsAt, body.EndsAt); err != nil {
		return nil, err
	}
	err := h.DB.UpsertCalendarEvent(ctx, query.UpsertCalendarEventParams{
		ID: body.ID, MasjidID: caller.MasjidID, Title: strings.TrimSpace(body.Title), Details: body.Details, StartsAt: body.StartsAt, EndsAt: body.EndsAt,
	})
	if err != nil {
		return nil, fmt.Errorf("upsert calendar event: %w", err)
	}
	event, err := h.loadEvent(ctx, caller, body.ID)
	if err != nil {
		return nil, err
	}
	h.publishEventChange(ctx, caller)
	return api.CreateCalendarEvent201JSONResponse(event), nil
}

// UpdateCalendarEvent replaces an event's text and times.
func (h Handler) UpdateCalendarEvent(ctx context.Context, request api.UpdateCalendarEventRequestObject) (api.UpdateCalendarEventResponseObject, error) {
	caller, body := access.GetCaller(ctx), request.Body
	if err := h.requireEventAdmin(ctx, caller, request.EventID); err != nil {
		return nil, err
	}
	if err := validateEventPeriod(body.StartsAt, body.EndsAt); err != nil {
		return nil, err
	}
	err := h.DB.UpdateCalendarEvent(ctx, query.UpdateCalendarEventParams{
		ID: request.EventID, Title: strings.TrimSpace(body.Title), Details: body.Details, StartsAt: body.StartsAt, EndsAt: body.EndsAt,
	})
	if err != nil {
		return nil, fmt.Errorf("update calendar event: %w", err)
	}
	h.publishEventChange(ctx, caller)
	return api.UpdateCalendarEvent204Response{}, nil
}

// DeleteCalendarEvent deletes an event.
func (h Handler) DeleteCalendarEvent(ctx context.Context, request api.DeleteCalendarEventRequestObject) (api.DeleteCalendarEventResponseObject, error) {
	caller := access.GetCaller(ctx)
	if err := h.requireEventAdmin(ctx, caller, request.EventID); err != nil {
		return nil, err
	}
	if err := h.DB.DeleteCalendarEvent(ctx, request.EventID); err != nil {
		return nil, fmt.Errorf("delete calendar event: %w", err)
	}
	h.publishEventChange(ctx, caller)
	return api.DeleteCalendarEvent204Response{}, nil
}

func (h Handler) loadEvent(ctx context.Context, caller *access.Caller, eventID uuid.UUID) (api.CalendarEvent, error) {
	if !caller.CanSeeMasjidContent() {
		return api.CalendarEvent{}, api.ErrNotFound
	}
	row, err := h.DB.GetCalendarEvent(ctx, query.GetCalendarEventParams{ID: eventID, MasjidID: caller.MasjidID})
	if err != nil {
		return api.CalendarEvent{}, fmt.Errorf("get calendar event: %w", err)
	}
	return api.CalendarEvent(row), nil
}

func (h Handler) requireEventAdmin(ctx context.Context, caller *access.Caller, eventID uuid.UUID) error {
	if _, err := h.loadEvent(ctx, caller, eventID); err != nil {
		return err
	}
	return caller.RequireAdmin()
}

func validateEventPeriod(startsAt, endsAt time.Time) error {
	return schedule.DateRange{From: startsAt, To: endsAt}.Validate("endsAt")
}

func (h Handler) publishEventChange(ctx context.Context, caller *access.Caller) {
	h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: "calendar", Audience: live.AudienceMembers})
}
