ALTER TABLE masjids
    ADD COLUMN contact_name text NOT NULL DEFAULT '',
    ADD COLUMN contact_email text NOT NULL DEFAULT '',
    -- A declined request keeps the status 'pending' until its contact is told, and is then deleted.
    ADD COLUMN is_declined boolean NOT NULL DEFAULT false;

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
    -- The class that the person teaches or is enrolled in once they accept.
    class_id uuid,
    is_undeliverable boolean NOT NULL DEFAULT false,
    FOREIGN KEY (membership_id, masjid_id) REFERENCES memberships (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE SET NULL (class_id)
);
CREATE INDEX ON invites (membership_id);
CREATE INDEX ON invites (masjid_id, created_at, id);

-- The invites that can be accepted, or resent if they have expired.
CREATE VIEW open_invites AS
SELECT
    i.id, i.masjid_id, i.membership_id, i.email, i.created_at, i.expires_at, i.class_id, i.is_undeliverable,
    m.role, m.display_name, m.status AS membership_status
FROM invites i
JOIN memberships m ON m.id = i.membership_id
WHERE i.used_at IS NULL AND i.revoked_at IS NULL AND m.user_id IS NULL AND m.status <> 'removed';

-- Each attempt to mail an invite adds a token.
CREATE TABLE invite_tokens (
    token_hash bytea PRIMARY KEY,
    invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE
);
CREATE INDEX ON invite_tokens (invite_id);

CREATE TABLE join_links (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    -- Not hashed, because admins share it repeatedly and it grants only a pending enrolment.
    code text NOT NULL UNIQUE,
    -- NULL offers every class.
    class_id uuid,
    created_at timestamptz NOT NULL,
    is_revoked boolean NOT NULL DEFAULT false,
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON join_links (masjid_id, created_at, id);

-- The enrolments asked for through a join link, until the learner dismisses the answer.
CREATE TABLE join_enrolments (
    enrolment_id uuid PRIMARY KEY REFERENCES enrolments ON DELETE CASCADE
);

CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    is_used boolean NOT NULL DEFAULT false
);
CREATE INDEX ON password_resets (user_id);
