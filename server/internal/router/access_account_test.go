package router_test

import "hudur.app/server/internal/api"

var accountAccessCases = map[string]accessCase{
	"signIn": {publicPolicy, func(f accessFixture) accessRequest {
		return accessRequest{path: "/auth/login", body: api.Credentials{Email: f.Teacher.Email, Password: f.Teacher.Password}}
	}},
	"signOut": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/auth/logout"}
	}},
	"getAccount": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/me", secrets: []string{f.Learner.Email, f.Learner.ID.String()}}
	}},
}
