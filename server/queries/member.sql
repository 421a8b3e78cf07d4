-- name: ListMembers :many
-- @after_id is the last member of the previous page.
SELECT
    m.id, m.display_name, m.role, m.status,
    ARRAY(
        SELECT c.name FROM classes c
        WHERE c.archived_on IS NULL AND c.id = ANY(ARRAY(
            SELECT t.class_id FROM class_teachers t WHERE t.teacher_id = m.id
            UNION ALL
            SELECT e.class_id FROM enrolments e
            WHERE e.learner_id = m.id AND e.status = 'approved' AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
        ))
        ORDER BY c.name
    )::text[] AS class_names,
    EXISTS (SELECT FROM enrolments e WHERE e.learner_id = m.id AND e.status = 'pending') AS has_pending_enrolment,
    (SELECT coalesce(bool_and(e.status = 'declined'), false) FROM enrolments e WHERE e.learner_id = m.id)::boolean AS is_declined
FROM memberships m
WHERE m.masjid_id = @masjid_id AND m.display_name <> ''
    AND sqlc.arg(member_group)::text = CASE WHEN m.status = 'removed' THEN 'removed' WHEN m.role = 'learner' THEN 'learners' ELSE 'staff' END
    AND NOT EXISTS (
        SELECT FROM regexp_split_to_table(fold_name(sqlc.arg(search)::text), '\s+') AS word WHERE strpos(m.search_name, word) = 0
    )
    AND (
        sqlc.narg(after_id)::uuid IS NULL
        OR (m.display_name, m.id) > (
            SELECT previous.display_name, previous.id FROM memberships previous
            WHERE previous.id = sqlc.narg(after_id)::uuid AND previous.masjid_id = @masjid_id
        )
    )
ORDER BY m.display_name, m.id
LIMIT sqlc.arg(row_limit)::int;

-- name: GetMemberDetails :one
SELECT
    m.display_name, m.role, m.status, m.guardian_contact, u.email AS login_email,
    EXISTS (SELECT FROM invites i WHERE i.membership_id = m.id AND i.used_at IS NULL AND i.revoked_at IS NULL) AS has_open_invite,
    ARRAY(SELECT t.class_id FROM class_teachers t WHERE t.teacher_id = m.id)::uuid[] AS class_ids
FROM memberships m
LEFT JOIN users u ON u.id = m.user_id
WHERE m.id = @id AND m.masjid_id = @masjid_id AND m.display_name <> '';

-- name: ListMemberEnrolments :many
SELECT e.id, e.class_id, c.name AS class_name, e.status, e.starts_on, e.ends_on
FROM enrolments e
JOIN classes c ON c.id = e.class_id
WHERE e.learner_id = @learner_id AND e.status <> 'declined'
ORDER BY e.ends_on DESC NULLS FIRST, c.name, e.id;

-- name: ListStaffMembers :many
-- With @class_id, only that class's teachers.
SELECT m.id, m.display_name, m.role, m.status
FROM memberships m
WHERE m.masjid_id = @masjid_id AND m.role <> 'learner' AND m.status <> 'removed' AND (
    sqlc.narg(class_id)::uuid IS NULL
    OR m.id IN (SELECT t.teacher_id FROM class_teachers t WHERE t.class_id = sqlc.narg(class_id)::uuid)
)
ORDER BY m.display_name, m.id;

-- name: ListEnrolledLearners :many
SELECT DISTINCT ON (m.display_name, m.id) m.id, m.display_name, m.guardian_contact, e.starts_on, e.ends_on
FROM enrolments e
JOIN memberships m ON m.id = e.learner_id
WHERE e.class_id = @class_id AND e.status = 'approved' AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
ORDER BY m.display_name, m.id, e.starts_on;

-- name: LockMemberLogin :exec
SELECT 1 FROM users u WHERE u.id = (SELECT m.user_id FROM memberships m WHERE m.id = @id AND m.masjid_id = @masjid_id) FOR NO KEY UPDATE;

-- name: LockMember :one
-- class_ids is the classes whose pages show the member.
SELECT
    m.role, m.status, m.user_id, m.guardian_contact,
    ARRAY(
        SELECT t.class_id FROM class_teachers t WHERE t.teacher_id = m.id
        UNION
        SELECT e.class_id FROM enrolments e WHERE e.learner_id = m.id AND e.status = 'approved'
    )::uuid[] AS class_ids
FROM memberships m
WHERE m.id = @id AND m.masjid_id = @masjid_id AND m.display_name <> ''
FOR NO KEY UPDATE;

-- name: UpsertLearner :one
-- Returns the learner's classes, or no row if @id is not a current learner of the masjid.
INSERT INTO memberships AS stored (id, masjid_id, role, status, display_name, guardian_contact, created_at)
VALUES (@id, @masjid_id, 'learner', 'active', @display_name, @guardian_contact, @now)
ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name, guardian_contact = excluded.guardian_contact
WHERE stored.masjid_id = excluded.masjid_id AND stored.role = 'learner' AND stored.status <> 'removed'
RETURNING ARRAY(SELECT e.class_id FROM enrolments e WHERE e.learner_id = stored.id AND e.status = 'approved')::uuid[] AS class_ids;

-- name: UpdateMemberDetails :exec
UPDATE memberships SET display_name = @display_name, guardian_contact = @guardian_contact WHERE id = @id;

-- name: UpdateMemberRole :exec
UPDATE memberships SET role = @role WHERE id = @id;

-- name: RestoreMember :exec
UPDATE memberships SET status = 'active' WHERE id = @id AND status = 'removed';

-- name: DetachMemberLogin :exec
UPDATE memberships SET user_id = NULL WHERE id = @id;
