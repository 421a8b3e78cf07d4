-- Orders names by letter regardless of case and accent, and digits by numeric value.
CREATE COLLATION name_order (provider = icu, locale = 'und-u-kn');

CREATE TABLE masjids (
    id uuid PRIMARY KEY,
    name text COLLATE name_order NOT NULL,
    locale text NOT NULL,
    timezone text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended')),
    created_at timestamptz NOT NULL
);

-- A user is a login. The masjid's record of a person is a membership.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    ui_language text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE session_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (user_id);

CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    role text NOT NULL CHECK (role IN ('admin', 'teacher', 'learner')),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    -- Empty once the person's data is erased.
    display_name text COLLATE name_order NOT NULL,
    guardian_contact text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    UNIQUE (id, masjid_id)
);
CREATE INDEX ON memberships (masjid_id);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX memberships_one_staff_role ON memberships (user_id, masjid_id)
WHERE role <> 'learner' AND status <> 'removed';

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
