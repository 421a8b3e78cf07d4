package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
)

var inviteAccessCases = map[string]accessCase{
	"listInvites": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/invites", secrets: []string{f.CreateInvite(api.RoleTeacher, "Fatima").Email}}
	}},
	"createInvite": {adminPolicy, func(f accessFixture) accessRequest {
		draft := api.InviteDraft{ID: uuid.New(), Role: api.RoleAdmin, DisplayName: "Fatima", Email: "fatima@example.org"}
		return accessRequest{owner: f.Admin, path: "/invites", body: draft}
	}},
	"createLoginInvite": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		draft := api.LoginInviteDraft{ID: uuid.New(), MembershipID: f.CreateLearner(f.ClassID, "Idris"), Email: "idris@example.org"}
		return accessRequest{owner: f.Admin, path: "/login-invites", body: draft}
	}},
	"resendInvite": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/invites/" + f.CreateInvite(api.RoleTeacher, "Fatima").ID.String() + "/resend"}
	}},
	"revokeInvite": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/invites/" + f.CreateInvite(api.RoleTeacher, "Fatima").ID.String()}
	}},
	"listJoinLinks": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/join-links", secrets: []string{f.CreateJoinLink().Code}}
	}},
	"createJoinLink": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/join-links", body: api.JoinLinkDraft{ID: uuid.New()}}
	}},
	"revokeJoinLink": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/join-links/" + f.CreateJoinLink().ID.String()}
	}},
}
