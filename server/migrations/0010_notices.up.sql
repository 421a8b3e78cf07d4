CREATE TABLE notices (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    -- NULL addresses the whole masjid.
    class_id uuid,
    title text NOT NULL,
    body text NOT NULL,
    author_id uuid NOT NULL,
    posted_at timestamptz NOT NULL,
    edited_at timestamptz,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (author_id, masjid_id) REFERENCES memberships (id, masjid_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON notices (masjid_id, posted_at);
CREATE INDEX ON notices (class_id, posted_at);
CREATE INDEX ON notices (author_id);

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    -- Jobs refer to a device by id, so that their arguments hold no token.
    id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Revoking the session token that registered a device stops its notifications.
    session_token_hash bytea NOT NULL REFERENCES session_tokens ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    categories text[] NOT NULL
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_token_hash);

-- The latest session of each class whose reminder has been enqueued. id changes with starts_at.
CREATE TABLE class_reminders (
    class_id uuid PRIMARY KEY REFERENCES classes ON DELETE CASCADE,
    id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    starts_at timestamptz NOT NULL
);
