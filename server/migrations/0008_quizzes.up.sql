-- A quiz with no schedule is a draft. Scheduled, open and closed derive from the clock.
CREATE TABLE quizzes (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    title text NOT NULL,
    instructions text NOT NULL DEFAULT '',
    opens_at timestamptz,
    closes_at timestamptz,
    released_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (id, masjid_id),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON quizzes (class_id, created_at);

CREATE TABLE attempts (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    quiz_id uuid NOT NULL,
    learner_id uuid NOT NULL,
    submitted_at timestamptz NOT NULL,
    UNIQUE (quiz_id, learner_id),
    FOREIGN KEY (quiz_id, masjid_id) REFERENCES quizzes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON attempts (learner_id);

CREATE TABLE questions (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    quiz_id uuid NOT NULL,
    position integer NOT NULL,
    type text NOT NULL CHECK (type IN ('single', 'multi', 'free')),
    prompt text NOT NULL,
    options text[] NOT NULL,
    -- Indexes into options, ascending.
    correct_options integer[] NOT NULL,
    points integer NOT NULL CHECK (points > 0),
    UNIQUE (id, masjid_id),
    FOREIGN KEY (quiz_id, masjid_id) REFERENCES quizzes (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON questions (quiz_id);

-- An attempt has one answer for each question, blank ones included.
CREATE TABLE answers (
    masjid_id uuid NOT NULL,
    attempt_id uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
    question_id uuid NOT NULL,
    -- Ascending, so that array equality with correct_options is set equality.
    selected_options integer[] NOT NULL,
    text text NOT NULL,
    manual_score integer CHECK (manual_score >= 0),
    is_unmarked boolean NOT NULL GENERATED ALWAYS AS (text <> '' AND manual_score IS NULL) STORED,
    PRIMARY KEY (attempt_id, question_id),
    FOREIGN KEY (question_id, masjid_id) REFERENCES questions (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON answers (question_id, is_unmarked);

-- An automatic score is derived, so it follows a corrected answer key. An unmarked answer counts 0.
CREATE VIEW scored_answers AS
SELECT
    a.attempt_id, a.question_id, a.selected_options, a.text, a.is_unmarked,
    (CASE
        WHEN q.type = 'free' THEN coalesce(a.manual_score, 0)
        WHEN a.selected_options = q.correct_options THEN q.points
        ELSE 0
    END)::integer AS score
FROM answers a
JOIN questions q ON q.id = a.question_id;

-- The learners who are enrolled on a quiz's closing date and have no attempt. An erased learner is
-- left out, because their attempts are deleted.
CREATE VIEW quiz_missing_learners AS
SELECT DISTINCT z.id AS quiz_id, e.learner_id
FROM quizzes z
JOIN masjids j ON j.id = z.masjid_id
JOIN enrolments e ON e.class_id = z.class_id AND e.status = 'approved'
    AND (z.closes_at AT TIME ZONE j.timezone)::date BETWEEN e.starts_on AND coalesce(e.ends_on, 'infinity')
JOIN memberships m ON m.id = e.learner_id AND m.display_name <> ''
WHERE NOT EXISTS (SELECT 1 FROM attempts t WHERE t.quiz_id = z.id AND t.learner_id = e.learner_id);
