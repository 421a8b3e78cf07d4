-- name: InsertMasjidRegistration :execrows
-- Inserts nothing for a repeat of a request that is still waiting.
INSERT INTO masjids (id, name, locale, timezone, status, created_at, contact_name, contact_email)
SELECT @id, sqlc.arg(name)::text, @locale, @timezone, 'pending', @now, @contact_name, sqlc.arg(contact_email)::text
WHERE NOT EXISTS (
    SELECT FROM masjids j
    WHERE j.status = 'pending' AND NOT j.is_declined AND j.name = sqlc.arg(name)::text AND j.contact_email = sqlc.arg(contact_email)::text
);

-- name: GetMasjidRegistration :one
SELECT * FROM masjids WHERE id = @id;

-- name: LockMasjidRegistration :one
SELECT * FROM masjids WHERE id = @id AND NOT is_declined FOR NO KEY UPDATE;

-- name: ListMasjidRegistrations :many
SELECT * FROM masjids WHERE status = ANY(sqlc.arg(statuses)::text[]) AND NOT is_declined ORDER BY created_at, id;

-- name: SetMasjidStatus :exec
UPDATE masjids SET status = @status WHERE id = @id;

-- name: DeclineMasjidRegistration :exec
UPDATE masjids SET is_declined = true WHERE id = @id;

-- name: DeleteMasjid :exec
WITH expired_files AS (
    UPDATE files f SET retain_until = @now WHERE f.masjid_id = @id
), deleted_users AS (
    DELETE FROM users u
    WHERE u.id IN (SELECT m.user_id FROM memberships m WHERE m.masjid_id = @id)
        AND NOT EXISTS (SELECT FROM memberships o WHERE o.user_id = u.id AND o.masjid_id <> @id AND o.status <> 'removed')
)
DELETE FROM masjids j WHERE j.id = @id;
