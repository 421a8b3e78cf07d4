-- name: ListVerseEntries :many
SELECT entry.kind, entry.language, content, footnotes, credit_name, credit_version, credit_url
FROM verse_entries entry
JOIN verse_editions USING (kind, language)
WHERE surah = @surah AND ayah = @ayah
ORDER BY entry.language;

-- name: GetOpeningVerseText :one
SELECT coalesce(min(content), '')::text FROM verse_entries WHERE surah = 1 AND ayah = 1 AND kind = 'text';

-- name: UpsertVerseEdition :exec
-- The row lock serialises imports of one edition.
INSERT INTO verse_editions (kind, language, credit_name, credit_version, credit_url, notice)
VALUES (@kind, @language, @credit_name, @credit_version, @credit_url, @notice)
ON CONFLICT (kind, language) DO UPDATE
SET credit_name = excluded.credit_name, credit_version = excluded.credit_version,
    credit_url = excluded.credit_url, notice = excluded.notice;

-- name: DeleteVerseEntries :many
DELETE FROM verse_entries WHERE kind = @kind AND language = @language RETURNING content;

-- name: InsertVerseEntries :exec
INSERT INTO verse_entries (surah, ayah, kind, language, content, footnotes)
SELECT entry.surah, entry.ayah, @kind, @language, entry.content, entry.footnotes
FROM jsonb_to_recordset(@entries::jsonb) AS entry (surah integer, ayah integer, content text, footnotes text);
