import type { AxiosAdapter } from 'axios';

import type { Observable } from '../utils/observable';
import type { Audio } from './audio';
import type { DateTimePicker } from './dateTimePicker';
import type { Device, Haptics } from './device';
import type { DeviceLock } from './deviceLock';
import type { Files } from './files';
import type { Links } from './links';
import type { Photos } from './photos';
import type { PushGateway } from './pushGateway';
import type { Sockets } from './sockets';
import type { KeyValueStorage, SqlDatabase } from './storage';

/** `inactive` is visible but not receiving input, as under iOS's app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Platform {
  apiBaseUrl: string;
  /** Replaces axios's own network transport. */
  httpAdapter?: AxiosAdapter;
  appState: Observable<AppState>;
  /** The operating system's opinion, which can be wrong in both directions. */
  isOnline: Observable<boolean>;
  /** Encrypted storage, for the session token. */
  keystore: KeyValueStorage;
  preferences: KeyValueStorage;
  openDatabase: () => Promise<SqlDatabase>;
  device: Device;
  haptics: Haptics;
  dateTimePicker: DateTimePicker;
  files: Files;
  links: Links;
  deviceLock: DeviceLock;
  photos: Photos;
  audio: Audio;
  pushGateway: PushGateway;
  sockets: Sockets;
}
