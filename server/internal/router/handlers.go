package router

import (
	"hudur.app/server/internal/absence"
	"hudur.app/server/internal/account"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/calendar"
	"hudur.app/server/internal/class"
	"hudur.app/server/internal/export"
	"hudur.app/server/internal/file"
	"hudur.app/server/internal/homework"
	"hudur.app/server/internal/importer"
	"hudur.app/server/internal/invite"
	"hudur.app/server/internal/member"
	"hudur.app/server/internal/notice"
	"hudur.app/server/internal/notification"
	"hudur.app/server/internal/office"
	"hudur.app/server/internal/quiz"
	"hudur.app/server/internal/register"
	"hudur.app/server/internal/resource"
	"hudur.app/server/internal/verse"
)

// The aliases give each embedded Handler a distinct field name.
type (
	absenceHandler      = absence.Handler
	accountHandler      = account.Handler
	calendarHandler     = calendar.Handler
	classHandler        = class.Handler
	exportHandler       = export.Handler
	fileHandler         = file.Handler
	homeworkHandler     = homework.Handler
	importerHandler     = importer.Handler
	inviteHandler       = invite.Handler
	memberHandler       = member.Handler
	noticeHandler       = notice.Handler
	notificationHandler = notification.Handler
	officeHandler       = office.Handler
	quizHandler         = quiz.Handler
	registerHandler     = register.Handler
	resourceHandler     = resource.Handler
	verseHandler        = verse.Handler
)

type handlers struct {
	absenceHandler
	accountHandler
	calendarHandler
	classHandler
	exportHandler
	fileHandler
	homeworkHandler
	importerHandler
	inviteHandler
	memberHandler
	noticeHandler
	notificationHandler
	officeHandler
	quizHandler
	registerHandler
	resourceHandler
	verseHandler
}

func newHandlers(services *backend.Services) api.StrictServerInterface {
	return handlers{
		absenceHandler{Services: services},
		accountHandler{Services: services},
		calendarHandler{Services: services},
		classHandler{Services: services},
		exportHandler{Services: services},
		fileHandler{Services: services},
		homeworkHandler{Services: services},
		importerHandler{Services: services},
		inviteHandler{Services: services},
		memberHandler{Services: services},
		noticeHandler{Services: services},
		notificationHandler{Services: services},
		officeHandler{Services: services},
		quizHandler{Services: services},
		registerHandler{Services: services},
		resourceHandler{Services: services},
		verseHandler{Services: services},
	}
}
