-- name: ListClasses :many
SELECT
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
JOIN schedule_periods s ON s.class_id = c.id AND s.dates @> sqlc.arg(today)::date
WHERE c.id = ANY(sqlc.arg(class_ids)::uuid[])
ORDER BY c.name, c.id;

-- name: GetClassSettings :one
SELECT c.name, c.room, ARRAY(SELECT t.teacher_id FROM class_teachers t WHERE t.class_id = c.id)::uuid[] AS teacher_ids
FROM classes c
WHERE c.id = @id;

-- name: ListCurrentAndFutureSchedules :many
SELECT s.valid_from, s.weekdays, to_char(s.start_time, 'HH24:MI') AS start_time, s.duration_min
FROM schedule_periods s
WHERE s.class_id = @class_id AND s.dates && daterange(sqlc.arg(today)::date, NULL)
ORDER BY s.valid_from;

-- name: InsertClassIfMissing :exec
INSERT INTO classes (id, masjid_id, name, created_at) VALUES (@id, @masjid_id, @name, @now)
ON CONFLICT (id) DO NOTHING;

-- name: LockMasjidClass :one
-- FOR UPDATE also blocks the insertion of rows that refer to the class.
SELECT archived_on FROM classes WHERE id = @id AND masjid_id = @masjid_id FOR UPDATE;

-- name: UpdateClass :exec
UPDATE classes SET name = @name, room = @room WHERE id = @id;

-- name: LockAssignableStaff :many
SELECT id FROM memberships
WHERE id = ANY(sqlc.arg(teacher_ids)::uuid[]) AND masjid_id = @masjid_id AND role <> 'learner' AND status <> 'removed'
ORDER BY id
FOR SHARE;

-- name: ReplaceClassTeachers :many
-- Returns the teachers who gained or lost the class.
WITH deleted AS (
    DELETE FROM class_teachers t
    WHERE t.class_id = sqlc.arg(class_id)::uuid AND t.teacher_id <> ALL(sqlc.arg(teacher_ids)::uuid[])
    RETURNING t.teacher_id
), inserted AS (
    INSERT INTO class_teachers (masjid_id, class_id, teacher_id)
    SELECT sqlc.arg(masjid_id)::uuid, sqlc.arg(class_id)::uuid, unnest(sqlc.arg(teacher_ids)::uuid[])
    ON CONFLICT DO NOTHING
    RETURNING teacher_id
)
SELECT deleted.teacher_id FROM deleted UNION ALL SELECT inserted.teacher_id FROM inserted;

-- name: SetClassSchedule :exec
-- A back-dated schedule replaces those that have started since. Schedules after @today stay, and so
-- do those with no weekdays, which are archived periods.
WITH replaced AS (
    UPDATE class_schedules s SET weekdays = @weekdays, start_time = sqlc.arg(start_time)::text::time, duration_min = @duration_min
    WHERE s.class_id = @class_id AND s.valid_from > sqlc.arg(valid_from)::date AND s.valid_from <= sqlc.arg(today)::date AND s.weekdays <> '{}'
)
INSERT INTO class_schedules (class_id, valid_from, weekdays, start_time, duration_min)
SELECT @class_id, sqlc.arg(valid_from)::date, @weekdays, sqlc.arg(start_time)::text::time, @duration_min
WHERE NOT EXISTS (
    SELECT FROM schedule_periods p
    WHERE p.class_id = @class_id AND p.dates @> sqlc.arg(valid_from)::date AND p.valid_from <= sqlc.arg(valid_from)::date AND p.weekdays = '{}'
)
ON CONFLICT (class_id, valid_from) DO UPDATE
SET weekdays = excluded.weekdays, start_time = excluded.start_time, duration_min = excluded.duration_min;

-- name: DeleteClassSchedules :exec
DELETE FROM class_schedules WHERE class_id = @class_id;

-- name: DeleteFutureSchedule :execrows
DELETE FROM class_schedules s
WHERE s.class_id = @class_id AND s.valid_from = @valid_from AND s.valid_from > sqlc.arg(today)::date
    AND EXISTS (SELECT FROM class_schedules other WHERE other.class_id = s.class_id AND other.valid_from <> s.valid_from);

-- name: ArchiveClass :exec
UPDATE classes SET archived_on = sqlc.arg(today)::date WHERE id = @id AND archived_on IS NULL;

-- name: SplitClassSchedule :exec
-- Copies the schedule in force on @date, so that a schedule starts on that date.
INSERT INTO class_schedules (class_id, valid_from, weekdays, start_time, duration_min)
SELECT s.class_id, sqlc.arg(date)::date, s.weekdays, s.start_time, s.duration_min
FROM schedule_periods s
WHERE s.class_id = @class_id AND s.dates @> sqlc.arg(date)::date AND s.valid_from <= sqlc.arg(date)::date
ON CONFLICT DO NOTHING;

-- name: RestoreClass :exec
-- The schedules of the archived period lose their weekdays, so that it has no missing registers.
WITH emptied AS (
    UPDATE class_schedules s SET weekdays = '{}'
    WHERE s.class_id = @id AND s.valid_from >= sqlc.arg(archived_on)::date AND s.valid_from < sqlc.arg(today)::date
)
UPDATE classes c SET archived_on = NULL WHERE c.id = @id;

-- name: DeleteEmptyClass :execrows
DELETE FROM classes c
WHERE c.id = @id
    AND NOT EXISTS (
        SELECT FROM enrolments e
        WHERE e.class_id = c.id AND e.status <> 'declined' AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
    )
    AND NOT EXISTS (SELECT FROM class_sessions s WHERE s.class_id = c.id)
    AND NOT EXISTS (SELECT FROM absence_reports a WHERE a.masjid_id = c.masjid_id AND a.class_id = c.id)
    AND NOT EXISTS (SELECT FROM homework h WHERE h.class_id = c.id)
    AND NOT EXISTS (SELECT FROM quizzes q WHERE q.class_id = c.id)
    AND NOT EXISTS (SELECT FROM resources r WHERE r.class_id = c.id)
    AND NOT EXISTS (SELECT FROM notices n WHERE n.class_id = c.id);
