import type { SqlDatabase } from '../../src/platform/storage';
import { InMemoryDatabase } from '../fakes/InMemoryDatabase';

const STORAGE_KEY = 'database';
const PERSIST_INTERVAL_MS = 2_000;

/**
 * Runs the phone's SQL in memory, and copies the file to localStorage while idle and on exit. The
 * localStorage key `device.isDatabaseVolatile` stops the copies, for a file over the quota of 5 MB.
 */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const storedFile = localStorage.getItem(STORAGE_KEY);
  const database = await InMemoryDatabase.open(
    storedFile ? Uint8Array.fromBase64(storedFile) : undefined,
  );
  function persistDatabase() {
    if (localStorage.getItem('device.isDatabaseVolatile')) {
      return;
    }
    const file = database.exportChangedFile();
    if (file) {
      localStorage.setItem(STORAGE_KEY, file.toBase64());
    }
  }
  setInterval(persistDatabase, PERSIST_INTERVAL_MS);
  window.addEventListener('pagehide', persistDatabase);
  return database;
}
