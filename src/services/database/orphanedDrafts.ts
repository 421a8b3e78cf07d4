import { getMembershipHeaders } from '../apiClient';
import { getRefusal } from '../apiErrors';
import { getHomework, getQuiz } from '../generated';
import type { Services } from '../startServices';
import { deleteFormDrafts } from './userRows';

/** A record is also missing while its learner is out of the class, which the office can undo. */
export const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60_000;

interface DraftRow {
  rowId: number;
  membershipId: string;
  /** `submission/<homework id>`, or `quiz/<quiz id>` with an optional suffix. */
  key: string;
}

/** Rejects if the server gives no definite answer. */
async function isRecordMissing({
  key,
  membershipId,
}: DraftRow): Promise<boolean> {
  const [kind, id = ''] = key.split('/');
  const headers = getMembershipHeaders(membershipId);
  try {
    await (kind === 'quiz'
      ? getQuiz({ headers, path: { quizId: id } })
      : getHomework({ headers, path: { homeworkId: id } }));
    return false;
  } catch (error) {
    if (getRefusal(error)?.status === 404) {
      return true;
    }
    throw error;
  }
}

/** Deletes the drafts of `userId`, with their photos, whose record has been missing for the retention period. */
export async function deleteOrphanedDrafts(
  {
    database,
    clock,
    platform,
  }: Pick<Services, 'database' | 'clock' | 'platform'>,
  userId: string,
): Promise<void> {
  const rows = database.selectRows<DraftRow>(
    'SELECT rowid AS rowId, membership_id AS membershipId, key FROM form_drafts WHERE user_id = ?',
    [userId],
  );
  for (const row of rows) {
    const isMissing = await isRecordMissing(row);
    database.runStatement(
      'UPDATE form_drafts SET missing_since_ms = CASE WHEN ? THEN coalesce(missing_since_ms, ?) END WHERE rowid = ?',
      [Number(isMissing), clock.getTime(), row.rowId],
    );
  }
  await deleteFormDrafts(
    { database, platform },
    'user_id = ? AND missing_since_ms <= ?',
    [userId, clock.getTime() - ORPHAN_RETENTION_MS],
  );
}
