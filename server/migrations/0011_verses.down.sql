DROP TABLE verse_entries, verse_editions;
