package export

import (
	"github.com/jackc/pgx/v5/pgtype"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
)

// These queries bypass sqlc, whose functions hold every row in memory. Their column names are the
// CSV header. $1 is the masjid and $2 the name of an erased learner.
const (
	attendanceSQL = `
		SELECT to_char(k.date, 'YYYY-MM-DD') AS date, c.name AS class,
			coalesce(nullif(m.display_name, ''), $2) AS learner, k.status
		FROM classes c
		JOIN effective_marks k ON k.class_id = c.id
		JOIN memberships m ON m.id = k.learner_id AND m.masjid_id = $1
		WHERE c.masjid_id = $1 AND k.date BETWEEN $3 AND $4
		ORDER BY k.date, c.name, c.id, m.display_name, m.id`

	// learnersSQL omits those whom a request created and who have no approved enrolment. With a join on
	// users, the prepared plan scans every login.
	learnersSQL = `
		SELECT coalesce(nullif(m.display_name, ''), $2) AS name,
			array_to_string(ARRAY(
				SELECT DISTINCT c.name FROM enrolments e
				JOIN classes c ON c.id = e.class_id AND c.archived_on IS NULL
				WHERE e.learner_id = m.id AND e.status = 'approved'
					AND $3 BETWEEN e.starts_on AND coalesce(e.ends_on, 'infinity')
				ORDER BY c.name
			), '; ') AS class,
			m.guardian_contact AS "guardian contact",
			coalesce((SELECT u.email FROM users u WHERE u.id = m.user_id), '') AS login
		FROM memberships m
		WHERE m.masjid_id = $1 AND m.role = 'learner' AND m.status <> 'removed'
			AND (
				SELECT bool_and(e.status <> 'approved') AND min(e.requested_at) <= m.created_at
				FROM enrolments e WHERE e.learner_id = m.id
			) IS NOT true
		ORDER BY m.display_name, m.id`

	enrolmentsSQL = `
		SELECT coalesce(nullif(m.display_name, ''), $2) AS learner, c.name AS class,
			CASE WHEN e.status = 'approved' AND e.ends_on < $3 THEN 'left' ELSE e.status END AS status,
			to_char(e.starts_on, 'YYYY-MM-DD') AS "start date",
			coalesce(to_char(e.ends_on, 'YYYY-MM-DD'), '') AS "end date"
		FROM classes c
		JOIN enrolments e ON e.class_id = c.id
		JOIN memberships m ON m.id = e.learner_id
		WHERE c.masjid_id = $1
		ORDER BY c.name, c.id, m.display_name, m.id, e.starts_on`
)

func buildQuery(caller *access.Caller, request api.ExportRecordsRequestObject, erasedName string) (sql string, arguments []any) {
	arguments = []any{caller.MasjidID, erasedName}
	switch request.Kind {
	case api.ExportKindLearners:
		return learnersSQL, append(arguments, caller.Today)
	case api.ExportKindEnrolments:
		return enrolmentsSQL, append(arguments, caller.Today)
	default:
		from, to := getDateBound(request.Params.From, pgtype.NegativeInfinity), getDateBound(request.Params.To, pgtype.Infinity)
		return attendanceSQL, append(arguments, from, to)
	}
}

func getDateBound(date *api.Date, defaultBound pgtype.InfinityModifier) pgtype.Date {
	if date == nil {
		return pgtype.Date{InfinityModifier: defaultBound, Valid: true}
	}
	return pgtype.Date{Time: date.Time, Valid: true}
}
