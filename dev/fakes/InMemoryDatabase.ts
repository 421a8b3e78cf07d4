import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '../../src/platform/storage';

/** SQLite compiled to WebAssembly. */
export class InMemoryDatabase implements SqlDatabase {
  private constructor(private readonly database: Database) {}

  static async open(file?: Uint8Array): Promise<InMemoryDatabase> {
    const sqlJs = await initSqlJs();
    return new InMemoryDatabase(new sqlJs.Database(file));
  }

  runScript(sql: string): void {
    this.database.exec(sql);
  }

  runStatement(sql: string, parameters: SqlValue[] = []): void {
    this.database.run(sql, parameters);
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    return this.database
      .exec(sql, parameters)
      .flatMap(({ columns, values }) =>
        values.map(
          row =>
            Object.fromEntries(
              columns.map((column, index) => [column, row[index]]),
            ) as Row,
        ),
      );
  }

  runInTransaction(run: () => void): void {
    this.database.run('BEGIN');
    try {
      run();
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
  }

  /** Returns the file if a row has changed since the last export, which resets `total_changes`. */
  exportChangedFile(): Uint8Array | undefined {
    const [row] = this.selectRows<{ changeCount: number }>(
      'SELECT total_changes() AS changeCount',
    );
    return row?.changeCount ? this.database.export() : undefined;
  }
}
