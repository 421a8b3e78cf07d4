import appConfig from '../../app.json';
import type { AppState, Platform } from '../../src/platform';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createObservable, type Observable } from '../../src/utils/observable';
import { browserAudio } from './audio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { openBrowserDatabase } from './database';
import { browserDeviceLock } from './deviceLock';
import { browserFiles } from './files';
import { browserLinks } from './links';
import { browserPhotos } from './photos';
import { browserPushGateway } from './pushGateway';
import { browserSockets } from './sockets';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
  };
}

function observeWindow<Value>(
  eventNames: string[],
  readValue: () => Value,
): Observable<Value> {
  const observable = createObservable(readValue());
  for (const eventName of eventNames) {
    window.addEventListener(eventName, () => observable.set(readValue()));
  }
  return observable;
}

/**
 * The localStorage keys `device.isOffline` and `device.isInBackground` override the browser's own
 * state while they are set. A `storage` event applies a change.
 */
export function createBrowserPlatform(apiBaseUrl: string): Platform {
  return {
    apiBaseUrl,
    appState: observeWindow<AppState>(['visibilitychange', 'storage'], () =>
      document.hidden || localStorage.getItem('device.isInBackground')
        ? 'background'
        : 'active',
    ),
    isOnline: observeWindow(
      ['online', 'offline', 'storage'],
      () => navigator.onLine && !localStorage.getItem('device.isOffline'),
    ),
    keystore: createBrowserStorage('keystore.'),
    preferences: createBrowserStorage('preferences.'),
    openDatabase: openBrowserDatabase,
    device: {
      getId: () => {
        const deviceId =
          localStorage.getItem('device.id') ?? crypto.randomUUID();
        localStorage.setItem('device.id', deviceId);
        return Promise.resolve(deviceId);
      },
      listLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
      createUuid: () => crypto.randomUUID(),
      getAppVersion: () => appConfig.expo.version,
      setAppearance: () => undefined,
    },
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    files: browserFiles,
    links: browserLinks,
    deviceLock: browserDeviceLock,
    photos: browserPhotos,
    audio: browserAudio,
    pushGateway: browserPushGateway,
    sockets: browserSockets,
  };
}
