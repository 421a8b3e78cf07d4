-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: ListUserMemberships :many
SELECT m.id, m.role, m.display_name, m.masjid_id, j.name AS masjid_name, j.timezone, j.status AS masjid_status
FROM memberships m
JOIN masjids j ON j.id = m.masjid_id
WHERE m.user_id = sqlc.arg(user_id)::uuid AND m.status = 'active'
ORDER BY m.role = 'learner', j.name, m.display_name, m.id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR UPDATE;

-- name: InsertUser :exec
INSERT INTO users (id, email, password_hash, display_name, ui_language, created_at)
VALUES (@id, @email, @password_hash, @display_name, @ui_language, @created_at)
ON CONFLICT (email) DO NOTHING;

-- name: UpdateUser :one
WITH renamed_memberships AS (
    UPDATE memberships m SET display_name = sqlc.narg(display_name)::text
    WHERE m.user_id = sqlc.arg(id)::uuid AND m.role <> 'learner' AND m.status = 'active'
        AND sqlc.narg(display_name)::text IS NOT NULL
)
UPDATE users u SET
    display_name = coalesce(sqlc.narg(display_name)::text, u.display_name),
    ui_language = coalesce(sqlc.narg(ui_language)::text, u.ui_language)
WHERE u.id = sqlc.arg(id)::uuid
RETURNING u.*;

-- name: ReplaceUserPassword :exec
WITH deleted_tokens AS (
    DELETE FROM session_tokens t WHERE t.user_id = @id AND t.token_hash IS DISTINCT FROM sqlc.narg(retained_token_hash)::bytea
), used_resets AS (
    UPDATE password_resets r SET is_used = true WHERE r.user_id = @id
)
UPDATE users u SET password_hash = @password_hash WHERE u.id = @id;

-- name: InsertPasswordReset :exec
INSERT INTO password_resets (token_hash, user_id, expires_at) VALUES (@token_hash, @user_id, @expires_at);

-- name: UsePasswordReset :execrows
UPDATE password_resets SET is_used = true WHERE token_hash = @token_hash AND NOT is_used;

-- name: ListUserErasureTargets :many
-- Removed memberships hold personal data too.
SELECT m.id, m.masjid_id, (sqlc.arg(now)::timestamptz AT TIME ZONE j.timezone)::date AS today
FROM memberships m
JOIN masjids j ON j.id = m.masjid_id
WHERE m.user_id = sqlc.arg(user_id)::uuid
ORDER BY m.masjid_id, m.id;

-- name: DeleteUser :exec
WITH erased_contacts AS (
    UPDATE masjids j SET contact_name = '', contact_email = ''
    WHERE j.contact_email = @email AND j.status <> 'pending'
), deleted_invites AS (
    DELETE FROM invites i WHERE i.email = @email AND NOT EXISTS (SELECT FROM open_invites o WHERE o.id = i.id)
)
DELETE FROM users u WHERE u.id = @id;

-- name: DeleteExpiredTokens :exec
WITH deleted_rate_limits AS (
    DELETE FROM rate_limits r WHERE r.expires_at <= @now
), deleted_resets AS (
    DELETE FROM password_resets p WHERE p.expires_at <= @link_cutoff
), deleted_invite_tokens AS (
    DELETE FROM invite_tokens k USING open_invites o WHERE o.id = k.invite_id AND o.expires_at <= @link_cutoff
), deleted_invites AS (
    DELETE FROM invites i WHERE i.expires_at <= @link_cutoff AND NOT EXISTS (SELECT FROM open_invites o WHERE o.id = i.id)
)
DELETE FROM session_tokens t WHERE t.expires_at <= @now;
