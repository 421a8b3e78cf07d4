DROP TABLE attempts, quizzes;
