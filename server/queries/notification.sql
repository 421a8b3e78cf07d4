-- name: UpsertDeviceToken :exec
WITH replaced_tokens AS (
    DELETE FROM device_tokens d WHERE d.session_token_hash = @session_token_hash AND d.token <> @token
)
INSERT INTO device_tokens (token, user_id, session_token_hash, platform, categories)
VALUES (@token, @user_id, @session_token_hash, @platform, @categories)
ON CONFLICT (token) DO UPDATE SET
    user_id = excluded.user_id, session_token_hash = excluded.session_token_hash,
    platform = excluded.platform, categories = excluded.categories;

-- name: DeleteDeviceToken :exec
DELETE FROM device_tokens WHERE id = @id;

-- name: ListMasjidDeviceIDs :many
SELECT DISTINCT d.id FROM memberships m JOIN device_tokens d ON d.user_id = m.user_id WHERE m.masjid_id = @masjid_id;

-- name: GetNotificationSubject :one
-- Returns no row once the event no longer stands, or while its masjid is suspended.
SELECT
    j.id AS masjid_id, j.timezone, c.id AS class_id, coalesce(c.name, j.name)::text AS audience_name,
    subject.record_id::uuid AS record_id, reminder.starts_at
FROM (
    SELECT 'homework_set' AS event, h.id, h.masjid_id, h.class_id, h.id AS record_id FROM homework h
    UNION ALL
    SELECT 'homework_returned', s.id, s.masjid_id, sh.class_id, sh.id
    FROM submissions s JOIN homework sh ON sh.id = s.homework_id WHERE s.returned_at IS NOT NULL
    UNION ALL
    SELECT 'notice_posted', n.id, n.masjid_id, n.class_id, n.id FROM notices n
    UNION ALL
    SELECT 'quiz_released', q.id, q.masjid_id, q.class_id, q.id FROM quizzes q WHERE q.released_at IS NOT NULL
    UNION ALL
    SELECT 'class_reminder', r.id, rc.masjid_id, rc.id, rc.id FROM class_reminders r JOIN classes rc ON rc.id = r.class_id
) subject
JOIN masjids j ON j.id = subject.masjid_id AND j.status = 'active'
LEFT JOIN classes c ON c.id = subject.class_id
LEFT JOIN class_reminders reminder ON reminder.id = subject.id
WHERE subject.event = sqlc.arg(event)::text AND subject.id = sqlc.arg(subject_id)::uuid;

-- name: ListNotificationRecipients :many
-- Returns those of device_ids that an event concerns, each with one membership that it concerns.
SELECT DISTINCT ON (d.id) d.id AS device_id, d.token, d.platform, u.ui_language, m.id AS membership_id
FROM device_tokens d
JOIN users u ON u.id = d.user_id
JOIN memberships m ON m.user_id = d.user_id AND m.masjid_id = @masjid_id AND m.status = 'active'
WHERE d.id = ANY(sqlc.arg(device_ids)::uuid[]) AND sqlc.arg(category)::text = ANY(d.categories)
    AND (
        (sqlc.narg(class_id)::uuid IS NULL AND m.role <> 'learner')
        OR EXISTS (SELECT FROM class_teachers t WHERE t.teacher_id = m.id AND t.class_id = sqlc.narg(class_id)::uuid)
        OR EXISTS (
            SELECT FROM enrolments e
            WHERE e.learner_id = m.id AND e.status = 'approved'
                AND e.class_id = coalesce(sqlc.narg(class_id)::uuid, e.class_id)
                AND coalesce(e.ends_on, 'infinity') >= sqlc.arg(today)::date
                AND (sqlc.arg(event)::text <> 'class_reminder' OR e.starts_on <= sqlc.arg(today)::date)
        )
    )
    AND CASE sqlc.arg(event)::text
        WHEN 'homework_set' THEN m.id <> (SELECT h.created_by FROM homework h WHERE h.id = sqlc.arg(subject_id)::uuid)
        WHEN 'homework_returned' THEN m.id = (SELECT s.learner_id FROM submissions s WHERE s.id = sqlc.arg(subject_id)::uuid)
        WHEN 'notice_posted' THEN m.id <> (SELECT n.author_id FROM notices n WHERE n.id = sqlc.arg(subject_id)::uuid)
        WHEN 'quiz_released' THEN m.role <> 'learner'
            OR EXISTS (SELECT FROM attempts a WHERE a.quiz_id = sqlc.arg(subject_id)::uuid AND a.learner_id = m.id)
        WHEN 'class_reminder' THEN true
    END
ORDER BY d.id, m.role = 'learner', m.display_name, m.id;

-- name: ListReminderCandidates :many
-- Returns the classes with any schedule that starts in the next lead_minutes, whatever its dates.
SELECT j.timezone, array_agg(DISTINCT c.id)::uuid[] AS class_ids
FROM masjids j
JOIN classes c ON c.masjid_id = j.id
JOIN class_schedules s ON s.class_id = c.id
WHERE s.start_time - (sqlc.arg(now)::timestamptz AT TIME ZONE j.timezone)::time
    BETWEEN interval '0' AND sqlc.arg(lead_minutes)::int * interval '1 minute'
GROUP BY j.timezone;

-- name: ClaimClassReminders :many
-- Returns a reminder id for each of the sessions that no transaction has claimed before.
INSERT INTO class_reminders AS r (class_id, starts_at)
SELECT (session ->> 'classId')::uuid, (session ->> 'startsAt')::timestamptz
FROM jsonb_array_elements(sqlc.arg(sessions)::jsonb) session
ORDER BY 1
ON CONFLICT (class_id) DO UPDATE SET id = excluded.id, starts_at = excluded.starts_at
WHERE r.starts_at <> excluded.starts_at
RETURNING r.id;
