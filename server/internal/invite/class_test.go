package invite_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

// listTeacherNames returns the teachers of each class, in the order of the classes' names.
func (c adminClient) listTeacherNames() (names [][]string) {
	for _, class := range testserver.Decode[api.ClassList](c.Get(c.school.Admin, "/classes")).Items {
		names = append(names, class.TeacherNames)
	}
	return names
}

func TestCreateInvite_AssignsATeacherToTheClassAtOnce(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)
	draft.ClassID = &client.school.ClassID

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, [][]string{{"Amina Said", "Fatima Noor"}}, client.listTeacherNames())
}

func TestCreateInvite_RetryWithAnotherClassMovesTheTeacher(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	draft := newDraft(api.RoleTeacher)
	draft.ClassID = &client.school.ClassID
	client.sendPost("/invites", draft)
	draft.ClassID = new(client.school.CreateClass("Seerah", factory.DailySchedule))

	client.sendPost("/invites", draft).RequireStatus(http.StatusNoContent)

	require.Equal(t, [][]string{{"Amina Said"}, {"Fatima Noor"}}, client.listTeacherNames())
}

func TestRevokeInvite_DoesNotDeadlockWithAnEditOfTheTeachersClass(t *testing.T) {
	client := newAdminClient(t, testserver.New)
	classSchedule := api.ClassSchedule{ValidFrom: api.NewDate(client.school.Today), Weekdays: []int{1}, StartTime: "10:00", DurationMin: 60}
	for range 20 {
		invite := client.school.CreateInvite(api.RoleTeacher, "Fatima Noor")
		input := api.ClassInput{Name: "Hifz", TeacherIds: []uuid.UUID{invite.MembershipID}, Schedule: classSchedule}
		var edit, revocation testserver.Response

		var requests sync.WaitGroup
		requests.Go(func() {
			edit = client.Send(client.school.Admin, http.MethodPut, "/classes/"+client.school.ClassID.String(), input)
		})
		requests.Go(func() {
			revocation = client.Send(client.school.Admin, http.MethodDelete, "/invites/"+invite.ID.String(), nil)
		})
		requests.Wait()

		require.NotContains(t, []int{edit.Status, revocation.Status}, http.StatusInternalServerError)
	}
}
