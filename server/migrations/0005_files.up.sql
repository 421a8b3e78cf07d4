-- A row has no foreign key, so that it outlives its uploader and masjid until its object is deleted.
CREATE TABLE files (
    key uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    uploaded_by uuid NOT NULL,
    name text NOT NULL,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    -- After this instant the file is deleted as soon as nothing refers to it.
    retain_until timestamptz NOT NULL,
    UNIQUE (key, masjid_id)
);
CREATE INDEX ON files (uploaded_by);
CREATE INDEX ON files (masjid_id);
