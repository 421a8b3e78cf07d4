package seed

import (
	"context"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
)

func seedInvites(_ context.Context, demo *Demo) {
	for _, plan := range []struct {
		role        api.Role
		name, email string
		ageDays     int
	}{
		{api.RoleTeacher, "Fatima Noor", "fatima.noor@example.org", 1},
		{api.RoleLearner, "Zayd Haddad", "haddad.family@example.org", 4},
		{api.RoleAdmin, "Abdullah Jensen", "a.jensen@example.org", 17},
	} {
		invite, createdAt := demo.CreateInvite(plan.role, plan.name), demo.Now.AddDate(0, 0, -plan.ageDays)
		demo.Exec(`UPDATE invites SET email = $1, created_at = $2, expires_at = $3 WHERE id = $4`,
			plan.email, createdAt, createdAt.Add(applink.InviteLifetime), invite.ID)
	}
	demo.CreateJoinLink()
	demo.Exec(`UPDATE join_links SET class_id = $1, created_at = $2 WHERE id = $3`,
		demo.Qaidah.ID, demo.Now.AddDate(0, 0, -12), demo.CreateJoinLink().ID)
}
