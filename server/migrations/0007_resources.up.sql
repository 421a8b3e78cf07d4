CREATE TABLE resources (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    class_id uuid NOT NULL,
    topic text COLLATE name_order NOT NULL,
    title text COLLATE name_order NOT NULL,
    kind text NOT NULL CHECK (kind IN ('file', 'link')),
    current_version integer NOT NULL DEFAULT 1,
    UNIQUE (id, masjid_id),
    FOREIGN KEY (class_id, masjid_id) REFERENCES classes (id, masjid_id) ON DELETE CASCADE
);
CREATE INDEX ON resources (class_id);

CREATE TABLE resource_versions (
    id uuid PRIMARY KEY,
    masjid_id uuid NOT NULL,
    resource_id uuid NOT NULL,
    version integer NOT NULL,
    file_key uuid,
    url text,
    uploaded_at timestamptz NOT NULL,
    CHECK ((file_key IS NULL) <> (url IS NULL)),
    UNIQUE (resource_id, version),
    FOREIGN KEY (resource_id, masjid_id) REFERENCES resources (id, masjid_id) ON DELETE CASCADE,
    FOREIGN KEY (file_key, masjid_id) REFERENCES files (key, masjid_id)
);
CREATE INDEX ON resource_versions (file_key);

CREATE VIEW resource_version_details AS
SELECT
    r.id AS resource_id, r.class_id, r.topic, r.title, r.kind, r.current_version,
    v.version, v.uploaded_at, v.url, v.file_key, f.name AS file_name, f.mime, f.size_bytes
FROM resources r
JOIN resource_versions v ON v.resource_id = r.id
LEFT JOIN files f ON f.key = v.file_key;
