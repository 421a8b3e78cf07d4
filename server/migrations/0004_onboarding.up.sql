ALTER TABLE masjids
    ADD COLUMN contact_name text NOT NULL DEFAULT '',
    ADD COLUMN contact_email text NOT NULL DEFAULT '';

-- An invite attaches membership_id to whoever redeems one of its tokens.
CREATE TABLE invites (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    membership_id uuid NOT NULL,
    email text NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at timestamptz,
    revoked_at timestamptz,
    FOREIGN KEY (membership_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON invites (membership_id);
CREATE INDEX ON invites (masjid_id);
