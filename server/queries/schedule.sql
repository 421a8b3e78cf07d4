-- name: ListSchedules :many
SELECT
    c.id AS class_id, c.name AS class_name, c.room, c.archived_on, s.valid_from, s.weekdays, s.duration_min,
    (extract(epoch FROM s.start_time) / 60)::int AS start_minute
FROM classes c
JOIN class_schedules s ON s.class_id = c.id
WHERE c.id = ANY(sqlc.arg(class_ids)::uuid[])
ORDER BY c.name, c.id, s.valid_from;

-- name: ListClassCancellations :many
SELECT c.id AS class_id, x.from_date, x.to_date, x.reason
FROM classes c
JOIN cancellations x ON x.masjid_id = c.masjid_id AND (x.class_id IS NULL OR x.class_id = c.id)
WHERE c.id = ANY(sqlc.arg(class_ids)::uuid[]) AND x.to_date >= @from_date AND x.from_date <= @to_date
ORDER BY x.class_id NULLS LAST, x.from_date, x.id;

-- name: ListLearnerRosterPeriods :many
-- least() replaces an open enrolment's 'infinity', which time.Time cannot hold.
SELECT p.class_id, p.starts_on, least(p.ends_on, sqlc.arg(to_date)::date)::date AS ends_on
FROM roster_periods p
WHERE p.learner_id = @learner_id AND p.ends_on >= sqlc.arg(from_date)::date AND p.starts_on <= sqlc.arg(to_date)::date;

-- name: ListRegisterSummaries :many
-- OFFSET 0 computes each status once, and not once for each FILTER.
SELECT
    s.class_id, s.date, s.register_taken_at, teacher.display_name AS taken_by,
    counts.present_count, counts.absent_count, counts.late_count, counts.excused_count
FROM class_sessions s
JOIN memberships teacher ON teacher.id = s.taken_by
CROSS JOIN LATERAL (
    SELECT
        count(*) FILTER (WHERE m.status = 'present')::int AS present_count,
        count(*) FILTER (WHERE m.status = 'absent')::int AS absent_count,
        count(*) FILTER (WHERE m.status = 'late')::int AS late_count,
        count(*) FILTER (WHERE m.status = 'excused')::int AS excused_count
    FROM (
        SELECT e.status FROM effective_marks e
        WHERE e.class_id = s.class_id AND e.date = s.date AND sqlc.arg(includes_counts)::boolean
        OFFSET 0
    ) m
) counts
WHERE s.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND s.date >= @from_date AND s.date <= @to_date;

-- name: HasTimezone :one
SELECT EXISTS (SELECT FROM pg_catalog.pg_timezone_names z WHERE z.name = @name::text);
