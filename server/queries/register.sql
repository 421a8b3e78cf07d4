-- name: GetClassSession :one
SELECT s.register_taken_at, teacher.display_name AS taken_by
FROM class_sessions s
JOIN memberships teacher ON teacher.id = s.taken_by
WHERE s.class_id = @class_id AND s.date = @date;

-- name: ListRegisterEntries :many
-- report_status is '' with no covering report. min() prefers approved, then pending, then rejected.
SELECT
    learner.id AS learner_id, learner.display_name, m.status, m.stored_status, m.client_updated_at,
    (
        SELECT coalesce(min(r.status), '') FROM report_coverage r
        WHERE r.learner_id = learner.id AND r.class_id = @class_id
            AND sqlc.arg(date)::date BETWEEN r.from_date AND r.to_date
    )::text AS report_status
FROM memberships learner
LEFT JOIN effective_marks m ON m.learner_id = learner.id AND m.class_id = @class_id AND m.date = sqlc.arg(date)::date
WHERE learner.id = ANY(ARRAY(
    SELECT p.learner_id FROM roster_periods p
    WHERE p.class_id = @class_id AND sqlc.arg(date)::date BETWEEN p.starts_on AND p.ends_on
))
ORDER BY learner.display_name = '', learner.display_name, learner.id;

-- name: CountAbsencesByLearner :many
-- The stored_status condition selects the marks_absences index.
SELECT m.learner_id, count(*)::int AS absence_count
FROM effective_marks m
WHERE m.class_id = @class_id AND m.date >= @from_date AND m.stored_status = 'absent' AND m.status = 'absent'
GROUP BY m.learner_id;

-- name: LockClassSession :exec
-- Inserts the session if it is missing. DO UPDATE locks an existing row even though its WHERE is false.
INSERT INTO class_sessions (masjid_id, class_id, date, register_taken_at, taken_by)
VALUES (@masjid_id, @class_id, @date, @now, @taken_by)
ON CONFLICT (class_id, date) DO UPDATE SET taken_by = excluded.taken_by WHERE false;

-- name: DeleteClassSession :exec
DELETE FROM class_sessions WHERE class_id = @class_id AND date = @date;

-- name: MergeMarks :exec
-- @marks is a JSON array of the API's Mark. docs/register.md states the rules.
WITH incoming AS (
    SELECT
        (mark ->> 'learnerId')::uuid AS learner_id,
        mark ->> 'status' AS status,
        (mark ->> 'clientUpdatedAt')::timestamptz AS client_updated_at
    FROM jsonb_array_elements(sqlc.arg(marks)::jsonb) AS mark
),
on_roster AS (
    SELECT i.learner_id, i.status, i.client_updated_at FROM incoming i
    WHERE i.learner_id = ANY(ARRAY(
        SELECT p.learner_id FROM roster_periods p
        WHERE p.class_id = sqlc.arg(class_id)::uuid AND sqlc.arg(date)::date BETWEEN p.starts_on AND p.ends_on
    ))
),
new_events AS (
    INSERT INTO mark_events (masjid_id, class_id, date, learner_id, device_id, client_updated_at, marked_at, marked_by, status)
    SELECT
        sqlc.arg(masjid_id)::uuid, sqlc.arg(class_id)::uuid, sqlc.arg(date)::date, i.learner_id,
        sqlc.arg(device_id)::text, i.client_updated_at,
        CASE
            WHEN i.client_updated_at <= sqlc.arg(now)::timestamptz THEN i.client_updated_at
            ELSE greatest(sqlc.arg(now)::timestamptz, (
                SELECT m.client_updated_at + interval '1 millisecond' FROM marks m
                WHERE m.class_id = sqlc.arg(class_id)::uuid AND m.date = sqlc.arg(date)::date AND m.learner_id = i.learner_id
            ))
        END,
        sqlc.arg(marked_by)::uuid, i.status
    FROM on_roster i
    WHERE i.client_updated_at IS NOT NULL
    ON CONFLICT DO NOTHING
    RETURNING learner_id, status, marked_at
),
candidates AS (
    SELECT e.learner_id, e.status, e.marked_at FROM new_events e
    UNION ALL
    -- Only a report excuses a default. It is stored as absent, so that it follows the report's decision.
    SELECT i.learner_id, CASE WHEN i.status = 'excused' THEN 'absent' ELSE i.status END, NULL
    FROM on_roster i
    WHERE i.client_updated_at IS NULL
)
INSERT INTO marks AS stored (masjid_id, class_id, date, learner_id, status, client_updated_at, device_id)
SELECT
    sqlc.arg(masjid_id)::uuid, sqlc.arg(class_id)::uuid, sqlc.arg(date)::date,
    c.learner_id, c.status, c.marked_at, sqlc.arg(device_id)::text
FROM candidates c
ON CONFLICT (class_id, date, learner_id) DO UPDATE
SET status = excluded.status, client_updated_at = excluded.client_updated_at, device_id = excluded.device_id
WHERE excluded.client_updated_at IS NOT NULL AND (
    stored.client_updated_at IS NULL
    OR (excluded.client_updated_at, excluded.device_id) > (stored.client_updated_at, stored.device_id)
);

-- name: ListMarkEvents :many
SELECT e.learner_id, learner.display_name, e.status, e.marked_at, author.display_name AS marked_by
FROM mark_events e
JOIN memberships learner ON learner.id = e.learner_id
JOIN memberships author ON author.id = e.marked_by
WHERE e.class_id = @class_id AND e.date = @date
ORDER BY e.marked_at DESC, e.device_id DESC, learner.display_name;

-- name: ListSnapshotLearners :many
SELECT learner.id, learner.display_name
FROM memberships learner
WHERE learner.id IN (
    SELECT p.learner_id FROM roster_periods p WHERE p.class_id = @class_id AND p.ends_on >= @from_date
)
ORDER BY learner.display_name = '', learner.display_name, learner.id;

-- name: ListSnapshotEnrolments :many
SELECT learner_id, starts_on, ends_on FROM enrolments
WHERE class_id = @class_id AND status = 'approved' AND coalesce(ends_on, 'infinity') >= sqlc.arg(from_date)::date;

-- name: ListSnapshotReports :many
SELECT learner_id, from_date, to_date, status FROM report_coverage
WHERE class_id = @class_id AND learner_id = ANY(sqlc.arg(learner_ids)::uuid[]) AND to_date >= @from_date
ORDER BY status;

-- name: ListSnapshotMarks :many
SELECT date, learner_id, status, client_updated_at FROM effective_marks
WHERE class_id = @class_id AND date >= @from_date;
