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

-- name: DeleteExpiredTokens :exec
WITH deleted_rate_limits AS (
    DELETE FROM rate_limits r WHERE r.expires_at <= @now
)
DELETE FROM session_tokens t WHERE t.expires_at <= @now;
