-- A row exists only for a session whose register was saved. Other sessions derive from schedules.
CREATE TABLE class_sessions (
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    date date NOT NULL,
    register_taken_at timestamptz NOT NULL,
    taken_by uuid NOT NULL,
    PRIMARY KEY (class_id, date),
    UNIQUE (class_id, date, masjid_id),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (taken_by, masjid_id) REFERENCES memberships (id, masjid_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON class_sessions (taken_by);

-- Read statuses from effective_marks, which applies approved absence reports.
CREATE TABLE marks (
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    date date NOT NULL,
    learner_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('present', 'absent', 'late', 'excused')),
    -- NULL for a default mark.
    client_updated_at timestamptz,
    device_id text COLLATE "C" NOT NULL,
    PRIMARY KEY (class_id, date, learner_id),
    FOREIGN KEY (class_id, date, masjid_id) REFERENCES class_sessions (class_id, date, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON marks (learner_id, date) INCLUDE (class_id, status);
CREATE INDEX marks_absences ON marks (class_id, learner_id, date) WHERE status = 'absent';

-- Every explicit mark received. The primary key makes a retry a no-op.
CREATE TABLE mark_events (
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    date date NOT NULL,
    learner_id uuid NOT NULL,
    device_id text COLLATE "C" NOT NULL,
    -- clientUpdatedAt as sent.
    client_updated_at timestamptz NOT NULL,
    -- client_updated_at after correcting a time in the server's future.
    marked_at timestamptz NOT NULL,
    marked_by uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('present', 'absent', 'late', 'excused')),
    PRIMARY KEY (class_id, date, learner_id, device_id, client_updated_at),
    FOREIGN KEY (class_id, date, masjid_id) REFERENCES class_sessions (class_id, date, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (marked_by, masjid_id) REFERENCES memberships (id, masjid_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON mark_events (learner_id);
CREATE INDEX ON mark_events (marked_by);

CREATE TABLE absence_reports (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    learner_id uuid NOT NULL,
    -- NULL covers every class of the learner.
    class_id uuid,
    from_date date NOT NULL,
    to_date date NOT NULL CHECK (to_date >= from_date),
    kind text NOT NULL CHECK (kind IN ('explanation', 'notice')),
    reason text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    reviewer_note text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON absence_reports (learner_id, to_date);
CREATE INDEX ON absence_reports (masjid_id, created_at);

-- One row for each class that a report covers between from_date and to_date.
CREATE VIEW report_coverage AS
SELECT r.id AS report_id, r.learner_id, c.id AS class_id, r.from_date, r.to_date, r.status
FROM absence_reports r
JOIN classes c ON c.masjid_id = r.masjid_id AND (r.class_id IS NULL OR r.class_id = c.id);

-- The one definition of a mark's status: an approved report turns absent into excused.
CREATE VIEW effective_marks AS
SELECT
    m.masjid_id, m.class_id, m.date, m.learner_id, m.client_updated_at,
    m.status AS stored_status,
    (CASE
        WHEN m.status = 'absent' AND (
            SELECT bool_or(r.status = 'approved') FROM report_coverage r
            WHERE r.learner_id = m.learner_id AND r.class_id = m.class_id
                AND m.date BETWEEN r.from_date AND r.to_date
        ) THEN 'excused'
        ELSE m.status
    END)::text AS status
FROM marks m;

-- A date's roster is every learner with a period that contains the date.
CREATE VIEW roster_periods AS
SELECT e.class_id, e.learner_id, e.starts_on, coalesce(e.ends_on, 'infinity')::date AS ends_on
FROM enrolments e
WHERE e.status = 'approved'
UNION ALL
SELECT m.class_id, m.learner_id, m.date, m.date
FROM marks m;
