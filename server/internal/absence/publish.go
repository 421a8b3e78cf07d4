package absence

import (
	"context"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
)

// publishReportChange notifies the admins, the report's learner, and the teachers of the classes that
// it covers. As in PublishChange, a failure is only logged.
func (h Handler) publishReportChange(ctx context.Context, caller *access.Caller, report api.AbsenceReport) {
	classes, err := h.DB.ListAttendanceClasses(ctx, query.ListAttendanceClassesParams{LearnerID: report.LearnerID, Today: caller.Today})
	if err != nil {
		h.Logger.WarnContext(ctx, "list classes of a changed report failed", "error", err)
	}
	for _, tag := range []string{"absence", "register", "class"} {
		h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: tag, Audience: live.AudienceAdmins, MembershipID: report.LearnerID})
		for _, class := range classes {
			if report.ClassID == nil || *report.ClassID == class.ID {
				h.PublishChange(ctx, live.Change{MasjidID: caller.MasjidID, Tag: tag, Audience: live.AudienceStaff, ClassID: class.ID})
			}
		}
	}
}
