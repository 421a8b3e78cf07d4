import type { SqlDatabase } from '../../platform/storage';

/** The migration at index N takes `user_version` from N to N + 1. Append; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE cached_responses (
    scope TEXT NOT NULL,
    key TEXT NOT NULL,
    body TEXT NOT NULL,
    read_at_ms INTEGER NOT NULL,
    PRIMARY KEY (scope, key)
  );
  CREATE TABLE draft_marks (
    user_id TEXT NOT NULL,
    membership_id TEXT NOT NULL,
    class_id TEXT NOT NULL,
    date TEXT NOT NULL,
    learner_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    status TEXT NOT NULL,
    client_updated_at TEXT NOT NULL,
    PRIMARY KEY (user_id, membership_id, class_id, date, learner_id)
  );
  CREATE TABLE queued_registers (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    membership_id TEXT NOT NULL,
    class_id TEXT NOT NULL,
    date TEXT NOT NULL,
    class_name TEXT NOT NULL,
    version INTEGER NOT NULL DEFAULT 1,
    rejection_code TEXT,
    UNIQUE (user_id, membership_id, class_id, date)
  );
  CREATE TABLE pending_marks (
    register_id INTEGER NOT NULL,
    learner_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    status TEXT NOT NULL,
    client_updated_at TEXT,
    PRIMARY KEY (register_id, learner_id)
  );
  CREATE TABLE mark_conflicts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    membership_id TEXT NOT NULL,
    class_id TEXT NOT NULL,
    date TEXT NOT NULL,
    class_name TEXT NOT NULL,
    display_name TEXT NOT NULL,
    sent_status TEXT NOT NULL,
    stored_status TEXT
  );
  CREATE TABLE form_drafts (
    user_id TEXT NOT NULL,
    membership_id TEXT NOT NULL,
    key TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (user_id, membership_id, key)
  );
  `,
  'ALTER TABLE form_drafts ADD COLUMN missing_since_ms INTEGER',
];

/** Applies each pending migration in its own transaction. */
export function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): void {
  const [row] = database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  migrations.forEach((sql, index) => {
    if (index >= storedVersion) {
      database.runInTransaction(() =>
        database.runScript(`${sql}; PRAGMA user_version = ${index + 1};`),
      );
    }
  });
}
