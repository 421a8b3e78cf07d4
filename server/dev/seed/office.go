package seed

import (
	"context"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
)

// seedOffice adds four pending enrolments. The second is from a learner whom the office has already entered.
func seedOffice(_ context.Context, demo *Demo) {
	for _, request := range []struct {
		displayName, guardianContact string
		classID                      uuid.UUID
		dayOffset                    int
	}{
		{"Søren Abdullah Holm", "Mette Holm, +45 00 00 00 41", demo.Qaidah.ID, -4},
		{factory.GetLearnerName(31), "+45 00 00 00 42", demo.Seerah.ID, -2},
		{"أحمد الخطيب", "+45 00 00 00 43", demo.Qaidah.ID, -1},
		{"Çağrı Demirtaş", "", demo.Seerah.ID, 0},
	} {
		requester := demo.CreateMember(api.RoleLearner, request.displayName)
		demo.Exec(`UPDATE memberships SET guardian_contact = $1 WHERE id = $2`, request.guardianContact, requester.ID)
		demo.CreatePendingEnrolment(request.classID, requester.ID, demo.Now.AddDate(0, 0, request.dayOffset))
	}
}
