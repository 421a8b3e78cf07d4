package seed

import (
	"context"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/factory"
)

// Indexes into Demo.Quran.LearnerIDs.
const (
	aishaIndex   = 1
	bilalIndex   = 2
	ibrahimIndex = 6
	omarIndex    = 8
	yusufIndex   = 10
)

type classPlan struct {
	name, room   string
	weekdays     []int
	startTime    string
	durationMin  int
	learnerCount int
}

func createMainMasjid(services *backend.Services, accounts []Account) *Demo {
	masjid := factory.CreateMasjid(services.DB, "Masjid An-Nur", "Europe/Copenhagen", services.Now())
	demo := &Demo{Masjid: masjid, Services: services}
	demo.Admin = createStaff(masjid, api.RoleAdmin, "Harun Demir", findCredentials(accounts, api.RoleAdmin, 0))
	demo.Teacher = createStaff(masjid, api.RoleTeacher, "Amina Said", findCredentials(accounts, api.RoleTeacher, 0))
	demo.SecondTeacher = createStaff(masjid, api.RoleTeacher, "Mustafa Begić", findCredentials(accounts, api.RoleTeacher, 1))

	demo.Quran = createClass(masjid, demo.Teacher.ID, 0, classPlan{"Qur’an 2", "Room 3", factory.DailySchedule.Weekdays, "10:00", 60, 12})
	demo.Qaidah = createClass(masjid, demo.Teacher.ID, 12, classPlan{"Qa’idah 1", "Room 1", []int{6, 7}, "09:00", 50, 18})
	demo.Seerah = createClass(masjid, demo.Teacher.ID, 30, classPlan{"Seerah", "Main hall", []int{6}, "11:15", 45, 20})
	demo.Classes = []Class{
		demo.Quran, demo.Qaidah, demo.Seerah,
		createClass(masjid, demo.SecondTeacher.ID, 50, classPlan{"Hifz", "Library", []int{1, 3, 5}, "17:00", 90, 9}),
		createClass(masjid, demo.SecondTeacher.ID, 59, classPlan{"Arabic 1", "Room 2", []int{6, 7}, "09:00", 50, 16}),
		createClass(masjid, demo.SecondTeacher.ID, 75, classPlan{"Fiqh for teens", "Room 2", []int{7}, "12:30", 60, 14}),
	}

	yusufID, aishaID := demo.Quran.LearnerIDs[yusufIndex], demo.Quran.LearnerIDs[aishaIndex]
	demo.CreateEnrolment(demo.Seerah.ID, yusufID, demo.GetDate(-registerDaysBack))
	demo.Learner = demo.CreateLogin(yusufID, factory.GetLearnerName(yusufIndex), findCredentials(accounts, api.RoleLearner, 0))
	demo.Parent = demo.CreateLogin(aishaID, "Khadija Khan", findCredentials(accounts, api.RoleLearner, 1))
	demo.Exec(`UPDATE memberships SET display_name = 'Idris Khan' WHERE id = $1`, demo.Qaidah.LearnerIDs[0])
	demo.AttachLogin(demo.Qaidah.LearnerIDs[0], demo.Parent)
	// No Danish subscriber number starts with 0, so the demo's call buttons reach nobody.
	demo.Exec(`UPDATE memberships SET guardian_contact = '+45 00 00 00 ' || (10 + length(display_name))
		WHERE masjid_id = $1 AND role = 'learner'`, demo.ID)
	return demo
}

func createSecondMasjid(ctx context.Context, demo *Demo, accounts []Account) {
	masjid := factory.CreateMasjid(demo.DB, "Masjid Al-Falah", "Europe/London", demo.Now)
	createStaff(masjid, api.RoleAdmin, "Salma Qureshi", findCredentials(accounts, api.RoleAdmin, 1))
	teacher := masjid.AttachLogin(masjid.CreateMembership(api.RoleTeacher, demo.SecondTeacher.DisplayName), demo.SecondTeacher)
	createRegisters(ctx, masjid, createClass(masjid, teacher.ID, 100, classPlan{"Tajwid", "Upstairs", []int{2, 4}, "18:00", 60, 15}), nil)
	createRegisters(ctx, masjid, createClass(masjid, teacher.ID, 115, classPlan{"Akhlaq", "", []int{4}, "19:15", 45, 11}), nil)
}

func createStaff(masjid *factory.Masjid, role api.Role, displayName string, credentials api.Credentials) factory.Member {
	return masjid.CreateLogin(masjid.CreateMembership(role, displayName), displayName, credentials)
}

func createClass(masjid *factory.Masjid, teacherID uuid.UUID, firstNameIndex int, plan classPlan) Class {
	classSchedule := factory.Schedule{Weekdays: plan.weekdays, StartTime: plan.startTime, DurationMin: plan.durationMin}
	class := Class{ID: masjid.CreateClass(plan.name, classSchedule, teacherID), TeacherID: teacherID}
	masjid.Exec(`UPDATE classes SET room = $1 WHERE id = $2`, plan.room, class.ID)
	for index := range plan.learnerCount {
		class.LearnerIDs = append(class.LearnerIDs, masjid.CreateLearner(class.ID, factory.GetLearnerName(firstNameIndex+index)))
	}
	return class
}
