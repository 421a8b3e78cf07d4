-- name: UpsertHomework :one
-- Returns no row for another author's id, or for a change of class after a submission.
-- xmax is 0 in an inserted row, and a subquery reads the row as it was before this statement.
INSERT INTO homework AS stored (id, masjid_id, class_id, title, instructions, due_at, allow_photo, created_by, created_at)
VALUES (@id, @masjid_id, @class_id, @title, @instructions, @due_at, @allow_photo, @created_by, @now)
ON CONFLICT (id) DO UPDATE
SET class_id = excluded.class_id, title = excluded.title, instructions = excluded.instructions,
    due_at = excluded.due_at, allow_photo = excluded.allow_photo
WHERE stored.created_by = excluded.created_by AND stored.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    AND (stored.class_id = excluded.class_id OR NOT EXISTS (SELECT FROM submissions s WHERE s.homework_id = stored.id))
RETURNING (
    stored.xmax = 0 OR EXISTS (SELECT FROM homework previous WHERE previous.id = stored.id AND previous.class_id <> stored.class_id)
)::boolean AS has_new_audience;

-- name: UpdateHomework :exec
UPDATE homework SET title = @title, instructions = @instructions, due_at = @due_at, allow_photo = @allow_photo WHERE id = @id;

-- name: DeleteHomework :exec
DELETE FROM homework WHERE id = @id;

-- name: GetHomeworkClassID :one
SELECT class_id FROM homework WHERE id = @id;

-- name: LockVisibleHomework :one
SELECT class_id, allow_photo FROM homework WHERE id = @id AND class_id = ANY(sqlc.arg(class_ids)::uuid[]) FOR KEY SHARE;

-- name: ListVisibleHomework :many
-- Keeps the order of homework_ids. Here and in the lists, a learner who has left a class keeps the
-- homework for which they have a submission.
SELECT h.id, h.class_id, c.name AS class_name, h.title, h.instructions, h.due_at, h.allow_photo
FROM homework h
JOIN classes c ON c.id = h.class_id
WHERE h.id = ANY(sqlc.arg(homework_ids)::uuid[]) AND (
    h.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR h.id = ANY(ARRAY(SELECT o.homework_id FROM submissions o WHERE o.learner_id = sqlc.narg(learner_id)::uuid))
)
ORDER BY array_position(sqlc.arg(homework_ids)::uuid[], h.id);

-- name: ListOpenHomeworkIDs :many
SELECT h.id FROM homework h
WHERE h.due_at >= @now AND (
    h.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR h.id = ANY(ARRAY(SELECT o.homework_id FROM submissions o WHERE o.learner_id = sqlc.narg(learner_id)::uuid))
)
ORDER BY h.due_at, h.id;

-- name: ListPastHomework :many
SELECT h.id, h.due_at FROM homework h
WHERE h.due_at < @now AND (h.due_at, h.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid) AND (
    h.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR h.id = ANY(ARRAY(SELECT o.homework_id FROM submissions o WHERE o.learner_id = sqlc.narg(learner_id)::uuid))
)
ORDER BY h.due_at DESC, h.id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: ListStaffDueHomeworkIDs :many
-- An archived class counts only for submissions that arrived on or after archived_on. Without
-- @class_ids on both tables, the prepared plan scans one of them whole.
SELECT h.id FROM homework h
JOIN classes c ON c.id = h.class_id AND c.id = ANY(sqlc.arg(class_ids)::uuid[])
WHERE h.class_id = ANY(sqlc.arg(class_ids)::uuid[]) AND (
    (h.due_at >= @now AND c.archived_on IS NULL)
    OR EXISTS (
        SELECT FROM submissions s
        WHERE s.homework_id = h.id AND s.returned_at IS NULL
            AND (c.archived_on IS NULL OR (s.submitted_at AT TIME ZONE sqlc.arg(timezone)::text)::date >= c.archived_on)
    )
)
ORDER BY abs(extract(epoch FROM h.due_at - sqlc.arg(now)::timestamptz)), h.id
LIMIT 4;

