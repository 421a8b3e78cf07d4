import type { SqlDatabase } from '../../platform/storage';
import { createObservable } from '../../utils/observable';
import type { MarkStatus, MergedRegister } from '../generated';
import { KEY_COLUMNS, listKeyValues, type RegisterKey } from './registerKey';
import type { QueuedRegister } from './RegisterQueue';

/** A mark that the server received but did not apply. */
export interface MarkConflict extends RegisterKey {
  id: number;
  className: string;
  displayName: string;
  sentStatus: MarkStatus;
  /** The status that superseded it, or null if the learner was not on the roster. */
  storedStatus: MarkStatus | null;
}

/** One user's conflicts, kept until they dismiss them. */
export class MarkConflicts {
  readonly items = createObservable<readonly MarkConflict[]>([]);

  constructor(
    private readonly database: SqlDatabase,
    private readonly userId: string,
  ) {
    this.reload();
  }

  recordConflicts(sent: QueuedRegister, merged: MergedRegister): void {
    const learnerIds = new Set([
      ...merged.skippedLearnerIds,
      ...merged.supersededLearnerIds,
    ]);
    for (const mark of sent.marks.filter(({ learnerId }) =>
      learnerIds.has(learnerId),
    )) {
      const entry = merged.entries.find(
        ({ learnerId }) => learnerId === mark.learnerId,
      );
      // An excused mark can lose to an absence that a report excuses, which changes nothing.
      if (entry?.status !== mark.status) {
        this.database.runStatement(
          `INSERT INTO mark_conflicts
           (user_id, membership_id, class_id, date, class_name, display_name, sent_status, stored_status)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
          [
            ...listKeyValues(this.userId, sent),
            sent.className,
            mark.displayName,
            mark.status,
            entry?.status ?? null,
          ],
        );
      }
    }
    this.reload();
  }

  dismissConflict(id: number): void {
    this.database.runStatement('DELETE FROM mark_conflicts WHERE id = ?', [id]);
    this.reload();
  }

  private reload(): void {
    this.items.set(
      this.database.selectRows<MarkConflict>(
        `SELECT id, ${KEY_COLUMNS}, class_name AS className, display_name AS displayName,
           sent_status AS sentStatus, stored_status AS storedStatus
         FROM mark_conflicts WHERE user_id = ? ORDER BY id`,
        [this.userId],
      ),
    );
  }
}
