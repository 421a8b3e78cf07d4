-- name: ListOpenInvites :many
SELECT * FROM open_invites
WHERE masjid_id = @masjid_id AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: GetOpenInvite :one
SELECT sqlc.embed(o), j.name AS masjid_name, j.locale AS masjid_language, u.ui_language AS user_language
FROM open_invites o
JOIN masjids j ON j.id = o.masjid_id
LEFT JOIN users u ON u.email = o.email
WHERE o.id = @id;

-- name: LockOpenInvite :one
SELECT * FROM open_invites WHERE id = @id FOR NO KEY UPDATE;

-- name: GetInviteID :one
SELECT id FROM invites WHERE id = @id AND masjid_id = @masjid_id AND email = @email;

-- name: UpdateInvitedPerson :exec
-- A learner keeps no teaching assignment. A staff member keeps no enrolment, nor the invite's previous class.
WITH updated_invite AS (
    UPDATE invites i SET class_id = sqlc.narg(class_id)::uuid WHERE i.id = @invite_id
), deleted_assignments AS (
    DELETE FROM class_teachers t
    WHERE t.teacher_id = @membership_id AND (sqlc.arg(role)::text = 'learner' OR t.class_id = sqlc.narg(previous_class_id)::uuid)
), deleted_enrolments AS (
    DELETE FROM enrolments e WHERE e.learner_id = @membership_id AND sqlc.arg(role)::text <> 'learner'
)
UPDATE memberships m SET role = sqlc.arg(role)::text, display_name = @display_name WHERE m.id = @membership_id;

-- name: ReplaceInviteEmail :exec
WITH deleted_tokens AS (
    DELETE FROM invite_tokens t WHERE t.invite_id = @id
)
UPDATE invites i SET email = @email, is_undeliverable = false WHERE i.id = @id;

-- name: ActivateRosterLearner :execrows
UPDATE memberships m SET status = 'active' WHERE m.id = @id AND EXISTS (SELECT FROM roster_periods p WHERE p.learner_id = @id);

-- name: LockInviteMembership :one
SELECT user_id FROM memberships WHERE id = @id AND masjid_id = @masjid_id AND status <> 'removed' FOR NO KEY UPDATE;

-- name: IsStaffInviteDuplicate :one
SELECT EXISTS (
    SELECT FROM open_invites o
    WHERE o.masjid_id = @masjid_id AND o.email = @email AND o.role <> 'learner' AND o.id <> @invite_id
    UNION ALL
    SELECT FROM memberships m
    JOIN users u ON u.id = m.user_id
    WHERE m.masjid_id = @masjid_id AND u.email = @email AND m.role <> 'learner' AND m.status = 'active'
);

-- name: RenewInvite :exec
UPDATE invites SET expires_at = @expires_at, is_undeliverable = false WHERE id = @id;

-- name: RevokeInvite :exec
UPDATE invites SET revoked_at = sqlc.arg(now)::timestamptz WHERE id = @id;

-- name: MarkInviteUndeliverable :exec
UPDATE invites SET is_undeliverable = true WHERE id = @id;

-- name: InsertInviteToken :execrows
-- Inserts nothing if the invite's email is no longer @email.
INSERT INTO invite_tokens (token_hash, invite_id)
SELECT sqlc.arg(token_hash)::bytea, i.id FROM invites i WHERE i.id = @invite_id AND i.email = @email FOR SHARE;

-- name: UpsertJoinLink :exec
INSERT INTO join_links AS stored (id, masjid_id, code, class_id, created_at)
VALUES (@id, @masjid_id, @code, sqlc.narg(class_id), @now)
ON CONFLICT (id) DO UPDATE SET class_id = excluded.class_id WHERE stored.masjid_id = excluded.masjid_id;

-- name: GetJoinLink :one
SELECT l.id, l.code, l.created_at, l.class_id, c.name AS class_name
FROM join_links l
LEFT JOIN classes c ON c.id = l.class_id
WHERE l.id = @id AND l.masjid_id = @masjid_id;

-- name: ListJoinLinks :many
SELECT l.id, l.code, l.created_at, l.class_id, c.name AS class_name
FROM join_links l
LEFT JOIN classes c ON c.id = l.class_id
WHERE l.masjid_id = @masjid_id AND NOT l.is_revoked
    AND (l.created_at, l.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY l.created_at DESC, l.id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: RevokeJoinLink :one
UPDATE join_links SET is_revoked = true WHERE id = @id AND masjid_id = @masjid_id RETURNING id;
