-- name: EraseMembership :exec
-- Marks stay as the masjid's record, and so do approved reports, which excuse them.
WITH deleted_submissions AS (
    DELETE FROM submissions s WHERE s.learner_id = @membership_id
), deleted_attempts AS (
    DELETE FROM attempts a WHERE a.learner_id = @membership_id
), deleted_invites AS (
    DELETE FROM invites i WHERE i.membership_id = @membership_id
), deleted_reports AS (
    DELETE FROM absence_reports r WHERE r.learner_id = @membership_id AND r.status <> 'approved'
), erased_reports AS (
    UPDATE absence_reports r SET reason = '', reviewer_note = '' WHERE r.learner_id = @membership_id AND r.status = 'approved'
), expired_files AS (
    UPDATE files f SET retain_until = @now WHERE f.uploaded_by = @membership_id
)
UPDATE memberships m SET display_name = '', guardian_contact = '', user_id = NULL WHERE m.id = @membership_id;

-- name: EraseMembershipLogin :exec
-- Deletes a login with no other membership. One that is named after this membership takes another's name.
WITH erased AS (
    SELECT m.user_id, m.search_name, (
        SELECT o.display_name FROM memberships o
        WHERE o.user_id = m.user_id AND o.id <> m.id AND o.status <> 'removed'
        ORDER BY o.role = 'learner', o.created_at, o.id
        LIMIT 1
    ) AS other_name
    FROM memberships m WHERE m.id = @membership_id
), deleted_user AS (
    DELETE FROM users d USING erased e WHERE d.id = e.user_id AND e.other_name IS NULL
)
UPDATE users u SET display_name = e.other_name
FROM erased e WHERE u.id = e.user_id AND e.other_name IS NOT NULL AND fold_name(u.display_name) = e.search_name;

-- name: LockUnerasedMembership :one
SELECT id FROM memberships WHERE id = @id AND masjid_id = @masjid_id AND display_name <> '' FOR SHARE;

-- name: RemoveMembership :exec
-- Enrolments end yesterday. One that has not started by then is deleted.
WITH deleted_assignments AS (
    DELETE FROM class_teachers t WHERE t.teacher_id = @membership_id
), deleted_enrolments AS (
    DELETE FROM enrolments e
    WHERE e.learner_id = @membership_id AND (e.status <> 'approved' OR e.starts_on >= sqlc.arg(today)::date)
), ended_enrolments AS (
    UPDATE enrolments e SET ends_on = least(e.ends_on, sqlc.arg(today)::date - 1)
    WHERE e.learner_id = @membership_id AND e.status = 'approved' AND e.starts_on < sqlc.arg(today)::date
), revoked_invites AS (
    UPDATE invites i SET revoked_at = sqlc.arg(now)::timestamptz WHERE i.membership_id = @membership_id AND i.used_at IS NULL
)
UPDATE memberships m SET status = 'removed' WHERE m.id = @membership_id;

-- name: LockActiveAdmins :many
SELECT id FROM memberships
WHERE masjid_id = @masjid_id AND role = 'admin' AND status = 'active' AND user_id IS NOT NULL
ORDER BY id
FOR NO KEY UPDATE;
