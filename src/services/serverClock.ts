import * as v from 'valibot';

import type { KeyValueStorage } from '../platform/storage';
import { loadPreference, type Preference } from './preferences';

/** The server's time, estimated from the phone's clock and its last known offset. */
export class ServerClock {
  private constructor(readonly offsetMs: Preference<number>) {}

  static async load(storage: KeyValueStorage): Promise<ServerClock> {
    return new ServerClock(
      await loadPreference(storage, 'clockOffsetMs', v.number(), 0),
    );
  }

  /** Returns milliseconds since the epoch. */
  getTime(): number {
    return Date.now() + this.offsetMs.get();
  }

  /** Updates the offset from the timestamp of a response that has just arrived. */
  syncWithServer(serverTime: string): Promise<void> {
    return this.offsetMs.save(Date.parse(serverTime) - Date.now());
  }
}
