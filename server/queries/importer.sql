-- name: ListImportClasses :many
SELECT id, name FROM classes WHERE masjid_id = @masjid_id AND archived_on IS NULL ORDER BY created_at, id;

-- name: ListImportLearners :many
-- Anyone with a join link can create a learner who has a login and is on no roster, so no row may match one.
SELECT
    m.id, m.display_name, m.guardian_contact,
    ARRAY(
        SELECT e.class_id FROM enrolments e
        WHERE e.learner_id = m.id AND e.status = 'approved' AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
    )::uuid[] AS class_ids
FROM memberships m
WHERE m.masjid_id = @masjid_id AND m.role = 'learner' AND m.status <> 'removed'
    AND (m.user_id IS NULL OR (SELECT true FROM roster_periods p WHERE p.learner_id = m.id LIMIT 1))
ORDER BY m.created_at, m.id;

-- name: InsertImportedClasses :exec
WITH inserted AS (
    INSERT INTO classes (id, name, masjid_id, created_at)
    SELECT unnest(sqlc.arg(class_ids)::uuid[]), unnest(sqlc.arg(names)::text[]), @masjid_id, @now
    ON CONFLICT (id) DO NOTHING
    RETURNING id
)
INSERT INTO class_schedules (class_id, valid_from, weekdays, start_time, duration_min)
SELECT id, @today, @weekdays, sqlc.arg(start_time)::text::time, @duration_min FROM inserted;

-- name: InsertImportedLearners :exec
INSERT INTO memberships (id, display_name, guardian_contact, masjid_id, role, status, created_at)
SELECT
    unnest(sqlc.arg(learner_ids)::uuid[]), unnest(sqlc.arg(names)::text[]), unnest(sqlc.arg(contacts)::text[]),
    @masjid_id, 'learner', 'active', @now
ON CONFLICT (id) DO NOTHING;

-- name: InsertImportedEnrolments :exec
-- An imported enrolment replaces the learner's pending request for the same class.
WITH imported AS (
    SELECT
        unnest(sqlc.arg(ids)::uuid[]) AS id,
        unnest(sqlc.arg(class_ids)::uuid[]) AS class_id,
        unnest(sqlc.arg(learner_ids)::uuid[]) AS learner_id
), deleted_requests AS (
    DELETE FROM enrolments e USING imported i
    WHERE e.learner_id = i.learner_id AND e.class_id = i.class_id AND e.status = 'pending'
)
INSERT INTO enrolments (id, class_id, learner_id, masjid_id, status, requested_at, starts_on)
SELECT i.id, i.class_id, i.learner_id, @masjid_id, 'approved', @now, @today FROM imported i
ON CONFLICT (id) DO NOTHING;
