-- name: ListUnarchivedClassIDs :many
SELECT id FROM classes WHERE id = ANY(sqlc.arg(class_ids)::uuid[]) AND archived_on IS NULL;

-- name: ListAbsenceOverviewEntries :many
-- recent_statuses is newest first. IS TRUE keeps a condition out of the index scan: with no statistics,
-- the plan would read every class's marks once for each learner.
SELECT
    learner.id, learner.display_name, learner.guardian_contact, enrolled.class_names,
    counts.present_count, counts.absent_count, counts.late_count, counts.excused_count,
    ARRAY(
        SELECT m.status FROM effective_marks m
        WHERE m.learner_id = learner.id AND (m.class_id = ANY(sqlc.arg(class_ids)::uuid[])) IS TRUE
        ORDER BY m.date DESC, m.class_id
        LIMIT 8
    )::text[] AS recent_statuses,
    (
        SELECT count(*) FROM marks m
        WHERE m.learner_id = learner.id AND (m.class_id = ANY(sqlc.arg(class_ids)::uuid[])) IS TRUE AND m.date > (
            SELECT coalesce(max(other.date), '-infinity') FROM effective_marks other
            WHERE other.learner_id = learner.id AND (other.class_id = ANY(sqlc.arg(class_ids)::uuid[])) IS TRUE
                AND other.status <> 'absent'
        )
    )::int AS consecutive_absence_count
FROM (
    SELECT e.learner_id, array_agg(DISTINCT c.name ORDER BY c.name)::text[] AS class_names
    FROM classes c
    JOIN enrolments e ON e.class_id = c.id AND e.status = 'approved'
    WHERE c.id = ANY(sqlc.arg(class_ids)::uuid[]) AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
    GROUP BY e.learner_id
) enrolled
JOIN memberships learner ON learner.id = enrolled.learner_id
CROSS JOIN LATERAL (
    SELECT
        count(*) FILTER (WHERE m.status = 'present')::int AS present_count,
        count(*) FILTER (WHERE m.status = 'absent')::int AS absent_count,
        count(*) FILTER (WHERE m.status = 'late')::int AS late_count,
        count(*) FILTER (WHERE m.status = 'excused')::int AS excused_count
    FROM effective_marks m
    WHERE m.learner_id = learner.id AND (m.class_id = ANY(sqlc.arg(class_ids)::uuid[])) IS TRUE AND m.date >= sqlc.arg(from_date)::date
) counts
ORDER BY counts.absent_count DESC, learner.display_name, learner.id;

-- name: ListAttendanceDays :many
-- OFFSET 0 computes each status once, and not once for each FILTER.
SELECT
    m.date,
    count(*) FILTER (WHERE m.status = 'present')::int AS present_count,
    count(*) FILTER (WHERE m.status = 'absent')::int AS absent_count,
    count(*) FILTER (WHERE m.status = 'late')::int AS late_count,
    count(*) FILTER (WHERE m.status = 'excused')::int AS excused_count
FROM (
    SELECT e.date, e.status FROM effective_marks e
    WHERE e.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND e.date >= sqlc.arg(from_date)::date
    OFFSET 0
) m
GROUP BY m.date
ORDER BY m.date;

-- name: ListAbsenceFollowUps :many
-- The stored_status condition selects the marks_absences index.
SELECT learner.id, learner.display_name, learner.guardian_contact, flagged.absence_count, (count(*) OVER ())::int AS flagged_count
FROM (
    SELECT m.learner_id, count(*)::int AS absence_count
    FROM effective_marks m
    WHERE m.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND m.date >= sqlc.arg(from_date)::date
        AND m.stored_status = 'absent' AND m.status = 'absent'
    GROUP BY m.learner_id
    HAVING count(*) >= sqlc.arg(flag_threshold)::int
) flagged
JOIN memberships learner ON learner.id = flagged.learner_id
WHERE (
    SELECT bool_or(mc.class_id = ANY(sqlc.arg(class_ids)::uuid[])) FROM membership_classes mc
    WHERE mc.membership_id = flagged.learner_id AND mc.ends_on >= sqlc.arg(today)::date
)
ORDER BY flagged.absence_count DESC, learner.display_name, learner.id
LIMIT 3;

-- name: ListUnexplainedAbsences :many
SELECT learner.id, learner.display_name, learner.guardian_contact, array_agg(c.name ORDER BY c.name)::text[] AS class_names
FROM effective_marks m
JOIN memberships learner ON learner.id = m.learner_id
JOIN classes c ON c.id = m.class_id
WHERE m.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND m.date = @date AND m.status = 'absent' AND NOT EXISTS (
    SELECT FROM report_coverage r
    WHERE r.learner_id = m.learner_id AND r.class_id = m.class_id AND m.date BETWEEN r.from_date AND r.to_date
)
GROUP BY learner.id
ORDER BY learner.display_name = '', learner.display_name, learner.id;

-- name: GetAttendanceLearner :one
SELECT display_name, guardian_contact, id FROM memberships WHERE id = @id AND masjid_id = @masjid_id AND role = 'learner';

