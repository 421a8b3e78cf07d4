-- name: InsertQuiz :exec
INSERT INTO quizzes (id, masjid_id, class_id, title, created_at)
VALUES (@id, @masjid_id, @class_id, @title, @now)
ON CONFLICT DO NOTHING;

-- name: GetQuiz :one
-- A learner who has left a class keeps the quizzes for which they have an attempt.
SELECT z.* FROM quizzes z
WHERE z.id = @id AND (z.opens_at IS NOT NULL OR sqlc.arg(includes_drafts)::boolean) AND (
    z.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR z.id = ANY(ARRAY(SELECT o.quiz_id FROM attempts o WHERE o.learner_id = @membership_id))
);

-- name: LockQuizForUpdate :exec
SELECT 1 FROM quizzes WHERE id = @id AND masjid_id = @masjid_id FOR UPDATE;

-- name: LockQuizForShare :exec
SELECT 1 FROM quizzes WHERE id = @id AND masjid_id = @masjid_id FOR SHARE;

-- name: UpdateQuiz :exec
UPDATE quizzes SET title = @title, instructions = @instructions, opens_at = @opens_at, closes_at = @closes_at WHERE id = @id;

-- name: CloseQuiz :exec
UPDATE quizzes SET closes_at = least(closes_at, sqlc.arg(now)::timestamptz) WHERE id = @id;

-- name: ReleaseQuiz :exec
UPDATE quizzes SET closes_at = least(closes_at, sqlc.arg(now)::timestamptz), released_at = sqlc.arg(now)::timestamptz WHERE id = @id;

-- name: DeleteQuiz :exec
DELETE FROM quizzes WHERE id = @id;

-- name: ListClassQuizIDs :many
SELECT id FROM quizzes
WHERE class_id = @class_id AND (opens_at IS NOT NULL OR sqlc.arg(includes_drafts)::boolean)
    AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListCurrentQuizIDs :many
-- With EXISTS in place of the scalar subquery, the prepared plan hashes every masjid's attempts.
SELECT z.id FROM quizzes z
WHERE (
    z.class_id = ANY(sqlc.arg(class_ids)::uuid[])
    OR z.id = ANY(ARRAY(SELECT o.quiz_id FROM attempts o WHERE o.learner_id = @membership_id))
) AND (
    z.closes_at > sqlc.arg(now)::timestamptz
    OR z.released_at > sqlc.arg(released_after)::timestamptz
    OR (z.released_at IS NULL AND (SELECT true FROM attempts t WHERE t.quiz_id = z.id LIMIT 1))
);

-- name: ListQuizSummaries :many
-- The attempt columns are those of @membership_id.
SELECT
    sqlc.embed(z), c.name AS class_name, own.id AS attempt_id, own.submitted_at,
    (SELECT coalesce(sum(s.score), 0) FROM scored_answers s WHERE s.attempt_id = own.id)::int AS score,
    (SELECT count(*) FROM questions q WHERE q.quiz_id = z.id)::int AS question_count,
    (SELECT coalesce(sum(q.points), 0) FROM questions q WHERE q.quiz_id = z.id)::int AS total_points,
    (SELECT count(*) FROM attempts t WHERE t.quiz_id = z.id)::int AS attempt_count,
    (SELECT count(*) FROM quiz_missing_learners l WHERE l.quiz_id = z.id)::int AS missing_count,
    (SELECT count(*) FROM questions q JOIN answers a ON a.question_id = q.id WHERE q.quiz_id = z.id AND a.is_unmarked)::int AS unmarked_count
FROM quizzes z
JOIN classes c ON c.id = z.class_id
LEFT JOIN attempts own ON own.quiz_id = z.id AND own.learner_id = @membership_id
WHERE z.id = ANY(sqlc.arg(ids)::uuid[]) AND (z.class_id = ANY(sqlc.arg(class_ids)::uuid[]) OR own.id IS NOT NULL)
    AND (z.opens_at IS NOT NULL OR sqlc.arg(includes_drafts)::boolean)
ORDER BY z.created_at DESC, z.id DESC;

-- name: ListQuizQuestions :many
SELECT * FROM questions WHERE quiz_id = @quiz_id ORDER BY position;

-- name: GetQuizQuestion :one
SELECT * FROM questions WHERE id = @id AND quiz_id = @quiz_id;