-- name: ListLearnerDueHomeworkIDs :many
-- Work to do comes first, then returned work, then work that awaits its mark.
SELECT h.id FROM homework h
LEFT JOIN submissions s ON s.homework_id = h.id AND s.learner_id = @learner_id
WHERE (
    h.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR h.id = ANY(ARRAY(SELECT o.homework_id FROM submissions o WHERE o.learner_id = @learner_id))
) AND CASE
    WHEN s.id IS NULL THEN h.due_at > sqlc.arg(now)::timestamptz - interval '14 days'
        AND (SELECT c.archived_on IS NULL FROM classes c WHERE c.id = h.class_id)
        AND EXISTS (SELECT FROM homework_learners l WHERE l.homework_id = h.id AND l.learner_id = @learner_id)
    WHEN s.returned_at IS NULL THEN h.due_at >= sqlc.arg(now)::timestamptz
    ELSE s.returned_at > sqlc.arg(now)::timestamptz - interval '7 days'
END
ORDER BY s.id IS NOT NULL, s.returned_at DESC NULLS LAST,
    abs(extract(epoch FROM h.due_at - sqlc.arg(now)::timestamptz)), h.id
LIMIT 4;

-- name: ListHomeworkProgress :many
-- With a plain join in place of LATERAL, the prepared plan scans every submission.
SELECT
    h.id, counts.submission_count, counts.unmarked_count, counts.late_count,
    (SELECT count(*) FROM homework_learners l WHERE l.homework_id = h.id)::int AS learner_count
FROM homework h
CROSS JOIN LATERAL (
    SELECT
        count(*)::int AS submission_count,
        (count(*) FILTER (WHERE s.returned_at IS NULL))::int AS unmarked_count,
        (count(*) FILTER (WHERE s.submitted_at > h.due_at))::int AS late_count
    FROM submissions s WHERE s.homework_id = h.id
) counts
WHERE h.id = ANY(sqlc.arg(homework_ids)::uuid[]);

-- name: ListHomeworkEntries :many
SELECT * FROM homework_entries WHERE homework_id = @homework_id ORDER BY display_name, learner_id;

-- name: ListLearnerHomeworkEntries :many
SELECT * FROM homework_entries WHERE learner_id = @learner_id AND homework_id = ANY(sqlc.arg(homework_ids)::uuid[]);

-- name: GetVisibleSubmission :one
SELECT
    s.id, s.revision, s.text, s.submitted_at, s.returned_at, s.mark, s.feedback,
    coalesce(s.submitted_at > h.due_at, false)::boolean AS late,
    ARRAY(SELECT p.file_key FROM submission_photos p WHERE p.submission_id = s.id ORDER BY p.position)::uuid[] AS photo_keys
FROM submissions s
JOIN homework h ON h.id = s.homework_id
WHERE s.id = @id AND (s.learner_id = @membership_id OR (sqlc.arg(is_staff)::boolean AND h.class_id = ANY(sqlc.arg(class_ids)::uuid[])));

-- name: LockSubmission :one
-- Inserts an empty submission at revision 0 if there is none, so that there is always a row to lock.
INSERT INTO submissions AS s (id, masjid_id, homework_id, learner_id)
VALUES (gen_random_uuid(), @masjid_id, @homework_id, @learner_id)
ON CONFLICT (homework_id, learner_id) DO UPDATE SET revision = s.revision
RETURNING id;

-- name: ReplaceSubmissionContent :exec
WITH deleted_photos AS (
    DELETE FROM submission_photos p WHERE p.submission_id = @id
)
UPDATE submissions s SET text = @text, submitted_at = sqlc.arg(now)::timestamptz, revision = s.revision + 1 WHERE s.id = @id;

-- name: InsertSubmissionPhotos :exec
INSERT INTO submission_photos (masjid_id, submission_id, position, file_key)
SELECT @masjid_id, @submission_id, photo.position, photo.file_key
FROM unnest(sqlc.arg(file_keys)::uuid[]) WITH ORDINALITY AS photo(file_key, position);

-- name: IsHomeworkLearner :one
SELECT EXISTS (SELECT FROM homework_learners WHERE homework_id = @homework_id AND learner_id = @learner_id);

-- name: SetSubmissionResult :exec
UPDATE submissions SET mark = @mark, feedback = @feedback, returned_at = coalesce(returned_at, sqlc.arg(now)::timestamptz) WHERE id = @id;
