package socket_test

import (
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/testserver"
)

func TestLive_RegisterSavedOnOneReplicaReachesAdminOnAnother(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Admin)
	upload := api.MarkUpload{DeviceID: "phone", Marks: []api.Mark{{LearnerID: f.Learner.ID, Status: api.MarkStatusAbsent}}}

	replica := testserver.NewOnDatabase(t, f.DB)
	replica.Send(f.Teacher, http.MethodPut, "/classes/"+f.ClassID.String()+"/sessions/2027-01-09/marks", upload).RequireStatus(http.StatusOK)

	require.Equal(t, []api.LiveChange{{Tag: "register", ClassID: f.ClassID}}, f.readChanges(conn))
}

func TestLive_ChangeReachesOnlyItsAudience(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	expectedTags := map[factory.Member][]string{
		f.Admin:     {"office", "account", "register", "class", "notice"},
		f.Teacher:   {"register", "class", "notice"},
		f.Learner:   {"account", "class", "notice"},
		f.Classmate: {"class", "notice"},

		f.CreateMember(api.RoleTeacher, "Other teacher"): {"notice"},
		f.CreateMember(api.RoleLearner, "Applicant"):     {},
	}
	conns := map[factory.Member]*websocket.Conn{}
	for member := range expectedTags {
		conns[member] = f.subscribeMember(member)
	}

	f.server.PublishChange(t.Context(), live.Change{MasjidID: f.server.CreateSchool(2).ID, Tag: "foreign", Audience: live.AudienceMembers})
	f.publishChange(live.Change{Tag: "office", Audience: live.AudienceAdmins})
	f.publishChange(live.Change{Tag: "account", MembershipID: f.Learner.ID})
	f.publishChange(live.Change{Tag: "register", Audience: live.AudienceStaff, ClassID: f.ClassID})
	f.publishChange(live.Change{Tag: "class", Audience: live.AudienceMembers, ClassID: f.ClassID})
	f.publishChange(live.Change{Tag: "notice", Audience: live.AudienceMembers})
	for member := range conns {
		f.publishChange(live.Change{Tag: "last", MembershipID: member.ID})
	}

	for member, conn := range conns {
		require.ElementsMatch(t, expectedTags[member], f.readTagsUntil(conn, "last"), member.DisplayName)
	}
}

func TestLive_CoalescesABurst(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Teacher)

	for range 300 {
		f.publishChange(live.Change{Tag: "homework", Audience: live.AudienceStaff, ClassID: f.ClassID})
	}
	f.publishChange(live.Change{Tag: "last", Audience: live.AudienceStaff})

	// An idle machine sends one message. A busy one sends one for each second that the loop takes.
	require.Less(t, len(f.readTagsUntil(conn, "last")), 30)
}

func TestLive_FollowsATransferToAnotherClass(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Learner)
	newClassID := f.CreateClass("Seerah", factory.DailySchedule)

	f.Exec(`UPDATE enrolments SET class_id = $1 WHERE learner_id = $2`, newClassID, f.Learner.ID)
	f.publishChange(live.Change{Tag: "notice", Audience: live.AudienceMembers, ClassID: f.ClassID})
	f.publishChange(live.Change{Tag: "class", Audience: live.AudienceMembers, ClassID: newClassID})

	require.Equal(t, []api.LiveChange{{Tag: "class", ClassID: newClassID}}, f.readChanges(conn))
}

func TestLive_RefusesAnotherUsersMembership(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)

	f.requireRefusal(f.openSocket(factory.Member{ID: f.Admin.ID, Token: f.Learner.Token}), "not_found")
}

func TestLive_RefusesSuspendedMasjid(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	f.Exec(`UPDATE masjids SET status = 'suspended' WHERE id = $1`, f.ID)

	f.requireRefusal(f.openSocket(f.Admin), "masjid_suspended")
}

func TestLive_ClosesInsteadOfSendingAfterSignOut(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Teacher)

	f.server.Send(f.Teacher, http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)
	f.publishChange(live.Change{Tag: "notice", Audience: live.AudienceMembers})

	f.requireRefusal(conn, "unauthenticated")
}

func TestLive_ClosesOnRemoval(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Teacher)

	f.Exec(`UPDATE memberships SET status = 'removed' WHERE id = $1`, f.Teacher.ID)
	f.publishChange(live.Change{Tag: "account", MembershipID: f.Teacher.ID})

	f.requireRefusal(conn, "not_found")
}

func TestLive_AsksForFullRefetchAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	f := newLiveFixture(t)
	conn := f.subscribeMember(f.Learner)

	f.Exec("SELECT pg_terminate_backend(pid) " + listenerRows)

	require.Equal(t, []api.LiveChange{{Tag: "*"}}, f.readChanges(conn))
}
