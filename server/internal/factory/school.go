package factory

import (
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
)

// School is a masjid in Europe/Copenhagen with one daily class and a login for each role.
type School struct {
	*Masjid `json:"-"`
	ClassID uuid.UUID `json:"classId"`
	Admin   Member    `json:"admin"`
	Teacher Member    `json:"teacher"`
	// Learner and Classmate are the first two of LearnerIDs. The others have no login.
	Learner    Member      `json:"learner"`
	Classmate  Member      `json:"classmate"`
	LearnerIDs []uuid.UUID `json:"learnerIds"`
}

// CreateSchool inserts a School whose class has learnerCount learners, which must be at least 2.
// The first twelve of LearnerIDs are in register order.
func CreateSchool(db *database.DB, now time.Time, learnerCount int) *School {
	school := &School{Masjid: CreateMasjid(db, "Masjid An-Nur", "Europe/Copenhagen", now)}
	school.Admin = school.CreateMember(api.RoleAdmin, "Harun Demir")
	school.Teacher = school.CreateMember(api.RoleTeacher, "Amina Said")
	school.ClassID = school.CreateClass("Qur’an 2", DailySchedule, school.Teacher.ID)
	for index := range learnerCount {
		school.LearnerIDs = append(school.LearnerIDs, school.CreateLearner(school.ClassID, GetLearnerName(index)))
	}
	school.Learner = school.CreateLogin(school.LearnerIDs[0], GetLearnerName(0), GenerateCredentials())
	school.Classmate = school.CreateLogin(school.LearnerIDs[1], GetLearnerName(1), GenerateCredentials())
	return school
}
