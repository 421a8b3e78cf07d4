-- name: ListClasses :many
-- The schedule is the one in force on @today, or the first one of a class that has not started.
SELECT DISTINCT ON (c.name, c.id)
    c.id, c.name, c.room, c.archived_on, s.weekdays, s.duration_min,
    to_char(s.start_time, 'HH24:MI') AS start_time,
    (
        SELECT count(DISTINCT e.learner_id) FROM enrolments e
        WHERE e.class_id = c.id AND e.status = 'approved'
            AND sqlc.arg(today)::date BETWEEN e.starts_on AND coalesce(e.ends_on, 'infinity')
    )::int AS learner_count,
    ARRAY(
        SELECT m.display_name FROM class_teachers t
        JOIN memberships m ON m.id = t.teacher_id
        WHERE t.class_id = c.id AND m.status <> 'removed'
        ORDER BY m.display_name
    )::text[] AS teacher_names
FROM classes c
JOIN class_schedules s ON s.class_id = c.id
WHERE c.id = ANY(sqlc.arg(class_ids)::uuid[])
ORDER BY c.name, c.id, s.valid_from > sqlc.arg(today)::date, abs(s.valid_from - sqlc.arg(today)::date);
