import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../storage';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('hudur.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    runScript: sql => database.execSync(sql),
    runStatement: (sql, parameters = []) =>
      void database.runSync(sql, parameters),
    selectRows: (sql, parameters = []) => database.getAllSync(sql, parameters),
    runInTransaction: run => database.withTransactionSync(run),
  };
}
