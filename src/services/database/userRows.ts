import type { SqlDatabase } from '../../platform/storage';

const USER_TABLES = [
  'queued_registers',
  'draft_marks',
  'mark_conflicts',
  'form_drafts',
];

/** Deletes the drafts and queued registers of `userId`, which signing out keeps. */
export function deleteUserRows(database: SqlDatabase, userId: string): void {
  database.runInTransaction(() => {
    database.runStatement(
      'DELETE FROM pending_marks WHERE register_id IN (SELECT id FROM queued_registers WHERE user_id = ?)',
      [userId],
    );
    for (const table of USER_TABLES) {
      database.runStatement(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
    }
  });
}

/** Returns the names of the photo files that the homework drafts of `userId` keep on the phone. */
export function listDraftPhotoNames(
  database: SqlDatabase,
  userId: string,
): string[] {
  const rows = database.selectRows<{ name: string }>(
    `SELECT photo.value ->> 'id' AS name FROM form_drafts, json_each(body, '$.photos') AS photo
     WHERE user_id = ? AND photo.value ->> 'storage' = 'draft'`,
    [userId],
  );
  return rows.map(({ name }) => name);
}
