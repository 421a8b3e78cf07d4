package router_test

import (
	"net/http"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
)

var memberAccessCases = map[string]accessCase{
	"listMembers": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/members?group=learners", secrets: []string{f.Learner.ID.String()}}
	}},
	"listStaff": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/staff", secrets: []string{f.Teacher.ID.String()}}
	}},
	"listClassMembers": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Teacher, path: f.getClassPath("/members")}
	}},
	"createLearner": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/members", body: api.LearnerCreation{ID: uuid.New(), DisplayName: "Nuh"}}
	}},
	"getMember":         newMemberRecordCase("", nil),
	"updateMember":      newMemberRecordCase("", api.MemberInput{DisplayName: "Nuh"}),
	"eraseMember":       newMemberRecordCase("", nil),
	"removeMember":      newMemberRecordCase("/removal", nil),
	"restoreMember":     newMemberRecordCase("/removal", nil),
	"detachMemberLogin": newMemberRecordCase("/login", nil),
	"changeMemberRole": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		body := api.MemberRoleChange{Role: api.MemberRoleChangeRoleAdmin}
		return accessRequest{owner: f.Admin, path: "/members/" + f.Teacher.ID.String() + "/role", body: body}
	}},
	"changeEnrolments": {newMemberPolicy(http.StatusNotFound, http.StatusForbidden, http.StatusForbidden), func(f accessFixture) accessRequest {
		body := api.EnrolmentChange{LearnerIds: f.LearnerIDs, FromClassID: &f.ClassID, EffectiveOn: api.NewDate(f.Today)}
		return accessRequest{owner: f.Admin, path: "/enrolments/changes", body: body}
	}},
	"listPendingEnrolments": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/enrolments/pending", secrets: []string{createMemberRequest(f)}}
	}},
	"approveEnrolment": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/enrolments/" + createMemberRequest(f) + "/approval", body: api.EnrolmentApproval{}}
	}},
	"declineEnrolment": {hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/enrolments/" + createMemberRequest(f) + "/refusal"}
	}},
}

func newMemberRecordCase(pathSuffix string, body any) accessCase {
	return accessCase{hiddenRecordPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/members/" + f.Learner.ID.String() + pathSuffix, body: body}
	}}
}

// createMemberRequest returns the id of a new learner's pending enrolment.
func createMemberRequest(f accessFixture) string {
	return f.CreatePendingEnrolment(f.ClassID, f.CreateMembership(api.RoleLearner, "Nuh"), f.Now).String()
}
