DROP VIEW membership_classes;
DROP TABLE cancellations, enrolments, class_teachers, class_schedules, classes;
DROP INDEX memberships_masjid_id_display_name_id_idx;
ALTER TABLE memberships DROP COLUMN search_name;
DROP FUNCTION fold_name;
