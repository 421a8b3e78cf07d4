import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '..';
import { observeAppState } from './appState';
import { audio } from './audio';
import { observeConnectivity } from './connectivity';
import { openDatabase } from './database';
import { dateTimePicker } from './dateTimePicker';
import { device, haptics } from './device';
import { deviceLock } from './deviceLock';
import { files } from './files';
import { keystore } from './keystore';
import { links } from './links';
import { photos } from './photos';
import { pushGateway } from './pushGateway';
import { sockets } from './sockets';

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
    files,
    links,
    deviceLock,
    photos,
    audio,
    pushGateway,
    sockets,
  };
}
