package router_test

import (
	"net/http"

	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

var fileAccessCases = map[string]accessCase{
	"uploadPhoto": {ownScopePolicy, func(f accessFixture) accessRequest {
		photo := factory.EncodeJPEG(factory.GenerateNoiseImage(8, 8), 75)
		return accessRequest{owner: f.Learner, path: "/photos", body: testserver.NewUploadBody("page.jpg", photo)}
	}},
	"uploadFile": {newMemberPolicy(statusSuccess, statusSuccess, http.StatusForbidden), func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: "/files", body: testserver.NewUploadBody("notes.txt", []byte("notes"))}
	}},
	"getFileUrl": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/files/" + f.createSubmittedHomework().photoKey.String()}
	}},
}
