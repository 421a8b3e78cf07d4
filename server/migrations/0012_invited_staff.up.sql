-- Invited staff teach their invite's class from when it is issued, so that the office can see and change it.
INSERT INTO class_teachers (masjid_id, class_id, teacher_id)
SELECT i.masjid_id, i.class_id, i.membership_id
FROM open_invites i
JOIN classes c ON c.id = i.class_id AND c.archived_on IS NULL
WHERE i.role <> 'learner'
ON CONFLICT DO NOTHING;