-- name: ListAttendanceClasses :many
SELECT c.id, c.name FROM classes c
WHERE c.id IN (
    SELECT mc.class_id FROM membership_classes mc WHERE mc.membership_id = @learner_id AND mc.ends_on >= sqlc.arg(today)::date
)
ORDER BY c.name, c.id;

-- name: HasRosterPeriod :one
SELECT EXISTS (SELECT FROM roster_periods WHERE learner_id = @learner_id AND class_id = @class_id);

-- name: CountAttendanceMarks :one
-- A learner's own marks include those of classes that they have left.
SELECT
    count(*) FILTER (WHERE m.status = 'present')::int AS present_count,
    count(*) FILTER (WHERE m.status = 'absent')::int AS absent_count,
    count(*) FILTER (WHERE m.status = 'late')::int AS late_count,
    count(*) FILTER (WHERE m.status = 'excused')::int AS excused_count,
    count(*) FILTER (WHERE m.status = 'absent' AND m.date >= @recent_from_date)::int AS recent_absence_count
FROM effective_marks m
WHERE m.learner_id = @learner_id AND (m.learner_id = @caller_id OR m.class_id = ANY(sqlc.arg(class_ids)::uuid[]));

-- name: ListAttendanceMarks :many
-- Of several covering reports, the order prefers approved, then pending, then rejected.
SELECT DISTINCT ON (m.date, c.name, m.class_id)
    m.class_id, c.name AS class_name, m.date, m.status, r.report_id, r.status AS report_status
FROM effective_marks m
JOIN classes c ON c.id = m.class_id
LEFT JOIN report_coverage r ON r.learner_id = m.learner_id AND r.class_id = m.class_id AND m.date BETWEEN r.from_date AND r.to_date
WHERE m.learner_id = @learner_id AND (m.learner_id = @caller_id OR m.class_id = ANY(sqlc.arg(class_ids)::uuid[]))
    AND m.date >= @from_date AND m.date <= @to_date
ORDER BY m.date DESC, c.name, m.class_id, r.status;

-- name: ListAbsenceReports :many
-- The one definition of who may see a report. Each NULL filter matches every report. With joins or
-- EXISTS in place of the scalar subqueries, the prepared plan scans every masjid's rows.
SELECT
    r.id, r.learner_id, r.class_id, r.kind, r.from_date, r.to_date, r.status, r.reason, r.reviewer_note, r.created_at,
    (SELECT m.display_name FROM memberships m WHERE m.id = r.learner_id) AS learner_name,
    coalesce((SELECT c.name FROM classes c WHERE c.id = r.class_id), '')::text AS class_name
FROM absence_reports r
WHERE r.masjid_id = @masjid_id
    AND (sqlc.arg(caller_role)::text = 'admin' OR r.learner_id = @caller_id OR sqlc.arg(caller_role)::text = 'teacher' AND (
        SELECT bool_or(mc.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND mc.class_id = coalesce(r.class_id, mc.class_id))
        FROM membership_classes mc
        WHERE mc.membership_id = r.learner_id AND mc.ends_on >= sqlc.arg(today)::date
    ))
    AND r.id = coalesce(sqlc.narg(report_id)::uuid, r.id)
    AND r.learner_id = coalesce(sqlc.narg(learner_id)::uuid, r.learner_id)
    AND coalesce((r.status = 'pending') = sqlc.narg(is_pending)::boolean, true)
    AND (r.created_at, r.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY r.created_at DESC, r.id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: ListReportRosterPeriods :many
-- least() replaces an open enrolment's 'infinity', which time.Time cannot hold.
SELECT p.class_id, p.starts_on, least(p.ends_on, r.to_date)::date AS ends_on
FROM report_coverage r
JOIN roster_periods p ON p.class_id = r.class_id AND p.starts_on <= r.to_date AND p.ends_on >= r.from_date
WHERE r.report_id = @report_id AND p.learner_id = @learner_id
    AND (p.learner_id = @caller_id OR p.class_id = ANY(sqlc.arg(class_ids)::uuid[]));

-- name: UpsertAbsenceReport :execrows
-- Affects no row if a retry would change a report that has been reviewed since.
INSERT INTO absence_reports AS stored (id, masjid_id, learner_id, class_id, from_date, to_date, kind, reason, status, created_at)
VALUES (@id, @masjid_id, @learner_id, @class_id, @from_date, @to_date, @kind, @reason, @status, @now)
ON CONFLICT (id) DO UPDATE
SET class_id = excluded.class_id, from_date = excluded.from_date, to_date = excluded.to_date, kind = excluded.kind, reason = excluded.reason
WHERE stored.learner_id = excluded.learner_id AND (
    stored.status = excluded.status
    OR (stored.class_id, stored.from_date, stored.to_date, stored.kind, stored.reason)
        IS NOT DISTINCT FROM (excluded.class_id, excluded.from_date, excluded.to_date, excluded.kind, excluded.reason)
);

-- name: UpdateAbsenceDecision :exec
UPDATE absence_reports SET status = @status, reviewer_note = @reviewer_note WHERE id = @id;

-- name: DeletePendingAbsenceReport :execrows
DELETE FROM absence_reports WHERE id = @id AND status = 'pending';
