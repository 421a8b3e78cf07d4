import { randomUUID } from 'node:crypto';

import { createElement } from 'react';
import { TextInput } from 'react-native';

import type { AppState, Platform } from '../../src/platform';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createObservable } from '../../src/utils/observable';
import { createFakeAudio } from './audio';
import { createFakeDeviceLock } from './deviceLock';
import { FAKE_API_URL } from './FakeServer';
import { createFakeFiles } from './files';
import { InMemoryDatabase } from './InMemoryDatabase';
import { createFakeLinks } from './links';
import { createFakePhotos } from './photos';
import { createFakePushGateway } from './pushGateway';
import { SeededServer } from './SeededServer';
import { createFakeSockets } from './sockets';

function createInMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: key => Promise.resolve(void items.delete(key)),
  };
}

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
function FakeDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return createElement(TextInput, {
    testID: 'date-time-picker',
    value,
    onChangeText: onChange,
  });
}

/** Returns one phone and the server that it talks to. Its storage lasts across launches. */
export async function createFakePlatform() {
  const server = new SeededServer();
  const database = await InMemoryDatabase.open();
  const platform = {
    apiBaseUrl: FAKE_API_URL,
    httpAdapter: server.adapter,
    appState: createObservable<AppState>('active'),
    isOnline: createObservable(true),
    keystore: createInMemoryStorage(),
    preferences: createInMemoryStorage(),
    openDatabase: () => Promise.resolve(database),
    device: {
      getId: () => Promise.resolve('fake-device'),
      listLanguageCodes: () => ['en'],
      createUuid: randomUUID,
      getAppVersion: () => '1.2.3 (45)',
      setAppearance: jest.fn(),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    dateTimePicker: { presentation: 'dialog', Picker: FakeDateTimePicker },
    files: createFakeFiles(),
    links: createFakeLinks(),
    deviceLock: createFakeDeviceLock(),
    photos: createFakePhotos(),
    audio: createFakeAudio(),
    pushGateway: createFakePushGateway(),
    sockets: createFakeSockets(),
  } satisfies Platform;
  return { ...platform, server, database };
}

export type FakePlatform = Awaited<ReturnType<typeof createFakePlatform>>;
