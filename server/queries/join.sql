-- name: AcceptInvite :exec
WITH used_invite AS (
    UPDATE invites i SET used_at = sqlc.arg(now)::timestamptz WHERE i.id = @invite_id
    RETURNING i.membership_id, i.class_id
), attached_membership AS (
    UPDATE memberships m SET user_id = sqlc.arg(user_id)::uuid, status = 'active'
    FROM used_invite u WHERE m.id = u.membership_id
    RETURNING m.id, m.masjid_id, m.role, u.class_id
)
INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
SELECT
    gen_random_uuid(), a.masjid_id, a.class_id, a.id, 'approved', sqlc.arg(now)::timestamptz,
    (sqlc.arg(now)::timestamptz AT TIME ZONE j.timezone)::date
FROM attached_membership a
JOIN classes c ON c.id = a.class_id AND c.archived_on IS NULL
JOIN masjids j ON j.id = a.masjid_id
WHERE a.role = 'learner' AND NOT EXISTS (SELECT FROM enrolments e WHERE e.learner_id = a.id AND e.class_id = a.class_id);

-- name: GetUserStaffMembership :one
SELECT id, role FROM memberships
WHERE user_id = sqlc.arg(user_id)::uuid AND masjid_id = @masjid_id AND role <> 'learner' AND status <> 'removed';

-- name: AcceptInviteAsPromotion :exec
WITH used_invite AS (
    UPDATE invites i SET used_at = sqlc.arg(now)::timestamptz, membership_id = @teacher_id WHERE i.id = @invite_id
), promoted_teacher AS (
    UPDATE memberships t SET role = 'admin' WHERE t.id = @teacher_id
), inserted_assignments AS (
    INSERT INTO class_teachers (masjid_id, class_id, teacher_id)
    SELECT a.masjid_id, a.class_id, sqlc.arg(teacher_id)::uuid FROM class_teachers a WHERE a.teacher_id = @invited_membership_id
    ON CONFLICT DO NOTHING
)
DELETE FROM memberships m WHERE m.id = @invited_membership_id;

-- name: GetJoinLinkMasjid :one
SELECT j.id, j.timezone, (sqlc.arg(now)::timestamptz AT TIME ZONE j.timezone)::date AS today
FROM join_links l
JOIN masjids j ON j.id = l.masjid_id
WHERE l.id = @join_link_id;

-- name: ListJoinLinkClasses :many
SELECT c.id, c.name, s.weekdays, to_char(s.start_time, 'HH24:MI') AS start_time
FROM join_links l
JOIN classes c ON c.masjid_id = l.masjid_id AND c.id = coalesce(l.class_id, c.id)
JOIN schedule_periods s ON s.class_id = c.id AND s.dates @> sqlc.arg(today)::date
WHERE l.id = @join_link_id AND c.archived_on IS NULL
ORDER BY c.name, c.id;

-- name: FindJoinLearner :one
-- Within one login, the same name is the same learner.
SELECT id FROM memberships
WHERE user_id = sqlc.arg(user_id)::uuid AND masjid_id = @masjid_id AND role = 'learner' AND status = 'active'
    AND (id = @id OR lower(display_name) = lower(sqlc.arg(display_name)::text COLLATE name_order))
ORDER BY id = @id DESC
LIMIT 1;

-- name: InsertJoinLearner :one
INSERT INTO memberships (id, masjid_id, user_id, role, status, display_name, guardian_contact, created_at)
VALUES (@id, @masjid_id, sqlc.arg(user_id)::uuid, 'learner', 'active', @display_name, @guardian_contact, @now)
ON CONFLICT (id) DO NOTHING
RETURNING id;

-- name: ListJoinEnrolmentConflicts :many
SELECT id FROM enrolments
WHERE learner_id = @learner_id AND (
    id = @id OR class_id = @class_id AND status <> 'declined' AND coalesce(ends_on, 'infinity') >= sqlc.arg(today)::date
);

-- name: InsertJoinEnrolment :one
WITH inserted AS (
    INSERT INTO enrolments (id, masjid_id, class_id, learner_id, status, requested_at, starts_on)
    VALUES (@id, @masjid_id, @class_id, @learner_id, 'pending', @now, @today)
    ON CONFLICT (id) DO NOTHING
    RETURNING id
)
INSERT INTO join_enrolments (enrolment_id) SELECT inserted.id FROM inserted
RETURNING enrolment_id;

-- name: UpdateRequesterContact :exec
-- The contact of a learner who is on a roster is the office's to change, unless it is empty.
UPDATE memberships m SET guardian_contact = sqlc.arg(guardian_contact)::text
WHERE m.id = @id AND sqlc.arg(guardian_contact)::text <> ''
    AND (m.guardian_contact = '' OR NOT EXISTS (SELECT FROM roster_periods p WHERE p.learner_id = @id));

-- name: UpdatePendingJoinEnrolment :exec
-- The learner's details change only if this request created the learner, who is on no roster yet.
WITH updated AS (
    UPDATE enrolments e SET class_id = @class_id WHERE e.id = @id AND e.status = 'pending'
    RETURNING e.learner_id, e.requested_at
)
UPDATE memberships m SET display_name = @display_name, guardian_contact = @guardian_contact
FROM updated u
WHERE m.id = u.learner_id AND m.created_at = u.requested_at
    AND NOT EXISTS (SELECT FROM roster_periods p WHERE p.learner_id = @learner_id);

-- name: ListJoinEnrolments :many
SELECT e.id, c.name AS class_name, e.status
FROM enrolments e
JOIN classes c ON c.id = e.class_id
WHERE e.learner_id = @learner_id AND (e.status = 'pending' OR EXISTS (SELECT FROM join_enrolments j WHERE j.enrolment_id = e.id))
ORDER BY e.requested_at DESC, c.name;

-- name: DismissJoinEnrolment :one
WITH answered AS (
    SELECT e.id FROM enrolments e WHERE e.id = @id AND e.learner_id = @learner_id AND e.status <> 'pending'
), deleted AS (
    DELETE FROM join_enrolments j USING answered a WHERE j.enrolment_id = a.id
)
SELECT answered.id FROM answered;
