import type { SqlDatabase } from '../../platform/storage';
import { createObservable } from '../../utils/observable';
import type { RegisterDrafts } from './RegisterDrafts';
import {
  isSameRegister,
  KEY_COLUMNS,
  KEY_CONDITION,
  listKeyValues,
  type LocalMark,
  MARK_COLUMNS,
  type RegisterKey,
} from './registerKey';

export interface QueuedRegister extends RegisterKey {
  id: number;
  className: string;
  /** Increases with each save, so that a response confirms only the marks that were sent. */
  version: number;
  /** The server's error code if it refused the register, which then waits for the user. */
  rejectionCode: string | null;
  marks: LocalMark[];
}

/** One user's saved registers that the server has not confirmed, oldest first. */
export class RegisterQueue {
  readonly registers = createObservable<readonly QueuedRegister[]>([]);

  constructor(
    private readonly database: SqlDatabase,
    private readonly drafts: RegisterDrafts,
    private readonly userId: string,
  ) {
    this.reload();
  }

  findRegister(key: RegisterKey): QueuedRegister | undefined {
    return this.registers.get().find(queued => isSameRegister(queued, key));
  }

  /**
   * Queues `defaultMarks` and the draft of `key` over what is already queued. Throws, and changes
   * nothing, if SQLite cannot store them.
   */
  enqueueDraft(
    key: RegisterKey,
    className: string,
    defaultMarks: LocalMark[],
  ): void {
    const keyValues = listKeyValues(this.userId, key);
    this.drafts.moveDraft(key, draftMarks => {
      this.database.runStatement(
        `INSERT INTO queued_registers (user_id, membership_id, class_id, date, class_name)
         VALUES (?, ?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET version = version + 1, rejection_code = NULL`,
        [...keyValues, className],
      );
      const marks = [
        ...defaultMarks.filter(mark => !draftMarks.has(mark.learnerId)),
        ...draftMarks.values(),
      ];
      this.database.runStatement(
        `INSERT OR REPLACE INTO pending_marks (register_id, learner_id, display_name, status, client_updated_at)
         SELECT queued_registers.id, value ->> 'learnerId', value ->> 'displayName', value ->> 'status', value ->> 'clientUpdatedAt'
         FROM json_each(?), queued_registers WHERE ${KEY_CONDITION}`,
        [JSON.stringify(marks), ...keyValues],
      );
    });
    this.reload();
  }

  /**
   * Removes `register` and runs `onRemove` in the same transaction. Does nothing if the register
   * has been saved again since.
   */
  removeRegister(register: QueuedRegister, onRemove?: () => void): void {
    this.database.runInTransaction(() => {
      const removedRows = this.database.selectRows(
        'DELETE FROM queued_registers WHERE id = ? AND version = ? RETURNING id',
        [register.id, register.version],
      );
      if (removedRows.length > 0) {
        this.database.runStatement(
          'DELETE FROM pending_marks WHERE register_id = ?',
          [register.id],
        );
        onRemove?.();
      }
    });
    this.reload();
  }

  /** Marks `register` as rejected with `code`, or as waiting to be sent if `code` is null. */
  setRejectionCode(register: QueuedRegister, code: string | null): void {
    this.database.runStatement(
      'UPDATE queued_registers SET rejection_code = ? WHERE id = ? AND version = ?',
      [code, register.id, register.version],
    );
    this.reload();
  }

  private reload(): void {
    const registers = this.database.selectRows<Omit<QueuedRegister, 'marks'>>(
      `SELECT id, ${KEY_COLUMNS}, class_name AS className, version, rejection_code AS rejectionCode
       FROM queued_registers WHERE user_id = ? ORDER BY id`,
      [this.userId],
    );
    this.registers.set(
      registers.map(register => ({
        ...register,
        marks: this.database.selectRows<LocalMark>(
          `SELECT ${MARK_COLUMNS} FROM pending_marks WHERE register_id = ?`,
          [register.id],
        ),
      })),
    );
  }
}
