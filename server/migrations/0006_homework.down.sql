DROP VIEW homework_entries, homework_learners;
DROP TABLE submission_photos, submissions, homework;
