package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

const resourceLinkURL = "https://example.org/tajwid"

func (f accessFixture) createResourcePath() string {
	return "/resources/" + f.CreateResource(factory.Resource{ClassID: f.ClassID, URL: resourceLinkURL}).String()
}

var resourceAccessCases = map[string]accessCase{
	"listResources": {classMaterialPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: f.getClassPath("/resources")}
	}},
	"createResource": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/resources"), body: api.NewResource{ID: uuid.New(), Title: "Title", URL: new(resourceLinkURL)}}
	}},
	"getResource": {classMaterialPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: f.createResourcePath(), classSecrets: []string{resourceLinkURL}}
	}},
	"updateResource": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.createResourcePath(), body: api.ResourceUpdate{Title: "Title"}}
	}},
	"deleteResource": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: f.createResourcePath()}
	}},
	"createResourceVersion": {teachingPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.createResourcePath() + "/versions", body: api.NewResourceVersion{ID: uuid.New(), URL: new(resourceLinkURL)}}
	}},
}