-- name: ReplaceQuizQuestions :exec
-- @questions is a JSON array of the API's QuizQuestion.
WITH upserted AS (
    INSERT INTO questions (id, masjid_id, quiz_id, position, type, prompt, options, correct_options, points)
    SELECT q.id, @masjid_id, @quiz_id, element.position, q.type, q.prompt, q.options, q."correctOptions", q.points
    FROM jsonb_array_elements(sqlc.arg(questions)::jsonb) WITH ORDINALITY AS element(value, position),
        jsonb_to_record(element.value) AS q(id uuid, type text, prompt text, options text[], "correctOptions" integer[], points integer)
    ON CONFLICT (id) DO UPDATE SET position = excluded.position, correct_options = excluded.correct_options, points = excluded.points
    RETURNING id
)
DELETE FROM questions d WHERE d.quiz_id = @quiz_id AND d.id NOT IN (SELECT u.id FROM upserted u);

-- name: InsertQuizAttempt :execrows
INSERT INTO attempts (id, masjid_id, quiz_id, learner_id, submitted_at)
VALUES (@id, @masjid_id, @quiz_id, @learner_id, @now)
ON CONFLICT DO NOTHING;

-- name: HasQuizAttempts :one
SELECT EXISTS (SELECT 1 FROM attempts WHERE quiz_id = @quiz_id);

-- name: GetQuizAttemptID :one
SELECT id FROM attempts WHERE quiz_id = @quiz_id AND learner_id = @learner_id;

-- name: InsertQuizAnswers :exec
-- @answers is a JSON array of the API's QuizAnswerInput.
INSERT INTO answers (masjid_id, attempt_id, question_id, selected_options, text)
SELECT @masjid_id, @attempt_id, a."questionId", a."selectedOptions", a.text
FROM jsonb_to_recordset(sqlc.arg(answers)::jsonb) AS a("questionId" uuid, "selectedOptions" integer[], text text);

-- name: GetQuizAttempt :one
SELECT t.submitted_at, m.display_name
FROM attempts t
JOIN memberships m ON m.id = t.learner_id
WHERE t.id = @id AND t.quiz_id = @quiz_id AND (t.learner_id = @membership_id OR sqlc.arg(is_staff)::boolean);

-- name: ListQuizAttemptAnswers :many
SELECT s.question_id, s.selected_options, s.text, s.is_unmarked, s.score, q.type
FROM scored_answers s
JOIN questions q ON q.id = s.question_id
WHERE s.attempt_id = @attempt_id
ORDER BY q.position;

-- name: ListQuizTextAnswers :many
-- A new attempt sorts last, so it does not replace the answer that is being marked.
SELECT a.attempt_id, m.display_name, a.text, a.manual_score
FROM answers a
JOIN attempts t ON t.id = a.attempt_id
JOIN memberships m ON m.id = t.learner_id
WHERE a.question_id = @question_id AND a.text <> ''
ORDER BY t.submitted_at, m.display_name, t.id;

-- name: SetQuizAnswerScore :execrows
UPDATE answers SET manual_score = sqlc.arg(score)::int WHERE attempt_id = @attempt_id AND question_id = @question_id AND text <> '';

-- name: CountUnmarkedQuizAnswers :one
SELECT count(*) FROM questions q JOIN answers a ON a.question_id = q.id WHERE q.quiz_id = @quiz_id AND a.is_unmarked;

-- name: ListQuizAttemptResults :many
SELECT t.id, m.display_name, t.submitted_at, sum(s.score)::int AS score, (count(*) FILTER (WHERE s.is_unmarked))::int AS unmarked_count
FROM attempts t
JOIN memberships m ON m.id = t.learner_id
JOIN scored_answers s ON s.attempt_id = t.id
WHERE t.quiz_id = @quiz_id
GROUP BY t.id, m.id
ORDER BY m.display_name, t.id;

-- name: ListQuizMissingLearners :many
SELECT m.id, m.display_name
FROM quiz_missing_learners l
JOIN memberships m ON m.id = l.learner_id
WHERE l.quiz_id = @quiz_id
ORDER BY m.display_name, m.id;

-- name: CountQuizAnswersByOutcome :many
SELECT s.question_id, s.selected_options, s.score, s.is_unmarked, count(*)::int AS answer_count
FROM attempts t
JOIN scored_answers s ON s.attempt_id = t.id
WHERE t.quiz_id = @quiz_id
GROUP BY s.question_id, s.selected_options, s.score, s.is_unmarked;
