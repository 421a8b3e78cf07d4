// Package notification registers devices and sends their push notifications.
package notification

import (
	"context"
	"fmt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
)

// Handler implements the operations of api/features/notification.yaml.
type Handler struct{ *backend.Services }

// GetNotificationAvailability reports whether a relay is configured.
func (h Handler) GetNotificationAvailability(context.Context, api.GetNotificationAvailabilityRequestObject) (api.GetNotificationAvailabilityResponseObject, error) {
	return api.GetNotificationAvailability200JSONResponse{IsAvailable: h.Push != nil}, nil
}

// RegisterDevice stores the device token and categories of the caller's session token.
func (h Handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	caller := access.GetCaller(ctx)
	categories := make([]string, len(request.Body.Categories))
	for index, category := range request.Body.Categories {
		categories[index] = string(category)
	}
	err := h.DB.UpsertDeviceToken(ctx, query.UpsertDeviceTokenParams{
		Token:            request.Body.Token,
		UserID:           caller.UserID,
		SessionTokenHash: caller.TokenHash,
		Platform:         string(request.Body.Platform),
		Categories:       categories,
	})
	if err != nil {
		return nil, fmt.Errorf("upsert device token: %w", err)
	}
	return api.RegisterDevice204Response{}, nil
}
