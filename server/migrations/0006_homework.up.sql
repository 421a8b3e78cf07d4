CREATE TABLE homework (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    title text NOT NULL,
    instructions text NOT NULL,
    due_at timestamptz NOT NULL,
    allow_photo boolean NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (id, masjid_id),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (created_by, masjid_id) REFERENCES memberships (id, masjid_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON homework (class_id, due_at);
CREATE INDEX ON homework (created_by);

CREATE TABLE submissions (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    homework_id uuid NOT NULL,
    learner_id uuid NOT NULL,
    text text NOT NULL DEFAULT '',
    -- NULL for work that was marked on paper or recited.
    submitted_at timestamptz,
    -- Increases with each change by the learner.
    revision integer NOT NULL DEFAULT 0,
    mark integer CHECK (mark BETWEEN 0 AND 100),
    feedback text NOT NULL DEFAULT '',
    returned_at timestamptz,
    UNIQUE (id, masjid_id),
    UNIQUE (homework_id, learner_id),
    FOREIGN KEY (homework_id, masjid_id) REFERENCES homework (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON submissions (learner_id);
CREATE INDEX submissions_unmarked ON submissions (homework_id) WHERE returned_at IS NULL;

CREATE TABLE submission_photos (
    masjid_id uuid NOT NULL,
    submission_id uuid NOT NULL,
    position integer NOT NULL,
    file_key uuid NOT NULL,
    PRIMARY KEY (submission_id, position),
    FOREIGN KEY (submission_id, masjid_id) REFERENCES submissions (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (file_key, masjid_id) REFERENCES files (key, masjid_id)
);
CREATE INDEX ON submission_photos (file_key);

-- Who is expected to do a homework: those enrolled when it is due, or when it was set if that is later,
-- and anyone with a submission. An erased learner is left out, because their submissions are deleted.
CREATE VIEW homework_learners AS
SELECT h.id AS homework_id, e.learner_id
FROM homework h
JOIN masjids j ON j.id = h.masjid_id
JOIN enrolments e ON e.class_id = h.class_id AND e.status = 'approved'
    AND (greatest(h.due_at, h.created_at) AT TIME ZONE j.timezone)::date BETWEEN e.starts_on AND coalesce(e.ends_on, 'infinity')
JOIN memberships m ON m.id = e.learner_id AND m.display_name <> ''
UNION
SELECT s.homework_id, s.learner_id
FROM submissions s;

CREATE VIEW homework_entries AS
SELECT
    l.homework_id, l.learner_id, m.display_name, s.id AS submission_id, s.submitted_at, s.returned_at, s.mark,
    coalesce(s.submitted_at > h.due_at, false)::boolean AS late,
    coalesce(s.feedback <> '', false)::boolean AS has_feedback
FROM homework_learners l
JOIN homework h ON h.id = l.homework_id
JOIN memberships m ON m.id = l.learner_id
LEFT JOIN submissions s ON s.homework_id = l.homework_id AND s.learner_id = l.learner_id;
