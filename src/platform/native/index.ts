import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '..';
import { observeAppState } from './appState';
import { observeConnectivity } from './connectivity';
import { openDatabase } from './database';
import { dateTimePicker } from './dateTimePicker';
import { device, haptics } from './device';
import { keystore } from './keystore';

export function createNativePlatform(apiBaseUrl: string): Platform {
  return {
    apiBaseUrl,
    appState: observeAppState(),
    isOnline: observeConnectivity(apiBaseUrl),
    keystore,
    preferences: AsyncStorage,
    openDatabase,
    device,
    haptics,
    dateTimePicker,
  };
}
