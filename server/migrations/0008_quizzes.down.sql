DROP VIEW quiz_missing_learners, scored_answers;
DROP TABLE answers, questions, attempts, quizzes;
