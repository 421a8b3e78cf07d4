-- name: ResolveAppLink :one
SELECT
    'invite'::text AS kind, i.id AS subject_id, j.name::text AS masjid_name,
    CASE
        WHEN i.used_at IS NOT NULL THEN 'used'
        WHEN NOT EXISTS (SELECT FROM open_invites o WHERE o.id = i.id) THEN 'revoked'
        WHEN i.expires_at <= sqlc.arg(now)::timestamptz THEN 'expired'
        ELSE j.status
    END::text AS status
FROM invite_tokens t
JOIN invites i ON i.id = t.invite_id
JOIN masjids j ON j.id = i.masjid_id
WHERE t.token_hash = @token_hash
UNION ALL
SELECT 'join', l.id, j.name, CASE WHEN l.is_revoked THEN 'revoked' ELSE j.status END
FROM join_links l
JOIN masjids j ON j.id = l.masjid_id
WHERE l.code = @code
UNION ALL
SELECT 'reset', r.user_id, '',
    CASE WHEN r.is_used THEN 'used' WHEN r.expires_at <= sqlc.arg(now)::timestamptz THEN 'expired' ELSE 'active' END
FROM password_resets r
WHERE r.token_hash = @token_hash;

-- name: InsertInvitedMembership :exec
INSERT INTO memberships (id, masjid_id, role, status, display_name, created_at)
VALUES (@id, @masjid_id, @role, 'invited', @display_name, @now);

-- name: InsertInvite :one
-- With no @class_id, the invite takes the class of the one that it revokes.
WITH revoked_invites AS (
    UPDATE invites i SET revoked_at = sqlc.arg(now)::timestamptz
    WHERE i.membership_id = @membership_id AND i.id <> @id AND i.used_at IS NULL AND i.revoked_at IS NULL
    RETURNING i.class_id
)
INSERT INTO invites (id, masjid_id, membership_id, email, class_id, created_at, expires_at)
VALUES (
    @id, @masjid_id, @membership_id, @email, coalesce(sqlc.narg(class_id)::uuid, (SELECT r.class_id FROM revoked_invites r LIMIT 1)),
    sqlc.arg(now)::timestamptz, @expires_at
)
ON CONFLICT (id) DO NOTHING
RETURNING id;

-- name: AssignInvitedStaff :exec
INSERT INTO class_teachers (masjid_id, class_id, teacher_id)
SELECT i.masjid_id, i.class_id, i.membership_id FROM open_invites i
WHERE i.id = @invite_id AND i.role <> 'learner' AND i.class_id IS NOT NULL
ON CONFLICT DO NOTHING;
