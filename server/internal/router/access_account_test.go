package router_test

import (
	"net/http"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

// accountDeletionPolicy differs from loginPolicy because the foreign admin is their masjid's last.
var accountDeletionPolicy = accessPolicy{http.StatusUnauthorized, http.StatusUnprocessableEntity, statusSuccess, statusSuccess, statusSuccess}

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
	"updateAccount": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/me", body: api.AccountChange{DisplayName: new("Adam")}, secrets: []string{f.Learner.Email}}
	}},
	"changePassword": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/me/password", body: api.PasswordChange{Password: f.caller.Password, NewPassword: "a new password"}}
	}},
	"verifyPassword": {loginPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/me/password-check", body: api.PasswordConfirmation{Password: f.caller.Password}}
	}},
	"deleteAccount": {accountDeletionPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/me/deletion", body: api.PasswordConfirmation{Password: f.caller.Password}}
	}},
	"requestPasswordReset": {publicPolicy, func(f accessFixture) accessRequest {
		return accessRequest{path: "/auth/password-reset", body: api.PasswordResetRequest{Email: f.Learner.Email}}
	}},
	"resetPassword": {publicPolicy, func(f accessFixture) accessRequest {
		reset := api.PasswordReset{Code: f.CreatePasswordReset(f.Learner.UserID), NewPassword: "a new password"}
		return accessRequest{path: "/auth/password-reset", body: reset}
	}},
	"getAppLink": {publicPolicy, func(f accessFixture) accessRequest {
		return accessRequest{path: "/auth/links/" + f.CreateJoinLink().Code}
	}},
	"joinWithCredentials": {publicPolicy, func(f accessFixture) accessRequest {
		return accessRequest{path: "/auth/join", body: factory.NewJoinCredentials(f.CreateInvite(api.RoleLearner, "Idris").Code, nil)}
	}},
	"joinWithSession": {loginPolicy, func(f accessFixture) accessRequest {
		request := api.JoinRequest{Code: f.CreateJoinLink().Code, Enrolment: factory.NewJoinEnrolment(f.ClassID, "Idris")}
		return accessRequest{owner: f.Learner, path: "/me/join", body: request, secrets: []string{f.Learner.Email}}
	}},
	"listJoinEnrolments": {ownScopePolicy, func(f accessFixture) accessRequest {
		enrolmentID := f.CreateEnrolment(f.ClassID, f.Learner.ID, f.Today)
		f.Exec(`INSERT INTO join_enrolments (enrolment_id) VALUES ($1)`, enrolmentID)
		return accessRequest{owner: f.Learner, path: "/join-enrolments", secrets: []string{enrolmentID.String()}}
	}},
	"dismissJoinEnrolment": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Learner, path: "/join-enrolments/" + f.CreateEnrolment(f.ClassID, f.Learner.ID, f.Today).String()}
	}},
}
