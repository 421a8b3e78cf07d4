-- An edition is one import. Editions are shared by every masjid.
CREATE TABLE verse_editions (
    kind text NOT NULL CHECK (kind IN ('text', 'translation', 'recitation')),
    language text NOT NULL,
    credit_name text NOT NULL,
    credit_version text NOT NULL,
    credit_url text NOT NULL,
    -- The source file's copyright notice, which its licence requires in every copy.
    notice text NOT NULL,
    PRIMARY KEY (kind, language)
);

CREATE TABLE verse_entries (
    surah integer NOT NULL,
    ayah integer NOT NULL,
    kind text NOT NULL,
    language text NOT NULL,
    -- The source's text byte for byte, or a recitation's media key.
    content text NOT NULL,
    footnotes text NOT NULL,
    PRIMARY KEY (surah, ayah, kind, language),
    FOREIGN KEY (kind, language) REFERENCES verse_editions
);
