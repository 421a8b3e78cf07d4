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
