-- name: LockEnrollableLearners :many
SELECT id, user_id FROM memberships
WHERE id = ANY(sqlc.arg(learner_ids)::uuid[]) AND masjid_id = @masjid_id AND role = 'learner' AND status <> 'removed'
ORDER BY id
FOR NO KEY UPDATE;

-- name: LockEnrolmentClass :one
SELECT archived_on FROM classes WHERE id = @id AND masjid_id = @masjid_id FOR KEY SHARE;

-- name: StartEnrolments :exec
-- Leaves each learner one open enrolment: it is merged with those that it overlaps or adjoins, and takes
-- the id of the learner's pending request.
WITH merged AS (
    DELETE FROM enrolments e
    WHERE e.class_id = sqlc.arg(class_id)::uuid AND e.learner_id = ANY(sqlc.arg(learner_ids)::uuid[])
        AND e.status = 'approved' AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(starts_on)::date - 1
    RETURNING e.learner_id, e.starts_on
)
INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
SELECT
    coalesce(pending.id, gen_random_uuid()), m.masjid_id, sqlc.arg(class_id)::uuid, m.id, 'approved', sqlc.arg(now)::timestamptz,
    least(sqlc.arg(starts_on)::date, (SELECT min(merged.starts_on) FROM merged WHERE merged.learner_id = m.id))
FROM memberships m
LEFT JOIN enrolments pending ON pending.masjid_id = m.masjid_id AND pending.learner_id = m.id
    AND pending.class_id = sqlc.arg(class_id)::uuid AND pending.status = 'pending'
WHERE m.id = ANY(sqlc.arg(learner_ids)::uuid[])
ON CONFLICT (id) DO UPDATE SET status = 'approved', starts_on = excluded.starts_on;

-- name: EndEnrolments :exec
-- Enrolments end on the day before @effective_on. One that has not started by then is deleted, and
-- accepting an invite no longer starts one.
WITH updated_invites AS (
    UPDATE invites i SET class_id = NULL WHERE i.membership_id = ANY(sqlc.arg(learner_ids)::uuid[]) AND i.class_id = @class_id
), deleted AS (
    DELETE FROM enrolments d
    WHERE d.class_id = @class_id AND d.learner_id = ANY(sqlc.arg(learner_ids)::uuid[])
        AND d.status = 'approved' AND d.starts_on >= sqlc.arg(effective_on)::date
)
UPDATE enrolments e SET ends_on = least(e.ends_on, sqlc.arg(effective_on)::date - 1)
WHERE e.class_id = @class_id AND e.learner_id = ANY(sqlc.arg(learner_ids)::uuid[])
    AND e.status = 'approved' AND e.starts_on < sqlc.arg(effective_on)::date;

-- name: HaveEarlierEnd :one
-- Whether the learners have current or planned enrolments, and all of them end before the day that precedes @effective_on.
SELECT coalesce(bool_and(coalesce(ends_on, 'infinity') < sqlc.arg(effective_on)::date - 1), false)::boolean
FROM enrolments
WHERE class_id = @class_id AND learner_id = ANY(sqlc.arg(learner_ids)::uuid[])
    AND status = 'approved' AND coalesce(ends_on, 'infinity') >= sqlc.arg(today)::date;

-- name: ListPendingEnrolments :many
SELECT
    e.id, e.learner_id, e.class_id, e.requested_at, m.display_name, m.guardian_contact, u.email AS login_email, c.name AS class_name,
    (NOT EXISTS (SELECT FROM roster_periods p WHERE p.learner_id = m.id))::boolean AS is_new_learner,
    (m.search_name IN (
        SELECT other.search_name FROM memberships other
        WHERE other.masjid_id = @masjid_id AND other.role = 'learner' AND other.status <> 'removed'
        GROUP BY other.search_name
        HAVING count(*) > 1
    ))::boolean AS has_duplicate_name
FROM enrolments e
JOIN memberships m ON m.id = e.learner_id
JOIN classes c ON c.id = e.class_id
LEFT JOIN users u ON u.id = m.user_id
WHERE e.masjid_id = @masjid_id AND e.status = 'pending'
ORDER BY e.requested_at, m.display_name, e.id;

-- name: LockEnrolment :one
SELECT class_id, learner_id, status FROM enrolments WHERE id = @id AND masjid_id = @masjid_id FOR NO KEY UPDATE;

-- name: DeclineEnrolment :exec
UPDATE enrolments SET status = 'declined' WHERE id = @id;

-- name: TransferLoginAndRequests :exec
-- A request of @requester_id replaces one of @learner_id for the same class.
WITH deleted_requests AS (
    DELETE FROM enrolments d
    WHERE d.learner_id = @learner_id AND d.status = 'pending' AND d.class_id IN (
        SELECT r.class_id FROM enrolments r WHERE r.learner_id = sqlc.arg(requester_id)::uuid AND r.status = 'pending'
    )
), transferred_requests AS (
    UPDATE enrolments e SET learner_id = @learner_id WHERE e.learner_id = sqlc.arg(requester_id)::uuid AND e.status = 'pending'
), revoked_invites AS (
    UPDATE invites i SET revoked_at = sqlc.arg(now)::timestamptz WHERE i.membership_id = @learner_id AND i.used_at IS NULL
)
UPDATE memberships m
SET user_id = @user_id, status = 'active', guardian_contact = coalesce(nullif(m.guardian_contact, ''), sqlc.arg(guardian_contact)::text)
WHERE m.id = @learner_id;

-- name: DeleteLearnerWithoutRecords :execrows
DELETE FROM memberships m
WHERE m.id = @id
    AND NOT EXISTS (SELECT FROM roster_periods p WHERE p.learner_id = m.id)
    AND NOT EXISTS (SELECT FROM absence_reports r WHERE r.learner_id = m.id)
    AND NOT EXISTS (SELECT FROM submissions s WHERE s.learner_id = m.id)
    AND NOT EXISTS (SELECT FROM attempts a WHERE a.learner_id = m.id);
