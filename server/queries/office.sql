-- name: GetOfficeSummary :one
SELECT
    (SELECT count(*) FROM classes c WHERE c.masjid_id = j.id AND c.archived_on IS NULL)::int AS class_count,
    (
        SELECT count(*) FROM memberships m WHERE m.masjid_id = j.id AND m.role <> 'learner' AND m.status <> 'removed'
    )::int AS staff_count,
    (
        SELECT count(*) FROM memberships m
        WHERE m.masjid_id = j.id AND m.role = 'learner' AND m.status <> 'removed' AND m.id NOT IN (
            SELECT e.learner_id FROM enrolments e
            WHERE e.class_id = ANY(sqlc.arg(class_ids)::uuid[])
            GROUP BY e.learner_id
            HAVING bool_and(e.status <> 'approved')
        )
    )::int AS learner_count,
    EXISTS (SELECT FROM class_sessions s WHERE s.class_id = ANY(sqlc.arg(class_ids)::uuid[])) AS has_registers,
    ARRAY(
        SELECT e.requested_at FROM enrolments e WHERE e.masjid_id = j.id AND e.status = 'pending' ORDER BY e.requested_at
    )::timestamptz[] AS pending_request_times,
    (SELECT count(*) FROM absence_reports r WHERE r.masjid_id = j.id AND r.status = 'pending')::int AS pending_report_count,
    (
        SELECT count(*) FROM absence_reports r
        WHERE r.masjid_id = j.id AND r.status = 'pending' AND sqlc.arg(today)::date BETWEEN r.from_date AND r.to_date
    )::int AS pending_report_count_today
FROM masjids j
WHERE j.id = @masjid_id;

-- name: UpdateMasjidSettings :exec
UPDATE masjids SET name = @name, timezone = @timezone WHERE id = @id;
