-- name: ListNotices :many
SELECT n.id, c.name AS class_name, n.title, left(n.body, 300)::text AS excerpt, author.display_name AS author_name, n.posted_at
FROM notices n
JOIN memberships author ON author.id = n.author_id
LEFT JOIN classes c ON c.id = n.class_id
WHERE n.masjid_id = @masjid_id
    AND (n.class_id = ANY(sqlc.arg(class_ids)::uuid[]) OR (n.class_id IS NULL AND sqlc.arg(includes_masjid_wide)::boolean))
    AND (n.posted_at, n.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY n.posted_at DESC, n.id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: GetNotice :one
SELECT n.*, c.name AS class_name, author.display_name AS author_name
FROM notices n
JOIN memberships author ON author.id = n.author_id
LEFT JOIN classes c ON c.id = n.class_id
WHERE n.id = @id AND n.masjid_id = @masjid_id
    AND (n.class_id = ANY(sqlc.arg(class_ids)::uuid[]) OR (n.class_id IS NULL AND sqlc.arg(includes_masjid_wide)::boolean));

-- name: UpsertNotice :one
-- Returns no row for another author's id.
-- xmax is 0 in an inserted row, and a subquery reads the row as it was before this statement.
INSERT INTO notices AS stored (id, masjid_id, class_id, title, body, author_id, posted_at)
VALUES (@id, @masjid_id, @class_id, @title, @body, @author_id, @posted_at)
ON CONFLICT (id) DO UPDATE
SET class_id = excluded.class_id, title = excluded.title, body = excluded.body,
    edited_at = CASE WHEN stored.title = excluded.title AND stored.body = excluded.body THEN stored.edited_at ELSE excluded.posted_at END
WHERE stored.author_id = excluded.author_id
    AND (stored.class_id = ANY(sqlc.arg(class_ids)::uuid[]) OR (stored.class_id IS NULL AND sqlc.arg(includes_masjid_wide)::boolean))
RETURNING (
    stored.xmax = 0 OR EXISTS (SELECT FROM notices previous WHERE previous.id = stored.id AND previous.class_id IS DISTINCT FROM stored.class_id)
)::boolean AS has_new_audience;

-- name: UpdateNotice :exec
UPDATE notices SET title = @title, body = @body, edited_at = sqlc.arg(now)::timestamptz
WHERE id = @id AND (title <> @title OR body <> @body);

-- name: DeleteNotice :exec
DELETE FROM notices WHERE id = @id;
