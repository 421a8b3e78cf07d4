import * as v from 'valibot';

import { startI18n } from '../i18n';
import {
  findSupportedLanguage,
  LANGUAGE_CODES,
  type LanguageCode,
} from '../i18n/languages';
import type { Platform } from '../platform';
import type { SqlDatabase } from '../platform/storage';
import { AppLock } from './AppLock';
import { AuthService } from './AuthService';
import { ResponseCache } from './cache/ResponseCache';
import { migrateDatabase } from './database/migrations';
import { PushRegistration } from './notification/PushRegistration';
import { loadPreference, type Preference } from './preferences';
import { ServerClock } from './serverClock';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The objects that live as long as the app's process. */
export interface Services {
  platform: Platform;
  deviceId: string;
  database: SqlDatabase;
  cache: ResponseCache;
  clock: ServerClock;
  auth: AuthService;
  appLock: AppLock;
  pushRegistration: PushRegistration;
  language: Preference<LanguageCode>;
  appearance: Preference<(typeof APPEARANCES)[number]>;
}

/** Opens the phone's storage and restores the app's state. It waits for no network request. */
export async function startServices(platform: Platform): Promise<Services> {
  const { preferences, device } = platform;
  const language = await loadPreference(
    preferences,
    'language',
    v.picklist(LANGUAGE_CODES),
    findSupportedLanguage(device.listLanguageCodes()),
  );
  await startI18n(language);

  const [database, clock, deviceId, appearance] = await Promise.all([
    platform.openDatabase(),
    ServerClock.load(preferences),
    device.getId(),
    loadPreference(
      preferences,
      'appearance',
      v.picklist(APPEARANCES),
      'system',
    ),
  ]);
  migrateDatabase(database);
  const cache = new ResponseCache(database);
  const auth = await AuthService.load(platform, cache, clock);
  const appLock = await AppLock.load(platform, auth.state);
  const pushRegistration = new PushRegistration(platform, auth);
  pushRegistration.start();
  return {
    platform,
    deviceId,
    database,
    cache,
    clock,
    auth,
    appLock,
    pushRegistration,
    language,
    appearance,
  };
}
