import type { Services } from '../startServices';

type Storage = Pick<Services, 'database' | 'platform'>;

const REGISTER_TABLES = ['queued_registers', 'draft_marks', 'mark_conflicts'];

/** Deletes the drafts and queued registers of `userId`, which signing out keeps. */
export function deleteUserRows(
  storage: Storage,
  userId: string,
): Promise<void> {
  const { database } = storage;
  database.runInTransaction(() => {
    database.runStatement(
      'DELETE FROM pending_marks WHERE register_id IN (SELECT id FROM queued_registers WHERE user_id = ?)',
      [userId],
    );
    for (const table of REGISTER_TABLES) {
      database.runStatement(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
    }
  });
  return deleteFormDrafts(storage, 'user_id = ?', [userId]);
}

/** Deletes the form drafts that match the SQL `condition`, and the photo files that they name. */
export async function deleteFormDrafts(
  { database, platform }: Storage,
  condition: string,
  parameters: (string | number)[],
): Promise<void> {
  const photos = database.selectRows<{ name: string }>(
    `SELECT photo.value ->> 'id' AS name FROM form_drafts, json_each(body, '$.photos') AS photo
     WHERE ${condition} AND photo.value ->> 'storage' = 'draft'`,
    parameters,
  );
  database.runStatement(
    `DELETE FROM form_drafts WHERE ${condition}`,
    parameters,
  );
  await Promise.all(
    photos.map(({ name }) => platform.photos.deleteDraftPhoto(name)),
  );
}
