CREATE TABLE classes (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    name text COLLATE name_order NOT NULL,
    room text NOT NULL DEFAULT '',
    -- The first date with no scheduled session.
    archived_on date,
    created_at timestamptz NOT NULL,
    UNIQUE (id, masjid_id)
);
CREATE INDEX ON classes (masjid_id);

-- A schedule applies from valid_from until the class's next schedule. Every class has at least one.
CREATE TABLE class_schedules (
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    valid_from date NOT NULL,
    weekdays integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}'),
    start_time time NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min > 0),
    PRIMARY KEY (class_id, valid_from)
);

CREATE TABLE class_teachers (
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    teacher_id uuid NOT NULL,
    PRIMARY KEY (class_id, teacher_id),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (teacher_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON class_teachers (teacher_id);

-- starts_on and ends_on are inclusive. A learner has left when an approved enrolment's ends_on is past.
CREATE TABLE enrolments (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    learner_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined')),
    requested_at timestamptz NOT NULL,
    starts_on date NOT NULL,
    ends_on date CHECK (ends_on >= starts_on),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (learner_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON enrolments (class_id);
CREATE INDEX ON enrolments (learner_id);

CREATE TABLE cancellations (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    -- NULL cancels every class of the masjid.
    class_id uuid,
    from_date date NOT NULL,
    to_date date NOT NULL CHECK (to_date >= from_date),
    reason text NOT NULL,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON cancellations (masjid_id, to_date);

-- The classes that a membership may access, each until ends_on inclusive.
CREATE VIEW membership_classes AS
SELECT m.id AS membership_id, c.id AS class_id, 'infinity'::date AS ends_on
FROM memberships m
JOIN classes c ON c.masjid_id = m.masjid_id
WHERE m.role = 'admin'
UNION ALL
SELECT t.teacher_id, t.class_id, 'infinity'::date
FROM class_teachers t
UNION ALL
SELECT e.learner_id, e.class_id, coalesce(e.ends_on, 'infinity')
FROM enrolments e
WHERE e.status = 'approved';

-- Reduces a name to what a search compares. NFKD separates accents, hamzas and vowel marks, which are
-- dropped with tatweel, apostrophes and bidi controls. translate maps the letters that NFKD leaves.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT replace(replace(translate(
        regexp_replace(
            lower(normalize(name, NFKD) COLLATE "und-x-icu"),
            '[\u0300-\u036F\u064B-\u065F\u0670\u0640''`\u2018\u2019\u02BE\u02BF\u200C-\u200F\u202A-\u202E\u2066-\u2069]', '', 'g'
        ),
        U&'øıđðł\0671\0629\06C1\06BE\0649\06CC\06A9', U&'oiddl\0627\0647\0647\0647\064A\064A\0643'
    ), 'æ', 'ae'), 'ß', 'ss')
$$;

ALTER TABLE memberships ADD COLUMN search_name text NOT NULL GENERATED ALWAYS AS (fold_name(display_name)) STORED;
CREATE INDEX ON memberships (masjid_id, display_name, id);
CREATE INDEX enrolments_pending ON enrolments (masjid_id, requested_at) WHERE status = 'pending';
