-- name: InsertFile :exec
INSERT INTO files (key, masjid_id, uploaded_by, name, mime, size_bytes, retain_until)
VALUES (@key, @masjid_id, @uploaded_by, @name, @mime, @size_bytes, @retain_until);

-- name: GetVisibleFile :one
SELECT f.name, f.mime FROM files f
WHERE f.key = @key AND (
    EXISTS (
        SELECT FROM resource_versions v
        JOIN resources r ON r.id = v.resource_id
        WHERE v.file_key = @key AND r.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    ) OR EXISTS (
        SELECT FROM submission_photos p
        JOIN submissions s ON s.id = p.submission_id
        JOIN homework h ON h.id = s.homework_id
        WHERE p.file_key = @key AND (s.learner_id = @membership_id OR (sqlc.arg(is_staff)::boolean AND h.class_id = ANY(sqlc.arg(class_ids)::uuid[])))
    )
);

-- name: LockOwnFiles :many
-- Returns those of file_keys that uploaded_by may attach. The lock keeps DeleteUnusedFiles away from them.
SELECT key FROM files WHERE key = ANY(sqlc.arg(file_keys)::uuid[]) AND uploaded_by = @uploaded_by FOR KEY SHARE;

-- name: DeleteUnusedFiles :many
DELETE FROM files WHERE key = ANY(ARRAY(
    SELECT f.key FROM files f
    WHERE f.retain_until <= @now
        AND NOT EXISTS (SELECT FROM submission_photos p WHERE p.file_key = f.key)
        AND NOT EXISTS (SELECT FROM resource_versions v WHERE v.file_key = f.key)
    LIMIT 100
    FOR UPDATE SKIP LOCKED
))
RETURNING key;
