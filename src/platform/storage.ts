export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** SQLite. Calls are synchronous, so a tap is stored before the next event is handled. */
export interface SqlDatabase {
  /** Runs any number of statements that have no parameters. */
  runScript(sql: string): void;
  runStatement(sql: string, parameters?: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Commits when `run` returns. Rolls back and rethrows when it throws. */
  runInTransaction(run: () => void): void;
}
