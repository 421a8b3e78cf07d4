DROP VIEW membership_classes;
DROP TABLE cancellations, enrolments, class_teachers, class_schedules, classes;
