CREATE TABLE notices (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    -- NULL addresses the whole masjid.
    class_id uuid,
    title text NOT NULL,
    body text NOT NULL,
    author_id uuid NOT NULL,
    posted_at timestamptz NOT NULL,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (author_id, masjid_id) REFERENCES memberships (id, masjid_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON notices (masjid_id, posted_at);
CREATE INDEX ON notices (class_id, posted_at);
CREATE INDEX ON notices (author_id);

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Revoking the session token that registered a device stops its notifications.
    session_token_hash bytea NOT NULL REFERENCES session_tokens ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    categories text[] NOT NULL
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_token_hash);
