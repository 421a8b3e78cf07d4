// Package seed inserts the demo data of the dev server, dated from today.
package seed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
)

// Account is an entry of dev/accounts.json.
type Account struct {
	api.Credentials
	Role        api.Role `json:"role"`
	Description string   `json:"description"`
}

// Logins are the demo's users, each acting as a membership of the main masjid.
type Logins struct {
	Admin   factory.Member `json:"admin"`
	Teacher factory.Member `json:"teacher"`
	Learner factory.Member `json:"learner"`
	// SecondTeacher also teaches in the second masjid.
	SecondTeacher factory.Member `json:"secondTeacher"`
	// Parent holds two learner memberships.
	Parent factory.Member `json:"parent"`
}

// Class is a seeded class.
type Class struct {
	ID         uuid.UUID
	TeacherID  uuid.UUID
	LearnerIDs []uuid.UUID
}

// Demo is the main demo masjid, to which each feature adds its records.
type Demo struct {
	*factory.Masjid
	Logins
	Services *backend.Services
	// Quran is Teacher's daily class of 12. Learner is enrolled in Quran and Seerah.
	Quran, Qaidah, Seerah Class
	Classes               []Class
}

// CreateDemo inserts two masjids. accounts must hold two entries for each role.
func CreateDemo(ctx context.Context, services *backend.Services, accounts []Account) *Demo {
	demo := createMainMasjid(services, accounts)
	for _, seedFeature := range []func(context.Context, *Demo){
		seedRegisters, seedInvites, seedOffice, seedAbsences, seedCalendar,
		seedHomework, seedResources, seedQuizzes, seedNotices, seedVerses,
	} {
		seedFeature(ctx, demo)
	}
	createSecondMasjid(ctx, demo, accounts)
	return demo
}

// findCredentials returns the entry at index among the accounts with role.
func findCredentials(accounts []Account, role api.Role, index int) api.Credentials {
	withRole := slices.DeleteFunc(slices.Clone(accounts), func(account Account) bool { return account.Role != role })
	return withRole[index].Credentials
}

// GenerateAccounts returns random accounts for CreateDemo, so that one database can hold many demos.
func GenerateAccounts() []Account {
	var accounts []Account
	for _, role := range slices.Repeat([]api.Role{api.RoleAdmin, api.RoleTeacher, api.RoleLearner}, 2) {
		accounts = append(accounts, Account{Credentials: factory.GenerateCredentials(), Role: role})
	}
	return accounts
}
