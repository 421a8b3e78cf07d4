-- name: ListCurrentResourceVersions :many
SELECT * FROM resource_version_details
WHERE class_id = @class_id AND version = current_version
ORDER BY topic = '', topic, title, resource_id;

-- name: ListVisibleResourceVersions :many
SELECT * FROM resource_version_details
WHERE resource_id = @resource_id AND class_id = ANY(sqlc.arg(class_ids)::uuid[])
ORDER BY version DESC;

-- name: CountClassResources :one
SELECT count(*)::int FROM resources WHERE class_id = @class_id;

-- name: UpsertResource :execrows
-- AppendResourceVersion raises current_version to 1 in the same transaction.
INSERT INTO resources AS stored (id, masjid_id, class_id, topic, title, kind, current_version)
VALUES (@id, @masjid_id, @class_id, @topic, @title, @kind, 0)
ON CONFLICT (id) DO UPDATE SET topic = excluded.topic, title = excluded.title, kind = excluded.kind
WHERE stored.class_id = excluded.class_id AND (stored.kind = excluded.kind OR stored.current_version = 1);

-- name: LockResource :one
SELECT class_id, kind FROM resources WHERE id = @id FOR UPDATE;

-- name: AppendResourceVersion :exec
-- The caller holds the resource's lock. A known id replaces that version's source.
WITH inserted AS (
    INSERT INTO resource_versions AS stored (id, masjid_id, resource_id, version, file_key, url, uploaded_at)
    SELECT @id, r.masjid_id, r.id, r.current_version + 1, sqlc.narg(file_key), sqlc.narg(url), @now
    FROM resources r WHERE r.id = @resource_id
    ON CONFLICT (id) DO UPDATE SET file_key = excluded.file_key, url = excluded.url WHERE stored.resource_id = excluded.resource_id
    RETURNING resource_id, version
)
UPDATE resources SET current_version = greatest(current_version, inserted.version) FROM inserted WHERE resources.id = inserted.resource_id;

-- name: UpdateResource :exec
UPDATE resources SET title = @title, topic = @topic WHERE id = @id;

-- name: DeleteResource :exec
DELETE FROM resources WHERE id = @id;
