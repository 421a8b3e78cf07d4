DROP TABLE submission_photos, submissions, homework;
