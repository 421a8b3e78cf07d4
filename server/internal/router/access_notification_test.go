package router_test

import (
	"crypto/rand"

	"hudur.app/server/internal/api"
)

var notificationAccessCases = map[string]accessCase{
	"getNotificationAvailability": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/notifications/availability"}
	}},
	"registerDevice": {loginPolicy, func(f accessFixture) accessRequest {
		device := api.DeviceRegistration{Token: rand.Text(), Platform: api.DevicePlatformAndroid, Categories: []api.NotificationCategory{}}
		return accessRequest{owner: f.Learner, path: "/notifications/device", body: device}
	}},
}
