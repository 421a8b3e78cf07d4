package register_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
)

func TestDeleteRegister_RemovesTheMarksAndHistoryOfThatDateOnly(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.createPastMarks(map[int]api.MarkStatus{0: absent, -1: absent})

	fixture.server.Send(fixture.school.Admin, http.MethodDelete, fixture.getPath(), nil).RequireStatus(http.StatusNoContent)

	require.Nil(t, fixture.getRegister().RegisterTakenAt)
	require.Empty(t, fixture.listHistory())
	require.Equal(t, 1, fixture.school.CountRows("marks"))
}

func TestDeleteRegister_RefusesTheClassTeacher(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 2)
	fixture.saveMarks("phone", fixture.newDefaultMark(present))

	fixture.server.Send(fixture.school.Teacher, http.MethodDelete, fixture.getPath(), nil).RequireStatus(http.StatusForbidden)

	require.NotNil(t, fixture.getRegister().RegisterTakenAt)
}
