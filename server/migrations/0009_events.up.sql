CREATE TABLE events (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL REFERENCES masjids ON DELETE CASCADE,
    title text NOT NULL,
    details text NOT NULL DEFAULT '',
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at)
);
CREATE INDEX ON events (masjid_id, ends_at);
