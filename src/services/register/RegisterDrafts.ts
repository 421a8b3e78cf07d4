import type { SqlDatabase } from '../../platform/storage';
import { createObservable } from '../../utils/observable';
import type { MarkStatus, RegisterEntry } from '../generated';
import type { ServerClock } from '../serverClock';
import {
  getRegisterId,
  KEY_COLUMNS,
  KEY_CONDITION,
  listKeyValues,
  type LocalMark,
  MARK_COLUMNS,
  type RegisterKey,
} from './registerKey';

/** The unsaved marks of one register, by learner id. */
export type DraftMarks = ReadonlyMap<string, LocalMark>;

const NO_MARKS: DraftMarks = new Map();

/** One user's taps that are not saved yet. Each is in SQLite before it appears on screen. */
export class RegisterDrafts {
  private readonly marksByRegisterId = createObservable<
    ReadonlyMap<string, DraftMarks>
  >(new Map());

  /** The registers that have a draft. It changes on a draft's first tap, not on later ones. */
  readonly keys = createObservable<readonly RegisterKey[]>([]);
  readonly subscribeToMarks = this.marksByRegisterId.subscribe;

  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Pick<ServerClock, 'getTime'>,
    private readonly userId: string,
  ) {
    this.reload();
  }

  getMarks(key: RegisterKey): DraftMarks {
    return this.marksByRegisterId.get().get(getRegisterId(key)) ?? NO_MARKS;
  }

  /** Records a tap. `entry` is the row without its draft. Throws if SQLite cannot store it. */
  setStatus(key: RegisterKey, entry: RegisterEntry, status: MarkStatus): void {
    const rowKey = [...listKeyValues(this.userId, key), entry.learnerId];
    if (status === entry.status) {
      this.database.runStatement(
        `DELETE FROM draft_marks WHERE ${KEY_CONDITION} AND learner_id = ?`,
        rowKey,
      );
    } else {
      const draftMark = this.getMarks(key).get(entry.learnerId);
      this.database.runStatement(
        `INSERT OR REPLACE INTO draft_marks
         (user_id, membership_id, class_id, date, learner_id, display_name, status, client_updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          ...rowKey,
          entry.displayName,
          status,
          this.createTimestampAfter([entry, draftMark]),
        ],
      );
    }
    this.reload();
  }

  discardDraft(key: RegisterKey): void {
    this.moveDraft(key, () => undefined);
  }

  /** Passes the draft to `storeMarks` and deletes it, in one transaction. */
  moveDraft(key: RegisterKey, storeMarks: (marks: DraftMarks) => void): void {
    this.database.runInTransaction(() => {
      storeMarks(this.getMarks(key));
      this.database.runStatement(
        `DELETE FROM draft_marks WHERE ${KEY_CONDITION}`,
        listKeyValues(this.userId, key),
      );
    });
    this.reload();
  }

  /** A tap is later than the marks that it replaces, whatever the clock says. */
  private createTimestampAfter(
    replacedMarks: ({ clientUpdatedAt: string | null } | undefined)[],
  ): string {
    const minimumTimes = replacedMarks.map(mark =>
      mark?.clientUpdatedAt ? Date.parse(mark.clientUpdatedAt) + 1 : 0,
    );
    return new Date(
      Math.max(this.clock.getTime(), ...minimumTimes),
    ).toISOString();
  }

  private reload(): void {
    const rows = this.database.selectRows<RegisterKey & LocalMark>(
      `SELECT ${KEY_COLUMNS}, ${MARK_COLUMNS} FROM draft_marks WHERE user_id = ? ORDER BY date`,
      [this.userId],
    );
    const keys: RegisterKey[] = [];
    const marksByRegisterId = new Map<string, Map<string, LocalMark>>();
    for (const { membershipId, classId, date, ...mark } of rows) {
      const key = { membershipId, classId, date };
      const marks =
        marksByRegisterId.get(getRegisterId(key)) ??
        new Map<string, LocalMark>();
      if (marks.size === 0) {
        keys.push(key);
      }
      marksByRegisterId.set(
        getRegisterId(key),
        marks.set(mark.learnerId, mark),
      );
    }
    this.marksByRegisterId.set(marksByRegisterId);
    if (keys.length !== this.keys.get().length) {
      this.keys.set(keys);
    }
  }
}
