-- name: ListCallerMemberships :many
-- Returns no row for an invalid token, and one row with NULL membership columns when no
-- active membership matches. Two rows mean that membership_id was needed and is NULL.
SELECT
    t.user_id, t.expires_at, m.id AS membership_id, m.masjid_id, m.role,
    j.timezone, j.status AS masjid_status,
    ARRAY(
        SELECT DISTINCT mc.class_id FROM membership_classes mc
        WHERE mc.membership_id = m.id
            AND mc.ends_on >= (sqlc.arg(now)::timestamptz AT TIME ZONE j.timezone)::date
    )::uuid[] AS class_ids
FROM session_tokens t
LEFT JOIN memberships m ON m.user_id = t.user_id AND m.status = 'active'
    AND m.id = coalesce(sqlc.narg(membership_id)::uuid, m.id)
LEFT JOIN masjids j ON j.id = m.masjid_id
WHERE t.token_hash = @token_hash AND t.expires_at > sqlc.arg(now)::timestamptz
LIMIT 2;

-- name: InsertSessionToken :exec
INSERT INTO session_tokens (token_hash, user_id, expires_at) VALUES (@token_hash, @user_id, @expires_at);

-- name: ExtendSessionToken :exec
UPDATE session_tokens SET expires_at = @expires_at WHERE token_hash = @token_hash;

-- name: DeleteSessionToken :exec
DELETE FROM session_tokens WHERE token_hash = @token_hash;

-- name: IncrementRateLimit :one
INSERT INTO rate_limits AS r (key_hash, request_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
    request_count = CASE WHEN r.expires_at > sqlc.arg(now)::timestamptz THEN r.request_count + 1 ELSE 1 END,
    expires_at = CASE WHEN r.expires_at > sqlc.arg(now)::timestamptz THEN r.expires_at ELSE excluded.expires_at END
RETURNING request_count;

-- name: DecrementRateLimit :exec
UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = @key_hash;
