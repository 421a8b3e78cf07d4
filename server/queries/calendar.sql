-- name: ListCalendarHomework :many
SELECT c.name AS class_name, h.due_at, h.id, h.title
FROM homework h
JOIN classes c ON c.id = h.class_id
WHERE h.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND h.due_at >= @range_start AND h.due_at < @range_end
    AND (
        sqlc.narg(learner_id)::uuid IS NULL
        OR h.id IN (SELECT l.homework_id FROM homework_learners l WHERE l.learner_id = sqlc.narg(learner_id)::uuid)
    )
ORDER BY h.due_at, h.id;

-- name: ListCalendarQuizzes :many
SELECT c.name AS class_name, z.closes_at::timestamptz AS closes_at, z.id, z.title
FROM quizzes z
JOIN classes c ON c.id = z.class_id
WHERE z.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    AND z.closes_at >= sqlc.arg(range_start)::timestamptz AND z.closes_at < sqlc.arg(range_end)::timestamptz
    AND (
        sqlc.narg(learner_id)::uuid IS NULL
        OR z.id IN (SELECT t.quiz_id FROM attempts t WHERE t.learner_id = sqlc.narg(learner_id)::uuid)
        OR z.id IN (SELECT l.quiz_id FROM quiz_missing_learners l WHERE l.learner_id = sqlc.narg(learner_id)::uuid)
    )
ORDER BY z.closes_at, z.id;

-- name: ListCalendarEvents :many
SELECT details, ends_at, id, starts_at, title FROM events
WHERE masjid_id = @masjid_id AND ends_at >= @range_start AND starts_at < @range_end
ORDER BY starts_at, id;

-- name: GetCalendarEvent :one
SELECT details, ends_at, id, starts_at, title FROM events WHERE id = @id AND masjid_id = @masjid_id;

-- name: UpsertCalendarEvent :exec
INSERT INTO events AS stored (id, masjid_id, title, details, starts_at, ends_at)
VALUES (@id, @masjid_id, @title, @details, @starts_at, @ends_at)
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, details = excluded.details, starts_at = excluded.starts_at, ends_at = excluded.ends_at
WHERE stored.masjid_id = excluded.masjid_id;

-- name: UpdateCalendarEvent :exec
UPDATE events SET title = @title, details = @details, starts_at = @starts_at, ends_at = @ends_at WHERE id = @id;

-- name: DeleteCalendarEvent :exec
DELETE FROM events WHERE id = @id;

-- name: ListCancellations :many
SELECT x.id, x.class_id, c.name AS class_name, x.from_date, x.to_date, x.reason
FROM cancellations x
LEFT JOIN classes c ON c.id = x.class_id
WHERE x.masjid_id = @masjid_id AND (x.to_date, x.id) < (sqlc.arg(cursor_date)::date, sqlc.arg(cursor_id)::uuid)
ORDER BY x.to_date DESC, x.id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: GetCancellation :one
SELECT x.id, x.class_id, c.name AS class_name, x.from_date, x.to_date, x.reason
FROM cancellations x
LEFT JOIN classes c ON c.id = x.class_id
WHERE x.id = @id AND x.masjid_id = @masjid_id;

-- name: UpsertCancellation :exec
INSERT INTO cancellations AS stored (id, masjid_id, class_id, from_date, to_date, reason)
VALUES (@id, @masjid_id, @class_id, @from_date, @to_date, @reason)
ON CONFLICT (id) DO UPDATE
SET class_id = excluded.class_id, from_date = excluded.from_date, to_date = excluded.to_date, reason = excluded.reason
WHERE stored.masjid_id = excluded.masjid_id;

-- name: DeleteCancellation :exec
DELETE FROM cancellations WHERE id = @id;
