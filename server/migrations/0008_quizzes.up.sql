-- A quiz with no schedule is a draft. Scheduled, open and closed derive from the clock.
CREATE TABLE quizzes (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    title text NOT NULL,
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
